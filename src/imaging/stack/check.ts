import { Fault } from '@/fits/fault';
import type { FrameInfo } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import type { Masters } from '@/imaging/calibration/masters';
import { findMasterFault } from '@/imaging/calibration/masters';
import type { LightFigures } from '@/imaging/stars/figures';
import { FEWEST_STARS } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';

import { findMisfits } from './misfit';
import type { LightHeader } from './mosaics';
import { withMosaics } from './mosaics';

export const FEWEST_LIGHTS = 2;

interface CheckedLight extends LightHeader {
  name?: string;
  figures?: LightFigures | null;
  verdict?: LightVerdict | null;
  /** The user's tick, which outranks a bad verdict. */
  kept?: boolean;
}

export interface SkippedLight {
  index: number;
  reason: Phrase;
}

/** Lights are named by their place in the list that was checked. */
interface StackCheck {
  /** Why the stack cannot start. */
  blocker: Fault | null;
  reference: number;
  /** The reference comes first. */
  usable: number[];
  skipped: SkippedLight[];
}

export const findCountFault = (count: number): Fault | null =>
  count < FEWEST_LIGHTS
    ? new Fault('too-few-frames', { key: 'stacking.needTwo' })
    : findFrameLimitFault(count);

const isBad = ({ verdict }: CheckedLight): boolean =>
  Boolean(verdict) && verdict!.kind !== 'good';

const findFlaw = (light: CheckedLight): Phrase | null => {
  if (light.figures?.sky === null) return { key: 'stacking.blank' };
  return isBad(light) && !light.kept ? light.verdict!.reason : null;
};

const stemOf = ({ name = '' }: CheckedLight): string =>
  name.replace(/^.*\/|\.[^.]*$/g, '');

const isNamedAfter = (copy: CheckedLight, original: CheckedLight): boolean =>
  stemOf(copy) !== stemOf(original) && stemOf(copy).includes(stemOf(original));

/** Gives each copy its reason. The original comes first, unless it is "a" after "a copy". */
const markCopies = (
  lights: readonly CheckedLight[],
  reasons: (Phrase | null)[],
): void => {
  const prints = lights.map(({ figures }, n) =>
    reasons[n] ? null : figures?.fingerprint,
  );
  const originals = new Map<string, number>();
  prints.forEach((print, index) => {
    if (!print) return;
    const earlier = lights[originals.get(print) ?? -1];
    if (!earlier || isNamedAfter(earlier, lights[index]!))
      originals.set(print, index);
  });
  prints.forEach((print, index) => {
    const original = print ? originals.get(print)! : index;
    if (original === index) return;
    const { name = '' } = lights[original]!;
    reasons[index] = { key: 'stacking.copy', values: { name } };
  });
};

/** Lower for a better reference. An unjudged light will do, unless it is starless or no light by its header. */
const unfitnessOf = (light: CheckedLight): number => {
  const { info, figures, verdict } = light;
  if (verdict && !isBad(light)) return 0;
  if (figures && figures.count < FEWEST_STARS) return 3;
  if ((info.imageType ?? 'light') !== 'light') return 2;
  return isBad(light) ? 1 : 0;
};

/** The Start rules: which of the included lights are stacked, and which leads them. */
export const checkStack = (
  lights: readonly CheckedLight[],
  masters: Masters<{ info: FrameInfo }>,
): StackCheck => {
  const countFault = findCountFault(lights.length);
  if (countFault)
    return { blocker: countFault, reference: 0, usable: [], skipped: [] };

  const infos = withMosaics(lights).map(({ info }) => info);
  const misfits = findMisfits(infos);
  const reasons = misfits.map((misfit, n) => misfit ?? findFlaw(lights[n]!));
  markCopies(lights, reasons);
  const skipped = reasons.flatMap((reason, index) =>
    reason ? [{ index, reason }] : [],
  );
  const fitting = reasons.flatMap((reason, index) => (reason ? [] : [index]));
  const reference = fitting.reduce(
    (best, index) =>
      unfitnessOf(lights[index]!) < unfitnessOf(lights[best]!) ? index : best,
    fitting[0] ?? 0,
  );
  const usable = fitting.sort(
    (a, b) => Number(b === reference) - Number(a === reference) || a - b,
  );

  const findBlocker = (): Fault | null => {
    if (usable.length >= FEWEST_LIGHTS)
      return findMasterFault(infos[reference]!, masters);
    const { index, reason } =
      skipped.find((light) => !misfits[light.index]) ?? skipped[0]!;
    if (reason.key === 'stacking.xTrans')
      return new Fault('unsupported', reason);
    return new Fault('too-few-frames', {
      key: misfits[index] ? 'stacking.noTwoAlike' : 'stacking.oneLeft',
      values: { name: lights[index]!.name ?? '', reason },
    });
  };
  return { blocker: findBlocker(), reference, usable, skipped };
};
