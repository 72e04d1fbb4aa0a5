import { create } from 'zustand';

import type { Phrase } from '@/i18n/phrase';

interface Notice {
  phrase: Phrase;
  undo?: () => void;
  isFailure?: boolean;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

/** Confirms something for a few seconds. Errors stay inline instead. */
export const showNotice = (phrase: Phrase, undo?: () => void): void =>
  useNotice.setState({ notice: { phrase, undo } });

/** For work that fails while its own screen is out of view. */
export const showFailure = (phrase: Phrase): void =>
  useNotice.setState({ notice: { phrase, isFailure: true } });

export const clearNotice = (): void => useNotice.setState({ notice: null });
