import { i18n } from '@/i18n';
import type { Phrase } from '@/i18n/phrase';
import { sayPhrase } from '@/i18n/phrase';

/** Takes the arguments after its name and prints its results. */
export type Command = (args: string[]) => Promise<void>;

export class UsageError extends Error {}

export const print = (result: object): void =>
  console.log(JSON.stringify(result));

export const inEnglish = (phrase: Phrase): string => sayPhrase(i18n.t, phrase);
