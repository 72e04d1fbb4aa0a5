import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';

import type { View, Viewport } from './viewport';

/** Zoom and pan, on the UI thread. The viewport is null until the canvas has been laid out. */
export interface Camera {
  view: SharedValue<View>;
  viewport: SharedValue<Viewport | null>;
}

const FIT: View = { zoom: 0, x: 0, y: 0 };

export const useCamera = (start = FIT): Camera => {
  const view = useSharedValue(start);
  const viewport = useSharedValue<Viewport | null>(null);
  return useMemo(() => ({ view, viewport }), [view, viewport]);
};
