import type { FrameShape } from '@/fits/shape';

type Size = Pick<FrameShape, 'width' | 'height'>;

/** Pixels added to a point's place on each axis: coefficients of the first six of `bendTerms`, or of all ten. */
export interface Bend {
  x: number[];
  y: number[];
}

/** Where the reference's sky lies on a light's sensor: turned and scaled about the frame's centre, then shifted. */
export interface Placement {
  dx: number;
  dy: number;
  /** Degrees, from +x towards +y in stored pixels. */
  angle: number;
  scale: number;
  /** What a lens's distortion adds. */
  bend?: Bend;
}

export const UNMOVED: Placement = { dx: 0, dy: 0, angle: 0, scale: 1 };

/** The reference's (x, y) lies at (cos·x − sin·y + x0, sin·x + cos·y + y0) on the light. Both terms hold the scale. */
export interface Transform {
  cos: number;
  sin: number;
  x0: number;
  y0: number;
}

// Sums of such terms are exact, so a pixel's place does not depend on how it is reached.
const exact = (term: number): number => Math.round(term * 2 ** 28) / 2 ** 28;

/** A placement less its bend. */
export const transformOf = (
  { dx, dy, angle, scale }: Placement,
  { width, height }: Size,
): Transform => {
  const cos = exact(scale * Math.cos((angle * Math.PI) / 180));
  const sin = exact(scale * Math.sin((angle * Math.PI) / 180));
  const [x, y] = [(width - 1) / 2, (height - 1) / 2];
  return {
    cos,
    sin,
    x0: exact(x + dx - cos * x + sin * y),
    y0: exact(y + dy - sin * x - cos * y),
  };
};

/** A cubic's terms at a point of the reference, measured from the centre in half diagonals. */
export const bendTerms = (x: number, y: number, size: Size): number[] => {
  const reach = Math.hypot(size.width, size.height) / 2;
  const u = (x - (size.width - 1) / 2) / reach;
  const v = (y - (size.height - 1) / 2) / reach;
  const [uu, vv] = [u * u, v * v];
  return [1, u, v, uu, u * v, vv, uu * u, uu * v, u * vv, vv * v];
};

/** Gives what tells where a point of the reference lies on the light, bend included. */
export const placerFor = (
  placement: Placement,
  size: Size,
): ((x: number, y: number) => { x: number; y: number }) => {
  const { cos, sin, x0, y0 } = transformOf(placement, size);
  const { bend } = placement;
  return (x, y) => {
    const place = { x: cos * x - sin * y + x0, y: sin * x + cos * y + y0 };
    if (!bend) return place;
    const terms = bendTerms(x, y, size);
    for (let n = 0; n < bend.x.length; n++) {
      place.x += bend.x[n]! * terms[n]!;
      place.y += bend.y[n]! * terms[n]!;
    }
    return place;
  };
};
