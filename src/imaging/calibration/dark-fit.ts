import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import type { BiasOrDark } from './bias-and-dark';
import type { Calibration, DarkFit, SubtractedMaster } from './calibration';
import { DARK_AS_IT_IS, isScaled } from './calibration';
import type { DarkStrength, HotPixelSample } from './dark-strength';
import { hottestOf, measureDarkStrength } from './dark-strength';
import type { Glow } from './glow';
import { measureGlow } from './glow';
import { measureGlowStrength } from './glow-strength';
import { findHotPixels } from './hot-pixel-list';
import { DARK_FIT, GLOW } from './limits';
import type { MeasuredFrame } from './units';

/** What a glow's strength goes by. With no bias, it may be the bias's own shape, which goes by nothing. */
type GlowLaw = 'hotPixels' | 'exposure' | 'nothing';

/** What it takes to fit a dark to each light. */
export interface DarkPlan {
  /** The same way up as the lights. */
  dark: BiasOrDark;
  reference: MeasuredFrame;
  sample: HotPixelSample;
  /** The masters whose sum is the dark's current; none where no bias tells it apart. */
  current: SubtractedMaster[];
  /** False where the user wants the dark as it is. */
  fitting: boolean;
  /** Both are measured when a light first needs them. */
  glow?: Glow;
  laws: Map<string, GlowLaw>;
}

export interface MeasuredFit extends DarkFit {
  /** The hot pixels' strength in this light, if the dark as it is would leave them or their pits. */
  misfit: DarkStrength | null;
}

/** The dark's current or, where no bias tells that apart, all of the dark. */
export const partToFit = ({ current, dark }: DarkPlan): SubtractedMaster[] =>
  current.length > 0 ? current : [{ frame: dark.frame, scale: dark.scale }];

export const glowOf = async (plan: DarkPlan, job: Job): Promise<Glow> => {
  const period = plan.reference.frame.info.bayerPattern ? 2 : 1;
  return (plan.glow ??= await measureGlow(partToFit(plan), period, job));
};

const leavesPits = async (
  { dark, reference, sample }: DarkPlan,
  { strength, error }: DarkStrength,
  job: Job,
): Promise<boolean> => {
  const off = Math.abs(strength - 1);
  if (off <= DARK_FIT.sureSigmas * error) return false;
  const least = (DARK_FIT.pitSigmas * reference.noise) / off;
  return (
    hottestOf(sample) > least ||
    (await findHotPixels(dark, least, job)).length > 0
  );
};

/** The scale of the dark's glow in a light whose hot pixels have `scale`. */
const fitGlow = async (
  calibration: Calibration,
  plan: DarkPlan,
  light: Frame,
  scale: number,
  job: Job,
): Promise<number> => {
  const ratio =
    (light.info.exposureSec || NaN) / (plan.dark.frame.info.exposureSec || NaN);
  const exposure = Math.abs(ratio - 1) > GLOW.sameScale ? ratio : 1;
  const scales = { hotPixels: scale, exposure, nothing: 1 };
  const hasBias = plan.current.length > 0;
  // The first needs no split of the glow from the rest.
  const laws: GlowLaw[] = hasBias
    ? ['hotPixels', 'exposure']
    : ['nothing', 'exposure', 'hotPixels'];
  const simplest = scales[laws[0]!];
  const apart = Math.max(
    ...laws.map((law) => Math.abs(scales[law] - simplest)),
  );
  if (apart <= GLOW.sameScale * simplest) return simplest;
  const glow = await glowOf(plan, job);
  if (apart * glow.height <= GLOW.leastSigmas * plan.reference.noise)
    return simplest;

  // The law is the camera's, so one light tells it for all whose choice is about as wide.
  const choice = [
    Math.round(Math.log(exposure) / GLOW.sameScale),
    Math.floor(Math.log2(Math.abs(scale - exposure)) / 2),
    scale === 1,
  ].join();
  if (!plan.laws.has(choice)) {
    const { strength, error } = await measureGlowStrength(
      calibration,
      glow,
      light,
      job,
    );
    const miss = (law: GlowLaw): number => (scales[law] - strength) ** 2;
    // Unless the light says otherwise, a local glow is an amplifier's, and a dark whose hot pixels fit stays as it is.
    const usual =
      glow.isLocal && scale !== 1 && ratio > 0 ? 'exposure' : laws[0]!;
    const flattest = laws.reduce((a, b) => (miss(b) < miss(a) ? b : a), usual);
    const isSure = miss(usual) - miss(flattest) > (GLOW.lawSigmas * error) ** 2;
    plan.laws.set(choice, isSure ? flattest : usual);
  }
  return scales[plan.laws.get(choice)!];
};

/** `light` reads as the plan's reference does: the same way up, in its units. */
export const fitDark = async (
  {
    calibration,
    darkPlan: plan,
  }: { calibration: Calibration; darkPlan: DarkPlan | null },
  light: Frame,
  job: Job,
): Promise<MeasuredFit> => {
  if (!plan) return { ...DARK_AS_IT_IS, misfit: null };
  const measured = await measureDarkStrength(plan.sample, light, job);
  const misfit =
    measured && (await leavesPits(plan, measured, job))
      ? { ...measured, strength: Math.max(0, measured.strength) }
      : null;
  if (!plan.fitting) return { ...DARK_AS_IT_IS, misfit };
  const scale = misfit?.strength ?? 1;
  const glow = await fitGlow(calibration, plan, light, scale, job);
  return { scale, glow, misfit };
};

/** Whether a light's glow is scaled otherwise than the formula's first part says. */
export const isGlowApart = (
  { current }: DarkPlan,
  { scale, glow }: DarkFit,
): boolean => glow !== (current.length > 0 ? scale : 1);

/** The parts of the dark that these lights need scaled. */
export const splitDark = async (
  plan: DarkPlan,
  fits: readonly DarkFit[],
  job: Job,
): Promise<Pick<Calibration, 'darkCurrent' | 'glow'>> => {
  const hasBias = plan.current.length > 0;
  const needsGlow = fits.some(
    (fit) => isGlowApart(plan, fit) || (!hasBias && isScaled(fit)),
  );
  const darkCurrent = fits.some(isScaled) ? partToFit(plan) : [];
  if (!needsGlow) return { darkCurrent };
  const { grid, floors } = await glowOf(plan, job);
  const least = DARK_FIT.hotSigmas * plan.dark.scale * plan.dark.noise;
  return {
    darkCurrent,
    glow: { grid, overFloor: hasBias ? null : { floors, least } },
  };
};

/** "0.67", or "0.67–1.40" where the values differ. */
export const rangeText = (values: number[], digits: number): string =>
  [
    ...new Set(
      [Math.min(...values), Math.max(...values)].map((value) =>
        value.toFixed(digits),
      ),
    ),
  ].join('–');
