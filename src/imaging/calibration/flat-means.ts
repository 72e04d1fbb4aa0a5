import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import type { CellSum } from '@/imaging/measure/cell-sums';
import { meanOfCells, sumCells } from '@/imaging/measure/frame-sums';

import { findDepthFault, measureBeside } from './bias-and-dark';
import type { AppliedFlat, SubtractedMaster } from './calibration';
import { CORNERS } from './limits';
import { masterInRowOrderOf } from './masters';
import { remembered } from './remembered';
import { formatScaleOf, measureFrame } from './units';

const sumOnce = remembered(sumCells);

/** The mean of each cell's colour: the cell's own in a mosaic, otherwise its plane's. */
export const colourMeans = (cells: CellSum[], mosaic: boolean): number[] =>
  cells.map((own, cell) =>
    meanOfCells(mosaic ? [own] : cells.slice(cell & ~3, (cell & ~3) + 4)),
  );

/** The bias that a flat still holds, in the flat's own units. */
export const biasOfFlat = async (
  flat: Frame,
  bias: Frame,
  job: Job,
): Promise<SubtractedMaster> => {
  const own = await measureFrame(flat, job);
  const { flatLevel } = flat.info;
  if (!flatLevel && own.fullScale === 1 && own.level > CORNERS.undividedFlat)
    throw new Fault('bad-input', { key: 'calibration.flatLevelLost' });
  // The bias is in the units that the flat had before it was divided by its mean.
  const divisor = flatLevel ?? 1;
  const level = divisor * own.level;
  const undivided = flatLevel
    ? {
        ...own,
        level,
        noise: divisor * own.noise,
        fullScale: formatScaleOf(flat.info, { level, highest: level }),
      }
    : own;
  const measured = await measureBeside(undivided, 'bias', bias, job);
  const fault = findDepthFault(measured, flat.info);
  if (fault) throw fault;
  return { frame: measured.frame, scale: measured.scale / divisor };
};

/** Each colour has its own mean, so that the panel's tint stays out of the picture. */
export const prepareFlat = async (
  flat: Frame,
  { info: light, file }: Frame,
  job: Job,
  heldBias?: Frame | null,
  roughMeans = false,
): Promise<AppliedFlat> => {
  const frame = masterInRowOrderOf(flat, light);
  // A light that states no pattern is a mosaic if its flat is.
  const mosaic =
    light.bayerPattern !== null ||
    (!file.patternByHand && frame.info.bayerPattern !== null);
  const meansOf = async (own: Frame): Promise<number[]> =>
    roughMeans
      ? Array(4 * light.channels).fill((await measureFrame(own, job)).level)
      : colourMeans(await sumOnce(own, job), mosaic);
  const cellMeans = await meansOf(frame);
  const subtract = heldBias ? [await biasOfFlat(frame, heldBias, job)] : [];
  for (const bias of subtract) {
    const means = await meansOf(bias.frame);
    means.forEach((mean, cell) => (cellMeans[cell]! -= bias.scale * mean));
  }
  if (!cellMeans.every((mean) => mean > 0)) {
    throw new Fault('bad-input', { key: 'calibration.unlitFlat' });
  }
  return { frame, subtract, cellMeans };
};
