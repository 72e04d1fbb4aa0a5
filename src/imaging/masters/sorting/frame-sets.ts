import type { FrameInfo, FrameType } from '@/fits/frame-info';
import { FRAME_TYPES, timeOf } from '@/fits/frame-info';
import { sizeText } from '@/imaging/basics/wording';
import { SET_GAP } from '@/imaging/masters/limits';
import {
  EXPOSURE_TOLERANCE,
  TEMPERATURE_TOLERANCE_C,
} from '@/imaging/matching/limits';
import { settingsOf } from '@/imaging/matching/settings';

import type { Cut } from './cuts';
import { aroundCommonest, atGaps, bySetPoint, intoSeries } from './cuts';

export interface PlacedFrame {
  info: FrameInfo;
  /** Names joined by "/"; null where it is not known. */
  folder: string | null;
}

export const isCombined = ({ combinedCount }: FrameInfo): boolean =>
  (combinedCount ?? 1) > 1;

/** Only where it lies, how long it took and its dust tell such a flat's filter. */
export const lacksFilter = ({ imageType, filter }: FrameInfo): boolean =>
  imageType === 'flat' && filter === null;

// Exposures are near one another, not equal, so they are cut apart below.
const keyOf = ({ info, folder }: PlacedFrame): string =>
  JSON.stringify([
    info.imageType,
    sizeText(info),
    info.imageType === null || lacksFilter(info) ? folder : null,
    info.imageType === null ? info.target : null,
    ...settingsOf(
      info.imageType === 'light' ? null : info.imageType,
      'exposure',
    ).map(({ read, identify }) => {
      const value = read(info);
      return value === null ? null : identify(value);
    }),
  ]);

interface Split {
  applies(info: FrameInfo): boolean;
  read(info: FrameInfo): number;
  cut: Cut;
}

const ofType =
  (...types: (FrameType | null)[]) =>
  ({ imageType }: FrameInfo): boolean =>
    types.includes(imageType);

const logExposure = ({ exposureSec }: FrameInfo): number =>
  Math.log(Math.max(exposureSec ?? NaN, 1e-3));

const LOG_TOLERANCE = Math.log(1 + EXPOSURE_TOLERANCE) + 1e-9;

const temperature = ({ ccdTempC }: FrameInfo): number => ccdTempC ?? NaN;

const BY_NIGHT: Omit<Split, 'applies'> = {
  read: (info) => timeOf(info) ?? NaN,
  cut: atGaps(SET_GAP.nightHours * 3_600_000),
};

const SPLITS: Split[] = [
  {
    applies: ofType('dark', 'light', null),
    read: logExposure,
    cut: atGaps(LOG_TOLERANCE),
  },
  {
    applies: ofType('bias', 'dark'),
    read: temperature,
    cut: atGaps(SET_GAP.degreesC),
  },
  // A cooler on its way to another set point leaves no gap.
  {
    applies: ofType('bias', 'dark'),
    read: temperature,
    cut: bySetPoint(SET_GAP.heldC, TEMPERATURE_TOLERANCE_C),
  },
  { applies: ofType('flat'), ...BY_NIGHT },
  // A panel gives each filter, and its dark-flats, one exposure. Twilight gives each frame its own.
  {
    applies: (info) => info.imageType === 'dark' || lacksFilter(info),
    read: logExposure,
    cut: intoSeries(SET_GAP.seriesExposure),
  },
  // Half the tolerance either way, so that any two darks of a set agree.
  {
    applies: ofType('dark'),
    read: logExposure,
    cut: aroundCommonest(LOG_TOLERANCE / 2),
  },
];

export const groupBy = <T, Key>(
  items: readonly T[],
  keyFor: (item: T, index: number) => Key,
): Map<Key, T[]> => {
  const groups = new Map<Key, T[]>();
  items.forEach((item, index) => {
    const key = keyFor(item, index);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  });
  return groups;
};

/** One unknown value leaves a set whole. */
const split = <T extends PlacedFrame>(
  set: T[],
  { read, cut }: Omit<Split, 'applies'>,
): T[][] => {
  const values = set.map(({ info }) => read(info));
  if (values.some(Number.isNaN)) return [set];
  const parts = cut(values);
  return [...groupBy(set, (_, i) => parts[i]!)]
    .sort(([a], [b]) => a - b)
    .map(([, frames]) => frames);
};

export const splitByNight = <T extends PlacedFrame>(set: T[]): T[][] =>
  split(set, BY_NIGHT);

const ORDER: (FrameType | null)[] = [...FRAME_TYPES.slice(1), null, 'light'];

/** The single frames that could each make one master: bias, darks, flats, then the rest. */
export const groupIntoSets = <T extends PlacedFrame>(
  frames: readonly T[],
): T[][] => {
  const singles = frames.filter(({ info }) => !isCombined(info));
  const place = ([first]: T[]): number => ORDER.indexOf(first!.info.imageType);
  return SPLITS.reduce(
    (sets, rule) =>
      sets.flatMap((set) =>
        rule.applies(set[0]!.info) ? split(set, rule) : [set],
      ),
    [...groupBy(singles, keyOf).values()],
  ).sort((a, b) => place(a) - place(b));
};
