import { Fault, isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import { LIMITS } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';

import { sampleFrame } from './frame-sample';
import { measureSaturation } from './full-scale';
import { neighbourNoise } from './noise';
import { meanOf, measureTiles } from './tiles';

/** What a small sample says of one frame, in its own counts. */
export interface Profile {
  frame: Frame;
  /** Trimmed tile means, the planes averaged. */
  tiles: number[];
  level: number;
  noise: number;
  peak: number;
  saturatedShare: number;
  planes: { level: number; noise: number }[];
}

interface UnreadableFrame {
  cause: Phrase;
}

export type Candidate = Profile | UnreadableFrame;

export const isProfile = (candidate: Candidate): candidate is Profile =>
  'frame' in candidate;

export const profileFrame = async (frame: Frame): Promise<Profile> => {
  const sample = await sampleFrame(frame);
  const planes = sample.planes.map((plane) => {
    const noise = neighbourNoise(plane, sample.width);
    const { means: tiles, peak } = measureTiles(sample, plane, noise);
    return { tiles, noise, peak, level: meanOf(tiles) };
  });
  const level = meanOf(planes.map((plane) => plane.level));
  if (Number.isNaN(level)) {
    const fault = new Fault('bad-input', { key: 'checks.noPixels' });
    fault.fileName = frame.file.name;
    throw fault;
  }
  const noise = meanOf(planes.map((plane) => plane.noise));
  const peak = Math.max(...planes.map((plane) => plane.peak));
  return {
    frame,
    peak,
    level,
    noise,
    tiles: planes[0]!.tiles.map((_, tile) =>
      meanOf(planes.map(({ tiles }) => tiles[tile]!)),
    ),
    planes: planes.map(({ level, noise }) => ({ level, noise })),
    saturatedShare: measureSaturation(frame.info, sample.planes, {
      peak,
      noise,
    }),
  };
};

export const checkFrameCount = (frames: number): void => {
  if (frames <= LIMITS.framesPerJob) return;
  throw new Fault('too-large', {
    key: 'faults.manyFrames',
    values: { frames, limit: LIMITS.framesPerJob },
  });
};

/** One candidate a file, in order. A file that cannot be read spoils no other. */
export const profileFiles = async (
  files: readonly FrameFile[],
  job: Job,
): Promise<Candidate[]> => {
  checkFrameCount(files.length);
  const candidates: Candidate[] = [];
  for (const file of files) {
    await job.checkpoint();
    try {
      candidates.push(await profileFrame(await inspectFrame(file)));
    } catch (error) {
      if (!isFault(error)) throw error;
      candidates.push({ cause: error.phrase });
    }
    const done = candidates.length;
    const total = files.length;
    job.report({ stage: 'checking', done, total, fraction: done / total });
  }
  return candidates;
};
