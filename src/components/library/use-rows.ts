import { useIsFocused, useSegments } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { JudgedLights } from '@/actions/figures/measuring';
import { useJudgedLights } from '@/actions/figures/measuring';
import { releaseRows } from '@/actions/library/library';
import type { FileRecord } from '@/stores/files.store';
import { recentsOf, useLibrary } from '@/stores/library.store';
import type { LibraryOrder } from '@/stores/settings.store';

const NO_FILES: FileRecord[] = [];

/** `value`, or while `isHeld` the last one before that. */
const useHeld = <T>(value: T, isHeld: boolean): T => {
  const [last, setLast] = useState(value);
  if (!isHeld && last !== value) setLast(value);
  return isHeld ? last : value;
};

/** The ids of the Library's rows in `order`. Out of view, it neither sorts nor measures. */
export const useRows = (
  order: LibraryOrder,
): { ids: string[]; judged: JudgedLights } => {
  const isHidden = !useIsFocused();
  const [group, tab]: (string | undefined)[] = useSegments();
  const isOnOtherTab = group === '(rail)' && tab !== undefined;
  useEffect(() => {
    if (isOnOtherTab) releaseRows();
  }, [isOnOtherTab]);

  const revision = useHeld(
    useLibrary((library) => library.revision),
    isHidden,
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
  const files = useMemo(() => recentsOf(order), [order, revision]);
  // The rows show first, since a season takes a moment to judge.
  const isResting = useDeferredValue(isHidden, true) || isHidden;
  const judged = useHeld(
    useJudgedLights(isResting ? NO_FILES : files),
    isResting,
  );
  const radii = order === 'radius' ? judged : null;
  const ids = useMemo(
    () => (radii ? recentsOf('radius') : files).map(({ id }) => id),
    [files, radii],
  );
  return { ids, judged };
};
