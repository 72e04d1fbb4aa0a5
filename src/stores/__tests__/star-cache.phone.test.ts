import { Phone } from '@testing/phone/phone';

const FIGURES = { fingerprint: 'pixels', pattern: 'brightest' };
const STARS = [10.5, 20.25, 3000, 12, 0.5, 0, NaN, 0, 0];

let phone;
const keep = (stars = STARS) =>
  require('../star-cache').keepStars('a', FIGURES, Float32Array.from(stars));
const recall = async (figures = FIGURES) => {
  const stars = await require('../star-cache').recallStars('a', figures);
  return stars && [...stars];
};

beforeEach(() => {
  phone = new Phone();
  return keep();
});

test('the stars kept last come back after a relaunch, for their own figures only', async () => {
  await keep([...STARS, ...STARS]);
  await keep();
  phone.relaunch();
  expect(await recall()).toEqual(STARS);
  expect(await recall({ ...FIGURES, pattern: 'others' })).toBeUndefined();
  expect(phone.system.openHandles).toBe(0);
});

test('a file that is cut short, cleared or refused by a full disk gives no stars', async () => {
  const { system } = phone;
  const file = system.disk.get(system.pathsUnder(system.container)[0]);
  file.bytes = file.bytes.slice(0, -4);
  expect(await recall()).toBeUndefined();
  phone.clearTemporary();
  expect(await recall()).toBeUndefined();
  phone.fillDisk();
  await keep();
  expect(await recall()).toBeUndefined();
});

test('the file goes with the light’s figures', async () => {
  const { dropStars } = require('../star-cache');
  await dropStars([{ before: { id: 'a' }, after: { id: 'a' } }]);
  expect(phone.ownFileCount()).toBe(1);
  await dropStars([{ before: { id: 'a' } }]);
  expect(phone.ownFileCount()).toBe(0);
});
