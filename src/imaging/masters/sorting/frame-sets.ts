import type { FrameInfo, FrameType } from '@/fits/frame-info';
import { FRAME_TYPES, timeOf } from '@/fits/frame-info';
import { sizeText } from '@/imaging/basics/wording';
import { FEWEST_FRAMES, SET_GAP } from '@/imaging/masters/limits';
import { EXPOSURE_TOLERANCE } from '@/imaging/matching/limits';
import { settingsOf } from '@/imaging/matching/settings';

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
  gap: number;
  /** Cut only if most frames then lie in parts that could each make a master. */
  intoSeries?: boolean;
}

const ofType =
  (...types: (FrameType | null)[]) =>
  ({ imageType }: FrameInfo): boolean =>
    types.includes(imageType);

const logExposure = ({ exposureSec }: FrameInfo): number =>
  Math.log(Math.max(exposureSec ?? NaN, 1e-3));

const SPLITS: Split[] = [
  {
    applies: ofType('dark', 'light', null),
    read: logExposure,
    gap: Math.log(1 + EXPOSURE_TOLERANCE) + 1e-9,
  },
  {
    applies: ofType('dark'),
    read: ({ ccdTempC }) => ccdTempC ?? NaN,
    gap: SET_GAP.darkC,
  },
  {
    applies: ofType('flat'),
    read: (info) => timeOf(info) ?? NaN,
    gap: SET_GAP.flatHours * 3_600_000,
  },
  // A panel gives each filter, and its dark-flats, one exposure. Twilight gives each frame its own.
  {
    applies: (info) => info.imageType === 'dark' || lacksFilter(info),
    read: logExposure,
    gap: SET_GAP.seriesExposure,
    intoSeries: true,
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

/** Cuts a set wherever its sorted values jump. One unknown value leaves it whole. */
const split = <T extends PlacedFrame>(
  set: T[],
  { applies, read, gap, intoSeries }: Split,
): T[][] => {
  if (!applies(set[0]!.info)) return [set];
  const values = set.map(({ info }) => read(info));
  if (values.some(Number.isNaN)) return [set];
  const partOf = new Map<number, number>();
  let part = 0;
  [...values]
    .sort((a, b) => a - b)
    .forEach((value, i, sorted) => {
      if (i > 0 && value - sorted[i - 1]! > gap) part++;
      partOf.set(value, part);
    });
  const parts = [...groupBy(set, (_, i) => partOf.get(values[i]!)!)]
    .sort(([a], [b]) => a - b)
    .map(([, frames]) => frames);
  if (!intoSeries) return parts;
  const series = parts.filter(({ length }) => length >= FEWEST_FRAMES);
  return series.length > 1 &&
    series.flat().length >= SET_GAP.inSeries * set.length
    ? parts
    : [set];
};

const ORDER: (FrameType | null)[] = [...FRAME_TYPES.slice(1), null, 'light'];

/** The single frames that could each make one master: bias, darks, flats, then the rest. */
export const groupIntoSets = <T extends PlacedFrame>(
  frames: readonly T[],
): T[][] => {
  const singles = frames.filter(({ info }) => !isCombined(info));
  const place = ([first]: T[]): number => ORDER.indexOf(first!.info.imageType);
  return SPLITS.reduce(
    (sets, rule) => sets.flatMap((set) => split(set, rule)),
    [...groupBy(singles, keyOf).values()],
  ).sort((a, b) => place(a) - place(b));
};
