import { fill, preview, shown } from '@testing/preview';

import { autoLevels, autoStretch, measureForStretch } from '../auto-stretch';
import { medianOf } from '../distribution';
import { FULL_AXIS, histogramOf, windowAxis } from '../histogram';
import {
  adjustStretch,
  carryStretch,
  channelScales,
  levelsOf,
  NO_BALANCE,
  plainStretch,
  scaleOf,
} from '../stretch';

const sorted = (values) => Float64Array.from(values).sort();
const medianBySorting = (values) => sorted(values)[values.length >> 1];
const FIELD = { width: 201, height: 101 };
const starrySky =
  (level, noise, peak) =>
  ({ random }) =>
    level +
    noise * random.normal() +
    (random.uniform() < 0.01 ? peak * random.uniform() : 0);

describe('auto stretch', () => {
  it.each([
    ['16-bit', 16, (v) => Math.round(v), 1e-9],
    ['float', -32, (v) => Math.fround(v / 65535 - 0.5), 2e-5],
  ])(
    'follows the plain formulas on a %s frame',
    async (_, bitpix, store, tolerance) => {
      const values = fill(FIELD, starrySky(2000, 20, 9000)).map(store);
      const { auto, scale } = await preview(FIELD, values, { bitpix });
      const x = sorted(values).map(
        (v) => (v - scale.min) / (scale.max - scale.min),
      );
      const median = medianBySorting(x);
      const mad = medianBySorting(x.map((v) => Math.abs(v - median)));
      const rank = 0.9995 * (x.length - 1);
      const [lower, upper] = x.subarray(Math.floor(rank));
      expect(Math.abs(auto.black - (median - 2.8 * mad))).toBeLessThan(
        tolerance,
      );
      expect(auto.highlight).toBeCloseTo(
        lower + (rank % 1) * (upper - lower),
        4,
      );
      expect(shown(medianBySorting(values), scale, auto)).toBeCloseTo(0.15, 3);
    },
  );

  const oneHot = (valueAt) => (at) => (at.x + at.y === 0 ? 5000 : valueAt(at));
  it.each([
    [
      'a bias whose MAD is 0',
      16,
      oneHot(({ random }) => Math.round(500 + 0.4 * random.normal())),
    ],
    ['a sky too faint for gamma 5', -32, starrySky(100, 0.5, 60000)],
    [
      'a sky too bright for gamma 0.2',
      16,
      ({ x }) => (x < 40 ? x : x < 101 ? 59900 : 60000 - (x % 2) * 4000),
    ],
    ['a constant frame', 16, () => 1890],
    ['a frame of zeros', -32, () => 0],
    ['negative values', -32, starrySky(-40, 3, 30)],
  ])('brings the median of %s to the target', async (_, bitpix, valueAt) => {
    const values = fill(FIELD, valueAt);
    const { auto, scale } = await preview(FIELD, values, { bitpix });
    expect(shown(medianBySorting(values), scale, auto)).toBeCloseTo(0.15, 2);
    expect(auto.gamma).toBeGreaterThanOrEqual(0.2);
    expect(auto.gamma).toBeLessThanOrEqual(5);
    expect(auto.highlight - auto.black).toBeGreaterThan(0.001);
    expect(auto.highlight).toBeLessThanOrEqual(1);
  });

  it.each([
    ['all NaN', { width: 4, height: 4 }, () => NaN],
    ['all NaN in colour', { width: 4, height: 4, pattern: 'RGGB' }, () => NaN],
    ['one pixel', { width: 1, height: 1, pattern: 'RGGB' }, () => 5],
    ['one row', { width: 3000, height: 1, pattern: 'RGGB' }, ({ x }) => x],
    ['mostly at its minimum', FIELD, ({ x }) => (x > 190 ? x : 0)],
    ['mostly saturated', FIELD, ({ x }) => (x > 190 ? x : 65535)],
    ['one plane dark', { ...FIELD, channels: 3 }, ({ x, plane }) => x * plane],
  ])(
    'stays within its limits on a frame that is %s',
    async (_, shape, valueAt) => {
      const { auto, scale } = await preview(shape, fill(shape, valueAt), {
        bitpix: -32,
      });
      const { blacks, whites, gamma } = levelsOf(auto, scale, 3);
      expect([...blacks, ...whites, gamma].every(Number.isFinite)).toBe(true);
      expect(auto.highlight - auto.black).toBeGreaterThan(0.001);
    },
  );

  const MOSAIC = { width: 2200, height: 100, pattern: 'RGGB' };
  const SKY = [420, 600, 480];
  const greenSky = () => {
    const values = fill(
      MOSAIC,
      (at) =>
        starrySky(SKY[(at.x % 2) + (at.y % 2)], 60, 20000)(at) *
        (at.x === 0 && at.y === 0 ? 0.2 : 1),
    );
    // Off the stride, so that only the full pass finds them.
    values[2] = 20;
    values[3] = 65535;
    return values;
  };

  it('makes a green sky neutral, before and after the true range is known', async () => {
    const { first, auto, scale } = await preview(MOSAIC, greenSky());
    const guess = scaleOf(first.range);
    expect([guess.min > 50, auto.fromZero]).toEqual([true, false]);
    const early = autoStretch(measureForStretch(first.channels, guess), 0.15);
    const medians = first.channels.map(medianOf);
    const carried = carryStretch(
      { stretch: early, scale: guess },
      medians,
      medians,
      scale,
    ).stretch;
    ['wbR', 'wbG', 'wbB'].forEach((gain, c) => {
      expect(shown(medians[c], guess, early, early[gain])).toBeCloseTo(0.15, 2);
      expect(shown(medians[c], scale, auto, auto[gain])).toBeCloseTo(0.15, 2);
      expect(shown(medians[c], scale, carried, carried[gain])).toBeCloseTo(
        0.15,
        2,
      );
    });
  });

  const brightness = ({ blacks, whites, gamma }, values) =>
    values.map(
      (value, c) =>
        ((value - blacks[c]) / (whites[c] - blacks[c])) ** (1 / gamma),
    );

  it('keeps a star of the sky’s own colour white in a stack, whose minimum is just under its blue sky', async () => {
    const shape = { width: 2200, height: 20, channels: 3 };
    const colour = [640, 900, 540];
    const values = fill(
      shape,
      ({ x, y, plane, random }) =>
        colour[plane] * (x < 30 && y < 3 ? 9 : 1) + 3 * random.normal(),
    );
    values[2200 * 10 + 1001] = 100;
    const { first, auto, scale } = await preview(shape, values, {
      bitpix: -32,
    });
    const levels = levelsOf(auto, scale, 3);
    for (const sky of brightness(levels, colour))
      expect(sky).toBeCloseTo(0.15, 2);
    const star = colour.map((value) => 3 * value);
    const [red, green, blue] = brightness(levels, star);
    expect([red / green, blue / green]).toEqual([
      expect.closeTo(1, 2),
      expect.closeTo(1, 2),
    ]);

    expect(first.range.min).toBeGreaterThan(500);
    const early = autoLevels({}, first.channels, first.range, 0.15);
    expect(brightness(early, star)[0]).toBeCloseTo(red, 4);
  });

  it.each([
    ['mono', undefined, 0],
    ['colour', 'RGGB', 0],
    ['mono, beside its overscan', undefined, 12],
  ])(
    'shows a flat’s dust out to the corners, and dazzles nowhere: %s',
    async (_, pattern, overscan) => {
      const shape = { width: 300, height: 200, pattern };
      const panel = pattern ? [24000, 34000, 28000] : [30000];
      const lit = (x, y) =>
        1 - (0.35 * ((x - 150) ** 2 + (y - 100) ** 2)) / 32500;
      const values = fill(shape, ({ x, y, random }) =>
        x < overscan
          ? 500
          : panel[pattern ? (x % 2) + (y % 2) : 0] * lit(x, y) +
            30 * random.normal(),
      );
      const { first } = await preview(shape, values);
      const levels = autoLevels(
        { imageType: 'flat' },
        first.channels,
        first.range,
        0.15,
      );
      const shows = (share) =>
        brightness(
          levels,
          panel.map((level) => level * share),
        );
      for (const middle of shows(1))
        expect(Math.abs(middle - 0.6)).toBeLessThan(0.02);
      for (const corner of shows(lit(299, 199)))
        expect(Math.abs(corner - 0.06)).toBeLessThan(0.03);
      // A mote 2% deep there is four grey levels or more.
      expect(255 * (shows(0.65)[0] - shows(0.65 * 0.98)[0])).toBeGreaterThan(4);
    },
  );

  it('shows a mono frame the same when the true range arrives', async () => {
    const shape = { ...MOSAIC, pattern: undefined };
    const values = fill(shape, starrySky(2000, 60, 20000));
    values[0] = 0;
    values[2] = 65535;
    const { first, auto, scale } = await preview(shape, values);
    const guess = scaleOf(first.range);
    expect(guess.max).toBeLessThan(30000);
    const early = autoStretch(measureForStretch(first.channels, guess), 0.15);
    for (const value of [1950, 2000, 2500, 15000])
      expect(shown(value, guess, early)).toBeCloseTo(
        shown(value, scale, auto),
        6,
      );
  });
});

describe('adjusting', () => {
  const stretch = { ...plainStretch(1), black: 0.01, highlight: 0.03 };
  it('pushes the other marker along, more than 0.001 away', () => {
    expect(adjustStretch(stretch, 'black', 0.1)).toMatchObject({
      black: 0.1,
      highlight: expect.closeTo(0.101001, 9),
    });
    expect(adjustStretch(stretch, 'highlight', 0)).toMatchObject({
      black: 0,
      highlight: 0.001001,
    });
  });
  it('keeps gamma and gains in range', () => {
    expect(adjustStretch(stretch, 'gamma', 9).gamma).toBe(5);
    expect(adjustStretch(stretch, 'wbB', 0).wbB).toBe(0.25);
  });
});

describe('the histogram', () => {
  it('counts every sample into 256 bins of the full range', async () => {
    const values = fill(FIELD, starrySky(2000, 20, 60000)).map(Math.round);
    const { first, scale } = await preview(FIELD, values);
    const expected = new Array(256).fill(0);
    for (const value of values) {
      const x = (value - scale.min) / (scale.max - scale.min);
      expected[Math.min(255, Math.floor(256 * x))]++;
    }
    const [counts] = histogramOf(
      first.channels,
      channelScales(NO_BALANCE, scale, 1),
      FULL_AXIS,
    );
    expect(counts.map(Math.round)).toEqual(expected);
  });

  it('draws 12-bit data over a narrow window without gaps', async () => {
    const values = fill(
      FIELD,
      ({ random }) => 16 * Math.round(100 + 6 * random.normal()),
    );
    const { first, scale, auto } = await preview(FIELD, values);
    const [counts] = histogramOf(
      first.channels,
      channelScales(NO_BALANCE, scale, 1),
      windowAxis(auto),
    );
    expect(Math.min(...counts.slice(20, 200))).toBeGreaterThan(0);
  });

  const stepped = (step) => (value) =>
    Math.round(step * Math.round(value / step));
  it.each([
    ['steps of 3 and 4 counts', 16, stepped(3.2)],
    [
      'such steps with a few corrected pixels between',
      16,
      (value, random) =>
        random.uniform() < 0.005 ? Math.round(value) : stepped(3.2)(value),
    ],
    [
      'steps that are partly filled in',
      16,
      (value, random) =>
        random.uniform() < 0.4 ? Math.round(value) : stepped(3.6)(value),
    ],
    ['steps in a 0–1 float', -32, (value) => stepped(3.2)(value) / 65535],
  ])('draws %s as the bell that they came from', async (_, bitpix, store) => {
    const shape = { width: 800, height: 500 };
    const values = fill(shape, ({ random }) =>
      store(760 + 60 * random.normal(), random),
    );
    const { first } = await preview(shape, values, { bitpix });
    const unit = bitpix === 16 ? 1 : 1 / 65535;
    const oneSigma = { min: 700 * unit, max: 820 * unit };
    const [counts] = histogramOf(
      first.channels,
      channelScales(NO_BALANCE, oneSigma, 1),
      FULL_AXIS,
    );
    const errors = counts.slice(0, -1).map((count, bin) => {
      const density =
        Math.exp(-(((bin + 0.5) / 128 - 1) ** 2) / 2) / Math.sqrt(2 * Math.PI);
      return Math.abs(count / ((values.length * density) / 128) - 1);
    });
    expect(Math.max(...errors)).toBeLessThan(0.06);
  });

  it('keeps clipped pixels as a spike', async () => {
    const values = fill(FIELD, ({ random }) =>
      Math.max(0, stepped(3.2)(60 + 50 * random.normal())),
    );
    const { first, scale } = await preview(FIELD, values);
    const [counts] = histogramOf(
      first.channels,
      channelScales(NO_BALANCE, scale, 1),
      FULL_AXIS,
    );
    expect(
      counts[0] / values.filter((value) => value === 0).length,
    ).toBeCloseTo(1, 1);
  });

  it('holds its axis until a marker leaves it', () => {
    const stretch = { ...plainStretch(1), black: 0.1, highlight: 0.2 };
    const axis = windowAxis(stretch);
    expect(windowAxis({ ...stretch, black: 0.12 }, axis)).toBe(axis);
    expect(windowAxis({ ...stretch, highlight: 0.5 }, axis).to).toBeGreaterThan(
      0.5,
    );
  });
});
