import { createCamera, times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { putFrame, putMaster, putProject } from '@testing/projects';

import { buildSets } from '@/actions/build-all/building';
import { chooseFolder } from '@/actions/build-all/choose-folder';
import { refreshPlan } from '@/actions/build-all/folder';
import { listSets } from '@/actions/build-all/sets';
import { measureAll } from '@/actions/figures/measuring';
import { launch } from '@/actions/launch';
import { buildDraft } from '@/actions/master-builder/draft';
import { addFrames, refreshDraft } from '@/actions/master-builder/frames';
import { checkProjectFiles } from '@/actions/project/access';
import { lightFilesOf, setupOf } from '@/actions/project/setup';
import { startStack } from '@/actions/project/stacking';
import { createJob } from '@/imaging/job';
import { BUILD_ALL } from '@/stores/build-all.store';
import { figuresOf } from '@/stores/figures.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf, useJobs } from '@/stores/jobs.store';
import { isTicked, useBuilder } from '@/stores/master-builder.store';
import { masterRecords } from '@/stores/masters.store';
import { useNotice } from '@/stores/notice.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords } from '@/stores/record-storage';

import { accessOf } from '../checks';
import {
  checkAccess,
  frameFileOf,
  registerFile,
  registerFiles,
} from '../files';
import { setRejected } from '../rejecting';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('@/services/memory.service', () => ({
  freeMemory: async () => ({ bytes: 1e9, estimated: false }),
}));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

/** One block of header, and 16 × 12 pixels of two bytes. */
const WHOLE = 2880 + 384;
const CUT_SHORT = 'The file is cut short: some of its pixels are missing';

/** The function returned makes the file whole again. */
const cut = (path, size = 3000) => {
  const { bytes } = files.file(path);
  files.put(path, bytes.slice(0, size));
  return () => files.put(path, bytes);
};
let notices;
useNotice.subscribe(({ notice }) => notice && notices.push(say(notice.phrase)));

beforeEach(async () => {
  await freshInstall();
  await launch();
  notices = [];
});

test.each([0, 5, 200, 2880, WHOLE - 1])(
  'a listed file cut to %i bytes says so, over a restart, until it is whole again',
  async (size) => {
    const { id } = await registerFile(putFrame('a.fits'));
    fileRecords.patch(id, { lastOpenedAt: new Date().toISOString() });
    setRejected(id, true);
    const record = () => fileRecords.find(id);
    await measureAll([record()], createJob());
    const figures = figuresOf(record());

    const mend = cut('a.fits', size);
    await checkAccess(id);
    await flushRecords();
    await launch();
    expect([accessOf(record()), figuresOf(record())]).toEqual([
      'short',
      undefined,
    ]);

    mend();
    await checkAccess(id);
    expect([accessOf(record()), record().rejected]).toEqual(['ok', true]);
    expect(figuresOf(record())).toMatchObject(figures);
  },
);

test('a file that lacks only its padding is whole, and a short one that goes needs a relink', async () => {
  const { id } = await registerFile(putFrame('a.fits'));
  const accessNow = () =>
    checkAccess(id).then(() => accessOf(fileRecords.find(id)));
  expect(files.file('a.fits').bytes).toHaveLength(2 * 2880);
  cut('a.fits', WHOLE);
  expect(await accessNow()).toBe('ok');
  cut('a.fits');
  expect(await accessNow()).toBe('short');
  files.remove('a.fits');
  expect(await accessNow()).toBe('stale');
});

test('the refusal of a file that is being written tells the size to wait for', async () => {
  const { bytes } = files.file(putFrame('a.fits'));
  const { refused } = await registerFiles([
    ...[0, 5, 200, 3000].map((size) =>
      files.put(`${size}.fits`, bytes.slice(0, size)),
    ),
    files.put('text.fits', new TextEncoder().encode('no')),
  ]);
  expect(refused.map(({ wholeAtBytes }) => wholeAtBytes)).toEqual([
    1,
    6,
    201,
    WHOLE,
    null,
  ]);
});

describe('a project', () => {
  let id;
  const project = () => projectRecords.find(id);
  const skipped = () =>
    project().result.skipped.map(({ name, reason }) => [name, say(reason)]);

  beforeEach(async () => {
    id = await putProject('M 27', 4);
    await putMaster('dark', 'dark.fits');
    await measureAll(lightFilesOf(project()), createJob());
  });

  test.each([
    ['before', () => checkProjectFiles(id)],
    ['only after', () => {}],
  ])(
    'leaves out by name the lights found short %s Start, and takes them again when whole',
    async (_when, check) => {
      const mends = [cut('light1.fits'), cut('light3.fits')];
      await check();
      await startStack(id);
      expect(project()).toMatchObject({
        status: 'done',
        result: { stacked: 2 },
      });
      expect(skipped()).toEqual([
        ['light1.fits', CUT_SHORT],
        ['light3.fits', CUT_SHORT],
      ]);
      // The second light, of 1001, is now the reference, and the dark is 100.
      const result = fileRecords.find(project().result.fileRefId);
      expect([...(await readWhole(frameFileOf(result))).planes[0]]).toEqual(
        Array(192).fill(901),
      );
      expect(files.ownFiles()).toHaveLength(1);

      mends.forEach((mend) => mend());
      await checkProjectFiles(id);
      expect(setupOf(project()).usable).toHaveLength(4);
    },
  );

  test.each([
    [['dark.fits'], 'dark.fits'],
    [['light1.fits', 'light2.fits', 'light4.fits'], 'light1.fits'],
  ])('cannot do without %j, and says why', async (paths, name) => {
    paths.forEach((path) => cut(path));
    await startStack(id);
    expect([project().result, files.ownFiles()]).toEqual([null, []]);
    expect(say(setupOf(project()).blocker)).toMatch(
      new RegExp(`${name}.*cut short`),
    );
  });
});

describe('a master', () => {
  const camera = createCamera({ width: 96, height: 64, hotPixels: 12 });
  beforeEach(() => {
    times(4, () => camera.bias()).forEach(({ bytes }, n) =>
      files.put(`night/${n}.fits`, bytes),
    );
    files.queueFolderPick('night');
  });
  const expectBuiltWithoutIt = () => {
    expect(useJobs.getState().failures).toEqual({});
    expect(masterRecords.all()).toMatchObject([{ sourceCount: 3 }]);
    expect(notices).toContain('1.fits is cut short, and was left out');
  };

  test('is built without a frame that was cut after its check', async () => {
    const ticks = () => useBuilder.getState().frames.map(isTicked);
    await addFrames('folder');
    const mend = cut('night/1.fits');
    await buildDraft();
    expectBuiltWithoutIt();
    await refreshDraft();
    expect(ticks()).toEqual([true, false, true, true]);

    mend();
    await refreshDraft();
    expect(ticks()).toEqual([true, true, true, true]);
  });

  test('of Build all is too', async () => {
    await chooseFolder();
    while (jobOf(BUILD_ALL)) await new Promise((next) => setTimeout(next, 5));
    const mend = cut('night/1.fits');
    await buildSets();
    expectBuiltWithoutIt();
    expect(listSets()).toMatchObject([{ kept: { length: 3 }, isBuilt: true }]);

    mend();
    await refreshPlan();
    expect(listSets()).toMatchObject([{ kept: { length: 4 } }]);
  });
});
