import type { BayerPattern } from './bayer';
import { BAYER_PATTERNS, shiftPattern } from './bayer';
import type { HeaderCard } from './cards';
import { findNumber, findText, findValue, parseNumber } from './cards';
import type { FrameFile } from './file';
import type { Bitpix, FrameShape } from './shape';
import { badCard } from './shape';

export const MASTER_TYPES = ['bias', 'dark', 'flat'] as const;
export const FRAME_TYPES = ['light', ...MASTER_TYPES] as const;
export type MasterType = (typeof MASTER_TYPES)[number];
export type FrameType = (typeof FRAME_TYPES)[number];

/** What a header says of its frame. Null means unknown, never a mismatch. */
export interface FrameInfo extends FrameShape {
  bitpix: Bitpix;
  bzero: number;
  bscale: number;
  exposureSec: number | null;
  gain: number | null;
  offset: number | null;
  binning: number | null;
  ccdTempC: number | null;
  filter: string | null;
  camera: string | null;
  dateObs: string | null;
  /** As it falls on the stored rows, offsets and row order applied. */
  bayerPattern: BayerPattern | null;
  colourFormat: 'mono' | 'rgb' | 'bayer';
  imageType: FrameType | null;
  rowOrder: 'top-down' | 'bottom-up' | null;
  /** How many frames a master or a stack was made from. */
  combinedCount: number | null;
  /** The header says that a bias has been subtracted. */
  biasRemoved: boolean;
}

const TYPE_KEYS = ['IMAGETYP', 'FRAME', 'FRAMETYP'];
// In this order, so that a dark-flat is a dark.
const TYPE_WORDS: [FrameType, RegExp][] = [
  ['dark', /dark/i],
  ['bias', /bias|zero|offset/i],
  ['flat', /flat/i],
  ['light', /light|object|science/i],
];

// Past this, a scaled 32-bit integer would not fit a float.
const LARGEST_SCALING = 1e28;

const readScaling = (cards: HeaderCard[], key: string): number | null => {
  const value = findNumber(cards, key);
  if (Math.abs(value ?? 0) > LARGEST_SCALING) throw badCard(key);
  return value;
};

// Drivers report a setting that they lack as −1, and a missing sensor as absolute zero.
const readSetting = (text: string): number | null => {
  const value = parseNumber(text.replace(/^\s*ISO/i, ''));
  return value === -1 ? null : value;
};

const readTemperature = (text: string): number | null => {
  const value = parseNumber(text);
  return value !== null && value > -273 ? value : null;
};

const readType = (value: string): FrameType | undefined =>
  TYPE_WORDS.find(([, words]) => words.test(value))?.[0];

const readRowOrder = (cards: HeaderCard[]): FrameInfo['rowOrder'] => {
  const stated = findText(cards, 'ROWORDER')?.toLowerCase();
  return stated === 'top-down' || stated === 'bottom-up' ? stated : null;
};

const readPattern = (
  cards: HeaderCard[],
  height: number,
): BayerPattern | null => {
  const stated = findValue(
    cards,
    ['BAYERPAT', 'COLORTYP', 'CFAIMAGE'],
    (value) =>
      BAYER_PATTERNS.find((pattern) => pattern === value.trim().toUpperCase()),
  );
  if (!stated) return null;
  // The card describes the top row, which a bottom-up file stores last.
  const topRow = readRowOrder(cards) === 'bottom-up' ? height - 1 : 0;
  return shiftPattern(
    stated,
    findNumber(cards, 'XBAYROFF') ?? 0,
    (findNumber(cards, 'YBAYROFF') ?? 0) + topRow,
  );
};

const readCombinedCount = (cards: HeaderCard[]): number | null => {
  // PixInsight records the count only in its history.
  const integrated = cards
    .map(({ value }) =>
      /ImageIntegration\.numberOfImages:\s*(\d{1,9})/.exec(value),
    )
    .find(Boolean);
  return (
    findNumber(cards, 'NCOMBINE', 'STACKCNT', 'NIMAGES', 'SNAPSHOT') ??
    (integrated ? Number(integrated[1]) : null)
  );
};

const readBiasRemoved = (cards: HeaderCard[]): boolean => {
  // The bias leaves a light or a flat with its dark.
  const steps =
    findValue(cards, TYPE_KEYS, readType) === 'dark' ? /B/i : /[BD]/i;
  return (
    cards.some(({ key, value }) => key === 'SUBBIAS' && value !== 'F') ||
    steps.test(findText(cards, 'CALSTAT') ?? '')
  );
};

const colourOf = (
  channels: number,
  pattern: BayerPattern | null,
): Pick<FrameInfo, 'bayerPattern' | 'colourFormat'> =>
  channels === 3
    ? { bayerPattern: null, colourFormat: 'rgb' }
    : { bayerPattern: pattern, colourFormat: pattern ? 'bayer' : 'mono' };

export const describeFrame = (
  cards: HeaderCard[],
  shape: FrameShape,
  bitpix: Bitpix,
): FrameInfo => ({
  ...shape,
  bitpix,
  bzero: readScaling(cards, 'BZERO') ?? 0,
  bscale: readScaling(cards, 'BSCALE') ?? 1,
  exposureSec: findNumber(cards, 'EXPTIME', 'EXPOSURE', 'EXP'),
  gain: findValue(cards, ['GAIN', 'ISO', 'ISOSPEED'], readSetting),
  offset: findValue(cards, ['OFFSET', 'BLKLEVEL'], readSetting),
  binning: findNumber(cards, 'XBINNING', 'BINX'),
  ccdTempC: findValue(
    cards,
    ['CCD-TEMP', 'CCD_TEMP', 'CCDTEMP', 'TEMPERAT'],
    readTemperature,
  ),
  filter: findText(cards, 'FILTER'),
  camera: findText(cards, 'INSTRUME'),
  dateObs: findText(cards, 'DATE-OBS'),
  ...colourOf(shape.channels, readPattern(cards, shape.height)),
  imageType: findValue(cards, TYPE_KEYS, readType),
  rowOrder: readRowOrder(cards),
  combinedCount: readCombinedCount(cards),
  biasRemoved: readBiasRemoved(cards),
});

export const withPatternByHand = (
  info: FrameInfo,
  pattern: FrameFile['patternByHand'],
): FrameInfo =>
  pattern
    ? {
        ...info,
        ...colourOf(info.channels, pattern === 'mono' ? null : pattern),
      }
    : info;

/** DATE-OBS in milliseconds. FITS dates are UTC, and Date.parse would take one with no zone as local. */
export const timeOf = ({ dateObs }: FrameInfo): number | null => {
  const [, day, time = '12:00'] =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d))?/.exec(dateObs ?? '') ?? [];
  const parsed = Date.parse(`${day}T${time}Z`);
  return Number.isNaN(parsed) ? null : parsed;
};
