import { deviceModule } from './files/phone/device-module';
import type { FreeMemory } from './free-memory';
import { ASSUMED_FREE_MEMORY } from './free-memory';

export const freeMemory = async (): Promise<FreeMemory> => {
  // The iOS simulator has no memory limit, and reports 0.
  const bytes = await deviceModule()
    ?.freeMemory()
    .catch(() => 0);
  return bytes ? { bytes, estimated: false } : ASSUMED_FREE_MEMORY;
};
