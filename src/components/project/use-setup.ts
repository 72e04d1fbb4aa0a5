import { useMemo, useSyncExternalStore } from 'react';

import { useJudgedLights } from '@/actions/figures/measuring';
import type { ProjectSetup } from '@/actions/project/setup';
import { lightFilesOf, setupOf } from '@/actions/project/setup';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';

const SETTLE_MS = 150;

// A moved folder changes hundreds of records one by one, too often to redraw for each.
const watchFiles = (onChange: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = fileRecords.use.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      onChange();
    }, SETTLE_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
};

export const useSetup = (project: ProjectRecord): ProjectSetup => {
  const files = useSyncExternalStore(
    watchFiles,
    () => fileRecords.use.getState().byId,
  );
  const masters = masterRecords.use(({ byId }) => byId);
  const { lights } = project;
  const judged = useJudgedLights(
    useMemo(() => lightFilesOf({ lights }, files), [lights, files]),
  );
  return useMemo(
    () => setupOf(project, files, masters, judged),
    [project, files, masters, judged],
  );
};
