export interface Random {
  /** In [0, 1). */
  uniform(): number;
  between(low: number, high: number): number;
  /** Mean 0, standard deviation 1. */
  normal(): number;
}

/** The same numbers for the same seed on every engine (a counter through an integer hash). */
export const createRandom = (seed: number): Random => {
  const { imul, sqrt, log, cos, sin, PI } = Math;
  const scramble = (word: number): number => {
    let mixed = imul(word ^ (word >>> 16), 0x21f0aaad);
    mixed = imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return (mixed ^ (mixed >>> 15)) >>> 0;
  };
  let counter = scramble(seed + 1) | 0;
  let spare: number | null = null;
  const uniform = (): number =>
    scramble((counter = (counter + 0x9e3779b9) | 0)) / 4294967296;
  return {
    uniform,
    between: (low, high) => low + (high - low) * uniform(),
    normal() {
      const held = spare;
      spare = null;
      if (held !== null) return held;
      const radius = sqrt(-2 * log(1 - uniform()));
      const angle = 2 * PI * uniform();
      spare = radius * sin(angle);
      return radius * cos(angle);
    },
  };
};
