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
import { readFullPreview, readQuickPreview } from '@/imaging/preview/preview';

import type { Layer } from './layer';
import { releaseLayers, toLayer } from './layer';

/** What is known of a frame so far. */
export interface Preview {
  frame: Frame;
  overview: Layer;
  channels: Distribution[];
  /** Of the first samples until `clipping` is known, then of every pixel. */
  range: Range;
  clipping: Clipping | null;
}

interface Previews {
  /** In the order of the files; shorter until each has been glanced at. */
  previews: Preview[];
  fault: Fault | null;
}

const NOTHING_YET: Previews = { previews: [], fault: null };

const readPreviews = async (
  files: FrameFile[],
  signal: AbortSignal,
  onPreview: (index: number, preview: Preview) => void,
): Promise<void> => {
  const job = createJob({ signal });
  const previews: Preview[] = [];
  for (const [index, file] of files.entries()) {
    const preview = await withFrame(file, async (open) => {
      const { source, ...frame } = open;
      const { texture, ...first } = await readQuickPreview(open, job);
      return { ...first, frame, overview: toLayer(texture), clipping: null };
    });
    previews.push(preview);
    onPreview(index, preview);
  }
  for (const [index, preview] of previews.entries()) {
    const { texture, ...full } = await withFrame(preview.frame, (open) =>
      readFullPreview(open, job),
    );
    onPreview(index, { ...preview, ...full, overview: toLayer(texture) });
  }
};

/** A quick picture of each file, then the full one. `fail` reports a later fault with them. */
export const usePreviews = (
  given: FrameFile[],
): Previews & { fail: (error: unknown) => void } => {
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
    readPreviews(files, signal, (index, preview) => {
      if (signal.aborted) return releaseLayers([preview.overview]);
      releaseLayers(overviews.splice(index, 1, preview.overview));
      setState((now) => ({
        ...now,
        previews: Object.assign([...now.previews], { [index]: preview }),
      }));
    }).catch((error) => signal.aborted || fail(error));
    return () => {
      leaving.abort();
      releaseLayers(overviews);
    };
  }, [files, fail]);

  return { previews: state.previews, fault: state.fault, fail };
};
