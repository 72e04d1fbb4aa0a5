import { cellAt, channelAt } from '@/fits/bayer';

import { createRandom } from './random';
import type { Colour, Sensor } from './sensor';

type Field = Pick<Sensor, 'width' | 'height' | 'pattern'>;

/** A Gaussian spot of light: a star, or one cloud of a nebula. */
export interface Glow {
  x: number;
  y: number;
  sigma: number;
  peak: Colour;
}

export interface Sky {
  background: Colour;
  stars: Glow[];
  nebula: Glow[];
}

export interface SkyOptions {
  seed: number;
  stars?: number;
  /** Peak counts of the brightest possible star. */
  brightest?: number;
  background?: Colour;
  nebula?: boolean;
}

export const createSky = (
  { width, height }: Field,
  {
    seed,
    stars = 150,
    brightest = 30000,
    background = [700, 1000, 600],
    nebula = false,
  }: SkyOptions,
): Sky => {
  const { between, uniform } = createRandom(seed);
  const star = (): Glow => {
    const peak = brightest * 0.005 ** Math.sqrt(uniform());
    const warmth = between(-0.35, 0.35);
    return {
      x: between(0, width),
      y: between(0, height),
      sigma: 1.5,
      peak: [0.7 * peak * (1 + warmth), peak, 0.6 * peak * (1 - warmth)],
    };
  };
  // A red shell of hydrogen around a teal core of oxygen.
  const size = Math.min(width, height);
  const cloud = (index: number): Glow => {
    const inShell = index % 4 > 0;
    const angle = between(0, 2 * Math.PI);
    const reach = size * (inShell ? between(0.17, 0.25) : between(0, 0.11));
    return {
      x: width / 2 + 1.3 * reach * Math.cos(angle),
      y: height / 2 + reach * Math.sin(angle),
      sigma: size * (inShell ? between(0.015, 0.045) : between(0.04, 0.07)),
      peak: inShell ? [150, 30, 30] : [10, 90, 75],
    };
  };
  return {
    background,
    stars: Array.from({ length: stars }, star),
    nebula: Array.from({ length: nebula ? 80 : 0 }, (_, index) => cloud(index)),
  };
};

/** The channel of each cell of the mosaic; a mono sensor sees green. */
const cellChannels = ({ pattern }: Field): number[] =>
  [0, 1, 2, 3].map((cell) =>
    pattern ? channelAt(pattern, cell, cell >> 1) : 1,
  );

/** Even light of one colour, as from a flat panel. */
export const renderPanel = (field: Field, colour: Colour): Float32Array => {
  const { width, height } = field;
  const levels = cellChannels(field).map((channel) => colour[channel]!);
  const light = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) light[i] = levels[cellAt(x, y)]!;
  }
  return light;
};

/** The light on the sensor when a star at (x, y) has moved to (x + dx, y + dy). */
export const renderSky = (
  field: Field,
  sky: Sky,
  dx = 0,
  dy = 0,
): Float32Array => {
  const { width, height } = field;
  const channels = cellChannels(field);
  const light = renderPanel(field, sky.background);
  for (const { x: centreX, y: centreY, sigma, peak } of [
    ...sky.stars,
    ...sky.nebula,
  ]) {
    const profile = (centre: number, length: number): [number, number[]] => {
      const first = Math.max(0, Math.ceil(centre - 4.5 * sigma));
      const count = Math.min(length, Math.ceil(centre + 4.5 * sigma)) - first;
      return [
        first,
        Array.from({ length: count }, (_, i) =>
          Math.exp(-0.5 * ((first + i - centre) / sigma) ** 2),
        ),
      ];
    };
    const [left, across] = profile(centreX + dx, width);
    const [top, down] = profile(centreY + dy, height);
    down.forEach((rowShare, row) => {
      const y = top + row;
      for (let x = left; x < left + across.length; x++) {
        light[y * width + x]! +=
          peak[channels[cellAt(x, y)]!]! * rowShare * across[x - left]!;
      }
    });
  }
  return light;
};
