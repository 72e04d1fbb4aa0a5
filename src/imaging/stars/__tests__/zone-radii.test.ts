import { memoryFits } from '@testing/frames';
import { drawLight, FIELD, starField } from '@testing/star-frames';

import { createJob } from '@/imaging/job';

import { measureLight } from '../measure-light';
import { isSoftZone, softSideOf, zonesAsShown } from '../zone-radii';

const HFR_PER_SIGMA = 1.1774;
const zonesOf = async (counts) =>
  (await measureLight(memoryFits(FIELD, counts), createJob())).figures.zones;

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a tilted sensor has each zone’s own radius: seed %d',
  async (seed) => {
    const stars = starField(seed, 130, 1500);
    const [sharp, soft] = [1.2, 2.4].map((sigma) =>
      drawLight(stars, { seed, sigma }),
    );
    const zones = await zonesOf(
      sharp.map((value, i) => (i % FIELD.width < 320 ? value : soft[i])),
    );
    for (const row of zones)
      row.forEach((radius, column) =>
        expect(
          Math.abs(radius / HFR_PER_SIGMA / (column < 2 ? 1.2 : 2.4) - 1),
        ).toBeLessThan(0.12),
      );
    expect(softSideOf(zones)).toBe('right');
    expect(softSideOf(await zonesOf(sharp))).toBeNull();
  },
);

test('a zone needs three stars', async () => {
  const starsAt = (left, top, count) =>
    Array.from({ length: count }, (_, n) => ({
      x: left + 35 * n,
      y: top + 20 * n,
      peak: 9000,
    }));
  const zones = await zonesOf(
    drawLight(
      [...starsAt(30, 30, 3), ...starsAt(360, 280, 2), ...starsAt(200, 150, 3)],
      { seed: 1 },
    ),
  );
  expect(zones.map((row) => row.map((radius) => radius !== null))).toEqual([
    [true, false, false],
    [false, true, false],
    [false, false, false],
  ]);
});

const softFirstRow = (radius) => [
  [radius, radius, null],
  [2, 2, 2],
  [2, 2, 2],
];

test.each([
  [false, false, 'top'],
  [true, false, 'bottom'],
  [false, true, 'right'],
  [true, true, 'left'],
])(
  'with bottom-up %s and turned %s, the first stored rows lie at the %s',
  (flipped, turned, side) =>
    expect(softSideOf(zonesAsShown(softFirstRow(3), flipped, turned))).toBe(
      side,
    ),
);

test('a side is soft at 1.5 times the one opposite, but not at 1.3, nor by one zone', () => {
  expect(
    [3, 2.6].map((radius) => isSoftZone(radius, softFirstRow(radius))),
  ).toEqual([true, false]);
  expect(softSideOf(softFirstRow(2.6))).toBeNull();
  expect(softSideOf([[null, 5, null], ...softFirstRow(2).slice(1)])).toBeNull();
});
