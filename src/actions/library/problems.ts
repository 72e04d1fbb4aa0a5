import type { RefusedFile } from '@/actions/files/identify';
import { explainRefusals } from '@/actions/files/refusals';
import { clearFailure } from '@/actions/jobs';
import type { LibraryProblem } from '@/stores/library.store';
import { LIBRARY, useLibrary } from '@/stores/library.store';

export const setProblems = (problems: LibraryProblem[]): void => {
  clearFailure(LIBRARY);
  useLibrary.setState({ problems });
};

export const clearProblems = (): void => setProblems([]);

/** After what the Library says already. */
export const addRefusals = (refused: RefusedFile[]): void => {
  if (refused.length === 0) return;
  const added = explainRefusals(refused).map((phrase) => ({ phrase }));
  useLibrary.setState(({ problems }) => ({
    problems: [...problems, ...added],
  }));
};
