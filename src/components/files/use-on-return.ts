import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Files are changed in another app, so a screen checks them when it is shown and on each return from one. Keep `check` stable. */
export const useOnReturn = (check: (signal: AbortSignal) => unknown): void =>
  useFocusEffect(
    useCallback(() => {
      let controller: AbortController | undefined;
      const start = (): void => {
        controller?.abort();
        controller = new AbortController();
        check(controller.signal);
      };
      start();
      const listener = AppState.addEventListener(
        'change',
        (state) => state === 'active' && start(),
      );
      return () => {
        listener.remove();
        controller?.abort();
      };
    }, [check]),
  );
