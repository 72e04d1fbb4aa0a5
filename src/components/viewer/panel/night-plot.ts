import type { FrameInfo } from '@/fits/frame-info';
import { median } from '@/imaging/basics/statistics';

/** A tap this many points from a marked frame means that frame. */
const SNAP_REACH = 10;
/** The least that a lane spans, as shares of the median, so that a steady night looks steady. */
const LEAST_SPAN = { from: -0.05, to: 0.3 };
/** Further from the median a lane is logarithmic, so that dawn does not flatten a cloud. */
const EVEN_WITHIN = 0.1;
const TICK_SPACING = 70;

/** `count` frames side by side over `width` points. */
export interface Span {
  count: number;
  width: number;
}

export const slotOf = ({ count, width }: Span): number => width / count;

export const xOf = (index: number, span: Span): number =>
  (index + 0.5) * slotOf(span);

/** The frame under `x`. A finger is wider than a frame, so one of `marked` nearby comes first. */
export const frameAt = (
  x: number,
  span: Span,
  marked: number[] = [],
): number => {
  const off = (index: number): number => Math.abs(xOf(index, span) - x);
  const [nearest] = [...marked].sort((a, b) => off(a) - off(b));
  if (nearest !== undefined && off(nearest) <= SNAP_REACH) return nearest;
  return Math.max(0, Math.min(span.count - 1, Math.floor(x / slotOf(span))));
};

interface Lane {
  /** Of each value; null where there is none. */
  heights: (number | null)[];
  /** The values at its upper and lower edge. */
  scale: { value: number; y: number }[];
}

/** Lays `values` between the heights `top` and `bottom`. */
export const laneOf = (
  values: (number | null)[],
  top: number,
  bottom: number,
): Lane => {
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return { heights: values, scale: [] };
  const usual = median(known);
  const unit = Math.abs(usual) || 1;
  const low = Math.min(usual + LEAST_SPAN.from * unit, ...known);
  const high = Math.max(usual + LEAST_SPAN.to * unit, ...known);
  const bent = (value: number): number =>
    Math.asinh((value - usual) / unit / EVEN_WITHIN);
  const heightOf = (value: number): number =>
    bottom +
    ((top - bottom) * (bent(value) - bent(low))) / (bent(high) - bent(low));
  return {
    heights: values.map((value) => (value === null ? null : heightOf(value))),
    scale: [
      { value: high, y: top },
      { value: low, y: bottom },
    ],
  };
};

/** Labels for frames some way apart: the time that the header gives, or else the place in the list. */
export const timeTicks = (
  frames: { index: number; info: Pick<FrameInfo, 'dateObs'> }[],
  span: Span,
): { x: number; label: string }[] => {
  const every = Math.ceil(TICK_SPACING / slotOf(span));
  return frames.flatMap(({ index, info }, i) =>
    i % every === 0
      ? {
          x: xOf(i, span),
          label: /\d\d:\d\d/.exec(info.dateObs ?? '')?.[0] ?? `${index + 1}`,
        }
      : [],
  );
};

/** An SVG path that breaks where a frame has no value. A frame alone is a dot. */
export const lineThrough = (heights: (number | null)[], span: Span): string =>
  heights
    .map((y, i) => {
      if (y === null) return '';
      const at = `${xOf(i, span).toFixed(1)} ${y.toFixed(1)}`;
      return (heights[i - 1] ?? null) === null ? `M${at}h0` : `L${at}`;
    })
    .join('');
