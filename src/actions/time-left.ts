import { AppState } from 'react-native';

import type { Progress } from '@/imaging/job';

const STEADY_AFTER_MS = 1500;

interface TimeLeft {
  note(progress: Progress): void;
  /** Null until the pace is known. */
  seconds(): number | null;
  stop(): void;
}

/**
 * Goes by the pace of the current stage, since stages differ, and of the
 * foreground alone: a phone halts a job in the background, and a browser slows it.
 */
export const trackTimeLeft = (start: Progress): TimeLeft => {
  let progress = start;
  let notedAt = Date.now();
  let isInBackground = AppState.currentState === 'background';
  let spentMs = 0;
  let gained = 0;

  const note = (latest: Progress): void => {
    const now = Date.now();
    if (latest.stage !== progress.stage) spentMs = gained = 0;
    else if (!isInBackground) {
      spentMs += now - notedAt;
      gained += latest.fraction - progress.fraction;
    }
    notedAt = now;
    progress = latest;
  };
  const listener = AppState.addEventListener('change', (state) => {
    note(progress);
    isInBackground = state === 'background';
  });

  return {
    note,
    seconds() {
      note(progress);
      return spentMs >= STEADY_AFTER_MS && gained > 0
        ? ((1 - progress.fraction) * spentMs) / gained / 1000
        : null;
    },
    stop: () => listener.remove(),
  };
};
