import AsyncStorage from '@react-native-async-storage/async-storage';
import { snapshot } from '@testing/killed-app';
import { files } from '@testing/memory-files';
import { putFrame } from '@testing/projects';
import {
  freshInstall,
  press,
  renderApp,
  see,
  seePicture,
} from '@testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import { registerFile } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { writeOutput } from '@/actions/files/outputs';
import { setRejected } from '@/actions/files/rejecting';
import { launch } from '@/actions/launch';
import { openFolder } from '@/actions/library/folders';
import { openRecent } from '@/actions/library/library';
import { createJob } from '@/imaging/job';
import { rowStorage } from '@/services/rows.service';
import { fileRecords } from '@/stores/files.store';
import { useFrameList } from '@/stores/frame-list.store';
import { rowsNamed } from '@/stores/library.store';
import { untilLoaded, useIsLoading } from '@/stores/loading.store';
import { flushRecords, useStorageHealth } from '@/stores/record-storage';
import { amendView, viewOf } from '@/stores/viewer.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const TONIGHT = 310;
const EARLIER = 1700;
const ALL = TONIGHT + EARLIER + 1;
const { read } = rowStorage;

const idOf = (name) => rowsNamed(name)[0].id;
const shoot = (n) =>
  putFrame(`tonight/${n}.fits`, {
    IMAGETYP: 'Light',
    'DATE-OBS': new Date(Date.UTC(2026, 7, 12, 11, n)).toISOString(),
  });

let finishLoading;

/** Launches on a storage that hands over the season's files only at `finishLoading`. */
const launchSlowly = async () => {
  const held = new Promise((resolve) => {
    finishLoading = () => {
      resolve();
      return untilLoaded();
    };
  });
  rowStorage.read = async (prefix, onRow) => {
    if (prefix === 'file:') await held;
    return read(prefix, onRow);
  };
  files.relaunch();
  await renderApp();
  await screen.findByRole('button', { name: '1.fits' });
};

beforeEach(async () => {
  await freshInstall();
  await launch();
  for (let n = 1; n <= TONIGHT; n++) shoot(n);
  files.queueFolderPick('tonight');
  await openFolder();
  const [model] = rowsNamed('1.fits');
  const bytes = await (await files.open(model)).read(0, model.sizeBytes);
  const { record } = await writeOutput(
    'own.fits',
    'kept',
    createJob(),
    (sink) => sink.write(0, bytes),
  );
  const listed = { folderId: null, lastOpenedAt: '2026-01-01T00:00:00.000Z' };
  fileRecords.put(
    { ...record, ...listed },
    Array.from({ length: EARLIER }, (_, n) => {
      const id = `old${n}`;
      return {
        ...model,
        ...listed,
        id,
        uri: id,
        displayName: id,
        fingerprint: id,
      };
    }),
  );
  amendView(idOf('2.fits'), { gamma: 2 });
  amendView(idOf('305.fits'), { gamma: 3 });
  await renderApp();
  await see(/^310 lights/);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('first-screen')).toBeTruthy(),
  );
  screen.unmount();
});

afterEach(async () => {
  await finishLoading?.();
  rowStorage.read = read;
});

test('a row opens before the season is read, and the Viewer then gets its whole night without moving', async () => {
  await launchSlowly();
  await see('Loading…');
  await openRecent(idOf('299.fits'));
  await seePicture();
  expect(useFrameList.getState().list.fileIds).toHaveLength(299);

  await finishLoading();
  await see(/310/);
  await seePicture();
  expect(useFrameList.getState()).toMatchObject({
    list: { fileIds: { length: TONIGHT } },
    viewedId: idOf('299.fits'),
  });
});

test('what is done before the season is read outlives a kill, and costs no other record', async () => {
  await launchSlowly();
  setRejected(idOf('299.fits'), true);
  amendView(idOf('2.fits'), { zoom: 4 });
  amendView(idOf('3.fits'), { zoom: 5 });
  await flushRecords();
  const relaunch = await snapshot();
  await finishLoading();
  screen.unmount();

  let firstView;
  const stop = useIsLoading.subscribe(
    () => (firstView ??= viewOf(idOf('3.fits'))),
  );
  await relaunch();
  stop();
  expect(firstView.zoom).toBe(5);
  expect(fileRecords.count()).toBe(ALL);
  expect(rowsNamed('299.fits')[0].rejected).toBe(true);
  expect(viewOf(idOf('2.fits'))).toMatchObject({ gamma: 2, zoom: 4 });
  expect(viewOf(idOf('305.fits')).gamma).toBe(3);
});

test('a file whose record is unread gets no second one, and is not deleted', async () => {
  const [last] = rowsNamed('310.fits');
  await launchSlowly();
  const added = registerFile(last);
  const tidied = forgetFiles([]);
  await press('Masters', 'tab');
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(screen.queryByRole('button', { name: 'New master' })).toBeNull();

  await finishLoading();
  await tidied;
  expect((await added).id).toBe(last.id);
  await screen.findByRole('button', { name: 'New master' });
  expect(fileRecords.count()).toBe(ALL);
  expect(files.ownFiles('kept')).toHaveLength(1);
});

test.each([
  ['is damaged', '{"ids":['],
  ['names what has gone', '{"ids":["gone"],"keys":["file:gone"]}'],
])('a note of the first screen that %s costs nothing', async (_, text) => {
  await flushRecords();
  await AsyncStorage.setItem('first-screen', text);
  await launch();
  expect(fileRecords.count()).toBe(ALL);
  expect(useStorageHealth.getState().unreadable).toBe(0);
});
