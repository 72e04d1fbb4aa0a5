import { showBuilder } from '@/actions/master-builder/draft';
import { BUILD_ALL, buildAllRecords } from '@/stores/build-all.store';
import type { MasterRecord } from '@/stores/masters.store';

import { showBuildAll } from './folder';

/** For a project's master that the system has cleared: back to the plan that made it, or else to the builder. */
export const buildAgain = (
  { id, type }: MasterRecord,
  projectId: string,
): void => {
  const sets = Object.values(buildAllRecords.find(BUILD_ALL)?.sets ?? {});
  if (sets.some(({ built }) => built?.masterId === id)) showBuildAll();
  else showBuilder({ projectId, type });
};
