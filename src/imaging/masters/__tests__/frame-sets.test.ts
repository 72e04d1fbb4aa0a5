import { times } from '@testing/calibration-sets';
import { memoryFrame } from '@testing/frames';

import { groupIntoSets } from '@/imaging/masters/frame-sets';

const setsOf = async (headers) => {
  const frames = await Promise.all(
    headers.map(([name, cards]) =>
      memoryFrame({ width: 1, height: 1 }, [0], { name, cards }),
    ),
  );
  return groupIntoSets(frames).map((set) =>
    set.map(({ file }) => file.name).join(''),
  );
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

test('two set points are two sets, and a drift is one', async () => {
  const dark = (name, tempC) => [name, { IMAGETYP: 'Dark', 'CCD-TEMP': tempC }];
  expect(
    await setsOf([
      ...times(2, () => dark('c', -10)),
      ...times(6, (n) => dark('w', 2 * n)),
    ]),
  ).toEqual(['cc', 'wwwwww']);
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
