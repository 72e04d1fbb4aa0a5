import type { RowPlacer } from '@/imaging/lights/row-placers';
import { rowPlacerFor } from '@/imaging/lights/row-placers';
import type {
  CalibratedLight,
  PixelStacks,
  TileWork,
} from '@/imaging/lights/tile-work';
import type { Track } from '@/imaging/lights/track';
import { trackOf } from '@/imaging/lights/track';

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
  placers: RowPlacer[];
  /** How many weigh 1, and how many of those are grey, under a level sky, and have only shifted. */
  alike: number;
  runs: number;
}

export function orderForPlacing(
  all: CalibratedLight[],
  isMosaic: boolean,
): PlacingOrder {
  const givesRuns = ({ transform, bend, sky }: CalibratedLight): boolean =>
    !isMosaic && !bend && !sky && transform.cos === 1 && transform.sin === 0;
  const alike = all.filter(({ weight }) => weight === 1);
  const runs = alike.filter(givesRuns);
  const lights = runs.concat(
    alike.filter((light) => !givesRuns(light)),
    all.filter(({ weight }) => weight !== 1),
  );
  return {
    lights,
    placers: lights.map(rowPlacerFor),
    alike: alike.length,
    runs: runs.length,
  };
}

/** Step 4, with no margin: fills `stacks` with each light's nearest pixels for one row of the tile, and gives where it found them. */
export function place(
  { lights, placers, runs, alike }: PlacingOrder,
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
    placers[k]!(lights[k]!, tracks[k]!, stacks, width);
  }
  return tracks;
}
