import { typedFits } from '@testing/header-text';

import { inspectFrame } from '../frame';

const infoOf = async (lines, axes?) =>
  (await inspectFrame(typedFits({ lines, axes }))).info;

test.each([
  ['EXPTIME = 120', 'exposureSec', 120],
  ['EXPOSURE= 6. / seconds', 'exposureSec', 6],
  ["EXP     = '30.5'", 'exposureSec', 30.5],
  ['EXPTIME = 1.5D+002', 'exposureSec', 150],
  ['EXPTIME =', 'exposureSec', null],
  ["EXPTIME = 'long'", 'exposureSec', null],
  ['exptime =10', 'exposureSec', 10],
  ['GAIN    = 0', 'gain', 0],
  ['ISO     = 800', 'gain', 800],
  ["ISOSPEED= '1600'", 'gain', 1600],
  ['EGAIN   = 0.78', 'gain', null],
  ['CCD-TEMP= -10.5', 'ccdTempC', -10.5],
  ['CCD_TEMP= -5', 'ccdTempC', -5],
  ['CCDTEMP = +3', 'ccdTempC', 3],
  ['TEMPERAT= .5', 'ccdTempC', 0.5],
  ['BLKLEVEL= 30', 'offset', 30],
  ['BINX    = 2', 'binning', 2],
  ["FILTER  = 'UV/IR   ' / cut", 'filter', 'UV/IR'],
  ["FILTER  = '        '", 'filter', null],
  ["IMAGETYP= 'Light Frame'", 'imageType', 'light'],
  ["FRAME   = 'DARK'", 'imageType', 'dark'],
  ["FRAMETYP= 'Master Flat'", 'imageType', 'flat'],
  ["IMAGETYP= 'Flat Field'", 'imageType', 'flat'],
  ["IMAGETYP= 'zero'", 'imageType', 'bias'],
  ["IMAGETYP= 'offset'", 'imageType', 'bias'],
  ["IMAGETYP= 'DARKFLAT'", 'imageType', 'dark'],
  ["IMAGETYP= 'Flat Dark'", 'imageType', 'dark'],
  ["IMAGETYP= 'Twilight flat'", 'imageType', 'flat'],
  ["IMAGETYP= 'Snapshot'", 'imageType', null],
  ['STACKCNT= 12', 'combinedCount', 12],
  ['HISTORY ImageIntegration.numberOfImages: 40', 'combinedCount', 40],
  ["CALSTAT = 'BM'", 'biasRemoved', true],
  ["CALSTAT = 'DF'", 'biasRemoved', true],
  ['EXPTIME = 3,5', 'exposureSec', 3.5],
  ["ISOSPEED= 'ISO 800'", 'gain', 800],
  ['GAIN    = -1', 'gain', null],
  ['CCD-TEMP= -273.15', 'ccdTempC', null],
  ["CALSTAT = 'M'", 'biasRemoved', false],
  ["SUBBIAS = 'ccd=<CCDData>'", 'biasRemoved', true],
])('%s gives %s %p', async (line, field, value) => {
  expect((await infoOf([line]))[field]).toBe(value);
});

test.each([
  [["BAYERPAT= 'RGGB'"], [4, 4], 'RGGB'],
  [["COLORTYP= 'gbrg'"], [4, 4], 'GBRG'],
  [['COLORTYP= 2', 'XBAYROFF= 1'], [4, 4], null],
  [["BAYERPAT= 'TRUE'", "CFAIMAGE= 'BGGR'"], [4, 4], 'BGGR'],
  [["BAYERPAT= 'RGGB'", 'XBAYROFF= 1'], [4, 4], 'GRBG'],
  [["BAYERPAT= 'RGGB'", 'YBAYROFF= 3'], [4, 4], 'GBRG'],
  [["BAYERPAT= 'RGGB'", 'XBAYROFF= -1', 'YBAYROFF= 1'], [4, 4], 'BGGR'],
  [["BAYERPAT= 'RGGB'", "ROWORDER= 'BOTTOM-UP'"], [4, 4], 'GBRG'],
  [["BAYERPAT= 'RGGB'", "ROWORDER= 'BOTTOM-UP'"], [4, 5], 'RGGB'],
  [["BAYERPAT= 'RGGB'", "ROWORDER= 'TOP-DOWN'"], [4, 4], 'RGGB'],
  [["BAYERPAT= 'GRBG'"], [4, 4, 3], null],
])('%j on %j is the pattern %s', async (lines, axes, pattern) => {
  expect((await infoOf(lines, axes)).bayerPattern).toBe(pattern);
});

test('a pattern set by hand outranks the header', async () => {
  const file = typedFits({ lines: ["BAYERPAT= 'RGGB'"] });
  const colourWith = async (patternByHand) =>
    (await inspectFrame(Object.assign(file, { patternByHand }))).info;
  expect(await colourWith('BGGR')).toMatchObject({
    bayerPattern: 'BGGR',
    colourFormat: 'bayer',
  });
  expect(await colourWith('mono')).toMatchObject({
    bayerPattern: null,
    colourFormat: 'mono',
  });
});

test('every kind of card is listed', async () => {
  const { cards } = await inspectFrame(
    typedFits({
      lines: [
        'HIERARCH ESO DET GAIN = 2.5 / e-/ADU',
        "OBJECT  = 'Barnard''s &' / first",
        "CONTINUE  'Loop' / second",
        "OBJECT  = 'again'",
        'HISTORY cooled to -10\xb0C = cold',
        "NOTES   = 'never closed",
      ],
    }),
  );
  expect(
    cards.slice(5).map(({ key, value, comment }) => [key, value, comment]),
  ).toEqual([
    ['ESO DET GAIN', '2.5', 'e-/ADU'],
    ['OBJECT', "Barnard's Loop", 'first second'],
    ['OBJECT', 'again', ''],
    ['HISTORY', 'cooled to -10°C = cold', ''],
    ['NOTES', 'never closed', ''],
  ]);
});
