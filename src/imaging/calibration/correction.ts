import { cellAt } from '@/fits/bayer';
import type { Frame, RowRange } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import type { Tile } from '@/imaging/basics/tile';

import type {
  AppliedFlat,
  AppliedGlow,
  Calibration,
  SubtractedMaster,
} from './calibration';
import { mapMasters, masterFramesOf } from './calibration';
import { layerAt, levelsOver } from './level-grid';
import { FLAT_FLOOR } from './limits';

/** What a calibration does to one area of any frame: (stored − offset − (fit.scale − 1) × current − (fit.glow − 1) × glow) × gain. */
export interface Correction {
  offset: Float32Array | null;
  current: Float32Array | null;
  glow: Float32Array | null;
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

/** The current with the glow taken out of it. */
function withoutGlow(
  current: Pixels,
  glow: Pixels,
  { grid, overFloor }: AppliedGlow,
  area: Tile,
  plane: number,
): Pixels {
  const { width, height } = area;
  const least = overFloor?.least ?? -Infinity;
  const rest = new Float32Array(current.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < 2; x++) {
      const floor =
        overFloor?.floors[layerAt(grid, area.x + x, area.y + y, plane)] ?? 0;
      for (let i = y * width + x, end = (y + 1) * width; i < end; i += 2) {
        const value = current[i]! - glow[i]! - floor;
        if (value > least) rest[i] = value;
      }
    }
  }
  return rest;
}

/** `masters` hold the pixels of `area`. */
export function correctionOf(
  masters: Calibration<Pixels>,
  area: Tile,
  plane: number,
): Correction {
  const current = sumOf(masters.darkCurrent ?? []);
  const glow = masters.glow ? levelsOver(masters.glow.grid, area, plane) : null;
  return {
    offset: sumOf(masters.subtract),
    current:
      current && glow
        ? withoutGlow(current, glow, masters.glow!, area, plane)
        : current,
    glow,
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
