import type { SampleEncoding } from '@/fits/samples';

import { kernelSource } from './kernels/generate';
import { DIALECT } from './kernels/samples';
import type { CombineRequest } from './request';

/** Past this, V8 no longer compiles a kernel, and sums of bytes outgrow 16 bits. */
const MOST_UNROLLED = 256;
/** Longer kernels are worth compiling only for the bulk of a frame, not for its dithered edges. */
const ALWAYS_UNROLLED = 32;
const BULK_MAY_LACK = 3;

const keyOf = ({ bitpix, bzero, bscale, blank }: SampleEncoding): string =>
  [bitpix, bzero, bscale, blank].join();

/** Mosaics, frames scaled by colour, and frames that are not all stored alike, become floats in a pass of their own. */
export const calibratesApart = ({ inputs, debayer }: CombineRequest): boolean =>
  !!debayer ||
  inputs.some(({ cellScales }) => cellScales) ||
  new Set(inputs.map(({ frame }) => keyOf(frame.encoding))).size > 1;

/** Gives the source of the kernel for a number of frames, or null where the definition does the work. */
export const planKernels = (
  request: CombineRequest,
): ((count: number) => string | null) => {
  const { inputs, calibration, method, kappa, background } = request;
  const { dialect = DIALECT } = request;
  if (!dialect) return () => null;
  const { encoding, info } = inputs[0]!.frame;
  const shifted = inputs.some(({ dx, dy }) => dx || dy);
  const samples = {
    dialect,
    ...(calibratesApart(request)
      ? { encoding: null }
      : {
          encoding,
          offset: !!calibration?.subtract.length,
          gain: !!calibration?.flat,
        }),
    scale: inputs.some(({ scale = 1 }) => scale !== 1),
    level: inputs.some(({ levelOffsets }) =>
      levelOffsets?.some((level) => level !== 0),
    ),
    shifted,
  };
  const paired = !shifted && info.width % 2 === 0;
  const job = { method, kappa, hasSky: !!background, samples, paired };
  const sources = new Map<number, string | null>();

  return (count) => {
    const isWorthIt =
      count <= ALWAYS_UNROLLED ||
      (count <= MOST_UNROLLED && count >= inputs.length - BULK_MAY_LACK);
    if (count === 0 || !isWorthIt) return null;
    if (!sources.has(count))
      sources.set(count, kernelSource({ ...job, count }));
    return sources.get(count) ?? null;
  };
};
