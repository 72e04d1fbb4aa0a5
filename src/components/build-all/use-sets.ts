import { useMemo } from 'react';

import type { NightSet } from '@/actions/build-all/sets';
import { nightSets } from '@/actions/build-all/sets';
import { useNightRecord, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';

export const useNightSets = (): NightSet[] => {
  const night = useNightRecord();
  const plan = usePlan((state) => state.plan);
  const files = fileRecords.use(({ byId }) => byId);
  const masters = masterRecords.use(({ byId }) => byId);
  return useMemo(
    () => (night && plan && files && masters ? nightSets() : []),
    [night, plan, files, masters],
  );
};
