import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Tile } from '@/imaging/basics/tile';
import { TILE_SIDE, tilesIn } from '@/imaging/preview/tiles';

import { areaInView } from './area';
import type { Scene } from './draw-frame';
import type { View } from './viewport';
import { confine } from './viewport';

/** Tells `onTiles` which pixels are needed at full resolution: none below the zoom `tilesFrom`. */
export const useArea = (
  view: SharedValue<View>,
  { viewport, corners, flipped, tilesFrom }: Scene,
  onTiles: (tiles: Tile[]) => void,
): void => {
  // A view moves, so it takes tiles of the grid. Corners stand still, and are cut to size.
  const tell = useCallback(
    (areas: Tile[]) =>
      onTiles(
        corners
          ? areas
          : areas.flatMap((area) => tilesIn(area, viewport.frame)),
      ),
    [onTiles, corners, viewport],
  );
  useAnimatedReaction(
    () => {
      if (corners)
        return corners.map((pane) =>
          areaInView(pane.view, pane.viewport, flipped),
        );
      return confine(view.value, viewport).zoom >= tilesFrom
        ? [areaInView(view.value, viewport, flipped, TILE_SIDE)]
        : [];
    },
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous))
        scheduleOnRN(tell, next);
    },
  );
};
