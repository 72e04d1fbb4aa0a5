import type { Phrase } from '@/i18n/phrase';
import { projectRecords } from '@/stores/project.store';

import { checkProjectFiles } from './access';
import { setupOf } from './setup';

const INTERRUPTED: Phrase = { key: 'common.interrupted' };

/** Fails the stacks that were running when the app was killed, and gives their ids. */
export const failInterrupted = (): string[] => {
  const ids = projectRecords
    .all()
    .flatMap(({ id, status }) => (status === 'running' ? id : []));
  for (const id of ids)
    projectRecords.patch(id, { status: 'failed', error: INTERRUPTED });
  return ids;
};

/** Android kills an app that has files open on a card that is pulled, so a lost file is the likely cause. */
export const explainInterrupted = async (id: string): Promise<void> => {
  await checkProjectFiles(id);
  const project = projectRecords.find(id);
  // The user may have moved on meanwhile.
  if (project?.status !== 'failed' || project.error?.key !== INTERRUPTED.key)
    return;
  const [lost] = setupOf(project).stale;
  if (!lost) return;
  projectRecords.patch(id, {
    error: {
      key: 'faults.inFile',
      values: { name: lost.displayName, cause: { key: 'faults.moved' } },
    },
  });
};
