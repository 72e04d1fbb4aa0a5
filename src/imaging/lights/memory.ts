import type { FrameInfo } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import { readAheadBytes } from '@/imaging/basics/read-ahead';
import type { CombineMethod } from '@/imaging/combine/method';
import { lanesFor } from '@/imaging/pool/lanes';
import { crossingBytes, ON_HERMES } from '@/imaging/pool/memory';

import { budgetFor, tilePixels } from './layout';
import { READING_BYTES } from './steps/read';

/** As much of a stack as is known before its lights are aligned. */
export interface LightsLoad {
  /** The light with the widest samples. */
  info: FrameInfo;
  lights: number;
  /** How many files serve as masters, and how many groups of lights have their own choice of them. */
  masters: number;
  groups?: number;
  method: CombineMethod;
  threads: number;
}

/** A turned tile's box holds up to twice its pixels. */
const TURNED = 2;
/** In how many places a tile meets the masters: two for a meridian flip, and more as a field turns. */
const PLACES = 4;
const TABLE_BYTES = 8 * 65536;
/** A cutout's spans and records, times the three tiles that are planned for each one that is held. */
const PLAN_BYTES = 3 * 2000;

/** The most that `combineLights` holds at once, beyond the runtimes themselves. */
export const estimateLightsBytes = (load: LightsLoad): number => {
  const { info, lights, masters, groups = 1, method, threads } = load;
  const planePixels = info.width * info.height;
  const planes = info.bayerPattern ? 3 : 1;
  const pixels = Math.min(planePixels, tilePixels(lights));
  const correction =
    4 * Math.min(masters, MASTER_TYPES.length) * TURNED * pixels;
  const sent =
    lights * pixels * bytesPerSample(info.bitpix) +
    Math.min(lights, PLACES * groups) * correction +
    TABLE_BYTES;
  const returned = 4 * planes * pixels;
  const working =
    4 * lights * TURNED * pixels + 2 * correction + 16 * planes * pixels;

  const budget = budgetFor(method);
  const blocks = Math.min(budget.blocks, (sent * planePixels) / pixels);
  const strips = Math.min(2 * budget.strip, 4 * planes * planePixels);
  const plans = lights * (2 * info.height + (PLAN_BYTES * blocks) / sent);
  const onWorkers =
    threads > 1
      ? lanesFor(threads) * crossingBytes(sent, returned) +
        (ON_HERMES ? 0 : readAheadBytes(lights + masters))
      : 0;
  return (
    READING_BYTES +
    plans +
    blocks +
    strips +
    threads * (working + returned) +
    onWorkers
  );
};
