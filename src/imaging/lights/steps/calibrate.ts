import { cellAt } from '@/fits/bayer';
import { bytesPerSample, decodeByView } from '@/fits/samples';
import type { Tile } from '@/imaging/basics/tile';
import { mapMasters } from '@/imaging/calibration/calibration';
import type { Correction } from '@/imaging/calibration/correction';
import { correctionOf } from '@/imaging/calibration/correction';
import type {
  CalibratedLight,
  LightGroup,
  StoredPatch,
  TileLight,
  TileWork,
} from '@/imaging/lights/tile-work';

function decodePatch(
  { buffer }: Uint8Array,
  { patch, start, encoding }: StoredPatch,
): Float32Array {
  'worklet';
  const values = new Float32Array(patch.pixels);
  const length = patch.pixels * bytesPerSample(encoding.bitpix);
  decodeByView(new Uint8Array(buffer, start, length), encoding, values);
  return values;
}

/** Worked out once for all of a group's lights. */
export function correctionFor(work: TileWork, group: LightGroup): Correction {
  'worklet';
  const masters = mapMasters(group.masters, (master) =>
    decodePatch(work.stored, master),
  );
  return correctionOf(masters, group.area, work.plane);
}

/**
 * Step 2, with no margin: turns a light's stored patch into calibrated floats
 * in `values`, on the reference's sky level. `correction` is that of `area`.
 */
export function calibrate(
  work: TileWork,
  light: TileLight,
  { offset, current, gain }: Correction,
  area: Tile,
  values: Float32Array,
): CalibratedLight {
  'worklet';
  const { patch, levels } = light;
  const { spans } = patch;
  const table = light.usesTable ? work.table : null;
  const stored = table
    ? new Uint16Array(work.stored.buffer, light.start, patch.pixels)
    : decodePatch(work.stored, light);
  const excess = light.darkFit.scale - 1;
  // A mosaic's row has two sky levels.
  const step = light.period;
  if (patch.overhangs) values.fill(NaN);

  for (let row = 0, read = 0; row < patch.height; row++) {
    const y = patch.y + row;
    const left = spans[2 * row]!;
    const length = spans[2 * row + 1]! - left;
    const end = read + length;
    const toValues = row * patch.width + left - patch.x - read;
    const toMasters = (y - area.y) * area.width + left - area.x - read;
    for (let column = 0; column < step; column++) {
      const level = levels[cellAt(left + column, y)]!;
      let i = read + column;
      // Each case has its own loop, since an interpreter pays for every test and term.
      if (!offset && !gain) {
        if (table)
          for (; i < end; i += step)
            values[i + toValues] = table[stored[i]!]! + level;
        else
          for (; i < end; i += step) values[i + toValues] = stored[i]! + level;
      } else if (table && offset && gain) {
        for (; i < end; i += step) {
          const at = i + toMasters;
          values[i + toValues] =
            (table[stored[i]!]! - offset[at]!) * gain[at]! + level;
        }
      } else {
        for (; i < end; i += step) {
          const at = i + toMasters;
          let value = table ? table[stored[i]!]! : stored[i]!;
          if (offset) value -= offset[at]!;
          values[i + toValues] = (gain ? value * gain[at]! : value) + level;
        }
      }
    }
    if (current && excess !== 0) {
      for (let i = read; i < end; i++) {
        const at = i + toMasters;
        values[i + toValues]! -= excess * current[at]! * (gain ? gain[at]! : 1);
      }
    }
    read = end;
  }
  const hasGaps =
    patch.overhangs ||
    (table ? light.encoding.blank !== null : stored.includes(NaN));
  return Object.assign({ values, hasGaps }, light);
}
