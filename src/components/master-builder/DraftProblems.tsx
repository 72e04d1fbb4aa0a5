import type { ReactNode } from 'react';

import { relinkDraft } from '@/actions/master-builder/frames';
import { lostFilesOf } from '@/actions/master-builder/review';
import { useAttempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { LostFiles } from '@/components/masters/LostFiles';
import { fileRecords } from '@/stores/files.store';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';
import { masterRecords } from '@/stores/masters.store';

export const DraftProblems = (): ReactNode => {
  const { failure, clearFailure } = useAttempt(BUILDER);
  const { frames, biasId, biasFault } = useBuilder();
  const busy = useBusy(BUILDER);
  // Access states are in the file records.
  fileRecords.use(({ byId }) => byId);
  const lost = lostFilesOf({ frames, biasId });
  const biasIsLost =
    lost[0] && lost[0].id === masterRecords.find(biasId)?.fileRefId;
  return (
    <>
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      {biasFault && !biasIsLost && <InlineMessage phrase={biasFault} />}
      {!busy && <LostFiles lost={lost} onRelink={relinkDraft} />}
    </>
  );
};
