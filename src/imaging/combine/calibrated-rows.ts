import type { Frame, OpenFrame, RowRange } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import type { Calibration } from '@/imaging/calibration/calibration';
import { FLAT_FLOOR } from '@/imaging/calibration/calibration';

/** What a calibration does to some rows, whichever frame they come from. */
export interface Correction {
  rows: RowRange;
  offset: Float32Array | null;
  gain: Float32Array | null;
}

const readMasterRows = (
  { frame, flipped }: { frame: Frame; flipped: boolean },
  rows: RowRange,
): Promise<Float32Array> =>
  withFrame(frame, async (open) => {
    if (!flipped) return readRows(open, rows);
    const { width, height } = frame.info;
    const stored = await readRows(open, {
      ...rows,
      first: height - rows.first - rows.count,
    });
    const turned = new Float32Array(stored.length);
    for (let end = stored.length; end > 0; end -= width)
      turned.set(stored.subarray(end - width, end), stored.length - end);
    return turned;
  });

/** Read it once for all the frames that need the same rows. */
export const readCorrection = async (
  { subtract, flat }: Calibration,
  rows: RowRange,
): Promise<Correction> => {
  let offset: Float32Array | null = null;
  for (const master of subtract) {
    const values = await readMasterRows(master, rows);
    offset ??= new Float32Array(values.length);
    for (let i = 0; i < values.length; i++)
      offset[i]! += master.scale * values[i]! || 0;
  }
  if (!flat) return { rows, offset, gain: null };
  const { width } = flat.frame.info;
  const gain = await readMasterRows(flat, rows);
  for (let y = 0; y < rows.count; y++) {
    const cells = 4 * rows.plane + 2 * ((rows.first + y) & 1);
    for (let x = 0; x < width; x++) {
      const share = gain[y * width + x]! / flat.cellMeans[cells + (x & 1)]!;
      gain[y * width + x] = share >= FLAT_FLOOR ? 1 / share : 1;
    }
  }
  return { rows, offset, gain };
};

/** `correction.rows` of a frame, calibrated, with NaN for missing pixels. */
export const readCorrectedRows = async (
  frame: OpenFrame,
  { rows, offset, gain }: Correction,
  out?: Float32Array,
): Promise<Float32Array> => {
  const values = await readRows(frame, rows, out);
  if (!offset && !gain) return values;
  for (let i = 0; i < rows.count * frame.info.width; i++)
    values[i] =
      (values[i]! - (offset ? offset[i]! : 0)) * (gain ? gain[i]! : 1);
  return values;
};

export const readCalibratedRows = async (
  frame: OpenFrame,
  calibration: Calibration,
  rows: RowRange,
  out?: Float32Array,
): Promise<Float32Array> =>
  readCorrectedRows(frame, await readCorrection(calibration, rows), out);
