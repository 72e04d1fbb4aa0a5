import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RELINK } from '@/actions/files/relink';
import { cancelJob } from '@/actions/jobs';
import { ActionButton } from '@/components/controls/ActionButton';
import { JobProgress } from '@/components/jobs/JobProgress';
import { Dialog } from '@/components/layout/Dialog';
import { jobOf, useJobs } from '@/stores/jobs.store';

/** A small folder is done before this, and so flashes no dialog. */
const SHOWN_AFTER_SEC = 0.2;

export const useIsRelinkShown = (): boolean =>
  useJobs(
    (jobs) => (jobOf(RELINK, jobs)?.status.elapsedSec ?? 0) >= SHOWN_AFTER_SEC,
  );

export const RelinkProgress = (): ReactNode => {
  const { t } = useTranslation();
  const cancel = (): void => cancelJob(RELINK);
  return (
    <Dialog title={t('files.relinking')} onClose={cancel}>
      <JobProgress owner={RELINK} />
      <ActionButton label={t('common.cancel')} fill="stop" onPress={cancel} />
    </Dialog>
  );
};
