import type { FrameInfo } from '@/fits/frame-info';
import { timeOf } from '@/fits/frame-info';
import { median } from '@/imaging/basics/statistics';
import { sameExposure, settingsOf } from '@/imaging/matching/settings';
import { DAYTIME_MS } from '@/imaging/stars/limits';

/** The lights of one night and setting, which share one choice of masters. */
export interface LightGroup<L> {
  /** In the order that they came in. */
  lights: L[];
  /** The date of the night's first light; null for lights that state none. */
  night: string | null;
  /** Equal for groups that differ only in their night. */
  setting: string;
  /** The light from the middle of the night. */
  middle: L;
  /** Its header, with the group's usual temperature. Masters are ranked against this. */
  typical: FrameInfo;
}

interface Facts {
  time: number | null;
  setting: string;
}

const EXACT = settingsOf(null, 'rowOrder', 'pattern', 'exposure');
const known = new WeakMap<FrameInfo, Facts>();

// Kept, because lights are grouped again at every change to their project.
const factsOf = (info: FrameInfo): Facts => {
  let facts = known.get(info);
  if (!facts) {
    const values = EXACT.map(({ read, identify }) => {
      const value = read(info);
      return value === null ? null : identify(value);
    });
    facts = { time: timeOf(info), setting: JSON.stringify(values) };
    known.set(info, facts);
  }
  return facts;
};

/** For each time, when its night began. */
const nightsOf = (times: number[]): Map<number, number> => {
  const nights = new Map<number, number>();
  let start = NaN;
  Float64Array.from(times)
    .sort()
    .forEach((time, n, sorted) => {
      if (n === 0 || time - sorted[n - 1]! > DAYTIME_MS) start = time;
      nights.set(time, start);
    });
  return nights;
};

/** The first light's group comes first. */
export const groupLights = <L extends { info: FrameInfo }>(
  lights: readonly L[],
): LightGroup<L>[] => {
  const facts = lights.map(({ info }) => factsOf(info));
  const nights = nightsOf(
    facts.map(({ time }) => time).filter((time) => time !== null),
  );
  const exposures: number[] = [];
  const exposureOf = ({ exposureSec }: FrameInfo): number => {
    if (exposureSec === null) return -1;
    const at = exposures.findIndex((other) => sameExposure(exposureSec, other));
    return at < 0 ? exposures.push(exposureSec) - 1 : at;
  };

  const groups = new Map<
    string,
    { start?: number; setting: string; own: L[] }
  >();
  lights.forEach((light, n) => {
    const { time, setting: exact } = facts[n]!;
    const start = time === null ? undefined : nights.get(time);
    const setting = exact + exposureOf(light.info);
    const key = `${start} ${setting}`;
    if (!groups.has(key)) groups.set(key, { start, setting, own: [] });
    groups.get(key)!.own.push(light);
  });

  return [...groups.values()].map(({ start, setting, own }) => {
    const middle = own
      .map((light) => ({ light, time: factsOf(light.info).time ?? 0 }))
      .sort((a, b) => a.time - b.time)[own.length >> 1]!.light;
    const tempC = median(own.map(({ info }) => info.ccdTempC ?? NaN));
    return {
      lights: own,
      night:
        start === undefined ? null : new Date(start).toISOString().slice(0, 10),
      setting,
      middle,
      typical: { ...middle.info, ccdTempC: Number.isNaN(tempC) ? null : tempC },
    };
  });
};
