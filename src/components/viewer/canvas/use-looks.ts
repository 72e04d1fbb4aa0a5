import { useCallback, useEffect, useState } from 'react';

import type { Fault } from '@/fits/fault';
import { toFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import type { Distribution } from '@/imaging/preview/distribution';
import type { Clipping } from '@/imaging/preview/full-pass';
import type { Range } from '@/imaging/preview/picture';
import { takeFirstLook, takeFullLook } from '@/imaging/preview/preview';

import type { Layer } from './layer';
import { releaseLayers, toLayer } from './layer';

/** What is known of a frame so far. */
export interface Look {
  frame: Frame;
  overview: Layer;
  channels: Distribution[];
  /** Of the first samples until `clipping` is known, then of every pixel. */
  range: Range;
  clipping: Clipping | null;
}

interface Looks {
  /** In the order of the files; shorter until each has been glanced at. */
  looks: Look[];
  fault: Fault | null;
}

const NOTHING_YET: Looks = { looks: [], fault: null };

const lookAt = async (
  files: FrameFile[],
  signal: AbortSignal,
  onLook: (index: number, look: Look) => void,
): Promise<void> => {
  const job = createJob({ signal });
  const looks: Look[] = [];
  for (const [index, file] of files.entries()) {
    const look = await withFrame(file, async (open) => {
      const { source, ...frame } = open;
      const { texture, ...first } = await takeFirstLook(open, job);
      return { ...first, frame, overview: toLayer(texture), clipping: null };
    });
    looks.push(look);
    onLook(index, look);
  }
  for (const [index, look] of looks.entries()) {
    const { texture, ...full } = await withFrame(look.frame, (open) =>
      takeFullLook(open, job),
    );
    onLook(index, { ...look, ...full, overview: toLayer(texture) });
  }
};

/** A quick picture of each file, then the full one. `fail` reports a later fault with them. */
export const useLooks = (
  given: FrameFile[],
): Looks & { fail: (error: unknown) => void } => {
  const [state, setState] = useState({ ...NOTHING_YET, files: given });
  const { files } = state;
  if (given.length !== files.length || given.some((it, i) => it !== files[i]))
    setState({ ...NOTHING_YET, files: given });

  const fail = useCallback(
    (error: unknown) => setState((now) => ({ ...now, fault: toFault(error) })),
    [],
  );
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const overviews: Layer[] = [];
    lookAt(files, signal, (index, look) => {
      if (signal.aborted) return releaseLayers([look.overview]);
      releaseLayers(overviews.splice(index, 1, look.overview));
      setState((now) => ({
        ...now,
        looks: Object.assign([...now.looks], { [index]: look }),
      }));
    }).catch((error) => signal.aborted || fail(error));
    return () => {
      leaving.abort();
      releaseLayers(overviews);
    };
  }, [files, fail]);

  return { looks: state.looks, fault: state.fault, fail };
};
