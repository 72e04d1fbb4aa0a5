import { useEffect, useRef } from 'react';

import { useFollowing } from '@/components/files/use-following';
import { keepAwake } from '@/services/awake.service';
import { folderIdOf, useListedFolder } from '@/stores/folders.store';
import { useLastLook } from '@/stores/library.store';

import type { ViewedList } from './use-viewed-list';

/** Longer than any exposure with a meridian flip and a refocus. After it, the night is over. */
const AWAKE_MS = 60 * 60_000;

/**
 * On the last frame of a folder's list, the Viewer stays awake and goes on to
 * each new frame. While `isHeld`, as under a dialog about this frame, it waits.
 */
export const useNewFrames = (
  { record, stepping: { index, count, isPlaying, goTo } }: ViewedList,
  folderId: string | null | undefined,
  isHeld: boolean,
): void => {
  useFollowing(folderIdOf(record));
  const { failure } = useLastLook(folderId ?? '');
  const isFollowed = !!useListedFolder(folderId)?.reference && !failure;

  const counted = useRef(count);
  useEffect(() => {
    if (isHeld) return;
    const wasLast = index === counted.current - 1;
    if (isFollowed && wasLast && count > counted.current && !isPlaying)
      goTo(count - 1);
    // Frames that come together with the folder are not new.
    counted.current = folderId ? count : 0;
  }, [folderId, index, count, isFollowed, isHeld, isPlaying, goTo]);

  const isWaiting = isFollowed && index === count - 1;
  useEffect(() => {
    if (!isWaiting) return;
    const letSleep = keepAwake();
    const timer = setTimeout(letSleep, AWAKE_MS);
    return () => {
      clearTimeout(timer);
      letSleep();
    };
  }, [isWaiting, count]);
};
