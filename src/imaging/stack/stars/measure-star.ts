import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/statistics';

import type { Band } from './band';

export interface Star {
  x: number;
  y: number;
  /** Above the local sky, as is the flux. */
  peak: number;
  flux: number;
}

/** How far a star may reach from its brightest pixel. */
export const STAR_REACH = 40;
const SKY_RADIUS = 16;
const PEAK_SIGMAS = 8;
const OUTLINE = { sigmas: 3, share: 0.3 };
// Two opposite neighbours of the sharpest real star hold more than this of its peak.
const LEAST_SPILL = 0.1;
const MOST_ELONGATION = 4;
const SEEN = 1;
const QUEUED = 2;

/** Measures the star at a bright pixel of the band; null if it is none, or was met before. */
export const createStarMeter = (
  { width, height, at }: Band,
  colourFormat: FrameInfo['colourFormat'],
  noise: number,
): ((x: number, y: number) => Star | null) => {
  const marks = new Uint8Array(width * height);
  const radius = Math.min(SKY_RADIUS, 2 * (Math.min(width, height) >> 3));
  const ring: number[] = [];
  // One sky for each cell of a mosaic, which levels its colours.
  const skies = [0, 0, 0, 0];

  const skyAround = (x: number, y: number): number => {
    let count = 0;
    for (let v = y - radius, n = 0; n < 3; v += radius, n++) {
      for (let u = x - radius, m = 0; m < 3; u += radius, m++) {
        if (u < 0 || v < 0 || u >= width || v >= height) continue;
        const value = at(v * width + u);
        if (value === value && (n !== 1 || m !== 1)) ring[count++] = value;
      }
    }
    return medianInPlace(ring, count);
  };

  const excess = (x: number, y: number): number =>
    at(y * width + x) - skies[2 * (y & 1) + (x & 1)]!;

  const inside = (x: number, y: number): boolean =>
    x > 0 && y > 0 && x < width - 1 && y < height - 1;

  const isWide = (x: number, y: number, peak: number): boolean => {
    const least = Math.max(LEAST_SPILL * peak, OUTLINE.sigmas * noise);
    return (
      excess(x - 1, y) + excess(x + 1, y) > least &&
      excess(x, y - 1) + excess(x, y + 1) > least &&
      // Debayering spreads a hot green pixel sideways, but not to its corners.
      (colourFormat !== 'rgb' ||
        excess(x - 1, y - 1) +
          excess(x + 1, y + 1) +
          excess(x + 1, y - 1) +
          excess(x - 1, y + 1) >
          least)
    );
  };

  /** The whole outline gives the centre, since a clipped or defocused star has no one peak. */
  const trace = (peakX: number, peakY: number, peak: number): Star | null => {
    const outline = Math.max(OUTLINE.sigmas * noise, OUTLINE.share * peak);
    const queue = [peakY * width + peakX];
    marks[queue[0]!] = QUEUED;
    let [flux, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0];
    let whole = true;
    let outshone = false;
    for (let n = 0; n < queue.length && !outshone; n++) {
      const x = queue[n]! % width;
      const y = (queue[n]! - x) / width;
      const value = excess(x, y);
      const u = x - peakX;
      const v = y - peakY;
      outshone = value > 2 * peak;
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
      for (let row = y - 1; row <= y + 1; row++) {
        for (let column = x - 1; column <= x + 1; column++) {
          const index = row * width + column;
          if (marks[index]! < QUEUED && excess(column, row) > outline) {
            marks[index]! += QUEUED;
            queue.push(index);
          }
        }
      }
    }
    // The wing of a brighter star leaves that star to be found by its own peak.
    for (const index of queue)
      marks[index] = outshone ? marks[index]! & SEEN : SEEN;
    if (outshone || !whole) return null;

    const [u, v] = [sumX / flux, sumY / flux];
    const across = sumXX / flux - u * u;
    const down = sumYY / flux - v * v;
    // A pixel's own width keeps a star of two pixels from looking like a trail.
    const mean = (across + down) / 2 + 1 / 12;
    const stretch = Math.hypot((across - down) / 2, sumXY / flux - u * v);
    if (mean + stretch > MOST_ELONGATION ** 2 * (mean - stretch)) return null;
    return { x: peakX + u, y: peakY + v, peak, flux };
  };

  return (seedX, seedY) => {
    if (marks[seedY * width + seedX]) return null;
    const sky = skyAround(seedX, seedY);
    let peak = at(seedY * width + seedX) - sky;
    if (!(peak > OUTLINE.sigmas * noise)) return null;
    skies.fill(sky);
    for (let cell = 1; cell < 4 && colourFormat === 'bayer'; cell++) {
      const [x, y] = [seedX + (cell & 1), seedY + (cell >> 1)];
      skies[2 * (y & 1) + (x & 1)] = skyAround(x, y);
    }
    let peakX = seedX;
    let peakY = seedY;
    for (let y = seedY - 1; y <= seedY + 1; y++) {
      for (let x = seedX - 1; x <= seedX + 1; x++) {
        const value = excess(x, y);
        if (value > peak) {
          peak = value;
          peakX = x;
          peakY = y;
        }
      }
    }
    return peak > PEAK_SIGMAS * noise &&
      inside(peakX, peakY) &&
      isWide(peakX, peakY, peak)
      ? trace(peakX, peakY, peak)
      : null;
  };
};
