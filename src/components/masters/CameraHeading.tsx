import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CameraGroup } from '@/actions/masters/order';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

interface CameraHeadingProps {
  group: CameraGroup;
  folded: boolean;
  onPress: () => void;
}

export const CameraHeading = ({
  group: { key, camera, masters },
  folded,
  onPress,
}: CameraHeadingProps): ReactNode => {
  const { t } = useTranslation();
  const name = camera ?? t('masters.list.unnamedCamera', { size: key });
  const count = t('masters.list.count', { count: masters.length });
  return (
    // Rows scroll away beneath it.
    <View className="bg-page pb-1.5">
      <Tappable
        label={name}
        accessibilityHint={count}
        aria-expanded={!folded}
        onPress={onPress}
        className="flex-row items-center gap-1.5 rounded-lg border border-outline pl-1.5 pr-3"
      >
        <Glyph name={folded ? 'chevron-right' : 'chevron-down'} tone="dim" />
        <Words kind="heading" numberOfLines={1} className="flex-1">
          {name}
        </Words>
        <Words kind="caption" tone="dim">
          {count}
        </Words>
      </Tappable>
    </View>
  );
};
