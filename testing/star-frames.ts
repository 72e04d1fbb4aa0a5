import { transformOf, UNMOVED } from '@/imaging/basics/placement';
import { createRandom } from '@/imaging/simulation/random';

import { memoryFits } from './frames';

export const FIELD = { width: 480, height: 360 };

/** Stars over the frame and as far around it as a turn can bring in. Few are bright, as in the sky. */
export const starField = (seed, count = 120, faintest = 400) => {
  const { between, uniform } = createRandom(seed);
  return Array.from({ length: 2 * count }, () => ({
    x: between(-60, 540),
    y: between(-110, 470),
    peak: faintest / uniform(),
  }));
};

/** The counts of one light. `clear` gives the share of starlight that reaches a pixel. */
export const drawLight = (
  stars,
  {
    seed,
    placement = {},
    sigma = 1.3,
    trail = 0,
    sky = 300,
    clear = () => 1,
    tint = [1, 1, 1, 1],
    hotPixels = 200,
    size = FIELD,
  },
) => {
  const { width, height } = size;
  const { cos, sin, x0, y0 } = transformOf({ ...UNMOVED, ...placement }, size);
  const light = new Float32Array(width * height).fill(sky);
  const reach = Math.ceil(5 * sigma);
  const steps = 2 * trail + 1;
  for (const star of stars) {
    // A star keeps its flux however it is spread.
    const peak = (star.peak * (1.3 / sigma) ** 2) / steps;
    const y = sin * star.x + cos * star.y + y0;
    for (let step = 0; step < steps; step++) {
      const x = cos * star.x - sin * star.y + x0 + (step - trail) / 2;
      for (let v = Math.round(y) - reach; v <= y + reach; v++) {
        for (let u = Math.round(x) - reach; u <= x + reach; u++) {
          if (u < 0 || v < 0 || u >= width || v >= height) continue;
          const squared = (u - x) ** 2 + (v - y) ** 2;
          light[v * width + u] +=
            clear(u, v) * peak * Math.exp(-squared / (2 * sigma * sigma));
        }
      }
    }
  }
  const sensor = createRandom(77);
  for (let n = 0; n < hotPixels; n++)
    light[Math.floor(sensor.between(0, light.length))] += Math.exp(
      sensor.between(3, 9),
    );
  const { normal } = createRandom(seed);
  return light.map((value, i) => {
    const signal = value * tint[2 * (Math.floor(i / width) & 1) + (i & 1)];
    const counts = 500 + signal + Math.sqrt(signal + 16) * normal();
    return Math.min(65535, Math.round(counts));
  });
};

let shots = 0;

/** A file with noise of its own. */
export const lightFile = (stars, { name, cards, ...options } = {}) =>
  memoryFits(
    options.size ?? FIELD,
    drawLight(stars, { seed: ++shots, ...options }),
    { name: name ?? `light${shots}.fits`, cards: { EXPTIME: 60, ...cards } },
  );
