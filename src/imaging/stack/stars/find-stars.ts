import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { readStoredRows, withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import type { Job } from '@/imaging/job';
import { surveyFrame } from '@/imaging/measure/survey';

import type { Band } from './band';
import { openBand } from './band';
import type { Star } from './measure-star';
import { createStarMeter, STAR_REACH } from './measure-star';

/** A quick search reads one pixel in four, and may miss stars both faint and sharp. */
export type Search = 'quick' | 'thorough';

// More than are matched, since the order of brightness varies between frames.
const MOST_STARS = 150;
const LEAST_SEPARATION = 10;
const RISE_SIGMAS = 5;
// Of a star's level, what the nearest pixel that is read still shows.
const RISE_SHARE = 0.25;
const STRETCH = 48;
const MARGIN = STAR_REACH + 4;
const BAND_SAMPLES = 1 << 21;

// Even, like the margin, so that every band starts on the same mosaic row.
const bandRows = (width: number): number =>
  2 * Math.ceil(BAND_SAMPLES / width / 2);

/** The most that one search holds at once. */
export const starSearchBytes = ({ width, height, bitpix }: FrameInfo): number =>
  width *
  Math.min(height, bandRows(width) + 2 * MARGIN) *
  (2 * bytesPerSample(bitpix) + 1);

/** Calls `found` for each peak among every second pixel of a row that stands `rise` above the sky beside it. */
const scanRow = (
  { width, at, nextAbove }: Band,
  firstX: number,
  y: number,
  rise: number,
  found: (x: number, y: number) => void,
): void => {
  const rowStart = y * width;
  const rowEnd = rowStart + width - 2 - ((width - firstX) & 1);
  let start = rowStart + 2 + firstX;
  let before = at(start - 2);
  while (start < rowEnd) {
    const end = start + STRETCH < rowEnd ? start + STRETCH : rowEnd;
    const after = at(end);
    const level = (after < before || before !== before ? after : before) + rise;
    for (
      let i = nextAbove(start, end, level);
      i < end;
      i = nextAbove(i + 2, end, level)
    ) {
      const value = at(i);
      if (
        value >= at(i + 2) &&
        value > at(i - 2) &&
        value > at(i - 2 * width) &&
        value >= at(i + 2 * width)
      )
        found(i - rowStart, y);
    }
    start = end;
    before = after;
  }
};

const brightestApart = (stars: Star[]): Star[] => {
  const kept: Star[] = [];
  for (const star of stars.sort((a, b) => b.brightness - a.brightness)) {
    const { x, y } = star;
    let apart = true;
    for (let n = 0; n < kept.length && apart; n++) {
      const other = kept[n]!;
      const down = other.y - y;
      if (down < LEAST_SEPARATION && down > -LEAST_SEPARATION)
        apart = Math.hypot(other.x - x, down) >= LEAST_SEPARATION;
    }
    if (apart && kept.push(star) === MOST_STARS) break;
  }
  return kept;
};

/**
 * The brightest stars, brightest first, in stored pixels. The frame needs no
 * calibration: shape tells a star from a hot pixel, and the sky is local.
 */
export const findStars = (
  frame: Frame,
  search: Search,
  job: Job,
): Promise<Star[]> =>
  withFrame(frame, async (open) => {
    const { width, height, channels, bayerPattern, colourFormat } = frame.info;
    const { noise } = await surveyFrame(open, job);
    const green = bayerPattern && channelAt(bayerPattern, 0, 0) !== 1 ? 1 : 0;
    const cells = search === 'quick' ? [green] : [0, 1, 2, 3];
    let stars: Star[] = [];
    let rise = RISE_SIGMAS * noise;
    const keepBrightest = (): void => {
      stars = brightestApart(stars);
      if (stars.length < MOST_STARS) return;
      const faintest = Math.min(...stars.map(({ level }) => level));
      rise = Math.max(rise, RISE_SHARE * faintest);
    };

    const step = bandRows(width);
    for (let first = 0; first < height; first += step) {
      const top = Math.max(0, first - MARGIN);
      const count = Math.min(height, first + step + MARGIN) - top;
      const rows = { plane: channels >> 1, first: top, count };
      const band = openBand(
        await readStoredRows(open, rows),
        frame.encoding,
        width,
      );
      const measure = createStarMeter(band, colourFormat, noise);
      const found = (x: number, y: number): void => {
        const star = measure(x, y);
        if (star) stars.push({ ...star, y: top + star.y });
      };
      const end = Math.min(first + step, height - 2);
      for (let y = Math.max(2, first); y < end; y++) {
        if (y % 16 === 2) await job.checkpoint();
        for (const cell of cells)
          if (cell >> 1 === (y & 1))
            scanRow(band, cell & 1, y - top, rise, found);
        if (stars.length >= 2 * MOST_STARS) keepBrightest();
      }
    }
    return brightestApart(stars);
  });
