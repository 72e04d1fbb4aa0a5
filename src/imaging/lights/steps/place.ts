import { cellAt } from '@/fits/bayer';
import type { CalibratedLight, Piles } from '@/imaging/lights/tile-work';

/** Where the stack's (x, y) lies in a light's box. Rounded down, it is the nearest pixel. */
export function placeInBox(
  { transform: { cos, sin, x0, y0 }, patch }: CalibratedLight,
  x: number,
  y: number,
): { u: number; v: number } {
  'worklet';
  return {
    u: cos * x - sin * y + x0 + 0.5 - patch.x,
    v: sin * x + cos * y + y0 + 0.5 - patch.y,
  };
}

function placeGrey(
  light: CalibratedLight,
  x: number,
  y: number,
  { samples, ends }: Piles,
): void {
  'worklet';
  const { values } = light;
  const { cos, sin } = light.transform;
  const stride = light.patch.width;
  const width = ends.length;
  let { u, v } = placeInBox(light, x, y);
  for (let pile = 0; pile < width; pile++, u += cos, v += sin) {
    const value = values[(v | 0) * stride + (u | 0)]!;
    if (value !== value) continue;
    const at = ends[pile]!;
    samples[at] = value;
    ends[pile] = at + width;
  }
}

/** Each sample goes on the pile of its own colour. */
function placeMosaic(
  light: CalibratedLight,
  x: number,
  y: number,
  { samples, ends }: Piles,
): void {
  'worklet';
  const { values, patch } = light;
  const { cos, sin } = light.transform;
  const stride = patch.width;
  const piles = ends.length;
  const width = piles / 3;
  const colours = light.colours!;
  const corner = cellAt(patch.x, patch.y);
  const topLeft = width * colours[corner]!;
  const topRight = width * colours[corner ^ 1]!;
  const bottomLeft = width * colours[corner ^ 2]!;
  const bottomRight = width * colours[corner ^ 3]!;
  let { u, v } = placeInBox(light, x, y);
  for (let n = 0; n < width; n++, u += cos, v += sin) {
    const column = u | 0;
    const row = v | 0;
    const value = values[row * stride + column]!;
    if (value !== value) continue;
    const pile =
      n +
      (row & 1
        ? column & 1
          ? bottomRight
          : bottomLeft
        : column & 1
          ? topRight
          : topLeft);
    const at = ends[pile]!;
    samples[at] = value;
    ends[pile] = at + piles;
  }
}

/** Its row is one run of its values, with none missing. */
function isOneRun({ colours, hasGaps, transform }: CalibratedLight): boolean {
  'worklet';
  return !colours && !hasGaps && transform.cos === 1 && transform.sin === 0;
}

/** Step 4, with no margin: piles up each light's nearest pixel for the row of the stack that starts at (x, y). */
export function place(
  lights: CalibratedLight[],
  x: number,
  y: number,
  piles: Piles,
): void {
  'worklet';
  const { samples, ends, starts } = piles;
  const count = ends.length;
  const others: CalibratedLight[] = [];
  let filled = 0;
  for (let k = 0; k < lights.length; k++) {
    const light = lights[k]!;
    if (!isOneRun(light)) {
      others.push(light);
      continue;
    }
    const { u, v } = placeInBox(light, x, y);
    const { buffer, byteOffset } = light.values;
    const first = (v | 0) * light.patch.width + (u | 0);
    samples.set(
      new Float32Array(buffer, byteOffset + 4 * first, count),
      filled,
    );
    filled += count;
  }
  if (filled === 0) ends.set(starts);
  else for (let pile = 0; pile < count; pile++) ends[pile] = filled + pile;
  for (let k = 0; k < others.length; k++) {
    const light = others[k]!;
    (light.colours ? placeMosaic : placeGrey)(light, x, y, piles);
  }
}
