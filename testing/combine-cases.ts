import { memoryFrame, readWhole } from '@testing/frames';

import { combineFrames } from '@/imaging/combine/combine-frames';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';

import { MemoryFile } from './memory-file';

export const combineInMemory = async (request, job = createJob()) => {
  const file = new MemoryFile('out.fits');
  const result = await combineFrames(
    { kappa: 2.5, cards: [], ...request },
    file,
    job,
  );
  return { ...result, ...(await readWhole(file)), bytes: file.bytes };
};

/** A seeded job that mixes encodings, outliers, missing pixels, masters and scales. */
export const randomRequest = async (seed, { frames, method }) => {
  const { uniform, between, normal } = createRandom(seed);
  const sometimes = (share) => uniform() < share;
  const oneOf = (...choices) => choices[Math.floor(between(0, choices.length))];
  const shape = {
    width: oneOf(2, 7, 8, 12),
    height: oneOf(2, 5, 9),
    channels: sometimes(0.2) ? 3 : 1,
  };
  const length = shape.width * shape.height * shape.channels;
  const isPlain = sometimes(0.35);
  // In calibrated floats, rounding alone would decide a clip at the lowest noise.
  const noise = oneOf(isPlain ? 0.4 : 100, 30, 3000);
  const level = oneOf(0, 1000, 32768, 65000);

  const makeFrame = (bitpix, hasGaps) => {
    const top = bitpix === 8 ? 255 : 65535;
    const values = Array.from({ length }, () => {
      if (hasGaps && sometimes(0.1))
        return bitpix < 0 ? oneOf(NaN, Infinity) : 7;
      const value = sometimes(0.04)
        ? between(0, top)
        : level + noise * normal();
      return bitpix < 0 ? value : Math.round(Math.max(0, Math.min(top, value)));
    });
    const cards =
      hasGaps && bitpix > 0 ? { BLANK: bitpix === 16 ? 7 - 32768 : 7 } : {};
    return memoryFrame(shape, values, { bitpix, cards });
  };
  const makeMaster = async (value) => ({
    frame: await memoryFrame(
      shape,
      Array.from({ length }, () => (sometimes(0.05) ? oneOf(NaN, 0) : value())),
      { bitpix: -32 },
    ),
  });

  const anyBitpix = () => oneOf(16, 16, 16, -32, -32, 8, 32, -64);
  const [bitpix, isMixed, hasGaps] = [
    anyBitpix(),
    sometimes(0.1),
    sometimes(0.25),
  ];
  const isScaled = !isPlain && sometimes(0.4);
  const isTinted = !isPlain && sometimes(0.3);
  const inputs = [];
  for (let k = 0; k < frames; k++) {
    inputs.push({
      frame: await makeFrame(isMixed ? anyBitpix() : bitpix, hasGaps),
      scale: isScaled ? between(0.99, 1.01) : 1,
      cellScales: isTinted
        ? Array.from({ length: 12 }, () => between(0.99, 1.01))
        : undefined,
    });
  }
  const subtract = [];
  for (let n = isPlain ? 0 : oneOf(0, 1, 2); n > 0; n--)
    subtract.push({
      ...(await makeMaster(() => between(10, 20))),
      scale: oneOf(1, 2.5),
    });
  return {
    inputs,
    calibration: { subtract },
    method,
    kappa: oneOf(1.5, 2, 2.5, 5),
    background: sometimes(0.6)
      ? {
          levels: [level, level + 9, level - 9],
          noise: [noise, 1.1 * noise, 0.9 * noise],
        }
      : undefined,
  };
};

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);
const meanOf = (values) => sumOf(values) / values.length;

const expectedPixel = (values, { method, kappa, background }, channel) => {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = [sorted[(values.length - 1) >> 1], sorted[values.length >> 1]];
  const median = meanOf(middle);
  if (method === 'median') return median;
  if (method === 'mean') return meanOf(values);
  if (kappa >= Math.sqrt(values.length - 1)) {
    if (!background) return meanOf(values);
    const reach =
      2 * kappa * background.noise[channel] +
      Math.max(median - background.levels[channel], 0) / 2;
    return meanOf(
      values.filter(
        (value) => middle.includes(value) || Math.abs(value - median) <= reach,
      ),
    );
  }
  let kept = values;
  for (let pass = 0; pass < 2; pass++) {
    const mean = meanOf(kept);
    const sigma = Math.sqrt(meanOf(kept.map((value) => (value - mean) ** 2)));
    kept = values.filter(
      (value) => Math.abs(value - mean) <= kappa * sigma * (1 + 1e-9),
    );
  }
  return meanOf(kept);
};

/** The same job by whole frames and one pixel at a time, sharing no code with the pipeline. */
export const expectedPlanes = async (request) => {
  const { inputs, calibration } = request;
  const { width, height, channels } = inputs[0].frame.info;
  const pixelsOf = async ({ frame }) => {
    const { planes } = await readWhole(frame.file);
    return (plane, x, y) => planes[plane][y * width + x];
  };
  const darks = await Promise.all(calibration.subtract.map(pixelsOf));
  const calibrated = (raw, plane, x, y) => {
    const offset = sumOf(
      darks.map(
        (dark, n) => calibration.subtract[n].scale * dark(plane, x, y) || 0,
      ),
    );
    return raw(plane, x, y) - offset;
  };
  const raws = await Promise.all(inputs.map(pixelsOf));
  return Array.from({ length: channels }, (_, channel) =>
    Array.from({ length: width * height }, (_, i) => {
      const [x, y] = [i % width, Math.floor(i / width)];
      const cell = 4 * channel + 2 * (y & 1) + (x & 1);
      const values = inputs
        .map(
          ({ scale, cellScales }, k) =>
            calibrated(raws[k], channel, x, y) *
            scale *
            (cellScales?.[cell] ?? 1),
        )
        .filter(Number.isFinite);
      return values.length > 0 ? expectedPixel(values, request, channel) : 0;
    }),
  );
};

/** The pixels that differ by more than float32's rounding. */
export const wrongPixels = (planes, expected) =>
  expected.flatMap((plane, channel) =>
    plane.flatMap((value, i) =>
      Math.abs(planes[channel][i] - value) <= 1e-3 + 4e-7 * Math.abs(value)
        ? []
        : [{ channel, i, expected: value, found: planes[channel][i] }],
    ),
  );
