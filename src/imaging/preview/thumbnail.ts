import type { OpenFrame } from '@/fits/frame';
import { selectRank } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { readBlockMeans } from './block-means';
import { THUMBNAIL } from './limits';
import type { Picture } from './picture';
import { GAIN } from './stretch';

/** Opaque 8-bit RGBA, the right way up. */
export interface Thumbnail {
  width: number;
  height: number;
  pixels: Uint8Array;
}

type Plane = Picture['planes'][number];

/** Odd, so that it falls in step with no row. */
const SAMPLE_EVERY = 7;

/** Of every `by`th value that is not missing; 0 if there is none. */
function quantileOf(values: Plane, share: number, by = SAMPLE_EVERY): number {
  const present: number[] = [];
  for (let i = 0, count = values.length; i < count; i += by)
    if (values[i] === values[i]) present.push(values[i]!);
  return present.length > 0
    ? selectRank(present, Math.floor(share * present.length))
    : 0;
}

/** The median size of `valueAt`. */
function usualSize(count: number, valueAt: (i: number) => number): number {
  const sizes = new Float64Array(Math.ceil(count / SAMPLE_EVERY));
  for (let n = 0; n < sizes.length; n++)
    sizes[n] = Math.abs(valueAt(n * SAMPLE_EVERY));
  return quantileOf(sizes, 0.5, 1);
}

/** Makes the sky 0 and neutral in place, and gives the brightness, to which green adds half. */
function neutralise(planes: Plane[]): Float64Array {
  const skies = planes.map((values) => quantileOf(values, 0.5));
  const strongest = Math.max(...skies);
  const brightness = new Float64Array(planes[0]!.length);
  planes.forEach((values, channel) => {
    const sky = skies[channel]!;
    const gain =
      Math.min(...skies) > 0 ? Math.min(strongest / sky, GAIN.max) : 1;
    const weight = planes.length === 1 ? 1 : channel === 1 ? 0.5 : 0.25;
    for (let i = 0, count = values.length; i < count; i++)
      brightness[i]! += weight * (values[i] = gain * (values[i]! - sky));
  });
  return brightness;
}

/** The mean of each value and its two neighbours, `by` apart. */
function blurAlong(from: Plane, side: number, by: number): Float64Array {
  const to = new Float64Array(from.length);
  for (let line = 0; line < side; line++) {
    let i = by === 1 ? line * side : line;
    let before = from[i]!;
    let own = before;
    for (let left = side - 1; left >= 0; left--, i += by) {
      const after = left > 0 ? from[i + by]! : own;
      to[i] = (before + own + after) / 3;
      before = own;
      own = after;
    }
  }
  return to;
}

/** What red and blue have over the brightness, at a coarser scale, and faded where that is no more than noise. */
function tintsOf(planes: Plane[], brightness: Plane, side: number): Plane[] {
  const [red, blue] = [planes[0]!, planes[2]!].map((values) => {
    for (let i = 0, count = values.length; i < count; i++)
      values[i] = values[i]! - brightness[i]! || 0;
    return blurAlong(blurAlong(values, side, 1), side, side);
  }) as [Float64Array, Float64Array];
  const faint =
    THUMBNAIL.faintTint *
    usualSize(red.length, (i) => Math.hypot(red[i]!, blue[i]!));
  for (let i = 0, count = red.length; i < count; i++) {
    const power = red[i]! * red[i]! + blue[i]! * blue[i]!;
    const kept = power > 0 ? power / (power + faint * faint) : 0;
    red[i]! *= kept;
    blue[i]! *= kept;
  }
  return [red, blue];
}

/**
 * An arcsinh curve about the sky. Auto stretch would spread the noise from black
 * upwards, so a frame with little in it would be all grain.
 */
function curveFor(
  brightness: Plane,
  sky: number,
): { soft: number; gain: number } {
  const count = brightness.length;
  const noise =
    usualSize(count - 1, (i) => brightness[i + 1]! - brightness[i]!) /
    Math.SQRT2;
  const spread = usualSize(count, (i) => brightness[i]!);
  const { straight, white } = THUMBNAIL;
  const top =
    Math.max(
      quantileOf(brightness, white.share, 1),
      white.noises * noise,
      white.spreads * spread,
    ) || 1;
  const soft =
    Math.max(straight.noises * noise, straight.spreads * spread) || top;
  return { soft, gain: (1 - sky) / Math.asinh(top / soft) };
}

/** The middle square of a frame, small and smooth enough to show its target. */
export const readThumbnail = async (
  frame: OpenFrame,
  job: Job,
): Promise<Thumbnail> => {
  const { imageType, rowOrder, colourFormat } = frame.info;
  const samples =
    THUMBNAIL.samples[colourFormat === 'mono' ? 'mono' : 'colour'];
  const { planes, width: side } = await readBlockMeans(
    frame,
    THUMBNAIL.side,
    samples,
    job,
  );
  const brightness = neutralise(planes);
  // A calibration frame's colour tells nothing.
  const [red, blue] =
    planes.length === 3 && (imageType ?? 'light') === 'light'
      ? tintsOf(planes, brightness, side)
      : [];
  const sky = imageType === 'flat' ? THUMBNAIL.flat : THUMBNAIL.sky;
  const { soft, gain } = curveFor(brightness, sky);

  const pixels = new Uint8ClampedArray(4 * side * side).fill(255);
  for (let y = 0; y < side; y++) {
    let at = 4 * side * (rowOrder === 'bottom-up' ? side - 1 - y : y);
    for (let i = y * side, end = i + side; i < end; i++, at += 4) {
      const level = brightness[i]! / soft;
      const grey = 255 * (sky + gain * Math.asinh(level));
      // The curve's slope, so that a bright star stays white.
      const slope = (255 * gain) / soft / Math.sqrt(1 + level * level);
      const r = red ? slope * red[i]! : 0;
      const b = blue ? slope * blue[i]! : 0;
      pixels[at] = grey + r;
      pixels[at + 1] = grey - (r + b) / 2;
      pixels[at + 2] = grey + b;
    }
  }
  return { width: side, height: side, pixels: new Uint8Array(pixels.buffer) };
};
