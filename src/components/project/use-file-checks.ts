import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { checkProjectFiles } from '@/actions/project/access';

/** Files are moved in another app, so they are also checked on each return from one. */
export const useFileChecks = (projectId: string): void =>
  useFocusEffect(
    useCallback(() => {
      let controller: AbortController | undefined;
      const check = (): void => {
        controller?.abort();
        controller = new AbortController();
        void checkProjectFiles(projectId, controller.signal);
      };
      check();
      const listener = AppState.addEventListener(
        'change',
        (state) => state === 'active' && check(),
      );
      return () => {
        listener.remove();
        controller?.abort();
      };
    }, [projectId]),
  );
