import { useEffect } from 'react';

import type { UseWheel } from './use-wheel';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_A_LINE = 33;
/** A trackpad's pinch arrives as a fine wheel with Ctrl held. */
const PINCH_SPEED = 4;

export const useWheel: UseWheel = (target, onZoom) => {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels =
        event.deltaY *
        (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE) *
        (event.ctrlKey ? PINCH_SPEED : 1);
      onZoom(2 ** (-pixels / PIXELS_TO_DOUBLE), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [target, onZoom]);
};
