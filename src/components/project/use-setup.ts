import { useMemo } from 'react';

import type { ProjectSetup } from '@/actions/project-setup';
import { setupOf } from '@/actions/project-setup';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/projects.store';

export const useSetup = (project: ProjectRecord): ProjectSetup => {
  const files = fileRecords.use(({ byId }) => byId);
  const masters = masterRecords.use(({ byId }) => byId);
  return useMemo(
    () => setupOf(project, files, masters),
    [project, files, masters],
  );
};
