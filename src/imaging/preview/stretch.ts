import type { Range } from './picture';

/** v = clamp((x·gain − black) / (highlight − black)), shown as v^(1/gamma); x is 0–1 over the frame's range. */
export interface Stretch {
  black: number;
  highlight: number;
  gamma: number;
  wbR: number;
  wbG: number;
  wbB: number;
}

export const GAMMA = { min: 0.2, max: 5 } as const;
export const GAIN = { min: 0.25, max: 4 } as const;
/** The highlight stays more than 0.001 above black, also at six decimals. */
export const LEAST_WINDOW = 0.001001;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const plainStretch = (gamma: number): Stretch => ({
  black: 0,
  highlight: 1,
  gamma,
  wbR: 1,
  wbG: 1,
  wbB: 1,
});

/** One gain for each of a frame's channels: a mono frame has no white balance. */
export const gainsOf = (stretch: Stretch, channels: number): number[] =>
  channels === 1 ? [1] : [stretch.wbR, stretch.wbG, stretch.wbB];

/** Sets one value within its limits. Black and highlight push each other along. */
export const adjustStretch = (
  stretch: Stretch,
  key: keyof Stretch,
  value: number,
): Stretch => {
  if (key === 'black') {
    const black = clamp(value, 0, 1 - LEAST_WINDOW);
    const highlight = clamp(stretch.highlight, black + LEAST_WINDOW, 1);
    return { ...stretch, black, highlight };
  }
  if (key === 'highlight') {
    const highlight = clamp(value, LEAST_WINDOW, 1);
    const black = clamp(stretch.black, 0, highlight - LEAST_WINDOW);
    return { ...stretch, black, highlight };
  }
  const { min, max } = key === 'gamma' ? GAMMA : GAIN;
  return { ...stretch, [key]: clamp(value, min, max) };
};

/** The range that is scaled to 0–1. A constant frame lies in the middle of one. */
export const scaleOf = ({ min, max }: Range): Range => {
  if (max > min) return { min, max };
  const level = min || 0;
  const reach = Math.abs(level) / 2 || 0.5;
  return { min: level - reach, max: level + reach };
};

export const normalise = (value: number, { min, max }: Range): number =>
  (value - min) / (max - min);

/** The physical value that a channel with this gain shows at `level`, 0–1. */
export const physicalAt = (
  level: number,
  gain: number,
  { min, max }: Range,
): number => min + (level * (max - min)) / gain;

/** A stretch in physical values, which hold whatever the range: what each channel shows as black and as white. */
export type Levels = { blacks: number[]; whites: number[]; gamma: number };

export const levelsOf = (
  stretch: Stretch,
  scale: Range,
  channels: number,
): Levels => {
  const gains = gainsOf(stretch, channels);
  const at = (level: number): number[] =>
    [0, 1, 2].map((channel) => physicalAt(level, gains[channel] ?? 1, scale));
  return {
    blacks: at(stretch.black),
    whites: at(stretch.highlight),
    gamma: stretch.gamma,
  };
};

/** The stretch over `to` that shows the channels' `medians` as `stretch` does over `from`. The whole range stays whole. */
export const rescaleStretch = (
  stretch: Stretch,
  from: Range,
  to: Range,
  medians: number[],
): Stretch => {
  if (stretch.black === 0 && stretch.highlight === 1) return stretch;
  const carry = (level: number): number =>
    normalise(physicalAt(level, 1, from), to);
  let carried = adjustStretch(stretch, 'highlight', carry(stretch.highlight));
  carried = adjustStretch(carried, 'black', carry(stretch.black));
  if (medians.length === 1) return carried;
  return (['wbR', 'wbG', 'wbB'] as const).reduce((result, key, channel) => {
    const median = medians[channel]!;
    const gain =
      carry(stretch[key] * normalise(median, from)) / normalise(median, to);
    return gain > 0 ? adjustStretch(result, key, gain) : result;
  }, carried);
};
