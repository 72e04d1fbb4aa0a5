import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import type { DarkFit, SubtractedMaster } from './calibration';
import { DARK_AS_IT_IS } from './calibration';
import type { HotPixelSample } from './dark-strength';
import { measureDarkStrength } from './dark-strength';
import { DARK_FIT } from './limits';
import type { MeasuredFrame } from './units';

/** What it takes to fit a dark to each light. */
export interface DarkPlan {
  /** The same way up as the lights. */
  dark: MeasuredFrame;
  reference: MeasuredFrame;
  sample: HotPixelSample;
  /** The masters whose sum is the dark's current; none where no bias tells it apart. */
  current: SubtractedMaster[];
  /** False where the user wants the dark as it is. */
  fitting: boolean;
}

export interface MeasuredFit extends DarkFit {
  /** The dark's strength in this light; null if it fits, or too few hot pixels tell. */
  misfit: number | null;
}

const FITS: MeasuredFit = { ...DARK_AS_IT_IS, misfit: null };

/** `light` reads as the plan's reference does: the same way up, in its units. */
export const fitDark = async (
  { darkPlan }: { darkPlan: DarkPlan | null },
  light: Frame,
  job: Job,
): Promise<MeasuredFit> => {
  const measured =
    darkPlan && (await measureDarkStrength(darkPlan.sample, light, job));
  if (!measured) return FITS;
  const { strength, error } = measured;
  const doubt = DARK_FIT.sureSigmas * error;
  if (Math.abs(strength - 1) <= Math.max(DARK_FIT.tolerance, doubt))
    return FITS;
  const misfit = Math.max(0, strength);
  if (!darkPlan.fitting) return { ...FITS, misfit };
  // Another camera's hot pixels say nothing of this one's current.
  const scales =
    darkPlan.current.length > 0 &&
    strength > Math.max(DARK_FIT.otherCamera, doubt);
  return { scale: scales ? strength : 1, cosmetic: true, misfit };
};

export const isScaled = ({ scale }: DarkFit): boolean => scale !== 1;

/** Cosmetic correction in place of scaling. Beside scaling it touches few pixels, and the user is not told. */
export const isCosmeticOnly = (fit: DarkFit): boolean =>
  fit.cosmetic && !isScaled(fit);

/** "0.67", or "0.67–1.40" where the values differ. */
export const rangeText = (values: number[], digits: number): string =>
  [
    ...new Set(
      [Math.min(...values), Math.max(...values)].map((value) =>
        value.toFixed(digits),
      ),
    ),
  ].join('–');
