import type { BayerPattern } from './bayer';
import { BAYER_PATTERNS, shiftPattern } from './bayer';
import type { HeaderCard } from './cards';
import { findNumber, findText, findValue } from './cards';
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
  gain: findNumber(cards, 'GAIN', 'ISO', 'ISOSPEED'),
  offset: findNumber(cards, 'OFFSET', 'BLKLEVEL'),
  binning: findNumber(cards, 'XBINNING', 'BINX'),
  ccdTempC: findNumber(cards, 'CCD-TEMP', 'CCD_TEMP', 'CCDTEMP', 'TEMPERAT'),
  filter: findText(cards, 'FILTER'),
  camera: findText(cards, 'INSTRUME'),
  dateObs: findText(cards, 'DATE-OBS'),
  ...colourOf(shape.channels, readPattern(cards, shape.height)),
  imageType: findValue(cards, ['IMAGETYP', 'FRAME', 'FRAMETYP'], readType),
  rowOrder: readRowOrder(cards),
  combinedCount: readCombinedCount(cards),
  biasRemoved:
    cards.some(({ key, value }) => key === 'SUBBIAS' && value !== 'F') ||
    /B/i.test(findText(cards, 'CALSTAT') ?? ''),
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
