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
 * Puts each of a light's samples on the pixel stack of its channel. That is looked up:
 * in a turned mosaic, a test for it would go the unexpected way half the time.
 */
type RowPlacer = (
  light: CalibratedLight,
  track: Track,
  stacks: PixelStacks,
  width: number,
) => void;

const placePlainRow: RowPlacer = (light, track, stacks, width) => {
  const { values, channels, weight } = light;
  const { samples, weights, ends } = stacks;
  const stride = light.cutout.width;
  const count = ends.length;
  const du = track.u.b;
  const dv = track.v.b;
  let u = track.u.a;
  let v = track.v.a;
  for (let n = 0; n < width; n++, u += du, v += dv) {
    const i = (v | 0) * stride + (u | 0);
    const value = values[i]!;
    const pixel = channels[i]! * width + n;
    const at = ends[pixel]!;
    samples[at] = value;
    if (weights) weights[at] = weight;
    if (value === value) ends[pixel] = at + count;
  }
};

/** For a placement that bends, or a sky that slopes. A cubic is followed by its differences, which takes additions alone. */
const placeCurvedRow: RowPlacer = (light, track, stacks, width) => {
  const { values, channels, weight } = light;
  const { samples, weights, ends } = stacks;
  const { skies } = track;
  const stride = light.cutout.width;
  const count = ends.length;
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
    const i = (v | 0) * stride + (u | 0);
    const value = values[i]!;
    const channel = channels[i]!;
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
  { samples, weights, ends }: PixelStacks,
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
      if (weights) weights[kept] = weights[i]!;
      kept += stride;
    }
    ends[pixel] = kept;
  }
}

const givesRuns = ({
  colours,
  bend,
  sky,
  transform,
}: CalibratedLight): boolean =>
  !colours && !bend && !sky && transform.cos === 1 && transform.sin === 0;

/** Grey lights that have only shifted give a run of their pixels each, which is copied whole. */
function placeRuns(
  lights: CalibratedLight[],
  tracks: Track[],
  stacks: PixelStacks,
): void {
  const { samples, weights, ends } = stacks;
  const count = ends.length;
  let filled = 0;
  // The pixels that every run reaches.
  let first = 0;
  let last = count;
  for (let k = 0; k < lights.length; k++) {
    const light = lights[k]!;
    const { values, cutout } = light;
    if (!givesRuns(light)) continue;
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
    weights?.fill(light.weight, filled, filled + count);
    filled += count;
  }
  for (let pixel = 0; pixel < count; pixel++) ends[pixel] = filled + pixel;
  first = Math.min(first, count);
  closeGaps(stacks, 0, first);
  closeGaps(stacks, Math.max(first, last), count);
}

/** Step 4, with no margin: fills `stacks` with each light's nearest pixels for one row of the tile, and gives where it found them. */
export function place(
  lights: CalibratedLight[],
  work: TileWork,
  row: number,
  stacks: PixelStacks,
): Track[] {
  const tracks: Track[] = [];
  const count = lights.length;
  for (let k = 0; k < count; k++) tracks[k] = trackOf(lights[k]!, work, row);
  placeRuns(lights, tracks, stacks);
  for (let k = 0; k < count; k++) {
    const light = lights[k]!;
    const placeRow = light.bend || light.sky ? placeCurvedRow : placePlainRow;
    if (!givesRuns(light))
      placeRow(light, tracks[k]!, stacks, work.combined.width);
  }
  return tracks;
}
