/** Work that yields wherever the interface may have a turn. */
export type Steps<T = void> = Generator<void, T>;

export const atOnce = <T>(steps: Steps<T>): T => {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
};

export const inTurns = async <T>(
  steps: Steps<T>,
  job: { checkpoint(): Promise<void> },
): Promise<T> => {
  for (;;) {
    await job.checkpoint();
    const step = steps.next();
    if (step.done) return step.value;
  }
};

const ITEMS_A_STEP = 256;

export function* eachInSteps<T>(
  items: readonly T[],
  visit: (item: T, index: number) => unknown,
): Steps {
  for (let first = 0; first < items.length; first += ITEMS_A_STEP) {
    items
      .slice(first, first + ITEMS_A_STEP)
      .forEach((item, n) => visit(item, first + n));
    yield;
  }
}

export function* mapInSteps<T, Made>(
  items: readonly T[],
  make: (item: T) => Made,
): Steps<Made[]> {
  const made: Made[] = [];
  yield* eachInSteps(items, (item) => made.push(make(item)));
  return made;
}

/** A sorted copy, in which equal items keep their order. */
export function* sortInSteps<T>(
  items: readonly T[],
  compare: (a: T, b: T) => number,
): Steps<T[]> {
  if (items.length <= ITEMS_A_STEP) {
    yield;
    // Frames mostly come in order, and Hermes's sort gains nothing from that.
    return items.every((item, n) => !n || compare(items[n - 1]!, item) <= 0)
      ? items.slice()
      : items.slice().sort(compare);
  }
  const a = yield* sortInSteps(items.slice(0, items.length >> 1), compare);
  const b = yield* sortInSteps(items.slice(a.length), compare);
  if (compare(a[a.length - 1]!, b[0]!) <= 0) return a.concat(b);
  let [i, j] = [0, 0];
  return yield* mapInSteps(items, () =>
    j === b.length || (i < a.length && compare(a[i]!, b[j]!) <= 0)
      ? a[i++]!
      : b[j++]!,
  );
}
