import { useCallback, useState } from 'react';

export interface Stepping {
  index: number;
  count: number;
  /** The frames to read ahead, the likelier first. */
  neighbours: number[];
  isPlaying: boolean;
  goTo(index: number): void;
  /** Stops at the ends of the list, and stops playing. */
  step(by: number): void;
  /** To the next frame, and from the last round to the first. */
  playOn(): void;
  setPlaying(isPlaying: boolean): void;
}

/** Where the Viewer is in a list of `count` frames. */
export const useStepping = (count: number, start: number): Stepping => {
  const [{ at, heading, isPlaying }, setState] = useState({
    at: start,
    heading: 1,
    isPlaying: false,
  });
  const index = Math.min(at, count - 1);
  const move = useCallback(
    (to: (from: number) => number) =>
      setState(({ at: from, heading }) => {
        const at = Math.max(0, Math.min(count - 1, to(from)));
        return {
          at,
          heading: Math.sign(at - from) || heading,
          isPlaying: false,
        };
      }),
    [count],
  );
  const ahead = isPlaying
    ? [(index + 1) % count, (index + 2) % count]
    : [index + heading, index - heading];

  return {
    index,
    count,
    isPlaying,
    neighbours: ahead.filter((it) => it >= 0 && it < count && it !== index),
    goTo: useCallback((to) => move(() => to), [move]),
    step: useCallback((by) => move((from) => from + by), [move]),
    playOn: useCallback(
      () =>
        setState((now) =>
          now.isPlaying
            ? { ...now, at: (now.at + 1) % count, heading: 1 }
            : now,
        ),
      [count],
    ),
    setPlaying: useCallback(
      (isPlaying) =>
        setState((now) =>
          now.isPlaying === isPlaying ? now : { ...now, isPlaying },
        ),
      [],
    ),
  };
};
