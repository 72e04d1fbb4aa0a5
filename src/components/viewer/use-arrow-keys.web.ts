import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { UseArrowKeys } from './use-arrow-keys';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export const useArrowKeys: UseArrowKeys = (onStep) =>
  useFocusEffect(
    useCallback(() => {
      if (!onStep) return;
      const step = (event: KeyboardEvent): void => {
        const by = STEPS[event.key];
        // With these held, an arrow is the browser's Back or Forward.
        if (!by || event.altKey || event.metaKey) return;
        event.preventDefault();
        onStep(by);
      };
      window.addEventListener('keydown', step, { capture: true });
      return () =>
        window.removeEventListener('keydown', step, { capture: true });
    }, [onStep]),
  );
