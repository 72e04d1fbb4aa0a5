import { findText } from '@/fits/cards';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { median, selectRank } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { measureBackground } from '@/imaging/measure/background';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import { areDefects, areTracks, findRays, profilesOf } from './defects';
import type { LightFigures } from './figures';
import type { Search } from './find-stars';
import { searchStars } from './find-stars';
import { jumpOf } from './jump';
import {
  CLUMP_AREA,
  DEFECTS,
  FEWEST_IN_THIRD,
  FEWEST_STARS,
  KNOTS,
  MOST_QUICK_PIXELS,
  PROFILES,
} from './limits';
import type { PackedStars } from './packed-stars';
import { packStars } from './packed-stars';
import type { FoundStar } from './search-strip';
import { packPattern } from './star-pattern';
import type { StarProfile } from './star-profile';
import type { ZoneRadii } from './zone-radii';
import { thirdAt } from './zone-radii';

const HASHED_SAMPLES = 4096;
const LONGEST_TARGET = 32;

/** By size alone, so that the lights of a night have counts that can be compared. */
export const searchFor = ({ width, height }: FrameInfo): Search =>
  width * height > MOST_QUICK_PIXELS ? 'glance' : 'quick';

const bestProfiles = (
  all: StarProfile[],
  noise: number,
  fewest = FEWEST_STARS,
): StarProfile[] => {
  const whole = all.filter(({ clipped }) => !clipped);
  const usable = whole.length >= fewest ? whole : all;
  const clear = [...usable]
    .sort((a, b) => b.flux - a.flux)
    .filter(
      ({ level }, rank) => rank < fewest || level > PROFILES.sigmas * noise,
    )
    .slice(0, PROFILES.most);
  const radii = clear.map(({ hfr }) => hfr);
  const narrow = selectRank(radii, radii.length >> 2);
  return narrow >= KNOTS.beside
    ? clear.filter(({ hfr }) => hfr < KNOTS.times * narrow)
    : clear;
};

/** Two FNV-1a hashes, of sampled pixels and of all that the search found. */
const hashPixels = (rows: Float32Array, stars: FoundStar[]): string => {
  const found = Float32Array.from(stars.flatMap(({ x, flux }) => [x, flux]));
  let [one, other] = [0x811c9dc5, 0x01000193];
  for (const values of [rows, found]) {
    const words = new Int32Array(values.buffer);
    const stride = Math.ceil(words.length / HASHED_SAMPLES);
    for (let i = 0; i < words.length; i += stride) {
      // A count's low bits are all zero as a float, so the high ones are folded in.
      const word = words[i]! ^ (words[i]! >>> 15);
      one = Math.imul(one ^ word, 0x01000193);
      other = Math.imul(other ^ word, 0x5bd1e995) ^ (other >>> 13);
    }
  }
  return (one >>> 0).toString(36) + (other >>> 0).toString(36);
};

const shortened = (value: number, digits: number): number | null =>
  Number.isFinite(value) ? Number(value.toPrecision(digits)) : null;

/** `stars` are the brightest of the `found` sources. */
export const starFigures = (
  stars: FoundStar[],
  found: number,
  noise: number,
): Pick<LightFigures, 'count' | 'hfr' | 'elongation'> => {
  const best = bestProfiles(profilesOf(stars), noise);
  const areFew = found <= DEFECTS.most;
  const isRagged = areFew && areDefects(best);
  const count = isRagged
    ? stars.filter(({ area }) => area > CLUMP_AREA).length
    : found;
  const isShapeless = isRagged || (areFew && areTracks(profilesOf(stars)));
  const profiles = isShapeless || count < FEWEST_STARS ? [] : best;
  return {
    count,
    hfr: shortened(median(profiles.map(({ hfr }) => hfr)), 3),
    elongation: shortened(median(profiles.map((p) => p.elongation)), 3),
  };
};

/** Each zone chooses its own stars: among the whole frame's, those of a soft side would pass for knots. */
const zoneRadiiOf = (
  all: StarProfile[],
  noise: number,
  size: FrameInfo,
): ZoneRadii =>
  [0, 3, 6].map((row) =>
    [0, 1, 2].map((column) => {
      const inZone = all.filter((star) => thirdAt(star, size) === row + column);
      if (inZone.length < FEWEST_IN_THIRD) return null;
      const best = bestProfiles(inZone, noise, FEWEST_IN_THIRD);
      return shortened(median(best.map(({ hfr }) => hfr)), 3);
    }),
  );

/** A light's figures, which judge it, and its stars, which align it. */
export const measureLight = (
  light: FrameFile | Frame,
  job: Job,
): Promise<{ figures: LightFigures; stars: PackedStars }> =>
  withFrame(light, async (open) => {
    const { info, cards } = open;
    const { sky, noise, rows } = await measureBackground(open, job);
    const found = await searchStars(open, searchFor(info), noise, job);
    const rays = findRays(found.stars);
    const withoutRays = (all: FoundStar[]): FoundStar[] =>
      rays.size > 0 ? all.filter((source) => !rays.has(source)) : all;
    const stars = withoutRays(found.stars);
    const count = Math.round(
      (found.count * stars.length) / found.stars.length || 0,
    );
    const whole = starFigures(stars, count, noise);
    const figures = {
      ...whole,
      jump: jumpOf(withoutRays(found.withPairs)),
      zones: zoneRadiiOf(
        whole.hfr === null ? [] : profilesOf(stars),
        noise,
        info,
      ),
      sky: shortened(sky, 6),
      noise: shortened(noise, 3),
      fingerprint: noise > 0 ? hashPixels(rows, stars) : null,
      pattern: packPattern(stars, info),
      target: findText(cards, 'OBJECT')?.slice(0, LONGEST_TARGET) ?? null,
    };
    return { figures, stars: packStars(stars) };
  });

/** Runs `measure` on the lights side by side, as many as keep the pool's threads busy, and reports the count. */
export const measureEach = async <Light, Result>(
  lights: readonly Light[],
  job: Job,
  measure: (light: Light, index: number) => Promise<Result>,
): Promise<Result[]> => {
  const results = new Array<Result>(lights.length);
  let done = 0;
  if (lights.length > 0) reportFrames(job, 'measuring', done, lights.length);
  await inLanes(lights.length, lanesFor(job.pool.threads), async (n) => {
    results[n] = await measure(lights[n]!, n);
    reportFrames(job, 'measuring', ++done, lights.length);
  });
  return results;
};
