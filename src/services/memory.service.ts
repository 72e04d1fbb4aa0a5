import type { FreeMemory } from './free-memory';
import { ASSUMED_FREE_MEMORY } from './free-memory';

export const freeMemory = async (): Promise<FreeMemory> => ASSUMED_FREE_MEMORY;
