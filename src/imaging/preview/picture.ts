import { channelAt } from '@/fits/bayer';
import type { FrameInfo } from '@/fits/frame-info';

/** No reduced picture is longer than this on a side. */
export const PREVIEW_SIDE = 1024;

/** In physical values. Both are NaN where no pixel has a value. */
export interface Range {
  min: number;
  max: number;
}

/** Physical values, NaN where missing, in the frame's stored row order. */
export interface Picture {
  /** The frame pixel at which it begins. */
  x: number;
  y: number;
  /** The binning: frame pixels along one side of a picture pixel. */
  step: number;
  width: number;
  height: number;
  /** One, or red, green and blue. */
  planes: (Float32Array | Float64Array)[];
  /** No value lies outside it. */
  range: Range;
}

/** Where samples of a channel lie within the repeating cell of a frame. */
interface Site {
  channel: number;
  plane: number;
  dx: number;
  dy: number;
}

export interface Layout {
  /** The side of the repeating cell: 2 for a mosaic. */
  period: number;
  channels: number;
  sites: Site[];
}

export const layoutOf = (info: FrameInfo): Layout => {
  const { bayerPattern, channels, width, height } = info;
  // A single row or column of a mosaic lacks a colour.
  if (bayerPattern && width > 1 && height > 1) {
    const sites = [0, 1, 2, 3].map((cell) => {
      const [dx, dy] = [cell & 1, cell >> 1];
      return { channel: channelAt(bayerPattern, dx, dy), plane: 0, dx, dy };
    });
    return { period: 2, channels: 3, sites };
  }
  const sites = [0, 1, 2]
    .slice(0, channels)
    .map((plane) => ({ channel: plane, plane, dx: 0, dy: 0 }));
  return { period: 1, channels, sites };
};

/** The least step, in whole cells, that brings a frame within `side`. */
export const stepWithin = (info: FrameInfo, side: number): number => {
  const { period } = layoutOf(info);
  return period * Math.ceil(Math.max(info.width, info.height) / side / period);
};

/** A range that has met no value yet. */
export const openRange = (): Range => ({ min: Infinity, max: -Infinity });

export const closeRange = ({ min, max }: Range): Range =>
  min <= max ? { min, max } : { min: NaN, max: NaN };

/** Widens `range` to take in `values` from `from` up to `to`. */
export function widenRange(
  range: Range,
  values: ArrayLike<number>,
  from: number,
  to: number,
): void {
  let { min, max } = range;
  for (let i = from; i < to; i++) {
    const value = values[i]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  range.min = min;
  range.max = max;
}
