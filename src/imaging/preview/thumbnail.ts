import type { OpenFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import { autoLevels } from './auto-stretch';
import { measureChannels } from './distribution';
import { stepWithin } from './picture';
import { readStride } from './stride';

/** Opaque 8-bit RGBA, the right way up. */
export interface Thumbnail {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const THUMBNAIL_SIDE = 128;
const BINS = 2048;
// Brighter than the Viewer's sky, to stand out from the dark row around it.
const TARGET = 0.22;

/** A small auto-stretched picture from a few rows. */
export const readThumbnail = async (
  frame: OpenFrame,
  job: Job,
): Promise<Thumbnail> => {
  const step = stepWithin(frame.info, THUMBNAIL_SIDE);
  const picture = await readStride(frame, step, job);
  const { width, height, planes } = picture;
  const channels = await measureChannels(picture, job, BINS);
  const { blacks, whites, gamma } = autoLevels(
    frame.info,
    channels,
    picture.range,
    TARGET,
  );

  const flipped = frame.info.rowOrder === 'bottom-up';
  const pixels = new Uint8ClampedArray(4 * width * height).fill(255);
  const power = 1 / gamma;
  for (let channel = 0; channel < 3; channel++) {
    const values = planes[channel] ?? planes[0]!;
    const black = blacks[channel]!;
    const window = whites[channel]! - black;
    for (let y = 0; y < height; y++) {
      let at = 4 * width * (flipped ? height - 1 - y : y) + channel;
      for (let i = y * width, end = i + width; i < end; i++, at += 4) {
        const level = (values[i]! - black) / window;
        pixels[at] = level > 0 ? 255 * level ** power : 0;
      }
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
};
