import { cellAt } from '@/fits/bayer';
import { decodeByView, isPlainFloat } from '@/fits/samples';
import type { Tile } from '@/imaging/basics/tile';
import type { DarkFit } from '@/imaging/calibration/calibration';
import {
  isFitted,
  isScaled,
  mapMasters,
} from '@/imaging/calibration/calibration';
import type { Correction } from '@/imaging/calibration/correction';
import { correctionOf } from '@/imaging/calibration/correction';
import type {
  CalibratedLight,
  LightGroup,
  StoredCutout,
  TileLight,
  TileWork,
} from '@/imaging/lights/tile-work';

function decodeCutout({ cutout, bytes, encoding }: StoredCutout): Float32Array {
  const values = new Float32Array(cutout.pixels);
  decodeByView(bytes!, encoding, values);
  return values;
}

/** Worked out once for all of a group's lights. */
export function correctionFor(work: TileWork, group: LightGroup): Correction {
  const masters = mapMasters(group.masters, decodeCutout);
  return correctionOf(masters, group.area, work.plane);
}

/** One light's pixels on their way to `values`. With neither `table` nor `floats`, `stored` is decoded already. */
interface Run extends Correction {
  stored: Uint16Array | Float32Array;
  table: Float64Array | null;
  floats: DataView | null;
  hasGaps: boolean;
  values: Float32Array;
  step: number;
  fit: DarkFit;
  scale: number;
}

/** Calibrates every `step`th of `stored` from `i` up to `end`. Pixel i is at i + `toMasters` in the masters, and at i + `toValues` in `values`. */
type RunLoop = (
  run: Run,
  i: number,
  end: number,
  toMasters: number,
  toValues: number,
  level: number,
) => void;

const anyRun: RunLoop = (run, i, end, toMasters, toValues, level) => {
  const { stored, table, offset, gain, values, step, scale } = run;
  for (; i < end; i += step) {
    let value = stored[i]!;
    if (table) value = table[value]!;
    if (offset) value -= offset[i + toMasters]!;
    if (gain) value *= gain[i + toMasters]!;
    values[i + toValues] = value * scale + level;
  }
};

// A camera's 16 bits, with both masters or neither, have loops of their own: an interpreter pays for each test.
const calibratedRun: RunLoop = (run, i, end, toMasters, toValues, level) => {
  const { stored, table, offset, gain, values, step, scale } = run;
  for (; i < end; i += step) {
    const at = i + toMasters;
    values[i + toValues] =
      (table![stored[i]!]! - offset![at]!) * gain![at]! * scale + level;
  }
};

const rawRun: RunLoop = (run, i, end, _toMasters, toValues, level) => {
  const { stored, table, values, step, scale } = run;
  for (; i < end; i += step)
    values[i + toValues] = table![stored[i]!]! * scale + level;
};

// Floats with both masters or neither are decoded on the way, which spares them a pass.
const floatRun: RunLoop = (run, i, end, toMasters, toValues, level) => {
  const { floats, offset, gain, values, step, scale } = run;
  for (; i < end; i += step) {
    const at = i + toMasters;
    const value = floats!.getFloat32(4 * i);
    values[i + toValues] =
      (gain ? (value - offset![at]!) * gain[at]! : value) * scale + level;
    // Only a finite value less itself is 0.
    if (value - value <= 0) continue;
    values[i + toValues] = NaN;
    run.hasGaps = true;
  }
};

const fittedRun: RunLoop = (run, i, end, toMasters, toValues, level) => {
  const { stored, table, offset, current, glow, gain, values, step, scale } =
    run;
  const moreCurrent = run.fit.scale - 1;
  const moreGlow = run.fit.glow - 1;
  for (; i < end; i += step) {
    const at = i + toMasters;
    let value = (table ? table[stored[i]!]! : stored[i]!) - offset![at]!;
    if (current) value -= moreCurrent * current[at]!;
    if (glow) value -= moreGlow * glow[at]!;
    values[i + toValues] = (gain ? value * gain[at]! : value) * scale + level;
  }
};

/**
 * Step 2, with no margin: turns a light's stored cutout into calibrated floats
 * in `values`, on the stack's scale. `correction` is that of `area`.
 */
export function calibrate(
  work: TileWork,
  light: TileLight,
  { offset, current, glow, gain }: Correction,
  area: Tile,
  values: Float32Array,
): CalibratedLight {
  const { cutout, levels, period: step, darkFit: fit } = light;
  const { spans, width, height } = cutout;
  const { buffer } = light.bytes!;
  const table = light.usesTable ? work.table : null;
  const floats =
    isPlainFloat(light.encoding) && !isFitted(fit) && !offset === !gain
      ? new DataView(buffer)
      : null;
  const stored =
    table || floats ? new Uint16Array(buffer) : decodeCutout(light);
  const run = {
    stored,
    table,
    floats,
    hasGaps:
      table || floats ? light.encoding.blank !== null : stored.includes(NaN),
    offset,
    gain,
    values,
    step,
    fit,
    scale: light.scale,
    current: isScaled(fit) ? current : null,
    glow: fit.glow === 1 ? null : glow,
  };
  let loop = anyRun;
  if (table && offset && gain) loop = calibratedRun;
  if (table && !offset && !gain) loop = rawRun;
  if (floats) loop = floatRun;
  if (run.current || run.glow) loop = fittedRun;
  if (cutout.overhangs) values.fill(NaN);

  for (let row = 0, read = 0; row < height; row++) {
    const y = cutout.y + row;
    const left = spans[2 * row]!;
    const end = read + spans[2 * row + 1]! - left;
    const toValues = row * width + left - cutout.x - read;
    const toMasters = (y - area.y) * area.width + left - area.x - read;
    // A mosaic's row has two sky levels.
    for (let i = read; i < read + step; i++) {
      const level = levels[cellAt(left + i - read, y)]!;
      loop(run, i, end, toMasters, toValues, level);
    }
    read = end;
  }
  const { transform, bend, period, sky, weight } = light;
  return {
    cutout,
    transform,
    bend,
    period,
    sky,
    weight,
    values,
    hasGaps: run.hasGaps,
  };
}
