import type { SampleEncoding } from '@/fits/samples';

import { calibrateKernel, combineKernel } from './kernels/generate';
import { DIALECT, usesTable } from './kernels/samples';
import type { CombineRequest } from './request';

/** Past this, V8 no longer compiles a kernel, and sums of bytes outgrow 16 bits. */
const MOST_UNROLLED = 256;
/** Longer kernels are worth compiling only for the bulk of a frame, not for its dithered edges. */
const ALWAYS_UNROLLED = 32;
const BULK_MAY_LACK = 3;

export interface KernelPlan {
  usesTable(input: number): boolean;
  /** Null where the frames are calibrated as they are combined. */
  calibrate(input: number): string | null;
  combine(coveringFrames: number): string;
}

const keyOf = ({ bitpix, bzero, bscale, blank }: SampleEncoding): string =>
  [bitpix, bzero, bscale, blank].join();

/** Mosaics, frames scaled by colour, and frames that are not all stored alike, become floats in a pass of their own. */
export const calibratesApart = ({ inputs, debayer }: CombineRequest): boolean =>
  !!debayer ||
  inputs.some(({ cellScales }) => cellScales) ||
  new Set(inputs.map(({ frame }) => keyOf(frame.encoding))).size > 1;

export const planKernels = (request: CombineRequest): KernelPlan => {
  const {
    inputs,
    calibration,
    method,
    kappa,
    background,
    dialect = DIALECT,
  } = request;
  const apart = calibratesApart(request);
  const shifted = inputs.some(({ dx, dy }) => dx || dy);
  const reading = inputs.map(({ frame }) => ({
    dialect,
    encoding: frame.encoding,
    offset: !!calibration?.subtract.length,
    gain: !!calibration?.flat,
  }));
  const samples = {
    ...(apart ? { dialect, encoding: null } : reading[0]!),
    scale: inputs.some(({ scale = 1 }) => scale !== 1),
    level: inputs.some(({ levelOffsets }) =>
      levelOffsets?.some((level) => level !== 0),
    ),
    shifted,
  };
  const calibrating = reading.map((spec) =>
    apart ? calibrateKernel(spec) : null,
  );
  const combining = new Map<number, string>();

  return {
    usesTable: (input) => usesTable(reading[input]!),
    calibrate: (input) => calibrating[input] ?? null,
    combine(count) {
      const isWorthIt =
        count <= ALWAYS_UNROLLED ||
        (count <= MOST_UNROLLED && count >= inputs.length - BULK_MAY_LACK);
      const unrolled = isWorthIt ? count : 0;
      const source =
        combining.get(unrolled) ??
        combineKernel({
          samples,
          rule: { method, kappa, hasSky: !!background },
          unrolled,
          paired: !shifted && inputs[0]!.frame.info.width % 2 === 0,
        });
      combining.set(unrolled, source);
      return source;
    },
  };
};
