import type { OpenFrame } from '@/fits/frame';
import { readRows } from '@/fits/frame';

import { FLAT_TOP } from './limits';
import type { Picture } from './picture';
import { layoutOf } from './picture';

/** Pixels read to each side of the brightest block. Even, to keep a mosaic's phase. */
const REACH = 16;

/** Of pairs, so that a hot pixel does not count. */
const indexOfBrightest = (values: ArrayLike<number>): number => {
  let [brightest, at] = [-Infinity, 0];
  for (let i = 1, count = values.length; i < count; i++) {
    if (!(values[i]! > brightest && values[i - 1]! > brightest)) continue;
    brightest = Math.min(values[i]!, values[i - 1]!);
    at = i;
  }
  return at;
};

/** Whether the brightest star of `picture`, the frame binned, has several touching pixels of `channel` at `least` or above. */
export const hasFlatTop = async (
  frame: OpenFrame,
  { planes, width: blocks, step }: Picture,
  channel: number,
  least: number,
): Promise<boolean> => {
  const { width, height } = frame.info;
  const { period, sites } = layoutOf(frame.info);
  const block = indexOfBrightest(planes[channel]!);
  const around = (at: number, length: number): [number, number] => [
    Math.max(0, at * step - REACH),
    Math.min(length, (at + 1) * step + REACH),
  ];
  const [left, right] = around(block % blocks, width);
  const [first, end] = around(Math.floor(block / blocks), height);
  const own = sites.filter((site) => site.channel === channel);
  const count = end - first;
  const rows = await readRows(frame, { plane: own[0]!.plane, first, count });

  const top: { x: number; y: number }[] = [];
  for (const { dx, dy } of own)
    for (let y = dy; y < count; y += period)
      for (let x = left + dx; x < right; x += period)
        if (rows[y * width + x]! >= least) top.push({ x, y });
  const touching = top.filter((a) =>
    top.some(
      (b) =>
        a !== b && Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= period,
    ),
  );
  return touching.length >= FLAT_TOP.pixels;
};
