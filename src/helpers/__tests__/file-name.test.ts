import { splitName } from '../file-name';

test.each([
  ['Light_M31_300.0s_Bin1_gain100_20240101-221011_-10.0C_0012.fit', '0012.fit'],
  ['2024-01-01_22-10-11_Ha_-10.00_300.00s_0012.fits', '0012.fits'],
  ['Light_NGC_7023_10.0s_IRCUT_20240730-224436.fit', '224436.fit'],
  ['M 31_15s60_Astro_20241030-215553123_16C.fits', '215553123_16C.fits'],
  ['sample_light_4.fits', '4.fits'],
  ['NGC7000_300sec_1x1_Lum_frame7.fit', '7.fit'],
  ['kelt-16-b-S001-R001-C084-r.fit', '084-r.fit'],
  ['L_0042_ISO800_300s__20C_backyard.fit', '0042'],
  ['Pleiades_0107_exp_120_gain_100_offset_30.fits', '0107'],
  ['master_dark_180s_gain100_-10C_ZWO-ASI2600MC_2026-09-14', '2026-09-14'],
  ['a master of no number at all 🔭🔭🔭🔭🔭🔭🔭.fits', '🔭🔭🔭🔭🔭🔭🔭.fits'],
])('%s never loses %s', (name, kept) => {
  const parts = splitName(name);
  expect(parts.kept).toBe(kept);
  expect(parts.head + parts.kept + parts.rest).toBe(name);
});

test('a short name stays in one piece', () => {
  expect(splitName('L_1069.fits')).toBeNull();
});
