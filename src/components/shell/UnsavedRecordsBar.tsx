import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/controls/ActionButton';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { flushRecords, useStorageHealth } from '@/stores/record-storage';

export const UnsavedRecordsBar = (): ReactNode => {
  const { t } = useTranslation();
  const saveFailed = useStorageHealth((health) => health.saveFailed);
  return (
    saveFailed && (
      <SafeAreaView edges={['left', 'right', 'bottom']}>
        <InlineMessage phrase={{ key: 'common.recordsNotSaved' }}>
          <ActionButton label={t('common.retry')} onPress={flushRecords} />
        </InlineMessage>
      </SafeAreaView>
    )
  );
};
