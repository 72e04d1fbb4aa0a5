import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { autoStretch, measureForStretch } from '@/imaging/preview/auto-stretch';
import { readFullPreview, readQuickPreview } from '@/imaging/preview/preview';
import { scaleOf } from '@/imaging/preview/stretch';
import { createRandom } from '@/imaging/simulation/random';

import { memoryFits } from './frames';

export const job = createJob();

export const fill = ({ width, height, channels = 1 }, valueAt, seed = 1) => {
  const random = createRandom(seed);
  return Float64Array.from({ length: width * height * channels }, (_, i) =>
    valueAt({
      x: i % width,
      y: Math.floor(i / width) % height,
      plane: Math.floor(i / width / height),
      random,
    }),
  );
};

export const preview = (shape, values, options?) =>
  withFrame(memoryFits(shape, values, options), async (frame) => {
    const first = await readQuickPreview(frame, job);
    const full = await readFullPreview(frame, job);
    const scale = scaleOf(full.range);
    const auto = autoStretch(measureForStretch(first.channels, scale), 0.15);
    return { first, full, scale, auto };
  });

/** What the shader reads from a texture. */
export const texelAt = (texture, x, y, channel = 0) => {
  const at = 4 * ((channel * texture.height + y) * texture.width + x);
  const [low, middle, high] = texture.texels.subarray(at, at + 3);
  const code = low + 256 * middle + 65536 * high;
  return code === 0 ? NaN : texture.origin + (code - 1) * texture.unit;
};

/** The stretch formula, on a physical value. */
export const shown = (value, { min, max }, stretch, gain = 1) => {
  const x = (value - min) / (max - min);
  const v = (x * gain - stretch.black) / (stretch.highlight - stretch.black);
  return Math.min(1, Math.max(0, v)) ** (1 / stretch.gamma);
};
