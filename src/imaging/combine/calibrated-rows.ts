import { cellAt } from '@/fits/bayer';
import type { Frame, OpenFrame, RowRange } from '@/fits/frame';
import { readRows, readStoredRows, withFrame } from '@/fits/frame';
import { wordTable } from '@/fits/samples';
import type {
  AppliedFlat,
  Calibration,
  SubtractedMaster,
} from '@/imaging/calibration/calibration';
import { FLAT_FLOOR } from '@/imaging/calibration/calibration';

import type { CalibrateBlock } from './kernels/compile';
import { compileKernel } from './kernels/compile';
import { calibrateKernel } from './kernels/generate';
import { DIALECT, usesTable } from './kernels/samples';

/** What a calibration does to some rows of any frame: (stored − offset) × gain. */
export interface Correction {
  rows: RowRange;
  offset: Float32Array | null;
  gain: Float32Array | null;
}

const readMasterRows = (
  { frame }: { frame: Frame },
  rows: RowRange,
): Promise<Float32Array> => withFrame(frame, (open) => readRows(open, rows));

/** A master's missing pixel takes nothing off. */
const readOffset = async (
  masters: SubtractedMaster[],
  rows: RowRange,
): Promise<Float32Array | null> => {
  let offset: Float32Array | null = null;
  for (const master of masters) {
    const values = await readMasterRows(master, rows);
    const { scale } = master;
    const { length } = values;
    if (offset) {
      for (let i = 0; i < length; i++) offset[i]! += scale * values[i]! || 0;
    } else {
      offset = values;
      // Searching is native, and far cheaper than the loop that it mostly saves.
      if (scale === 1 && !values.includes(NaN)) continue;
      for (let i = 0; i < length; i++) offset[i] = scale * values[i]! || 0;
    }
  }
  return offset;
};

const readGain = async (
  flat: AppliedFlat,
  rows: RowRange,
): Promise<Float32Array> => {
  const { width } = flat.frame.info;
  const gain = await readMasterRows(flat, rows);
  for (let y = 0; y < rows.count; y++) {
    for (let column = 0; column < 2; column++) {
      const mean = flat.cellMeans[cellAt(column, rows.first + y, rows.plane)]!;
      const floor = mean > 0 ? FLAT_FLOOR * mean : Infinity;
      for (let i = y * width + column, end = (y + 1) * width; i < end; i += 2) {
        const value = gain[i]!;
        gain[i] = value >= floor ? mean / value : 1;
      }
    }
  }
  return gain;
};

/** Read it once for all the frames that need the same rows. */
export const readCorrection = async (
  { subtract, flat }: Calibration,
  rows: RowRange,
): Promise<Correction> => ({
  rows,
  offset: await readOffset(subtract, rows),
  gain: flat && (await readGain(flat, rows)),
});

/** `correction.rows` of a frame, calibrated, with NaN for missing pixels. */
export const readCorrectedRows = async (
  frame: OpenFrame,
  { rows, offset, gain }: Correction,
  out: Float32Array = new Float32Array(rows.count * frame.info.width),
): Promise<Float32Array> => {
  if (!offset && !gain) return readRows(frame, rows, out);
  const { encoding } = frame;
  const spec = { dialect: DIALECT, encoding, offset: !!offset, gain: !!gain };
  compileKernel<CalibrateBlock>(calibrateKernel(spec))({
    buffer: (await readStoredRows(frame, rows)).buffer,
    starts: [0],
    table: usesTable(spec) ? wordTable(encoding) : null,
    offset,
    gain,
    correctionStarts: [0],
    columns: rows.count * frame.info.width,
    out,
  });
  return out;
};
