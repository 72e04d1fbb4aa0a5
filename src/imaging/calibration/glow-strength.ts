import type { Frame } from '@/fits/frame';
import {
  meanOf,
  medianInPlace,
  SIGMA_PER_MAD,
} from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import type { Calibration } from './calibration';
import type { Glow } from './glow';
import { levelsOfSum } from './glow';
import { measureLevels } from './level-grid';
import { FLAT_FLOOR, GLOW } from './limits';

export interface GlowStrength {
  /** How strongly the dark's glow shows in the light: 1 when the two match. */
  strength: number;
  /** Its standard error; infinite where the glow has no shape that a sky lacks. */
  error: number;
}

/** The glow, and what the dark as it is leaves of the light, both as the flat would leave them. */
interface Maps {
  width: number;
  height: number;
  glow: Float32Array;
  left: Float32Array;
}

/** With fewer, their scatter says too little of the sky's own bends. */
const FEWEST_BENDS = 10;
const FEWEST_UNDER_GLOW = 3;
/** The noise of two facing bends, in that of one square. */
const BEND_NOISE = Math.sqrt(12);
/** A median's standard error, in those of a mean. */
const MEDIAN_ERROR = 1.25;

function halved({ width, height, glow, left }: Maps): Maps {
  const [columns, rows] = [width >> 1, height >> 1];
  const half = (values: Float32Array): Float32Array => {
    const means = new Float32Array(columns * rows);
    for (let y = 0; y < rows; y++) {
      // An odd row or column drops out of the middle, since glow sits at the edges.
      const top = 2 * y + (2 * y >= rows ? height & 1 : 0);
      for (let x = 0; x < columns; x++) {
        const i = top * width + 2 * x + (2 * x >= columns ? width & 1 : 0);
        const upper = values[i]! + values[i + 1]!;
        means[y * columns + x] =
          (upper + values[i + width]! + values[i + width + 1]!) / 4;
      }
    }
    return means;
  };
  return { width: columns, height: rows, glow: half(glow), left: half(left) };
}

const spreadOf = (distances: number[]): number =>
  SIGMA_PER_MAD * medianInPlace(distances);

interface Bends {
  inGlow: number[];
  inLight: number[];
}

/**
 * Second differences along one axis, as the sums and as the differences of those that
 * face each other across the centre. Vignetting cancels in the differences, and most glow does not.
 */
function bendsOf({ width, height, glow, left }: Maps, down: boolean): Bends[] {
  const step = down ? width : 1;
  const sums: Bends = { inGlow: [], inLight: [] };
  const differences: Bends = { inGlow: [], inLight: [] };
  const last = width * height - 1;
  for (let i = step; 2 * i < last; i++) {
    if (!down && (i + 1) % width < 2) continue;
    const j = last - i;
    const own = left[i - step]! - 2 * left[i]! + left[i + step]!;
    const facing = left[j - step]! - 2 * left[j]! + left[j + step]!;
    const ownGlow = glow[i - step]! - 2 * glow[i]! + glow[i + step]!;
    const facingGlow = glow[j - step]! - 2 * glow[j]! + glow[j + step]!;
    const all = own + facing + ownGlow + facingGlow;
    if (all !== all) continue;
    sums.inLight.push(own + facing);
    sums.inGlow.push(ownGlow + facingGlow);
    differences.inLight.push(own - facing);
    differences.inGlow.push(ownGlow - facingGlow);
  }
  return [sums, differences];
}

/** How much of the glow's bends is left in the light. Only bends over `least` count. */
function compareBends(
  { inGlow, inLight }: Bends,
  least: number,
): GlowStrength | null {
  if (inLight.length < FEWEST_BENDS) return null;
  // What bends the whole frame alike could as well be the sky.
  const usualGlow = medianInPlace(inGlow.slice());
  const usualLight = medianInPlace(inLight.slice());
  const under: { ratio: number; size: number }[] = [];
  for (let n = 0; n < inGlow.length; n++) {
    const bend = (inGlow[n]! -= usualGlow);
    inLight[n]! -= usualLight;
    if (bend > least || bend < -least)
      under.push({ ratio: inLight[n]! / bend, size: Math.abs(bend) });
  }
  if (under.length < FEWEST_UNDER_GLOW) return null;

  // The median by size, which a star or a knot of nebula does not move.
  under.sort((a, b) => a.ratio - b.ratio);
  let rest = under.reduce((sum, { size }) => sum + size, 0) / 2;
  const { ratio: excess } = under.find(({ size }) => (rest -= size) <= 0)!;
  const scatter = Math.max(
    spreadOf(under.map(({ ratio, size }) => size * Math.abs(ratio - excess))),
    spreadOf(inLight.map((bend, n) => Math.abs(bend - excess * inGlow[n]!))),
  );
  const squares = under.reduce((sum, { size }) => sum + size * size, 0);
  return {
    strength: 1 + excess,
    error: (MEDIAN_ERROR * scatter) / Math.sqrt(squares),
  };
}

const mapsOf = async (
  { subtract, flat }: Calibration,
  { levels: grid, floors }: Glow,
  light: Frame,
  job: Job,
): Promise<Maps> => {
  const { columns, rows, period } = grid;
  const lit = await measureLevels(light, period, job);
  const taken = await levelsOfSum(subtract, period, job);
  const held = (flat?.subtract ?? []).map(({ frame, scale }) => ({
    frame,
    scale: -scale,
  }));
  const flats =
    flat &&
    (await levelsOfSum(
      [{ frame: flat.frame, scale: 1 }, ...held],
      period,
      job,
    ));
  const glow = new Float32Array(columns.count * rows.count);
  const left = glow.slice();
  const share = 1 / grid.layers.length;
  grid.layers.forEach((own, n) => {
    const [light, dark] = [lit.layers[n]!, taken.layers[n]!];
    const floor = floors[n]!;
    const response = flats?.layers[n];
    const mean = response ? meanOf(response) : 1;
    for (let i = 0; i < own.length; i++) {
      const level = response ? response[i]! / mean : 1;
      const gain = level >= FLAT_FLOOR ? share / level : NaN;
      glow[i]! += gain * (own[i]! - floor);
      left[i]! += gain * (light[i]! - dark[i]!);
    }
  });
  return { width: columns.count, height: rows.count, glow, left };
};

/**
 * Compares bends, in which the sky and its gradient cancel, at every scale from
 * one square up. A scale counts for less the more the sky itself bends at it, as a nebula does.
 */
export const measureGlowStrength = async (
  calibration: Calibration,
  glow: Glow,
  light: Frame,
  job: Job,
): Promise<GlowStrength> => {
  let maps = await mapsOf(calibration, glow, light, job);
  let least = GLOW.sureSigmas * BEND_NOISE * glow.noise;
  let sum = 0;
  let weights = 0;
  for (; maps.glow.length > FEWEST_BENDS; maps = halved(maps), least /= 2) {
    for (const bends of [...bendsOf(maps, false), ...bendsOf(maps, true)]) {
      await job.checkpoint();
      const found = compareBends(bends, least);
      if (!found) continue;
      const weight = 1 / (found.error ** 2 + Number.EPSILON);
      sum += weight * found.strength;
      weights += weight;
    }
  }
  return { strength: sum / weights, error: 1 / Math.sqrt(weights) };
};
