import { memoryFits, readWhole } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';

import { createRandom } from '@/imaging/simulation/random';

import { makeCard } from '../cards';
import { formatHeader } from '../format-cards';
import { inspectFrame } from '../frame';
import { inheritCards } from '../output-cards';
import { BITPIX_VALUES } from '../shape';
import { createFloatImageWriter } from '../writer';

const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);

const drawing = (seed) => {
  const { uniform, between } = createRandom(seed);
  const whole = (below) => Math.floor(below * uniform());
  const oneOf = (options) => options[whole(options.length)];
  const text = (letters, longest) =>
    Array.from({ length: whole(longest) }, () => oneOf([...letters])).join('');
  return { between, whole, oneOf, text };
};

const write = async (shape, cards, planes, stripRows = shape.height) => {
  const file = new MemoryFile('written.fits');
  const writer = createFloatImageWriter(file, shape, cards);
  for (let first = 0; first < shape.height; first += stripRows) {
    const count = Math.min(stripRows, shape.height - first);
    for (const [plane, values] of planes.entries()) {
      const rows = values.slice(
        first * shape.width,
        (first + count) * shape.width,
      );
      const highest = Math.max(...rows);
      await writer.writeRows(
        { plane, first, count },
        Buffer.from(rows.buffer).swap32(),
        highest,
      );
    }
  }
  await expect(inspectFrame(file)).rejects.toMatchObject({ code: 'not-fits' });
  await writer.finish();
  return file;
};

test('what is written reads back as the same image and cards', async () => {
  for (const seed of seeds(150)) {
    const { between, whole, oneOf, text } = drawing(seed);
    const shape = {
      width: 1 + whole(9),
      height: 1 + whole(9),
      channels: oneOf([1, 3]),
    };
    const planes = seeds(shape.channels).map(() =>
      Float32Array.from(
        { length: shape.width * shape.height },
        () => between(-1, 1) * 10 ** between(-9, 9),
      ),
    );
    const cards = seeds(whole(50)).map((n) =>
      makeCard(
        oneOf([`KEY${n}`, `LONG KEY NAME ${n}`]),
        oneOf([
          true,
          false,
          whole(1e6),
          between(-1, 1) * 1e-12,
          text("ab '&/=α星\\u{}", 200).trimEnd(),
        ]),
      ),
    );

    const file = await write(shape, cards, planes, 1 + whole(4));
    const read = await readWhole(file);
    expect(file.bytes.length % 2880).toBe(0);
    expect(read.planes).toEqual(planes);
    expect(read.cards.filter(({ key }) => key.includes('KEY'))).toEqual(cards);
    expect(Number(read.cards.find(({ key }) => key === 'DATAMAX').value)).toBe(
      Math.max(...planes.flatMap((plane) => [...plane])),
    );
  }
});

test('any name stays one string value in printable ASCII', async () => {
  const name =
    `M31 仙女座 🔭 'a'/50%\n${' '.repeat(47)}END`.padEnd(160) + 'NAXIS1  = 99';
  const cards = [makeCard('CALIBDRK', name), makeCard('HISTORY', name)];
  expect(formatHeader(cards).every((byte) => byte >= 32 && byte <= 126)).toBe(
    true,
  );
  const read = await readWhole(
    await write({ width: 1, height: 1, channels: 1 }, cards, [
      Float32Array.of(7),
    ]),
  );
  expect(read.info.width).toBe(1);
  expect([...read.planes[0]]).toEqual([7]);
  expect(read.cards.find(({ key }) => key === 'CALIBDRK').value).toBe(
    name.replace('\n', ' '),
  );
});

test('an output inherits only the cards that stay true', () => {
  const reference = Object.entries({
    NAXIS2: 9,
    BZERO: 32768,
    CHECKSUM: 'x',
    DATAMAX: 1,
    GAIN: 100,
    NCOMBINE: 2,
    HISTORY: 'a',
  });
  const cards = [...reference, ['GAIN', 0], ['HISTORY', 'b']].map(
    ([key, value]) => makeCard(key, value),
  );
  expect(
    inheritCards(cards, [makeCard('NCOMBINE', 5)]).map(
      ({ key, value }) => `${key} ${value}`,
    ),
  ).toEqual(['GAIN 100', 'HISTORY a', 'HISTORY b', 'NCOMBINE 5']);
});

test('a mutated file opens with usable values, or is refused for a named cause', async () => {
  const outcomes = new Set();
  const VALUES = [
    '',
    '0',
    '-1',
    '3',
    '999',
    '1E38',
    '1E999',
    'NaN',
    "'",
    "'&'",
    'T',
    '9'.repeat(40),
  ];
  for (const seed of seeds(1500)) {
    const { whole, oneOf } = drawing(seed);
    const cards = {
      EXPTIME: 5,
      BAYERPAT: 'RGGB',
      XBAYROFF: 0,
      BSCALE: 1,
      BLANK: 7,
      OBJECT: 'x'.repeat(90),
    };
    let bytes = Buffer.from(
      memoryFits({ width: 6, height: 4 }, seeds(24), {
        cards,
        bitpix: oneOf(BITPIX_VALUES),
      }).bytes,
    );
    for (let edits = 1 + whole(3); edits > 0; edits--) {
      oneOf([
        () => (bytes[whole(1200)] = whole(256)),
        () => (bytes[2880 + whole(48)] = oneOf([0x7f, 0xff, 0xf0])),
        () =>
          bytes.length > 1200 &&
          bytes.write(oneOf(VALUES).padEnd(70), 80 * whole(14) + 10),
        () => (bytes = bytes.subarray(0, whole(4000))),
      ])();
    }
    const outcome = await readWhole(new MemoryFile('mutant.fits', bytes)).then(
      ({ info, planes }) => {
        expect(
          planes[0].filter((value) => Math.abs(value) === Infinity),
        ).toHaveLength(0);
        expect(Object.values(info)).not.toContain(NaN);
        return 'opened';
      },
      (fault) => fault.code ?? fault,
    );
    outcomes.add(outcome);
  }
  expect([...outcomes].sort()).toEqual([
    'no-image',
    'not-fits',
    'opened',
    'too-large',
    'truncated',
    'unsupported',
  ]);
});
