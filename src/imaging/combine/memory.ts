import type { Bitpix, FrameShape } from '@/fits/shape';
import type { CombineMethod } from '@/imaging/combine-method';

/** As much of a job as is known before its files are opened. */
export interface CombineLoad {
  shape: FrameShape;
  /** The widest among the frames. */
  bitpix: Bitpix;
  frames: number;
  /** How many masters calibrate them. */
  masters: number;
  debayer: boolean;
  method: CombineMethod;
  threads: number;
}

const rowBytes = ({ shape, frames, debayer }: CombineLoad): number =>
  4 * shape.width * (debayer ? 3 : 1) * (frames + 8);

export const stripRowsFor = (load: CombineLoad): number =>
  Math.max(1, Math.min(64, Math.floor(150e6 / rowBytes(load))));

/** The most that `combineFrames` holds at once. */
export const estimateCombineBytes = (load: CombineLoad): number =>
  rowBytes(load) * (stripRowsFor(load) + 2);
