import { Fault } from './fault';

/** Each lies well above what cameras and capture programs produce. */
export const LIMITS = {
  megapixels: 250,
  side: 65_535,
  headerCards: 36_000,
  framesPerJob: 1000,
} as const;

/** Of BZERO and BSCALE. Past this, a scaled 32-bit integer would not fit a 32-bit float. */
export const LARGEST_SCALING = 1e28;

export const findFrameLimitFault = (frames: number): Fault | null =>
  frames > LIMITS.framesPerJob
    ? new Fault('too-large', {
        key: 'faults.manyFrames',
        values: { frames, limit: LIMITS.framesPerJob },
      })
    : null;
