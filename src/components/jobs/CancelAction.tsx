import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelJob } from '@/actions/jobs';
import { RoundAction } from '@/components/controls/RoundAction';
import { useJobStatus } from '@/stores/jobs.store';

// It appears where the button that started the job was, under a double tap's second touch.
const DOUBLE_TAP_MS = 400;

/** Stops a running job, whose progress is its ring. */
export const CancelAction = ({ owner }: { owner: string }): ReactNode => {
  const { t } = useTranslation();
  const status = useJobStatus(owner);
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const cancel = (): void => {
    // Not every device has a motor.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    cancelJob(owner);
  };
  return (
    <RoundAction
      icon="stop"
      fill="stop"
      label={t('common.cancel')}
      progress={status?.fraction}
      disabled={!armed}
      onPress={cancel}
    />
  );
};
