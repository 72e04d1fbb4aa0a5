import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';

import { isAbove, lacksBias, looksBiasFree } from '../bias-and-dark';
import { isBiasLeft, measureCornerError, warnOfCorners } from '../corners';
import { correctionOf } from '../correction';
import { listPixelsToCorrect } from '../cosmetic';
import { fitDark, splitDark } from '../dark-fit';
import { measureDarkStrength, sampleHotPixels } from '../dark-strength';
import { measureGlow } from '../glow';
import { measureLevels } from '../level-grid';
import { warnOfStrength } from '../remarks';
import { formatScaleOf, inUnitsBeside } from '../units';

const job = createJob();
const info = describeFrame([], { width: 1, height: 1, channels: 1 }, 16);
const measured = (level, more = {}) => ({
  frame: { info },
  level,
  noise: 0,
  scale: 1,
  fullScale: 65535,
  ...more,
});

testLimit('a flat pixel divides', 0.011, 0.009, (share) => {
  const flat = { frame: Float32Array.of(share), cellMeans: [1, 1] };
  return (
    correctionOf({ subtract: [], flat }, { x: 0, y: 0, width: 1, height: 1 }, 0)
      .gain[0] > 1
  );
});

describe('units', () => {
  const scaleOf = (bitpix, level) =>
    formatScaleOf({ bitpix }, { level, highest: level });
  const inCounts = (level, light) =>
    inUnitsBeside(measured(level, { fullScale: 1 }), measured(light))
      .fullScale > 1;

  testLimit('floats run 0–1', 1.9, 2.1, (top) => scaleOf(-32, top) === 1);
  testLimit(
    '32 bits are filled',
    4.3e6,
    4.1e6,
    (level) => scaleOf(32, level) > 65535,
  );
  testLimit('a master is in counts', 0.06, 0.04, (level) => inCounts(level, 9));
  testLimit('one of 0.1 is, under a light', 3100, 3400, (light) =>
    inCounts(0.1, light),
  );
});

describe('bias and dark', () => {
  const lacks = (dark, bias, light = 1e4) =>
    lacksBias(measured(dark), measured(bias), measured(light), 1);
  const isFree = (negative) => looksBiasFree(measured(0, { negative }));

  testLimit('a master outshines a light of σ 1', 3.1, 2.9, (level) =>
    isAbove(level, measured(0, { noise: 1 })),
  );
  testLimit('a few negatives show no bias', 0.06, 0.04, isFree);
  testLimit('most do too', 0.985, 0.993, isFree);
  testLimit('a dark lacks a bias of 100', 89, 91, (dark) => lacks(dark, 100));
  testLimit('it lacks one of 20', 14, 16, (dark) => lacks(dark, 20));
  testLimit('it does under a dim light too', 49, 51, (dark) =>
    lacks(dark, 100, 0),
  );
  testLimit('a pedestal is the bias of 100', 109, 111, (pedestal) =>
    isBiasLeft({ bias: measured(100), subtracted: [{}] }, { pedestal }),
  );
});

describe('a dark’s hot pixels', () => {
  /** Hot pixels 10 px apart in the middle row. */
  const withHot = (heights) =>
    drawnFrame(200, 5, (x, y) => (y === 2 && heights[(x - 5) / 10]) || 0);
  const darkOf = async (heights, noise = 0) =>
    measured(0, { frame: await withHot(heights), noise });
  const sampleOf = (count) => [
    {
      rows: { plane: 0, first: 2, count: 1 },
      pixels: Array.from({ length: count }, (_, n) => ({
        x: 5 + 10 * n,
        y: 2,
        excess: 1,
      })),
    },
  ];
  /** The hottest pixel never counts, as it may have clipped. */
  const sampled = async (height, darkNoise, noise) =>
    (
      await sampleHotPixels(
        await darkOf([100, height], darkNoise),
        measured(0, { noise }),
        job,
      )
    ).length;
  const strengthOf = async (ratios) =>
    measureDarkStrength(
      sampleOf(ratios.length + 1),
      await withHot([99, ...ratios]),
      job,
    );
  const planOf = async (heights, darkNoise = 0, noise = 0) => ({
    dark: await darkOf(heights, darkNoise),
    reference: measured(0, { noise }),
    sample: sampleOf(1),
    current: [],
    laws: new Map(),
  });
  /** Of `count` pixels of height 1, whose ratios lie `stray` to either side of `strength`. */
  const misfits = async (
    strength,
    { stray = 0, count = 16, noise = 0, hottest = 1 } = {},
  ) => {
    const ratios = Array.from(
      { length: count },
      (_, n) => strength + (n & 1 ? stray : -stray),
    );
    const darkPlan = {
      ...(await planOf([hottest], 0, noise)),
      sample: sampleOf(count + 1),
    };
    return (await fitDark({ darkPlan }, await withHot([99, ...ratios]), job))
      .misfit;
  };
  /** The hottest sampled pixel is 100 high. */
  const corrected = async (heights, strength, darkNoise = 0, noise = 0) => {
    const plan = {
      ...(await planOf(heights, darkNoise, noise)),
      sample: [{ pixels: [{ excess: 100 }] }],
    };
    return (await listPixelsToCorrect(plan, [strength], job)).length;
  };
  const SCATTERED = { strength: 0.5, scatter: 0.5 };

  testLimit('are sampled over the dark’s σ', 12.5, 11.5, (h) =>
    sampled(h, 1, 0),
  );
  testLimit('and over the light’s', 3.2, 2.8, (h) => sampled(h, 0, 1));
  testLimit('and under the hottest, of 100', 97.5, 98.5, (h) =>
    sampled(h, 0, 0),
  );
  testLimit('are enough', 8, 7, (count) => strengthOf(Array(count).fill(1)));
  testLimit(
    'count with a ratio this far from 1 ± 0.15',
    0.4,
    0.5,
    async (off) => {
      const ratios = [0.9, 0.9, 0.9, 0.9, 1, 1, 1.1, 1.1, 1 + off];
      return (await strengthOf(ratios)).strength > 1;
    },
  );

  testLimit('leave specks in a σ of 0.02', 1.105, 1.095, (k) =>
    misfits(k, { noise: 0.02 }),
  );
  testLimit('and pits', 0.895, 0.905, (k) => misfits(k, { noise: 0.02 }));
  testLimit('as does a hotter one outside the sample', 52, 48, (hottest) =>
    misfits(0.9, { noise: 1, hottest }),
  );
  testLimit(
    'are surely off at 1.5, with ratios that stray',
    0.32,
    0.36,
    (stray) => misfits(1.5, { stray }),
  );
  testLimit(
    'are warned of once scaled',
    0.84,
    0.86,
    (scale) => warnOfStrength([{ scale, misfit: { strength: scale } }]).length,
  );
  testLimit(
    'are scaled with no bias, over the dark’s σ of 1',
    5.1,
    4.9,
    async (height) => {
      const plan = { ...(await planOf([], 1)), glow: {} };
      const { glow } = await splitDark(plan, [{ scale: 2, glow: 1 }], job);
      return height > glow.overFloor.least;
    },
  );

  testLimit('are corrected over the dark’s σ', 5.2, 4.8, (h) =>
    corrected([h], SCATTERED, 1, 0.1),
  );
  testLimit('and where half of them is 2σ of the light', 4.1, 3.9, (h) =>
    corrected([h], SCATTERED, 0, 1),
  );
  testLimit('and near the hottest, of 100', 91, 89, (h) =>
    corrected([h], { strength: 0.5, scatter: 0 }, 0, 1),
  );
  testLimit('are all corrected, in 1000 px', 20, 21, async (count) => {
    const frame = await drawnFrame(1000, 1, (x) =>
      x % 20 === 9 && x < 20 * count ? x : 0,
    );
    const plan = {
      dark: measured(0, { frame }),
      reference: measured(0, { noise: 0.1 }),
      sample: sampleOf(1),
    };
    return (await listPixelsToCorrect(plan, [SCATTERED], job)).length === count;
  });
});

describe('a dark’s glow', () => {
  /** One row of 60 squares, whose levels go up and down by what reads as a σ of 1. */
  const glowOf = async (levelAt, sigma = 1) => {
    const frame = await drawnFrame(
      960,
      16,
      (x) => levelAt(x >> 4) + sigma * (x & 16 ? 0.413 : -0.413),
    );
    return measureGlow([{ frame, scale: 1 }], 1, job);
  };
  const peak = (height) => (square) => (square === 30 ? height : 0);
  /** The scale of a gradient up to `height` in a light of σ 1, whose hot pixels fit and which shows it at `seconds` in 60. */
  const fitted = async (seconds, { height = 1000, noise = 0 } = {}) => {
    const shot = (exposure) =>
      drawnFrame(
        320,
        160,
        (x, y) =>
          (x > 300 ? (height * exposure) / 60 : 0) +
          (exposure === 60 ? 0 : noise * (((x >> 4) * 7 + (y >> 4) * 3) % 5)),
        { cards: { EXPTIME: exposure } },
      );
    const dark = measured(0, { frame: await shot(60) });
    const darkPlan = {
      dark,
      reference: measured(0, { noise: 1 }),
      sample: [],
      current: [],
      fitting: true,
      laws: new Map(),
    };
    const calibration = { subtract: [dark], flat: null };
    return (
      (await fitDark({ calibration, darkPlan }, await shot(seconds), job))
        .glow !== 1
    );
  };

  testLimit(
    'has squares of 16 px',
    3072,
    3080,
    async (width) =>
      (await measureLevels(await drawnFrame(width, 16, () => 0), 1, job))
        .columns.side === 16,
  );
  testLimit(
    'is smoothed at a peak',
    3.9,
    4.4,
    async (height) => (await glowOf(peak(height))).grid.layers[0][30] < 2,
  );
  testLimit(
    'stands out at one',
    4.9,
    4.3,
    async (height) => (await glowOf(peak(height))).height,
  );
  testLimit(
    'has its floor under so many of 60 squares',
    9,
    5,
    async (count) =>
      (await glowOf((square) => (square < count ? 0 : 9), 0)).floors[0] < 1,
  );
  testLimit(
    'is local, with a peak of 100 over a level',
    8,
    13,
    async (level) =>
      (
        await glowOf(
          (square) => (square < 20 ? 0 : square > 50 ? 100 : level),
          0,
        )
      ).isLocal,
  );
  testLimit(
    'and with a peak of so many of 960 squares',
    6,
    4,
    async (count) => {
      const frame = await drawnFrame(960, 256, (x, y) =>
        y < 16 && x < 16 * count ? 100 : x / 480,
      );
      return (await measureGlow([{ frame, scale: 1 }], 1, job)).isLocal;
    },
  );
  testLimit('is scaled from 60 s', 58.6, 59, fitted);
  testLimit('is halved from a height', 0.1, 0.07, (height) =>
    fitted(30, { height }),
  );
  testLimit('and through a mottled sky', 1, 1000, (noise) =>
    fitted(30, { noise }),
  );
});

describe('corners', () => {
  const FITS = { scale: 1, glow: 1, misfit: null };
  const fromMiddle = (px) => Math.floor(px / 20) - 3;
  /** 1 / flat: from 1 in the middle one of the 7 × 7 patches to 2 in the corners. */
  const gainAt = (x, y) => 1 + (fromMiddle(x) ** 2 + fromMiddle(y) ** 2) / 18;
  /** `skyAt` gives the calibrated sky, by the gain less 1 and the place. */
  const warns = async (skyAt, info = {}) => {
    const flat = {
      frame: await drawnFrame(140, 140, (x, y) => 1 / gainAt(x, y)),
    };
    const light = await drawnFrame(
      140,
      140,
      (x, y) => skyAt(gainAt(x, y) - 1, x, y) / gainAt(x, y),
    );
    Object.assign(light.info, info);
    return measureCornerError(
      { calibration: { flat, subtract: [] } },
      light,
      FITS,
      job,
    );
  };
  const blamesFlat = (counts, flatLevel = 1000) => {
    const plan = {
      calibration: { flat: { frame: { info } } },
      bias: null,
      subtracted: [measured(100, { type: 'bias' })],
    };
    const error = {
      share: -0.1,
      pedestal: -1,
      flatLevel,
      flatPedestal: counts / flatLevel,
    };
    return warnOfCorners(plan, FITS, error).values.cause.key.endsWith(
      'HoldsBias',
    );
  };

  testLimit('are off, from 100', 5.5, 4.5, (error) =>
    warns((out) => 100 + error * out),
  );
  testLimit('are off, in whole counts', 0.55, 0.45, (error) =>
    warns((out) => 1 + error * out, { bitpix: 32 }),
  );
  // A third of the patches are high, a third low: a MAD of `scatter`.
  testLimit('follow the flat through a scatter', 8, 13, (scatter) =>
    warns((out, x, y) => {
      const third = (Math.abs(fromMiddle(x)) + 2 * Math.abs(fromMiddle(y))) % 3;
      return 100 + 100 * out + scatter * (third - 1);
    }),
  );
  testLimit('and with this slope further out', 0.6, 0.3, (slope) =>
    warns((out) => 100 + 100 * Math.min(out, 0.44 + slope * (out - 0.44))),
  );
  testLimit('blame a flat for a bias of 100', 190, 210, blamesFlat);
  testLimit('and for less', 55, 45, blamesFlat);
  testLimit('and one that runs 0–1', 0.88, 0.92, (level) =>
    blamesFlat(100 / 65535, level),
  );
});
