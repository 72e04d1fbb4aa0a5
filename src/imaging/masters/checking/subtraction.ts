import type { Frame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Calibration } from '@/imaging/calibration/calibration';
import { planCalibration } from '@/imaging/calibration/plan';
import type { Job } from '@/imaging/job';
import { matchMaster } from '@/imaging/matching/match';

import type { Profile } from './profile';
import { profileFrame } from './profile';

/** A bias or dark-flat, in the counts and row order of the flats that it comes off. */
export interface Subtraction {
  calibration: Calibration;
  tiles: number[];
  planeLevels: number[];
  notes: Phrase[];
}

/** Null where the flats have had their bias removed already. */
export const planSubtraction = async (
  flat: Frame,
  bias: Frame,
  job: Job,
): Promise<Subtraction | null> => {
  const { calibration, notes } = await planCalibration(flat, { bias }, job);
  const [master] = calibration.subtract;
  if (!master) return null;
  const { frame, scale } = master;
  const { tiles, planes } = await profileFrame(frame);
  return {
    calibration,
    notes,
    tiles: tiles.map((tile) => scale * tile),
    planeLevels: planes.map(({ level }) => scale * level),
  };
};

/** One warning for each stated difference between a bias or dark-flat and its flats. */
export const warnOfBias = ({ info }: Frame, flats: Profile[]): Phrase[] =>
  matchMaster(info.imageType === 'dark' ? 'dark' : 'bias', info, {
    kind: 'flats',
    frames: flats.map(({ frame }) => frame.info),
  }).traits.flatMap(({ state, reason }): Phrase[] =>
    state === 'differs' && reason
      ? [{ key: 'checks.biasDiffers', values: { reason } }]
      : [],
  );
