import type { FreeMemory } from './free-memory';
import { ASSUMED_FREE_MEMORY } from './free-memory';

/** Browsers tell at most the device's total, of which a quarter is taken as free. */
export const freeMemory = async (): Promise<FreeMemory> => {
  const { deviceMemory } = navigator as { deviceMemory?: number };
  return deviceMemory
    ? { bytes: (deviceMemory * 2 ** 30) / 4, estimated: true }
    : ASSUMED_FREE_MEMORY;
};
