import { memoryFits } from '@testing/frames';
import { fill } from '@testing/preview';

import { Fault } from '@/fits/fault';

import * as layers from '../canvas/layer';
import { createPreviewCache } from '../canvas/preview-cache';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

// Wide enough that a first look steps over rows.
const SHAPE = { width: 2100, height: 300 };
const VALUES = fill(SHAPE, ({ x, y }) => x + y);
const TILES = [512, 768].map((x) => ({ x, y: 0, width: 256, height: 256 }));

const frames = (count) =>
  Array.from({ length: count }, (_, n) =>
    memoryFits(SHAPE, VALUES, { name: `${n}.fits` }),
  );

/** Holds back the reads that `test` picks, until the function returned is called. */
const holdBack = (file, test = (_length) => true) => {
  const read = file.read.bind(file);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  file.read = async (offset, length) => {
    if (test(length)) await released;
    return read(offset, length);
  };
  return release;
};

let cache;
const previewOf = (file) => cache.store.getState().outcomes.get(file)?.preview;
const until = (test) =>
  new Promise((resolve) => {
    if (test()) resolve(null);
    cache.store.subscribe(() => test() && resolve(null));
  });

beforeEach(() => (cache = createPreviewCache()));
afterEach(() => cache.want([]));

test('a step to a neighbour reads nothing, also at 100%', async () => {
  const [a, b] = frames(2);
  cache.want([a, b]);
  cache.setTiles(TILES);
  await until(() => previewOf(a)?.clipping && previewOf(b)?.clipping);
  const reads = [a, b].map((file) => jest.spyOn(file, 'read'));
  cache.want([b, a]);
  expect(cache.store.getState().shown).toBe(b);
  expect(
    previewOf(b)
      .tiles.map(({ x }) => x)
      .sort(),
  ).toEqual([512, 768]);
  await new Promise((resolve) => setTimeout(resolve, 50));
  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test('the picture before stays until a far frame has one', async () => {
  const [a, far] = frames(2);
  const release = holdBack(far);
  cache.want([a]);
  await until(() => previewOf(a));
  cache.want([far]);
  expect(cache.store.getState().shown).toBe(a);
  expect(previewOf(a)).toBeDefined();
  release();
  await until(() => cache.store.getState().shown === far);
});

test('a step waits neither for a full pass nor for a slow neighbour', async () => {
  const [a, slow, far] = frames(3);
  holdBack(a, (length) => length > 100_000);
  holdBack(slow);
  cache.want([a, slow]);
  await until(() => previewOf(a));
  expect(cache.isSettled(a)).toBe(false);
  cache.want([far]);
  await until(() => cache.isSettled(far));
  expect(previewOf(a).clipping).toBeNull();
});

test('a neighbour that has moved costs only itself', async () => {
  const [a, gone, c] = frames(3);
  gone.open = () => Promise.reject(new Fault('moved'));
  cache.want([a, gone, c]);
  await until(() => cache.isSettled(a) && cache.isSettled(c));
  cache.want([gone, c, a]);
  expect(cache.store.getState().outcomes.get(gone).fault.code).toBe('moved');
});

test('a long walk holds three frames, and leaving gives back every layer once', async () => {
  const made = jest.spyOn(layers, 'toLayer');
  const released = jest.spyOn(layers, 'releaseLayers');
  const files = frames(12);
  cache.setTiles(TILES);
  for (let at = 1; at < 11; at++) {
    cache.want([files[at], files[at + 1], files[at - 1]]);
    await until(() => cache.isSettled(files[at]));
  }
  const held = () =>
    made.mock.calls.length - released.mock.calls.flat(2).length;
  expect(held()).toBeLessThanOrEqual(3 + 3 * 2);
  cache.want([]);
  expect(held()).toBe(0);
  expect(new Set(released.mock.calls.flat(2)).size).toBe(
    made.mock.calls.length,
  );
});
