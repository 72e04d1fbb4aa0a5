import { useEffect, useState } from 'react';

import type { ViewControl } from '@/actions/viewer/view-control';
import { startViewing } from '@/actions/viewer/viewer';
import type { Fault } from '@/fits/fault';
import type { FileRecord } from '@/stores/files.store';
import { useFrameList } from '@/stores/frame-list.store';

import type { Preview, PreviewCache } from './canvas/preview-cache';
import { usePreviews } from './canvas/use-previews';
import { useFrameFiles } from './use-frame-files';
import { usePlay } from './use-play';
import type { Stepping } from './use-stepping';
import { useStepping } from './use-stepping';

export interface ViewedList {
  stepping: Stepping;
  record: FileRecord;
  /** What is drawn: the frame of `record` or, while that is read, the one before. */
  shown: { fileId: string; preview: Preview; control: ViewControl } | null;
  isReading: boolean;
  /** Why the frame of `record` cannot be shown. */
  fault: Fault | null;
  retry(): void;
  setTiles: PreviewCache['setTiles'];
}

/** Goes through `records`, of which there is at least one. */
export const useViewedList = (
  records: FileRecord[],
  openedId: string,
): ViewedList => {
  const stepping = useStepping(records, openedId);
  const { index, neighbours, setPlaying } = stepping;
  const record = records[index]!;
  useEffect(() => useFrameList.setState({ viewedId: record.id }), [record.id]);
  const { files, idOf, reopen } = useFrameFiles(
    [index, ...neighbours].map((at) => records[at]!),
  );
  const { shown: outcome, cache } = usePreviews(files);
  usePlay(stepping, cache, files[1]);

  const [view] = useState(startViewing);
  const shown = outcome?.preview && {
    fileId: idOf(outcome.file),
    preview: outcome.preview,
    control: view(idOf(outcome.file), outcome.preview),
  };
  // Or a slider would leave its stretch on every frame that played past.
  const store = shown?.control.store;
  useEffect(
    () =>
      store?.subscribe((state, before) => {
        if (
          state.origin === 'hand' &&
          state.stretch !== before.stretch &&
          state.scale === before.scale
        )
          setPlaying(false);
      }),
    [store, setPlaying],
  );

  const isReading = outcome?.file !== files[0];
  return {
    stepping,
    record,
    shown: shown ?? null,
    isReading,
    fault: (!isReading && outcome?.fault) || null,
    retry: () => reopen(record.id),
    setTiles: cache.setTiles,
  };
};
