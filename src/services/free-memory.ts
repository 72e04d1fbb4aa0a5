export interface FreeMemory {
  bytes: number;
  /** True where the system does not say, and the figure is a guess. */
  estimated: boolean;
}

/** About what an app gets on a phone with 3 GB. */
export const ASSUMED_FREE_MEMORY: FreeMemory = {
  bytes: 2 ** 30,
  estimated: true,
};
