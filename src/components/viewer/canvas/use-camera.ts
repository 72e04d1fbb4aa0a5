import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';

import type { View, Viewport } from './viewport';

/** Zoom and pan, on the UI thread. The viewport is null until the canvas has been laid out. */
export interface Camera {
  view: SharedValue<View>;
  viewport: SharedValue<Viewport | null>;
}

/** Starts on the centre of the frame, at fit unless `zoom` is given. */
export const useCamera = (frame: Viewport['frame'], zoom = 0): Camera => {
  const view = useSharedValue({
    zoom,
    x: frame.width / 2,
    y: frame.height / 2,
  });
  const viewport = useSharedValue<Viewport | null>(null);
  return useMemo(() => ({ view, viewport }), [view, viewport]);
};
