import { tellApartIn } from '../namesakes';

const marksOf = (...places) => {
  const files = places.map(([folder, dateObs = null], id) => ({
    id: String(id),
    displayName: '1.fits',
    folder,
    info: { dateObs },
  }));
  return files.map(tellApartIn(files));
};

test('a name that stands once needs no mark', () =>
  expect(marksOf(['night'])).toEqual([null]));

test('namesakes get as little of their path as tells them apart', () =>
  expect(
    marksOf(['M 31/mon/lights'], ['M 31/tue/lights'], ['M 31/tue/flats']),
  ).toEqual(['mon/lights', 'tue/lights', 'flats']));

test('without a folder to go by they get their time, and then a number', () =>
  expect(
    marksOf(
      ['lights', '2026-08-12T21:00:00.123'],
      ['lights', '2026-08-13T21:00:00'],
      [null],
      [null],
    ),
  ).toEqual(['2026-08-12 21:00:00', '2026-08-13 21:00:00', '#3', '#4']));
