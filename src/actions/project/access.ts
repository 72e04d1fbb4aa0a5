import { checkAccess } from '@/actions/files/files';
import { relinkFile } from '@/actions/files/relink';
import { createJob } from '@/imaging/job';
import { projectRecords } from '@/stores/project.store';

import { setupOf } from './setup';

/** Opens each of a project's files, so that a lost one shows before Start. */
export const checkProjectFiles = async (
  id: string,
  signal?: AbortSignal,
): Promise<void> => {
  const project = projectRecords.find(id);
  if (!project) return;
  const job = createJob();
  const files = [
    project.result ?? [],
    setupOf(project).masters,
    project.lights,
  ].flat();
  for (const { fileRefId } of files) {
    if (signal?.aborted) return;
    await checkAccess(fileRefId);
    await job.checkpoint();
  }
};

/** A browser grants access again only on a tap, and a card may be back in its reader. */
export const regainFile = async (
  projectId: string,
  fileId: string,
): Promise<void> => {
  if (await checkAccess(fileId)) await relinkFile(fileId);
  else await checkProjectFiles(projectId);
};
