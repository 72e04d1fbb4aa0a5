import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

export const RejectedMark = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Glyph name="cancel" size={14} tone="bad" />
      <Words kind="caption" tone="bad" className="font-medium">
        {t('library.rejected')}
      </Words>
    </View>
  );
};
