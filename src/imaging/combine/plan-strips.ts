import { bytesPerSample } from '@/fits/samples';
import { readAheadBytes } from '@/imaging/basics/read-ahead';
import { lanesFor } from '@/imaging/pool/lanes';
import { crossingBytes } from '@/imaging/pool/memory';

import { READS_AT_ONCE } from './load-strip';
import type { CombineRequest } from './request';
import { decodesApart } from './request';

interface StripPlan {
  rows: number;
  /** How many strips are held at once. One alone is combined in place. */
  lanes: number;
  /** The most that they hold. */
  bytes: number;
}

const BUDGET_BYTES = 140e6;
const TABLE_BYTES = 8 * 65536;

// Small strips stay in the processor's cache and end soon after a cancel; too few rows cost a read each.
const STRIP_SAMPLES = 2e6;
const ROWS = { fewest: 8, most: 64, worthThreads: 2 };

/** The wanted strips, with fewer rows and then fewer at once until they fit the budget. */
export const planStrips = (
  { inputs, calibration, stripRows = Infinity }: CombineRequest,
  threads: number,
): StripPlan => {
  const { width, height } = inputs[0]!.frame.info;
  const frames = inputs.length;
  const masters = calibration?.subtract.length ?? 0;
  const size = Math.max(
    ...inputs.map(({ frame }) => bytesPerSample(frame.info.bitpix)),
  );
  const floats = decodesApart(inputs) ? frames : 0;

  const bytesOf = (rows: number, lanes: number): number => {
    const pixels = width * rows;
    const sent = pixels * (size * frames + 4 * masters) + TABLE_BYTES;
    const returned = 4 * pixels;
    const working =
      pixels * (size * Math.min(frames, READS_AT_ONCE) + 4 * floats);
    // A phone copies what crosses to a worker. A browser moves it, but is read ahead.
    const forPlatform = Math.max(
      lanes > 1 ? lanes * crossingBytes(sent, returned) : 0,
      threads > 1 ? readAheadBytes(frames + masters) : 0,
    );
    return lanes * (sent + returned + working) + forPlatform;
  };

  const wanted = Math.floor(STRIP_SAMPLES / (width * frames));
  let rows = Math.min(
    height,
    stripRows,
    ROWS.most,
    Math.max(ROWS.fewest, wanted),
  );
  let lanes = lanesFor(threads);
  while (bytesOf(rows, lanes) > BUDGET_BYTES && rows * lanes > 1) {
    if (rows > ROWS.worthThreads || lanes === 1) rows--;
    else lanes--;
  }
  return { rows, lanes, bytes: bytesOf(rows, lanes) };
};
