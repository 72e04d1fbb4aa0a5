import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { timeOf } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Placement } from '@/imaging/basics/placement';
import { UNMOVED } from '@/imaging/basics/placement';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { inTurns } from '@/imaging/basics/steps';
import { masterName, rounded } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { findFaintStars } from '@/imaging/stars/faint-stars';
import { findStars } from '@/imaging/stars/find-stars';
import { DEFECTS, FAINT, FEWEST_STARS } from '@/imaging/stars/limits';
import type { StarMatch } from '@/imaging/stars/match-stars';
import { followStars, matchStars } from '@/imaging/stars/match-stars';
import type { AlignmentStar, PackedStars } from '@/imaging/stars/packed-stars';
import { unpackStars } from '@/imaging/stars/packed-stars';

import type { Alignment } from './alignment';
import type { SkippedLight } from './choose-lights';
import {
  FAR_MORE_STARS,
  FEWEST_LIGHTS,
  MOST_FIELDS_TRIED,
  MOST_SMEAR,
  SPARSE_STARS,
} from './limits';

interface Light {
  index: number;
  frame: Frame;
  stars: PackedStars;
}

export interface AlignedLight {
  index: number;
  frame: Frame;
  placement: Placement;
}

interface AlignedLights {
  /** The reference comes first. */
  aligned: AlignedLight[];
  skipped: SkippedLight[];
}

const explainMiss = (found: number, usual: number): Phrase => {
  if (found < FEWEST_STARS)
    return { key: 'stacking.fewStars', values: { found, least: FEWEST_STARS } };
  // Under cloud, cosmic rays alone can pass for a few stars.
  if (found > FAR_MORE_STARS * usual) return { key: 'stacking.poorReference' };
  if (usual > FAR_MORE_STARS * found) return { key: 'stacking.poorFrame' };
  return Math.min(found, usual) < SPARSE_STARS
    ? { key: 'stacking.sparseMatch', values: { found } }
    : { key: 'stacking.noMatch' };
};

/** Gives what finds the reference's stars among a light's. */
const matcherFor =
  (reference: Frame, referenceStars: AlignmentStar[], job: Job) =>
  async (
    { info }: Frame,
    stars: AlignmentStar[],
    near?: Placement,
  ): Promise<StarMatch | null> => {
    const upright = storedOppositeWays(info, reference.info)
      ? stars.map((star) => ({ ...star, y: info.height - 1 - star.y }))
      : stars;
    const match = await inTurns(matchStars(referenceStars, upright, info), job);
    return match || !near?.bend
      ? match
      : inTurns(followStars(referenceStars, upright, info, near), job);
  };

type Matches = Map<Light, StarMatch>;

const matchAll = async (
  reference: Light,
  lights: Light[],
  job: Job,
): Promise<Matches> => {
  const matchLight = matcherFor(
    reference.frame,
    unpackStars(reference.stars),
    job,
  );
  const matches: Matches = new Map([
    [reference, { placement: UNMOVED, turn: 0 }],
  ]);
  // Outwards from the reference, since on a tripod the bend grows from light to light.
  const timed = lights
    .map((light) => ({ light, time: timeOf(light.frame.info) ?? 0 }))
    .sort((a, b) => a.time - b.time)
    .map(({ light }) => light);
  const later = timed.slice(timed.indexOf(reference) + 1);
  const earlier = timed.slice(0, timed.indexOf(reference));
  for (const side of [later, earlier.reverse()]) {
    let near: Placement | undefined;
    for (const light of side) {
      const match = await matchLight(
        light.frame,
        unpackStars(light.stars),
        near,
      );
      if (!match) continue;
      matches.set(light, match);
      near = match.placement;
    }
  }
  return matches;
};

/** The first light's field, unless more lights show another. Its reference comes first. */
const matchLargestField = async (
  lights: Light[],
  job: Job,
): Promise<Matches> => {
  let largest: Matches = new Map();
  let rest = lights;
  for (
    let tried = 0;
    tried < MOST_FIELDS_TRIED && rest.length > largest.size;
    tried++
  ) {
    const matches = await matchAll(rest[0]!, lights, job);
    if (matches.size > largest.size) largest = matches;
    rest = rest.filter((light) => !matches.has(light));
  }
  return largest;
};

/** At a long focal length, most of a field's few stars may be too faint for the usual search. */
const hasFewWideStars = (light: Light): boolean => {
  const stars = unpackStars(light.stars);
  return (
    stars.length <= DEFECTS.most && stars.some(({ area }) => area > FAINT.area)
  );
};

const place = (
  { placement, turn }: StarMatch,
  alignment: Alignment,
): Placement | Phrase => {
  if (alignment === 'rotation' && turn > 0) return placement;
  const { dx, dy, angle } = placement;
  return turn < MOST_SMEAR
    ? { ...UNMOVED, dx: Math.round(dx) || 0, dy: Math.round(dy) || 0 }
    : {
        key: 'stacking.turned',
        values: { degrees: rounded(Math.abs(angle)), pixels: Math.round(turn) },
      };
};

const placeByStars = async (
  lights: Light[],
  alignment: Alignment,
  job: Job,
): Promise<AlignedLights> => {
  reportFrames(job, 'aligning', 0, lights.length);
  const matches = await matchLargestField(lights, job);
  const { frame: reference } = matches.keys().next().value!;

  let referenceStars: AlignmentStar[] | undefined;
  let faintStars: AlignmentStar[] | undefined;
  const matchFaintStars = async (frame: Frame): Promise<StarMatch | null> => {
    faintStars ??= lights.some(hasFewWideStars)
      ? await findFaintStars(reference, job)
      : [];
    return faintStars.length < FEWEST_STARS
      ? null
      : matcherFor(
          reference,
          faintStars,
          job,
        )(frame, await findFaintStars(frame, job));
  };
  const searchAgain = async (frame: Frame): Promise<StarMatch | Phrase> => {
    referenceStars ??= await findStars(reference, 'thorough', job);
    const stars = await findStars(frame, 'thorough', job);
    const match =
      (await matcherFor(reference, referenceStars, job)(frame, stars)) ??
      (await matchFaintStars(frame));
    if (match) return match;
    const found = Math.max(referenceStars.length, faintStars!.length);
    if (found >= FEWEST_STARS) return explainMiss(stars.length, found);
    throw new Fault('too-few-frames', {
      key: 'stacking.starlessReference',
      values: { name: reference.file.name, found, least: FEWEST_STARS },
    });
  };

  const aligned: AlignedLight[] = [];
  const skipped: SkippedLight[] = [];
  for (const light of lights) {
    const { index, frame } = light;
    const match = matches.get(light) ?? (await searchAgain(frame));
    const placement = 'key' in match ? match : place(match, alignment);
    if ('key' in placement) skipped.push({ index, reason: placement });
    else if (frame === reference) aligned.unshift({ index, frame, placement });
    else aligned.push({ index, frame, placement });
    const done = aligned.length + skipped.length;
    reportFrames(job, 'aligning', done, lights.length);
  }
  return { aligned, skipped };
};

/** With no stars to show that a frame labelled as a dark, say, is a light, its header decides. */
const leaveUnmoved = (lights: Light[]): AlignedLights => {
  const labelled = lights.some(({ frame }) => frame.info.imageType === 'light');
  const result: AlignedLights = { aligned: [], skipped: [] };
  for (const { index, frame } of lights) {
    const { imageType } = frame.info;
    if (labelled && imageType && imageType !== 'light') {
      const values = { type: masterName(imageType) };
      const reason = { key: 'stacking.notALight', values } as const;
      result.skipped.push({ index, reason });
    } else result.aligned.push({ index, frame, placement: UNMOVED });
  }
  return result;
};

/** Gives each light its place, or the reason why it has none. `lights` has the best reference first. */
export const alignLights = async (
  lights: Light[],
  alignment: Alignment,
  job: Job,
): Promise<AlignedLights> => {
  const { aligned, skipped } =
    alignment === 'none'
      ? leaveUnmoved(lights)
      : await placeByStars(lights, alignment, job);
  if (aligned.length >= FEWEST_LIGHTS) return { aligned, skipped };
  const { index, reason } = skipped[0]!;
  const unmatched = alignment !== 'none' && reason.key !== 'stacking.turned';
  throw new Fault('too-few-frames', {
    key: unmatched ? 'stacking.noneAligned' : 'stacking.oneLeft',
    values: {
      reference: aligned[0]!.frame.file.name,
      name: lights.find((light) => light.index === index)!.frame.file.name,
      reason,
    },
  });
};
