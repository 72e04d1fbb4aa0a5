import { createCamera, times } from '@testing/calibration-sets';
import { say } from '@testing/lights';
import { MemoryFile } from '@testing/memory-file';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { buildPlannedSet } from '@/imaging/masters/build-set';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { planMasters, subtractionFor } from '@/imaging/masters/plan';

const SIZE = { width: 192, height: 128 };
const camera = createCamera(SIZE);
const NO_TYPE = { IMAGETYP: null };

const plan = async (folders, job = createJob()) =>
  planMasters(
    await Promise.all(
      Object.entries(folders).flatMap(([folder, files]) =>
        files.map(async (file) => ({ ...(await inspectFrame(file)), folder })),
      ),
    ),
    job,
  );
const titleOf = ({ type, title }) => [type, ...title.map(say)].join(' ');
const build = async (set, masters = [], choices?) => {
  const file = new MemoryFile(`${set.name}.fits`);
  const report = await buildPlannedSet(
    set,
    masters,
    file,
    createJob(),
    choices,
  );
  const { info } = await inspectFrame(file);
  return { ...report, type: set.type, name: set.name, file, info };
};
const flats = (FILTER, exposureSec, cards = {}) =>
  times(3, () => camera.flat({ exposureSec, cards: { FILTER, ...cards } }));

const NIGHT = {
  'night/flats': [...flats('Ha', 6), ...flats('R', 0.5), ...flats('r', 0.5)],
  'night/lights': times(2, () => camera.light()),
  'night/darks': [
    ...times(3, () => camera.dark({ exposureSec: 3 })),
    camera.dark({ exposureSec: 3, cards: { NCOMBINE: 20 } }),
    ...times(3, () => camera.dark({ exposureSec: 6 })),
  ],
  'night/bias': times(3, () => camera.bias()),
};

test('a night is planned with bias and dark-flats first', async () => {
  const progress = [];
  const { sets, lights, saved } = await plan(
    NIGHT,
    createJob({
      onProgress: ({ done, total }) => progress.push([done, total]),
    }),
  );
  expect(
    sets.map((set) => [
      titleOf(set),
      set.name,
      set.usable,
      subtractionFor(set, sets)?.name,
    ]),
  ).toEqual([
    ['bias', 'master_bias_gain100_-10C', 3, undefined],
    ['dark 6 s', 'master_dark_6s_gain100_-10C', 3, undefined],
    ['dark 3 s', 'master_dark_3s_gain100_-10C', 3, undefined],
    ['flat Ha', 'master_flat_Ha_6s_gain100', 3, sets[1].name],
    ['flat R', 'master_flat_R_0.5s_gain100', 3, sets[0].name],
    ['flat r', 'master_flat_r_0.5s_gain100_2', 3, sets[0].name],
  ]);
  expect(sets.flatMap(({ warnings }) => warnings)).toEqual([]);
  expect([lights.length, saved.length]).toEqual([2, 1]);
  expect(progress).toEqual(times(18, (n) => [n + 1, 18]));
});

test('a planned flat is the flat built singly, and reads no more', async () => {
  const files = flats('L', 1);
  const opens = files.map((file) => jest.spyOn(file, 'open'));
  const opened = () => opens.map((open) => open.mock.calls.length);
  const { sets } = await plan({ bias: NIGHT['night/bias'], flats: files });
  const bias = await build(sets[0]);
  const planned = await build(sets[1], [bias]);
  // Less the test's own reading of the header.
  const asPlanned = opened().map((count) => count - 1);

  opens.forEach((open) => open.mockClear());
  const single = new MemoryFile('single.fits');
  await buildMasterFromFiles(
    { type: 'flat', files, bias: bias.file, method: 'median', kappa: 2.5 },
    single,
    createJob(),
  );
  expect(planned.subtracted).toBe(bias);
  expect(Buffer.compare(planned.file.bytes, single.bytes)).toBe(0);
  expect(asPlanned).toEqual(opened());
});

test('sets are titled by what tells them apart', async () => {
  const darks = (cards) => times(3, () => camera.dark({ cards }));
  const { sets } = await plan({
    darks: [...darks({}), ...darks({ GAIN: 0 }), ...darks({ 'CCD-TEMP': 5 })],
    'flats/Lum': flats(null, 1),
    flats: flats(null, 2),
  });
  expect(sets.map(titleOf)).toEqual([
    'dark 60 s gain 100 -10 °C',
    'dark 60 s gain 100 5 °C',
    'dark 60 s gain 0',
    'flat Lum',
    'flat 2 s',
  ]);
});

test.each([1, 2, 3])(
  'flats that only their dust tells apart make two masters, seed %i',
  async (seed) => {
    const through = (filter) => createCamera({ seed: 10 * seed + filter });
    const shoot = ({ flat }, count) =>
      times(count, () => flat({ cards: { FILTER: null } }));
    const files = [...shoot(through(0), 4), ...shoot(through(1), 4)];
    const { sets } = await plan({ flats: files });
    expect(
      sets.map((set) => set.files.map(({ file }) => files.indexOf(file))),
    ).toEqual([
      [0, 1, 2, 3],
      [4, 5, 6, 7],
    ]);
    expect(sets.map(titleOf)).toEqual(['flat 0.5 s set 1', 'flat 0.5 s set 2']);
  },
);

test('a frame with no type takes that of its name or folder', async () => {
  const { sets, lights, untyped } = await plan({
    'Dark Shark/Lights': times(3, () =>
      camera.light({ name: 'a.fits', cards: NO_TYPE }),
    ),
    'CALI/dark_exp_60': times(3, (n) =>
      camera.dark({ name: `raw_${n}.fits`, cards: NO_TYPE }),
    ),
    card: [
      ...times(3, () => camera.bias({ cards: NO_TYPE })),
      camera.dark({ name: '0001.fits', cards: NO_TYPE }),
    ],
  });
  expect(sets.map(titleOf)).toEqual(['bias', 'dark 60 s']);
  expect([lights.length, untyped.flat().length]).toEqual([3, 1]);
});

test('a set that cannot be built says why', async () => {
  const { sets } = await plan({ night: times(2, () => camera.bias()) });
  expect(say(sets[0].fault)).toMatch(/at least 3 usable frames, not 2/);
  await expect(build(sets[0])).rejects.toMatchObject({
    code: 'too-few-frames',
  });
});

test('a tick outranks a verdict', async () => {
  const files = [
    ...times(3, () => camera.bias()),
    camera.bias({ biasLevel: 600 }),
  ];
  const { sets } = await plan({ night: files });
  const { used, excluded } = await build(sets[0], [], {
    ticks: [false, undefined, undefined, true],
  });
  expect(used).toEqual(files.slice(1));
  expect(excluded.map(({ reason }) => say(reason))).toEqual([
    'Left out by hand',
  ]);
});

test('a flat whose bias failed is not built with the bias left in', async () => {
  const { sets } = await plan({
    bias: NIGHT['night/bias'],
    flats: flats('L', 1),
  });
  await expect(build(sets[1], [], { failed: [sets[0]] })).rejects.toMatchObject(
    {
      phrase: { key: 'checks.biasFailed' },
    },
  );
});

test('a name is safe whatever the filter is called', async () => {
  const { sets } = await plan({ night: flats('../O:III *', 1) });
  expect(sets[0].name).toBe('master_flat_..-O-III-_1s_gain100');
});

test('each flat loses the dark-flat nearest its exposure, however many frames the others have', async () => {
  const darks = (count, exposureSec) =>
    times(count, () => camera.dark({ exposureSec }));
  const { sets } = await plan({
    night: [
      ...[...darks(3, 1.92), ...darks(3, 2.04), ...darks(5, 2.11)],
      ...[...flats('G', 1.92), ...flats('R', 2.03), ...flats('B', 2.11)],
    ],
  });
  expect(
    sets.slice(3).map((set) => subtractionFor(set, sets).info.exposureSec),
  ).toEqual([1.92, 2.04, 2.11]);
});

test('a flat loses the bias of its own set point', async () => {
  const biases = (count, tempC) =>
    times(count, () => camera.bias({ cards: { 'CCD-TEMP': tempC } }));
  const { sets } = await plan({
    night: [...biases(5, -20), ...biases(3, -10), ...flats('L', 1)],
  });
  expect(sets.map(titleOf)).toEqual(['bias -20 °C', 'bias -10 °C', 'flat L']);
  expect(subtractionFor(sets[2], sets)).toBe(sets[1]);
});

test('flats typed as lights are built with those that are not, and with a note', async () => {
  const { sets, lights } = await plan({
    night: [
      ...flats('L', 1, { IMAGETYP: 'Light' }),
      ...flats('L', 1),
      camera.light(),
    ],
  });
  const { used, warnings, info } = await build(sets[0]);
  expect([sets.length, lights.length, used.length, info.imageType]).toEqual([
    1,
    1,
    6,
    'flat',
  ]);
  expect(warnings.map(say).filter((words) => /header/.test(words))).toEqual([
    'The header says light, but name and pixels say flat',
  ]);
});

describe('darks of two nights', () => {
  const night = (day, count, options = {}) =>
    times(count, (n) =>
      camera.dark({
        cards: { 'DATE-OBS': `2026-10-${day}T20:0${n}:00` },
        ...options,
      }),
    );

  test('make one master if they agree', async () => {
    const { sets } = await plan({ all: [...night(12, 4), ...night(19, 3)] });
    expect(sets.map(({ usable }) => usable)).toEqual([7]);
  });

  test('make one each if they do not, and the odd one says so', async () => {
    const { sets } = await plan({
      all: [...night(12, 4), ...night(19, 3, { alter: (value) => value + 40 })],
    });
    expect(
      sets.map((set) => [titleOf(set), set.usable, set.notes.length]),
    ).toEqual([
      ['dark 60 s 2026-10-12', 4, 0],
      ['dark 60 s 2026-10-19', 3, 1],
    ]);
  });
});

test('a dark built by hand from unequal exposures states the middle one', async () => {
  const file = new MemoryFile('dark.fits');
  const files = [100, 110, 120].map((EXPTIME) =>
    camera.dark({ cards: { EXPTIME } }),
  );
  await buildMasterFromFiles(
    { type: 'dark', files, bias: null, method: 'median', kappa: 2.5 },
    file,
    createJob(),
  );
  expect((await inspectFrame(file)).info.exposureSec).toBe(110);
});
