import type { HeaderCard } from './cards';
import { makeCard } from './cards';
import { KEYWORDS } from './keywords';
import type { Bitpix, FrameShape } from './shape';

// True only of the file that they came from.
const STORAGE_KEY =
  /^(SIMPLE|BITPIX|NAXIS\d*|EXTEND|PCOUNT|GCOUNT|GROUPS|BZERO|BSCALE|BLANK|CHECKSUM|DATASUM|DATAMIN|DATAMAX)$/;
const BAYER_OFFSETS = ['XBAYROFF', 'YBAYROFF', 'BAYOFFX', 'BAYOFFY'];

/** The cards that open every primary header. */
export const structureCards = (
  { width, height, channels }: FrameShape,
  bitpix: Bitpix,
): HeaderCard[] => {
  const axes = channels === 1 ? [width, height] : [width, height, channels];
  return [
    makeCard('SIMPLE', true),
    makeCard('BITPIX', bitpix),
    makeCard('NAXIS', axes.length),
    ...axes.map((length, axis) => makeCard(`NAXIS${axis + 1}`, length)),
  ];
};

/** How many frames were combined, and how. Only sigma-clip has a κ. */
export const combineCards = (
  frames: number,
  method: string,
  kappa: number,
): HeaderCard[] => [
  makeCard('NCOMBINE', frames, 'frames combined'),
  makeCard('STACKMTH', method, 'combine method'),
  ...(method === 'sigma' ? [makeCard('KAPPA', kappa, 'clip limit')] : []),
];

export const withoutCards = (
  cards: readonly HeaderCard[],
  keys: readonly string[],
): HeaderCard[] => cards.filter(({ key }) => !keys.includes(key));

export const withoutBayerCards = (cards: readonly HeaderCard[]): HeaderCard[] =>
  withoutCards(cards, [...KEYWORDS.pattern, ...BAYER_OFFSETS]);

/** A reference frame's cards that stay true, each key once, then `added`, which replace their namesakes. */
export const inheritCards = (
  reference: readonly HeaderCard[],
  added: readonly HeaderCard[],
): HeaderCard[] => {
  const taken = new Set(added.map(({ key }) => key));
  // EPOCH is EQUINOX's old name, which fitsverify warns of.
  const modern = reference.some(({ key }) => key === 'EQUINOX')
    ? reference.filter(({ key }) => key !== 'EPOCH')
    : reference.map((card) =>
        card.key === 'EPOCH' ? { ...card, key: 'EQUINOX' } : card,
      );
  const kept = modern.filter(({ key, kind }) => {
    if (kind === 'commentary') return true;
    if (STORAGE_KEY.test(key) || taken.has(key)) return false;
    taken.add(key);
    return true;
  });
  return [...kept, ...added];
};
