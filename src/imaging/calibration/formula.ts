import type { Phrase } from '@/i18n/phrase';

import { isFitted, isScaled } from './calibration';
import type { MeasuredFit } from './dark-fit';
import { isGlowApart, rangeText } from './dark-fit';
import type { CalibrationPlan } from './plan';

/** Whether the chosen bias takes part: off the lights, off the flat, or to scale the dark. */
export const usesBias = (
  { calibration, subtracted, bias, darkPlan }: CalibrationPlan,
  fits: readonly MeasuredFit[],
): boolean =>
  bias !== null &&
  (subtracted.includes(bias) ||
    Boolean(calibration.flat?.subtract?.length) ||
    (fits.some(isFitted) && darkPlan!.current.length > 1));

const differenceOf = (
  { subtracted, darkPlan }: CalibrationPlan,
  scaled: boolean,
): 'bias' | 'dark' | 'both' | 'scaled' | 'scaledDark' | 'scaledBoth' | null => {
  const [first, second] = subtracted;
  if (!first) return null;
  if (!scaled) return second ? 'both' : first.type;
  if (darkPlan!.current.length > 1) return 'scaled';
  return second ? 'scaledBoth' : 'scaledDark';
};

/** What will be computed, in one line. */
export const describeFormula = (
  plan: CalibrationPlan,
  fits: readonly MeasuredFit[],
): Phrase => {
  const {
    calibration: { flat },
    darkPlan,
  } = plan;
  const rangeOf = (part: 'scale' | 'glow'): string =>
    rangeText(
      fits.map((fit) => fit[part]),
      2,
    );
  const scaled = fits.some(isScaled) && darkPlan!.current.length > 0;
  const range = scaled ? rangeOf('scale') : '';
  const varies = range.includes('–');
  const taken = differenceOf(plan, scaled);
  const difference: Phrase | null = taken && {
    key: `calibration.less.${taken}`,
    values: { k: varies ? 'k' : range },
  };
  const divisor: Phrase = flat?.subtract?.length
    ? { key: 'calibration.flatLessBias' }
    : { key: 'calibration.master.flat' };
  let formula: Phrase = !flat
    ? (difference ?? { key: 'calibration.none' })
    : difference
      ? { key: 'calibration.differenceOver', values: { difference, divisor } }
      : { key: 'calibration.lightOver', values: { divisor } };
  if (varies)
    formula = { key: 'calibration.withRange', values: { formula, range } };
  if (!scaled && fits.some(isScaled))
    formula = {
      key: 'calibration.withHotPixels',
      values: { formula, range: rangeOf('scale') },
    };
  if (darkPlan && fits.some((fit) => isGlowApart(darkPlan, fit)))
    formula = {
      key: 'calibration.withGlow',
      values: { formula, range: rangeOf('glow') },
    };
  return plan.bias && !usesBias(plan, fits) && !fits.some(isFitted)
    ? { key: 'calibration.biasNotNeeded', values: { formula } }
    : formula;
};
