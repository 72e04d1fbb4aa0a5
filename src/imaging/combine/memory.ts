import { bytesPerSample } from '@/fits/samples';
import type { Bitpix, FrameShape } from '@/fits/shape';
import { readAheadBytes } from '@/imaging/basics/read-ahead';
import { lanesFor } from '@/imaging/pool/lanes';
import { crossingBytes, runtimeBytes } from '@/imaging/pool/memory';

import { READS_AT_ONCE } from './load-strip';
import type { CombineMethod } from './method';
import { SAMPLES_PER_STEP } from './strip';
import { PIXELS_PER_RUN } from './strip-corrections';

/** As much of a job as is known before its files are opened. */
export interface CombineLoad {
  shape: FrameShape;
  /** The widest among the frames. */
  bitpix: Bitpix;
  frames: number;
  /** How many masters calibrate them. */
  masters: number;
  debayer: boolean;
  method: CombineMethod;
  threads: number;
}

/** What only the open files tell. */
interface Layout {
  /** Rows between the highest and the lowest of the shifted frames. */
  spread: number;
  calibratesApart: boolean;
}

export interface Strips {
  rows: number;
  /** How many are held at once. One alone is combined in place. */
  lanes: number;
}

const WORST_LAYOUT: Layout = { spread: Infinity, calibratesApart: true };
const BUDGET_BYTES = 140e6;
const TABLE_BYTES = 8 * 65536;

// Small strips stay in the processor's cache and end soon after a cancel; too few rows cost a read each.
const STRIP_SAMPLES = 2e6;
const ROWS = { fewest: 8, most: 64 };

const heldBytes = (
  load: CombineLoad,
  layout: Layout,
  { rows, lanes }: Strips,
): number => {
  const { shape, bitpix, frames, masters, debayer, threads } = load;
  const heldRows = rows + (debayer ? 2 : 0);
  const frameSamples = shape.width * heldRows;
  const correctedRows = Math.min(
    shape.height,
    heldRows * frames,
    heldRows + layout.spread,
  );
  const correction = 4 * Math.min(masters, 2) * shape.width * correctedRows;
  const sent =
    frames * frameSamples * bytesPerSample(bitpix) + correction + TABLE_BYTES;
  const returned = 4 * shape.width * rows * (debayer ? 3 : 1);
  const working =
    Math.min(frames, READS_AT_ONCE) * frameSamples * bytesPerSample(bitpix) +
    (layout.calibratesApart ? 4 * frames * frameSamples : 0) +
    (debayer ? 4 * SAMPLES_PER_STEP : 0);
  // A phone copies what crosses to a worker. A browser moves it, but is read ahead.
  const forPlatform = Math.max(
    lanes > 1 ? lanes * crossingBytes(sent, returned) : 0,
    threads > 1 ? readAheadBytes(frames + masters) : 0,
  );
  const keptCorrections =
    masters > 0 ? 2 * correction + 16 * PIXELS_PER_RUN : 0;
  return lanes * (sent + returned + working) + forPlatform + keptCorrections;
};

const wantedStrips = ({
  shape,
  frames,
  method,
  threads,
}: CombineLoad): Strips => {
  // A mean is the method for a device that is short of memory.
  const share = method === 'mean' ? 0.5 : 1;
  const rows = Math.max(
    ROWS.fewest,
    Math.min(ROWS.most, STRIP_SAMPLES / (shape.width * frames)),
  );
  return {
    rows: Math.min(shape.height, Math.floor(share * rows)),
    lanes: lanesFor(threads),
  };
};

/** The wanted strips, with fewer rows and then fewer at once until they fit the budget. */
export const planStrips = (load: CombineLoad, layout: Layout): Strips => {
  const strips = wantedStrips(load);
  while (
    heldBytes(load, layout, strips) > BUDGET_BYTES &&
    strips.rows * strips.lanes > 1
  ) {
    if (strips.rows > ROWS.fewest / 2 || strips.lanes === 1) strips.rows--;
    else strips.lanes--;
  }
  return strips;
};

/** The most that `combineFrames` holds at once, however the frames turn out to be shifted. */
export const estimateCombineBytes = (load: CombineLoad): number =>
  runtimeBytes(load.threads) +
  Math.max(
    Math.min(BUDGET_BYTES, heldBytes(load, WORST_LAYOUT, wantedStrips(load))),
    heldBytes(load, WORST_LAYOUT, { rows: 1, lanes: 1 }),
  );
