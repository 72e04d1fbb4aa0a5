import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Shading } from './draw-frame';

const EASE = { duration: 500 };

/**
 * The shader's levels. Where white balance counts from the frame's minimum,
 * colours shift a little when the true one is found; `eased` hides the step.
 */
export const useLevels = (
  initial: Shading,
): [SharedValue<Shading>, (next: Shading, eased: boolean) => void] => {
  const levels = useSharedValue(initial);
  const show = useCallback(
    (next: Shading, eased: boolean) =>
      levels.set(eased ? withTiming(next, EASE) : next),
    [levels],
  );
  return [levels, show];
};
