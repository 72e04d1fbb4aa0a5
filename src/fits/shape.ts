import type { HeaderCard } from './cards';
import { findNumber } from './cards';
import { Fault } from './fault';
import { LIMITS } from './limits';

export const BITPIX_VALUES = [8, 16, 32, -32, -64] as const;
export type Bitpix = (typeof BITPIX_VALUES)[number];

export interface FrameShape {
  width: number;
  height: number;
  channels: 1 | 3;
}

export const sameSize = (a: FrameShape, b: FrameShape): boolean =>
  a.width === b.width && a.height === b.height && a.channels === b.channels;

export const badCard = (key: string): Fault =>
  new Fault('unsupported', { key: 'faults.badCard', values: { card: key } });

const readCount = (
  cards: HeaderCard[],
  key: string,
  most = Infinity,
): number => {
  const count = findNumber(cards, key);
  if (count === null || !Number.isInteger(count) || count < 0 || count > most)
    throw badCard(key);
  return count;
};

export const readAxes = (cards: HeaderCard[]): number[] =>
  Array.from({ length: readCount(cards, 'NAXIS', 999) }, (_, axis) =>
    readCount(cards, `NAXIS${axis + 1}`),
  );

export const holdsData = (axes: number[]): boolean =>
  axes.length > 0 && !axes.includes(0);

export const readBitpix = (cards: HeaderCard[]): Bitpix => {
  const stated = findNumber(cards, 'BITPIX');
  if (stated === null) throw badCard('BITPIX');
  const bitpix = BITPIX_VALUES.find((value) => value === stated);
  if (bitpix) return bitpix;
  throw new Fault('unsupported', {
    key: 'faults.bitpix',
    values: { bitpix: stated },
  });
};

export const shapeOf = (axes: number[]): FrameShape => {
  const [width = 0, height, channels = 1, ...further] = axes;
  const size = axes.join('×');
  if (height === undefined)
    throw new Fault('unsupported', { key: 'faults.oneAxis' });
  if (
    (channels !== 1 && channels !== 3) ||
    further.some((length) => length !== 1)
  ) {
    throw new Fault('unsupported', { key: 'faults.cube', values: { size } });
  }
  const { megapixels, side } = LIMITS;
  if (width * height > megapixels * 1e6 || Math.max(width, height) > side) {
    throw new Fault('too-large', {
      key: 'faults.largeFrame',
      values: { size, megapixels, side },
    });
  }
  return { width, height, channels };
};
