import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Place } from '@/actions/viewer/viewer';
import { keepPlace, placeOf } from '@/actions/viewer/viewer';

import type { Camera } from './canvas/use-camera';
import { useCamera } from './canvas/use-camera';
import type { Size } from './canvas/viewport';
import { isAtFit } from './canvas/viewport';

const placeIn = (camera: Camera): Place | null => {
  const [view, viewport] = [camera.view.get(), camera.viewport.get()];
  if (!viewport) return null;
  const { zoom, x, y } = view;
  return isAtFit(view, viewport)
    ? { zoom: 0, centre: null }
    : { zoom, centre: { x, y } };
};

/** How long a view rests before it is stored. */
const REST_MS = 300;

/**
 * A camera that starts where the first file was left. The file in view holds the
 * place, since the app can be closed at any moment. One that was only passed
 * through gets back the place that it had.
 */
export const usePlace = (fileId: string, frame: Size): Camera => {
  const [start] = useState(() => placeOf(fileId));
  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const camera = useCamera({ zoom: start.zoom, ...(start.centre ?? middle) });

  const stay = useRef({ fileId, had: start, arrivedAt: start as Place | null });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const keep = useCallback(() => {
    clearTimeout(timer.current);
    const place = placeIn(camera);
    if (place) keepPlace(stay.current.fileId, place);
  }, [camera]);
  const keepSoon = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(keep, REST_MS);
  }, [keep]);

  const { view } = camera;
  useAnimatedReaction(
    () => view.value,
    () => scheduleOnRN(keepSoon),
  );
  useLayoutEffect(() => {
    const { fileId: left, had, arrivedAt } = stay.current;
    if (left === fileId) return;
    const place = placeIn(camera);
    const hasMoved = JSON.stringify(place) !== JSON.stringify(arrivedAt);
    keepPlace(left, place && hasMoved ? place : had);
    stay.current = { fileId, had: placeOf(fileId), arrivedAt: place };
    keepSoon();
  }, [fileId, camera, keepSoon]);
  useLayoutEffect(() => keep, [keep]);
  return camera;
};
