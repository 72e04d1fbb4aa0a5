import type { Frame } from '@/fits/frame';
import {
  medianInPlace,
  selectRank,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import type { SubtractedMaster } from './calibration';
import type { LevelGrid } from './level-grid';
import { measureLevels } from './level-grid';
import { GLOW } from './limits';

/** The smooth part of a dark: an even floor, and the glow on it. */
export interface Glow {
  /** As sampled, floor and all. */
  levels: LevelGrid;
  /** The glow alone, smoothed. */
  grid: LevelGrid;
  /** One for each of the grid's layers. */
  floors: number[];
  /** The noise of one square's level, before smoothing. */
  noise: number;
  /** The most by which the glow surely stands out from the floor. */
  height: number;
  /** It lies in a small part of the frame, as an amplifier's does, and is no gradient across it. */
  isLocal: boolean;
}

// Not promises, which would hand one job's cancel on to the next.
const measured = new WeakMap<Frame, LevelGrid>();

/** The levels of the sum of `masters`, of which there is at least one. Each is sampled once. */
export const levelsOfSum = async (
  masters: readonly SubtractedMaster[],
  period: 1 | 2,
  job: Job,
): Promise<LevelGrid> => {
  let sum: LevelGrid | undefined;
  for (const { frame, scale } of masters) {
    if (measured.get(frame)?.period !== period)
      measured.set(frame, await measureLevels(frame, period, job));
    const grid = measured.get(frame)!;
    const layers = grid.layers.map((levels, n) => {
      const total = sum?.layers[n] ?? new Float32Array(levels.length);
      for (let i = 0; i < total.length; i++) total[i]! += scale * levels[i]!;
      return total;
    });
    sum = { ...grid, layers };
  }
  return sum!;
};

/** From second differences, in which a slope cancels. */
function noiseOf(levels: Float32Array): number {
  const bends: number[] = [];
  for (let i = 2; i < levels.length; i += 3) {
    const bend = levels[i]! - 2 * levels[i - 1]! + levels[i - 2]!;
    if (bend === bend) bends.push(bend < 0 ? -bend : bend);
  }
  return (SIGMA_PER_MAD * medianInPlace(bends)) / Math.sqrt(6) || 0;
}

/** Averaging over a square, and drawing straight lines between squares, round a peak off by this share of its bend. */
const ROUNDED_OFF = 1 / 8;

/** Along one axis, each square takes the mean of up to five. One that lies over `reach` from that is sharpened instead. */
function smoothed(
  levels: Float32Array,
  step: number,
  count: number,
  reach: number,
): Float32Array {
  const result = levels.slice();
  for (let i = 0; i < levels.length; i++) {
    const at = ((i / step) | 0) % count;
    if (at === 0 || at === count - 1) continue;
    const own = levels[i]!;
    const near = own + levels[i - step]! + levels[i + step]!;
    const mean =
      at === 1 || at === count - 2
        ? near / 3
        : (near + levels[i - 2 * step]! + levels[i + 2 * step]!) / 5;
    if (mean - own < reach && own - mean < reach) result[i] = mean;
    else if (near === near) result[i] = own - ROUNDED_OFF * (near - 3 * own);
  }
  return result;
}

/** Splits the sum of `current` into its floor and its glow. */
export const measureGlow = async (
  current: readonly SubtractedMaster[],
  period: 1 | 2,
  job: Job,
): Promise<Glow> => {
  const grid = await levelsOfSum(current, period, job);
  const { columns, rows } = grid;
  const floors: number[] = [];
  const layers: Float32Array[] = [];
  let noise = 0;
  let height = 0;
  let isLocal = true;
  for (const levels of grid.layers) {
    await job.checkpoint();
    const own = noiseOf(levels);
    const reach = GLOW.smoothedSigmas * own;
    const across = smoothed(levels, 1, columns.count, reach);
    const glow = smoothed(across, columns.count, rows.count, reach);
    const known = glow.filter((level) => level === level);
    const levelAbove = (share: number): number =>
      selectRank(known, Math.floor(share * known.length)) || 0;
    const floor = levelAbove(GLOW.floorShare);
    const peak = levelAbove(GLOW.peakShare) - floor;
    let most = 0;
    for (let i = 0; i < glow.length; i++) {
      const level = (glow[i] = glow[i]! - floor || 0);
      if (level > most || -level > most) most = Math.abs(level);
    }
    if (levelAbove(1 / 2) - floor > GLOW.localShare * peak) isLocal = false;
    floors.push(floor);
    layers.push(glow);
    noise = Math.max(noise, own);
    height = Math.max(height, most - GLOW.sureSigmas * own);
  }
  return {
    levels: grid,
    grid: { ...grid, layers },
    floors,
    noise,
    height,
    isLocal,
  };
};
