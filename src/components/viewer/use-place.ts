import { useLayoutEffect, useRef, useState } from 'react';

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

/**
 * A camera that starts where the first file was left. A file keeps the place to
 * which it was moved, or at which the Viewer was closed; passing through keeps none.
 */
export const usePlace = (fileId: string, frame: Size): Camera => {
  const [start] = useState(() => placeOf(fileId));
  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const camera = useCamera({ zoom: start.zoom, ...(start.centre ?? middle) });

  const inView = useRef({ fileId, arrivedAt: start as Place | null });
  useLayoutEffect(() => {
    const left = inView.current;
    if (left.fileId === fileId) return;
    const place = placeIn(camera);
    if (place && JSON.stringify(place) !== JSON.stringify(left.arrivedAt))
      keepPlace(left.fileId, place);
    inView.current = { fileId, arrivedAt: place };
  }, [fileId, camera]);
  useLayoutEffect(
    () => () => {
      const place = placeIn(camera);
      if (place) keepPlace(inView.current.fileId, place);
    },
    [camera],
  );
  return camera;
};
