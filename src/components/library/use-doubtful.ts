import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { JudgedLights } from '@/actions/figures/measuring';
import { findDoubtful } from '@/actions/figures/measuring';
import type { FileRecord } from '@/stores/files.store';

/** The ids of those with a bad verdict; null until that is first known. It is another set at each return to the screen. */
export const useDoubtful = (
  files: readonly FileRecord[] | null,
  judged: JudgedLights,
): ReadonlySet<string> | null => {
  const [doubtful, setDoubtful] = useState<ReadonlySet<string> | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!files) return setDoubtful(null);
      const controller = new AbortController();
      void findDoubtful(files, judged, controller.signal).then(
        (found) => found && setDoubtful(found),
      );
      return () => controller.abort();
    }, [files, judged]),
  );
  return doubtful;
};
