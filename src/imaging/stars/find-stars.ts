import type { Frame, OpenFrame, RowRange } from '@/fits/frame';
import { readStoredRows, withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import type { Job } from '@/imaging/job';
import { greenParity, measureBackground } from '@/imaging/measure/background';

import { LEAST_SEPARATION, STAR_REACH } from './limits';
import type { FoundStar, StripStars } from './search-strip';
import { heightToRival, SEARCH_STRIP } from './search-strip';
import type { Point } from './zones';
import { spreadOverZones, zoneAt, ZONES } from './zones';

/** A glance reads one pixel in 16 and a quick search one in 4; both miss some sharp, faint stars. */
export type Search = 'glance' | 'quick' | 'thorough';

const ROUNDING_NOISE = Math.sqrt(1 / 12);
const MARGIN = STAR_REACH + 4;
const STRIP_SAMPLES = 1 << 21;

// Even, like the margin, so that every strip starts on the same mosaic row.
const stripRows = (width: number): number =>
  2 * Math.ceil(STRIP_SAMPLES / width / 2);

/** The most that one search holds at once: a strip, its copy for a worker, and its marks. */
export const starSearchBytes = ({ width, height, bitpix }: FrameInfo): number =>
  width *
  Math.min(height, stripRows(width) + 2 * MARGIN) *
  (2 * bytesPerSample(bitpix) + 1);

/** The strips that a frame is searched in: the `rows` to read, of which those from `first` to `end` are the strip's own. */
export const stripsOf = ({
  width,
  height,
  channels,
}: FrameInfo): { rows: Required<RowRange>; first: number; end: number }[] => {
  const ownRows = stripRows(width);
  return Array.from({ length: Math.ceil(height / ownRows) }, (_, n) => {
    const first = n * ownRows;
    const end = first + ownRows;
    const top = Math.max(0, first - MARGIN);
    const count = Math.min(height, end + MARGIN) - top;
    return { rows: { plane: channels >> 1, first: top, count }, first, end };
  });
};

export const brightestApart = <T extends Point>(stars: T[]): T[] => {
  const kept: T[] = [];
  for (const star of stars) {
    const { x, y } = star;
    let apart = true;
    for (let n = 0; n < kept.length && apart; n++) {
      const other = kept[n]!;
      const down = other.y - y;
      if (down < LEAST_SEPARATION && down > -LEAST_SEPARATION)
        apart = Math.hypot(other.x - x, down) >= LEAST_SEPARATION;
    }
    if (apart) kept.push(star);
  }
  return kept;
};

/** `findStars` where the noise is known, with a count of all the stars that the search can see. `withPairs` keeps those close to a brighter one. */
export const searchStars = async (
  frame: OpenFrame,
  search: Search,
  noise: number,
  job: Job,
): Promise<StripStars & { withPairs: FoundStar[] }> => {
  const { width, height, colourFormat } = frame.info;
  const { bitpix, bscale } = frame.encoding;
  const size = { width, height };
  const green = greenParity(frame.info);
  const step = search === 'glance' ? 4 : 2;
  const cells = search === 'thorough' ? [0, 1, 2, 3] : [Math.max(0, green)];
  const rivals = Array.from({ length: ZONES }, (): number[] => []);
  const stars: FoundStar[] = [];
  let count = 0;
  // A quiet 8-bit sky keeps to one level, and a pixel on the next is no star.
  const leastNoise = bitpix > 0 ? Math.abs(bscale) * ROUNDING_NOISE : 0;
  for (const { rows, first, end } of stripsOf(frame.info)) {
    const strip = await job.pool.run(
      SEARCH_STRIP,
      async () => ({
        bytes: await readStoredRows(frame, rows),
        encoding: { ...frame.encoding },
        size: { ...size },
        colourFormat,
        green,
        noise: Math.max(noise, leastNoise),
        top: rows.first,
        first: Math.max(step, first),
        end: Math.min(end, height - step),
        step,
        cells: [...cells],
        rivals: rivals.map((zone) => [...zone]),
      }),
      job.checkpoint,
    );
    count += strip.count;
    for (const star of strip.stars) {
      stars.push(star);
      rivals[zoneAt(star.x, star.y, size)]!.push(heightToRival(star));
    }
  }
  stars.sort((a, b) => b.brightness - a.brightness);
  return {
    withPairs: stars,
    stars: spreadOverZones(brightestApart(stars), size),
    count: Math.round(count),
  };
};

/**
 * The brightest stars from all over a frame, as `spreadOverZones` orders them. The
 * frame needs no calibration: shape tells a star from a hot pixel, and the sky is local.
 */
export const findStars = (
  frame: Frame,
  search: Search,
  job: Job,
): Promise<FoundStar[]> =>
  withFrame(frame, async (open) => {
    const { noise } = await measureBackground(open, job);
    return (await searchStars(open, search, noise, job)).stars;
  });
