import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FrameSource } from '@/actions/files/sources';
import { ActionButton } from '@/components/controls/ActionButton';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import { fileRecords } from '@/stores/files.store';

const ICONS = {
  files: 'file-plus-outline',
  folder: 'folder-plus-outline',
  library: 'image-plus-outline',
} as const;

interface FrameSourceButtonsProps {
  onChoose: (source: FrameSource) => Promise<unknown>;
  disabled?: boolean;
  /** One word under each icon, to fit on a list's heading. */
  compact?: boolean;
}

export const FrameSourceButtons = ({
  onChoose,
  disabled,
  compact,
}: FrameSourceButtonsProps): ReactNode => {
  const { t } = useTranslation();
  const hasRecents = fileRecords.use(({ byId }) =>
    Object.values(byId).some(({ lastOpenedAt }) => lastOpenedAt),
  );
  const sources: FrameSource[] = hasRecents
    ? ['files', 'folder', 'library']
    : ['files', 'folder'];
  return (
    <View
      className={`flex-row flex-wrap ${compact ? 'gap-1' : 'justify-center gap-1.5'}`}
    >
      {sources.map((source) => {
        const button = {
          label: t(`files.source.${source}`),
          disabled,
          onPress: () => onChoose(source),
        };
        return compact ? (
          <Tappable
            key={source}
            {...button}
            className="items-center justify-center rounded-lg bg-raised px-1"
          >
            <Glyph name={ICONS[source]} size={20} />
            <Words kind="caption">{t(`projects.lights.from.${source}`)}</Words>
          </Tappable>
        ) : (
          <ActionButton key={source} icon={ICONS[source]} {...button} />
        );
      })}
    </View>
  );
};
