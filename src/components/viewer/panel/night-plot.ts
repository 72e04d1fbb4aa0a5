import { median } from '@/imaging/basics/statistics';

/** A tap this many points from a marked frame means that frame. */
const SNAP_REACH = 10;
/** The least that a lane spans, as shares of the median, so that a steady night looks steady. */
const LEAST_SPAN = { from: -0.05, to: 0.3 };
/** Further from the median a lane is logarithmic, so that dawn does not flatten a cloud. */
const EVEN_WITHIN = 0.1;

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

/** The height of each value in a lane from `top` down to `bottom`; null where there is none. */
export const heightsIn = (
  values: (number | null)[],
  top: number,
  bottom: number,
): (number | null)[] => {
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return values;
  const usual = median(known);
  const bend = (share: number): number => Math.asinh(share / EVEN_WITHIN);
  const bent = (value: number): number =>
    bend((value - usual) / (Math.abs(usual) || 1));
  const low = Math.min(bend(LEAST_SPAN.from), ...known.map(bent));
  const high = Math.max(bend(LEAST_SPAN.to), ...known.map(bent));
  return values.map((value) =>
    value === null
      ? null
      : bottom + ((top - bottom) * (bent(value) - low)) / (high - low),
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
