import type { Frame } from '@/fits/frame';
import type { FloatImageWriter } from '@/fits/writer';
import { withOpenFiles } from '@/imaging/basics/open-files';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';
import { IN_PLACE } from '@/imaging/pool/pool';

import { createStripLoader } from './load-strip';
import { planStrips } from './plan-strips';
import type { CombineRequest } from './request';
import { COMBINE_STRIP } from './strip';

const keptOpen = (
  request: CombineRequest,
  keepOpen: (frame: Frame) => Frame,
): CombineRequest => {
  const opened = <T extends { frame: Frame }>(part: T): T => ({
    ...part,
    frame: keepOpen(part.frame),
  });
  return {
    ...request,
    calibration: { subtract: request.calibration?.subtract.map(opened) ?? [] },
    inputs: request.inputs.map(opened),
  };
};

/** Combines and writes every row, and gives the mean of the pixels. */
export const writeStrips = (
  request: CombineRequest,
  writer: FloatImageWriter,
  job: Job,
  onProgress: (share: number) => void,
): Promise<number> =>
  withOpenFiles(async (keepOpen) => {
    const { width, height, channels } = request.inputs[0]!.frame.info;
    const loadStrip = createStripLoader(keptOpen(request, keepOpen), job);
    const { rows: stripRows, lanes } = planStrips(request, job.pool.threads);
    const pool = lanes > 1 ? job.pool : IN_PLACE;
    const stripsPerPlane = Math.ceil(height / stripRows);
    const strips = channels * stripsPerPlane;
    // Added up in row order at the end, whatever order the strips finish in.
    const rowSums = new Float64Array(channels * height);
    let finished = 0;

    // A buffer that was sent is never filled again unless it came back: a worklet runtime would see its old bytes.
    let last: ArrayBuffer | undefined;
    const allocate = (length: number): Uint8Array => {
      const spare = pool === IN_PLACE ? last : pool.takeSpare?.();
      last =
        spare && spare.byteLength >= length ? spare : new ArrayBuffer(length);
      return new Uint8Array(last);
    };

    await inLanes(strips, lanes, async (n) => {
      const first = (n % stripsPerPlane) * stripRows;
      const rows = {
        plane: Math.floor(n / stripsPerPlane),
        first,
        count: Math.min(stripRows, height - first),
      };
      const made = await pool.run(
        COMBINE_STRIP,
        () => loadStrip(rows, allocate),
        job.checkpoint,
      );
      rowSums.set(made.rowSums, rows.plane * height + first);
      await writer.writeRows(rows, made.bytes, made.maximum);
      onProgress(++finished / strips);
    });
    return rowSums.reduce((a, b) => a + b) / (width * rowSums.length);
  });
