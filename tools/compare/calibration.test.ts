import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  astropy,
  engine,
  fitsverify,
  FRAMES,
  needsFrames,
  scratchFolder,
} from './peers';

const folder = scratchFolder();

const calibrate = (name, light, masters) => {
  const out = join(folder, name);
  const flags = Object.entries(masters).flatMap(([type, path]) => [
    `--${type}`,
    path,
  ]);
  const { status, results } = engine(
    'calibrate',
    ...flags,
    '--out',
    out,
    light,
  );
  return { out, status, ...results[0] };
};

test('Siril’s 0–1 dark takes 148.5 counts off a light', needsFrames, () => {
  const light = join(FRAMES, 'oscaar-tres1/light/tres1-060.fit');
  const { out, warnings } = calibrate('oscaar.fits', light, {
    dark: join(FRAMES, 'siril-masters/oscaar-dark.fit'),
  });
  const taken = astropy(
    'print(float(np.median(fits.getdata(args["light"]) - fits.getdata(args["out"]))))',
    { light, out },
  );
  assert.ok(Math.abs(taken - 148.5) < 0.1, `took off ${taken}`);
  assert.deepEqual(warnings, [
    'The dark runs from 0 to 1, so it is multiplied by 65535',
  ]);
  assert.match(fitsverify(out), /^verification OK/);
});

const feder = (name) => join(FRAMES, 'feder-masters', name);
const FEDER_LIGHT = feder('kelt-16-b-S001-R001-C084-r.fit');
const FEDER = {
  bias: feder('combined_bias.fit'),
  dark: feder('combined_dark_90.000.fit'),
  flat: feder('combined_flat_filter_r.fit'),
};

test(
  'ccdproc’s three masters give a sky near 46, and numpy’s pixels',
  needsFrames,
  () => {
    const { out } = calibrate('feder.fits', FEDER_LIGHT, FEDER);
    const { sky, error } = astropy(
      `
d = {name: fits.getdata(path).astype(float) for name, path in args.items()}
expected = (d["light"] - d["bias"] - d["dark"]) / (d["flat"] / d["flat"].mean())
print(json.dumps({"sky": np.median(d["out"]), "error": np.max(abs(d["out"] - expected) / d["light"])}))`,
      { ...FEDER, light: FEDER_LIGHT, out },
    );
    assert.ok(Math.abs(sky - 46) < 1, `sky ${sky}`);
    assert.ok(error < 3e-7, `error ${error}`);
    assert.match(fitsverify(out), /^verification OK/);
  },
);

test(
  'ccdproc’s bias-free dark asks for a bias, and leaves no file',
  needsFrames,
  () => {
    const { out, status, message } = calibrate('refused.fits', FEDER_LIGHT, {
      dark: FEDER.dark,
    });
    assert.equal(status, 1);
    assert.match(message, /choose a master bias/);
    assert.ok(!existsSync(out));
  },
);

test('a master is never written over', () => {
  const dark = join(folder, 'dark.fits');
  writeFileSync(dark, 'the only copy');
  assert.match(
    calibrate('dark.fits', 'light.fits', { dark }).message,
    /one of the inputs/,
  );
  assert.equal(readFileSync(dark, 'utf8'), 'the only copy');
});
