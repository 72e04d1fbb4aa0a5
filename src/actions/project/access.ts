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
  const checked = new Set<string>();
  const check = async (files: { fileRefId: string }[]): Promise<void> => {
    for (const { fileRefId } of files) {
      if (signal?.aborted || checked.has(fileRefId)) continue;
      checked.add(fileRefId);
      await checkAccess(fileRefId);
      await job.checkpoint();
    }
  };
  await check(project.result ? [project.result] : []);
  // A lost master that was passed over may be back, and one that is found lost may have a stand-in.
  for (let before = -1; before < checked.size;) {
    before = checked.size;
    const { groups, masters } = setupOf(project);
    const weighed = groups.flatMap(({ picks }) =>
      Object.values(picks).flatMap((pick) => pick.weighed),
    );
    await check([
      ...masters,
      ...weighed.map(({ master }) => master).filter(({ lost }) => lost),
    ]);
  }
  await check(project.lights);
};

/** A browser grants access again only on a tap, and a card may be back in its reader. */
export const regainFile = async (
  projectId: string,
  fileId: string,
): Promise<void> => {
  if (await checkAccess(fileId)) await relinkFile(fileId);
  else await checkProjectFiles(projectId);
};
