import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { followFolder } from '@/actions/library/following';

/** New frames come to a folder while its heading, or a frame of it, is in view. */
export const useFollowing = (folderId: string | null | undefined): void =>
  useFocusEffect(
    useCallback(
      () => (folderId ? followFolder(folderId) : undefined),
      [folderId],
    ),
  );
