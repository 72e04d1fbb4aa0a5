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
  /** Of a file that ends too soon: the least size at which it could be whole. */
  wholeAtBytes?: number;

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

/** Marks `fault` as one that more bytes would mend. */
export const untilSize = (wholeAtBytes: number, fault: Fault): Fault =>
  Object.assign(fault, { wholeAtBytes });

/** The file is empty, or ends within its header or its pixels: it was cut, or is still being written. */
export const isUnfinished = (error: unknown): boolean =>
  isFault(error) &&
  (error.code === 'truncated' || error.wholeAtBytes !== undefined);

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
