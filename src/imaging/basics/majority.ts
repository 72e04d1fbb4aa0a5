/** The value that most others agree with, the earliest on a tie. Unknowns do not vote. */
export const majorityOf = <T>(
  values: readonly (T | null)[],
  agree: (value: T, reference: T) => boolean = Object.is,
): T | null => {
  const counts = new Map<T, number>();
  for (const value of values) {
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  let winner: T | null = null;
  let most = 0;
  for (const [reference, own] of counts) {
    // Among values that the same frames agree with, the commonest wins.
    let votes = own / (values.length + 1);
    for (const [value, count] of counts) {
      if (agree(value, reference)) votes += count;
    }
    if (votes > most) [winner, most] = [reference, votes];
  }
  return winner;
};
