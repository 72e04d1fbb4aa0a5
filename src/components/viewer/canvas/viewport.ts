/** 800%: eight points to a side of a frame's pixel. */
const MOST_ZOOM = 8;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

/** The canvas, in points, and the frame on it, in pixels. */
export interface Viewport extends Size {
  frame: Size;
  /** The frame lies a quarter turn clockwise. */
  turned: boolean;
}

/** The place in the upright frame that is at the centre of the viewport. A zoom of 0 is fit, on any viewport. */
export type View = { zoom: number; x: number; y: number };

/** A move on the screen, along the upright frame's axes. */
function alongFrame({ x, y }: Point, { turned }: Viewport): Point {
  'worklet';
  return turned ? { x: y, y: -x } : { x, y };
}

function roomIn({ width, height, turned }: Viewport): Size {
  'worklet';
  return turned ? { width: height, height: width } : { width, height };
}

export function centreOf({ width, height }: Size): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

export function fitZoom(viewport: Viewport): number {
  'worklet';
  const { width, height } = roomIn(viewport);
  const { frame } = viewport;
  return Math.min(width / frame.width, height / frame.height, MOST_ZOOM);
}

export function isAtFit({ zoom }: View, viewport: Viewport): boolean {
  'worklet';
  return zoom < 1.001 * fitZoom(viewport);
}

/** The nearest view that is between fit and 800% and keeps the picture on the viewport. */
export function confine(view: View, viewport: Viewport): View {
  'worklet';
  const zoom = Math.min(MOST_ZOOM, Math.max(view.zoom, fitZoom(viewport)));
  const hold = (at: number, length: number, room: number) => {
    const reach = Math.min(length, room / zoom) / 2;
    return Math.min(length - reach, Math.max(reach, at));
  };
  const room = roomIn(viewport);
  return {
    zoom,
    x: hold(view.x, viewport.frame.width, room.width),
    y: hold(view.y, viewport.frame.height, room.height),
  };
}

/** The place in the upright frame that lies under a point of the canvas. */
export function placeUnder(view: View, viewport: Viewport, at: Point): Point {
  'worklet';
  const { zoom, x, y } = confine(view, viewport);
  const centre = centreOf(viewport);
  const off = alongFrame({ x: at.x - centre.x, y: at.y - centre.y }, viewport);
  return { x: x + off.x / zoom, y: y + off.y / zoom };
}

export function panBy(view: View, viewport: Viewport, by: Point): View {
  'worklet';
  const { zoom, x, y } = confine(view, viewport);
  const move = alongFrame(by, viewport);
  return confine(
    { zoom, x: x - move.x / zoom, y: y - move.y / zoom },
    viewport,
  );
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
  const held = placeUnder(from, viewport, focus);
  const x = held.x + ((from.x - held.x) * from.zoom) / zoom;
  const y = held.y + ((from.y - held.y) * from.zoom) / zoom;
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

/** The same view on another viewport: fit stays fit, and a frame of another size shows the same part. */
export const carryView = (view: View, from: Viewport, to: Viewport): View => ({
  zoom: isAtFit(view, from) ? 0 : view.zoom,
  x: (view.x * to.frame.width) / from.frame.width,
  y: (view.y * to.frame.height) / from.frame.height,
});
