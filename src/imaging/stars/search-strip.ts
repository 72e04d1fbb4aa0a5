import type { FrameInfo } from '@/fits/frame-info';
import type { SampleEncoding } from '@/fits/samples';
import type { Task } from '@/imaging/pool/pool';

import {
  FEWEST_IN_THIRD,
  NEIGHBOUR,
  RISE_SIGMAS,
  SEEN_SHARE,
  ZONING,
} from './limits';
import type { Star } from './measure-star';
import { createStarMeter } from './measure-star';
import type { Peak } from './peaks';
import { brightestBeside, isSpike, scanRow } from './peaks';
import type { StarProfile } from './star-profile';
import { profileStar } from './star-profile';
import { openStrip } from './stored-strip';
import { thirdAt } from './zone-radii';
import type { Size } from './zones';
import { zoneAt, ZONES } from './zones';

export interface FoundStar extends Star {
  /** Of the first stars of a zone: its own, or if it is clipped, its nearest whole neighbour's. */
  profile: StarProfile | null;
}

interface StripSearch {
  bytes: Uint8Array;
  encoding: SampleEncoding;
  size: Size;
  colourFormat: FrameInfo['colourFormat'];
  /** As `profileStar` takes it. */
  green: number;
  noise: number;
  /** The frame's row that `bytes` start at, and the rows to search. */
  top: number;
  first: number;
  end: number;
  /** Every `step`th pixel of every `step`th row is read, from each of these mosaic cells. */
  step: number;
  cells: number[];
  /** For each zone, `heightToRival` of the stars that it has given so far. */
  rivals: number[][];
}

export interface StripStars {
  stars: FoundStar[];
  /** With an estimate of the faint ones that were passed over. */
  count: number;
}

// Daylight or the Moon has peaks without end.
const MOST_TRIES = 600;
const FAINT_SAMPLES = 8;
const ROWS_A_TURN = 32;

/** The least height of a peak that could belong to a star brighter than this one. */
export function heightToRival(star: Star): number {
  return star.level * (star.clipped ? SEEN_SHARE.clipped : SEEN_SHARE.peaked);
}

function descending(a: number, b: number): number {
  return b - a;
}

/** Of `peaks`, highest first, the bright ones nearest to a star. */
function peaksNear(star: Star, peaks: Peak[], noise: number): Peak[] {
  const near: { peak: Peak; squared: number }[] = [];
  for (let n = 0; n < peaks.length; n++) {
    const peak = peaks[n]!;
    if (peak.height < NEIGHBOUR.sigmas * noise) break;
    const across = peak.x - star.x;
    const down = peak.y - star.y;
    const squared = across * across + down * down;
    let place = near.length;
    while (place > 0 && near[place - 1]!.squared > squared) place--;
    if (place === NEIGHBOUR.tries) continue;
    near.splice(place, 0, { peak, squared });
    if (near.length > NEIGHBOUR.tries) near.pop();
  }
  return near.map((each) => each.peak);
}

function* searchStrip(search: StripSearch): Generator<void, StripStars> {
  const { size, noise, top, step, cells, green } = search;
  const strip = openStrip(search.bytes, search.encoding, size.width);
  const peaks: Peak[] = [];
  for (let y = search.first; y < search.end; y++) {
    if (y % ROWS_A_TURN === 0) yield;
    for (let n = 0; n < cells.length; n++)
      if (cells[n]! >> 1 === y % step)
        scanRow(
          strip,
          cells[n]! & 1,
          y - top,
          step,
          RISE_SIGMAS * noise,
          peaks,
        );
  }

  const meter = createStarMeter(strip, search.colourFormat, noise);
  const measured = new Map<Peak, Star | null>();
  const starAt = (peak: Peak): Star | null => {
    const known = measured.get(peak);
    if (known !== undefined || isSpike(strip, peak)) return known ?? null;
    const index =
      step > 2 ? brightestBeside(strip, peak) : peak.y * size.width + peak.x;
    const star = meter(index % size.width, (index / size.width) | 0);
    measured.set(peak, star);
    return star;
  };

  // A deep exposure clips all of its bright stars, and their neighbours are the same in every light.
  const profileOf = (star: Star, around: Peak[]): StarProfile | null => {
    const near = star.clipped ? peaksNear(star, around, noise) : [];
    let whole = star;
    for (let n = 0; n < near.length && whole.clipped; n++) {
      const other = starAt(near[n]!);
      if (other && !other.clipped) whole = other;
    }
    const profile = profileStar(strip, whole, green, noise);
    if (profile) profile.y += top;
    return profile;
  };

  const zones: Peak[][] = [];
  for (let zone = 0; zone < ZONES; zone++) zones.push([]);
  for (let n = 0; n < peaks.length; n++)
    zones[zoneAt(peaks[n]!.x, peaks[n]!.y + top, size)]!.push(peaks[n]!);

  const stars: FoundStar[] = [];
  let count = 0;
  for (let zone = 0; zone < ZONES; zone++) {
    const inZone = zones[zone]!.sort((a, b) => b.height - a.height);
    const rivals = search.rivals[zone]!.slice().sort(descending);
    const found: Star[] = [];
    let tried = 0;
    for (; tried < inZone.length && tried < MOST_TRIES; tried++) {
      const least = rivals[ZONING.stars - 1] ?? 0;
      if (inZone[tried]!.height < least) break;
      if (tried % 16 === 0) yield;
      const star = starAt(inZone[tried]!);
      if (!star) continue;
      found.push(star);
      if (heightToRival(star) <= least) continue;
      rivals.push(heightToRival(star));
      rivals.sort(descending).length = Math.min(rivals.length, ZONING.stars);
    }

    const stride = Math.max(1, (inZone.length - tried) / FAINT_SAMPLES);
    for (let n = tried + stride / 2; n < inZone.length; n += stride)
      if (starAt(inZone[Math.floor(n)]!)) count += stride;
    count += found.length;

    found.sort((a, b) => b.brightness - a.brightness);
    for (let n = 0; n < found.length && n < ZONING.stars; n++) {
      const profile = n < ZONING.profiled ? profileOf(found[n]!, inZone) : null;
      stars.push(
        Object.assign({ profile }, found[n]!, { y: found[n]!.y + top }),
      );
    }
  }

  // The search's 4 × 4 zones can leave one of the 3 × 3 with too few profiles for a radius.
  const profiled = new Array<number>(9).fill(0);
  for (const { profile } of stars)
    if (profile) profiled[thirdAt(profile, size)]!++;
  for (const star of [...stars].sort((a, b) => b.brightness - a.brightness)) {
    const third = thirdAt(star, size);
    if (star.profile || star.clipped || profiled[third]! > FEWEST_IN_THIRD)
      continue;
    star.profile = profileOf({ ...star, y: star.y - top }, []);
    if (star.profile) profiled[third]!++;
  }
  return { stars, count };
}

/** The brightest stars of each zone that a strip of rows crosses. */
export const SEARCH_STRIP: Task<StripSearch, StripStars> = {
  name: 'searchStrip',
  steps: searchStrip,
};
