import type { Frame } from '@/fits/frame';
import { readStoredRows, withFrame } from '@/fits/frame';
import type { SampleEncoding } from '@/fits/samples';
import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import type { Steps } from '@/imaging/basics/steps';
import type { Job } from '@/imaging/job';
import type { Task } from '@/imaging/pool/pool';

import { brightestApart, stripsOf } from './find-stars';
import { FAINT, SKY_RADIUS } from './limits';
import type { AlignmentStar } from './packed-stars';
import type { StoredStrip } from './stored-strip';
import { openStrip } from './stored-strip';
import { spreadOverZones } from './zones';

const BIN = 4;
const NOISE_SAMPLES = 4096;
const MOST_A_STRIP = 64;

interface FaintSearch {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  width: number;
}

/** Medians, in which hot pixels and cosmic rays vanish. */
function binRow({ width, at }: StoredStrip, row: number): number[] {
  const bins: number[] = [];
  const values: number[] = [];
  for (let left = 0; left + BIN <= width; left += BIN) {
    let count = 0;
    for (let y = BIN * row; y < BIN * (row + 1); y++)
      for (let x = left; x < left + BIN; x++)
        values[count++] = at(y * width + x) || 0;
    bins.push(medianInPlace(values));
  }
  return bins;
}

function* searchBins(search: FaintSearch): Steps<AlignmentStar[]> {
  const strip = openStrip(search.bytes, search.encoding, search.width);
  const width = Math.floor(strip.width / BIN);
  const height = Math.floor(strip.height / BIN);
  const bins = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    yield;
    bins.set(binRow(strip, y), y * width);
  }
  const around = [
    -1,
    1,
    -width,
    width,
    -width - 1,
    width + 1,
    1 - width,
    width - 1,
  ];

  const sums = new Float32Array(bins.length);
  for (let i = width + 1; i < bins.length - width - 1; i++) {
    if (i % width === 0) yield;
    let sum = bins[i]!;
    let top = sum;
    for (let n = 0; n < 8; n++) {
      const value = bins[i + around[n]!]!;
      sum += value;
      if (value > top) top = value;
    }
    // A large cosmic ray can fill one bin.
    sums[i] = sum - top;
  }
  // Each 3 × 3 sum above the sky, which opposite sides tell in pairs, so that a gradient cancels.
  const levels = bins.fill(0);
  const skies = [0, 0, 0, 0];
  const sizes: number[] = [];
  const stride = Math.ceil(bins.length / NOISE_SAMPLES);
  const reach = SKY_RADIUS / BIN;
  const edge = reach + 1;
  for (let y = edge; y < height - edge; y++) {
    yield;
    for (let x = edge, i = y * width + x; x < width - edge; x++, i++) {
      for (let n = 0; n < 4; n++) {
        const step = reach * around[2 * n]!;
        skies[n] = (sums[i + step]! + sums[i - step]!) / 2;
      }
      levels[i] = sums[i]! - medianInPlace(skies);
      if (i % stride === 0) sizes.push(Math.abs(levels[i]!));
    }
  }

  // A bad column or a satellite's trail is a row of peaks, which would match any other such row.
  const goesOn = (i: number, least: number): boolean => {
    const out = FAINT.reach / BIN;
    for (let along = -out; along <= out; along++)
      for (const step of [out * width + along, along * width + out])
        if (levels[i + step]! > least || levels[i - step]! > least) return true;
    return false;
  };

  const noise = SIGMA_PER_MAD * medianInPlace(sizes);
  const least = FAINT.sigmas * noise;
  const stars: AlignmentStar[] = [];
  levels.forEach((level, i) => {
    if (level <= least || around.some((step) => levels[i + step]! >= level))
      return;
    if (goesOn(i, Math.max(level / 2, FAINT.rimSigmas * noise))) return;
    let [flux, x, y, area] = [0, 0, 0, 0];
    for (let v = -3; v <= 3; v++) {
      for (let u = -3; u <= 3; u++) {
        const light = levels[i + v * width + u]! - level / 2;
        if (!(light > 0)) continue;
        flux += light;
        x += light * u;
        y += light * v;
        area += BIN * BIN;
      }
    }
    x = BIN * ((i % width) + x / flux + 0.5) - 0.5;
    y = BIN * (Math.floor(i / width) + y / flux + 0.5) - 0.5;
    stars.push({ x, y, flux, area, wing: 1 });
  });
  return stars.sort((a, b) => b.flux - a.flux).slice(0, MOST_A_STRIP);
}

export const SEARCH_BINS: Task<FaintSearch, AlignmentStar[]> = {
  name: 'searchBins',
  steps: searchBins,
};

/** Wide stars too faint to stand out in any one pixel. It reads every pixel, so it is the last resort. */
export const findFaintStars = (
  frame: Frame,
  job: Job,
): Promise<AlignmentStar[]> =>
  withFrame(frame, async (open) => {
    const stars: AlignmentStar[] = [];
    for (const { rows, first, end } of stripsOf(open.info)) {
      const found = await job.pool.run(
        SEARCH_BINS,
        async () => ({
          bytes: await readStoredRows(open, rows),
          encoding: { ...open.encoding },
          width: open.info.width,
        }),
        job.checkpoint,
      );
      for (const star of found) {
        const y = star.y + rows.first;
        if (y >= first && y < end) stars.push({ ...star, y });
      }
    }
    stars.sort((a, b) => b.flux - a.flux);
    return spreadOverZones(brightestApart(stars), open.info);
  });
