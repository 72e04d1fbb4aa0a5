import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FrameSource } from '@/actions/files/sources';
import { ActionButton } from '@/components/controls/ActionButton';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { fileRecords } from '@/stores/files.store';

const ICONS = {
  files: 'file-plus-outline',
  folder: 'folder-plus-outline',
  library: 'image-multiple-outline',
} as const;

interface FrameSourceButtonsProps {
  onChoose: (source: FrameSource) => Promise<unknown>;
  disabled?: boolean;
  /** Icons alone, to fit on a list's heading. */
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
  const Button = compact ? GlyphButton : ActionButton;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {sources.map((source) => (
        <Button
          className="bg-raised"
          key={source}
          icon={ICONS[source]}
          label={t(`files.source.${source}`)}
          disabled={disabled}
          onPress={() => onChoose(source)}
        />
      ))}
    </View>
  );
};
