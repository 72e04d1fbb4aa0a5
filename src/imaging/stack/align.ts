import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Placement } from '@/imaging/basics/placement';
import { UNMOVED } from '@/imaging/basics/placement';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { masterName, rounded } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { findStars } from '@/imaging/stars/find-stars';
import { FEWEST_STARS } from '@/imaging/stars/limits';
import type { StarMatch } from '@/imaging/stars/match-stars';
import { matchStars } from '@/imaging/stars/match-stars';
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
  (reference: Frame, referenceStars: AlignmentStar[]) =>
  ({ info }: Frame, stars: AlignmentStar[]): StarMatch | null =>
    matchStars(
      referenceStars,
      storedOppositeWays(info, reference.info)
        ? stars.map((star) => ({ ...star, y: info.height - 1 - star.y }))
        : stars,
      info,
    );

type Matches = Map<Light, StarMatch>;

const matchAll = async (
  reference: Light,
  lights: Light[],
  job: Job,
): Promise<Matches> => {
  const matchLight = matcherFor(reference.frame, unpackStars(reference.stars));
  const matches: Matches = new Map([
    [reference, { placement: UNMOVED, turn: 0 }],
  ]);
  for (const light of lights) {
    await job.checkpoint();
    if (light === reference) continue;
    const match = matchLight(light.frame, unpackStars(light.stars));
    if (match) matches.set(light, match);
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
  const searchAgain = async (frame: Frame): Promise<StarMatch | Phrase> => {
    referenceStars ??= await findStars(reference, 'thorough', job);
    if (referenceStars.length < FEWEST_STARS) {
      throw new Fault('too-few-frames', {
        key: 'stacking.starlessReference',
        values: {
          name: reference.file.name,
          found: referenceStars.length,
          least: FEWEST_STARS,
        },
      });
    }
    const stars = await findStars(frame, 'thorough', job);
    return (
      matcherFor(reference, referenceStars)(frame, stars) ??
      explainMiss(stars.length, referenceStars.length)
    );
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
