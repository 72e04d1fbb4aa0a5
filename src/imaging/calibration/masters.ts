import { Fault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { sameSize } from '@/fits/shape';
import { inRowOrderOf, storedOppositeWays } from '@/imaging/basics/row-order';
import { masterName, sizeText } from '@/imaging/basics/wording';

import { remembered } from './remembered';

export type Masters<T> = Partial<Record<MasterType, T | null>>;

/** The user's choices of how the masters are used. */
export interface MasterUse {
  /** False takes off a dark as it is, even where it does not fit. */
  fitDark?: boolean;
  flatHoldsBias?: boolean;
}

export type MasterFiles = Masters<FrameFile> & MasterUse;
export type MasterFrames = Masters<Frame> &
  MasterUse & {
    /** For a plan that is only to be described: the flat's means come from a few rows, not from all of it. */
    roughMeans?: boolean;
  };

export const inspectMasters = async (
  files: MasterFiles,
): Promise<MasterFrames> => {
  const { fitDark, flatHoldsBias } = files;
  const frames: MasterFrames = { fitDark, flatHoldsBias };
  for (const type of MASTER_TYPES) {
    const file = files[type];
    if (file) frames[type] = await inspectFrame(file);
  }
  return frames;
};

const turnedOnce = remembered(inRowOrderOf);

/** As `inRowOrderOf`, but the same frame for all the lights that it is turned over for. */
export const masterInRowOrderOf = (master: Frame, light: FrameInfo): Frame =>
  storedOppositeWays(master.info, light) ? turnedOnce(master, light) : master;

export const blankFault = ({ file }: Frame): Fault =>
  Object.assign(new Fault('bad-input', { key: 'checks.noPixels' }), {
    fileName: file.name,
  });

/** What the headers alone show to stand in the way of using these masters. */
export const findMasterFault = (
  light: FrameInfo,
  masters: Masters<{ info: FrameInfo }> & MasterUse,
): Fault | null => {
  for (const type of MASTER_TYPES) {
    const info = masters[type]?.info;
    if (!info || sameSize(info, light)) continue;
    return new Fault('size-mismatch', {
      key: 'calibration.sizeMismatch',
      values: {
        master: masterName(type),
        masterSize: sizeText(info),
        size: sizeText(light),
      },
    });
  }
  const { bias, dark, flat, flatHoldsBias } = masters;
  if (flat && flatHoldsBias && !bias)
    return new Fault('bad-input', { key: 'calibration.flatNeedsBias' });
  if (light.biasRemoved) return null;
  if (bias?.info.biasRemoved && bias.info.imageType === 'dark') {
    return new Fault('bad-input', { key: 'calibration.biasHoldsNoBias' });
  }
  return dark?.info.biasRemoved && !bias
    ? new Fault('bad-input', { key: 'calibration.darkNeedsBias' })
    : null;
};
