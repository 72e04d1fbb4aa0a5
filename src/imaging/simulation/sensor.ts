import type { BayerPattern } from '@/fits/bayer';

import { createRandom } from './random';

export type Colour = readonly [red: number, green: number, blue: number];

export interface SensorOptions {
  seed: number;
  width: number;
  height: number;
  pattern?: BayerPattern | null;
  hotPixels?: number;
  /** The share of light lost in the corners. */
  vignetting?: number;
  dustMotes?: number;
}

/** A camera behind a telescope: the truth that calibration should recover. */
export interface Sensor {
  width: number;
  height: number;
  pattern: BayerPattern | null;
  /** Counts a second at −10 °C. */
  darkCurrent: Float32Array;
  /** The share of light that reaches each pixel. */
  response: Float32Array;
}

export const createSensor = ({
  seed,
  width,
  height,
  pattern = null,
  hotPixels = 60,
  vignetting = 0.3,
  dustMotes = 3,
}: SensorOptions): Sensor => {
  const random = createRandom(seed);
  const darkCurrent = new Float32Array(width * height).fill(0.2);
  for (let n = 0; n < hotPixels; n++) {
    darkCurrent[Math.floor(random.between(0, width * height))] = random.between(
      20,
      400,
    );
  }

  const response = new Float32Array(width * height);
  const cornerSquared = (width * width + height * height) / 4;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const offAxis =
        ((x - width / 2) ** 2 + (y - height / 2) ** 2) / cornerSquared;
      response[i] = (1 - vignetting * offAxis) * (1 + 0.005 * random.normal());
    }
  }
  for (let n = 0; n < dustMotes; n++) {
    const radius = random.between(0.03, 0.06) * Math.min(width, height);
    const moteX = random.between(0.15, 0.85) * width;
    const moteY = random.between(0.15, 0.85) * height;
    for (let y = Math.ceil(moteY - 2 * radius); y < moteY + 2 * radius; y++) {
      for (let x = Math.ceil(moteX - 2 * radius); x < moteX + 2 * radius; x++) {
        const fromRing = Math.hypot(x - moteX, y - moteY) / radius - 0.8;
        response[y * width + x]! *=
          1 - 0.08 * Math.exp(-8 * fromRing * fromRing);
      }
    }
  }
  return { width, height, pattern, darkCurrent, response };
};

export interface Exposure {
  seed: number;
  exposureSec: number;
  /** Counts that a perfect pixel would collect; none with the cap on. */
  light?: Float32Array;
  tempC?: number;
  biasLevel?: number;
  readNoise?: number;
  /** The camera's own full scale. */
  ceiling?: number;
}

const DOUBLING_C = 6;

/** One raw frame in whole counts, with shot and read noise. */
export const expose = (
  { darkCurrent, response }: Sensor,
  {
    seed,
    exposureSec,
    light,
    tempC = -10,
    biasLevel = 500,
    readNoise = 8,
    ceiling = 65535,
  }: Exposure,
): Float32Array => {
  const { normal } = createRandom(seed);
  const { sqrt, round } = Math;
  const darkSeconds = exposureSec * 2 ** ((tempC + 10) / DOUBLING_C);
  const counts = new Float32Array(response.length);
  for (let i = 0; i < counts.length; i++) {
    const signal =
      darkCurrent[i]! * darkSeconds + (light ? light[i]! * response[i]! : 0);
    const value = round(
      biasLevel + signal + normal() * sqrt(signal + readNoise * readNoise),
    );
    counts[i] = value < 0 ? 0 : value > ceiling ? ceiling : value;
  }
  return counts;
};
