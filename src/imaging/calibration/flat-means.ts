import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { FrameShape } from '@/fits/shape';
import type { CellSum } from '@/imaging/combine/cell-sums';
import { meanOfCells, sumCells } from '@/imaging/combine/frame-sums';
import type { Job } from '@/imaging/job';

import type { AppliedFlat } from './calibration';
import { storedOppositeWays } from './masters';

/** The mean of each cell's colour: the cell's own in a mosaic, otherwise its plane's. */
export const colourMeans = (
  cells: CellSum[],
  { height }: FrameShape,
  { mosaic, flipped }: { mosaic: boolean; flipped: boolean },
): number[] => {
  // Turning over an even number of rows swaps the mosaic's two.
  const swap = flipped && height % 2 === 0 ? 2 : 0;
  return cells.map((_, cell) =>
    meanOfCells(
      mosaic ? [cells[cell ^ swap]!] : cells.slice(cell & ~3, (cell & ~3) + 4),
    ),
  );
};

/** Each colour has its own mean, so that the panel's tint stays out of the picture. */
export const prepareFlat = async (
  frame: Frame,
  { info: light, file }: Frame,
  job: Job,
): Promise<AppliedFlat> => {
  const flipped = storedOppositeWays(frame.info, light);
  // A light that states no pattern is a mosaic if its flat is.
  const mosaic =
    light.bayerPattern !== null ||
    (!file.patternByHand && frame.info.bayerPattern !== null);
  const cells = await sumCells(frame, job);
  const cellMeans = colourMeans(cells, light, { mosaic, flipped });
  if (!cellMeans.every((mean) => mean > 0)) {
    throw new Fault('bad-input', { key: 'calibration.unlitFlat' });
  }
  return { frame, flipped, cellMeans };
};
