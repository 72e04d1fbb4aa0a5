import { useMemo } from 'react';

import type { NightSet } from '@/actions/night-sets';
import { nightSets } from '@/actions/night-sets';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { useNightRecord, usePlan } from '@/stores/night.store';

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
