import type { FrameInfo, FrameType } from '@/fits/frame-info';
import { FRAME_TYPES, timeOf } from '@/fits/frame-info';
import { sizeText } from '@/imaging/basics/wording';
import { settingsOf } from '@/imaging/matching/settings';
import { EXPOSURE_TOLERANCE } from '@/imaging/matching/tolerances';

const SESSION_GAP_MS = 12 * 3_600_000;
// An uncooled camera drifts in smaller steps; a dark library is shot in larger ones.
const SET_POINT_GAP_C = 4;

interface Described {
  info: FrameInfo;
}

// Exposures are near one another, not equal, so they are cut apart below.
const keyOf = ({ info }: Described): string =>
  JSON.stringify([
    info.imageType,
    sizeText(info),
    ...settingsOf(
      info.imageType === 'light' ? null : info.imageType,
      'camera',
      'rowOrder',
      'exposure',
    ).map(({ read }) => read(info)),
  ]).toLowerCase();

interface Split {
  types: (FrameType | null)[];
  read(info: FrameInfo): number;
  gap: number;
}

const SPLITS: Split[] = [
  {
    types: ['dark', 'light', null],
    read: ({ exposureSec }) => Math.log(Math.max(exposureSec ?? NaN, 1e-3)),
    gap: Math.log(1 + EXPOSURE_TOLERANCE) + 1e-9,
  },
  {
    types: ['dark'],
    read: ({ ccdTempC }) => ccdTempC ?? NaN,
    gap: SET_POINT_GAP_C,
  },
  {
    types: ['flat'],
    read: (info) => timeOf(info) ?? NaN,
    gap: SESSION_GAP_MS,
  },
];

/** Cuts a set wherever its sorted values jump. One unknown value leaves it whole. */
const split = <T extends Described>(
  set: T[],
  { types, read, gap }: Split,
): T[][] => {
  const values = set.map(({ info }) => read(info));
  if (!types.includes(set[0]!.info.imageType) || values.some(Number.isNaN)) {
    return [set];
  }
  const starts = [...values]
    .sort((a, b) => a - b)
    .filter((value, i, sorted) => i === 0 || value - sorted[i - 1]! > gap);
  return starts.map((from, part) =>
    set.filter(
      (_, i) =>
        values[i]! >= from && values[i]! < (starts[part + 1] ?? Infinity),
    ),
  );
};

const ORDER: (FrameType | null)[] = [...FRAME_TYPES.slice(1), null, 'light'];

/** The frames that could each make one master: bias, darks, flats, then the rest. */
export const groupIntoSets = <T extends Described>(
  frames: readonly T[],
): T[][] => {
  const alike = new Map<string, T[]>();
  for (const frame of frames) {
    const key = keyOf(frame);
    if (!alike.has(key)) alike.set(key, []);
    alike.get(key)!.push(frame);
  }
  const place = ([first]: T[]): number => ORDER.indexOf(first!.info.imageType);
  return SPLITS.reduce(
    (sets, rule) => sets.flatMap((set) => split(set, rule)),
    [...alike.values()],
  ).sort((a, b) => place(a) - place(b));
};
