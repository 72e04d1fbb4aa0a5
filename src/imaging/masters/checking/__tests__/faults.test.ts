import { times } from '@testing/calibration-sets';
import { say } from '@testing/lights';
import { MemoryFile } from '@testing/memory-file';
import { review } from '@testing/review';
import { createRig } from '@testing/spoiled-sets';

import { isKeptByDefault } from '@/imaging/masters/checking/verdict';
import { createSky, renderSky } from '@/imaging/simulation/sky';

const SEEDS = [1, 2];
const SIZE = { width: 288, height: 192 };
const UNTYPED = { IMAGETYP: null };
const UNIT = { bitpix: -32, alter: (value) => value / 65535 };

/** Such as "5 good, 3 leak". A note counts as good. */
const runsOf = (verdicts) => {
  const runs = [];
  for (const verdict of verdicts) {
    const finding = isKeptByDefault(verdict) ? 'good' : verdict.finding;
    if (runs.at(-1)?.[1] === finding) runs.at(-1)[0]++;
    else runs.push([1, finding]);
  }
  return runs.map((run) => run.join(' ')).join(', ');
};

const stars = ({ sensor }, seed) =>
  renderSky(
    sensor,
    createSky(sensor, { seed, stars: 30, background: [0, 0, 0] }),
  );
const inCorner = (share) => (value, x, y) =>
  value * (1 + share * Math.exp(-4 * Math.hypot(x, y)));
const warming = (n) => 8 * (1 - Math.exp(-n / 4)) - 10;

/** Each makes a set from a rig and its seed. */
const holds = (type, sets) =>
  test.each(sets)('%s', async (_, expected, shoot) => {
    const wrong = [];
    for (const seed of SEEDS) {
      const rig = createRig(seed, SIZE);
      const files = shoot(rig, seed);
      for (const bias of type === 'flat' ? [null, rig.bias()] : [null]) {
        const runs = runsOf((await review(type, files, bias)).verdicts);
        if (!RegExp(`^${expected}$`).test(runs)) wrong.push(`${seed}: ${runs}`);
      }
    }
    expect(wrong).toEqual([]);
  });

describe('spoiled darks', () =>
  holds('dark', [
    [
      'a leak that grows',
      '[56] good, 1[45] leak',
      ({ dark, leak }) =>
        times(20, (n) => dark({ alter: leak(6 * Math.max(0, n - 4)) })),
    ],
    [
      'a leak in most',
      '12 leak, 8 good',
      ({ dark, leak }) =>
        times(20, (n) => dark({ alter: leak(n < 12 ? 25 : 0) })),
    ],
    [
      'a leak in all but three',
      '3 good, 9 leak',
      ({ dark, leak, random }) =>
        times(12, (n) =>
          dark({ alter: leak(n < 3 ? 0 : random.between(25, 200)) }),
        ),
    ],
    [
      'a leak in one of three',
      '2 good, 1 leak',
      ({ dark, leak }) =>
        times(3, (n) => dark({ alter: leak(n < 2 ? 0 : 15) })),
    ],
    [
      'a leak along one edge, which is no band',
      '4 good, 6 leak',
      ({ dark }) =>
        times(10, (n) =>
          dark({ alter: (value, x, y) => value + (n < 4 ? 0 : 30 * y ** 3) }),
        ),
    ],
    [
      'a gradient in most',
      '4 good, 6 leak',
      ({ dark }) =>
        times(10, (n) =>
          dark({ alter: (value, x) => value + (n < 4 ? 0 : 20 * x) }),
        ),
    ],
    [
      'a leak while the camera warms',
      '6 good, 6 leak',
      ({ dark, leak }) =>
        times(12, (n) =>
          dark({ tempC: warming(n), alter: leak(n < 6 ? 0 : 60) }),
        ),
    ],
    [
      'faint light all over most',
      '4 good, 6 level',
      ({ dark, everywhere }) =>
        times(10, (n) => dark({ light: everywhere(n < 4 ? 0 : 30) })),
    ],
    [
      'untyped lights that outnumber them',
      '6 level, 4 good',
      ({ dark, light }) =>
        times(10, (n) => (n < 6 ? light : dark)({ cards: UNTYPED })),
    ],
    [
      'stars under a black sky',
      '6 good, 2 stars',
      (rig, seed) =>
        times(8, (n) => rig.dark(n < 6 ? {} : { light: stars(rig, seed) })),
    ],
    [
      'stars in all',
      '4 stars',
      (rig, seed) => times(4, () => rig.dark({ light: stars(rig, seed) })),
    ],
    [
      'two downloads that failed',
      '2 level, 8 good',
      ({ dark }) => times(10, (n) => dark(n < 2 ? { alter: () => 0 } : {})),
    ],
    [
      'two downloads that broke off',
      '6 good, 2 level',
      ({ dark }) =>
        times(8, (n) =>
          dark({ alter: (value, x, y) => (n > 5 && y > n / 10 ? 0 : value) }),
        ),
    ],
    [
      'three that were read out unexposed',
      '3 level, 9 good',
      ({ dark, bias, sensor }) => {
        sensor.darkCurrent.forEach((_, i) => (sensor.darkCurrent[i] += 1));
        const cards = { IMAGETYP: null, EXPTIME: null };
        return times(12, (n) => (n < 3 ? bias : dark)({ cards }));
      },
    ],
    [
      'broad bands',
      '1 bands, 5 good',
      ({ dark }) =>
        times(6, (n) =>
          dark({
            alter: (value, x, y) => value + (n ? 0 : 12 * Math.sin(20 * y)),
          }),
        ),
    ],
    [
      'fine bands',
      '1 bands, 5 good',
      ({ dark, rowNoise }) =>
        times(6, (n) => dark({ alter: rowNoise(n ? 0 : 10) })),
    ],
    [
      'upright bands',
      '1 bands, 5 good',
      ({ dark }) =>
        times(6, (n) =>
          dark({
            alter: (value, x) => value + (n ? 0 : 12 * Math.sin(20 * x)),
          }),
        ),
    ],
    [
      'a master that says only COMBINED = T',
      '1 combined, 4 good',
      ({ dark }) => times(5, (n) => dark({ cards: { COMBINED: n === 0 } })),
    ],
    [
      'frames stored from 0 to 1',
      '3 units, 3 good',
      ({ dark }) => times(6, (n) => dark(n < 3 ? UNIT : {})),
    ],
  ]));

describe('good darks', () =>
  holds('dark', [
    [
      'struck by cosmic rays',
      '4 good',
      ({ dark, sensor, everywhere, random }) =>
        times(4, () => {
          const light = everywhere(0);
          times(12, () => {
            const [x, y] = [sensor.width, sensor.height].map((side) =>
              Math.floor(random.between(10, side - 10)),
            );
            times(
              14,
              (n) =>
                (light[(y + (n & 1)) * sensor.width + x + (n >> 1)] =
                  random.between(200, 700)),
            );
          });
          return dark({ light });
        }),
    ],
    [
      'whose cosmic rays are as wide as stars',
      '4 good',
      ({ dark, sensor: { width, height }, everywhere, random: { between } }) =>
        times(4, () => {
          const light = everywhere(0);
          times(40, () => {
            const [x, y] = [between(15, width - 15), between(15, height - 15)];
            const [length, angle] = [between(0.5, 3) ** 2, between(0, 7)];
            times(21 * 21, (n) => {
              const u = Math.floor(x) - 10 + (n % 21);
              const v = Math.floor(y) - 10 + Math.floor(n / 21);
              const along =
                (u - x) * Math.cos(angle) + (v - y) * Math.sin(angle);
              const squared =
                (u - x) ** 2 +
                (v - y) ** 2 -
                along ** 2 +
                Math.max(0, Math.abs(along) - length / 2) ** 2;
              light[v * width + u] += 600 * Math.exp(-squared / 1.3);
            });
          });
          return dark({ light });
        }),
    ],
    [
      'whose glow settles',
      '16 good',
      ({ dark }) =>
        times(16, (n) =>
          dark({
            alter: (value, x, y) =>
              value +
              600 *
                (1 - 0.2 * Math.exp(-n / 2)) *
                Math.exp(-12 * Math.hypot(1 - x, y - 0.3)),
          }),
        ),
    ],
    ['with amp glow', '8 good', ({ dark }) => times(8, () => dark())],
    [
      'of a camera that warms and settles',
      '16 good',
      ({ dark }) =>
        times(16, (n) =>
          dark({ tempC: warming(n), cards: { 'CCD-TEMP': null } }),
        ),
    ],
    [
      'of a cooler that is still settling',
      '12 good',
      ({ dark }) =>
        times(12, (n) => dark({ tempC: Math.max(-10, -4 - 2 * n) })),
    ],
    [
      'in 8 bits, warming',
      '8 good',
      ({ dark, inEightBits }) =>
        times(8, (n) =>
          dark({ tempC: warming(n), bitpix: 8, alter: inEightBits }),
        ),
    ],
    [
      'all stored from 0 to 1',
      '5 good',
      ({ dark }) => times(5, () => dark(UNIT)),
    ],
    [
      'with clumps of hot pixels',
      '5 good',
      ({ dark, sensor, random }) => {
        times(40, () => {
          const first = Math.floor(
            random.between(0, sensor.darkCurrent.length - 3 * sensor.width),
          );
          times(
            9,
            (n) =>
              (sensor.darkCurrent[
                first + (n % 3) + sensor.width * Math.floor(n / 3)
              ] += Math.exp(random.between(0, 5))),
          );
        });
        return times(5, () => dark());
      },
    ],
  ]));

describe('bias frames', () =>
  holds('bias', [
    [
      'with a 60 s frame that says it is one',
      '5 good, 1 exposure',
      ({ bias }) =>
        times(6, (n) => bias({ cards: { EXPTIME: n < 5 ? 0.001 : 60 } })),
    ],
    [
      'with a cold dark that has no exposure card',
      '5 good, 1 hotPixels',
      ({ bias }) =>
        times(6, (n) =>
          bias({ exposureSec: n < 5 ? 0 : 10, cards: { EXPTIME: null } }),
        ),
    ],
    [
      'of an offset that drifts',
      '12 good',
      ({ bias }) => times(12, (n) => bias({ biasLevel: 500 + 2 * n })),
    ],
    [
      'with banding that stays put',
      '6 good',
      ({ bias, rowNoise }) => {
        const alter = rowNoise(8);
        return times(6, () => bias({ alter }));
      },
    ],
    [
      'with row noise in every frame',
      '12 good',
      ({ bias, rowNoise }) => times(12, () => bias({ alter: rowNoise(4) })),
    ],
    [
      'with a ramp that comes and goes',
      '12 good',
      ({ bias, random }) =>
        times(12, () => {
          const ramp = random.between(-4, 4);
          return bias({ alter: (value, x, y) => value + ramp * (y - 0.5) });
        }),
    ],
  ]));

describe('spoiled flats', () =>
  holds('flat', [
    [
      'dew that grows',
      '[678] good, 1[234] uneven',
      ({ flat, dew }) =>
        times(20, (n) => flat({ alter: dew(0.01 * Math.max(0, n - 5)) })),
    ],
    [
      'dew, listed last shot first',
      '7 uneven, 5 good',
      ({ flat, dew }) =>
        times(12, (n) =>
          flat({
            alter: dew(n < 7 ? 0.05 : 0),
            cards: { 'DATE-OBS': `2026-10-12T22:00:${50 - n}` },
          }),
        ),
    ],
    [
      'dew in fading twilight',
      '[4-6] good, [6-8] uneven',
      ({ flat, dew }) =>
        times(12, (n) =>
          flat({
            level: 35000 * 0.93 ** n,
            alter: dew(0.015 * Math.max(0, n - 4)),
          }),
        ),
    ],
    [
      'dew that falls at once, early',
      '3 good, 15 uneven',
      ({ flat, dew }) =>
        times(18, (n) => flat({ alter: dew(n < 3 ? 0 : 0.1) })),
    ],
    [
      'stray light in the first few',
      '4 uneven, 11 good',
      ({ flat }) =>
        times(15, (n) => flat({ alter: inCorner(n < 4 ? 0.12 : 0) })),
    ],
    [
      'a false start',
      '2 uneven, 8 good',
      ({ flat, dew }) =>
        times(10, (n) => flat({ alter: dew(n < 2 ? -0.05 : 0) })),
    ],
    [
      'a shutter whose shadow fades in the long ones',
      '[123] shutter, [567] good',
      ({ flat, dew }) =>
        [0.5, 1, 1.5, 2, 2.5, 3, 4, 5].map((exposureSec) =>
          flat({
            exposureSec,
            level: 8000 * exposureSec,
            alter: dew(-0.05 / exposureSec),
          }),
        ),
    ],
    [
      'stray light that fades',
      '[56] uneven, (9|10) good',
      ({ flat }) =>
        times(15, (n) => flat({ alter: inCorner(0.05 * Math.max(0, 6 - n)) })),
    ],
    [
      'stray light in all but the first few',
      '4 good, 11 uneven',
      ({ flat }) =>
        times(15, (n) => flat({ alter: inCorner(n < 4 ? 0 : 0.12) })),
    ],
    [
      'dew that clears',
      '[45] uneven, 1[01] good',
      ({ flat, dew }) =>
        times(15, (n) => flat({ alter: dew(0.02 * Math.max(0, 5 - n)) })),
    ],
    [
      'dew that clears late',
      '[89] uneven, [67] good',
      ({ flat, dew }) =>
        times(15, (n) => flat({ alter: dew(0.025 * Math.max(0, 9 - n)) })),
    ],
    [
      'dew that grows and then stays level',
      '[45] good, 1[56] uneven',
      ({ flat, dew }) =>
        times(20, (n) =>
          flat({ alter: dew(0.025 * Math.min(Math.max(0, n - 3), 4)) }),
        ),
    ],
    [
      'dew in a corner that grows and then stays level',
      '[45] good, 1[56] uneven',
      ({ flat }) =>
        times(20, (n) =>
          flat({ alter: inCorner(-0.05 * Math.min(Math.max(0, n - 3), 4)) }),
        ),
    ],
    [
      'dew all round the rim that grows and then stays level',
      '[45] good, 1[56] uneven',
      ({ flat, dew }) =>
        times(20, (n) => {
          const share = 0.025 * Math.min(Math.max(0, n - 3), 4);
          return flat({ level: 30000 * (1 - share), alter: dew(-share) });
        }),
    ],
    [
      'dew that stays and then clears',
      '[67] uneven, 1[34] good',
      ({ flat, dew }) =>
        times(20, (n) =>
          flat({ alter: dew(0.025 * Math.min(Math.max(0, 7 - n), 4)) }),
        ),
    ],
    [
      'flicker in all',
      '8 flicker',
      ({ flat, flicker }) => times(8, () => flat({ alter: flicker(0.03, 5) })),
    ],
    [
      'flicker in most',
      '3 good, 7 flicker',
      ({ flat, flicker }) =>
        times(10, (n) => flat({ alter: flicker(n < 3 ? 0 : 0.02, 23) })),
    ],
    [
      'slow flicker in one',
      '5 good, 1 flicker',
      ({ flat, flicker }) =>
        times(6, (n) => flat({ alter: flicker(n < 5 ? 0 : 0.03, 1.5) })),
    ],
    [
      'a soft full well',
      '4 saturated',
      ({ flat, wells }) =>
        times(4, () => flat({ level: 58000, alter: wells(50000, 0.02) })),
    ],
    [
      'a nearly even full well',
      '4 saturated',
      ({ flat, wells }) =>
        times(4, () => flat({ level: 46000, alter: wells(42000, 0.002) })),
    ],
    [
      'the cap on in most',
      '7 unlit, 3 good',
      ({ flat }) => times(10, (n) => flat({ level: n < 7 ? 0 : 30000 })),
    ],
    [
      'some stored from 0 to 1',
      '4 good, 2 units',
      ({ flat }) => times(6, (n) => flat(n < 4 ? {} : UNIT)),
    ],
    [
      "ASTAP's master",
      '1 combined, 4 good',
      ({ flat }) =>
        times(5, (n) =>
          flat(n ? {} : { cards: { FLAT_CNT: 20, CALSTAT: 'B' } }),
        ),
    ],
    [
      'a master with no count',
      '1 combined, 4 good',
      ({ flat }) =>
        times(5, (n) => flat(n ? {} : { cards: { IMAGETYP: 'Master Flat' } })),
    ],
    [
      'calibrated copies',
      '4 calibrated, 4 good',
      ({ flat }) =>
        times(8, (n) =>
          flat(n < 4 ? { biasLevel: 0, cards: { CALSTAT: 'B' } } : {}),
        ),
    ],
    [
      'two filters with no card',
      '5 good, 4 dust',
      ({ flat }, seed) => {
        const other = createRig(seed + 100, SIZE);
        return times(9, (n) =>
          (n < 5 ? flat : other.flat)({ cards: { FILTER: null } }),
        );
      },
    ],
  ]));

describe('good flats', () =>
  holds('flat', [
    [
      'from twilight whose gradient turns',
      '12 good',
      ({ flat, tilt }) =>
        times(12, (n) =>
          flat({ level: 32000 * 0.95 ** n, alter: tilt(0.008 * n - 0.04) }),
        ),
    ],
    [
      'from twilight with stars',
      '10 good',
      ({ skyFlat }) => times(10, (n) => skyFlat(40000 * 0.85 ** n, 1.03 ** n)),
    ],
    [
      'from a DSLR at twilight',
      '10 good',
      ({ flat }) =>
        times(10, (n) =>
          flat({ level: 10000 * 0.87 ** n, cards: { ISO: 400, FILTER: null } }),
        ),
    ],
    [
      'of a sensor whose rim is grainy',
      '3 good',
      ({ flat, random, sensor: { response, width, height } }) => {
        response.forEach((_, i) => {
          const out = Math.hypot(
            (i % width) / width - 0.5,
            i / width / height - 0.5,
          );
          response[i] *= 1 + 0.06 * out ** 2 * random.normal();
        });
        return [31000, 35000, 38000].map((level) => flat({ level }));
      },
    ],
    [
      'that are bright',
      '4 good',
      ({ flat }) => times(4, () => flat({ level: 60000 })),
    ],
    [
      'that are dim',
      '6 good',
      ({ flat }) =>
        times(6, () => flat({ level: 400, cards: { FILTER: null } })),
    ],
    [
      'all stored from 0 to 1',
      '5 good',
      ({ flat }) => times(5, () => flat(UNIT)),
    ],
    [
      'with a fully lit centre',
      '4 good',
      ({ flat, sensor }) => {
        sensor.response.forEach((_, i) => {
          const out = Math.hypot(
            (i % sensor.width) / sensor.width - 0.5,
            i / sensor.width / sensor.height - 0.5,
          );
          sensor.response[i] = Math.min(1, 1.4 - out);
        });
        return times(4, () => flat({ level: 45000 }));
      },
    ],
    [
      "with a prism's shadow",
      '5 good',
      ({ flat }) =>
        times(5, () =>
          flat({
            alter: (value, x, y) =>
              500 + (value - 500) * (y > 0.9 && x > 0.3 ? 0.6 : 1),
          }),
        ),
    ],
  ]));

test('bands that stay put get a note, as they may be the sensor’s', async () => {
  const { flat, flicker } = createRig(1, SIZE);
  const { verdicts } = await review(
    'flat',
    times(4, () => flat({ alter: flicker(0.03, 6, 0) })),
  );
  expect(verdicts.map(({ finding }) => finding)).toEqual(
    Array(4).fill('fixedBands'),
  );
});

test('signed flats are told that they need a bias, and are good with one', async () => {
  const { flat, bias } = createRig(1, SIZE);
  const signed = { bitpix: -32, alter: (value) => value - 32768 };
  const files = times(3, () => flat(signed));
  const [first] = (await review('flat', files)).verdicts;
  expect(say(first.reason)).toMatch(/until a bias is subtracted/);
  expect(runsOf((await review('flat', files, bias(signed))).verdicts)).toBe(
    '3 good',
  );
});

test.each([
  'b_1 copy.fits',
  'Copy of b_1.fits',
  'b_1 (2).fit',
  'b_1 - 副本.fits',
])('%s is the duplicate, though it is listed first', async (name) => {
  const { bias } = createRig(1, SIZE);
  const files = times(3, (n) => bias({ name: `b_${n + 1}.fits` }));
  const { verdicts } = await review('bias', [
    new MemoryFile(name, files[0].bytes),
    ...files,
  ]);
  expect(runsOf(verdicts)).toBe('1 twice, 3 good');
  expect(say(verdicts[0].reason)).toMatch(/duplicate of b_1.fits$/);
});
