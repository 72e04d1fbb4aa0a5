import { hermesTest, printedOnHermes } from '@testing/on-hermes';

hermesTest('the full pass is right on Hermes', () => {
  const printed = printedOnHermes('testing/preview-program.ts');
  expect(printed).toMatch(/^\[/);
  // JSON writes NaN as null.
  const green = Array.from({ length: 24 }, (_, block) =>
    block % 6 === 0
      ? null
      : block === 5
        ? 255
        : 59 + 10 * ((block % 6) + Math.floor(block / 6)),
  );
  const expected = { range: { min: 0, max: 255 }, high: 100 / 2000, green };
  expect(JSON.parse(printed)).toEqual(new Array(5).fill(expected));
});
