import { times } from '@testing/calibration-sets';
import { memoryFits, readWhole } from '@testing/frames';
import { say, stackInMemory, turnOver } from '@testing/lights';
import { MemoryFile } from '@testing/memory-file';
import { createRig } from '@testing/nights';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';

import { chooseMasters } from '../choose-masters';
import { remarkOnChoice } from '../remarks';
import { settleChoice } from '../settle-choice';
import { standingOf } from '../standing';

const rig = createRig();
const bias = rig.bias('bias');
const dark = rig.dark('dark');

const listed = (files) =>
  Promise.all(
    files.map(async (file) => {
      const { info } = await inspectFrame(file);
      return {
        key: file.name,
        name: file.name,
        type: info.imageType,
        info,
        file,
      };
    }),
  );

const choose = async (lights, files, { byHand = {}, fitDark = true } = {}) => {
  const masters = await listed(files);
  const request = {
    lights: await listed(lights),
    masters,
    byHand: Object.fromEntries(
      Object.entries(byHand).map(([type, file]) => [
        type,
        masters.find((master) => master.file === file) ?? null,
      ]),
    ),
    fitDark,
    findings: {},
  };
  const read = new Set();
  const fileOf = ({ file }) => read.add(file.name) && file;
  const { groups } = await settleChoice(request, fileOf, createJob());
  const { warnings, notes } = remarkOnChoice(groups, ({ name }) => name);
  return {
    request,
    read: [...read],
    /** For each group, its master of a type and how that stands. */
    got: (type) =>
      groups.map((group) =>
        group.masters[type]
          ? `${group.masters[type].name} ${standingOf(group, type).standing}`
          : null,
      ),
    warnings: warnings.map(say),
    notes: notes.map(say),
  };
};

describe('flats', () => {
  const light = rig.light('light', { motes: [0, 1] });

  test('each night takes its own, and the stack shows neither’s dust', async () => {
    const lights = [0, 1].flatMap((n) =>
      times(3, (at) => rig.light(`${n}-${at}`, { night: 9 * n, motes: [n] })),
    );
    const flats = [0, 1].map((n) =>
      rig.flat(`flat${n}`, { night: 9 * n, motes: [n] }),
    );
    const ringsWith = async (options) => {
      const { planes } = await stackInMemory(lights, {
        method: 'mean',
        ...options,
      });
      return Math.max(...[0, 1].map((n) => Math.abs(rig.ringIn(planes[0], n))));
    };
    const library = [bias, ...flats];
    expect((await choose(lights, library)).got('flat')).toEqual([
      'flat0 matches',
      'flat1 matches',
    ]);
    expect(await ringsWith({ library })).toBeLessThan(0.005);
    expect(
      await ringsWith({ library, masters: { flat: flats[0] } }),
    ).toBeGreaterThan(0.02);
  });

  test.each([null, 'RGGB'])(
    'the one with the lights’ dust beats a nearer one, under the mosaic %s',
    async (pattern) => {
      const own = createRig({ seed: 5, pattern });
      const { got, warnings, notes } = await choose(
        [own.light('light', { motes: [0, 1] })],
        [
          own.bias('bias'),
          own.flat('tonight', { motes: [0, 2] }),
          own.flat('clean', { night: -2 }),
          own.flat('old', { night: -20, motes: [0, 1] }),
        ],
      );
      expect([got('flat'), warnings]).toEqual([['old differs'], []]);
      expect(notes).toEqual([
        'The flat tonight is not used. Some of its dust is not in the lights',
        'The flat clean is not used. Another flat leaves the lights more even',
      ]);
    },
  );

  test('of two with the same dust, the nearer in date is taken', async () => {
    const flats = [30, -5, 12].map((night) =>
      rig.flat(`${night}`, { night, motes: [0, 1] }),
    );
    expect((await choose([light], [bias, ...flats])).got('flat')).toEqual([
      '-5 differs',
    ]);
  });

  test('the night’s own is not green once one of its three motes has gone', async () => {
    const flat = rig.flat('flat', { motes: [0, 1, 2] });
    const { got, warnings } = await choose([light], [bias, flat]);
    expect(got('flat')).toEqual(['flat differs']);
    expect(warnings).toEqual([
      expect.stringMatching(/^The flat flat may leave rings/),
    ]);
  });

  test('one from other optics is named and left out, unless it is chosen by hand', async () => {
    const even = createRig({ vignetting: 0 }).light('light');
    const flat = rig.flat('other', { motes: [2] });
    const { got, warnings } = await choose([even], [bias, flat]);
    expect(got('flat')).toEqual([null]);
    expect(warnings).toEqual([
      expect.stringMatching(/other is not used.*other optics/),
    ]);
    const byHand = await choose([even], [bias, flat], { byHand: { flat } });
    expect(byHand.got('flat')).toEqual(['other differs']);
  });

  test('one that is stored the other way up is judged as it will be used', async () => {
    const cards = { ROWORDER: 'TOP-DOWN' };
    const { planes } = await readWhole(rig.flat('flat', { motes: [0, 1] }));
    const flat = memoryFits(rig.sensor, turnOver(planes[0], rig.sensor.width), {
      name: 'turned',
      bitpix: -32,
      cards: { IMAGETYP: 'Flat', ROWORDER: 'BOTTOM-UP' },
    });
    const lights = [rig.light('light', { motes: [0, 1], cards })];
    expect((await choose(lights, [bias, flat])).got('flat')).toEqual([
      'turned proved',
    ]);
  });

  test('a night with none is told of, where another has one', async () => {
    const cards = (FILTER) => ({ cards: { FILTER } });
    const { warnings } = await choose(
      [
        rig.light('a', cards('L')),
        rig.light('b', { night: 1, ...cards('Ha') }),
      ],
      [bias, rig.flat('flat', cards('L'))],
    );
    expect(warnings).toEqual(['2026-10-13: No flat suits these lights']);
  });

  describe('built with no bias', () => {
    const build = async (name, shot) => {
      const file = new MemoryFile(name);
      const files = times(3, () =>
        rig.rawFlat('raw', { level: 5000, ...shot }),
      );
      await buildMasterFromFiles(
        { type: 'flat', files, method: 'median', kappa: 2.5, bias: null },
        file,
        createJob(),
      );
      return file;
    };

    test('lose to a proper one, unless that has other dust', async () => {
      const flat = await build('no-bias', { motes: [0, 1] });
      const taken = async (motes) =>
        (
          await choose(
            [light],
            [bias, flat, rig.flat('proper', { night: 30, motes })],
          )
        ).got('flat');
      expect(await taken([0, 1])).toEqual(['proper differs']);
      expect(await taken([2, 3])).toEqual(['no-bias differs']);
    });

    test('have it taken off on Automatic, or are warned of', async () => {
      const flat = await build('no-bias', {});
      const lights = times(2, (n) => rig.light(`${n}`));
      const cornersWith = async (library) => {
        const { planes, warnings } = await stackInMemory(lights, { library });
        const levelAt = (x, y) =>
          times(
            900,
            (i) => planes[0][(y + Math.floor(i / 30)) * 384 + x + (i % 30)],
          ).sort((a, b) => a - b)[450];
        return [levelAt(8, 8) / levelAt(177, 113), warnings.map(say).join()];
      };
      expect(await cornersWith([bias, dark, flat])).toEqual([
        expect.closeTo(1, 2),
        '',
      ]);
      const [corners, warnings] = await cornersWith([dark, flat]);
      expect(corners).toBeLessThan(0.98);
      expect(warnings).toMatch(/no-bias was built with no bias/);
    });
  });
});

describe('darks', () => {
  const light = rig.light('light');

  test('lights of two exposures take one each', async () => {
    const lights = [light, rig.light('long', { seconds: 120 })];
    const darks = [rig.dark('120', { seconds: 120 }), dark];
    expect((await choose(lights, darks)).got('dark')).toEqual([
      'dark matches',
      '120 matches',
    ]);
  });

  test('with no temperature card, the hot pixels tell', async () => {
    const cards = { 'CCD-TEMP': null };
    const darks = [2, -16, -10].map((tempC) =>
      rig.dark(`${tempC}`, { tempC, cards }),
    );
    const { got, notes } = await choose([light], darks);
    expect(got('dark')).toEqual(['-10 proved']);
    expect(notes[0]).toBe(
      'The dark 2 is not used. Its hot pixels show in the lights at 25% strength',
    );
    expect((await choose([light], darks.slice(0, 2))).got('dark')).toEqual([
      '-16 differs',
    ]);
  });

  test('one whose header matches is amber if its hot pixels do not', async () => {
    const warm = rig.dark('warm', { tempC: -7, cards: { 'CCD-TEMP': -10 } });
    expect((await choose([light], [bias, warm])).got('dark')).toEqual([
      'warm differs',
    ]);
  });

  test.each([
    [
      'another camera’s',
      createRig({ seed: 9 }).dark('dark'),
      'Its hot pixels are not in the lights',
    ],
    [
      'a dark-flat',
      rig.dark('dark', { seconds: 2 }),
      'It is too short or too cold to be scaled up',
    ],
    [
      'another gain',
      rig.dark('dark', { cards: { GAIN: 0 } }),
      'Gain 0, lights are 100',
    ],
    [
      'a blank one',
      memoryFits(
        rig.sensor,
        rig.sensor.response.map(() => NaN),
        { name: 'dark', bitpix: -32, cards: { IMAGETYP: 'Dark' } },
      ),
      say({ key: 'checks.noPixels' }),
    ],
  ])('%s is named and left out', async (_, other, reason) => {
    const { got, warnings } = await choose([light], [bias, other]);
    expect([got('dark'), warnings]).toEqual([
      [null],
      [`The dark dark is not used. ${reason}`],
    ]);
  });

  test('one that has lost its bias waits for a bias', async () => {
    const free = rig.dark('free', { cards: { CALSTAT: 'B' } });
    expect((await choose([light], [free])).warnings).toEqual([
      expect.stringMatching(/needs a master bias/),
    ]);
  });
});

test('a bias that outshines the lights gives way to one that does not', async () => {
  const biases = [rig.bias('high', { level: 4000 }), bias];
  expect((await choose([rig.light('light')], biases)).got('bias')).toEqual([
    'bias matches',
  ]);
});

describe('calibrated lights', () => {
  const flat = rig.flat('flat', { motes: [0] });

  test('of a Seestar take nothing, unread, and are warned of nothing', async () => {
    const light = rig.light('light', { cards: { CREATOR: 'ZWO Seestar S30' } });
    const { got, read, warnings } = await choose([light], [bias, dark, flat]);
    expect([...['bias', 'dark', 'flat'].flatMap(got), read, warnings]).toEqual([
      null,
      null,
      null,
      [],
      [],
    ]);
  });

  test('take a flat only if they are yet to be divided by one', async () => {
    const flatFor = async (own, motes) => {
      const { planes } = await readWhole(own.light('light', { motes }));
      const light = memoryFits(
        own.sensor,
        planes[0].map((value) => value - 512),
        { cards: { CALSTAT: 'BD' } },
      );
      const { got } = await choose([light], [bias, dark, flat]);
      return ['bias', 'dark', 'flat'].flatMap(got);
    };
    expect(await flatFor(rig, [0])).toEqual([null, null, 'flat matches']);
    expect(await flatFor(createRig({ vignetting: 0 }), [])).toEqual([
      null,
      null,
      null,
    ]);
  });
});

test('a night reads one light and the nearest masters, once', async () => {
  const lights = times(5, (n) => rig.light(`light${n}`));
  const { read, request } = await choose(lights, [
    bias,
    rig.bias('old bias', { night: -200 }),
    ...[60, 120, 180].map((seconds) => rig.dark(`${seconds} s`, { seconds })),
    ...times(5, (n) => rig.flat(`flat${n}`, { night: -n })),
  ]);
  expect(read).toEqual(['light2', 'bias', '60 s', 'flat0', 'flat1', 'flat2']);
  // Another light is now in the middle.
  const fewer = { ...request, lights: request.lights.slice(2) };
  expect(chooseMasters(fewer).wanted).toEqual([]);
  expect(chooseMasters({ ...fewer, findings: {} }).wanted).not.toEqual([]);
});

test('a folder’s raw frames and broken files are named, and not taken for masters', async () => {
  const { frames, notes } = await stackInMemory(
    times(2, (n) => rig.light(`${n}`)),
    {
      library: [
        rig.rawDark('raw'),
        new MemoryFile('notes', new TextEncoder().encode('clear skies')),
      ],
    },
  );
  expect(frames[0].masters.dark).toBeNull();
  expect(notes.map(say)).toEqual([
    expect.stringMatching(/^raw is not used/),
    'notes: Not a FITS file',
  ]);
});
