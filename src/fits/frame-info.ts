import type { BayerPattern } from './bayer';
import { BAYER_PATTERNS, shiftPattern } from './bayer';
import type { HeaderCard } from './cards';
import { findNumber, findText, findValue, parseNumber } from './cards';
import type { FrameFile } from './file';
import { ASTAP_COUNTS, KEYWORDS, NO_BIAS } from './keywords';
import { LARGEST_SCALING } from './limits';
import { cardsInName } from './named-cards';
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
  /** Of one frame, also in a stack. */
  exposureSec: number | null;
  gain: number | null;
  offset: number | null;
  binning: number | null;
  readoutMode: string | null;
  ccdTempC: number | null;
  filter: string | null;
  target: string | null;
  camera: string | null;
  dateObs: string | null;
  /** As it falls on the stored rows, offsets and row order applied. */
  bayerPattern: BayerPattern | null;
  /** Fujifilm's 6×6 mosaic, which is read as mono. */
  xTrans: boolean;
  colourFormat: 'mono' | 'rgb' | 'bayer';
  imageType: FrameType | null;
  rowOrder: 'top-down' | 'bottom-up' | null;
  /** How many frames a master or a stack was made from. */
  combinedCount: number | null;
  /** The header says that a bias has been subtracted. */
  biasRemoved: boolean;
  /** A smart telescope has calibrated it, and states no steps. Like the next two, it is absent where it does not hold. */
  selfCalibrated?: true;
  /** A master flat that was built here with no bias taken off. */
  builtWithoutBias?: true;
  /** What such a flat's frames were divided by, which gives the bias's share of it. */
  flatLevel?: number;
}

// In this order, so that a dark-flat is a dark.
const TYPE_WORDS: [FrameType, RegExp][] = [
  ['dark', /dark/i],
  ['bias', /bias|zero|offset/i],
  ['flat', /flat/i],
  ['light', /light|object|science/i],
];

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

const IN_MILLISECONDS = /[[(]ms(ec)?[\])]|(^|\bin )(ms|msec|milliseconds?)\b/i;

const readStatedExposure = (cards: HeaderCard[]): number | null => {
  const inSeconds = cards.map((card) =>
    card.key.startsWith('EXP') && IN_MILLISECONDS.test(card.comment)
      ? { ...card, value: String((parseNumber(card.value) ?? NaN) / 1000) }
      : card,
  );
  return findNumber(inSeconds, ...KEYWORDS.exposure);
};

/** A SharpCap live stack states its total as the exposure, and one frame's in SUBEXP. */
const readExposure = (
  cards: HeaderCard[],
): { exposureSec: number | null; liveCount: number | null } => {
  const stated = readStatedExposure(cards);
  const each = findNumber(cards, 'SUBEXP');
  const count = stated && each ? Math.round(stated / each) : 0;
  return count > 1 && Number.isSafeInteger(count)
    ? { exposureSec: each, liveCount: count }
    : { exposureSec: stated, liveCount: null };
};

const readBinning = (text: string): number | null =>
  parseNumber(text.replace(/[*x].*/i, ''));

const readType = (value: string): FrameType | undefined =>
  TYPE_WORDS.find(([, words]) => words.test(value))?.[0];

const readRowOrder = (cards: HeaderCard[]): FrameInfo['rowOrder'] => {
  const stated = findText(cards, 'ROWORDER')?.toLowerCase();
  return stated === 'top-down' || stated === 'bottom-up' ? stated : null;
};

const isXTrans = (cards: HeaderCard[]): boolean =>
  /^[RGB]{36}$/i.test(findText(cards, ...KEYWORDS.pattern) ?? '');

const readPattern = (
  cards: HeaderCard[],
  height: number,
): BayerPattern | null => {
  const stated = findValue(cards, KEYWORDS.pattern, (value) =>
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

// ASTAP also counts the frames that a file was calibrated with, and writes 0 for none.
const readAstapCount = (cards: HeaderCard[]): number | null => {
  const isCalibrated = /[DF]/i.test(findText(cards, 'CALSTAT') ?? '');
  const type =
    findValue(cards, KEYWORDS.type, readType) ??
    (isCalibrated ? 'light' : null);
  const keys = type ? [ASTAP_COUNTS[type]] : Object.values(ASTAP_COUNTS);
  return findValue(cards, keys, (value) => parseNumber(value) || null);
};

const readCombinedCount = (cards: HeaderCard[]): number | null => {
  // PixInsight records the count only in its history.
  const integrated = cards
    .map(({ value }) =>
      /ImageIntegration\.numberOfImages:\s*(\d{1,9})/.exec(value),
    )
    .find(Boolean);
  return (
    findNumber(cards, ...KEYWORDS.frameCount) ??
    (integrated ? Number(integrated[1]) : readAstapCount(cards))
  );
};

const readBiasRemoved = (cards: HeaderCard[]): boolean => {
  // The bias leaves a light or a flat with its dark.
  const steps =
    findValue(cards, KEYWORDS.type, readType) === 'dark' ? /B/i : /[BD]/i;
  return (
    cards.some(({ key, value }) => key === 'SUBBIAS' && value !== 'F') ||
    steps.test(findText(cards, 'CALSTAT') ?? '')
  );
};

// A Seestar takes its own dark off each light. Newer ones name only their sensor in INSTRUME.
const readSelfCalibrated = (cards: HeaderCard[]): boolean =>
  KEYWORDS.device.some((key) => /seestar/i.test(findText(cards, key) ?? ''));

const readHeldBias = (
  cards: HeaderCard[],
): Pick<FrameInfo, 'builtWithoutBias' | 'flatLevel'> => {
  const holds =
    !readBiasRemoved(cards) &&
    cards.some(
      ({ key, value }) => key === 'HISTORY' && value === NO_BIAS.history,
    );
  const level = findNumber(cards, NO_BIAS.levelKey) ?? 0;
  return {
    builtWithoutBias: holds || undefined,
    flatLevel: holds && level > 0 ? level : undefined,
  };
};

const colourOf = (
  channels: number,
  pattern: BayerPattern | null,
): Pick<FrameInfo, 'bayerPattern' | 'colourFormat'> =>
  channels === 3
    ? { bayerPattern: null, colourFormat: 'rgb' }
    : { bayerPattern: pattern, colourFormat: pattern ? 'bayer' : 'mono' };

export const describeFrame = (
  header: HeaderCard[],
  shape: FrameShape,
  bitpix: Bitpix,
  fileName = '',
): FrameInfo => {
  const isBare =
    findText(header, ...KEYWORDS.type) === null &&
    readStatedExposure(header) === null;
  const cards = isBare ? [...header, ...cardsInName(fileName)] : header;
  const { exposureSec, liveCount } = readExposure(cards);
  return {
    ...shape,
    bitpix,
    bzero: readScaling(cards, 'BZERO') ?? 0,
    bscale: readScaling(cards, 'BSCALE') ?? 1,
    exposureSec,
    gain: findValue(cards, KEYWORDS.gain, readSetting),
    offset: findValue(cards, KEYWORDS.offset, readSetting),
    binning: findValue(cards, KEYWORDS.binning, readBinning),
    readoutMode: findText(cards, 'READOUTM'),
    ccdTempC: findValue(cards, KEYWORDS.temperature, readTemperature),
    filter: findText(cards, ...KEYWORDS.filter),
    target: findText(cards, 'OBJECT'),
    camera: findText(cards, 'INSTRUME'),
    dateObs: findText(cards, 'DATE-OBS'),
    ...colourOf(shape.channels, readPattern(cards, shape.height)),
    xTrans: shape.channels === 1 && isXTrans(cards),
    imageType: findValue(cards, KEYWORDS.type, readType),
    rowOrder: readRowOrder(cards),
    combinedCount: readCombinedCount(cards) ?? liveCount,
    biasRemoved: readBiasRemoved(cards),
    selfCalibrated: readSelfCalibrated(cards) || undefined,
    ...readHeldBias(cards),
  };
};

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
  const [, day, time = '12:00', seconds = '0'] =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d(?:\.\d+)?))?)?/.exec(
      dateObs ?? '',
    ) ?? [];
  const parsed = Date.parse(`${day}T${time}Z`);
  return Number.isNaN(parsed)
    ? null
    : parsed + Math.round(1000 * Number(seconds));
};

/** A frame whose header names no type is taken for a light. */
export const isLight = ({ imageType }: FrameInfo): boolean =>
  (imageType ?? 'light') === 'light';
