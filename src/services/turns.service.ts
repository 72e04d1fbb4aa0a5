import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** On iOS a timer fires only once the scheduler's queue is empty, which a job has to allow now and then. */
const LONGEST_WITHOUT_TIMERS_MS = 150;

let timerSetAt: number | null = null;

/** A timer would idle until the screen's next refresh. React's scheduler resumes once events and renders are done. */
export const giveTurn = (resume: () => void): void => {
  if (timerSetAt === null) {
    timerSetAt = Date.now();
    setTimeout(() => (timerSetAt = null));
  }
  if (Date.now() - timerSetAt > LONGEST_WITHOUT_TIMERS_MS) setTimeout(resume);
  else unstable_scheduleCallback(unstable_LowPriority, () => resume());
};
