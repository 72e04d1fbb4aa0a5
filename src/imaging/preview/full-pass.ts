import type { OpenFrame, RowRange } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import type { StripToAverage } from './average-strip';
import { AVERAGE_STRIP } from './average-strip';
import type { ChannelTails, Clipping } from './clipping';
import { measureClipping } from './clipping';
import { measureChannels } from './distribution';
import type { Picture } from './picture';
import { closeRange, layoutOf, stepWithin } from './picture';
import { readStride } from './stride';
import type { Counted, Tails } from './tails';
import { countLowest, noTails, tailBoundsOf } from './tails';
import { withZero } from './zero-border';

interface FullPass {
  /** The mean of each block. Its range is the whole frame's. */
  picture: Picture;
  clipping: Clipping;
}

/** Short enough that a worker is soon free for the next frame. */
const STRIP_SAMPLES = 1_000_000;
/** A picture of this size tells where the tails begin, and whether there is a border. */
const SAMPLE_SIDE = 128;

const stripsOf = ({ info }: OpenFrame, step: number): RowRange[] => {
  const rows = step * Math.ceil(STRIP_SAMPLES / info.width / step);
  const down = Math.ceil(info.height / rows);
  return Array.from({ length: info.channels * down }, (_, n) => {
    const first = (n % down) * rows;
    const count = Math.min(rows, info.height - first);
    return { plane: Math.floor(n / down), first, count };
  });
};

const addTails = (whole: ChannelTails, part: Tails): void => {
  const each = (
    { values, counts }: Counted,
    add: (value: number, count: number) => void,
  ): void => values.forEach((value, i) => add(value, counts[i]!));
  each(part.darkest, (value, count) =>
    countLowest(whole.darkest, value, count),
  );
  each(part.brightest, (value, count) =>
    countLowest(whole.brightest, value, count),
  );
  each(part.bins, (bin, count) =>
    whole.bins.set(bin, (whole.bins.get(bin) ?? 0) + count),
  );
};

/** Reads every pixel once, and averages blocks of `step` pixels on the job's pool. */
export const readFullPass = async (
  frame: OpenFrame,
  step: number,
  job: Job,
): Promise<FullPass> => {
  const { info, encoding } = frame;
  const { period, sites } = layoutOf(info);
  const width = Math.ceil(info.width / step);
  const height = Math.ceil(info.height / step);
  const sample = await readStride(frame, stepWithin(info, SAMPLE_SIDE), job);
  const channels = (await measureChannels(sample, job)).map(
    (sampled, index) => {
      const bounds = tailBoundsOf(sampled);
      return {
        sites: sites.filter(({ channel }) => channel === index),
        bounds,
        means: new Float64Array(width * height),
        tails: {
          ...noTails(),
          median: bounds.median,
          bins: new Map<number, number>(),
        },
      };
    },
  );

  const strips = stripsOf(frame, step);
  let pixels = 0;
  let hasBorder = false;
  let done = 0;
  await inLanes(strips.length, lanesFor(job.pool.threads), async (n) => {
    const rows = strips[n]!;
    const inPlane = channels.filter(
      (each) => each.sites[0]!.plane === rows.plane,
    );
    const load = async (): Promise<StripToAverage> => ({
      bytes: await readStoredRows(frame, rows),
      encoding: { ...encoding },
      width: info.width,
      step,
      period,
      zeroRuns: sample.zeroRuns,
      channels: inPlane.map((each) => ({
        sites: each.sites,
        bounds: each.bounds,
      })),
    });
    const parts = await job.pool.run(AVERAGE_STRIP, load, job.checkpoint);
    parts.forEach((part, i) => {
      inPlane[i]!.means.set(part.means, (rows.first / step) * width);
      addTails(inPlane[i]!.tails, part.tails);
      pixels += part.pixels;
      hasBorder ||= part.hasBorder;
    });
    job.report({
      stage: 'reading',
      done: 0,
      total: 1,
      fraction: ++done / strips.length,
    });
  });

  const tails = channels.map((channel) => channel.tails);
  const lowest = (end: 'darkest' | 'brightest'): number =>
    Math.min(...tails.map((each) => each[end].values[0] ?? Infinity));
  const range = closeRange({
    min: lowest('darkest'),
    max: 0 - lowest('brightest'),
  });
  const planes = channels.map(({ means }) => means);
  const picture = { x: 0, y: 0, step, width, height, planes, range };
  return {
    picture: hasBorder ? { ...picture, range: withZero(range) } : picture,
    clipping: await measureClipping(frame, picture, tails, pixels),
  };
};
