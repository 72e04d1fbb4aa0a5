import { useTranslation } from 'react-i18next';

import type { ListedSet } from '@/actions/build-all/sets';
import { subtractionOf } from '@/components/build-all/set-words';
import { useSets } from '@/components/build-all/use-sets';
import { useBuilder } from '@/stores/master-builder.store';

/** The set of Build all's plan that the builder has open, if it has one. */
export const useOpenSet = (): ListedSet | undefined => {
  const setKey = useBuilder((state) => state.setKey);
  const frames = useBuilder((state) => (setKey ? state.frames : undefined));
  return useSets(frames).find(({ key }) => key === setKey);
};

/** What the plan subtracts from the open flats, unless the user has chosen. */
export const usePlannedBias = (): string | null => {
  const { t } = useTranslation();
  const set = useOpenSet();
  const biasByUser = useBuilder((state) => state.biasByUser);
  return set && !biasByUser ? subtractionOf(t, set) : null;
};
