import { readWhole } from '@testing/frames';
import { axisLines, headerUnit, typedFits } from '@testing/header-text';
import { MemoryFile } from '@testing/memory-file';

import { inspectFrame } from '../frame';

const hex = (digits) => Buffer.from(digits.replace(/ /g, ''), 'hex');
const file = (...parts) => new MemoryFile('typed.fits', Buffer.concat(parts));
const EMPTY_PRIMARY = headerUnit(['SIMPLE  = T', ...axisLines(8, [])]);
const extension = (type, ...lines) =>
  Buffer.concat([
    headerUnit([`XTENSION= '${type}'`, ...axisLines(8, [4, 2]), ...lines]),
    new Uint8Array(2880),
  ]);

test.each([
  [8, [], '00 ff', [0, 255]],
  [16, [], '8000 7fff', [-32768, 32767]],
  [16, ['BZERO   = 32768'], '8000 7fff', [0, 65535]],
  [16, ['BZERO   = 100', 'BSCALE  = 0.5'], '0003 fffe', [101.5, 99]],
  [16, ['BLANK   = -1'], 'ffff 0102', [NaN, 258]],
  [32, ['BZERO   = 2147483648'], '80000000 80010000', [0, 65536]],
  [-32, ['BLANK   = 1'], '3f800000 7fc00000', [1, NaN]],
  [-32, [], 'c0200000 7f800000', [-2.5, NaN]],
  [-64, [], '7e37e43c8800759c 3ff0000000000000', [NaN, 1]],
  [-64, [], '3fe0000000000000 c059000000000000', [0.5, -100]],
])(
  'BITPIX %i %j reads %s, with no final padding',
  async (bitpix, lines, digits, values) => {
    const { planes } = await readWhole(
      typedFits({ bitpix, lines, axes: [2, 1], data: hex(digits) }),
    );
    expect([...planes[0]]).toEqual(values);
  },
);

test('three planes are read apart, and trailing axes of 1 are dropped', async () => {
  const { info, planes } = await readWhole(
    typedFits({
      bitpix: 8,
      axes: [2, 1, 3, 1],
      data: hex('0102 0304 0506 ffff'),
    }),
  );
  expect(info).toMatchObject({
    width: 2,
    height: 1,
    channels: 3,
    colourFormat: 'rgb',
  });
  expect(planes.map((plane) => [...plane])).toEqual([
    [1, 2],
    [3, 4],
    [5, 6],
  ]);
});

test.each([
  ['an empty file', file(), 'not-fits', 'emptyFile'],
  [
    'a JPEG',
    file(hex('ffd8ffe0 0010 4a464946'), new Uint8Array(5000)),
    'not-fits',
    'not-fits',
  ],
  [
    'a gzipped file',
    file(hex('1f8b0800'), new Uint8Array(100)),
    'compressed',
    'compressed',
  ],
  [
    'tile compression',
    file(
      EMPTY_PRIMARY,
      extension('BINTABLE'),
      extension('BINTABLE', 'ZIMAGE  = T'),
    ),
    'compressed',
    'compressed',
  ],
  [
    'a table',
    file(EMPTY_PRIMARY, extension('BINTABLE')),
    'no-image',
    'tableOnly',
  ],
  [
    'an image extension',
    file(EMPTY_PRIMARY, extension('IMAGE')),
    'no-image',
    'extensionOnly',
  ],
  ['a bare header', file(EMPTY_PRIMARY), 'no-image', 'no-image'],
  [
    'no END',
    file(Buffer.from('SIMPLE  = T'.padEnd(5000))),
    'truncated',
    'noEnd',
  ],
  [
    'an endless header',
    file(Buffer.from('SIMPLE  = T'.padEnd(3e6))),
    'too-large',
    'longHeader',
  ],
  [
    'a missing pixel',
    typedFits({ data: new Uint8Array(7) }),
    'truncated',
    'truncated',
  ],
  ['BITPIX 64', typedFits({ bitpix: 64 }), 'unsupported', 'bitpix'],
  ['a cube', typedFits({ axes: [2, 2, 7] }), 'unsupported', 'cube'],
  ['a spectrum', typedFits({ axes: [9] }), 'unsupported', 'oneAxis'],
  ['a negative axis', typedFits({ axes: [2, -2] }), 'unsupported', 'badCard'],
  [
    'a fractional axis',
    typedFits({ axes: [2.5, 2] }),
    'unsupported',
    'badCard',
  ],
  [
    'too many pixels',
    typedFits({ axes: [20000, 20000] }),
    'too-large',
    'largeFrame',
  ],
  [
    'an absurd axis',
    typedFits({ axes: [777777701, 1] }),
    'too-large',
    'largeFrame',
  ],
  [
    'a scale past any float',
    typedFits({ lines: ['BSCALE  = 1E300'] }),
    'unsupported',
    'badCard',
  ],
  [
    'a zero point past any float',
    typedFits({ lines: ['BZERO   = -1E99'] }),
    'unsupported',
    'badCard',
  ],
])('refuses %s and closes it', async (_name, refused, code, label) => {
  await expect(inspectFrame(refused)).rejects.toMatchObject({
    code,
    phrase: { key: `faults.${label}` },
    fileName: 'typed.fits',
  });
  expect(refused.openCount).toBe(0);
});
