import { create } from 'zustand';

import type { FrameType } from '@/fits/frame-info';
import type { Fill } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';

interface ChoiceQuestion<T extends string = string> {
  title: Phrase;
  message?: Phrase;
  choices: { value: T; label: Phrase; fill?: Fill }[];
}

interface NameQuestion {
  title: Phrase;
  initial: string;
}

type Answered<T> = { answer(value: T | null): void };

export type Question =
  | ({ kind: 'choice' } & ChoiceQuestion & Answered<string>)
  | ({ kind: 'text' } & NameQuestion & Answered<string>)
  | ({ kind: 'library'; type: FrameType | null } & Answered<string[]>);

export const useQuestion = create<{ question: Question | null }>(() => ({
  question: null,
}));

// Each question resolves to null when it is cancelled or another replaces it.
const ask = <T>(
  pose: (answer: (value: T | null) => void) => Question,
): Promise<T | null> =>
  new Promise((resolve) => {
    useQuestion.getState().question?.answer(null);
    useQuestion.setState({
      question: pose((value) => {
        useQuestion.setState({ question: null });
        resolve(value);
      }),
    });
  });

export const askChoice = <T extends string>(
  question: ChoiceQuestion<T>,
): Promise<T | null> =>
  ask<string>((answer) => ({
    kind: 'choice',
    ...question,
    answer,
  })) as Promise<T | null>;

export const askToConfirm = async (
  title: Phrase,
  message: Phrase,
  label: Phrase,
  fill: Fill = 'stop',
): Promise<boolean> =>
  (await askChoice({
    title,
    message,
    choices: [{ value: 'yes', label, fill }],
  })) !== null;

export const askName = (
  initial: string,
  title: Phrase = { key: 'common.rename' },
): Promise<string | null> =>
  ask((answer) => ({ kind: 'text', title, initial, answer }));

/** Ids of Library files; those of `type` start out ticked. */
export const askLibraryFrames = (
  type: FrameType | null,
): Promise<string[] | null> =>
  ask((answer) => ({ kind: 'library', type, answer }));
