import { create } from 'zustand';

import type { Phrase } from '@/i18n/phrase';

import type { FileRecord } from './files.store';

/** The owner of the Library's jobs and failures. */
export const LIBRARY = 'library';

export interface LibraryProblem {
  phrase: Phrase;
  /** The stale record that a relink would mend. */
  relinkId?: string;
}

interface LibraryState {
  /** From the last thing that the user tried. */
  problems: LibraryProblem[];
}

export const useLibrary = create<LibraryState>(() => ({
  problems: [],
}));

export type RecentFile = FileRecord & { lastOpenedAt: string };

/** Newest first; files opened together stay in name order. */
export const recentsOf = (byId: Record<string, FileRecord>): RecentFile[] =>
  Object.values(byId)
    .filter((record): record is RecentFile => record.lastOpenedAt !== null)
    .sort((a, b) =>
      a.lastOpenedAt === b.lastOpenedAt
        ? Number(a.displayName > b.displayName) - 0.5
        : Number(a.lastOpenedAt < b.lastOpenedAt) - 0.5,
    );
