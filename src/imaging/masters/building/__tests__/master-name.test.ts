import { isDefaultName, nameMaster } from '../master-name';

const INFO = {
  exposureSec: 120,
  gain: 100,
  ccdTempC: -9.8,
  filter: 'Hα',
  camera: 'ZWO ASI2600MC Pro',
  dateObs: '2026-09-14T21:03:11',
};

test.each([
  ['bias', 'master_bias_gain100_-10C_ZWO-ASI2600MC_2026-09-14'],
  ['dark', 'master_dark_120s_gain100_-10C_ZWO-ASI2600MC_2026-09-14'],
  ['flat', 'master_flat_Hα_120s_gain100_ZWO-ASI2600MC_2026-09-14'],
])('a %s is named by its settings, camera and day', (type, name) => {
  expect(nameMaster(type, INFO)).toBe(name);
});

test.each([
  ['ZWO CCD ASI224MC', '_ZWO-ASI224MC'],
  ['SBIG ST-10 3 CCD Camera', '_SBIG-ST-10'],
  ['ATIK-383L: fw rev 3.27', '_ATIK-383L'],
  ['Canon EOS 6D', '_Canon-EOS-6D'],
  ['Nickel Direct Camera', '_Nickel-Direct'],
  ['我的/相机', '_我的-相机'],
  ['CCD Camera', ''],
  [null, ''],
])('the camera %p adds %p to a name', (camera, word) => {
  expect(nameMaster('bias', { ...INFO, camera, dateObs: null })).toBe(
    `master_bias_gain100_-10C${word}`,
  );
});

test.each([
  ['master_dark_120s_gain100_-10C_ZWO-ASI2600MC_2026-09-14', true],
  ['master_dark_120s_gain100_-10C_2', true],
  ['master_dark_120s_gain100_-10C_garage', false],
  ['master_dark_2025', false],
  ['Winter darks', false],
])('that %s says no more than the header is %p', (name, expected) => {
  expect(isDefaultName(name, 'dark', INFO)).toBe(expected);
});
