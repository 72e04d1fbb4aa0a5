import { memoryFits } from '@testing/frames';
import { fill } from '@testing/preview';

import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { medianOf } from '@/imaging/preview/distribution';
import { readQuickPreview } from '@/imaging/preview/preview';
import { levelsOf } from '@/imaging/preview/stretch';
import { fileRecords } from '@/stores/files.store';
import { viewRecords } from '@/stores/viewer.store';

import { setPatternByHand, startViewing } from '../viewer';

const SHAPE = { width: 60, height: 40 };

/** A sky of `sky` counts, twice as bright in the mosaic's green cells if `isMosaic`. */
const shoot = async (
  id,
  sky,
  { cards = {}, isMosaic = false, patternByHand = null, ...options } = {},
) => {
  const values = fill(SHAPE, ({ x, y, random }) =>
    x + y === 0
      ? 40 * sky
      : sky * (isMosaic && (x + y) % 2 ? 2 : 1) * (1 + 0.02 * random.normal()),
  );
  const file = memoryFits(SHAPE, values, {
    cards: { EXPTIME: 60, FILTER: 'L', OBJECT: 'M 27', ...cards },
    ...options,
  });
  file.patternByHand = patternByHand;
  const viewed = await withFrame(file, async (open) => {
    const { source, ...frame } = open;
    return { frame, ...(await readQuickPreview(open, createJob())) };
  });
  fileRecords.put({ id, uri: id, info: viewed.frame.info });
  return { id, ...viewed };
};

let view;
const show = (viewed) => {
  const control = view(viewed.id, viewed);
  control.setRange(viewed.range);
  return control;
};
const levels = ({ store, channels }) =>
  levelsOf(store.getState().stretch, store.getState().scale, channels.length);
/** How bright each channel's median shows, from 0 to 1. */
const skyOf = (control) => {
  const { blacks, whites, gamma, midtones: b } = levels(control);
  return control.channels.map((channel, i) => {
    const v = (medianOf(channel) - blacks[i]) / (whites[i] - blacks[i]);
    return (((b - 1) * v) / ((2 * b - 1) * v - b)) ** (1 / gamma);
  });
};
const AUTO = expect.closeTo(0.15, 2);

beforeEach(() => {
  viewRecords.remove(viewRecords.all().map(({ id }) => id));
  view = startViewing();
});

test('like frames keep the stretch in counts, so cloud is brighter, and none of it is stored', async () => {
  const cards = { BAYERPAT: 'RGGB' };
  const clear = await shoot('a', 1000, { cards, isMosaic: true });
  const cloud = await shoot('b', 1150, {
    cards: { ...cards, EXPTIME: 60.2 },
    isMosaic: true,
  });
  const first = levels(show(clear));
  expect(levels(show(cloud))).toEqual(first);
  for (const level of skyOf(show(cloud))) expect(level).toBeGreaterThan(0.25);
  expect(levels(show(clear))).toEqual(first);
  expect(viewRecords.all()).toEqual([]);
});

test.each([
  ['exposure', 1200, { cards: { EXPTIME: 120 } }],
  ['filter', 1200, { cards: { FILTER: 'Ha' } }],
  ['target', 1200, { cards: { OBJECT: 'M 57' } }],
  ['type', 1200, { cards: { IMAGETYP: 'Dark' } }],
  ['unit', 0.015, {}],
])(
  'a frame of another %s has its own stretch, and the first kind’s comes back',
  async (_, sky, options) => {
    const floats = { bitpix: -32 };
    const first = levels(show(await shoot('a', 1000, floats)));
    expect(
      skyOf(show(await shoot('b', sky, { ...floats, ...options }))),
    ).toEqual([AUTO]);
    expect(levels(show(await shoot('c', 1100, floats)))).toEqual(first);
  },
);

test('a frame’s own hand-set stretch wins, and does not spread to the next', async () => {
  const [a, b, c] = [
    await shoot('a', 1000),
    await shoot('b', 1000),
    await shoot('c', 1100),
  ];
  show(b).enter('gamma', 3);
  view = startViewing();
  const first = levels(show(a));
  expect(levels(show(b)).gamma).toBe(3);
  expect(levels(show(c))).toEqual(first);
});

test('what is set by hand on the way goes on to the next frames, and is stored for its own frame only', async () => {
  show(await shoot('a', 1000));
  const control = show(await shoot('b', 1020));
  control.enter('gamma', 3);
  expect(levels(show(await shoot('c', 990)))).toEqual(levels(control));
  expect(viewRecords.all().map(({ id }) => id)).toEqual(['b']);
});

test('a stretch adjusted under cloud keeps a black point below all of that frame', async () => {
  const { blacks } = levels(show(await shoot('a', 1000)));
  const cloud = await shoot('b', 1500);
  expect(blacks[0]).toBeLessThan(cloud.range.min);
  const control = show(cloud);
  control.adjust('gamma', 1.5);
  control.keep();
  view = startViewing();
  expect(levels(show(cloud)).blacks[0]).toBeCloseTo(blacks[0], 6);
});

test('a typed black point counts over the frame’s own range, also after a step', async () => {
  show(await shoot('a', 1000));
  const b = await shoot('b', 1010);
  show(b).enter('black', 0.1);
  view = startViewing();
  expect(show(b).store.getState().stretch.black).toBe(0.1);
  expect(levels(show(b)).blacks[0]).toBeCloseTo(
    b.range.min + 0.1 * (b.range.max - b.range.min),
  );
});

test('the histogram’s switches stay on a step, and store no carried stretch', async () => {
  show(await shoot('a', 1000));
  const b = await shoot('b', 1500);
  show(b).chooseHistogram({ histLog: false });
  expect(show(await shoot('c', 1000)).store.getState().histLog).toBe(false);
  view = startViewing();
  expect(skyOf(show(b))).toEqual([AUTO]);
});

test('the midtones curve is kept for its file, and gamma stays the default', async () => {
  const [a, b] = [await shoot('a', 1000), await shoot('b', 1000)];
  show(a).chooseCurve('midtones');
  view = startViewing();
  expect(levels(show(b)).midtones).toBe(0.5);
  expect(levels(show(a))).toMatchObject({
    gamma: 1,
    whites: expect.arrayContaining([a.range.max]),
  });
  expect(skyOf(show(a))).toEqual([AUTO]);
});

test('a change of curve keeps hand-set ends, and the sky as bright', async () => {
  const control = show(await shoot('a', 1000));
  control.enter('gamma', 2.5);
  const [{ blacks, whites }, [sky]] = [levels(control), skyOf(control)];
  control.chooseCurve('midtones');
  expect(levels(control)).toMatchObject({ blacks, whites, gamma: 1 });
  expect(skyOf(control)[0]).toBeCloseTo(sky);
  control.chooseCurve('gamma');
  expect(levels(control).gamma).toBeCloseTo(2.5);
});

test('another pattern keeps a hand-set black and gamma, and levels its own colours', async () => {
  const mono = show(await shoot('a', 1000, { isMosaic: true }));
  mono.enter('black', 0.01);
  mono.enter('gamma', 2);
  setPatternByHand('a', 'RGGB');
  const colour = show(
    await shoot('a', 1000, { isMosaic: true, patternByHand: 'RGGB' }),
  );
  expect(colour.store.getState().stretch).toMatchObject({
    black: 0.01,
    gamma: 2,
  });
  const [red, green, blue] = skyOf(colour);
  expect([red, blue]).toEqual([expect.closeTo(green), expect.closeTo(green)]);
});
