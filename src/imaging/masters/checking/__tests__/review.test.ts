import { createCamera, times } from '@testing/calibration-sets';
import { memoryFits } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';
import { review } from '@testing/review';

import { createJob } from '@/imaging/job';
import { profileFiles } from '@/imaging/masters/checking/profile';
import { statedType } from '@/imaging/masters/checking/review';
import { isKeptByDefault } from '@/imaging/masters/checking/verdict';

const traits = async (...args) =>
  (await review(...args)).verdicts.map(({ finding }) => finding);
const good = (count) => Array(count).fill('good');
const NO_TYPE = { IMAGETYP: null };

describe.each([null, 'RGGB'])('one spoiled frame, mosaic %s', (pattern) => {
  const camera = createCamera({ pattern });
  const sets = {
    bias: times(5, () =>
      camera.bias({ cards: { INSTRUME: 'ASI533', READOUTM: 'Normal' } }),
    ),
    dark: times(5, () => camera.dark()),
    flat: times(5, () => camera.flat()),
  };
  const leak = (value, x, y) => value + (x < 0.15 && y < 0.2 ? 9 : 0);
  const dew = (value, x, y) =>
    value * (1 - 0.04 * Math.exp(-20 * ((x - 0.5) ** 2 + (y - 0.5) ** 2)));

  test.each([
    ['bias', 'type', 'dark', {}],
    ['bias', 'gain', 'bias', { cards: { GAIN: 0 } }],
    ['bias', 'offset', 'bias', { cards: { OFFSET: 10 } }],
    ['bias', 'binning', 'bias', { cards: { XBINNING: 2 } }],
    ['bias', 'level', 'bias', { biasLevel: 490 }],
    ['bias', 'exposure', 'dark', { cards: NO_TYPE }],
    ['bias', 'level', 'dark', { cards: { ...NO_TYPE, EXPTIME: null } }],
    ['bias', 'camera', 'bias', { cards: { INSTRUME: 'QHY268' } }],
    ['bias', 'readout', 'bias', { cards: { READOUTM: 'High Gain' } }],
    ['bias', 'noise', 'bias', { readNoise: 9.5 }],
    ['dark', 'type', 'light', {}],
    ['dark', 'level', 'light', { cards: NO_TYPE }],
    ['dark', 'exposure', 'dark', { exposureSec: 67 }],
    ['dark', 'level', 'dark', { exposureSec: 30, cards: { EXPTIME: null } }],
    ['dark', 'level', 'dark', { tempC: -5 }],
    ['dark', 'leak', 'dark', { alter: leak }],
    ['flat', 'filter', 'flat', { cards: { FILTER: 'Ha' } }],
    ['flat', 'saturated', 'flat', { level: 68000 }],
    ['flat', 'uneven', 'flat', { alter: dew }],
    ['flat', 'uneven', 'flat', { alter: (v, x) => v * (1 + 0.04 * x) }],
    ['flat', 'unlit', 'flat', { level: 0 }],
  ])('among %s frames: %s (a %s, %j)', async (type, finding, shot, options) => {
    const files = [camera[shot](options), ...sets[type]];
    const expected = [finding, ...good(5)];
    expect(await traits(type, files)).toEqual(expected);
    if (type !== 'flat') return;
    expect(await traits(type, files, sets.bias[0])).toEqual(expected);
  });
});

describe('no good frame is left out, in 20 seeds', () => {
  const SETS = {
    'bias frames': (camera, count) => [
      'bias',
      times(count, () => camera.bias()),
    ],
    'an uncooled camera that warms by 8 °C': (camera, count) => [
      'dark',
      times(count, (n) => {
        const tempC = -4 + (8 * n) / (count - 1);
        return camera.dark({ tempC, cards: { 'CCD-TEMP': tempC } });
      }),
    ],
    'a coarse 12-bit bias': (camera, count) => [
      'bias',
      times(count, () =>
        camera.bias({ alter: (v) => 16 * Math.round(v / 16) }),
      ),
    ],
    'sky flats that fade to a quarter': (camera, count) => [
      'flat',
      times(count, (n) => camera.skyFlat(40000 * 0.25 ** (n / (count - 1)))),
    ],
  };

  test.each(Object.keys(SETS))('%s', async (name) => {
    for (let seed = 1; seed <= 20; seed++) {
      const pattern = seed % 2 ? 'GRBG' : null;
      const camera = createCamera({ seed, pattern, width: 240, height: 160 });
      const [type, files] = SETS[name](camera, [3, 4, 5, 8, 12][seed % 5]);
      for (const bias of type === 'flat' ? [null, camera.bias()] : [null]) {
        const { verdicts } = await review(type, files, bias);
        expect(verdicts.filter((one) => !isKeptByDefault(one))).toEqual([]);
      }
    }
  });
});

describe('a set', () => {
  const camera = createCamera({ width: 192, height: 128 });

  test('keeps the first of two copies of one frame', async () => {
    const files = times(3, () => camera.bias());
    const copy = new MemoryFile('copy.fits', files[1].bytes);
    const { verdicts } = await review('bias', [...files, copy]);
    expect(verdicts.map(({ finding }) => finding)).toEqual([
      ...good(3),
      'twice',
    ]);
    expect(verdicts[3].reason.values).toEqual({ name: files[1].name });
  });

  test('cannot use unreadable, empty or wrong-size frames', async () => {
    const gone = camera.bias();
    gone.access = 'moved';
    const { verdicts } = await review('bias', [
      createCamera({ width: 96 }).bias(),
      new MemoryFile('photo.jpg', new Uint8Array(3000)),
      gone,
      memoryFits(camera.sensor, Array(192 * 128).fill(NaN), { bitpix: -32 }),
      ...times(3, () => camera.bias()),
    ]);
    expect(verdicts.map(({ severity }) => severity)).toEqual([
      ...Array(4).fill('unusable'),
      ...good(3),
    ]);
    expect(verdicts.slice(0, 4).map(({ reason }) => reason.values)).toEqual([
      { found: '96×256', usual: '192×128' },
      { cause: { key: 'faults.not-fits' } },
      { cause: { key: 'faults.moved' } },
      { cause: { key: 'checks.noPixels' } },
    ]);
  });

  test('of 8-bit darks that differ only in their hot pixels is kept', async () => {
    const files = times(8, () =>
      camera.dark({
        bitpix: 8,
        alter: (value) => Math.min(255, Math.max(0, (value - 700) / 16)),
      }),
    );
    const light = camera.light({
      bitpix: 8,
      cards: NO_TYPE,
      alter: (v) => Math.min(255, v / 16),
    });
    expect(await traits('dark', [...files, light])).toEqual([
      ...good(8),
      'level',
    ]);
  });

  test('loses its unlabelled flats even when they are half of it', async () => {
    const files = ['flat', 'dark'].flatMap((shot) =>
      times(3, () => camera[shot]({ cards: { ...NO_TYPE, EXPTIME: null } })),
    );
    expect(await traits('dark', files)).toEqual([
      ...Array(3).fill('level'),
      ...good(3),
    ]);
  });

  test('leaves out a master among its frames, but may be made of masters', async () => {
    const master = () => camera.dark({ cards: { NCOMBINE: 20 } });
    expect(
      await traits('dark', [master(), ...times(3, () => camera.dark())]),
    ).toEqual(['combined', ...good(3)]);
    expect(await traits('dark', times(3, master))).toEqual(good(3));
  });

  test('is not outvoted by stray lights', async () => {
    const other = createCamera({ width: 96 });
    const files = [
      ...times(4, () => other.light()),
      ...times(3, () => camera.dark()),
    ];
    expect((await traits('dark', files)).slice(4)).toEqual(good(3));
    expect(statedType(await profileFiles(files, createJob()))).toBe('dark');
  });

  test('that is mislabelled throughout is kept, with a warning', async () => {
    const files = times(3, () => camera.dark({ cards: { IMAGETYP: 'Light' } }));
    const { verdicts, warnings } = await review('dark', files);
    expect(verdicts.every(isKeptByDefault)).toBe(true);
    expect(warnings.map(({ key }) => key)).toEqual(['checks.headerSays']);
  });

  test.each([
    ['light', 'dark'],
    ['flat', 'bias'],
    ['dark', 'flat'],
  ])('of true %ss makes no master %s', async (shot, type) => {
    expect(
      await traits(
        type,
        times(3, () => camera[shot]()),
      ),
    ).toEqual(Array(3).fill('type'));
  });

  test('treats a missing card as unknown, and warmth as a note', async () => {
    const files = [
      camera.dark({ cards: { GAIN: null, EXPTIME: null, ...NO_TYPE } }),
      camera.dark({ cards: { 'CCD-TEMP': -7, EXPTIME: 65 } }),
      ...times(3, () => camera.dark()),
    ];
    expect(await traits('dark', files)).toEqual(['good', 'warmth', ...good(3)]);
  });

  test('shows a leak even while it drifts', async () => {
    const files = times(7, (n) =>
      camera.dark({
        tempC: 2 * n,
        alter: (value, x) => value + (n === 3 && x < 0.1 ? 40 : 0),
      }),
    );
    expect(await traits('dark', files)).toEqual([
      ...good(3),
      'leak',
      ...good(3),
    ]);
  });

  test('of constant or tiny frames is kept', async () => {
    for (const side of [1, 3, 40]) {
      const files = [7, 7, 90].map((value, n) =>
        memoryFits(
          { width: side, height: side },
          Array(side * side).fill(value),
          {
            name: `${n}.fits`,
          },
        ),
      );
      expect(await traits('bias', files)).toEqual(good(3));
    }
  });

  test('past the limit is refused before a file is opened', async () => {
    const file = { name: 'a.fits', open: jest.fn() };
    await expect(review('bias', Array(1001).fill(file))).rejects.toMatchObject({
      code: 'too-large',
    });
    expect(file.open).not.toHaveBeenCalled();
  });
});
