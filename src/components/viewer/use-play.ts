import { useEffect } from 'react';

import type { FrameFile } from '@/fits/file';

import type { PreviewCache } from './canvas/preview-cache';
import type { Stepping } from './use-stepping';

/** Under three flashes a second, whatever the frames show. */
const FRAME_MS = 400;

/** Moves on once the next frame is whole, since a quick preview would blink against a finished picture. */
export const usePlay = (
  { isPlaying, playOn }: Stepping,
  cache: PreviewCache,
  next: FrameFile | undefined,
): void =>
  useEffect(() => {
    if (!isPlaying || !next) return;
    let isDue = false;
    const moveOn = (): void => {
      if (!isDue || !cache.isSettled(next)) return;
      isDue = false;
      playOn();
    };
    const timer = setTimeout(() => {
      isDue = true;
      moveOn();
    }, FRAME_MS);
    const unsubscribe = cache.store.subscribe(moveOn);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isPlaying, playOn, cache, next]);
