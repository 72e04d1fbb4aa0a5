import type { OpenFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import type { Clipping } from './clipping';
import type { Distribution } from './distribution';
import { measureChannels } from './distribution';
import { readFullPass } from './full-pass';
import type { Range } from './picture';
import { layoutOf, PREVIEW_SIDE, stepWithin } from './picture';
import { readStride } from './stride';
import type { Texture } from './texture';
import { packTexture } from './texture';
import { withZero } from './zero-border';

/** From a few rows. The full pass does not replace its statistics, since only single pixels have the noise that shows at 100%. */
interface QuickPreview {
  texture: Texture;
  channels: Distribution[];
  /** Of the samples taken; the frame's own may be wider. */
  range: Range;
  /** Some pixels were stepped over, so its medians are estimates. */
  isSampled: boolean;
}

/** From every pixel. */
interface FullPreview {
  texture: Texture;
  range: Range;
  clipping: Clipping;
}

/** Three channels at the full preview size would take three times as long to appear. */
const QUICK_PREVIEW_SAMPLES = 330_000;

const strideOf = ({ info }: OpenFrame): number => {
  const { period, channels } = layoutOf(info);
  const finest = stepWithin(info, PREVIEW_SIDE);
  if (Math.max(info.width, info.height) <= PREVIEW_SIDE) return finest;
  const step = Math.sqrt(
    (info.width * info.height * channels) / QUICK_PREVIEW_SAMPLES,
  );
  return Math.max(finest, period * Math.round(step / period));
};

export const readQuickPreview = async (
  frame: OpenFrame,
  job: Job,
): Promise<QuickPreview> => {
  const { zeroRuns, ...picture } = await readStride(
    frame,
    strideOf(frame),
    job,
  );
  return {
    channels: await measureChannels(picture, job),
    texture: await packTexture(picture, job),
    range: zeroRuns.inside < Infinity ? withZero(picture.range) : picture.range,
    isSampled: picture.step > 1,
  };
};

export const readFullPreview = async (
  frame: OpenFrame,
  job: Job,
): Promise<FullPreview> => {
  const step = stepWithin(frame.info, PREVIEW_SIDE);
  const { picture, clipping } = await readFullPass(frame, step, job);
  const texture = await packTexture(picture, job);
  return { texture, range: picture.range, clipping };
};
