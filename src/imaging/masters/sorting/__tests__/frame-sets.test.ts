import { times } from '@testing/calibration-sets';
import { memoryFrame } from '@testing/frames';

import { groupIntoSets } from '@/imaging/masters/sorting/frame-sets';

const setsOf = async (headers) => {
  const frames = await Promise.all(
    headers.map(([name, cards]) =>
      memoryFrame({ width: 1, height: 1 }, [0], { name, cards }),
    ),
  );
  return groupIntoSets(
    frames.map((frame, n) => ({ ...frame, folder: headers[n][2] ?? null })),
  ).map((set) => set.map(({ file }) => file.name).join(''));
};

test('a night falls into bias, darks by exposure, flats by filter, then lights', async () => {
  expect(
    await setsOf([
      ['l', { IMAGETYP: 'Light', EXPTIME: 60 }],
      ['R', { IMAGETYP: 'Flat', FILTER: 'R', EXPTIME: 1 }],
      ['D', { IMAGETYP: 'Dark', EXPTIME: 120 }],
      ['d', { IMAGETYP: 'Dark', EXPTIME: 60, FILTER: 'R' }],
      ['b', { IMAGETYP: 'Bias', GAIN: 0 }],
      ['G', { IMAGETYP: 'Flat', FILTER: 'G', EXPTIME: 1 }],
      ['d', { IMAGETYP: 'Dark', EXPTIME: 60.02, FILTER: 'G' }],
      ['R', { IMAGETYP: 'Flat', FILTER: 'R', EXPTIME: 3 }],
      ['B', { IMAGETYP: 'Bias', GAIN: 100 }],
    ]),
  ).toEqual(['b', 'B', 'dd', 'D', 'RR', 'G', 'l']);
});

describe.each(['Bias', 'Dark'])('%s frames', (IMAGETYP) => {
  const at = (name, ...temperatures) =>
    temperatures.map((tempC) => [name, { IMAGETYP, 'CCD-TEMP': tempC }]);

  test('at two set points are two sets, and a drift is one', async () => {
    expect(
      await setsOf([...at('c', -10, -10), ...at('w', 0, 2, 4, 6, 8, 10)]),
    ).toEqual(['cc', 'wwwwww']);
    expect(
      await setsOf(at('u', ...times(18, (n) => 10 + Math.floor(n / 3)))),
    ).toHaveLength(1);
  });

  test('shot while the cooler moved do not join two set points', async () => {
    expect(
      await setsOf([
        ...at('w', -5, -5.2, -4.8, -6.5),
        ...at('c', -8.5, -10, -9.8, -10.2),
      ]),
    ).toEqual(['cccc', 'wwww']);
  });
});

describe('exposures do not chain', () => {
  const darks = (name, ...seconds) =>
    seconds.map((EXPTIME) => [name, { IMAGETYP: 'Dark', EXPTIME }]);

  test('in a ladder', async () => {
    expect(await setsOf(darks('d', 100, 110, 120, 130))).toHaveLength(4);
  });

  test('from a series, though that of a timed bulb stays whole', async () => {
    expect(
      await setsOf([
        ...darks('a', 100),
        ...darks('b', 110, 108.5, 111.7, 110.2),
        ...darks('c', 120),
      ]),
    ).toEqual(['a', 'bbbb', 'c']);
  });
});

test('flats of two nights are two sets', async () => {
  const flat = (name, date) => [name, { IMAGETYP: 'Flat', 'DATE-OBS': date }];
  expect(
    await setsOf([
      flat('a', '2026-08-12T23:59:00'),
      flat('a', '2026-08-13T00:01:00'),
      flat('b', '2026-08-14T05:00:00'),
    ]),
  ).toEqual(['aa', 'b']);
});

describe('flats with no filter card', () => {
  const flat = (name, EXPTIME, folder?) => [
    name,
    { IMAGETYP: 'Flat', EXPTIME },
    folder,
  ];

  test('are told apart by folder and by exposure', async () => {
    expect(
      await setsOf([
        ...times(3, () => flat('a', 0.5, 'flats/one')),
        ...times(3, () => flat('b', 0.5, 'flats/two')),
        ...times(3, () => flat('c', 0.53, 'flats/two')),
      ]),
    ).toEqual(['aaa', 'bbb', 'ccc']);
  });

  test('stay together while twilight lengthens them', async () => {
    expect(await setsOf(times(8, (n) => flat('t', 1.2 ** n)))).toEqual([
      'tttttttt',
    ]);
  });
});

test('R is not r, but Ha is HA', async () => {
  expect(
    await setsOf(
      ['R', 'Ha', 'r', 'HA'].map((FILTER) => [
        FILTER,
        { IMAGETYP: 'Flat', FILTER },
      ]),
    ),
  ).toEqual(['R', 'HaHA', 'r']);
});

test('dark-flats a few percent apart each keep their own set', async () => {
  const darks = (name, EXPTIME) =>
    times(3, () => [name, { IMAGETYP: 'Dark', EXPTIME }]);
  expect(
    await setsOf([...darks('a', 1), ...darks('b', 1.08), ...darks('c', 1.16)]),
  ).toEqual(['aaa', 'bbb', 'ccc']);
});

test('a saved master is no frame of its set', async () => {
  expect(
    await setsOf([
      ['d', { IMAGETYP: 'Dark' }],
      ['M', { IMAGETYP: 'Master Dark', NCOMBINE: 20 }],
    ]),
  ).toEqual(['d']);
});
