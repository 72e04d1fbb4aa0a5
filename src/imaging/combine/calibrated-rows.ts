import type { OpenFrame } from '@/fits/frame';
import { readRows, readStoredRows } from '@/fits/frame';
import { decodeSamples } from '@/fits/samples';
import type { RowCorrection } from '@/imaging/calibration/correction';

/** `correction.rows` of a frame, calibrated, with NaN for missing pixels. */
export const readCorrectedRows = async (
  frame: OpenFrame,
  { rows, offset, gain }: RowCorrection,
  out: Float32Array = new Float32Array(rows.count * frame.info.width),
): Promise<Float32Array> => {
  if (!offset && !gain) return readRows(frame, rows, out);
  const length = rows.count * frame.info.width;
  const values = decodeSamples(
    await readStoredRows(frame, rows),
    frame.encoding,
    new Float64Array(length),
  );
  for (let i = 0; i < length; i++)
    out[i] = (values[i]! - (offset ? offset[i]! : 0)) * (gain ? gain[i]! : 1);
  return out;
};
