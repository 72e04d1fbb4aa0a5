import { isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import { meanOf } from '@/imaging/basics/statistics';
import { blankFault } from '@/imaging/calibration/masters';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';

import { GRID, sampleFrame } from './frame-sample';
import type { Spots } from './spots';
import { findSpots } from './spots';
import type { Plane } from './tiles';
import { CELLS, measurePlane } from './tiles';

/** What a small sample says of one frame, in its own counts. */
export interface Profile {
  frame: Frame;
  /** Trimmed tile means, the planes averaged. */
  tiles: number[];
  level: number;
  noise: number;
  /** The mean of each pair of sampled rows. */
  rows: number[];
  /** What `noise` leaves in the mean of a tile, and of a pair of rows. */
  tileNoise: number;
  rowNoise: number;
  /** Of the first plane. */
  spots: Spots;
  peak: number;
  planes: Plane[];
}

/** With a `cause` where it cannot be read. */
export type CheckedFile = Profile | { cause: Phrase };

export const isProfile = (file: CheckedFile): file is Profile =>
  'frame' in file;

/** Under half a count, whole numbers show where the level lies and not how noisy it is. */
export const noiseAsSeen = (
  { bitpix, bscale }: FrameInfo,
  noise: number,
): number => (bitpix > 0 ? Math.max(noise, bscale / 2) : noise);

export const profileFrame = async (frame: Frame): Promise<Profile> => {
  const { width, samples } = await sampleFrame(frame);
  const planes = samples.map((values) => measurePlane(values, width));
  const level = meanOf(planes.map((plane) => plane.level));
  if (Number.isNaN(level)) throw blankFault(frame);
  const noise = meanOf(planes.map((plane) => plane.noise));
  const [first, values] = [planes[0]!, samples[0]!];
  const peaks = planes.flatMap((plane, n) =>
    plane.peaks.map((place) => samples[n]![place]!),
  );
  const tiles = Array.from({ length: GRID.columns * GRID.rows }, (_, n) =>
    meanOf(
      planes.flatMap(({ cells }) => cells.slice(n * CELLS, (n + 1) * CELLS)),
    ),
  );
  return {
    frame,
    level,
    noise,
    planes,
    tiles,
    rows: first.rows.map((_, n) => meanOf(planes.map(({ rows }) => rows[n]!))),
    peak: Math.max(...peaks.filter(Number.isFinite)),
    tileNoise: noise / Math.sqrt(values.length / tiles.length),
    rowNoise: noise / Math.sqrt(2 * width),
    spots: findSpots(
      values,
      width,
      first,
      noiseAsSeen(frame.info, first.noise),
    ),
  };
};

export const checkFrameCount = (frames: number): void => {
  const fault = findFrameLimitFault(frames);
  if (fault) throw fault;
};

/** One result a file, in order. A file that cannot be read spoils no other. */
export const profileFiles = async (
  files: readonly FrameFile[],
  job: Job,
): Promise<CheckedFile[]> => {
  checkFrameCount(files.length);
  const checked: CheckedFile[] = [];
  for (const file of files) {
    await job.checkpoint();
    try {
      checked.push(await profileFrame(await inspectFrame(file)));
    } catch (error) {
      if (!isFault(error)) throw error;
      checked.push({ cause: error.phrase });
    }
    reportFrames(job, 'checking', checked.length, files.length);
  }
  return checked;
};
