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
import { clippedNoise, neighbourGaps } from '@/imaging/measure/noise';

import { GRID, sampleFrame } from './frame-sample';
import { measureSaturation } from './full-scale';
import { measureFullWell } from './full-well';
import type { Spots } from './spots';
import { findSpots } from './spots';
import { measureTiles } from './tiles';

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
  /** Tells apart frames so quiet that only their outliers differ. */
  checksum: number;
  saturatedShare: number;
  /** Over 1 at the sensor's full well. */
  fullWell: number;
  planes: { level: number; noise: number }[];
}

interface UnreadableFrame {
  cause: Phrase;
}

export type CheckedFile = Profile | UnreadableFrame;

export const isProfile = (file: CheckedFile): file is Profile =>
  'frame' in file;

/** Under half a count, whole numbers show where the level lies and not how noisy it is. */
export const noiseAsSeen = (
  { bitpix, bscale }: FrameInfo,
  noise: number,
): number => (bitpix > 0 ? Math.max(noise, bscale / 2) : noise);

export const profileFrame = async (frame: Frame): Promise<Profile> => {
  const sample = await sampleFrame(frame);
  const { width, height } = sample;
  const planes = sample.planes.map((values) => {
    const noise = clippedNoise(neighbourGaps(values, width));
    const measured = measureTiles(sample, values, noise);
    return { ...measured, values, noise, level: meanOf(measured.means) };
  });
  const level = meanOf(planes.map((plane) => plane.level));
  if (Number.isNaN(level)) throw blankFault(frame);
  const noise = meanOf(planes.map((plane) => plane.noise));
  const peak = Math.max(
    ...planes.flatMap(({ cells }) => cells.map((cell) => cell.peak)),
  );
  const averaged = (name: 'means' | 'rows'): number[] =>
    planes.length === 1
      ? planes[0]![name]
      : planes[0]![name].map((_, n) =>
          meanOf(planes.map((plane) => plane[name][n]!)),
        );
  const first = planes[0]!;
  return {
    frame,
    peak,
    level,
    noise,
    tiles: averaged('means'),
    rows: averaged('rows'),
    tileNoise: noise / Math.sqrt((width * height) / (GRID.columns * GRID.rows)),
    rowNoise: noise / Math.sqrt(2 * width),
    spots: findSpots(
      first.values,
      width,
      first.cells,
      noiseAsSeen(frame.info, first.noise),
    ),
    fullWell: Math.max(
      ...planes.map((plane) =>
        measureFullWell(plane.values, width, plane.cells, plane.noise),
      ),
    ),
    planes: planes.map(({ level, noise }) => ({ level, noise })),
    checksum: meanOf(planes.map(({ checksum }) => checksum)),
    saturatedShare: measureSaturation(frame.info, sample.planes, {
      peak,
      noise,
    }),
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
    const done = checked.length;
    const total = files.length;
    reportFrames(job, 'checking', done, total);
  }
  return checked;
};
