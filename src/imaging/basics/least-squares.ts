/** A term that the others explain to within this share adds nothing but rounding error. */
const DEPENDENT = 1e-9;

/**
 * The coefficients that bring the first `count` of each point's `terms` nearest to its value.
 * Null if the points do not settle them, as when all lie on one line.
 */
export function leastSquares(
  terms: readonly (readonly number[])[],
  values: ArrayLike<number>,
  count: number,
  weights?: ArrayLike<number>,
): number[] | null {
  // The upper half of the normal equations, each with its right side last.
  const rows: number[][] = [];
  for (let i = 0; i < count; i++) rows.push(new Array(count + 1).fill(0));
  for (let n = 0; n < terms.length; n++) {
    const point = terms[n]!;
    const weight = weights ? weights[n]! : 1;
    for (let i = 0; i < count; i++) {
      const row = rows[i]!;
      const term = weight * point[i]!;
      for (let j = i; j < count; j++) row[j]! += term * point[j]!;
      row[count]! += term * values[n]!;
    }
  }
  const diagonal = rows.map((row, i) => row[i]!);
  for (let i = 0; i < count; i++) {
    const pivot = rows[i]!;
    if (!(pivot[i]! > DEPENDENT * diagonal[i]!)) return null;
    for (let k = i + 1; k < count; k++) {
      const share = pivot[k]! / pivot[i]!;
      for (let j = k; j <= count; j++) rows[k]![j]! -= share * pivot[j]!;
    }
  }
  const solved: number[] = new Array(count).fill(0);
  for (let i = count - 1; i >= 0; i--) {
    const row = rows[i]!;
    let rest = row[count]!;
    for (let j = i + 1; j < count; j++) rest -= row[j]! * solved[j]!;
    solved[i] = rest / row[i]!;
  }
  return solved;
}
