import type { Frame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { median } from '@/imaging/basics/statistics';
import type { Calibration } from '@/imaging/calibration/calibration';
import { planCalibration } from '@/imaging/calibration/plan';
import type { Job } from '@/imaging/job';
import { SET_GAP } from '@/imaging/masters/limits';
import { TEMPERATURE_TOLERANCE_C } from '@/imaging/matching/limits';
import { matchMaster } from '@/imaging/matching/match';
import type { MasterHeader } from '@/imaging/matching/rank';
import { bestForFlats, rankForFlats } from '@/imaging/matching/rank';

import type { Profile } from './profile';
import { profileFrame } from './profile';

/** A bias or dark-flat, in the counts and row order of the flats that it comes off. */
export interface Subtraction {
  calibration: Calibration;
  tiles: number[];
  planeLevels: number[];
  notes: Phrase[];
}

/** The bias or dark-flat for these flats: of those that fit as well as any, the nearest in exposure and then in temperature. */
export const nearestForFlats = <M extends MasterHeader>(
  masters: readonly M[],
  flats: readonly FrameInfo[],
): M | null => {
  const best = bestForFlats(masters, flats);
  if (!best) return null;
  const ranked = rankForFlats(
    masters.filter(({ type }) => type === best.type),
    flats,
  );
  const { fit } = ranked.find(({ master }) => master === best)!;
  let peers = ranked
    .filter((one) => one.fit === fit && bestForFlats([one.master], flats))
    .map(({ master }) => master);

  const usual = (key: 'exposureSec' | 'ccdTempC'): number =>
    median(flats.map((flat) => flat[key] ?? NaN));
  const keepNearest = (
    key: 'exposureSec' | 'ccdTempC',
    slack: number,
  ): void => {
    const wanted = usual(key);
    const gaps = peers.map(({ info }) => Math.abs((info[key] ?? NaN) - wanted));
    const least = Math.min(...gaps.filter((gap) => gap >= 0));
    // An unknown value is no mismatch.
    peers = peers.filter((_, n) => !(gaps[n]! > least + slack));
  };
  if (best.type === 'dark')
    keepNearest('exposureSec', SET_GAP.seriesExposure * usual('exposureSec'));
  keepNearest('ccdTempC', TEMPERATURE_TOLERANCE_C);
  return peers[0]!;
};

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
