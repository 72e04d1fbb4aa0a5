import type { RowRange } from '@/fits/frame';
import { readStoredRowsInto, withFrame } from '@/fits/frame';
import { bytesPerSample, wordTable } from '@/fits/samples';
import { readCorrection } from '@/imaging/calibration/correction';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';

import { kernelSource } from './kernels/generate';
import { DIALECT, usesTable } from './kernels/samples';
import type { CombineRequest } from './request';
import { areStoredAlike, decodesApart } from './request';
import type { Strip } from './strip';

/** Hides a browser's delay on each read. */
export const READS_AT_ONCE = 8;

/** Reads all that some rows of the output need. `allocate` gives the room for the frames' bytes. */
export const createStripLoader = (
  request: CombineRequest,
  job: Job,
): ((
  rows: RowRange,
  allocate: (length: number) => Uint8Array,
) => Promise<Strip>) => {
  const { inputs, method, kappa, background, dialect = DIALECT } = request;
  const subtract = request.calibration?.subtract ?? [];
  const { encoding, info } = inputs[0]!.frame;
  const { width } = info;
  const apart = decodesApart(inputs);
  const table =
    usesTable(dialect, encoding) && areStoredAlike(inputs)
      ? wordTable(encoding)
      : null;
  const kernel =
    dialect &&
    kernelSource({
      method,
      kappa,
      hasSky: !!background,
      count: inputs.length,
      paired: width % 2 === 0,
      samples: {
        dialect,
        encoding: apart ? null : encoding,
        offset: !apart && subtract.length > 0,
        scale: inputs.some(({ scale = 1 }) => scale !== 1),
      },
    });

  return async (rows, allocate) => {
    const { plane, first, count } = rows;
    // Every frame starts on a boundary that suits any sample.
    const slots = [0];
    const frames = inputs.map(({ frame, scale = 1, cellScales }, k) => {
      const size = bytesPerSample(frame.encoding.bitpix);
      slots.push(slots[k]! + 8 * Math.ceil((size * width * count) / 8));
      return {
        encoding: { ...frame.encoding },
        start: slots[k]! / size,
        scale,
        cellScales: cellScales?.slice(4 * plane, 4 * plane + 4) ?? null,
      };
    });
    const stored = allocate(slots[inputs.length]!);
    await inLanes(inputs.length, READS_AT_ONCE, async (k) => {
      await job.checkpoint();
      await withFrame(inputs[k]!.frame, (open) =>
        readStoredRowsInto(open, rows, new Uint8Array(stored.buffer, slots[k])),
      );
    });
    const sky = background
      ? { level: background.levels[plane]!, noise: background.noise[plane]! }
      : null;

    return {
      width,
      first,
      rows: count,
      stored,
      frames,
      // A worker takes the arrays that it is sent.
      table: table && table.slice(),
      offset: (await readCorrection({ subtract, flat: null }, rows)).offset,
      decodesApart: apart,
      method,
      rule: { kappa, sky },
      kernel,
    };
  };
};
