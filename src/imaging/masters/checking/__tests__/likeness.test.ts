import { createCamera } from '@testing/calibration-sets';

import { inspectFrame } from '@/fits/frame';
import { i18n } from '@/i18n';
import { sayPhrase } from '@/i18n/phrase';
import { createJob } from '@/imaging/job';
import {
  judgeLikeness,
  warnOfMasterType,
} from '@/imaging/masters/checking/likeness';

const camera = createCamera({ pattern: 'RGGB' });
const untyped = { cards: { IMAGETYP: null } };
const scaled = (by) => ({
  ...untyped,
  bitpix: -32,
  alter: (value) => value / by,
});

test.each([
  ['bias', 'bias', untyped, null],
  ['dark', 'dark', scaled(65535), null],
  ['dark', 'dark', { ...untyped, biasLevel: 2048 }, null],
  ['bias', 'dark', { cards: { IMAGETYP: null, EXPTIME: null } }, null],
  ['flat', 'flat', scaled(24000), null],
  ['flat', 'flat', { ...scaled(65535), level: 1500 }, null],
  ['dark', 'bias', {}, 'The header says dark, not bias'],
  ['light', 'flat', {}, 'The header says light, not flat'],
  ['dark', 'bias', untyped, 'This looks like a dark, not a bias'],
  ['bias', 'dark', untyped, 'This looks like a bias, not a dark'],
  ['dark', 'flat', scaled(65535), 'This looks like a dark, not a flat'],
  ['flat', 'dark', scaled(24000), 'This looks like a flat, not a dark'],
  [
    'light',
    'dark',
    { cards: { IMAGETYP: 'Dark' } },
    'This looks like a light, not a dark',
  ],
])('a %s taken as a %s (%#)', async (shot, chosen, options, expected) => {
  const frame = await inspectFrame(camera[shot](options));
  const warning = warnOfMasterType(
    chosen,
    await judgeLikeness(frame, createJob()),
  );
  expect(warning && sayPhrase(i18n.t, warning)).toBe(expected);
});
