import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colours } from '@/helpers/theme';

/** Stands where a frame's picture will be. */
export const Reading = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View pointerEvents="none" className="flex-1 items-center justify-center">
      <ActivityIndicator
        aria-label={t('common.stage.reading')}
        color={colours.dim}
      />
    </View>
  );
};
