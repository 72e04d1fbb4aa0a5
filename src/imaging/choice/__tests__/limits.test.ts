import { times } from '@testing/calibration-sets';
import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';
import { dateOf } from '@testing/nights';

import { describeFrame } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';

import { createChecker } from '../check-pixels';
import { chooseMasters } from '../choose-masters';
import { holdFlatAgainst, skyOf } from '../flat-check';
import { groupLights } from '../groups';

const BARE = describeFrame([], { width: 60, height: 40, channels: 1 }, 16);
const info = (stated) => ({
  ...BARE,
  exposureSec: 60,
  ccdTempC: 0,
  dateObs: dateOf(0),
  ...stated,
});
const master = (type, key, stated = {}) => ({
  type,
  key,
  name: key,
  info: info(stated),
});

/** Chooses for one light, with each check answered by `find`. */
const settle = (masters, find, fitDark = true) => {
  const found = {};
  const asked = [];
  const request = {
    lights: [{ key: 'light', info: info() }],
    masters: [master('bias', 'bias'), ...masters],
    byHand: {},
    fitDark,
    findings: { light: found },
  };
  for (;;) {
    const { groups, wanted } = chooseMasters(request);
    if (wanted.length === 0) return { ...groups[0].picks, asked };
    for (const { key, master } of wanted) {
      const isBias = master.type === 'bias';
      found[key] = isBias ? level(null) : find(master);
      if (!isBias) asked.push(master.key);
    }
  }
};
const level = (strength) => ({ kind: 'level', tooBright: false, strength });
const darkAt = (strength, fitDark?) =>
  settle([master('dark', 'dark')], () => level(strength), fitDark).dark.taken;
const EVEN = {
  kind: 'flat',
  roughness: 0.5,
  doubt: 0.02,
  rawBow: 0,
  bow: 0,
  strayDust: 0,
};
const flatWith = (figures) =>
  settle([master('flat', 'flat')], () => ({ ...EVEN, ...figures })).flat.taken;

const groupsOf = (...lights) =>
  groupLights(lights.map((stated) => ({ info: info(stated) }))).length;
testLimit(
  'lights so many minutes apart share a night',
  360,
  361,
  (minutes) => groupsOf({}, { dateObs: dateOf(0, minutes) }) === 1,
);
testLimit(
  'lights of 60 s share a setting with those of',
  66,
  67,
  (exposureSec) => groupsOf({}, { exposureSec }) === 1,
);
test.each([
  { gain: 0 },
  { offset: 10 },
  { filter: 'Ha' },
  { camera: 'QHY' },
  { dateObs: null },
])('lights with %j are a group of their own', (stated) =>
  expect(groupsOf({}, stated, { ccdTempC: 9 })).toBe(2),
);

testLimit(
  'a dark agrees',
  1.14,
  1.16,
  (strength) => darkAt(strength).pixels === 'agree',
);
testLimit('a dark is scaled up', 3.9, 4.1, darkAt);
testLimit('a dark is taken off as it is', 0.51, 0.49, (strength) =>
  darkAt(strength, false),
);
testLimit(
  'a colder dark is worth a look',
  -11.9,
  -12.1,
  (ccdTempC) =>
    settle([master('dark', 'dark', { ccdTempC })], () => level(1)).dark.taken,
);
testLimit('the right dark is found in this place', 6, 7, (place) => {
  const darks = times(9, (n) => master('dark', `${n + 1}`));
  return (
    settle(darks, ({ key }) => level(key === `${place}` ? 1 : 2)).dark.taken
      .pixels === 'agree'
  );
});

testLimit(
  'a flat that leaves the light rougher is taken, with a bow of',
  0.029,
  0.031,
  (bow) => flatWith({ roughness: 2, bow }),
);
testLimit(
  'a flat agrees, with stray dust of',
  0.09,
  0.11,
  (strayDust) => flatWith({ strayDust }).pixels === 'agree',
);

const check = async (light, type, at) => {
  const frame = await drawnFrame(light.info.width, light.info.height, at);
  const fileOf = ({ file }) => file;
  return createChecker(
    fileOf,
    createJob(),
  )({
    light: { ...light, key: 'light' },
    master: { ...frame, type, key: type },
  });
};
testLimit(
  'a frame of this height tells of a flat',
  128,
  127,
  async (height) => {
    const light = await drawnFrame(160, height, () => 1000);
    return (await check(light, 'flat', () => 1)).kind === 'flat';
  },
);
testLimit('hot pixels show in a light', 0.021, 0.019, async (strength) => {
  const hot = (x, y) =>
    x % 16 === 8 && y % 16 === 8 ? 5000 + 20 * (x + y) : 0;
  const light = await drawnFrame(96, 96, (x, y) => 1000 + strength * hot(x, y));
  return (await check(light, 'dark', (x, y) => 500 + hot(x, y))).strength > 0;
});

describe('on cells with a noise of 0.1%', () => {
  const hold = (inLight, inFlat, side = 40) => {
    const { normal } = createRandom(1);
    const cells = (at) =>
      Float32Array.from(
        times(side * side, (i) => at(i % side, Math.floor(i / side))),
      );
    const light = cells((x, y) => inLight(x, y) * (1 + 0.001 * normal()));
    return holdFlatAgainst(
      skyOf(light, { columns: side, rows: side }),
      cells(inFlat),
    );
  };
  const even = () => 1;
  const spot = (by) => (x, y) => (x === 20 && y === 20 ? 1 + by : 1);

  const dips = (count, depth) => (x, y) =>
    y === 20 && x % 10 === 5 && x < 10 * count ? 1 - depth : 1;

  testLimit(
    'dips in the flat are dust',
    0.0052,
    0.005,
    (depth) => hold(even, dips(3, depth)).strayDust,
  );
  testLimit(
    'so many cells are stray dust',
    3,
    2,
    (count) => hold(even, dips(count, 0.02)).strayDust,
  );
  testLimit(
    'dust of 5% is stray if the light has it at',
    0.02,
    0.03,
    (depth) => hold(dips(3, depth), dips(3, 0.05)).strayDust,
  );

  test('a star counts for nothing, and a mote for 4σ at most', () => {
    expect(hold(spot(1), spot(1)).roughness).toBeCloseTo(1, 2);
    // One cell of 16σ² among 38² of σ², less its neighbours' share.
    expect(hold(even, spot(-0.02)).roughness).toBeCloseTo(1 + 19 / 38 ** 2, 2);
  });

  test('a gradient is no bow, and vignetting is', () => {
    const gradient = (x, y) => 1 + 0.002 * x + 0.001 * y;
    const vignetting = (x, y) =>
      1 - 0.3 * (((x - 19.5) ** 2 + (y - 19.5) ** 2) / (2 * 19.5 ** 2));
    const { rawBow, bow } = hold(
      (x, y) => gradient(x, y) * vignetting(x, y),
      vignetting,
    );
    expect(rawBow).toBeLessThan(-0.15);
    expect(bow).toBeCloseTo(0, 2);
  });

  test('two roughnesses have to differ by 60 cells’ worth, and by 2%', () => {
    expect(hold(even, even, 22).doubt).toBeCloseTo(60 / 400, 5);
    expect(hold(even, even, 96).doubt).toBe(0.02);
  });
});
