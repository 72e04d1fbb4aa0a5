import { cellAt } from '@/fits/bayer';
import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/basics/statistics';

import {
  AREA_POWER,
  LEAST_WING,
  LIT_NEIGHBOURS,
  LIT_WING,
  MOST_ELONGATION,
  NOISE_PER_DIFFERENCE,
  OUTLINE,
  OUTSHINING,
  PEAK_SIGMAS,
  PLATEAU,
  SKY_RADIUS,
  STAR_REACH,
  WING,
} from './limits';
import type { StoredStrip } from './stored-strip';

export interface Star {
  x: number;
  y: number;
  /** Its second-brightest pixel above the local sky: the brightest may be hot. */
  level: number;
  flux: number;
  /** The pixels within its outline. */
  area: number;
  /** What stars are ranked by. */
  brightness: number;
  /** Its wing: the light just outside its outline, or beside its peak if that is less, as a share of `level`. Hot pixels spill none. */
  wing: number;
  /** Its outline's second moments. */
  xx: number;
  yy: number;
  xy: number;
  /** Flat-topped, so that neither its flux nor its radius is true. */
  clipped: boolean;
}

// The last four join a mosaic's red pixels, which in a nebula stand far above the rest.
const STEP_X = [-1, 0, 1, -1, 1, -1, 0, 1, -2, 2, 0, 0];
const STEP_Y = [-1, -1, -1, 0, 0, 1, 1, 1, 0, 0, -2, 2];
const STEP_CELL = STEP_X.map((x, step) => cellAt(x, STEP_Y[step]!));
const SEEN = 1;
const QUEUED = 2;

/** A pixel's own width, which keeps a star of two pixels from looking like a trail. */
export const PIXEL_VARIANCE = 1 / 12;

/** The long axis over the short, from second moments. */
export function elongationOf(xx: number, yy: number, xy: number): number {
  const mean = (xx + yy) / 2;
  const stretch = Math.hypot((xx - yy) / 2, xy);
  return Math.sqrt((mean + stretch) / (mean - stretch));
}

/** Measures the star at a bright pixel of the strip; null if it is none, or was met before. */
export function createStarMeter(
  { width, height, at }: StoredStrip,
  colourFormat: FrameInfo['colourFormat'],
  skyNoise: number,
): (x: number, y: number) => Star | null {
  const marks = new Uint8Array(width * height);
  const radius = Math.min(SKY_RADIUS, 2 * (Math.min(width, height) >> 3));
  const steps = colourFormat === 'bayer' ? 12 : 8;
  const offsets = STEP_X.map((x, step) => x + width * STEP_Y[step]!);
  let noise = skyNoise;
  const ring: number[] = [];
  // One sky for each cell of a mosaic, which levels its colours, stated or not.
  const skies = [0, 0, 0, 0];

  const difference = (index: number): number => {
    const step = at(index) - at(index < 2 ? index + 2 : index - 2);
    return step < 0 ? -step : step;
  };

  const medianAround = (
    x: number,
    y: number,
    read: StoredStrip['at'],
  ): number => {
    let count = 0;
    for (let v = y - radius, n = 0; n < 3; v += radius, n++) {
      for (let u = x - radius, m = 0; m < 3; u += radius, m++) {
        if (u < 0 || v < 0 || u >= width || v >= height) continue;
        const value = read(v * width + u);
        if (value === value && (n !== 1 || m !== 1)) ring[count++] = value;
      }
    }
    return medianInPlace(ring, count);
  };

  /** Bright nebula is noisier than the sky. */
  const noiseAround = (x: number, y: number): number =>
    Math.max(skyNoise, NOISE_PER_DIFFERENCE * medianAround(x, y, difference)) ||
    skyNoise;

  const excess = (x: number, y: number): number =>
    at(y * width + x) - skies[2 * (y & 1) + (x & 1)]!;

  const inside = (x: number, y: number): boolean =>
    x > 1 && y > 1 && x < width - 2 && y < height - 2;

  const isWide = (x: number, y: number, peak: number): boolean => {
    const least = Math.max(LIT_NEIGHBOURS.share * peak, OUTLINE.sigmas * noise);
    let lit = 0;
    for (let step = 0; step < 8; step++)
      if (excess(x + STEP_X[step]!, y + STEP_Y[step]!) > least) lit++;
    return lit >= LIT_NEIGHBOURS[colourFormat];
  };

  const isFlatTopped = (outline: number[], level: number): boolean => {
    const values = outline.map(at);
    let top = -Infinity;
    for (let n = 0; n < values.length; n++)
      if (values[n]! > top) top = values[n]!;
    const least = top - PLATEAU.depth * level;
    let flat = 0;
    for (let n = 0; n < values.length; n++) if (values[n]! >= least) flat++;
    return flat >= PLATEAU.pixels && flat >= PLATEAU.share * values.length;
  };

  /** The geometric mean of a peak's opposite neighbours, which is the same wherever in its pixel a star lies. */
  const flankOf = (x: number, y: number): number => {
    // Otherwise noise on one side would vouch for a hot pixel on the other.
    const doubt = WING.sigmas * noise;
    const across =
      Math.max(0, excess(x - 1, y) - doubt) * (excess(x + 1, y) - doubt);
    const down =
      Math.max(0, excess(x, y - 1) - doubt) * (excess(x, y + 1) - doubt);
    return Math.sqrt(Math.max(0, Math.min(across, down)));
  };

  /** The whole outline gives the centre, since a clipped or defocused star has no one peak. */
  const trace = (peakX: number, peakY: number, level: number): Star | null => {
    const outline = Math.max(OUTLINE.sigmas * noise, OUTLINE.share * level);
    const queue = [peakY * width + peakX];
    marks[queue[0]!] = QUEUED;
    let flux = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumYY = 0;
    let sumXY = 0;
    let whole = true;
    let brighter = 0;
    let spill = 0;
    let beside = 0;
    let lit = 0;
    const litAbove = LIT_WING.above * noise;
    const { times, pixels } = OUTSHINING;
    const mostSpill = Math.max(LEAST_WING.most * level, OUTLINE.sigmas * noise);
    for (let n = 0; n < queue.length && brighter < pixels; n++) {
      const here = queue[n]!;
      const y = (here / width) | 0;
      const x = here - y * width;
      const cell = 2 * (y & 1) + (x & 1);
      let value = at(here) - skies[cell]!;
      const u = x - peakX;
      const v = y - peakY;
      if (value > times * level) {
        value = level;
        brighter++;
      }
      flux += value;
      sumX += value * u;
      sumY += value * v;
      sumXX += value * u * u;
      sumYY += value * v * v;
      sumXY += value * u * v;
      if (!inside(x, y) || u * u + v * v > STAR_REACH * STAR_REACH) {
        whole = false;
        break;
      }
      for (let step = 0; step < steps; step++) {
        const index = here + offsets[step]!;
        if (marks[index]! >= QUEUED) continue;
        const light = at(index) - skies[cell ^ STEP_CELL[step]!]!;
        if (light > outline) {
          marks[index]! += QUEUED;
          queue.push(index);
        } else if (step < 8 && light === light) {
          spill += light < mostSpill ? light : mostSpill;
          beside++;
          if (light > litAbove) lit++;
        }
      }
    }
    const outshone = brighter === pixels;
    // The wing of a brighter star leaves that star to be found by its own peak.
    for (let n = 0; n < queue.length; n++)
      marks[queue[n]!] = outshone ? marks[queue[n]!]! & SEEN : SEEN;
    if (outshone || !whole) return null;
    const wing = spill / beside / level;
    const isClump =
      (level > LEAST_WING.sigmas * noise && wing < LEAST_WING.share) ||
      (level > LIT_WING.sigmas * noise && lit < LIT_WING.share * beside);
    if (isClump) return null;

    const u = sumX / flux;
    const v = sumY / flux;
    const xx = sumXX / flux - u * u + PIXEL_VARIANCE;
    const yy = sumYY / flux - v * v + PIXEL_VARIANCE;
    const xy = sumXY / flux - u * v;
    if (!(elongationOf(xx, yy, xy) <= MOST_ELONGATION)) return null;
    const flank = flankOf(peakX, peakY) / level;
    return {
      x: peakX + u,
      y: peakY + v,
      level,
      flux,
      area: queue.length,
      brightness: flux / queue.length ** AREA_POWER,
      wing: flank < wing ? flank : wing,
      xx,
      yy,
      xy,
      clipped: isFlatTopped(queue, level),
    };
  };

  return (seedX, seedY) => {
    if (marks[seedY * width + seedX]) return null;
    const sky = medianAround(seedX, seedY, at);
    noise = noiseAround(seedX, seedY);
    if (!(at(seedY * width + seedX) - sky > OUTLINE.sigmas * noise))
      return null;
    skies[cellAt(seedX, seedY)] = sky;
    for (let cell = 1; cell < 4; cell++) {
      const x = seedX + (cell & 1);
      const y = seedY + (cell >> 1);
      skies[cellAt(x, y)] = medianAround(x, y, at);
    }
    let peak = 0;
    let second = 0;
    let peakX = seedX;
    let peakY = seedY;
    for (let y = seedY - 1; y <= seedY + 1; y++) {
      for (let x = seedX - 1; x <= seedX + 1; x++) {
        const value = excess(x, y);
        if (value > peak) {
          second = peak;
          peak = value;
          peakX = x;
          peakY = y;
        } else if (value > second) second = value;
      }
    }
    return peak > PEAK_SIGMAS * noise &&
      inside(peakX, peakY) &&
      isWide(peakX, peakY, peak)
      ? trace(peakX, peakY, second)
      : null;
  };
}
