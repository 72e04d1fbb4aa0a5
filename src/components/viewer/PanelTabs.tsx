import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { Tappable } from '@/components/controls/Tappable';
import { Words } from '@/components/layout/Words';

export interface PanelChoice {
  isFolded: boolean;
  showsNight: boolean;
}

interface PanelTabsProps {
  choice: PanelChoice;
  /** How many frames are doubtful; null where the panel has no night to switch to. */
  doubtful: number | null;
  onChoose: (choice: PanelChoice) => void;
}

/** On the panel's upper edge: what it shows, and whether it shows at all. */
export const PanelTabs = ({
  choice: { isFolded, showsNight },
  doubtful,
  onChoose,
}: PanelTabsProps): ReactNode => {
  const { t } = useTranslation();
  const isOn = showsNight && !isFolded;
  return (
    <View className="flex-row gap-1 self-end">
      {doubtful !== null && (
        <Tappable
          role="switch"
          aria-checked={isOn}
          label={t('viewer.night.graph')}
          onPress={() => onChoose({ isFolded: false, showsNight: !isOn })}
          className={`w-20 flex-row items-center justify-center gap-1 rounded-xl border-2 bg-card/90 ${isOn ? 'border-good' : 'border-transparent'}`}
        >
          <Words kind="strong" tone={isOn ? 'good' : 'ink'}>
            {t('viewer.night.title')}
          </Words>
          {doubtful > 0 && (
            <Words kind="caption" tone="warn" className="font-medium">
              {`▲${doubtful}`}
            </Words>
          )}
        </Tappable>
      )}
      <GlyphButton
        icon={isFolded ? 'tune-variant' : 'chevron-down'}
        label={t(isFolded ? 'viewer.unfold' : 'viewer.fold')}
        onPress={() => onChoose({ isFolded: !isFolded, showsNight })}
        className="bg-card/90"
      />
    </View>
  );
};
