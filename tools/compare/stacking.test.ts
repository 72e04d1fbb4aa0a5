import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { planSampleNight } from '@/imaging/simulation/sample-night';

import {
  astropy,
  engine,
  fitsverify,
  FRAMES,
  needsFrames,
  readTable,
  scratchFolder,
  siril,
} from './peers';

const folder = scratchFolder();
const DARK = join(FRAMES, 'siril-masters/oscaar-dark.fit');

const stack = (name, ...args) => {
  const out = join(folder, name);
  const { status, results } = engine('stack', '--out', out, ...args);
  return { out, status, ...results[0] };
};

const measuredSet = (set) =>
  readTable('OFFSETS.tsv')
    .filter(({ path }) => path.startsWith(set))
    .map(({ path, dx, dy }) => ({
      file: join(FRAMES, path),
      dx: Number(dx),
      dy: Number(dy),
    }));

for (const [set, ...flags] of [
  ['oscaar-tres1'],
  ['oscaar-tres1', '--dark', DARK],
  ['als-m27'],
]) {
  test(
    `${set} ${flags[0] ?? 'alone'} aligns as sep and astroalign do`,
    needsFrames,
    () => {
      const measured = measuredSet(set);
      const files = measured.map(({ file }) => file);
      const { frames, out } = stack('aligned.fits', ...flags, ...files);
      assert.deepEqual(
        frames.map(({ file }) => file),
        files,
      );
      frames.forEach(({ file, dx, dy }, n) =>
        assert.ok(
          Math.hypot(dx - measured[n].dx, dy - measured[n].dy) < 1,
          `${file}: ${dx}, ${dy}`,
        ),
      );
      assert.match(fitsverify(out), /^verification OK/);
    },
  );
}

test(
  'a first light with only cosmic rays is skipped, and the rest stack',
  needsFrames,
  () => {
    const lights = measuredSet('oscaar-tres1')
      .slice(0, 3)
      .map(({ file }) => file);
    const capped = join(FRAMES, 'oscaar-tres1/dark/tres1-011d.fit');
    const { frames, skipped } = stack('starless.fits', capped, ...lights);
    assert.deepEqual(
      frames.map(({ file }) => file),
      lights,
    );
    assert.deepEqual(
      skipped.map(({ file }) => file),
      [capped],
    );
  },
);

test('two alt-az nights turn as astroalign finds', needsFrames, () => {
  const folder = join(FRAMES, 'seestar-ngc7023');
  const files = readdirSync(folder)
    .sort()
    .map((name) => join(folder, name));
  const { frames } = stack('turned.fits', ...files);
  [0, -0.053, -0.11, -0.164, 121.465, 121.469].forEach((angle, n) =>
    assert.ok(Math.abs(frames[n].angle - angle) < 0.01, `${frames[n].angle}`),
  );
});

test('real lights stack as numpy and astropy stack them', needsFrames, () => {
  const files = measuredSet('oscaar-tres1').map(({ file }) => file);
  const runs = Object.fromEntries(
    ['mean', 'median', 'sigma'].map((method) => [
      method,
      stack(`${method}.fits`, '--combine', method, '--dark', DARK, ...files),
    ]),
  );
  const errors = astropy(
    `
from astropy.stats import sigma_clip
dark = 65535 * fits.getdata(args["dark"]).astype(float)
v, u = (np.indices(dark.shape) - (np.array(dark.shape)[:, None, None] - 1) / 2) / (np.hypot(*dark.shape) / 2)
cube, skies, weights = [], [], []
for frame in args["runs"]["mean"]["frames"]:
    light = frame["fluxScale"] * (fits.getdata(frame["file"]) - dark)
    padded = np.pad(light, 100, constant_values=np.nan)
    cube.append(np.roll(padded, (-frame["dy"], -frame["dx"]), (0, 1))[100:-100, 100:-100])
    skies.append(sum(c * term for c, term in zip(frame["sky"][0], [u ** 0, u, v, u * u, u * v, v * v])))
    weights.append(frame["weight"])
cube = np.array(cube)
levelled = cube + np.array(skies)
weights = np.array(weights)[:, None, None]
weighted = lambda kept: np.where(kept, weights * levelled, 0).sum(0) / (weights * kept).sum(0)
clipped = weighted(~sigma_clip(levelled, 2.5, maxiters=2, cenfunc="mean", axis=0).mask)
clipped[np.isfinite(cube).sum(0) < 8] = np.nan
expected = {"mean": weighted(np.isfinite(cube)), "median": np.nanmedian(levelled, 0), "sigma": clipped}
levels = np.nanmedian(levelled - levelled[0], (1, 2))
sky = np.nanmedian(levelled[0])
cores = expected["median"] > sky + 2000
stars = np.any([np.roll(cores, (y - 6, x - 6), (0, 1)) for y, x in np.ndindex(13, 13)], 0)
fluxes = (levelled[:, stars & np.isfinite(cube).all(0)] - sky).sum(1)
print(json.dumps({"levels": levels.tolist(), "fluxes": (fluxes / fluxes[0]).tolist()} | {
    method: np.nanpercentile(abs(fits.getdata(run["out"]) - expected[method]), [95, 100]).tolist()
    for method, run in args["runs"].items()}))`,
    { dark: DARK, runs },
  );
  // Our skies come from a sample. One frame's noise is 50 counts.
  for (const level of errors.levels) assert.ok(Math.abs(level) < 3, `${level}`);
  // A flux within a tenth of the reference's is left as it is.
  for (const flux of errors.fluxes)
    assert.ok(Math.abs(flux - 1) < 0.12, `${flux}`);
  assert.ok(errors.mean[1] < 0.01, `mean ${errors.mean}`);
  assert.ok(errors.median[1] < 0.01, `median ${errors.median}`);
  assert.ok(errors.sigma[0] < 0.01, `sigma ${errors.sigma}`);
});

test('a colour stack passes fitsverify and has the same values in astropy and Siril', () => {
  const write = ({ name, encode }) => {
    const path = join(
      folder,
      name.replace('sample', `暗场 🌙 'it' 100% ${'x'.repeat(70)}`),
    );
    writeFileSync(path, encode());
    return path;
  };
  const night = planSampleNight();
  const named = (type) => night.filter(({ name }) => name.includes(type));
  const { out } = stack(
    'colour.fit',
    '--dark',
    write(named('dark')[0]),
    ...named('light').slice(0, 3).map(write),
  );
  assert.match(fitsverify(out), /^verification OK/);

  siril(folder, ['load colour', 'save resaved']);
  const seen = astropy(
    `
ours, header = fits.getdata(args["out"], header=True)
theirs = 65535 * fits.getdata(args["resaved"]).astype(float)
print(json.dumps({
    "shape": ours.shape, "count": header["NCOMBINE"], "mosaic": "BAYERPAT" in header,
    "peak": bool(np.float32(header["DATAMAX"]) == ours.max()),
    "same": bool(np.allclose(ours, theirs, rtol=1e-6, atol=1e-3))}))`,
    { out, resaved: join(folder, 'resaved.fit') },
  );
  assert.deepEqual(seen, {
    shape: [3, 480, 720],
    count: 3,
    mosaic: false,
    peak: true,
    same: true,
  });
});
