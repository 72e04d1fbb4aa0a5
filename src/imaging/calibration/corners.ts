import type { Frame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import { meanOf, median, SIGMA_PER_MAD } from '@/imaging/basics/statistics';
import { masterName } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import {
  measurePatches,
  patchAreas,
  PATCHES_NEED,
} from '@/imaging/measure/patches';

import { levelOf } from './bias-and-dark';
import type { SubtractedMaster } from './calibration';
import { isScaled } from './calibration';
import type { MeasuredFit } from './dark-fit';
import { isGlowApart } from './dark-fit';
import { levelsOver } from './level-grid';
import { BIAS_FREE, CORNERS } from './limits';
import type { CalibrationPlan } from './plan';
import { WORD_SCALE } from './units';

/** A calibrated sky that still has the flat's shape. */
export interface CornerError {
  /** The corners over the centre, less 1. */
  share: number;
  /** What is left in the light, in its units, that would explain it. */
  pedestal: number;
  /** What is left in the flat that would, as a share of its centre. */
  flatPedestal: number;
  /** The flat's centre, in its own units. */
  flatLevel: number;
}

interface Point {
  /** 1 / flat. */
  gain: number;
  sky: number;
}

/** The median slope of all pairs, which a target in a few patches does not move. */
const slopeOf = (points: Point[]): number =>
  median(
    points.flatMap((a, i) =>
      points
        .slice(0, i)
        .filter((b) => a.gain !== b.gain)
        .map((b) => (a.sky - b.sky) / (a.gain - b.gain)),
    ),
  );

/** A pedestal p that is wrongly left in a light, or taken off it, comes out as sky + p / flat. */
export const measureCornerError = async (
  { calibration, darkPlan }: CalibrationPlan,
  light: Frame,
  fit: MeasuredFit,
  job: Job,
): Promise<CornerError | null> => {
  const { flat, subtract } = calibration;
  const { width, height, channels, bitpix, bscale } = light.info;
  if (!flat || Math.min(width, height) < PATCHES_NEED) return null;
  const levelsLess = async (
    frame: Frame,
    masters: SubtractedMaster[],
  ): Promise<number[]> => {
    const levels = await measurePatches(frame, job);
    for (const master of masters)
      (await measurePatches(master.frame, job)).forEach((level, i) => {
        levels[i]! -= master.scale * level;
      });
    return levels;
  };
  const current = isScaled(fit) ? darkPlan!.current : [];
  const lit = await levelsLess(light, [
    ...subtract,
    ...current.map(({ frame, scale }) => ({
      frame,
      scale: (fit.scale - 1) * scale,
    })),
  ]);
  if (darkPlan?.glow && isGlowApart(darkPlan, fit)) {
    const { grid } = darkPlan.glow;
    const excess = fit.glow - (current.length > 0 ? fit.scale : 1);
    patchAreas(light.info).forEach((area, i) => {
      lit[i]! -= excess * meanOf(levelsOver(grid, area, channels >> 1));
    });
  }
  const flats = await levelsLess(flat.frame, flat.subtract ?? []);
  const flatLevel = Math.max(...flats.filter((level) => level > 0));
  const patches = flats.map((level, i) => {
    const gain = level > 0 ? flatLevel / level : NaN;
    return { gain, sky: gain * lit[i]! };
  });
  // A gradient cancels between patches that face each other across the centre.
  const points = patches
    .slice(0, (patches.length + 1) / 2)
    .map((patch, i) => {
      const facing = patches[patches.length - 1 - i]!;
      return {
        gain: (patch.gain + facing.gain) / 2,
        sky: (patch.sky + facing.sky) / 2,
      };
    })
    .filter(({ sky }) => sky === sky)
    .sort((a, b) => a.gain - b.gain);
  if (points.length < patches.length / 4) return null;

  const pedestal = slopeOf(points);
  const base = median(points.map(({ gain, sky }) => sky - pedestal * gain));
  const scatter =
    SIGMA_PER_MAD *
    median(
      points.map(({ gain, sky }) => Math.abs(sky - base - pedestal * gain)),
    );
  const [inner, outer] = [points[0]!.gain, points[points.length - 1]!.gain];
  const centre = base + pedestal * inner;
  const error = pedestal * (outer - inner);
  const outerSlope = slopeOf(points.slice(points.length >> 1));
  const follows =
    centre > 0 &&
    Math.abs(error) > CORNERS.leastError * centre &&
    Math.abs(error) > (bitpix > 0 ? CORNERS.leastCounts * bscale : 0) &&
    scatter < CORNERS.mostScatter * Math.abs(error) &&
    outerSlope / pedestal > CORNERS.leastOuterSlope;
  return follows
    ? {
        share: error / centre,
        pedestal,
        flatPedestal: -pedestal / base,
        flatLevel,
      }
    : null;
};

/** Just the unused bias is left in the light, so the dark held none. */
export const isBiasLeft = (
  { bias, subtracted }: CalibrationPlan,
  { pedestal }: CornerError,
): boolean =>
  bias !== null &&
  subtracted.length > 0 &&
  !subtracted.includes(bias) &&
  Math.abs(pedestal / levelOf(bias) - 1) < BIAS_FREE.samePedestal;

const findCause = (
  { calibration, bias, subtracted, darkPlan }: CalibrationPlan,
  fit: MeasuredFit,
  { pedestal, flatPedestal, flatLevel }: CornerError,
): Phrase => {
  const master = subtracted[0];
  if (!master) return { key: 'calibration.cause.otherFlat' };
  const values = { master: masterName(master.type) };
  if (fit.misfit && fit.misfit.strength > 1 === pedestal > 0) {
    if (!isScaled(fit)) return { key: 'calibration.cause.darkMisfit' };
    if (darkPlan!.current.length === 0)
      return { key: 'calibration.cause.darkLevel' };
  }
  if (pedestal > 0) {
    return master.type === 'dark' && !bias
      ? { key: 'calibration.cause.darkBiasFree' }
      : { key: 'calibration.cause.tooLittle', values };
  }
  const { frame, subtract = [] } = calibration.flat!;
  const black = bias ?? master;
  const inBias = black.level * (black.fullScale === 1 ? WORD_SCALE : 1);
  // A flat near 1 has been divided by its mean, and tells no level.
  const inFlat =
    flatPedestal *
    flatLevel *
    (flatLevel < CORNERS.undividedFlat ? WORD_SCALE : 1);
  if (
    subtract.length === 0 &&
    !frame.info.biasRemoved &&
    inFlat > inBias / CORNERS.biasTimes &&
    inFlat < CORNERS.biasTimes * inBias
  )
    return { key: 'calibration.cause.flatHoldsBias', values };
  return -pedestal < levelOf(black)
    ? { key: 'calibration.cause.tooMuch', values }
    : { key: 'calibration.cause.otherFlat' };
};

export const warnOfCorners = (
  plan: CalibrationPlan,
  fit: MeasuredFit,
  error: CornerError,
): Phrase => ({
  key: `calibration.corners.${error.share > 0 ? 'bright' : 'dark'}`,
  values: {
    percent: Math.round(100 * Math.abs(Math.max(error.share, -1))),
    cause: findCause(plan, fit, error),
  },
});
