import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { answerNext, putFrame, putMaster, putProject } from '@testing/projects';
import { freshInstall } from '@testing/render-app';

import { masterRecords } from '@/stores/masters.store';
import { useNotice } from '@/stores/notice.store';
import { projectRecords } from '@/stores/projects.store';
import { flushRecords } from '@/stores/record-storage';

import { launch } from '../launch';
import { addLights, includeLights, removeLight } from '../lights';
import { removeMaster } from '../masters';
import { checkProjectFiles, regainFile } from '../project-access';
import { setupOf } from '../project-setup';
import { addProject } from '../projects';
import { chooseForSlot } from '../slots';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const setup = (id) => setupOf(projectRecords.find(id));
const darkOf = (id) => setup(id).slots.dark.filled?.master.name;
const lightsOf = (id) =>
  setup(id).lights.map(({ file, included }) => [file.displayName, included]);

beforeEach(async () => {
  await freshInstall();
  await launch();
});

describe('a slot', () => {
  test('is filled by a full match only, also one that comes later', async () => {
    const id = await putProject();
    await putMaster('dark', 'other.fits', { GAIN: 0 });
    await putMaster('dark', 'silent.fits', { GAIN: '' });
    expect(darkOf(id)).toBeUndefined();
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

  test('becomes None when its master is removed, even if another matches', async () => {
    const id = await putProject();
    await putMaster('dark', 'spare.fits');
    const used = await putMaster('dark', 'used.fits', { NCOMBINE: 30 });
    const asked = answerNext('yes');
    await removeMaster(masterRecords.find(used));
    expect(say((await asked).message)).toContain('M 27');
    expect(darkOf(id)).toBeUndefined();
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
    includeLights(id, false, setup(id).stale[0].id);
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

test('files that have come back need no picker', async () => {
  const id = await putProject();
  const cards = ['light1.fits', 'light2.fits'].map((path) => files.file(path));
  cards.forEach((file) => (file.access = 'denied'));
  await checkProjectFiles(id);
  cards.forEach((file) => (file.access = 'ok'));
  await regainFile(id, setup(id).stale[0].id);
  expect(setup(id).blocker).toBeNull();
});
