import { useMemo } from 'react';

import type { ListedSet } from '@/actions/build-all/sets';
import { listSets } from '@/actions/build-all/sets';
import { useBuildAllRecord, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import { masterRecords } from '@/stores/masters.store';

export const useSets = (open?: BuilderFrame[]): ListedSet[] => {
  const buildAll = useBuildAllRecord();
  const plan = usePlan((state) => state.plan);
  const files = fileRecords.use(({ byId }) => byId);
  const masters = masterRecords.use(({ byId }) => byId);
  return useMemo(
    () => (buildAll && plan && files && masters ? listSets(open) : []),
    [buildAll, plan, files, masters, open],
  );
};
