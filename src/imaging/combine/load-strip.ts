import type { RowRange } from '@/fits/frame';
import { readStoredRowsInto, withFrame } from '@/fits/frame';
import { bytesPerSample, wordTable } from '@/fits/samples';
import { mosaicAround } from '@/imaging/basics/debayer';
import type { Tile } from '@/imaging/basics/tile';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';

import { DIALECT, usesTable } from './kernels/samples';
import { calibratesApart, planKernels } from './plan-kernels';
import { regionsOf } from './regions';
import type { CombineRequest } from './request';
import type { Strip } from './strip';
import { createStripCorrections } from './strip-corrections';

/** Hides a browser's delay on each read. */
export const READS_AT_ONCE = 8;

/** Adds `item` to `list` unless it is there, and gives its index. */
const placeIn = <T>(list: T[], item: T | null): number => {
  if (item === null) return -1;
  return list.includes(item) ? list.indexOf(item) : list.push(item) - 1;
};

/** Reads all that some rows of the output need. `allocate` gives the room for the frames' bytes. */
export const createStripLoader = (
  request: CombineRequest,
  job: Job,
): ((
  rows: RowRange,
  allocate: (length: number) => Uint8Array,
) => Promise<Strip>) => {
  const {
    inputs,
    calibration = NO_CALIBRATION,
    debayer = null,
    method,
    kappa,
    background,
    dialect = DIALECT,
  } = request;
  const { info } = inputs[0]!.frame;
  const { width, height } = info;
  const shifts = inputs.map(({ dx = 0, dy = 0 }) => ({ dx, dy }));
  const kernelFor = planKernels(request);
  const apart = calibratesApart(request);
  const readCorrections = createStripCorrections(calibration, width, job);

  const heldFor = (area: Tile, dy: number): Tile => {
    const y = Math.max(0, area.y + dy);
    const tile = {
      x: 0,
      y,
      width,
      height: Math.max(0, Math.min(height, area.y + area.height + dy) - y),
    };
    return debayer && tile.height > 0 ? mosaicAround(tile, info) : tile;
  };

  return async ({ plane, first, count }, allocate) => {
    const area = { x: 0, y: first, width, height: count };
    const channels = debayer ? [0, 1, 2] : [plane];
    const held = shifts.map(({ dy }) => heldFor(area, dy));
    const { offset, gain, starts } = await readCorrections(plane, held);
    const kernels: string[] = [];
    const tables: Float64Array[] = [];

    // Every frame starts on a boundary that suits any sample.
    const slots = [0];
    const frames = inputs.map(
      ({ frame: { encoding }, scale = 1, cellScales, levelOffsets }, k) => {
        const size = bytesPerSample(encoding.bitpix);
        slots.push(
          slots[k]! + 8 * Math.ceil((size * width * held[k]!.height) / 8),
        );
        return {
          ...shifts[k]!,
          held: held[k]!,
          start: slots[k]! / size,
          correctionStart: starts[k]!,
          table: placeIn(
            tables,
            usesTable(dialect, encoding) ? wordTable(encoding) : null,
          ),
          encoding: { ...encoding },
          scale,
          cellScales: cellScales?.slice(4 * plane, 4 * plane + 4) ?? null,
          levels: channels.map((channel) => levelOffsets?.[channel] ?? 0),
        };
      },
    );

    const stored = allocate(slots[inputs.length]!);
    await inLanes(inputs.length, READS_AT_ONCE, async (k) => {
      const rows = { plane, first: held[k]!.y, count: held[k]!.height };
      if (rows.count === 0) return;
      await job.checkpoint();
      await withFrame(inputs[k]!.frame, (open) =>
        readStoredRowsInto(open, rows, new Uint8Array(stored.buffer, slots[k])),
      );
    });

    return {
      area,
      stored,
      offset,
      gain,
      // A worker takes the arrays that it is sent.
      tables: tables.map((table) => table.slice()),
      kernels,
      frames,
      regions: regionsOf(shifts, info, first, count).map((region) => ({
        ...region,
        kernel: placeIn(kernels, kernelFor(region.frames.length)),
      })),
      calibratesApart: apart,
      debayer,
      method,
      rules: channels.map((channel) => ({
        kappa,
        sky: background
          ? {
              level: background.levels[channel]!,
              noise: background.noise[channel]!,
            }
          : null,
      })),
    };
  };
};
