import { Fault } from '@/fits/fault';
import type { FrameInfo } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import { findOriginals } from '@/imaging/basics/copies';
import { median } from '@/imaging/basics/statistics';
import type { LightFigures } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { FEWEST_COMPARED, FEWEST_STARS } from '@/imaging/stars/limits';
import { matchPattern } from '@/imaging/stars/pattern-match';
import type { Point } from '@/imaging/stars/zones';

import { FEWEST_LIGHTS, NEAR_MIDDLE, TEST_SHOT } from './limits';
import { findMisfits } from './misfit';

interface Candidate {
  name: string;
  /** With the Bayer pattern that `withMosaics` gives it. */
  info: FrameInfo;
  figures?: LightFigures | null;
  /** A bad one only keeps the light from being the reference. */
  verdict?: LightVerdict | null;
  /** Why the caller leaves it out. */
  flaw?: Phrase | null;
}

export interface SkippedLight {
  index: number;
  reason: Phrase;
}

/** Lights are named by their place among the candidates. */
interface Choice {
  /** Why the stack cannot start. */
  blocker: Fault | null;
  /** The reference comes first. */
  usable: number[];
  skipped: SkippedLight[];
}

export const findCountFault = (count: number): Fault | null =>
  count < FEWEST_LIGHTS
    ? new Fault('too-few-frames', { key: 'stacking.needTwo' })
    : findFrameLimitFault(count);

/** For each light, why it cannot be stacked, or null. */
const findReasons = (
  lights: readonly Candidate[],
  misfits: (Phrase | null)[],
): (Phrase | null)[] => {
  const reasons = lights.map(
    ({ figures, flaw = null }, n): Phrase | null =>
      misfits[n] ?? (figures?.sky === null ? { key: 'stacking.blank' } : flaw),
  );
  return findOriginals(
    lights.map(({ name, figures }, n) => ({
      name,
      pixelHash: reasons[n] ? null : figures?.fingerprint,
    })),
  ).map((name, n) =>
    name === null ? reasons[n]! : { key: 'stacking.copy', values: { name } },
  );
};

/** Lower for a better reference. An unjudged light will do, unless it is starless or no light by its header. */
const unfitnessOf = (
  { info, figures, verdict }: Candidate,
  usualSec: number,
): number => {
  const ifGood = (info.exposureSec ?? NaN) < TEST_SHOT * usualSec ? 1 : 0;
  if (verdict?.kind === 'good') return ifGood;
  if (figures && figures.count < FEWEST_STARS) return 4;
  if ((info.imageType ?? 'light') !== 'light') return 3;
  return verdict ? 2 : ifGood;
};

// Enough for a median, however long the list.
const MOST_CENTRES = 32;

/** The place of the first light near the middle of all their centres: the very first may precede centring. */
const firstCentred = (lights: readonly Candidate[]): number => {
  const anchor = lights[0]?.figures;
  if (!anchor) return 0;
  const size = lights[0]!.info;
  const centreOf = ({ figures }: Candidate): Point | undefined =>
    figures ? matchPattern(anchor, figures, size)?.centre : undefined;
  const stride = Math.ceil(lights.length / MOST_CENTRES);
  const centres = lights
    .filter((_, n) => n % stride === 0)
    .flatMap((light) => centreOf(light) ?? []);
  if (centres.length < FEWEST_COMPARED) return 0;
  const middleX = median(centres.map(({ x }) => x));
  const middleY = median(centres.map(({ y }) => y));
  const offsetOf = ({ x, y }: Point): number =>
    Math.hypot((x - middleX) / size.width, (y - middleY) / size.height);
  const near = NEAR_MIDDLE + Math.min(...centres.map(offsetOf));
  return lights.findIndex((light) => {
    const centre = centreOf(light);
    return centre && offsetOf(centre) < near;
  });
};

/** Which of the lights go into a stack, and which is its reference. It reads no file. */
export const chooseLights = (lights: readonly Candidate[]): Choice => {
  const countFault = findCountFault(lights.length);
  if (countFault) return { blocker: countFault, usable: [], skipped: [] };

  const misfits = findMisfits(lights.map(({ info }) => info));
  const reasons = findReasons(lights, misfits);
  const skipped = reasons.flatMap((reason, index) =>
    reason ? [{ index, reason }] : [],
  );
  const fitting = reasons.flatMap((reason, index) => (reason ? [] : [index]));
  const usualSec = median(
    fitting.map((index) => lights[index]!.info.exposureSec ?? NaN),
  );
  const unfitness = fitting.map((index) =>
    unfitnessOf(lights[index]!, usualSec),
  );
  const least = Math.min(...unfitness);
  const fittest = fitting.filter((_, n) => unfitness[n] === least);
  const reference =
    fittest[firstCentred(fittest.map((index) => lights[index]!))];
  const usable = fitting.sort(
    (a, b) => Number(b === reference) - Number(a === reference) || a - b,
  );

  const findBlocker = (): Fault | null => {
    if (usable.length >= FEWEST_LIGHTS) return null;
    const { index, reason } =
      skipped.find((light) => !misfits[light.index]) ?? skipped[0]!;
    if (reason.key === 'stacking.xTrans')
      return new Fault('unsupported', reason);
    return new Fault('too-few-frames', {
      key: misfits[index] ? 'stacking.noTwoAlike' : 'stacking.oneLeft',
      values: { name: lights[index]!.name, reason },
    });
  };
  return { blocker: findBlocker(), usable, skipped };
};
