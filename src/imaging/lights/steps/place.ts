import type {
  CalibratedLight,
  PixelStacks,
  TileWork,
} from '@/imaging/lights/tile-work';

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

function trackOf(light: CalibratedLight, work: TileWork, row: number): Track {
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

/**
 * Puts each of a light's samples on the pixel stack of its channel. That is worked out:
 * in a turned mosaic, a test for it would go the unexpected way half the time.
 */
type RowPlacer = (
  light: CalibratedLight,
  track: Track,
  stacks: PixelStacks,
  width: number,
) => void;

const placePlainRow: RowPlacer = (light, track, stacks, width) => {
  const { values } = light;
  const { samples, ends } = stacks;
  const stride = light.cutout.width;
  const count = ends.length;
  const odd = count > width ? 1 : 0;
  const du = track.u.b;
  const dv = track.v.b;
  let u = track.u.a;
  let v = track.v.a;
  for (let n = 0; n < width; n++, u += du, v += dv) {
    const row = v | 0;
    const column = u | 0;
    const value = values[row * stride + column]!;
    const pixel = ((row & odd) + (column & odd)) * width + n;
    const at = ends[pixel]!;
    samples[at] = value;
    if (value === value) ends[pixel] = at + count;
  }
};

/** For a light with a weight, a bend or a sloping sky. A cubic is followed by its differences, which takes additions alone. */
const placeAnyRow: RowPlacer = (light, track, stacks, width) => {
  const { values, weight } = light;
  const { samples, weights, ends } = stacks;
  const { skies } = track;
  const stride = light.cutout.width;
  const count = ends.length;
  const odd = count > width ? 1 : 0;
  const dddu = 6 * track.u.d;
  const dddv = 6 * track.v.d;
  let ddu = 2 * track.u.c + dddu;
  let ddv = 2 * track.v.c + dddv;
  let du = track.u.b + track.u.c + track.u.d;
  let dv = track.v.b + track.v.c + track.v.d;
  let u = track.u.a;
  let v = track.v.a;
  for (
    let n = 0;
    n < width;
    n++, u += du, v += dv, du += ddu, dv += ddv, ddu += dddu, ddv += dddv
  ) {
    const row = v | 0;
    const column = u | 0;
    const value = values[row * stride + column]!;
    const channel = (row & odd) + (column & odd);
    const sky = skies && skies[channel]!;
    const pixel = channel * width + n;
    const at = ends[pixel]!;
    samples[at] = sky ? value + sky.a + n * (sky.b + n * sky.c) : value;
    if (weights) weights[at] = weight;
    if (value === value) ends[pixel] = at + count;
  }
};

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

/** Each of the first `runs` lights gives a run of its pixels, which is copied whole. */
function placeRuns(
  lights: CalibratedLight[],
  tracks: Track[],
  runs: number,
  stacks: PixelStacks,
): void {
  const { samples, ends } = stacks;
  const count = ends.length;
  let filled = 0;
  // The pixels that every run reaches.
  let first = 0;
  let last = count;
  for (let k = 0; k < runs; k++) {
    const light = lights[k]!;
    const { values, cutout } = light;
    const column = tracks[k]!.u.a | 0;
    const row = tracks[k]!.v.a | 0;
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

/** A tile's lights, the simplest to place first. */
export interface PlacingOrder {
  lights: CalibratedLight[];
  /** How many are grey and have only shifted, and how many, with those, have no weight, bend or sloping sky. */
  runs: number;
  plain: number;
  /** How many weigh 1. */
  alike: number;
}

export function orderForPlacing(
  lights: CalibratedLight[],
  isMosaic: boolean,
): PlacingOrder {
  const kinds: CalibratedLight[][] = [[], [], [], []];
  for (const light of lights) {
    const { transform, bend, sky, weight } = light;
    let kind = isMosaic || transform.cos !== 1 || transform.sin !== 0 ? 1 : 0;
    if (bend || sky) kind = 2;
    kinds[weight === 1 ? kind : 3]!.push(light);
  }
  const upTo = (kind: number): number => kinds.slice(0, kind).flat().length;
  return {
    lights: kinds.flat(),
    runs: upTo(1),
    plain: upTo(2),
    alike: upTo(3),
  };
}

/** Step 4, with no margin: fills `stacks` with each light's nearest pixels for one row of the tile, and gives where it found them. */
export function place(
  { lights, runs, plain, alike }: PlacingOrder,
  work: TileWork,
  row: number,
  stacks: PixelStacks,
): Track[] {
  const { weights, ends, alikeEnds } = stacks;
  const { width } = work.combined;
  const tracks: Track[] = [];
  const count = lights.length;
  for (let k = 0; k < count; k++) tracks[k] = trackOf(lights[k]!, work, row);
  placeRuns(lights, tracks, runs, stacks);
  weights?.fill(1, 0, alike * ends.length);
  for (let k = runs; k < count; k++) {
    if (k === alike) alikeEnds.set(ends);
    const placeRow = k < plain ? placePlainRow : placeAnyRow;
    placeRow(lights[k]!, tracks[k]!, stacks, width);
  }
  return tracks;
}
