import type { FrameShape } from '@/fits/shape';

/** Where the reference's sky lies on a light's sensor: turned and scaled about the frame's centre, then shifted. */
export interface Placement {
  dx: number;
  dy: number;
  /** Degrees, from +x towards +y in stored pixels. */
  angle: number;
  scale: number;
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

export const transformOf = (
  { dx, dy, angle, scale }: Placement,
  { width, height }: Pick<FrameShape, 'width' | 'height'>,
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
