import { useIsFocused, useSegments } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { JudgedLights } from '@/actions/figures/measuring';
import { useJudgedLights } from '@/actions/figures/measuring';
import { releaseRows } from '@/actions/library/library';
import type { FileRecord } from '@/stores/files.store';
import { folderIdOf } from '@/stores/folders.store';
import { isCalibration } from '@/stores/frame-kinds';
import { useLibrary } from '@/stores/library.store';
import type { Section } from '@/stores/library-order';
import { sectionsOf } from '@/stores/library-order';
import type { LibraryOrder } from '@/stores/settings.store';

const NO_FILES: FileRecord[] = [];

export interface Rows {
  sections: Section[];
  files: FileRecord[];
  /** Each among its own folder, as the Viewer judges it. */
  judged: JudgedLights;
}

/** `value`, or while `isHeld` the last one before that. */
const useHeld = <T>(value: T, isHeld: boolean): T => {
  const [last, setLast] = useState(value);
  if (!isHeld && last !== value) setLast(value);
  return isHeld ? last : value;
};

/** The Library's rows in `order`. Out of view, it neither sorts nor measures. */
export const useRows = (order: LibraryOrder): Rows => {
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
  const { listed, files, toJudge } = useMemo(() => {
    const listed = sectionsOf(order);
    const files = listed.flatMap((section) => section.files);
    const toJudge = files.filter((file) => !isCalibration(file));
    return { listed, files, toJudge };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
  }, [order, revision]);
  // The rows show first, since a season takes a moment to judge.
  const isResting = useDeferredValue(isHidden, true) || isHidden;
  const judged = useHeld(
    useJudgedLights(isResting ? NO_FILES : toJudge, folderIdOf),
    isResting,
  );
  const radii = order === 'radius' ? judged : null;
  const sections = useMemo(
    () => (radii ? sectionsOf('radius') : listed),
    [listed, radii],
  );
  return { sections, files, judged };
};
