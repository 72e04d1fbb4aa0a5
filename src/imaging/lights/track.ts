import type { CalibratedLight, TileWork } from './tile-work';

/** a + bn + cn² + dn³, at a row's nth pixel. */
interface Cubic {
  a: number;
  b: number;
  c: number;
  d: number;
}

/** A polynomial in `bendTerms`, along one row of a tile. */
function alongRow(of: number[], field: TileWork['field'], row: number): Cubic {
  const { x, step } = field;
  const y = field.y + row * step;
  let a = of[0]! + y * (of[2]! + y * of[5]!);
  let b = of[1]! + y * of[4]!;
  let c = of[3]!;
  let d = 0;
  if (of.length > 6) {
    a += y * y * y * of[9]!;
    b += y * y * of[8]!;
    c += y * of[7]!;
    d = of[6]!;
  }
  return {
    a: a + x * (b + x * (c + x * d)),
    b: (b + x * (2 * c + 3 * x * d)) * step,
    c: (c + 3 * x * d) * step * step,
    d: d * step * step * step,
  };
}

/** Where a row of the tile lies in a light's box. Rounded down, these are the nearest pixels. */
export interface Track {
  u: Cubic;
  v: Cubic;
  /** What is yet to be added to each channel, where the sky slopes. */
  skies: Cubic[] | null;
}

export function trackOf(
  light: CalibratedLight,
  work: TileWork,
  row: number,
): Track {
  const { bend, cutout, sky } = light;
  const { cos, sin, x0, y0 } = light.transform;
  const { x } = work.combined;
  const y = work.combined.y + row;
  const u = bend
    ? alongRow(bend.x, work.field, row)
    : { a: 0, b: 0, c: 0, d: 0 };
  const v = bend
    ? alongRow(bend.y, work.field, row)
    : { a: 0, b: 0, c: 0, d: 0 };
  u.a += cos * x - sin * y + x0 + 0.5 - cutout.x;
  v.a += sin * x + cos * y + y0 + 0.5 - cutout.y;
  u.b += cos;
  v.b += sin;
  if (!sky) return { u, v, skies: null };
  const skies: Cubic[] = [];
  for (let n = 0; n < sky.length; n++)
    skies[n] = alongRow(sky[n]!, work.field, row);
  return { u, v, skies };
}
