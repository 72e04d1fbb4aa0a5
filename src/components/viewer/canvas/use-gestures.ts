import { useMemo } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { View, Viewport } from './viewport';
import { confine, nextStop, panBy, zoomBy } from './viewport';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A flick carries on as far as it would go in this many seconds. */
const FLICK_SECONDS = 0.1;
const LEAST_FLICK_SPEED = 400;

export function glideTo(
  view: SharedValue<View>,
  viewport: Viewport,
  to: View,
): void {
  'worklet';
  view.value = confine(view.value, viewport);
  view.value = withTiming(to, GLIDE);
}

/** Pinch, drag and double-tap; and a single tap where `onTap` is given. */
export const useGestures = (
  view: SharedValue<View>,
  viewport: Viewport,
  onTap?: () => void,
): ComposedGesture =>
  useMemo(() => {
    const pinch = Gesture.Pinch().onChange(
      ({ scaleChange, focalX, focalY }) => {
        view.value = zoomBy(view.value, viewport, scaleChange, {
          x: focalX,
          y: focalY,
        });
      },
    );
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        view.value = panBy(view.value, viewport, { x: changeX, y: changeY });
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < LEAST_FLICK_SPEED) return;
        const flick = {
          x: velocityX * FLICK_SECONDS,
          y: velocityY * FLICK_SECONDS,
        };
        glideTo(view, viewport, panBy(view.value, viewport, flick));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(280)
      .maxDistance(32)
      .onEnd(({ x, y }, success) => {
        if (success)
          glideTo(view, viewport, nextStop(view.value, viewport, { x, y }));
      });
    const tap = Gesture.Tap()
      .enabled(onTap !== undefined)
      .maxDistance(10)
      .onEnd((_, success) => {
        if (success && onTap) scheduleOnRN(onTap);
      });
    return Gesture.Race(
      Gesture.Simultaneous(pinch, drag),
      Gesture.Exclusive(doubleTap, tap),
    );
  }, [view, viewport, onTap]);
