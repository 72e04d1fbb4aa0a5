import type { Range } from './picture';

export interface WhiteBalance {
  wbR: number;
  wbG: number;
  wbB: number;
  /** The gains multiply physical values, not what lies above the frame's minimum. */
  fromZero: boolean;
}

export const CURVES = ['gamma', 'midtones'] as const;
export type Curve = (typeof CURVES)[number];

/** v = clamp((x·gain − black) / (highlight − black)), shown through `curve`; x is 0–1 over the frame's range. */
export interface Stretch extends WhiteBalance {
  black: number;
  highlight: number;
  curve: Curve;
  /** The gamma curve shows v as v^(1/gamma). */
  gamma: number;
  /** The v that the midtones curve shows at half brightness. */
  midtones: number;
}

export type StretchKey = Exclude<keyof Stretch, 'fromZero' | 'curve'>;

const GAIN_KEYS = ['wbR', 'wbG', 'wbB'] as const;

export const GAMMA = { min: 0.2, max: 5 } as const;
export const MIDTONES = { min: 0.00001, max: 0.99 } as const;
export const LINEAR_MIDTONES = 0.5;
export const GAIN = { min: 0.25, max: 4 } as const;
/** The highlight stays more than 0.001 above black, also at six decimals. */
export const LEAST_WINDOW = 0.001001;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const NO_BALANCE: WhiteBalance = {
  wbR: 1,
  wbG: 1,
  wbB: 1,
  fromZero: false,
};

/** The midtones transfer function of desktop programs. Swapping `midtones` and the result solves for it. */
export const midtonesCurve = (v: number, midtones: number): number =>
  ((midtones - 1) * v) / ((2 * midtones - 1) * v - midtones);

/** How bright a level shows, from 0 to 1. */
export const shownAs = (level: number, stretch: Stretch): number => {
  const { black, highlight, curve, gamma, midtones } = stretch;
  const v = clamp((level - black) / (highlight - black), 0, 1);
  return curve === 'gamma' ? v ** (1 / gamma) : midtonesCurve(v, midtones);
};

export const plainStretch = (
  gamma: number,
  curve: Curve = 'gamma',
): Stretch => ({
  black: 0,
  highlight: 1,
  curve,
  gamma,
  midtones: LINEAR_MIDTONES,
  ...NO_BALANCE,
});

/** Sets one value within its limits. Black and highlight push each other along. */
export const adjustStretch = (
  stretch: Stretch,
  key: StretchKey,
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
  const { min, max } =
    key === 'gamma' ? GAMMA : key === 'midtones' ? MIDTONES : GAIN;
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

export const physicalAt = (level: number, { min, max }: Range): number =>
  min + level * (max - min);

/** Between a channel's physical values and the levels, 0–1, that black and highlight are set in. */
export interface ChannelScale {
  toLevel(value: number): number;
  toValue(level: number): number;
}

/** One for each of a frame's channels. A mono frame has no white balance. */
export const channelScales = (
  balance: WhiteBalance,
  scale: Range,
  channels: number,
): ChannelScale[] => {
  const pivot = balance.fromZero ? 0 : scale.min;
  const gains = channels === 1 ? [1] : GAIN_KEYS.map((key) => balance[key]);
  return gains.map((gain) => ({
    toLevel: (value) => normalise(pivot + (value - pivot) * gain, scale),
    toValue: (level) => pivot + (physicalAt(level, scale) - pivot) / gain,
  }));
};

/**
 * A stretch in physical values, which hold whatever the range: what each channel
 * shows as black and as white. The curve not in use is straight, so both can be applied.
 */
export type Levels = {
  blacks: number[];
  whites: number[];
  gamma: number;
  midtones: number;
};

export const levelsOf = (
  stretch: Stretch,
  scale: Range,
  channels: number,
): Levels => {
  const scales = channelScales(stretch, scale, channels);
  const at = (level: number): number[] =>
    [0, 1, 2].map((channel) => scales[channel % channels]!.toValue(level));
  return {
    blacks: at(stretch.black),
    whites: at(stretch.highlight),
    gamma: stretch.curve === 'gamma' ? stretch.gamma : 1,
    midtones: stretch.curve === 'midtones' ? stretch.midtones : LINEAR_MIDTONES,
  };
};

/** Black and the highlight in the file's own counts; in colour, those of green. */
export const countsOf = (
  stretch: Stretch,
  scale: Range,
  channels: number,
): Record<'black' | 'highlight', number> => {
  const { blacks, whites } = levelsOf(stretch, scale, channels);
  return { black: blacks[1]!, highlight: whites[1]! };
};

/** A stretch with the counts that its black and highlight run between, from 0 to 1. */
export interface ScaledStretch {
  stretch: Stretch;
  scale: Range;
}

/**
 * Carries a stretch from a sky with the channel medians `from` to one with `to`.
 * The span and the curve stay, and black keeps its distance under the sky, so each
 * median shows as bright as before. The scale is `range`, widened to hold both ends.
 */
export const carryStretch = (
  { stretch, scale: old }: ScaledStretch,
  from: number[],
  to: number[],
  range: Range,
): ScaledStretch => {
  const before = channelScales(stretch, old, from.length);
  const green = from.length >> 1;
  const gain = from.length > 1 ? stretch.wbG : 1;
  const moved = (level: number): number =>
    before[green]!.toValue(level) + (to[green]! - from[green]! || 0);
  const [black, white] = [moved(stretch.black), moved(stretch.highlight)];

  const min = Math.min(range.min, stretch.fromZero ? black * gain : black);
  const pivot = stretch.fromZero ? 0 : min;
  const balanced = (value: number): number => pivot + (value - pivot) * gain;
  const ends = { min: balanced(black), max: balanced(white) };
  const scale = { min, max: Math.max(range.max, ends.max) };
  let carried = adjustStretch(stretch, 'highlight', normalise(ends.max, scale));
  carried = adjustStretch(carried, 'black', normalise(ends.min, scale));

  const window = { min: stretch.black, max: stretch.highlight };
  for (const channel of from.length > 1 ? [0, 2] : []) {
    const sky = normalise(before[channel]!.toLevel(from[channel]!), window);
    const wanted = (physicalAt(sky, ends) - pivot) / (to[channel]! - pivot);
    if (wanted > 0)
      carried = adjustStretch(carried, GAIN_KEYS[channel]!, wanted);
  }
  return { stretch: carried, scale };
};
