import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, LARGEST_SAMPLE } from '@/fits/samples';
import { ON_HERMES } from '@/imaging/pool/memory';

/**
 * A JIT is fastest without branches and on one buffer. An interpreter pays for
 * each operation, so it gets branches, lookup tables and a view for each frame.
 */
export type Dialect = 'jit' | 'interpreter';

export const DIALECT: Dialect = ON_HERMES ? 'interpreter' : 'jit';

/** sample = (stored − offset) × scale, less the terms that a job has no use for. */
export interface SampleSpec {
  dialect: Dialect;
  /** Null for native floats. */
  encoding: SampleEncoding | null;
  offset: boolean;
  scale: boolean;
}

/** Samples that are small integers, never missing: sums of their squares are exact. */
export const isWhole = ({ encoding, offset, scale }: SampleSpec): boolean =>
  encoding !== null &&
  (encoding.bitpix === 8 || encoding.bitpix === 16) &&
  encoding.bscale === 1 &&
  encoding.blank === null &&
  [0, 32768, -128].includes(encoding.bzero) &&
  !(offset || scale);

/** Source for whether a value is neither missing nor too large. */
export const isPresent = (name: string): string =>
  `${name} < ${LARGEST_SAMPLE} && ${name} > -${LARGEST_SAMPLE}`;

/** Source for the rest of an array that starts its buffer. Hermes's `subarray` takes time in step with its length. */
export const viewFrom = (array: string, start: string): string =>
  `new ${array}.constructor(${array}.buffer, ${array}.BYTES_PER_ELEMENT * (${start}), ${array}.length - (${start}))`;

const GETTERS = {
  8: 'getUint8',
  16: 'getInt16',
  32: 'getInt32',
  '-32': 'getFloat32',
  '-64': 'getFloat64',
};

/** Source that reads samples: declarations before the loops, and expressions at pixel `i`. */
interface SampleSource {
  setUp: string;
  /** Run once a pixel, before its samples are read. */
  atPixel: string;
  sample(k: number): string;
}

export const usesTable = (
  dialect: Dialect | null,
  encoding: SampleEncoding,
): boolean => dialect === 'interpreter' && encoding.bitpix === 16;

export const sampleSource = (spec: SampleSpec, count: number): SampleSource => {
  const { dialect, encoding } = spec;
  const locals = new Map<string, string>();
  const atPixel = new Set<string>();
  const local = (name: string, value: string): string => {
    locals.set(name, value);
    return name;
  };

  // `+` and `| 0` tell a JIT a number's type once, ahead of the loop.
  const element = (array: string, k: number): string =>
    dialect === 'jit'
      ? `${array}[i + ${local(`start${k}`, `input.starts[${k}] | 0`)} | 0]`
      : `${local(array + k, viewFrom(array, `input.starts[${k}]`))}[i]`;

  const stored = (k: number): string => {
    if (!encoding)
      return element(local('floats', 'new Float32Array(input.buffer)'), k);
    if (usesTable(dialect, encoding))
      return `${local('table', 'input.table')}[${element(local('words', 'new Uint16Array(input.buffer, 0, input.buffer.byteLength >> 1)'), k)}]`;
    const { bitpix, bzero, bscale, blank } = encoding;
    const size = bytesPerSample(bitpix);
    const start = local(`start${k}`, `${size} * input.starts[${k}] | 0`);
    atPixel.add(`var byte = ${size} * i;`);
    let value = `${local('view', 'new DataView(input.buffer)')}.${GETTERS[bitpix]}(byte + ${start}${dialect === 'jit' ? ' | 0' : ''})`;
    if (blank !== null && bitpix > 0)
      value = `((${local('raw', '0')} = ${value}) === ${blank} ? NaN : raw)`;
    if (bscale !== 1) value = `${value} * ${bscale}`;
    return bzero === 0 ? value : `${value} + ${bzero}`;
  };

  if (spec.offset)
    atPixel.add(`var offsetHere = ${local('offset', 'input.offset')}[i];`);
  const sample = (k: number): string => {
    const value = spec.offset ? `${stored(k)} - offsetHere` : stored(k);
    return spec.scale
      ? `(${value}) * ${local(`scale${k}`, `+input.scales[${k}]`)}`
      : value;
  };

  // Writing each sample once gathers the locals that they need.
  for (let k = 0; k < count; k++) sample(k);
  return {
    setUp: [...locals]
      .map(([name, value]) => `var ${name} = ${value};`)
      .join('\n'),
    atPixel: [...atPixel].join('\n'),
    sample,
  };
};
