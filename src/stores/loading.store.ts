import { create } from 'zustand';

/** True while the stores offer only the files of the Library's first screen. */
export const useIsLoading = create(() => false);

/** Whatever looks for a file among all, adds a record or drops one has to wait for this. */
export const untilLoaded = (signal?: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    if (!useIsLoading.getState()) return resolve();
    const end = (): void => {
      stop();
      resolve();
    };
    const stop = useIsLoading.subscribe(end);
    signal?.addEventListener('abort', end);
  });
