import { findNumber } from '@/fits/cards';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import { withoutCards } from '@/fits/output-cards';
import type { Job } from '@/imaging/job';

import type { MasterFiles } from './masters';
import { remembered } from './remembered';
import { measureFrame, WORD_SCALE } from './units';

/** MaxIm adds 100 counts to what it has calibrated, and says so with PEDESTAL = −100. */
export const withoutPedestal = async (
  frame: Frame,
  job: Job,
): Promise<Frame> => {
  const { cards, encoding, info } = frame;
  const pedestal = findNumber(cards, 'PEDESTAL') ?? 0;
  // A raw frame's pedestal is part of its bias, and leaves with it.
  if (!info.biasRemoved || pedestal >= 0) return frame;
  // The card outlives a conversion to 0–1.
  const { fullScale } = await measureFrame(frame, job);
  const bzero =
    encoding.bzero + (fullScale === 1 ? pedestal / WORD_SCALE : pedestal);
  return {
    ...frame,
    cards: withoutCards(cards, ['PEDESTAL']),
    encoding: { ...encoding, bzero },
    info: { ...info, bzero },
  };
};

export const masterWithoutPedestal = remembered(withoutPedestal);

/** A pedestal does no harm to a light until a flat divides it. */
export const inspectLight = async (
  file: FrameFile,
  { flat }: MasterFiles,
  job: Job,
): Promise<Frame> => {
  const frame = await inspectFrame(file);
  return flat ? withoutPedestal(frame, job) : frame;
};
