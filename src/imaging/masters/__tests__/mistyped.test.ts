import { createCamera, times } from '@testing/calibration-sets';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { findMistyped } from '@/imaging/masters/mistyped';

const camera = createCamera();
const AS_LIGHT = { IMAGETYP: 'Light Frame' };

const series = (type, stem, cards = {}, count = 3, first = 0) =>
  times(count, (n) =>
    camera[type]({
      name: `${stem}_${first + n}.fits`,
      cards: { ...AS_LIGHT, ...cards },
    }),
  );
const place = (files, folder = 'night') =>
  Promise.all(
    files.map(async (file) => ({ ...(await inspectFrame(file)), folder })),
  );
const typesOf = async (placed) => {
  const found = await findMistyped(placed, createJob());
  return placed.map((file) => found.get(file)?.type ?? '-').join(' ');
};

test.each([
  ['flat', 'skyflat-R', 'night', {}],
  ['flat', 'Light', 'night/flats/LIGHT', {}],
  ['flat', 'd', 'night', { OBJECT: 'FlatWizard' }],
  ['flat', 'Dark Shark_flat', 'night', {}],
  ['dark', 'darkG', 'night', {}],
  ['bias', 'd', 'night', { IMAGETYP: null, OBJECT: 'bias' }],
])(
  'a %s named %s in %s, with %j, is found',
  async (type, stem, folder, cards) =>
    expect(await typesOf(await place(series(type, stem, cards), folder))).toBe(
      `${type} ${type} ${type}`,
    ),
);

test.each([
  ['light', 'Dark Shark', 'night'],
  ['dark', 'flat', 'night'],
  ['flat', 'M42', 'night'],
  ['dark', 'spectrum.NOAUTODARK', 'night'],
  ['dark', 'M42', 'dark site'],
  ['dark', 'Dark_Shark', 'Dark Shark/LIGHT'],
])('a %s named %s in %s stays a light', async (type, stem, folder) =>
  expect(await typesOf(await place(series(type, stem), folder))).toBe('- - -'),
);

test('a starless light is not named after its target', async () => {
  const lights = series('dark', 'Dark_Nebula', { OBJECT: 'Dark Nebula' });
  expect(await typesOf(await place(lights))).toBe('- - -');
});

test('lights of a dark nebula are told from its darks, and cloud makes no darks of them', async () => {
  const placed = await place([
    ...series('dark', 'Dark Shark', {}, 2),
    ...series('light', 'Dark Shark', {}, 1, 2),
    ...series('dark', 'dark'),
  ]);
  expect(await typesOf(placed)).toBe('- - - dark dark dark');
});

test('a clouded frame that joins settled lights is not read, nor one that the user has typed', async () => {
  const [first, clouded, own] = await place([
    ...series('dark', 'Dark Shark', {}, 2),
    ...series('dark', 'dark', {}, 1),
  ]);
  expect(
    await typesOf([
      { ...first, retyped: { type: null, byHand: false } },
      clouded,
      { ...own, retyped: { type: 'light', byHand: true } },
    ]),
  ).toBe('- - -');
});
