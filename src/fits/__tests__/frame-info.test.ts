import { typedFits } from '@testing/header-text';

import { inspectFrame } from '../frame';
import { timeOf } from '../frame-info';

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
  ["INSTRUME= 'Seestar S50'", 'selfCalibrated', true],
  ["CREATOR = 'ZWO Seestar S30 Pro'", 'selfCalibrated', true],
  ["INSTRUME= 'DWARF 3'", 'selfCalibrated', undefined],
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

const X_TRANS = "BAYERPAT= 'GGRGGBGGBGGRBRGRBGGGBGGRGGRGGBRBGBRG'";

test.each([
  [
    'a Dwarf',
    ['DET-TEMP= 28', "BINNING = '2*2'"],
    { ccdTempC: 28, binning: 2, imageType: null },
  ],
  [
    'a Unistellar',
    ['GAIN    = 0.0775', 'GAINDB  = 24', 'CMOSTEMP= 9.5'],
    { gain: 24, ccdTempC: 9.5 },
  ],
  [
    'a Stellina',
    ['EXPOSURE= 10000 / [ms] Total Exposure Time', 'TEMP    = 7'],
    { exposureSec: 10, ccdTempC: 7 },
  ],
  [
    'a program that only mentions ms',
    ['EXPTIME = 30 / [s] good to 1 ms'],
    { exposureSec: 30 },
  ],
  [
    'a camera with a second thermometer',
    ['TEMP    = 15', 'CCD-TEMP= -10'],
    { ccdTempC: -10 },
  ],
  [
    'AstroPixelProcessor',
    ["CALFRAME= 'MasterDark'", "FILT-1  = 'OIII'", 'NUMFRAME= 25'],
    { imageType: 'dark', filter: 'OIII', combinedCount: 25 },
  ],
  [
    "ASTAP's master flat",
    ["IMAGETYP= 'FLAT'", 'BIAS_CNT= 40', 'FLAT_CNT= 25'],
    { combinedCount: 25 },
  ],
  [
    "ASTAP's untyped master dark",
    ['FLAT_CNT= 0', 'DARK_CNT= 20'],
    { combinedCount: 20 },
  ],
  [
    "ASTAP's stack",
    ["CALSTAT = 'DFS'", 'DARK_CNT= 20', 'LIGH_CNT= 64'],
    { combinedCount: 64 },
  ],
  [
    'one light that ASTAP calibrated',
    ["IMAGETYP= 'LIGHT'", 'DARK_CNT= 20', 'FLAT_CNT= 25'],
    { combinedCount: null },
  ],
  [
    'the same with no type',
    ["CALSTAT = 'DF'", 'DARK_CNT= 20', 'FLAT_CNT= 25'],
    { combinedCount: null },
  ],
  [
    'a SharpCap live stack',
    ['EXPTIME = 599.9', 'SUBEXP  = 4'],
    { exposureSec: 4, combinedCount: 150 },
  ],
  [
    'one SharpCap frame',
    ['EXPTIME = 4', 'SUBEXP  = 4'],
    { exposureSec: 4, combinedCount: null },
  ],
  [
    'N.I.N.A.',
    ["READOUTM= 'High Gain Mode'"],
    { readoutMode: 'High Gain Mode' },
  ],
  [
    'a Fujifilm',
    [X_TRANS],
    { xTrans: true, colourFormat: 'mono', bayerPattern: null },
  ],
  [
    'a bottom-up mosaic',
    ["BAYERPAT= 'RGGB'", "ROWORDER= 'BOTTOM-UP'"],
    { bayerPattern: 'GBRG', xTrans: false },
  ],
])('the cards of %s', async (_, lines, facts) => {
  expect(await infoOf(lines, [4, 4])).toMatchObject(facts);
});

test('an X-Trans frame that has been given three planes is plain colour', async () => {
  expect(await infoOf([X_TRANS], [4, 4, 3])).toMatchObject({
    xTrans: false,
    colourFormat: 'rgb',
  });
});

test.each([
  [
    'dark_exp_0.500000_gain_60_bin_2_-3C_stack_12.fits',
    [],
    ['dark', 0.5, 60, 2, -3, 12],
  ],
  ['night/bias_gain_2_bin_1.fits', [], ['bias', null, 2, 1, null, null]],
  ['flat_gain_2_bin_1_ir_0.fits', [], ['flat', null, 2, 1, null, null]],
  ['dark_nebula_gain_2_bin_1.fits', [], [null, null, null, null, null, null]],
  [
    'flat_gain_2_bin_1.fits',
    ['EXPTIME = 60'],
    [null, 60, null, null, null, null],
  ],
])(
  "%s with the cards %j is read as a Dwarf's master only if it is one",
  async (name, lines, facts) => {
    const { info } = await inspectFrame(
      Object.assign(typedFits({ lines }), { name }),
    );
    expect([
      info.imageType,
      info.exposureSec,
      info.gain,
      info.binning,
      info.ccdTempC,
      info.combinedCount,
    ]).toEqual(facts);
  },
);

test('a capture time counts its seconds', async () => {
  const info = await infoOf(["DATE-OBS= '2024-07-30T22:44:36.2504321'"]);
  expect(timeOf(info)).toBe(Date.UTC(2024, 6, 30, 22, 44, 36, 250));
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
        Buffer.from("OBSERVER= '猎户星云' / 目标").toString('latin1'),
        'EXPTIME = 30',
      ],
    }),
  );
  expect(
    cards.slice(5).map(({ key, value, comment }) => [key, value, comment]),
  ).toEqual([
    ['ESO DET GAIN', '2.5', 'e-/ADU'],
    ['OBJECT', "Barnard's Loop", 'first second'],
    ['OBJECT', 'again', ''],
    ['HISTORY', 'cooled to -10\ufffdC = cold', ''],
    ['NOTES', 'never closed', ''],
    ['OBSERVER', '猎户星云', '目标'],
    ['EXPTIME', '30', ''],
  ]);
});
