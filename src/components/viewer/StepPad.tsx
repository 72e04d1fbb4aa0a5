import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

import { PAD_FILL, PAD_KEY } from './PadButton';
import { useIsWide } from './Stage';
import type { Stepping } from './use-stepping';

interface StepPadProps {
  stepping: Stepping;
  doubtful: number;
  showsNight: boolean;
  onShowNight: (showsNight: boolean) => void;
}

const ARROWS = [
  { by: -1, icon: 'chevron-left', name: 'previous' },
  { by: 1, icon: 'chevron-right', name: 'next' },
] as const;

/** Under the right thumb: previous and next, and the place in the list, which opens its graph. */
export const StepPad = ({
  stepping: { index, count, isPlaying, step },
  doubtful,
  showsNight,
  onShowNight,
}: StepPadProps): ReactNode => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className={`grow gap-1 ${isWide ? 'flex-col' : 'flex-row'}`}>
      <View className="grow flex-row gap-1">
        {ARROWS.map(({ by, icon, name }) => (
          <Tappable
            key={name}
            label={t(`viewer.step.${name}`)}
            disabled={index + by < 0 || index + by >= count}
            onPress={() => step(by)}
            className={`h-14 grow basis-14 ${PAD_KEY} ${PAD_FILL.raised}`}
          >
            <Glyph name={icon} size={32} />
          </Tappable>
        ))}
      </View>
      <Tappable
        role="switch"
        aria-checked={showsNight}
        label={t('viewer.night.graph')}
        accessibilityValue={{ text: `${index + 1} / ${count}` }}
        onPress={() => onShowNight(!showsNight)}
        className={`grow px-2 ${PAD_KEY} ${PAD_FILL[showsNight ? 'go' : 'raised']}`}
      >
        <View className="flex-row items-center gap-1.5">
          {count < 1000 && <Glyph name="chart-line" size={18} />}
          <Words
            kind={count < 1000 ? 'strong' : 'caption'}
            aria-live={isPlaying ? 'off' : 'polite'}
          >
            {`${index + 1} / ${count}`}
          </Words>
        </View>
        {doubtful > 0 && (
          <Words kind="caption" tone={showsNight ? 'ink' : 'warn'}>
            {t('viewer.night.doubtful', { doubtful })}
          </Words>
        )}
      </Tappable>
    </View>
  );
};
