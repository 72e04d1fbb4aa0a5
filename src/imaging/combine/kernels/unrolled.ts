import type { Dialect } from './samples';

/** The job that a method writes its source for. */
export interface Unrolled {
  count: number;
  dialect: Dialect;
  /** The samples are small integers, never missing. */
  whole: boolean;
  kappa: number;
  hasSky: boolean;
  sample(k: number): string;
}

/** Source for two neighbouring pixels, each of which it leaves in `result` in turn. */
export interface PairSource {
  setUp: string;
  pixels: [string, string];
}

/** A method's fast path. Frame k's sample may be held in the local `vk`. */
export interface MethodKernel {
  /** Source that leaves a pixel in `result`, or NaN there for a rare case that it leaves to the definition. */
  pixel(job: Unrolled): string;
  /** For whole 16-bit samples that can be read two at a time; null where that gains nothing. */
  pair?(job: Unrolled, bzero: number): PairSource | null;
}

export const each = (
  count: number,
  write: (v: string, k: number) => string,
  between = '\n',
): string =>
  Array.from({ length: count }, (_, k) => write(`v${k}`, k)).join(between);

export const readMoments = ({ count, sample }: Unrolled): string => `
  var sum = ${each(count, (v, k) => `(${v} = ${sample(k)})`, ' + ')};
  var squares = ${each(count, (v) => `${v} * ${v}`, ' + ')};`;
