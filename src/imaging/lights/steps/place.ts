import { cellAt } from '@/fits/bayer';
import type { CalibratedLight, Piles } from '@/imaging/lights/tile-work';

/** Where the stack's (x, y) lies in a light's box. Rounded down, it is the nearest pixel. */
export function placeInBox(
  { transform: { cos, sin, x0, y0 }, patch }: CalibratedLight,
  x: number,
  y: number,
): { u: number; v: number } {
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

/** Closes the gaps that missing samples leave in the piles from `first` up to `last`. */
function closeGaps(
  { samples, ends }: Piles,
  first: number,
  last: number,
): void {
  const stride = ends.length;
  for (let pile = first; pile < last; pile++) {
    let kept = pile;
    for (let i = pile, end = ends[pile]!; i < end; i += stride) {
      const value = samples[i]!;
      if (value !== value) continue;
      samples[kept] = value;
      kept += stride;
    }
    ends[pile] = kept;
  }
}

/** Grey lights that have only shifted give a run of their pixels each, which is copied whole. */
function placeRuns(
  lights: CalibratedLight[],
  x: number,
  y: number,
  piles: Piles,
): void {
  const { samples, ends } = piles;
  const count = ends.length;
  let filled = 0;
  // The piles that every run reaches.
  let first = 0;
  let last = count;
  for (let k = 0; k < lights.length; k++) {
    const light = lights[k]!;
    const { values, patch } = light;
    const { u, v } = placeInBox(light, x, y);
    const column = u | 0;
    const row = v | 0;
    const from = patch.spans[2 * row]! - patch.x - column;
    const to = patch.spans[2 * row + 1]! - patch.x - column;
    if (from === to) continue;
    if (from > first) first = from;
    if (to < last) last = to;
    if (light.hasGaps) last = 0;
    const start = values.byteOffset + 4 * (row * patch.width + column);
    samples.set(new Float32Array(values.buffer, start, count), filled);
    filled += count;
  }
  for (let pile = 0; pile < count; pile++) ends[pile] = filled + pile;
  first = Math.min(first, count);
  closeGaps(piles, 0, first);
  closeGaps(piles, Math.max(first, last), count);
}

/** Step 4, with no margin: gives what piles up each light's nearest pixels for the stack's row that starts at (x, y). */
export function createPlacer(
  lights: CalibratedLight[],
  piles: Piles,
): (x: number, y: number) => void {
  const givesRuns = ({ colours, transform }: CalibratedLight): boolean =>
    !colours && transform.cos === 1 && transform.sin === 0;
  const shifted = lights.filter(givesRuns);
  const others = lights.filter((light) => !givesRuns(light));
  const empty = piles.ends.map((_, pile) => pile);
  return (x, y) => {
    if (shifted.length > 0) placeRuns(shifted, x, y, piles);
    else piles.ends.set(empty);
    for (let k = 0; k < others.length; k++) {
      const light = others[k]!;
      (light.colours ? placeMosaic : placeGrey)(light, x, y, piles);
    }
  };
}
