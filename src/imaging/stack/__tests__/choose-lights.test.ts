import { say } from '@testing/lights';

import { makeCard } from '@/fits/cards';
import { describeFrame } from '@/fits/frame-info';
import { chooseLights } from '@/imaging/stack/choose-lights';
import { withMosaics } from '@/imaging/stack/mosaics';

const light = (width, cards = {}, patternByHand = null) => ({
  info: describeFrame(
    Object.entries(cards).map(([key, value]) => makeCard(key, value)),
    { width, height: 20, channels: 1 },
    16,
  ),
  patternByHand,
});
const RGGB = { BAYERPAT: 'RGGB' };

const check = (lights) => {
  const { blocker, usable, skipped } = chooseLights(withMosaics(lights));
  return blocker
    ? say(blocker.phrase)
    : {
        usable,
        skipped: skipped.map(({ index, reason }) => [index, say(reason)]),
      };
};

test('Start needs two lights of one size', () => {
  expect(check([])).toBe('Include at least 2 lights');
  expect(check([light(30)])).toBe('Include at least 2 lights');
  expect(check([light(30), light(40)])).toContain(
    'Size mismatch: 40×20, the reference is 30×20',
  );
});

test('the largest group is stacked, and the earliest of two as large', () => {
  const usableOf = (widths) =>
    check(widths.map((width) => light(width))).usable;
  expect(usableOf([30, 40, 40, 40, 30])).toEqual([1, 2, 3]);
  expect(usableOf([30, 40, 40, 30])).toEqual([0, 3]);
});

test('a short test shot is stacked, and is not the reference', () => {
  const usableOf = (seconds) =>
    check(seconds.map((EXPTIME) => light(30, { EXPTIME }))).usable;
  expect(usableOf([5, 14, 60, 60, 60])).toEqual([2, 0, 1, 3, 4]);
  expect(usableOf([5, 15, 60, 60, 60])).toEqual([1, 0, 2, 3, 4]);
});

test('any mosaic fits another, and so does an unstated one unless its camera differs', () => {
  expect(
    check([
      light(30, { ...RGGB, INSTRUME: 'MC', ROWORDER: 'TOP-DOWN' }),
      light(30, { BAYERPAT: 'GRBG' }),
      light(30),
      light(30, { INSTRUME: 'MM' }),
      light(30, { ...RGGB, ROWORDER: 'BOTTOM-UP' }),
    ]),
  ).toEqual({
    usable: [0, 1, 2, 4],
    skipped: [[3, 'Colour mismatch: mono, the reference is RGGB']],
  });
});

test('a pattern set by hand on the reference outranks every header', () => {
  expect(
    check([light(30, {}, 'BGGR'), light(30, RGGB), light(30)]).usable,
  ).toEqual([0, 1, 2]);
});

test('more lights than the limit are refused', () => {
  expect(check(Array(1000).fill(light(30))).usable).toHaveLength(1000);
  expect(check(Array(1001).fill(light(30)))).toBe(
    'Too many frames: 1001. The limit is 1000 a job',
  );
});
