import type { FrameInfo } from '@/fits/frame-info';
import { timeOf } from '@/fits/frame-info';

import type { LightFigures } from './figures';
import { DAYTIME_MS } from './limits';

export interface MeasuredLight {
  info: FrameInfo;
  figures: LightFigures;
}

/** `index` is its place in the list that is judged. */
export interface ListedLight extends MeasuredLight {
  index: number;
}

/** "M 27" is "m27". */
export const targetKey = (target: string | null): string =>
  target?.toLowerCase().replace(/\s/g, '') ?? '';

const known = new WeakMap<
  LightFigures,
  { info: FrameInfo; setup: string; time: number | null }
>();

// Kept, because a list is judged again with each light that is measured.
const setupAndTime = ({
  info,
  figures,
}: MeasuredLight): { setup: string; time: number | null } => {
  let entry = known.get(figures);
  if (entry?.info !== info) {
    const time = timeOf(info);
    const { width, height, channels, camera, filter, combinedCount } = info;
    const stacked = (combinedCount ?? 1) > 1;
    const target = targetKey(figures.target);
    const traits = [width, height, channels, camera, filter, target, stacked];
    entry = { info, time, setup: [...traits, time === null].join('\n') };
    known.set(figures, entry);
  }
  return entry;
};

/** Groups lights by camera, filter and named target, and splits the groups at daytime gaps. Each is in order of capture. */
export const splitIntoNights = (
  lights: readonly ListedLight[],
): ListedLight[][] => {
  const setups = new Map<string, { light: ListedLight; time: number }[]>();
  for (let n = 0; n < lights.length; n++) {
    const light = lights[n]!;
    const { setup, time } = setupAndTime(light);
    if (!setups.has(setup)) setups.set(setup, []);
    setups.get(setup)!.push({ light, time: time ?? 0 });
  }
  const nights: ListedLight[][] = [];
  for (const timed of setups.values()) {
    timed.sort((a, b) => a.time - b.time || a.light.index - b.light.index);
    timed.forEach(({ light, time }, n) => {
      if (n === 0 || time - timed[n - 1]!.time > DAYTIME_MS) nights.push([]);
      nights[nights.length - 1]!.push(light);
    });
  }
  return nights;
};
