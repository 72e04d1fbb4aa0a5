import { useEffect } from 'react';
import { AppState } from 'react-native';

import { requestCheck } from '@/actions/files/checks';

/** Keeps a row true to its file: checked when it is drawn, and when the user comes back from another app. */
export const useFileCheck = (fileId: string | null | undefined): void =>
  useEffect(() => {
    if (!fileId) return;
    let withdraw = requestCheck(fileId);
    const listener = AppState.addEventListener('change', (state) => {
      withdraw();
      if (state === 'active') withdraw = requestCheck(fileId);
    });
    return () => {
      withdraw();
      listener.remove();
    };
  }, [fileId]);
