import { gzipSync } from 'node:zlib';

import { freshInstall } from '@testing/fresh-install';
import { axisLines, headerUnit } from '@testing/header-text';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { putFrame } from '@testing/projects';

import { chooseFolder } from '@/actions/build-all/choose-folder';
import { launch } from '@/actions/launch';
import { openFolder } from '@/actions/library/folders';
import { openLocations } from '@/actions/library/library';
import { addFrames } from '@/actions/master-builder/frames';
import { addLights } from '@/actions/project/lights';
import { addProject } from '@/actions/project/project';
import { BUILD_ALL, usePlan } from '@/stores/build-all.store';
import { jobOf, useJobs } from '@/stores/jobs.store';
import { useLibrary } from '@/stores/library.store';
import { useBuilder } from '@/stores/master-builder.store';

import { countRefused, explainRefusals } from '../refusals';
import { chooseFrames } from '../sources';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const COMPRESSED = 'Unsupported FITS (compressed)';
const PRIMARY = headerUnit(['SIMPLE  = T', ...axisLines(8, [])]);
const TILED = Buffer.concat([
  PRIMARY,
  headerUnit(["XTENSION= 'BINTABLE'", ...axisLines(8, [8, 2]), 'ZIMAGE  = T']),
  new Uint8Array(2880),
]);
const KINDS = {
  'a.fits.fz': TILED,
  'b.FIT.GZ': gzipSync(PRIMARY),
  'c.fts.bz2': Buffer.from('BZh91AY&SY'),
  'd.fits.zip': Buffer.from('PK\x03\x04......'),
  'e.fz': TILED,
  'f-half-written.fits.fz': PRIMARY,
};

const libraryProblems = () =>
  useLibrary.getState().problems.map(({ phrase }) => phrase);

beforeEach(async () => {
  await freshInstall();
  await launch();
  for (const [name, bytes] of Object.entries(KINDS))
    files.put(`night/${name}`, bytes);
  files.put('night/logs.tar.gz', gzipSync('no frame'));
  files.put('night/._a.fits.fz', TILED);
});

test.each(Object.keys(KINDS))(
  '%s, handed over alone, says why',
  async (name) => {
    await openLocations(await files.receive(files.handOver(`night/${name}`)));
    expect(libraryProblems().map(say)).toEqual([`${name}: ${COMPRESSED}`]);
  },
);

test.each([
  ['the Library', () => openFolder().then(libraryProblems)],
  ['a project', () => addLights(addProject('M 31'), 'folder')],
  [
    'the builder',
    async () => {
      await addFrames('folder');
      return useBuilder.getState().frames.map(({ name, candidate }) => ({
        key: 'faults.inFile',
        values: { name, ...candidate },
      }));
    },
  ],
  [
    'Build all',
    async () => {
      await chooseFolder();
      while (jobOf(BUILD_ALL)) await new Promise((next) => setTimeout(next, 5));
      return usePlan.getState().refusals;
    },
  ],
])('a folder of them is one line in %s', async (_where, add) => {
  files.queueFolderPick('night');
  expect((await add()).map(say)).toEqual([
    `a.fits.fz: ${COMPRESSED}, as are 5 more files`,
  ]);
  expect(useJobs.getState().failures).toEqual({});
});

test('the frames beside them open, as does one that only its name calls compressed', async () => {
  putFrame('night/unpacked.fits.gz');
  putFrame('night/plain.fits', { level: 7 });
  files.put('night/0.fits', Buffer.from('some text'));
  files.queueFolderPick('night');
  const { records, refused } = await chooseFrames('folder', null);
  expect(records).toHaveLength(2);
  const explanations = explainRefusals(refused);
  expect(explanations.map(say)[1]).toBe('0.fits: Not a FITS file');
  expect([explanations.length, countRefused(explanations)]).toEqual([2, 7]);
});
