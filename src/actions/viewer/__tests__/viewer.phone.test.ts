import { memoryFits } from '@testing/frames';
import { fill } from '@testing/preview';

import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { medianOf } from '@/imaging/preview/distribution';
import { readQuickPreview } from '@/imaging/preview/preview';
import { levelsOf } from '@/imaging/preview/stretch';
import { fileRecords } from '@/stores/files.store';
import { settingsRecords } from '@/stores/settings.store';
import { viewRecords } from '@/stores/viewer.store';

import { setPatternByHand, sharingPattern, startViewing } from '../viewer';

const SHAPE = { width: 60, height: 40 };

/** A sky of `sky` counts, twice as bright in the mosaic's green cells if `isMosaic`. */
const shoot = async (
  id,
  sky,
  {
    cards = {},
    isMosaic = false,
    patternByHand = null,
    red = 1,
    ...options
  } = {},
) => {
  const values = fill(SHAPE, ({ x, y, random }) =>
    x + y === 0
      ? 40 * sky
      : sky *
        (isMosaic && (x + y) % 2 ? 2 : x % 2 ? 1 : red) *
        (1 + 0.02 * random.normal()),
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
  settingsRecords.remove('app');
  view = startViewing();
});

const spanOf = (control) =>
  levels(control).whites[1] - levels(control).blacks[1];

test.each([
  ['falls by 5%', 1000, 950, {}],
  ['falls after a bright one', 6000, 1000, {}],
  ['rises at dawn', 1000, 6000, {}],
  [
    'falls by 5%, in colour',
    1000,
    950,
    { isMosaic: true, cards: { BAYERPAT: 'RGGB' } },
  ],
  [
    'turns red',
    1000,
    3000,
    { isMosaic: true, cards: { BAYERPAT: 'RGGB' }, red: 1.7 },
  ],
])(
  'the span and the curve are carried, and the sky stays visible when it %s',
  async (_, from, to, options) => {
    const first = show(await shoot('a', from, { ...options, red: 1 }));
    const next = show(await shoot('b', to, options));
    for (const level of skyOf(next)) expect(level).toEqual(AUTO);
    expect(spanOf(next)).toBeCloseTo(spanOf(first), 6);
    expect(levels(next).gamma).toBe(levels(first).gamma);
    expect(viewRecords.all()).toEqual([]);
  },
);

test('a frame on which Auto stretch was pressed keeps it, whatever is set on a later one', async () => {
  const [a, b, c] = [
    await shoot('a', 1000),
    await shoot('b', 1000),
    await shoot('c', 1000),
  ];
  show(a);
  show(b).autoStretch();
  const own = levels(show(b));
  show(c).enter('black', 0.1);
  expect(levels(show(b))).toEqual(own);
  expect(levels(show(a)).blacks[0]).toBeGreaterThan(4000);
});

test('after Reset, each frame runs from its own darkest pixel to its brightest', async () => {
  show(await shoot('a', 1000)).reset();
  const b = await shoot('b', 1300);
  expect([levels(show(b)).blacks[0], levels(show(b)).whites[0]]).toEqual([
    b.range.min,
    b.range.max,
  ]);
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
    show(await shoot('a', 1000, floats)).enter('gamma', 4);
    expect(
      skyOf(show(await shoot('b', sky, { ...floats, ...options }))),
    ).toEqual([AUTO]);
    expect(levels(show(await shoot('c', 1100, floats))).gamma).toBe(4);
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
  expect(levels(show(c)).gamma).toBe(first.gamma);
});

test('what is set by hand on the way goes on to the next frames, and is stored for its own frame only', async () => {
  show(await shoot('a', 1000));
  const control = show(await shoot('b', 1020));
  control.enter('gamma', 3);
  expect(skyOf(show(await shoot('c', 990)))[0]).toBeCloseTo(
    skyOf(control)[0],
    6,
  );
  expect(viewRecords.all().map(({ id }) => id)).toEqual(['b']);
});

test('a carried black may lie below all of a quiet frame, and stays there once adjusted', async () => {
  show(await shoot('a', 6000));
  const quiet = await shoot('b', 1000);
  const control = show(quiet);
  const { blacks } = levels(control);
  expect(blacks[0]).toBeLessThan(quiet.range.min);
  control.enter('gamma', 1.5);
  view = startViewing();
  expect(levels(show(quiet)).blacks[0]).toBeCloseTo(blacks[0], 6);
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

test('the curve last chosen holds for new files, and a file keeps its own', async () => {
  const [a, b] = [await shoot('a', 1000), await shoot('b', 1000)];
  show(a).chooseCurve('midtones');
  view = startViewing();
  expect(show(b).store.getState().stretch.curve).toBe('midtones');
  expect(skyOf(show(b))).toEqual([AUTO]);
  show(b).chooseCurve('gamma');
  expect(levels(show(a))).toMatchObject({
    gamma: 1,
    whites: expect.arrayContaining([a.range.max]),
  });
});

test('a flat opens linear and calm', async () => {
  const flat = show(
    await shoot('a', 30000, { cards: { IMAGETYP: 'Flat' }, bitpix: -32 }),
  );
  expect(levels(flat).gamma).toBe(1);
  expect(skyOf(flat)[0]).toBeLessThan(0.6);
});

test('a pattern is shared by one camera’s frames, unless one was set otherwise', () => {
  const file = (info, more = {}) => ({
    folder: 'night',
    patternByHand: null,
    ...more,
    info: { width: 60, height: 40, camera: 'A', ...info },
  });
  const [light, dark] = [
    file({ exposureSec: 60 }),
    file({ imageType: 'dark' }, { folder: 'darks' }),
  ];
  const others = [
    file({ camera: 'B' }),
    file({ width: 30 }),
    file({ bayerPattern: 'RGGB' }),
    file({}, { patternByHand: 'mono' }),
  ];
  expect(sharingPattern(light, [light, dark, ...others])).toEqual([
    light,
    dark,
  ]);
  const unnamed = ['night', 'night', 'other'].map((folder) =>
    file({ camera: null }, { folder }),
  );
  expect(sharingPattern(unnamed[0], unnamed)).toHaveLength(2);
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
  setPatternByHand([fileRecords.find('a')], 'RGGB');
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
