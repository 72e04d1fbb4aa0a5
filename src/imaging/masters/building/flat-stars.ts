import type { ByteSink } from '@/fits/file';
import type { Frame, OpenFrame, RowRange } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import { meanOf, median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { lowest } from '@/imaging/masters/checking/groups';
import type { Profile } from '@/imaging/masters/checking/profile';
import { FLAT_STARS } from '@/imaging/masters/limits';
import { measureBackground } from '@/imaging/measure/background';

import type { Rows, Spot } from './flat-spots';
import { contrastOf, fillSpots, findSpotsIn } from './flat-spots';

// A mount that tracks leaves each star on the same pixels of every flat, where no rejection finds it.
// It stands out more as the sky fades, which a mark of the sensor or the optics does not.

/** The flats with the brightest sky and the dimmest. */
export interface Twilight {
  ends: [Profile, Profile];
  bias: number;
  /** By how much a star's contrast grows between them, as a share of its contrast in the master. */
  growth: number;
}

type Found = Spot & { plane: number; expected: number; grown: number };

const STRIP_ROWS = 256;

/** Null where the light was steady, as a panel's is. */
export const twilightOf = (flats: Profile[], bias: number): Twilight | null => {
  const dimnessOf = ({ frame, level }: Profile): number =>
    (frame.info.exposureSec || 1) / (level - bias);
  const ranked = lowest(flats, dimnessOf, Infinity);
  const [bright, dim] = [ranked[0]!, ranked.at(-1)!];
  const growth =
    (dimnessOf(dim) - dimnessOf(bright)) / median(flats.map(dimnessOf));
  return growth > FLAT_STARS.leastFading
    ? { ends: [bright, dim], bias, growth }
    : null;
};

const stripsOf = ({ info: { height, channels } }: Frame): RowRange[] => {
  const strips: RowRange[] = [];
  for (let plane = 0; plane < channels; plane++)
    for (let first = 0; first < height; first += STRIP_ROWS)
      strips.push({
        plane,
        first,
        count: Math.min(STRIP_ROWS, height - first),
      });
  return strips;
};

const readAround = async (
  frame: OpenFrame,
  { plane, first, count }: RowRange,
): Promise<Rows> => {
  const { width, height } = frame.info;
  const margin = FLAT_STARS.far + 2;
  const top = Math.max(0, first - margin);
  const end = Math.min(height, first + count + margin);
  const values = await readRows(frame, { plane, first: top, count: end - top });
  return { values, width, top };
};

const measureSpots = async (
  master: OpenFrame,
  twilight: Twilight,
  job: Job,
): Promise<Found[]> => {
  const { ends, bias, growth } = twilight;
  const { noise } = await measureBackground(master, job);
  if (!(noise > 0)) return [];
  const found: Found[] = [];
  for (const strip of stripsOf(master)) {
    await job.checkpoint();
    const { plane, first, count } = strip;
    const rows = await readAround(master, strip);
    const spots = findSpotsIn(rows, first, first + count, noise);
    if (spots.length === 0) continue;
    const contrasts: number[][] = [];
    for (const { frame } of ends) {
      await job.checkpoint();
      const own = await withFrame(frame, (open) => readAround(open, strip));
      contrasts.push(spots.map((spot) => contrastOf(own, spot, bias)));
    }
    spots.forEach((spot, n) => {
      const expected = growth * contrastOf(rows, spot, 0);
      const grown = contrasts[1]![n]! - contrasts[0]![n]!;
      found.push({ ...spot, plane, expected, grown });
    });
  }
  return found;
};

export const keepStars = (
  found: Found[],
  { ends, bias }: Twilight,
): Found[] => {
  // Of a block's four pixels, and a little for its rim.
  const error =
    0.55 * Math.hypot(...ends.map((flat) => flat.noise / (flat.level - bias)));
  const slack = FLAT_STARS.standardErrors * error;
  const isSure = ({ grown, expected }: Found): boolean =>
    grown > Math.max(expected / 2, slack);
  // A faint spot proves nothing by itself. It has to be small, and together they have to have grown.
  const faint = found.filter(
    (spot) =>
      !isSure(spot) &&
      spot.grown > spot.expected - slack &&
      spot.radius <= FLAT_STARS.near / 2,
  );
  const grown = meanOf(faint.map((spot) => spot.grown));
  return found
    .filter(isSure)
    .concat(grown * Math.sqrt(faint.length) > slack ? faint : []);
};

/** Fills the stars of a float master that `sink` holds. Gives their number, and the change in its mean. */
export const fillFlatStars = (
  master: Frame,
  twilight: Twilight,
  sink: ByteSink,
  job: Job,
): Promise<{ stars: number; meanChange: number }> =>
  withFrame(master, async (open) => {
    const { width, height, channels } = master.info;
    const stars = keepStars(await measureSpots(open, twilight, job), twilight);
    let added = 0;
    for (const strip of stripsOf(master)) {
      const { plane, first, count } = strip;
      const reach = count / 2 + FLAT_STARS.far;
      const near = stars.filter(
        (star) =>
          star.plane === plane && Math.abs(star.y - first - count / 2) < reach,
      );
      if (near.length === 0) continue;
      await job.checkpoint();
      const rows = await readAround(open, strip);
      const offset = master.dataOffset + 4 * (plane * height + first) * width;
      const bytes = await open.source.read(offset, 4 * count * width);
      const view = new DataView(bytes.buffer);
      fillSpots(rows, near, first, first + count).forEach((value, i) => {
        added += value - rows.values[i]!;
        view.setFloat32(4 * (i - (first - rows.top) * width), value);
      });
      await sink.write(offset, bytes);
    }
    const inPlane = (plane: number): number =>
      stars.filter((star) => star.plane === plane).length;
    return {
      stars: Math.max(...[0, 1, 2].map(inPlane)),
      meanChange: added / (width * height * channels),
    };
  });
