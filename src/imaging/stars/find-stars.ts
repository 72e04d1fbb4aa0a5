import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { readStoredRowsInto, withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import type { Job } from '@/imaging/job';
import { sampleStatistics } from '@/imaging/measure/frame-statistics';

import type { Band } from './band';
import { openBand } from './band';
import type { Star } from './measure-star';
import { createStarMeter, STAR_REACH } from './measure-star';

/** A glance reads one pixel in 16 and a quick search one in 4; both miss some sharp, faint stars. */
type Search = 'glance' | 'quick' | 'thorough';

// More than are matched, since the order of brightness varies between frames.
export const MOST_STARS = 150;
const LEAST_SEPARATION = 10;
const RISE_SIGMAS = 5;
// Of a star's level, what the nearest pixel that is read still shows.
const RISE_SHARE = 0.25;
const STRETCH = 32;
const MARGIN = STAR_REACH + 4;
const BAND_SAMPLES = 1 << 21;

// Even, like the margin, so that every band starts on the same mosaic row.
const bandRows = (width: number): number =>
  2 * Math.ceil(BAND_SAMPLES / width / 2);

const heldRows = ({ width, height }: FrameInfo): number =>
  Math.min(height, bandRows(width) + 2 * MARGIN);

/** The most that one search holds at once: a band, its copy while it is read, and its marks. */
export const starSearchBytes = (info: FrameInfo): number =>
  info.width * heldRows(info) * (2 * bytesPerSample(info.bitpix) + 1);

/** The brightest pixel of the same colour among those that a glance has passed over. */
const brightestBeside = (
  { width, height, at }: Band,
  start: number,
): number => {
  const row = Math.floor(start / width);
  const column = start - row * width;
  let best = start;
  let highest = at(start);
  for (
    let y = Math.max(row - 2, 2 + (row & 1));
    y <= row + 2 && y < height - 2;
    y += 2
  ) {
    for (
      let x = Math.max(column - 2, 2 + (column & 1));
      x <= column + 2 && x < width - 2;
      x += 2
    ) {
      const value = at(y * width + x);
      if (value > highest) {
        highest = value;
        best = y * width + x;
      }
    }
  }
  return best;
};

/** Calls `found` for each peak among every `step`th pixel of a row that stands `rise` above the sky beside it. */
const scanRow = (
  band: Band,
  firstX: number,
  y: number,
  step: number,
  rise: number,
  found: (index: number) => void,
): void => {
  const { width, at, nextAbove } = band;
  const down = step * width;
  const stretch = step * STRETCH;
  let start = y * width + step + firstX;
  const rowEnd = start + step * Math.floor((width - 1 - step - firstX) / step);
  let before = at(start - step);
  while (start < rowEnd) {
    const end = start + stretch < rowEnd ? start + stretch : rowEnd;
    const after = at(end);
    const level = (after < before || before !== before ? after : before) + rise;
    for (
      let i = nextAbove(start, end, step, level);
      i < end;
      i = nextAbove(i + step, end, step, level)
    ) {
      const value = at(i);
      if (
        value >= at(i + step) &&
        value > at(i - step) &&
        value > at(i - down) &&
        value >= at(i + down)
      )
        found(step > 2 ? brightestBeside(band, i) : i);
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
    const { width, height, channels, bitpix, bayerPattern, colourFormat } =
      frame.info;
    const { noise } = await sampleStatistics(open, job);
    const green = bayerPattern && channelAt(bayerPattern, 0, 0) !== 1 ? 1 : 0;
    const cells = search === 'thorough' ? [0, 1, 2, 3] : [green];
    let stars: Star[] = [];
    let rise = RISE_SIGMAS * noise;
    const keepBrightest = (): void => {
      stars = brightestApart(stars);
      if (stars.length < MOST_STARS) return;
      const faintest = Math.min(...stars.map(({ level }) => level));
      rise = Math.max(rise, RISE_SHARE * faintest);
    };

    const step = search === 'glance' ? 4 : 2;
    const ownRows = bandRows(width);
    const rowBytes = width * bytesPerSample(bitpix);
    const room = new Uint8Array(rowBytes * heldRows(frame.info));
    for (let first = 0; first < height; first += ownRows) {
      const top = Math.max(0, first - MARGIN);
      const count = Math.min(height, first + ownRows + MARGIN) - top;
      await readStoredRowsInto(
        open,
        { plane: channels >> 1, first: top, count },
        room,
      );
      const band = openBand(
        room.subarray(0, count * rowBytes),
        frame.encoding,
        width,
      );
      const measure = createStarMeter(band, colourFormat, noise);
      const found = (index: number): void => {
        const star = measure(index % width, Math.floor(index / width));
        if (star) stars.push({ ...star, y: top + star.y });
      };
      const end = Math.min(first + ownRows, height - step);
      for (let y = Math.max(step, first); y < end; y++) {
        if (y % 8 === 4) await job.checkpoint();
        for (const cell of cells)
          if (cell >> 1 === y % step)
            scanRow(band, cell & 1, y - top, step, rise, found);
        if (stars.length >= 2 * MOST_STARS) keepBrightest();
      }
    }
    return brightestApart(stars);
  });
