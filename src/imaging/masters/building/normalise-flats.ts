import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { median } from '@/imaging/basics/statistics';
import type { SubtractedMaster } from '@/imaging/calibration/calibration';
import { colourMeans } from '@/imaging/calibration/flat-means';
import type { CombineInput } from '@/imaging/combine/request';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import type { Profile } from '@/imaging/masters/checking/profile';
import { TINT_CHANGE } from '@/imaging/masters/limits';
import { meanOfCells, sumCells } from '@/imaging/measure/frame-sums';

type Normalisation = Pick<CombineInput, 'scale' | 'cellScales'>;

/** What brings each flat to the set's usual tint; null if they all have it. */
const evenTints = (tints: number[][], first: Profile): number[][] | null => {
  const usual = tints[0]!.map((_, cell) =>
    median(tints.map((tint) => tint[cell]!)),
  );
  const scales = tints.map((tint) =>
    tint.map((share, cell) => usual[cell]! / share),
  );
  const { width, height } = first.frame.info;
  const error = first.noise / first.level / Math.sqrt((width * height) / 4);
  const least = Math.max(TINT_CHANGE.share, TINT_CHANGE.standardErrors * error);
  return tints.flat().every((share) => share > 0) &&
    scales.flat().some((scale) => Math.abs(scale - 1) > least)
    ? scales
    : null;
};

/** Brings each flat to a mean of 1 and to one tint, so that a star in one twilight flat is an outlier among them. */
export const normaliseFlats = async (
  flats: Profile[],
  bias: SubtractedMaster | undefined,
  job: Job,
): Promise<Normalisation[]> => {
  const { info } = flats[0]!.frame;
  const mosaic = info.bayerPattern !== null;
  /** The whole frame's mean, then each colour's. */
  const meansOf = async (frame: Frame): Promise<number[]> => {
    const cells = await sumCells(frame, job);
    return [meanOfCells(cells), ...colourMeans(cells, mosaic)];
  };
  const pedestals = bias
    ? (await meansOf(bias.frame)).map((mean) => bias.scale * mean)
    : [];

  const total = flats.length;
  const levels: number[] = [];
  const tints: number[][] = [];
  for (const { frame } of flats) {
    const [level = NaN, ...colours] = (await meansOf(frame)).map(
      (mean, n) => mean - (pedestals[n] ?? 0),
    );
    if (!(level > 0)) {
      const fault = new Fault('bad-input', { key: 'checks.noLight' });
      fault.fileName = frame.file.name;
      throw fault;
    }
    tints.push(colours.map((mean) => mean / level));
    const done = levels.push(level);
    reportFrames(job, 'reading', done, total);
  }
  const cellScales = evenTints(tints, flats[0]!);
  return levels.map((level, n) => ({
    scale: 1 / level,
    cellScales: cellScales?.[n],
  }));
};
