/** 800%: eight points to a side of a frame's pixel. */
const MOST_ZOOM = 8;

interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The canvas, in points, and the frame on it, in pixels. */
export interface Viewport extends Size {
  frame: Size;
  /** Points along the bottom that a panel hides, from under which the picture can be pulled. */
  covered: number;
}

/** The place in the upright frame that is at the viewport's centre. A zoom of 0 is fit, on any viewport. */
export type View = { zoom: number; x: number; y: number };

export function fitZoom({ width, height, frame }: Viewport): number {
  'worklet';
  return Math.min(width / frame.width, height / frame.height, MOST_ZOOM);
}

/** The nearest view that is between fit and 800% and keeps the picture on the viewport. */
export function confine(view: View, viewport: Viewport): View {
  'worklet';
  const zoom = Math.min(MOST_ZOOM, Math.max(view.zoom, fitZoom(viewport)));
  const hold = (at: number, length: number, room: number, extra: number) => {
    const reach = room / zoom / 2;
    const least = Math.min(length / 2, reach);
    const most = Math.max(length / 2, length - reach + extra / zoom);
    return Math.min(most, Math.max(least, at));
  };
  return {
    zoom,
    x: hold(view.x, viewport.frame.width, viewport.width, 0),
    y: hold(view.y, viewport.frame.height, viewport.height, viewport.covered),
  };
}

export function panBy(view: View, viewport: Viewport, by: Point): View {
  'worklet';
  const { zoom, x, y } = confine(view, viewport);
  return confine({ zoom, x: x - by.x / zoom, y: y - by.y / zoom }, viewport);
}

/** Zooms by `factor` and keeps what is under `focus` there. */
export function zoomBy(
  view: View,
  viewport: Viewport,
  factor: number,
  focus: Point,
): View {
  'worklet';
  const from = confine(view, viewport);
  const { zoom } = confine({ ...from, zoom: from.zoom * factor }, viewport);
  const shift = 1 / from.zoom - 1 / zoom;
  const x = from.x + (focus.x - viewport.width / 2) * shift;
  const y = from.y + (focus.y - viewport.height / 2) * shift;
  return confine({ zoom, x, y }, viewport);
}

/** Fit, 100%, 800% and round again. */
export function nextStop(view: View, viewport: Viewport, focus: Point): View {
  'worklet';
  const { zoom } = confine(view, viewport);
  const stop = zoom < 0.99 ? 1 : zoom < MOST_ZOOM - 0.01 ? MOST_ZOOM : 0;
  if (stop > 0)
    return { ...zoomBy(view, viewport, stop / zoom, focus), zoom: stop };
  const { width, height } = viewport.frame;
  return { zoom: fitZoom(viewport), x: width / 2, y: height / 2 };
}
