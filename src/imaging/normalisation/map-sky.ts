import type { BayerPattern } from '@/fits/bayer';
import { channelAt } from '@/fits/bayer';
import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeByView } from '@/fits/samples';
import type { Placement } from '@/imaging/basics/placement';
import { placerFor } from '@/imaging/basics/placement';
import { median, medianInPlace, selectRank } from '@/imaging/basics/statistics';
import type { DarkFit } from '@/imaging/calibration/calibration';
import type { Correction } from '@/imaging/calibration/correction';
import { clippedNoise, medianNoise } from '@/imaging/measure/noise';
import type { Task } from '@/imaging/pool/pool';

import type { Size, SkyGrid, Spread } from './sky-grid';
import { middlesOf, skyGridOf } from './sky-grid';

/** One channel of a calibrated light's sky. */
export interface SkyMap {
  /** At the reference's patches, row by row. NaN where the light has no pixels. */
  levels: Float32Array;
  /** The median over its own frame, and one pixel's noise. */
  level: number;
  noise: number;
  /** The noise to find outliers by, which warm pixels do not raise. */
  coreNoise: number;
  /** How many differences of neighbours gave the noise. */
  gapCount: number;
}

/** A sky that lights are brought to. */
export type WantedSky = Pick<SkyMap, 'levels' | 'level'>;

/** The grid's rows of one plane, whole and as stored, with their correction. */
interface SampledPlane extends Correction {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  size: Size;
  pattern: BayerPattern | null;
  darkFit: DarkFit;
  placement: Placement;
}

/** One colour's pixels, patch after patch. */
interface Colour {
  values: Float32Array;
  ends: number[];
  /** How far pixels lie from the next of their colour, in each of 3 × 3 zones. */
  gaps: number[][];
}

const GAPS_A_RUN = 3;
const STAR_SIGMAS = 3;
const FEWEST_FOR_MEAN = 5;

/** Calibrates the pixels from `start` on into `run`. */
function calibrateRun(
  { bytes, encoding, offset, current, glow, gain, darkFit }: SampledPlane,
  start: number,
  run: Float32Array,
): void {
  const size = bytesPerSample(encoding.bitpix);
  const { length } = run;
  const stored = bytes.subarray(start * size, (start + length) * size);
  decodeByView(stored, encoding, run);
  if (!offset && !gain) return;
  const moreCurrent = darkFit.scale - 1;
  const moreGlow = darkFit.glow - 1;
  for (let x = 0, i = start; x < length; x++, i++) {
    let value = run[x]!;
    if (offset) value -= offset[i]!;
    if (current) value -= moreCurrent * current[i]!;
    if (glow) value -= moreGlow * glow[i]!;
    run[x] = gain ? value * gain[i]! : value;
  }
}

/** Adds every other pixel of `run` to a patch. */
function addRun(
  colour: Colour,
  patch: number,
  zone: number,
  run: Float32Array,
  first: number,
): void {
  const { values, ends } = colour;
  const gaps = colour.gaps[zone]!;
  let end = ends[ends.length - 1] ?? 0;
  let gapCount = gaps.length;
  const enough = gapCount + GAPS_A_RUN;
  let last = NaN;
  for (let x = first, { length } = run; x < length; x += 2) {
    const value = run[x]!;
    if (value !== value) continue;
    values[end++] = value;
    if (gapCount < enough && last === last)
      gaps[gapCount++] = value < last ? last - value : value - last;
    last = value;
  }
  ends[patch] = end;
}

/** The mean without stars and hot pixels. Unlike a median, it does not stick to whole counts. */
function levelOf(values: Float32Array, reach: number): number {
  const middle = medianInPlace(values);
  let sum = 0;
  let kept = 0;
  for (let i = 0, { length } = values; i < length; i++) {
    const gap = values[i]! - middle;
    if (gap > reach || gap < -reach) continue;
    sum += gap;
    kept++;
  }
  return kept >= FEWEST_FOR_MEAN ? middle + sum / kept : middle;
}

/** How many steps a pixel lies from the first patch's middle. */
const stepsTo = (pixel: number, { first, step, length }: Spread): number =>
  (pixel - first - (length - 1) / 2) / step;

/** The first of the two patches that a place lies between, or beyond. */
const patchBefore = (steps: number, { count }: Spread): number =>
  steps < 1 || count < 2 ? 0 : steps < count - 1 ? steps | 0 : count - 2;

const between = (from: number, to: number, share: number): number =>
  share === 0 ? from : share === 1 ? to : from + share * (to - from);

/** The levels of a light's own patches, at the places of the reference's. */
function inField(
  levels: Float32Array,
  { rows, columns }: SkyGrid,
  { placement, size }: SampledPlane,
): Float32Array {
  const place = placerFor(placement, size);
  const placed = new Float32Array(levels.length).fill(NaN);
  const xs = middlesOf(columns);
  const ys = middlesOf(rows);
  for (let at = 0; at < placed.length; at++) {
    const { x, y } = place(xs[at % xs.length]!, ys[(at / xs.length) | 0]!);
    if (x < 0 || y < 0 || x >= size.width || y >= size.height) continue;
    const u = columns.count > 1 ? stepsTo(x, columns) : 0;
    const v = rows.count > 1 ? stepsTo(y, rows) : 0;
    const column = patchBefore(u, columns);
    const row = patchBefore(v, rows);
    const above = row * columns.count + column;
    const below = above + columns.count;
    placed[at] = between(
      between(levels[above]!, levels[above + 1]!, u - column),
      between(levels[below]!, levels[below + 1]!, u - column),
      v - row,
    );
  }
  return placed;
}

/** Gives one map, or a mosaic's three. */
export const MAP_SKY: Task<SampledPlane, SkyMap[]> = {
  name: 'mapSky',
  *steps(plane) {
    const { size, pattern } = plane;
    const grid = skyGridOf(size);
    const { rows, columns } = grid;
    const patches = rows.count * columns.count;
    const colours = (pattern ? [1, 2, 1] : [4]).map((cells): Colour => ({
      values: new Float32Array(patches * cells * Math.ceil(columns.length / 2)),
      ends: [],
      gaps: Array.from({ length: 9 }, () => []),
    }));
    const ofCell = [0, 1, 2, 3].map(
      (cell) => colours[pattern ? channelAt(pattern, cell, cell >> 1) : 0]!,
    );
    const run = new Float32Array(columns.length);
    for (let row = 0, patch = 0; row < rows.count; row++) {
      for (let column = 0; column < columns.count; column++, patch++) {
        const left = columns.first + column * columns.step;
        const zone =
          3 * Math.floor((3 * row) / rows.count) +
          Math.floor((3 * column) / columns.count);
        for (let y = 0; y < rows.length; y++) {
          calibrateRun(plane, (row * rows.length + y) * size.width + left, run);
          addRun(ofCell[2 * y]!, patch, zone, run, 0);
          addRun(ofCell[2 * y + 1]!, patch, zone, run, 1);
        }
      }
      yield;
    }

    const maps: SkyMap[] = [];
    for (const { values, ends, gaps } of colours) {
      const zones = gaps.filter(({ length }) => length > 0);
      // By the middle zone, a light with a dark corner does not pass for the least noisy.
      const noises = zones.map(clippedNoise);
      const noise = selectRank([...noises], noises.length >> 1) ?? NaN;
      const coreNoise = medianNoise(zones[noises.indexOf(noise)] ?? []);
      const gapCount = zones.reduce((sum, { length }) => sum + length, 0);
      const levels = new Float32Array(patches);
      for (let patch = 0; patch < patches; patch++) {
        const own = values.subarray(patch && ends[patch - 1], ends[patch]);
        levels[patch] = levelOf(own, STAR_SIGMAS * noise);
        if (patch % columns.count === 0) yield;
      }
      const level = median(levels);
      maps.push({
        levels: inField(levels, grid, plane),
        level,
        noise,
        coreNoise,
        gapCount,
      });
    }
    return maps;
  },
};
