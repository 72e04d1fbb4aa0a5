import type { CalibratedLight, PixelStacks } from './tile-work';
import type { Track } from './track';

/** A steeper slope leaves stretches too short to repay finding them. */
const SLIGHT_TURN = 1 / 30;

/**
 * Puts each of a light's samples on the pixel stack of its channel. That is worked out:
 * in a turned mosaic, a test for it would go the unexpected way half the time.
 */
export type RowPlacer = (
  light: CalibratedLight,
  track: Track,
  stacks: PixelStacks,
  width: number,
) => void;

const placeTurnedRow: RowPlacer = (light, track, stacks, width) => {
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

/** How many steps of `by` keep a place within its pixel, from `within` of the way across. */
const stepsInPixel = (within: number, by: number): number =>
  by < 0
    ? Math.floor(within / -by) + 1
    : Math.ceil((1 - within) / Math.abs(by));

/** Puts every `step`th value from `i` on every `period`th pixel stack from `pixel` up to `last`. */
function placeEvery(
  values: Float32Array,
  i: number,
  step: number,
  { samples, ends }: PixelStacks,
  pixel: number,
  last: number,
  period: number,
): void {
  for (const count = ends.length; pixel < last; pixel += period, i += step) {
    const value = values[i]!;
    const at = ends[pixel]!;
    samples[at] = value;
    if (value === value) ends[pixel] = at + count;
  }
}

/** A light that has hardly turned, or has flipped, gives stretches of its own rows. */
const placeStretches: RowPlacer = (light, track, stacks, width) => {
  const { values } = light;
  const odd = stacks.ends.length > width ? 1 : 0;
  const period = 1 + odd;
  const du = track.u.b;
  const dv = track.v.b;
  const way = du < 0 ? -1 : 1;
  const step = way * period;
  for (let n = 0; n < width;) {
    const u = track.u.a + n * du;
    const v = track.v.a + n * dv;
    const row = v | 0;
    const length = Math.min(
      width - n,
      stepsInPixel(u - (u | 0), du - way),
      stepsInPixel(v - row, dv),
    );
    for (let k = 0; k < period; k++) {
      const column = (u | 0) + k * way;
      const first = ((row & odd) + (column & odd)) * width + n;
      placeEvery(
        values,
        row * light.cutout.width + column,
        step,
        stacks,
        first + k,
        first + length,
        period,
      );
    }
    n += length;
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

/** All three give the same samples. This is the quickest that suits the light. */
export const rowPlacerFor = ({
  transform,
  bend,
  sky,
  weight,
}: CalibratedLight): RowPlacer => {
  if (bend || sky || weight !== 1) return placeAnyRow;
  return Math.abs(transform.sin / transform.cos) < SLIGHT_TURN
    ? placeStretches
    : placeTurnedRow;
};
