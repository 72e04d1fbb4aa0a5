import type { Phrase } from '@/i18n/phrase';

export type FaultCode =
  | 'not-fits'
  | 'compressed'
  | 'no-image'
  | 'unsupported'
  | 'truncated'
  | 'too-large'
  | 'moved'
  | 'denied'
  | 'disk-full'
  | 'io'
  | 'cancelled'
  | 'size-mismatch'
  | 'too-few-frames'
  | 'bad-input';

/** A failure with a cause that the user can be told, in either language. */
export class Fault extends Error {
  /** The file at fault, where a job has several. */
  fileName?: string;

  constructor(
    readonly code: FaultCode,
    readonly phrase: Phrase = { key: `faults.${code}` },
  ) {
    super(code);
  }
}

export const isFault = (
  error: unknown,
  ...codes: FaultCode[]
): error is Fault =>
  error instanceof Fault && (codes.length === 0 || codes.includes(error.code));

/** Whatever was thrown, as a Fault; an unforeseen error keeps its own words. */
export const toFault = (error: unknown): Fault =>
  isFault(error)
    ? error
    : new Fault('io', {
        key: 'faults.unexpected',
        values: {
          detail: error instanceof Error ? error.message : String(error),
        },
      });

/** The cause, led by the file's name when the fault carries one. */
export const explainFault = (error: unknown): Phrase => {
  const { fileName, phrase } = toFault(error);
  return fileName === undefined
    ? phrase
    : { key: 'faults.inFile', values: { name: fileName, cause: phrase } };
};
