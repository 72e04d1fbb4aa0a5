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

interface Position {
  id: string;
  /** Where that frame last stood, and whose place it takes if it leaves the list. */
  at: number;
  heading: number;
  isPlaying: boolean;
}

const indexIn = (list: { id: string }[], { id, at }: Position): number => {
  if (list[at]?.id === id) return at;
  const found = list.findIndex((frame) => frame.id === id);
  return found >= 0 ? found : Math.min(at, list.length - 1);
};

/** Where the Viewer is in `list`. It stays on its frame when others come or go. */
export const useStepping = (
  list: { id: string }[],
  openedId: string,
): Stepping => {
  const [position, setPosition] = useState<Position>({
    id: openedId,
    at: 0,
    heading: 1,
    isPlaying: false,
  });
  const { heading, isPlaying } = position;
  const [index, count] = [indexIn(list, position), list.length];
  if (index !== position.at) setPosition({ ...position, at: index });
  const move = useCallback(
    (to: (from: number) => number, isPlaying = false) =>
      setPosition((now) => {
        if (isPlaying && !now.isPlaying) return now;
        const from = indexIn(list, now);
        const at = Math.max(0, Math.min(list.length - 1, to(from)));
        const heading = isPlaying ? 1 : Math.sign(at - from) || now.heading;
        return { id: list[at]!.id, at, heading, isPlaying };
      }),
    [list],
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
      () => move((from) => (from + 1) % count, true),
      [move, count],
    ),
    setPlaying: useCallback(
      (isPlaying) =>
        setPosition((now) =>
          now.isPlaying === isPlaying ? now : { ...now, isPlaying },
        ),
      [],
    ),
  };
};
