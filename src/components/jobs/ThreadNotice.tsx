import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Words } from '@/components/layout/Words';
import { useThreadFailure } from '@/services/thread-failure';

/** Says why work is slower than it should be, while that holds. */
export const ThreadNotice = (): ReactNode => {
  const { t } = useTranslation();
  const cause = useThreadFailure();
  if (cause === null) return null;
  return (
    <Words kind="caption" tone="warn" aria-live="polite" numberOfLines={4}>
      {t('settings.oneThread', { cause })}
    </Words>
  );
};
