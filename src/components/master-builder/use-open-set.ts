import { useTranslation } from 'react-i18next';

import type { NightSet } from '@/actions/build-all/sets';
import { subtractionOf } from '@/components/build-all/set-words';
import { useNightSets } from '@/components/build-all/use-sets';
import { useBuilder } from '@/stores/master-builder.store';

/** The set of Build all's plan that the builder has open, if it has one. */
export const useOpenSet = (): NightSet | undefined => {
  const setKey = useBuilder((state) => state.setKey);
  return useNightSets().find(({ key }) => key === setKey);
};

/** What the plan takes off the open flats, unless the user has chosen. */
export const usePlannedBias = (): string | null => {
  const { t } = useTranslation();
  const set = useOpenSet();
  const biasByUser = useBuilder((state) => state.biasByUser);
  return set && !biasByUser ? subtractionOf(t, set) : null;
};
