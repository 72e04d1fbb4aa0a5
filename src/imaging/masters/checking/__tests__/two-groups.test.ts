import { times } from '@testing/calibration-sets';
import { review } from '@testing/review';
import { createRig } from '@testing/spoiled-sets';

const { flat, dark, dew, leak, tilt } = createRig(2, {
  width: 288,
  height: 192,
});

test('dew makes a second group, whose middle is dimmer', async () => {
  const { groups, warnings } = await review(
    'flat',
    times(7, (n) => flat({ alter: dew(n < 3 ? 0 : 0.1) })),
  );
  expect(groups.places).toEqual([
    [0, 1, 2],
    [3, 4, 5, 6],
  ]);
  expect(groups.difference[41] - groups.difference[0]).toBeLessThan(-8);
  expect(warnings).toContainEqual({
    key: 'checks.twoGroups',
    values: { kept: 3, other: 4 },
  });
});

test('where nothing tells two groups apart, the larger is kept', async () => {
  const { groups } = await review(
    'flat',
    times(7, (n) => flat({ alter: tilt(n < 3 ? 0 : 0.1) })),
  );
  expect(groups.places).toEqual([
    [3, 4, 5, 6],
    [0, 1, 2],
  ]);
});

test.each([
  ['TOP-DOWN', 0],
  ['BOTTOM-UP', 84],
])(
  'the difference of %s darks is shown as the frames are',
  async (ROWORDER, tile) => {
    const {
      groups: { difference },
    } = await review(
      'dark',
      times(6, (n) =>
        dark({ alter: leak(n < 3 ? 0 : 60), cards: { ROWORDER } }),
      ),
    );
    expect(difference.indexOf(Math.max(...difference))).toBe(tile);
  },
);

test('frames that are each spoiled differently are no group', async () => {
  const files = times(8, (n) =>
    dark({ alter: leak(80 * Math.max(0, n - 3) ** 2) }),
  );
  expect((await review('dark', files)).groups).toBeNull();
});
