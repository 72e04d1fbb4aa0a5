import type { FrameInfo } from '@/fits/frame-info';
import type { CombineMethod } from '@/imaging/combine/method';
import { estimateLightsBytes } from '@/imaging/lights/memory';
import { skyMeterBytes } from '@/imaging/normalisation/sky-meter';
import { lanesFor } from '@/imaging/pool/lanes';
import { runtimeBytes } from '@/imaging/pool/memory';
import { starSearchBytes } from '@/imaging/stars/find-stars';

interface StackLoad {
  /** The lights that `chooseLights` finds usable, the reference first. */
  lights: readonly FrameInfo[];
  /** How many files serve as masters, and how many groups of lights have their own choice of them. */
  masters: number;
  groups?: number;
  method: CombineMethod;
  threads: number;
}

/** The most bytes that a stack holds at once. No stage holds a whole frame. */
export const estimateStackMemory = ({ lights, ...load }: StackLoad): number => {
  const [reference] = lights;
  if (!reference) return 0;
  const widest = lights.reduce((a, b) =>
    Math.abs(b.bitpix) > Math.abs(a.bitpix) ? b : a,
  );
  // Added, since what one stage has dropped may not be collected before the next.
  return (
    lanesFor(load.threads) * starSearchBytes(widest) +
    skyMeterBytes(widest, lanesFor(load.threads)) +
    estimateLightsBytes({ ...load, info: widest, lights: lights.length }) +
    runtimeBytes(load.threads)
  );
};
