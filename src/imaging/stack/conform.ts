import type { Frame } from '@/fits/frame';
import { inRowOrderOf } from '@/imaging/basics/row-order';
import type { MeasuredFrame } from '@/imaging/calibration/units';
import { measureFrame, scaleBetween } from '@/imaging/calibration/units';
import type { Job } from '@/imaging/job';

import { withoutZeroBorder } from './zero-border';

const BYTE_TO_WORD = 65535 / 255;

/** What brings a light's values to the reference's units. */
export const scaleToReference = (
  light: MeasuredFrame,
  reference: MeasuredFrame,
): number => {
  const scale = scaleBetween(light, reference);
  const inBytes = light.frame.info.bitpix === 8;
  if (scale !== 1 || inBytes === (reference.frame.info.bitpix === 8))
    return scale;
  // A camera's 8-bit mode keeps the top byte; a mere change of format keeps the values.
  const [byte, wide] = inBytes ? [light, reference] : [reference, light];
  if (!(wide.level > byte.level * Math.sqrt(BYTE_TO_WORD))) return 1;
  return inBytes ? BYTE_TO_WORD : 1 / BYTE_TO_WORD;
};

/** The frame, reading as `scale` times its values. */
export const scaledFrame = (frame: Frame, scale: number): Frame => {
  const { info, encoding } = frame;
  const units = {
    bzero: scale * encoding.bzero,
    bscale: scale * encoding.bscale,
  };
  return {
    ...frame,
    info: { ...info, ...units },
    encoding: { ...encoding, ...units },
  };
};

/** The light as it is to be read: in the reference's row order and units, with a border of zeros as missing pixels. */
export const conformLight = async (
  light: Frame,
  reference: MeasuredFrame,
  job: Job,
): Promise<Frame> => {
  const wanted = reference.frame.info;
  const frame = inRowOrderOf(await withoutZeroBorder(light), wanted);
  const { info } = frame;
  const sameUnits = info.bitpix === 16 && wanted.bitpix === 16;
  const scale = sameUnits
    ? 1
    : scaleToReference(await measureFrame(light, job), reference);
  return scaledFrame(
    { ...frame, info: { ...info, rowOrder: wanted.rowOrder } },
    scale,
  );
};
