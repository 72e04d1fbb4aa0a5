import { useCallback, useState } from 'react';

import type { Point, Size } from './canvas/viewport';

/** The pixel that a long press has marked, while it lies within `frame`; and what marks or unmarks one. */
export const useHeldPixel = (
  frame: Size,
): [Point | null, (place: Point | null) => void] => {
  const [held, setHeld] = useState<Point | null>(null);
  const hold = useCallback((place: Point | null) => {
    const next = place && { x: Math.floor(place.x), y: Math.floor(place.y) };
    setHeld((now) => (now?.x === next?.x && now?.y === next?.y ? now : next));
  }, []);
  const isInside =
    held &&
    held.x >= 0 &&
    held.x < frame.width &&
    held.y >= 0 &&
    held.y < frame.height;
  return [isInside ? held : null, hold];
};
