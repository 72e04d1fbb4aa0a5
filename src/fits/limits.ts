import { Fault } from './fault';

/** Each lies well above what cameras and capture programs produce. */
export const LIMITS = {
  megapixels: 250,
  side: 65_535,
  headerCards: 36_000,
  framesPerJob: 1000,
} as const;

export const findFrameLimitFault = (frames: number): Fault | null =>
  frames > LIMITS.framesPerJob
    ? new Fault('too-large', {
        key: 'faults.manyFrames',
        values: { frames, limit: LIMITS.framesPerJob },
      })
    : null;
