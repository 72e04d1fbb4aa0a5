import type { FrameInfo } from '@/fits/frame-info';
import { timeOf } from '@/fits/frame-info';
import type { Steps } from '@/imaging/basics/steps';
import { eachInSteps, sortInSteps } from '@/imaging/basics/steps';

import type { LightFigures } from './figures';
import { DAYTIME_MS, SOFT_TIMES_BEST } from './limits';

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

export interface Night {
  lights: ListedLight[];
  /** A sample of all the nights of its kind, if some of those are far sharper than some of its own. */
  peers: ListedLight[];
}

const MOST_PEERS = 64;

/** Groups lights by camera, filter and named target, and splits the groups at daytime gaps. Each is in order of capture. */
export function* splitIntoNights(
  lights: readonly ListedLight[],
): Steps<Night[]> {
  const setups = new Map<string, { light: ListedLight; time: number }[]>();
  yield* eachInSteps(lights, (light) => {
    const { setup, time } = setupAndTime(light);
    if (!setups.has(setup)) setups.set(setup, []);
    setups.get(setup)!.push({ light, time: time ?? 0 });
  });
  const all: Night[] = [];
  for (const alike of setups.values()) {
    const nights: ListedLight[][] = [];
    const peers: ListedLight[] = [];
    const stride = Math.ceil(alike.length / MOST_PEERS);
    const timed = yield* sortInSteps(
      alike,
      (a, b) => a.time - b.time || a.light.index - b.light.index,
    );
    yield* eachInSteps(timed, ({ light, time }, n) => {
      if (n === 0 || time - timed[n - 1]!.time > DAYTIME_MS) nights.push([]);
      nights[nights.length - 1]!.push(light);
      if (n % stride === 0 && light.figures.hfr) peers.push(light);
    });
    const soft =
      SOFT_TIMES_BEST * Math.min(...peers.map(({ figures }) => figures.hfr!));
    for (const lights of nights)
      all.push({
        lights,
        peers: lights.some(({ figures }) => figures.hfr! > soft) ? peers : [],
      });
  }
  return all;
}
