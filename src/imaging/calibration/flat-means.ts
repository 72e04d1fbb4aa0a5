import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { inRowOrderOf } from '@/imaging/basics/row-order';
import type { Job } from '@/imaging/job';
import type { CellSum } from '@/imaging/measure/cell-sums';
import { meanOfCells, sumCells } from '@/imaging/measure/frame-sums';

import type { AppliedFlat } from './calibration';

/** The mean of each cell's colour: the cell's own in a mosaic, otherwise its plane's. */
export const colourMeans = (cells: CellSum[], mosaic: boolean): number[] =>
  cells.map((own, cell) =>
    meanOfCells(mosaic ? [own] : cells.slice(cell & ~3, (cell & ~3) + 4)),
  );

/** Each colour has its own mean, so that the panel's tint stays out of the picture. */
export const prepareFlat = async (
  flat: Frame,
  { info: light, file }: Frame,
  job: Job,
): Promise<AppliedFlat> => {
  const frame = inRowOrderOf(flat, light);
  // A light that states no pattern is a mosaic if its flat is.
  const mosaic =
    light.bayerPattern !== null ||
    (!file.patternByHand && frame.info.bayerPattern !== null);
  const cells = await sumCells(frame, job);
  const cellMeans = colourMeans(cells, mosaic);
  if (!cellMeans.every((mean) => mean > 0)) {
    throw new Fault('bad-input', { key: 'calibration.unlitFlat' });
  }
  return { frame, cellMeans };
};
