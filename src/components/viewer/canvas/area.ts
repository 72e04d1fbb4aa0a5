import type { Tile } from '@/imaging/basics/tile';
import { TILE_SIDE } from '@/imaging/preview/tiles';

import type { Box, Point, View, Viewport } from './viewport';
import { confine, placeUnder } from './viewport';

/** A part of the canvas with a view of its own. */
export interface Pane extends Point {
  viewport: Viewport;
  view: View;
}

const PANE_GAP = 2;

/** Fills `box` with the frame's corners, edges and centre at 100%, as they lie on the screen. */
export const cornerPanes = (box: Box, { frame, turned }: Viewport): Pane[] => {
  const side = (length: number): number =>
    Math.floor((length - 2 * PANE_GAP) / 3);
  const [width, height] = [side(box.width), side(box.height)];
  const viewport = { width, height, frame, turned };
  return [0, 1, 2].flatMap((row) =>
    [0, 1, 2].map((column) => {
      const [across, down] = turned ? [row, 2 - column] : [column, row];
      const at = {
        x: (across * frame.width) / 2,
        y: (down * frame.height) / 2,
      };
      return {
        x: Math.round(box.x) + column * (width + PANE_GAP),
        y: Math.round(box.y) + row * (height + PANE_GAP),
        viewport,
        view: confine({ zoom: 1, ...at }, viewport),
      };
    }),
  );
};

/** The stored pixels in view, rounded out to a grid of `side`. */
export function areaInView(
  view: View,
  viewport: Viewport,
  flipped: boolean,
  side = 1,
): Tile {
  'worklet';
  const span = (a: number, b: number, length: number) => {
    const from = side * Math.floor(Math.max(0, Math.min(a, b)) / side);
    const to = Math.min(length, side * Math.ceil(Math.max(a, b) / side));
    return [from, to - from];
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

export function overlaps(a: Tile, b: Tile): boolean {
  'worklet';
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

/** Whether each piece of `area`, as the grid of tiles cuts it, lies within one of `tiles`. */
export function isCovered(area: Tile, tiles: Tile[]): boolean {
  'worklet';
  const next = (at: number, end: number) =>
    Math.min(end, at - (at % TILE_SIDE) + TILE_SIDE);
  const [right, bottom] = [area.x + area.width, area.y + area.height];
  for (let y = area.y; y < bottom; y = next(y, bottom))
    for (let x = area.x; x < right; x = next(x, right)) {
      const holds = (it: Tile) =>
        it.x <= x &&
        it.y <= y &&
        it.x + it.width >= next(x, right) &&
        it.y + it.height >= next(y, bottom);
      if (!tiles.some(holds)) return false;
    }
  return true;
}
