import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Levels } from '@/imaging/preview/stretch';

const EASE = { duration: 500 };

/**
 * The shader's levels. Where white balance counts from the frame's minimum,
 * colours shift a little when the true one is found; `eased` hides the step.
 */
export const useLevels = (
  initial: Levels,
): [SharedValue<Levels>, (next: Levels, eased: boolean) => void] => {
  const levels = useSharedValue(initial);
  const show = useCallback(
    (next: Levels, eased: boolean) =>
      levels.set(eased ? withTiming(next, EASE) : next),
    [levels],
  );
  return [levels, show];
};
