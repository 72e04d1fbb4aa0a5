import type { Tile } from '@/imaging/basics/tile';
import { TILE_SIDE } from '@/imaging/preview/tiles';

import type { View, Viewport } from './viewport';
import { placeUnder } from './viewport';

/** The stored pixels in view, rounded out to tiles so that it seldom changes. */
export function areaInView(
  view: View,
  viewport: Viewport,
  flipped: boolean,
): Tile {
  'worklet';
  const span = (a: number, b: number, length: number) => {
    const from = Math.floor(Math.max(0, Math.min(a, b)) / TILE_SIDE);
    const to = Math.ceil(Math.min(length, Math.max(a, b)) / TILE_SIDE);
    return [from * TILE_SIDE, (to - from) * TILE_SIDE];
  };
  const { frame } = viewport;
  const stored = (y: number) => (flipped ? frame.height - y : y);
  const first = placeUnder(view, viewport, { x: 0, y: 0 });
  const last = placeUnder(view, viewport, {
    x: viewport.width,
    y: viewport.height,
  });
  const [x, width] = span(first.x, last.x, frame.width);
  const [y, height] = span(stored(first.y), stored(last.y), frame.height);
  return { x, y, width, height } as Tile;
}

/** Whether `tiles`, which lie on the frame's grid, leave none of `area` bare. */
export function isCovered(area: Tile, tiles: Tile[]): boolean {
  'worklet';
  const within = tiles.filter(
    ({ x, y }) =>
      x >= area.x &&
      x < area.x + area.width &&
      y >= area.y &&
      y < area.y + area.height,
  );
  return within.length * TILE_SIDE ** 2 === area.width * area.height;
}
