import type { Frame } from '@/fits/frame';

/**
 * Works `find` out once for each frame, so that groups of lights that share a
 * master share its reading. Its other arguments must not change the answer.
 */
export const remembered = <Rest extends unknown[], T>(
  find: (frame: Frame, ...rest: Rest) => T,
): ((frame: Frame, ...rest: Rest) => T) => {
  const found = new WeakMap<Frame, T>();
  return (frame, ...rest) => {
    if (!found.has(frame)) found.set(frame, find(frame, ...rest));
    return found.get(frame)!;
  };
};
