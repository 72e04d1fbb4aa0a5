import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from './GlyphButton';

// A reloaded web page has no screen behind it.
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace('/');

export const BackButton = ({
  onPress = goBack,
}: {
  onPress?: () => unknown;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <GlyphButton icon="arrow-left" label={t('common.back')} onPress={onPress} />
  );
};
