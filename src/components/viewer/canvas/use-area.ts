import type { SharedValue } from 'react-native-reanimated';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Tile } from '@/imaging/basics/tile';
import { TILE_SIDE } from '@/imaging/preview/tiles';

import type { Scene } from './draw-frame';
import type { View, Viewport } from './viewport';
import { confine, placeUnder } from './viewport';

/** The stored pixels in view, rounded out to tiles so that it seldom changes. */
function areaInView(view: View, viewport: Viewport, flipped: boolean): Tile {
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

/** Tells `onArea` which pixels are needed at full resolution: none below the zoom `tilesFrom`. */
export const useArea = (
  view: SharedValue<View>,
  { viewport, flipped, tilesFrom }: Scene,
  onArea: (area: Tile | null) => void,
): void =>
  useAnimatedReaction(
    () =>
      confine(view.value, viewport).zoom >= tilesFrom
        ? areaInView(view.value, viewport, flipped)
        : null,
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous))
        scheduleOnRN(onArea, next);
    },
  );
