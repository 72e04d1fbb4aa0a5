import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createCamera, times } from '@testing/calibration-sets';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { judgeLikeness } from '@/imaging/masters/checking/likeness';

import { nodeFile, withNodeOutput } from '../engine/node-files';
import {
  astropy,
  engine,
  fitsverify,
  FRAMES,
  needsFrames,
  scratchFolder,
  siril,
} from './peers';

const folder = scratchFolder();
const put = (file) => {
  const path = join(folder, file.name);
  writeFileSync(path, file.bytes);
  return path;
};
const master = (type, name, paths, ...flags) => {
  const out = join(folder, name);
  const { status, results } = engine(
    'master',
    '--type',
    type,
    '--out',
    out,
    ...flags,
    ...paths,
  );
  return { out, status, ...results[0] };
};

/** For each case, the share of pixels further than float32 rounding from numpy's. */
const DISAGREEMENT = `
from astropy.stats import sigma_clip
shares = []
for case in args:
    cube = np.array([fits.getdata(path) for path in case['paths']], dtype=np.float64)
    if case['type'] == 'flat':
        cube -= fits.getdata(case['bias'])
        cube /= cube.mean(axis=(1, 2), keepdims=True)
    if case['method'] == 'sigma':
        expected = sigma_clip(cube, sigma=2.5, maxiters=2, cenfunc='mean', axis=0).mean(axis=0).data
    else:
        expected = getattr(np, case['method'])(cube, axis=0)
    if case['type'] == 'flat':
        expected /= expected.mean()
    shares.append(float(np.mean(np.abs(fits.getdata(case['out']) / expected - 1) > 4e-7)))
print(json.dumps(shares))
`;

test('masters agree with numpy and astropy, from 3 to 200 frames', async () => {
  const camera = createCamera({
    width: 97,
    height: 65,
    hotPixels: 10,
    pattern: 'RGGB',
  });
  const bias = put(camera.bias());
  const shot = {
    dark: times(200, () => put(camera.dark())),
    flat: times(200, (n) => put(camera.flat({ level: 30000 - 40 * n }))),
  };
  const cases = [];
  for (const type of ['dark', 'flat']) {
    for (const count of [3, 4, 5, 8, 9, 16, 21, 33, 64, 101, 200]) {
      // With seven frames or fewer, astropy's clip can reject nothing.
      for (const method of [
        'median',
        'mean',
        ...(count > 7 ? ['sigma'] : []),
      ]) {
        const paths = shot[type].slice(0, count);
        const out = join(folder, `${type}-${method}-${count}.fits`);
        const order = {
          type,
          method,
          kappa: 2.5,
          files: paths.map(nodeFile),
          bias: type === 'flat' ? nodeFile(bias) : null,
        };
        const { excluded } = await withNodeOutput(out, [], (sink) =>
          buildMasterFromFiles(order, sink, createJob()),
        );
        assert.deepEqual(excluded, []);
        cases.push({ type, method, paths, bias, out });
      }
    }
  }
  for (let first = 0; first < cases.length; first += 15) {
    const batch = cases.slice(first, first + 15);
    astropy(DISAGREEMENT, batch).forEach((share, n) => {
      // A sample that lies on the clip's very edge may round either way.
      const most = batch[n].method === 'sigma' ? 0.001 : 0;
      assert.ok(share <= most, `${batch[n].out}: ${share}`);
    });
  }
});

test('masters pass fitsverify, and Siril calibrates with them as we do', () => {
  const camera = createCamera({ seed: 7 });
  const shoot = (type) =>
    times(5, (n) => put(camera[type]({ name: `s-${type}-${n}.fit` })));
  const bias = master(
    'bias',
    '偏置 100%.fit',
    shoot('bias'),
    '--combine',
    'sigma',
  );
  const dark = master('dark', 'dark.fit', shoot('dark'));
  const flat = master('flat', 'flat.fit', shoot('flat'), '--bias', bias.out);
  for (const { out, used, warnings } of [bias, dark, flat]) {
    assert.deepEqual([used.length, warnings], [5, []]);
    assert.match(fitsverify(out), /^verification OK/);
  }

  const [light] = times(2, (n) =>
    put(camera.light({ name: `f_0000${n + 1}.fit` })),
  );
  const ours = join(folder, 'ours.fit');
  engine(
    'calibrate',
    '--dark',
    dark.out,
    '--flat',
    flat.out,
    '--out',
    ours,
    light,
  );
  // As -dark, Siril would also paint over the hot pixels; as -bias it only subtracts.
  siril(folder, ['preprocess f_ -bias=dark -flat=flat']);
  const worst = astropy(
    `ratio = fits.getdata(args[0]).astype(float) / fits.getdata(args[1])
print(np.abs(ratio / np.median(ratio) - 1).max())`,
    [join(folder, 'pp_f_00001.fit'), ours],
  );
  assert.ok(worst < 0.001, `${worst}`);
});

test('a failed job names its cause and leaves no file', () => {
  const camera = createCamera({ seed: 9, width: 64, height: 48 });
  const paths = [camera.bias(), camera.bias(), camera.light()].map(put);
  const { status, error, message, out } = master('bias', 'none.fits', paths);
  assert.deepEqual(
    [status, error, existsSync(out)],
    [1, 'too-few-frames', false],
  );
  assert.match(message, /not 2.*Light_3\.fits.*it is a light/);
});

test('a night is built from its folder, around a bad file and over no other', () => {
  const camera = createCamera({ seed: 11, width: 96, height: 64 });
  const night = join(folder, 'night');
  const shoot = (type, count) => {
    mkdirSync(join(night, type), { recursive: true });
    times(count, (n) => put(camera[type]({ name: `night/${type}/${n}.fit` })));
  };
  shoot('flat', 3);
  shoot('dark', 2);
  shoot('bias', 3);
  shoot('light', 3);
  writeFileSync(join(night, 'notes.fits'), 'clouds at two');
  const out = join(night, 'masters');
  const run = () => engine('masters', '--out', out, night).results[0];

  const { masters, skipped } = run();
  assert.deepEqual(
    masters.map(({ type, used, subtracted }) => [
      type,
      used.length,
      subtracted,
    ]),
    [
      ['bias', 3, null],
      ['flat', 3, masters[0].file],
    ],
  );
  assert.deepEqual(
    skipped.map(({ files }) => files.length),
    [1, 2],
  );
  const cases = masters.map(({ type, used, file }) => ({
    type,
    method: 'median',
    paths: used,
    bias: masters[0].file,
    out: file,
  }));
  assert.deepEqual(astropy(DISAGREEMENT, cases), [0, 0]);

  writeFileSync(masters[0].file, 'mine');
  assert.deepEqual(
    run().masters.map(({ file }) => file),
    masters.map(({ file }) => file.replace('.fits', '_2.fits')),
  );
  assert.equal(readFileSync(masters[0].file, 'utf8'), 'mine');
});

test(
  'ten real darks are all kept, and a light among them is not',
  needsFrames,
  () => {
    const darks = join(FRAMES, 'oscaar-tres1/dark');
    const paths = readdirSync(darks).map((name) => join(darks, name));
    const light = join(FRAMES, 'oscaar-tres1/light/tres1-060.fit');
    const { out, used, excluded, warnings } = master('dark', 'oscaar.fits', [
      light,
      ...paths,
    ]);
    assert.deepEqual(
      [used, excluded.map(({ file }) => file), warnings],
      [paths, [light], []],
    );
    assert.match(fitsverify(out), /^verification OK/);
    assert.deepEqual(
      astropy(DISAGREEMENT, [{ type: 'dark', method: 'median', paths, out }]),
      [0],
    );
  },
);

test("other makers' files look like what they are", needsFrames, async () => {
  for (const [path, type] of [
    ['siril-masters/oscaar-dark.fit', 'dark'],
    ['oscaar-tres1/dark/tres1-011d.fit', 'dark'],
    ['feder-masters/combined_bias.fit', 'bias'],
    ['feder-masters/combined_dark_90.000.fit', 'dark'],
    ['feder-masters/combined_flat_filter_r.fit', 'flat'],
    ['oscaar-tres1/light/tres1-060.fit', 'light'],
    ['als-m27/Light_1069.fits', 'light'],
    ['amateur/panoptes-canon-bayer.fits', 'light'],
  ]) {
    const frame = await inspectFrame(nodeFile(join(FRAMES, path)));
    assert.equal(
      (await judgeLikeness(frame, createJob())).plausible[0],
      type,
      path,
    );
  }
});

test('text in other scripts comes back from a master, which fitsverify and astropy accept', async () => {
  const camera = createCamera({ seed: 8 });
  const TEXT = { FILTER: 'Hα', OBJECT: '马头星云与火焰星云 IC 434' };
  const flats = times(3, (n) => {
    const cards = { FILTER: '-', OBJECT: '-' };
    const bytes = Buffer.from(camera.flat({ cards }).bytes);
    // As a capture program writes it, in raw UTF-8.
    for (const [key, text] of Object.entries(TEXT)) {
      const lead = `${key.padEnd(8)}= `;
      bytes.write(`${lead}'${text}'`, bytes.indexOf(lead));
    }
    return put({ name: `alpha-${n}.fit`, bytes });
  });
  const { out } = master('flat', 'alpha.fit', flats);

  const { info } = await inspectFrame(nodeFile(out));
  assert.deepEqual([info.filter, info.target], Object.values(TEXT));
  assert.match(fitsverify(out), /^verification OK/);
  assert.deepEqual(
    astropy(
      String.raw`import re
with fits.open(args) as units:
    units.verify('exception')
    header = units[0].header
plain = lambda text: re.sub(r'\\u\{(\w+)\}', lambda code: chr(int(code[1], 16)), text)
print(json.dumps([plain(header[key]) for key in ('FILTER', 'OBJECT', 'WHOLE OBJECT')]))`,
      out,
    ),
    [TEXT.FILTER, '马头星云与火焰星', TEXT.OBJECT],
  );
});
