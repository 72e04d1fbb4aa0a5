import { isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import { meanOf } from '@/imaging/basics/statistics';
import { blankFault } from '@/imaging/calibration/masters';
import type { Job } from '@/imaging/job';
import { neighbourNoise } from '@/imaging/measure/noise';

import { GRID, sampleFrame } from './frame-sample';
import { measureSaturation } from './full-scale';
import { measureTiles } from './tiles';

/** What a small sample says of one frame, in its own counts. */
export interface Profile {
  frame: Frame;
  /** Trimmed tile means, the planes averaged. */
  tiles: number[];
  level: number;
  noise: number;
  /** Of a tile's mean. */
  tileNoise: number;
  peak: number;
  /** Tells apart frames so quiet that only their outliers differ. */
  checksum: number;
  saturatedShare: number;
  planes: { level: number; noise: number }[];
}

interface UnreadableFrame {
  cause: Phrase;
}

export type CheckedFile = Profile | UnreadableFrame;

export const isProfile = (file: CheckedFile): file is Profile =>
  'frame' in file;

export const profileFrame = async (frame: Frame): Promise<Profile> => {
  const sample = await sampleFrame(frame);
  const planes = sample.planes.map((plane) => {
    const noise = neighbourNoise(plane, sample.width);
    const { means: tiles, ...rest } = measureTiles(sample, plane, noise);
    return { ...rest, tiles, noise, level: meanOf(tiles) };
  });
  const level = meanOf(planes.map((plane) => plane.level));
  if (Number.isNaN(level)) throw blankFault(frame);
  const noise = meanOf(planes.map((plane) => plane.noise));
  const peak = Math.max(...planes.map((plane) => plane.peak));
  return {
    frame,
    peak,
    level,
    noise,
    tileNoise:
      noise /
      Math.sqrt(
        (planes.length * sample.width * sample.height) /
          (GRID.columns * GRID.rows),
      ),
    tiles: planes[0]!.tiles.map((_, tile) =>
      meanOf(planes.map(({ tiles }) => tiles[tile]!)),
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
    job.report({ stage: 'checking', done, total, fraction: done / total });
  }
  return checked;
};
