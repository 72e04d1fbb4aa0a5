/** One standard deviation of Gaussian noise, in median absolute deviations. */
export const SIGMA_PER_MAD = 1.4826;

type Values = Float32Array | Float64Array | number[];

/** The value of the given rank among the first `count`. Reorders them; none may be NaN. */
export function selectRank(
  values: Values,
  rank: number,
  count: number = values.length,
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const pivot = values[rank]!;
    let i = low;
    let j = high;
    while (i <= j) {
      let left = values[i]!;
      while (left < pivot) left = values[++i]!;
      let right = values[j]!;
      while (right > pivot) right = values[--j]!;
      if (i <= j) {
        values[i++] = right;
        values[j--] = left;
      }
    }
    if (j < rank) low = i;
    if (rank < i) high = j;
  }
  return values[rank]!;
}

/** The median of the first `count`, NaN of none. Reorders them; none may be NaN. */
export function medianInPlace(
  values: Values,
  count: number = values.length,
): number {
  if (count === 0) return NaN;
  const middle = count >> 1;
  const upper = selectRank(values, middle, count);
  if (count & 1) return upper;
  let lower = values[0]!;
  for (let i = 1; i < middle; i++) if (values[i]! > lower) lower = values[i]!;
  return (lower + upper) / 2;
}

/** The median of the values that are not NaN. */
export const median = (values: ArrayLike<number>): number =>
  medianInPlace(Float64Array.from(values).filter((value) => value === value));

/** One of the values, even between two groups of one size. */
export const lowerMedian = (values: number[]): number =>
  selectRank([...values], (values.length - 1) >> 1);

/** The mean of the values that are not NaN; NaN of none. */
export const meanOf = (values: ArrayLike<number>): number => {
  let sum = 0;
  let known = 0;
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (value !== value) continue;
    sum += value;
    known++;
  }
  return sum / known;
};
