import type { Job } from '@/imaging/job';

import type { Picture } from './picture';
import { inSteps } from './steps';

/**
 * A picture for a shader, its planes one below the other. A GPU may cut a float
 * image to 8 bits, so each sample is a 24-bit code in an opaque RGBA texel,
 * lowest byte in red. Code 0 is a missing pixel.
 */
export interface Texture extends Omit<Picture, 'planes' | 'range'> {
  channels: number;
  texels: Uint8Array;
  /** A code stands for `origin + (code − 1) × unit`. */
  origin: number;
  unit: number;
}

const TOP_CODE = 2 ** 24 - 2;
const OPAQUE = 0xff << 24;

function pack(
  values: ArrayLike<number>,
  from: number,
  to: number,
  origin: number,
  perUnit: number,
  out: Int32Array,
): void {
  const opaque = OPAQUE;
  // NaN becomes 0 under `|`.
  for (let i = from; i < to; i++)
    out[i] = ((values[i]! - origin) * perUnit + 1.5) | opaque;
}

export const packTexture = async (
  { planes, range, ...place }: Picture,
  job: Job,
): Promise<Texture> => {
  const size = place.width * place.height;
  const origin = range.min || 0;
  const span = range.max - origin || Math.abs(origin) || 1;
  // A power of two keeps whole counts exact.
  const unit = 2 ** Math.ceil(Math.log2(span / TOP_CODE));
  const words = new Int32Array(size * planes.length);
  for (const [channel, values] of planes.entries()) {
    const out = words.subarray(channel * size);
    await inSteps(size, job, (from, to) =>
      pack(values, from, to, origin, 1 / unit, out),
    );
  }
  const texels = new Uint8Array(words.buffer);
  return { ...place, channels: planes.length, texels, origin, unit };
};
