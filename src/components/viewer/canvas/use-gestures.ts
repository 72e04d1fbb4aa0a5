import { useMemo } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, View, Viewport } from './viewport';
import {
  confine,
  isAtFit,
  nextStop,
  panBy,
  placeUnder,
  zoomBy,
} from './viewport';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A flick carries on as far as it would go in this many seconds. */
const FLICK_SECONDS = 0.1;
const LEAST_FLICK_SPEED = 400;
const LEAST_SWIPE = 40;
const HOLD_MS = 400;

export interface Touches {
  onTap?: () => void;
  /** At fit, where there is nothing to drag: 1 for a swipe to the left, −1 to the right. */
  onSwipe?: (by: number) => void;
  /** Hears the place in the upright frame under a long press, and follows the finger. */
  onHold?: (place: Point) => void;
}

export function glideTo(
  view: SharedValue<View>,
  viewport: Viewport,
  to: View,
): void {
  'worklet';
  view.value = confine(view.value, viewport);
  view.value = withTiming(to, GLIDE);
}

/** Pinch, drag and double-tap, if the view `canMove`; and the touches that are listened for. */
export const useGestures = (
  view: SharedValue<View>,
  viewport: Viewport,
  canMove: boolean,
  { onTap, onSwipe, onHold }: Touches,
): ComposedGesture => {
  const maySwipe = useSharedValue(false);
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .enabled(canMove)
      .onChange(({ scaleChange, focalX, focalY }) => {
        maySwipe.value = false;
        view.value = zoomBy(view.value, viewport, scaleChange, {
          x: focalX,
          y: focalY,
        });
      });
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => {
        maySwipe.value = !canMove || isAtFit(view.value, viewport);
      })
      .onChange(({ changeX, changeY }) => {
        if (canMove)
          view.value = panBy(view.value, viewport, { x: changeX, y: changeY });
      })
      .onEnd(
        ({ velocityX, velocityY, translationX, translationY }, success) => {
          if (maySwipe.value) {
            const least = Math.max(LEAST_SWIPE, Math.abs(translationY));
            if (success && onSwipe && Math.abs(translationX) > least)
              scheduleOnRN(onSwipe, -Math.sign(translationX));
            return;
          }
          if (Math.hypot(velocityX, velocityY) < LEAST_FLICK_SPEED) return;
          const flick = {
            x: velocityX * FLICK_SECONDS,
            y: velocityY * FLICK_SECONDS,
          };
          glideTo(view, viewport, panBy(view.value, viewport, flick));
        },
      );
    const doubleTap = Gesture.Tap()
      .enabled(canMove)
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
    const tellPlace = ({ x, y }: Point): void => {
      'worklet';
      if (onHold)
        scheduleOnRN(onHold, placeUnder(view.value, viewport, { x, y }));
    };
    const hold = Gesture.Pan()
      .enabled(canMove && onHold !== undefined)
      .maxPointers(1)
      .activateAfterLongPress(HOLD_MS)
      .onStart(tellPlace)
      .onUpdate(tellPlace);
    return Gesture.Race(
      hold,
      Gesture.Simultaneous(pinch, drag),
      Gesture.Exclusive(doubleTap, tap),
    );
  }, [view, viewport, canMove, maySwipe, onTap, onSwipe, onHold]);
};
