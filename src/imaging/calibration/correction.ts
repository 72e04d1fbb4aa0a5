import { cellAt } from '@/fits/bayer';
import type { Frame, RowRange } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import type { Tile } from '@/imaging/basics/tile';

import type { AppliedFlat, Calibration, SubtractedMaster } from './calibration';
import { mapMasters, masterFramesOf } from './calibration';
import { FLAT_FLOOR } from './limits';

/** What a calibration does to one area of any frame: (stored − offset − excess × current) × gain. */
export interface Correction {
  offset: Float32Array | null;
  current: Float32Array | null;
  gain: Float32Array | null;
}

type Pixels = Float32Array;

/** A master's missing pixel takes nothing off. */
function sumOf(masters: SubtractedMaster<Pixels>[]): Pixels | null {
  if (masters.length === 0) return null;
  const first = masters[0]!;
  // Searching is native, and far cheaper than the loop that it mostly saves.
  if (masters.length === 1 && first.scale === 1 && !first.frame.includes(NaN))
    return first.frame;
  const sum = new Float32Array(first.frame.length);
  masters.forEach(({ frame, scale }) => {
    const total = sum;
    for (let i = 0, end = total.length; i < end; i++)
      total[i]! += scale * frame[i]! || 0;
  });
  return sum;
}

function gainOf(flat: AppliedFlat<Pixels>, area: Tile, plane: number): Pixels {
  const { width, height } = area;
  const bias = sumOf(flat.subtract ?? []);
  const lit = bias
    ? flat.frame.map((value, i) => value - bias[i]!)
    : flat.frame;
  const gain = new Float32Array(lit.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < 2; x++) {
      const mean = flat.cellMeans[cellAt(area.x + x, area.y + y, plane)]!;
      const floor = mean > 0 ? FLAT_FLOOR * mean : Infinity;
      for (let i = y * width + x, end = (y + 1) * width; i < end; i += 2) {
        const value = lit[i]!;
        gain[i] = value >= floor ? mean / value : 1;
      }
    }
  }
  return gain;
}

/** `masters` hold the pixels of `area`. */
export function correctionOf(
  masters: Calibration<Pixels>,
  area: Tile,
  plane: number,
): Correction {
  return {
    offset: sumOf(masters.subtract),
    current: sumOf(masters.darkCurrent ?? []),
    gain: masters.flat && gainOf(masters.flat, area, plane),
  };
}

export interface RowCorrection extends Correction {
  rows: RowRange;
}

/** Read it once for all the frames that need the same rows. */
export const readCorrection = async (
  calibration: Calibration,
  rows: RowRange,
): Promise<RowCorrection> => {
  const pixels = new Map<Frame, Pixels>();
  let width = 0;
  for (const frame of masterFramesOf(calibration)) {
    pixels.set(frame, await withFrame(frame, (open) => readRows(open, rows)));
    width = frame.info.width;
  }
  const masters = mapMasters(calibration, (frame) => pixels.get(frame)!);
  const area = { x: 0, y: rows.first, width, height: rows.count };
  return { rows, ...correctionOf(masters, area, rows.plane) };
};
