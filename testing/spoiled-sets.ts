import { createRandom } from '@/imaging/simulation/random';

import { createCamera, times } from './calibration-sets';

const { exp, hypot, sin, round, min, max } = Math;

/** A camera with a random mosaic and amp glow, and ways to spoil what it shoots. Places run 0–1. */
export const createRig = (seed, options = {}) => {
  const random = createRandom(7919 * seed);
  const camera = createCamera({
    seed,
    pattern: seed % 2 ? 'GRBG' : null,
    ...options,
  });
  const { width, height, darkCurrent } = camera.sensor;
  darkCurrent.forEach((current, i) => {
    const glow = exp(
      -12 * hypot(1 - (i % width) / width, i / width / height - 0.3),
    );
    // Hot pixels that stay under the ceiling when the camera warms.
    darkCurrent[i] = (current > 1 ? current / 8 : current) + 1.5 * glow;
  });
  const ofLight = (change) => (value, x, y) =>
    500 + (value - 500) * change(x, y);
  const everywhere = (counts) => new Float32Array(width * height).fill(counts);
  return {
    ...camera,
    random,
    everywhere,
    leak: (counts) => (value, x, y) => value + counts * exp(-4 * hypot(x, y)),
    dew: (depth) =>
      ofLight(
        (x, y) => 1 - depth * exp(-12 * ((x - 0.5) ** 2 + (y - 0.5) ** 2)),
      ),
    tilt: (slope) => ofLight((x) => 1 + slope * (x - 0.5)),
    flicker: (depth, cycles, phase = random.between(0, 7)) =>
      ofLight((_, y) => 1 + depth * sin(6.283 * cycles * y + phase)),
    /** Each pixel stops at a well of its own, the same in every frame. */
    wells: (counts, spread) => {
      const { normal } = createRandom(seed);
      const wells = times(
        width * height,
        () => counts * (1 + spread * normal()),
      );
      let i = 0;
      return (value) => min(value, wells[i++ % wells.length]);
    },
    /** An offset for each row. */
    rowNoise: (counts) => {
      const offsets = times(height, () => counts * random.normal());
      return (value, _, y) =>
        value + offsets[min(height - 1, Math.floor(y * height + 1e-6))];
    },
    inEightBits: (value) => max(0, min(255, round((value - 400) / 16))),
  };
};
