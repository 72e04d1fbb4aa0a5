/** Pins a limit between two values: `holds` is true of the first and false of the second. */
export const testLimit = (name, inside, outside, holds) =>
  test(`${name}: at ${inside}, but not at ${outside}`, async () =>
    expect([!!(await holds(inside)), !!(await holds(outside))]).toEqual([
      true,
      false,
    ]));
