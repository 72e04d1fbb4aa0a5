import type { Range } from './picture';

export interface WhiteBalance {
  wbR: number;
  wbG: number;
  wbB: number;
  /** The gains multiply physical values, not what lies above the frame's minimum. */
  fromZero: boolean;
}

/** v = clamp((x·gain − black) / (highlight − black)), shown as v^(1/gamma); x is 0–1 over the frame's range. */
export interface Stretch extends WhiteBalance {
  black: number;
  highlight: number;
  gamma: number;
}

export type StretchKey = Exclude<keyof Stretch, 'fromZero'>;

const GAIN_KEYS = ['wbR', 'wbG', 'wbB'] as const;

export const GAMMA = { min: 0.2, max: 5 } as const;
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

export const plainStretch = (gamma: number): Stretch => ({
  black: 0,
  highlight: 1,
  gamma,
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

/** A stretch in physical values, which hold whatever the range: what each channel shows as black and as white. */
export type Levels = { blacks: number[]; whites: number[]; gamma: number };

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
    normalise(physicalAt(level, from), to);
  let carried = adjustStretch(stretch, 'highlight', carry(stretch.highlight));
  carried = adjustStretch(carried, 'black', carry(stretch.black));
  if (medians.length === 1 || stretch.fromZero) return carried;
  return GAIN_KEYS.reduce((result, key, channel) => {
    const median = medians[channel]!;
    const gain =
      carry(stretch[key] * normalise(median, from)) / normalise(median, to);
    return gain > 0 ? adjustStretch(result, key, gain) : result;
  }, carried);
};
