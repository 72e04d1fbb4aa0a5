import { freshInstall } from '@testing/fresh-install';
import { capStore, storedBytes, uncapStore } from '@testing/full-store';
import { files } from '@testing/memory-files';
import { answerNext, putFrame } from '@testing/projects';

import { launch } from '@/actions/launch';
import { openFolder } from '@/actions/library/folders';
import { removeAllRows, removeRow } from '@/actions/library/removing';
import { makeSampleNight } from '@/actions/library/samples';
import { addLights } from '@/actions/project/lights';
import { addProject } from '@/actions/project/project';
import { setupOf } from '@/actions/project/setup';
import { fileRecords } from '@/stores/files.store';
import { judgingRecords } from '@/stores/judging.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords, useStorageHealth } from '@/stores/record-storage';
import { amendView, viewRecords } from '@/stores/viewer.store';

import { registerFiles } from '../files';
import { forgetFiles } from '../housekeeping';
import { setRejected } from '../rejecting';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
}));

const JUDGED = [true, 'BGGR', 2.5];
const UNTOUCHED = [false, null, undefined];

const named = (path) => fileRecords.all().find(({ uri }) => uri.endsWith(path));
const judge = ({ id }) => {
  setRejected(id, true);
  fileRecords.patch(id, { patternByHand: 'BGGR' });
  amendView(id, { gamma: 2.5, isAuto: false });
};
const judgingOf = (path) => {
  const { id, rejected, patternByHand } = named(path);
  return [rejected, patternByHand, viewRecords.find(id)?.gamma];
};
const open = (folder) => {
  files.queueFolderPick(folder);
  return openFolder();
};
const restart = async () => {
  await flushRecords();
  files.relaunch();
  await launch();
};
const removeAll = () => Promise.all([answerNext('yes'), removeAllRows()]);

beforeEach(async () => {
  uncapStore();
  await freshInstall();
  await launch();
  [1, 2, 3].forEach((n) => putFrame(`night/${n}.fits`, { level: 1000 + n }));
  await open('night');
  judge(named('night/2.fits'));
});

test.each([
  ['its row', () => removeRow(named('night/2.fits'))],
  ['all rows', removeAll],
])(
  'a rejected frame comes unticked to a project after %s went and the app restarted',
  async (_what, remove) => {
    await remove();
    await restart();
    expect(named('night/2.fits')).toBeUndefined();
    await restart();

    const id = addProject('M 31');
    files.queueFolderPick('night');
    await addLights(id, 'folder');
    const { lights } = setupOf(projectRecords.find(id));
    expect(lights.map(({ included }) => included)).toEqual([true, false, true]);
    expect(judgingOf('night/2.fits')).toEqual(JUDGED);
  },
);

test('it comes back to the Library under a new name, and not to another frame in its place', async () => {
  await removeAll();
  await restart();
  files.move('night/2.fits', 'night/moved.fits');
  putFrame('night/2.fits', { level: 5 });
  await open('night');
  expect(['moved.fits', '2.fits'].map(judgingOf)).toEqual([JUDGED, UNTOUCHED]);
});

test('a rejection that was taken back stays so', async () => {
  setRejected(named('3.fits').id, true);
  await removeAll();
  await restart();
  await open('night');
  setRejected(named('3.fits').id, false);
  await removeAll();
  await restart();
  await open('night');
  expect(['2.fits', '3.fits'].map(judgingOf)).toEqual([JUDGED, UNTOUCHED]);
});

test('a copy neither erases the judging nor uses it up', async () => {
  files.put('copy/2.fits', files.file('night/2.fits').bytes);
  await open('copy');
  removeRow(named('night/2.fits'));
  await restart();
  await removeAll();
  await restart();
  await open('copy');
  await open('night');
  expect(judgingOf('night/2.fits')).toEqual(JUDGED);
});

test("nothing is kept of the app's own frames, or of frames that were not judged", async () => {
  await makeSampleNight('Sample');
  judge(fileRecords.all().find((file) => files.ownFolderOf(file)));
  await removeAll();
  await restart();
  expect([
    fileRecords.count(),
    files.ownFiles(),
    judgingRecords.count(),
  ]).toEqual([0, [], 1]);
});

test('past 20,000 frames the oldest judging goes, and they take under 15 MB', async () => {
  const third = 1 / 3;
  amendView(named('2.fits').id, {
    black: third,
    highlight: third,
    gamma: third,
    wbR: third,
    wbB: third,
  });
  await removeAll();
  await restart();
  const [model] = judgingRecords.all();
  judgingRecords.put(
    Array.from({ length: 19_999 }, (_, n) => ({
      ...model,
      id: `${n}`.padEnd(14, '-'),
      keptAt: new Date(n === 7 ? 0 : 1e12).toISOString(),
    })),
  );
  setRejected(
    (await registerFiles([putFrame('new.fits')])).records[0].id,
    true,
  );
  await forgetFiles();

  expect(judgingRecords.count()).toBe(20_000);
  expect(judgingRecords.find('7'.padEnd(14, '-'))).toBeUndefined();
  expect(storedBytes()).toBeLessThan(15e6);
});

test.each([
  ['keeps the judging if there is then room for it', JUDGED],
  ['comes first if there is not', UNTOUCHED],
])('freeing a full store %s', async (_what, expected) => {
  await flushRecords();
  const full = storedBytes();
  capStore(full);
  // A project that needs a little of what the rows take, or nearly all.
  const id = addProject('');
  const size = JSON.stringify(projectRecords.find(id)).length;
  const name = 'x'.repeat(expected === JUDGED ? 0 : full - size - 150);
  projectRecords.patch(id, { name });
  await flushRecords();
  expect(useStorageHealth.getState().saveFailed).toBe(true);

  await removeAll();
  await new Promise((resolve) => setTimeout(resolve));
  await flushRecords();
  expect(useStorageHealth.getState().saveFailed).toBe(false);
  uncapStore();
  await restart();
  await open('night');
  expect([projectRecords.count(), judgingOf('2.fits')]).toEqual([1, expected]);
});
