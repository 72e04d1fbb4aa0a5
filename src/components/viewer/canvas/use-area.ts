import type { SharedValue } from 'react-native-reanimated';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Tile } from '@/imaging/basics/tile';

import { areaInView } from './area';
import type { Scene } from './draw-frame';
import type { View } from './viewport';
import { confine } from './viewport';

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
