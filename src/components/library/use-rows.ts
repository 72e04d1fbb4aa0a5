import { useIsFocused, useSegments } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';

import type { JudgedLights } from '@/actions/figures/measuring';
import { useJudgedLights } from '@/actions/figures/measuring';
import { releaseRows } from '@/actions/library/library';
import { useSteps } from '@/actions/use-steps';
import type { Steps } from '@/imaging/basics/steps';
import { eachInSteps } from '@/imaging/basics/steps';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { folderIdOf } from '@/stores/folders.store';
import { isCalibration } from '@/stores/frame-kinds';
import { useLibrary } from '@/stores/library.store';
import type { Section } from '@/stores/library-order';
import { listSections } from '@/stores/library-order';
import { useIsLoading } from '@/stores/loading.store';
import type { LibraryOrder } from '@/stores/settings.store';

const NO_FILES: FileRecord[] = [];

interface Listing {
  sections: Section[];
  files: FileRecord[];
  toJudge: FileRecord[];
  /** False while there are only the top rows, or none yet. */
  isWhole: boolean;
}

const UNLISTED: Listing = {
  sections: [],
  files: NO_FILES,
  toJudge: NO_FILES,
  isWhole: false,
};

function* list(order: LibraryOrder, isWhole: boolean): Steps<Listing> {
  const sections = yield* listSections(order);
  const files: FileRecord[] = [];
  const toJudge: FileRecord[] = [];
  for (const section of sections)
    yield* eachInSteps(section.files, (file) => {
      files.push(file);
      if (!isCalibration(file)) toJudge.push(file);
    });
  return { sections, files, toJudge, isWhole };
}

export interface Rows extends Omit<Listing, 'toJudge'> {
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
  const isLoading = useIsLoading();
  const size = fileRecords.count();
  const { toJudge, ...listed } =
    useSteps(
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
      useCallback(() => list(order, !isLoading), [order, isLoading, revision]),
      size,
    ) ?? UNLISTED;
  // The rows show first, since a season takes a moment to judge.
  const isResting = useDeferredValue(isHidden, true) || isHidden;
  const judged = useHeld(
    useJudgedLights(isResting ? NO_FILES : toJudge, folderIdOf),
    isResting,
  );
  const radii = order === 'radius' ? judged : null;
  const byRadius = useSteps(
    useCallback(
      function* () {
        return radii ? { sections: yield* listSections('radius') } : {};
      },
      [radii],
    ),
    size,
  );
  return { ...listed, ...(radii && byRadius), judged };
};
