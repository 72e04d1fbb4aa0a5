import { cellAt } from '@/fits/bayer';
import type { CalibratedLight, PixelStacks } from '@/imaging/lights/tile-work';

/** Where the output's (x, y) lies in a light's box. Rounded down, it is the nearest pixel. */
export function placeInBox(
  { transform: { cos, sin, x0, y0 }, cutout }: CalibratedLight,
  x: number,
  y: number,
): { u: number; v: number } {
  return {
    u: cos * x - sin * y + x0 + 0.5 - cutout.x,
    v: sin * x + cos * y + y0 + 0.5 - cutout.y,
  };
}

function placeGrey(
  light: CalibratedLight,
  x: number,
  y: number,
  { samples, ends }: PixelStacks,
): void {
  const { values } = light;
  const { cos, sin } = light.transform;
  const stride = light.cutout.width;
  const width = ends.length;
  let { u, v } = placeInBox(light, x, y);
  for (let pixel = 0; pixel < width; pixel++, u += cos, v += sin) {
    const value = values[(v | 0) * stride + (u | 0)]!;
    if (value !== value) continue;
    const at = ends[pixel]!;
    samples[at] = value;
    ends[pixel] = at + width;
  }
}

/** Each sample goes on the pixel stack of its own colour. */
function placeMosaic(
  light: CalibratedLight,
  x: number,
  y: number,
  { samples, ends }: PixelStacks,
): void {
  const { values, cutout } = light;
  const { cos, sin } = light.transform;
  const stride = cutout.width;
  const count = ends.length;
  const width = count / 3;
  const colours = light.colours!;
  const corner = cellAt(cutout.x, cutout.y);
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
    const pixel =
      n +
      (row & 1
        ? column & 1
          ? bottomRight
          : bottomLeft
        : column & 1
          ? topRight
          : topLeft);
    const at = ends[pixel]!;
    samples[at] = value;
    ends[pixel] = at + count;
  }
}

/** Closes the gaps that missing samples leave in the pixel stacks from `first` up to `last`. */
function closeGaps(
  { samples, ends }: PixelStacks,
  first: number,
  last: number,
): void {
  const stride = ends.length;
  for (let pixel = first; pixel < last; pixel++) {
    let kept = pixel;
    for (let i = pixel, end = ends[pixel]!; i < end; i += stride) {
      const value = samples[i]!;
      if (value !== value) continue;
      samples[kept] = value;
      kept += stride;
    }
    ends[pixel] = kept;
  }
}

/** Grey lights that have only shifted give a run of their pixels each, which is copied whole. */
function placeRuns(
  lights: CalibratedLight[],
  x: number,
  y: number,
  stacks: PixelStacks,
): void {
  const { samples, ends } = stacks;
  const count = ends.length;
  let filled = 0;
  // The pixels that every run reaches.
  let first = 0;
  let last = count;
  for (let k = 0; k < lights.length; k++) {
    const light = lights[k]!;
    const { values, cutout } = light;
    const { u, v } = placeInBox(light, x, y);
    const column = u | 0;
    const row = v | 0;
    const from = cutout.spans[2 * row]! - cutout.x - column;
    const to = cutout.spans[2 * row + 1]! - cutout.x - column;
    if (from === to) continue;
    if (from > first) first = from;
    if (to < last) last = to;
    if (light.hasGaps) last = 0;
    const start = values.byteOffset + 4 * (row * cutout.width + column);
    samples.set(new Float32Array(values.buffer, start, count), filled);
    filled += count;
  }
  for (let pixel = 0; pixel < count; pixel++) ends[pixel] = filled + pixel;
  first = Math.min(first, count);
  closeGaps(stacks, 0, first);
  closeGaps(stacks, Math.max(first, last), count);
}

/** Step 4, with no margin: gives a function that fills `stacks` with each light's nearest pixels, for the output row that starts at (x, y). */
export function createPlacer(
  lights: CalibratedLight[],
  stacks: PixelStacks,
): (x: number, y: number) => void {
  const givesRuns = ({ colours, transform }: CalibratedLight): boolean =>
    !colours && transform.cos === 1 && transform.sin === 0;
  const shifted = lights.filter(givesRuns);
  const others = lights.filter((light) => !givesRuns(light));
  const empty = stacks.ends.map((_, pixel) => pixel);
  return (x, y) => {
    if (shifted.length > 0) placeRuns(shifted, x, y, stacks);
    else stacks.ends.set(empty);
    for (let k = 0; k < others.length; k++) {
      const light = others[k]!;
      (light.colours ? placeMosaic : placeGrey)(light, x, y, stacks);
    }
  };
}
