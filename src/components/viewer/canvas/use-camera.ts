import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';

import type { Stage, View } from './viewport';

/** Zoom and pan, on the UI thread. The stage is null until the canvas has been laid out. */
export interface Camera {
  view: SharedValue<View>;
  stage: SharedValue<Stage | null>;
}

/** Starts on the centre of the frame, at fit unless `zoom` is given. */
export const useCamera = (frame: Stage['frame'], zoom = 0): Camera => {
  const view = useSharedValue({
    zoom,
    x: frame.width / 2,
    y: frame.height / 2,
  });
  const stage = useSharedValue<Stage | null>(null);
  return useMemo(() => ({ view, stage }), [view, stage]);
};
