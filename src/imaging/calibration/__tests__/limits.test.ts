import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';

import { isAbove, lacksBias, looksBiasFree } from '../bias-and-dark';
import { isBiasLeft, measureCornerError, warnOfCorners } from '../corners';
import { correctionOf } from '../correction';
import { listPixelsToCorrect } from '../cosmetic';
import { fitDark } from '../dark-fit';
import { measureDarkStrength, sampleHotPixels } from '../dark-strength';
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
  /** Sixteen ratios, whose standard error is 0.37 of `scatter`. */
  const fitOf = async (strength, scatter = 0) => {
    const ratios = Array.from(
      { length: 16 },
      (_, n) => strength + (n & 1 ? scatter : -scatter),
    );
    const darkPlan = { sample: sampleOf(17), current: [{}], fitting: true };
    return fitDark({ darkPlan }, await withHot([99, ...ratios]), job);
  };
  const corrected = async (heights, fit, darkNoise = 0, noise = 0) => {
    const plan = {
      dark: await darkOf(heights, darkNoise),
      reference: measured(0, { noise }),
      sample: sampleOf(1),
    };
    return (await listPixelsToCorrect(plan, [{ cosmetic: true, ...fit }], job))
      .length;
  };
  const UNSCALED = { scale: 1, misfit: 0 };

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

  testLimit(
    'fit when stronger',
    1.14,
    1.16,
    async (k) => !(await fitOf(k)).cosmetic,
  );
  testLimit(
    'fit when weaker',
    0.86,
    0.84,
    async (k) => !(await fitOf(k)).cosmetic,
  );
  testLimit(
    'fit at 1.5, given a scatter',
    0.36,
    0.32,
    async (scatter) => !(await fitOf(1.5, scatter)).cosmetic,
  );
  testLimit(
    'scale the dark',
    0.025,
    0.015,
    async (k) => (await fitOf(k)).scale < 1,
  );
  testLimit(
    'do so at 0.3, given a scatter',
    0.19,
    0.22,
    async (scatter) => (await fitOf(0.3, scatter)).scale < 1,
  );

  testLimit('are corrected over the dark’s σ', 5.2, 4.8, (h) =>
    corrected([h], UNSCALED, 1),
  );
  testLimit('and over the light’s', 2.1, 1.9, (h) =>
    corrected([h], UNSCALED, 0, 1),
  );
  testLimit(
    'and, once scaled, near the hottest',
    91,
    89,
    async (h) => (await corrected([100, h], { scale: 0.5 })) === 2,
  );
  testLimit('are all corrected, in 1000 px', 20, 21, async (count) => {
    const frame = await drawnFrame(1000, 1, (x) =>
      x % 20 === 9 && x < 20 * count ? x : 0,
    );
    const plan = {
      dark: measured(0, { frame }),
      reference: measured(0),
      sample: [],
    };
    return (
      (await listPixelsToCorrect(plan, [{ cosmetic: true, ...UNSCALED }], job))
        .length === count
    );
  });
});

describe('corners', () => {
  const FITS = { scale: 1, cosmetic: false, misfit: null };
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
