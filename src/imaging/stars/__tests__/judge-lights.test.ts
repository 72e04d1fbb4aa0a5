import { say } from '@testing/lights';
import { lightFile, starField } from '@testing/star-frames';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { judgeLights } from '@/imaging/stars/judge-lights';
import { measureLight } from '@/imaging/stars/measure-light';

const STARS = starField(1);
const { between } = createRandom(1);

const measured = async (options = {}, stars = STARS) => {
  const placement = { dx: between(-12, 12), dy: between(-12, 12) };
  const frame = await inspectFrame(lightFile(stars, { placement, ...options }));
  return { info: frame.info, ...(await measureLight(frame, createJob())) };
};

const several = (count, options = () => ({}), stars = STARS) =>
  Promise.all(
    Array.from({ length: count }, (_, n) => measured(options(n), stars)),
  );

const kindsOf = (lights) => judgeLights(lights).map((each) => each?.kind);
const allGood = (count) => Array(count).fill('good');

let night;
beforeAll(async () => {
  night = await several(5);
});

test.each([
  ['soft', { sigma: 2.4 }, /Radius 2\.\d+ px, the night’s 1\.5/],
  ['trailed', { trail: 10 }, /^Trailed: Elongation 2\.\d,/],
  ['trailed', { trail: 24 }, /Elongation [56](\.\d)?,/],
  ['brightSky', { sky: 2800 }, /(3|2\.9|3\.1) times the night’s noise/],
  ['cloud', { clear: () => 0 }, /0 stars, the night’s \d+/],
  ['cloud', { clear: () => 0.5 }, /fade to (4[7-9]|5\d)%/],
  ['cloud', { clear: (x) => (x < 200 ? 0.3 : 1) }, /fade/],
  ['cloud', { clear: (x, y) => (y < 150 ? 0 : 1) }, /fade/],
])('a first light that is %s is named: %j', async (kind, options, figures) => {
  const lights = [await measured(options), ...night];
  expect(kindsOf(lights)).toEqual([kind, ...allGood(5)]);
  expect(say(judgeLights(lights)[0].reason)).toMatch(figures);
});

test.each([
  [{ hfr: 2.9 }, 'good'],
  [{ hfr: 3.1 }, 'soft'],
  [{ elongation: 1.55, hfr: 2.1 }, 'good'],
  [{ elongation: 1.65, hfr: 2.1 }, 'trailed'],
  [{ elongation: 2.05, hfr: 2.1 }, 'good', { elongation: 1.5 }],
  [{ elongation: 2.15, hfr: 2.1 }, 'trailed', { elongation: 1.5 }],
  [{ noise: 19 }, 'good'],
  [{ noise: 21 }, 'brightSky'],
  [{ count: 26 }, 'good'],
  [{ count: 24 }, 'cloud'],
  [{}, undefined, { count: 15 }],
])('%j is %s, in a night of still lights', (own, kind, usual = {}) => {
  const { info, figures } = night[0];
  const plain = { hfr: 2, elongation: 1, noise: 10, count: 100, ...usual };
  const lights = [{}, {}, {}, own].map((each) => ({
    info,
    figures: { ...figures, ...plain, ...each },
  }));
  expect(kindsOf(lights)[3]).toBe(kind);
});

test.each([
  [0.7, 'good'],
  [0.6, 'cloud'],
])('stars at %d of their flux are %s, five hours on', async (share, kind) => {
  const at = (hour) => ({ 'DATE-OBS': `2026-03-01T${hour}:00:00` });
  const early = await several(3, () => ({ cards: at(18) }));
  const late = await measured({ cards: at(23), clear: () => share });
  expect(kindsOf([...early, late])[3]).toBe(kind);
});

test('an ordinary night keeps every light as it turns', async () => {
  const lights = await several(12, (n) => {
    const share = between(0.8, 1);
    return {
      placement: { dx: 3 * n, dy: -n, angle: 11 * n },
      sigma: between(1.3, 1.7),
      trail: n % 3,
      sky: 300 + 50 * n,
      clear: () => share,
    };
  });
  expect(kindsOf(lights)).toEqual(allGood(12));
});

test('patchy cloud is found after a meridian flip', async () => {
  const flipped = await several(2, (n) => ({
    placement: { angle: 180.2 },
    clear: (x) => (n > 0 && x > 260 ? 0.4 : 1),
  }));
  expect(kindsOf([...night, ...flipped])).toEqual([...allGood(6), 'cloud']);
});

test('where the bright stars are clipped, haze is found and better seeing is no cloud', async () => {
  const deep = [...starField(2, 100, 1e6), ...starField(3, 250, 1200)];
  const lights = await several(
    6,
    (n) => ({ sigma: n === 4 ? 1.1 : 1.5, clear: () => (n === 5 ? 0.5 : 1) }),
    deep,
  );
  expect(kindsOf(lights)).toEqual([...allGood(5), 'cloud']);
});

test('lights are judged by the clear ones, even where most are overcast', async () => {
  const overcast = await several(4, () => ({ clear: () => 0 }));
  expect(kindsOf([...overcast, ...night.slice(0, 3)])).toEqual([
    ...Array(4).fill('cloud'),
    ...allGood(3),
  ]);
});

test('a longer exposure is not bright, nor a shorter one clouded, but either can be trailed', async () => {
  const exposed = (times, more = {}) =>
    measured({
      cards: { EXPTIME: 60 * times },
      sky: 300 * times,
      clear: () => times,
      ...more,
    });
  const others = [
    await exposed(6),
    await exposed(0.25),
    await exposed(6, { trail: 10 }),
    await exposed(6, { clear: () => 3 }),
  ];
  expect(kindsOf([...night, ...others])).toEqual([
    ...allGood(7),
    'trailed',
    'cloud',
  ]);
});

test.each([
  ['filter', { FILTER: 'Ha' }],
  ['named target', { OBJECT: 'M 27' }],
  ['night', { 'DATE-OBS': '2026-03-02T21:00:00' }],
])('lights of another %s are judged apart', async (_, other) => {
  const cards = {
    FILTER: 'L',
    OBJECT: 'M 1',
    'DATE-OBS': '2026-03-01T23:00:00',
  };
  const lights = [
    ...(await several(4, () => ({ cards }))),
    ...(await several(3, () => ({
      cards: { ...cards, ...other },
      sigma: 2.2,
      clear: () => 0.5,
    }))),
  ];
  expect(kindsOf(lights)).toEqual(allGood(7));
});

test('a poorer field is judged apart, though no header names it', async () => {
  const poor = await several(
    4,
    (n) => ({ clear: () => (n === 2 ? 0.4 : 1) }),
    starField(51, 20, 1000),
  );
  expect(kindsOf([...night, ...poor])).toEqual([
    ...allGood(7),
    'cloud',
    'good',
  ]);
});

test('there is no verdict on two lights, an unmeasured one or a dark', async () => {
  expect(judgeLights(night.slice(0, 2))).toEqual([null, null]);
  const dark = await measured({ cards: { IMAGETYP: 'Dark' } }, []);
  const waiting = { info: night[0].info, figures: null };
  expect(judgeLights([dark, waiting, ...night]).slice(0, 2)).toEqual([
    null,
    null,
  ]);
});

test('of three lights, a soft first one is named', async () => {
  const lights = [await measured({ sigma: 3.2 }), ...night.slice(0, 2)];
  expect(kindsOf(lights)).toEqual(['soft', 'good', 'good']);
});

test('stars that step aside among many soft hot clumps are not behind cloud', async () => {
  const kinds = [];
  for (const seed of [1, 2, 3, 4]) {
    const [clumps, stars] = [starField(seed + 20, 60), starField(seed, 30)];
    const lights = [];
    for (const step of [0, 0, 0, 0, 9]) {
      const moved = stars.map((star) => ({ ...star, x: star.x + step }));
      lights.push(await measured({ placement: {} }, [...clumps, ...moved]));
    }
    kinds.push(...kindsOf(lights));
  }
  expect(kinds).toEqual(allGood(20));
});
