import { formatNumber } from '@/helpers/format';
import type { StretchStatistics } from '@/imaging/preview/auto-stretch';
import type { Stretch, StretchKey } from '@/imaging/preview/stretch';
import { clamp, GAIN, GAMMA, MIDTONES } from '@/imaging/preview/stretch';

const DECIMALS: Record<StretchKey, number> = {
  black: 6,
  highlight: 6,
  gamma: 2,
  midtones: 6,
  wbR: 3,
  wbG: 3,
  wbB: 3,
};

/** Short enough to take in at a glance. A slider is finer, and the counts beside it show that. */
export const formatStretch = (stretch: Stretch, key: StretchKey): string =>
  key === 'midtones'
    ? String(Number(stretch[key].toPrecision(2)))
    : formatNumber(stretch[key], DECIMALS[key] > 3 ? 4 : 2);

/** How a slider's travel, 0–1, maps to a value. */
interface SliderScale {
  min: number;
  max: number;
  toPosition(value: number): number;
  toValue(position: number): number;
  /** One small step up (1) or down (−1). */
  nudge(value: number, direction: number): number;
}

const NUDGES_END_TO_END = 200;
const GAMMA_NUDGE = 0.05;

/** Even within `reach` of `centre`, and logarithmic beyond. */
const finestAround = (
  centre: number,
  reach: number,
  { min, max }: { min: number; max: number },
  decimals: number,
): SliderScale => {
  const bend = (value: number): number => Math.asinh((value - centre) / reach);
  const [start, travel] = [bend(min), bend(max) - bend(min)];
  const round = (value: number): number =>
    clamp(Number(value.toFixed(decimals)), min, max);
  const toPosition = (value: number): number => (bend(value) - start) / travel;
  const toValue = (position: number): number =>
    round(centre + reach * Math.sinh(start + position * travel));
  return {
    min,
    max,
    toPosition,
    toValue,
    nudge(value, direction) {
      const next = toValue(toPosition(value) + direction / NUDGES_END_TO_END);
      const step = Math.max(Math.abs(next - value), 10 ** -decimals);
      return round(value + direction * step);
    },
  };
};

const GAMMA_SCALE: SliderScale = {
  // Logarithmic throughout, with 1 in the middle.
  ...finestAround(0, GAMMA.min / 100, GAMMA, DECIMALS.gamma),
  nudge: (value, direction) =>
    (Math.round(value / GAMMA_NUDGE) + direction) * GAMMA_NUDGE,
};

const MIDTONES_SCALE = finestAround(
  0,
  MIDTONES.min,
  MIDTONES,
  DECIMALS.midtones,
);

export const scaleFor = (
  key: StretchKey,
  sky: StretchStatistics,
): SliderScale => {
  if (key === 'gamma') return GAMMA_SCALE;
  if (key === 'midtones') return MIDTONES_SCALE;
  const noise = Math.max(sky.mad, 1e-5);
  if (key === 'black' || key === 'highlight')
    return finestAround(
      sky.median,
      2 * noise,
      { min: 0, max: 1 },
      DECIMALS[key],
    );
  // A gain is finest where it levels the sky, over the change that tints it by its noise.
  const levelled = sky.balance[key];
  const reach = clamp((4 * levelled * noise) / (sky.median || 1), 0.01, 0.5);
  return finestAround(levelled, reach, GAIN, DECIMALS[key]);
};
