import { freshInstall } from '@testing/fresh-install';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { answerNext, putFrame, putMaster, putProject } from '@testing/projects';

import { launch } from '@/actions/launch';
import { removeMaster } from '@/actions/masters/remove';
import { createJob } from '@/imaging/job';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { useNotice } from '@/stores/notice.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords } from '@/stores/record-storage';

import { checkProjectFiles, regainFile } from '../access';
import { planGroups } from '../calibration';
import {
  addLights,
  includeLight,
  includeSubject,
  removeLight,
} from '../lights';
import {
  addProject,
  createProject,
  editProject,
  renameProject,
} from '../project';
import { setupOf } from '../setup';
import { chooseForSlot, stateFlatHoldsBias } from '../slots';
import { startStack } from '../stacking';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const setup = (id) => setupOf(projectRecords.find(id));
const darkOf = (id) => setup(id).slots.dark.taken[0]?.name;
const lightsOf = (id) =>
  setup(id).lights.map(({ file, included }) => [file.displayName, included]);

beforeEach(async () => {
  await freshInstall();
  await launch();
});

describe('a slot', () => {
  test('takes the nearest master that its headers leave, also one that comes later', async () => {
    const id = await putProject();
    await putMaster('dark', 'other.fits', { GAIN: 0 });
    expect(darkOf(id)).toBeUndefined();
    await putMaster('dark', 'long.fits', { EXPTIME: 90 });
    expect(darkOf(id)).toBe('long');
    await putMaster('dark', 'silent.fits', { GAIN: '' });
    expect(darkOf(id)).toBe('silent');
    await putMaster('dark', 'right.fits');
    expect(darkOf(id)).toBe('right');
    expect(darkOf(addProject('No lights'))).toBeUndefined();
  });

  test('keeps the user’s choice, None included, until it is handed back', async () => {
    const [chosen, none] = [await putProject(), await putProject()];
    chooseForSlot(
      chosen,
      'dark',
      await putMaster('dark', 'other.fits', { GAIN: 0 }),
    );
    chooseForSlot(none, 'dark', null);
    await putMaster('dark', 'right.fits');
    await flushRecords();
    await launch();
    expect([darkOf(chosen), darkOf(none)]).toEqual(['other', undefined]);
    chooseForSlot(none, 'dark', undefined);
    expect(darkOf(none)).toBe('right');
  });

  test('does not fill itself for lights that are already calibrated', async () => {
    await putMaster('dark', 'right.fits');
    expect(
      darkOf(await putProject('Done', 2, { CALSTAT: 'BDF' })),
    ).toBeUndefined();
  });

  test('on Automatic takes the next best when its master is removed', async () => {
    const id = await putProject();
    await putMaster('dark', 'spare.fits');
    const used = await putMaster('dark', 'used.fits', { NCOMBINE: 30 });
    void answerNext('yes');
    await removeMaster(masterRecords.find(used));
    expect(darkOf(id)).toBe('spare');
  });

  test('becomes None when its chosen master is removed, even if another matches', async () => {
    const id = await putProject();
    await putMaster('dark', 'spare.fits');
    const used = await putMaster('dark', 'used.fits', { NCOMBINE: 30 });
    chooseForSlot(id, 'dark', used);
    const asked = answerNext('yes');
    await removeMaster(masterRecords.find(used));
    expect(say((await asked).message)).toContain('M 27');
    expect(darkOf(id)).toBeUndefined();
    expect(setup(id).slots.dark.removed).toBe('used');
    chooseForSlot(id, 'dark', null);
    expect(setup(id).slots.dark.removed).toBeNull();
  });

  test('takes the master that is built to replace a removed one', async () => {
    const id = await putProject();
    void answerNext('yes');
    await removeMaster(
      masterRecords.find(await putMaster('dark', 'spoiled.fits')),
    );
    await putMaster('dark', 'reshot.fits');
    expect(darkOf(id)).toBe('reshot');
  });
});

describe('lights', () => {
  const putNight = () => [
    putFrame('night/a.fits', { IMAGETYP: 'Light' }),
    putFrame('night/b.fits'),
    putFrame('night/dark.fits', { IMAGETYP: 'Dark' }),
    putFrame('night/stack.fits', { IMAGETYP: 'Light', NCOMBINE: 9 }),
    files.put('night/notes.fits', new TextEncoder().encode('clear skies')),
  ];

  test('from a folder leave out its calibration frames and earlier stacks', async () => {
    const id = addProject('M 27');
    putNight();
    files.queueFolderPick('night');
    expect((await addLights(id, 'folder')).map(say)).toEqual([
      'notes.fits: Not a FITS file',
    ]);
    expect(lightsOf(id)).toEqual([
      ['a.fits', true],
      ['b.fits', true],
    ]);
    expect(say(useNotice.getState().notice.phrase)).toBe(
      '2 calibration frames or stacks left out',
    );
  });

  test('from a folder of several filters are ticked for one of them', async () => {
    const id = addProject('M 27');
    ['R', 'G', 'G'].forEach((FILTER, n) =>
      putFrame(`night/${n}.fits`, { FILTER }),
    );
    files.queueFolderPick('night');
    await addLights(id, 'folder');
    expect(lightsOf(id).map(([, included]) => included)).toEqual([
      false,
      true,
      true,
    ]);
    expect(say(useNotice.getState().notice.phrase)).toBe(
      'Only the lights through filter G are ticked',
    );
  });

  test('change filter in one step, which spares those unticked by hand', async () => {
    const id = addProject('M 27');
    ['R', 'R', 'R', 'r', 'r'].forEach((FILTER, n) =>
      putFrame(`night/${n}.fits`, { FILTER }),
    );
    files.queueFolderPick('night');
    await addLights(id, 'folder');
    const ticks = () => lightsOf(id).map(([, included]) => Number(included));
    includeLight(id, setup(id).lights[1].file.id, false);
    includeSubject(id, { filter: 'r' });
    expect(ticks()).toEqual([0, 0, 0, 1, 1]);
    includeSubject(id, { filter: 'R' });
    expect(ticks()).toEqual([1, 0, 1, 0, 0]);
  });

  test('are planned for with the mosaic that another of them states', async () => {
    const id = await putProject();
    files.queuePick(putFrame('colour.fits', { level: 900, BAYERPAT: 'RGGB' }));
    await addLights(id, 'files');
    expect(setup(id).usable[0]).toMatchObject({
      displayName: 'light1.fits',
      patternByHand: 'RGGB',
    });
  });

  test('picked by hand are all listed, once, with the doubtful unticked', async () => {
    const id = addProject('M 27');
    const night = putNight();
    for (const picked of [night.slice(0, 1), night]) {
      files.queuePick(...picked);
      await addLights(id, 'files');
    }
    expect(lightsOf(id)).toEqual([
      ['a.fits', true],
      ['b.fits', true],
      ['dark.fits', false],
      ['stack.fits', false],
    ]);
  });

  test('return to their place when a removal is undone', async () => {
    const id = await putProject();
    const before = lightsOf(id);
    removeLight(id, setup(id).lights[1].file);
    expect(lightsOf(id)).toEqual([before[0], before[2]]);
    useNotice.getState().notice.undo();
    expect(lightsOf(id)).toEqual(before);
  });

  test('that are lost or of another size never block once unticked', async () => {
    const id = await putProject();
    files.queuePick(putFrame('narrow.fits', { width: 8 }));
    await addLights(id, 'files');
    files.remove('light1.fits');
    await checkProjectFiles(id);
    expect(say(setup(id).blocker)).toBe(
      'light1.fits: File no longer accessible – relink',
    );
    includeLight(id, setup(id).stale[0].id, false);
    expect(setup(id).blocker).toBeNull();
  });
});

test('a lost master blocks Start rather than dropping out of its slot', async () => {
  const id = await putProject();
  await putMaster('dark', 'dark.fits');
  files.deny('dark.fits');
  await checkProjectFiles(id);
  expect(say(setup(id).blocker)).toMatch(/^dark\.fits: /);
});

describe('a lost bias', () => {
  const blockerWith = async (dark, prepare?) => {
    const id = await putProject();
    await putMaster('bias', 'bias.fits', { level: 500 });
    chooseForSlot(
      id,
      'dark',
      await putMaster('dark', 'dark.fits', { level: 510, ...dark }),
    );
    await prepare?.(id);
    files.remove('bias.fits');
    await checkProjectFiles(id);
    const { blocker, masters } = setup(id);
    return blocker ? say(blocker) : masters.map(({ type }) => type);
  };
  const plan = (id) => planGroups(setup(id), createJob());

  test('does not block Start beside a dark that fits', async () =>
    expect(await blockerWith({}, plan)).toEqual(['dark']));

  test.each([
    ['a dark whose card says that it holds none', { CALSTAT: 'B' }, undefined],
    ['a dark that was found to hold none', { level: 10 }, plan],
    ['a dark that has to be scaled', { EXPTIME: 120 }, undefined],
    [
      'a flat that holds its own',
      {},
      async () =>
        stateFlatHoldsBias(await putMaster('flat', 'flat.fits'), true),
    ],
  ])('blocks it beside %s', async (_, dark, prepare) =>
    expect(await blockerWith(dark, prepare)).toMatch(/^bias\.fits: /),
  );
});

test('a finished project stays done until something changes', async () => {
  const id = await putProject();
  const dark = await putMaster('dark', 'dark.fits');
  await startStack(id);
  editProject(id, ({ combine }) => ({ combine }));
  chooseForSlot(id, 'dark', dark);
  expect(projectRecords.find(id).status).toBe('done');
  chooseForSlot(id, 'dark', null);
  expect(projectRecords.find(id).status).toBe('draft');
});

test('the suggested name is one that no project has', async () => {
  addProject('Stack');
  addProject('Stack (2)');
  const asked = answerNext(null);
  await createProject('Stack');
  expect((await asked).initial).toBe('Stack (3)');
});

test('a new name reaches the unsaved result', async () => {
  const id = await putProject();
  await startStack(id);
  void answerNext('Dumbbell');
  await renameProject(projectRecords.find(id));
  expect(
    fileRecords.find(projectRecords.find(id).result.fileRefId).displayName,
  ).toBe('Dumbbell.fits');
});

test('files that have come back need no picker', async () => {
  const id = await putProject();
  const cards = ['light1.fits', 'light2.fits'].map((path) => files.file(path));
  cards.forEach((file) => (file.access = 'denied'));
  await checkProjectFiles(id);
  cards.forEach((file) => (file.access = 'ok'));
  await regainFile(id, setup(id).stale[0].id);
  expect(setup(id).blocker).toBeNull();
});
