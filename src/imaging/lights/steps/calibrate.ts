import { cellAt } from '@/fits/bayer';
import { bytesPerSample, decodeByView } from '@/fits/samples';
import type { Tile } from '@/imaging/basics/tile';
import { mapMasters } from '@/imaging/calibration/calibration';
import type { Correction } from '@/imaging/calibration/correction';
import { correctionOf } from '@/imaging/calibration/correction';
import type {
  CalibratedLight,
  LightGroup,
  StoredCutout,
  TileLight,
  TileWork,
} from '@/imaging/lights/tile-work';

function decodeCutout(
  { buffer }: Uint8Array,
  { cutout, start, encoding }: StoredCutout,
): Float32Array {
  const values = new Float32Array(cutout.pixels);
  const length = cutout.pixels * bytesPerSample(encoding.bitpix);
  decodeByView(new Uint8Array(buffer, start, length), encoding, values);
  return values;
}

/** Worked out once for all of a group's lights. */
export function correctionFor(work: TileWork, group: LightGroup): Correction {
  const masters = mapMasters(group.masters, (master) =>
    decodeCutout(work.stored, master),
  );
  return correctionOf(masters, group.area, work.plane);
}

/** One light's pixels on their way to `values`. With no table, `stored` is decoded already. */
interface Run extends Correction {
  stored: Uint16Array | Float32Array;
  table: Float64Array | null;
  values: Float32Array;
  step: number;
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
  const { stored, table, offset, gain, values, step } = run;
  for (; i < end; i += step) {
    let value = stored[i]!;
    if (table) value = table[value]!;
    if (offset) value -= offset[i + toMasters]!;
    if (gain) value *= gain[i + toMasters]!;
    values[i + toValues] = value + level;
  }
};

// A camera's 16 bits, with both masters or neither, have loops of their own: an interpreter pays for each test.
const calibratedRun: RunLoop = (run, i, end, toMasters, toValues, level) => {
  const { stored, table, offset, gain, values, step } = run;
  for (; i < end; i += step) {
    const at = i + toMasters;
    values[i + toValues] =
      (table![stored[i]!]! - offset![at]!) * gain![at]! + level;
  }
};

const rawRun: RunLoop = (run, i, end, _toMasters, toValues, level) => {
  const { stored, table, values, step } = run;
  for (; i < end; i += step) values[i + toValues] = table![stored[i]!]! + level;
};

/** Takes `excess` more of the dark's current off a run that is calibrated already. */
const scaleDarkRun: RunLoop = (run, i, end, toMasters, toValues, excess) => {
  const { current, gain, values, step } = run;
  for (; i < end; i += step) {
    const at = i + toMasters;
    values[i + toValues]! -= excess * current![at]! * (gain ? gain[at]! : 1);
  }
};

/**
 * Step 2, with no margin: turns a light's stored cutout into calibrated floats
 * in `values`, normalised to the reference's sky. `correction` is that of `area`.
 */
export function calibrate(
  work: TileWork,
  light: TileLight,
  { offset, current, gain }: Correction,
  area: Tile,
  values: Float32Array,
): CalibratedLight {
  const { cutout, levels, period: step } = light;
  const { spans, width, height } = cutout;
  const table = light.usesTable ? work.table : null;
  const stored = table
    ? new Uint16Array(work.stored.buffer, light.start, cutout.pixels)
    : decodeCutout(work.stored, light);
  const run = { stored, table, offset, current, gain, values, step };
  let loop = anyRun;
  if (table && offset && gain) loop = calibratedRun;
  if (table && !offset && !gain) loop = rawRun;
  const excess = current ? light.darkFit.scale - 1 : 0;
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
      if (excess !== 0) scaleDarkRun(run, i, end, toMasters, toValues, excess);
    }
    read = end;
  }
  const hasGaps = table ? light.encoding.blank !== null : stored.includes(NaN);
  const { transform, period, colours } = light;
  return { cutout, transform, period, colours, values, hasGaps };
}
