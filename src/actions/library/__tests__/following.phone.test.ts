import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoryFits } from '@testing/frames';
import { Phone } from '@testing/phone/phone';
import { USER_ROOT } from '@testing/phone/system';
import { Platform } from 'react-native';

// Folders over the phone's real file service, across launches.

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const isIos = Platform.OS === 'ios';
const NIGHT = 'M 27 夜 100%';

let phone;
let app;
let shots = 0;

const frame = () =>
  memoryFits({ width: 40, height: 50 }, new Array(2000).fill(++shots)).bytes;
const shoot = (...paths) =>
  paths.forEach((path) => phone.put(`${NIGHT}/${path}`, frame()));

const relaunch = async () => {
  await app?.flushRecords();
  phone.relaunch();
  await require('@/actions/launch').launch();
  app = {
    ...require('../arrivals'),
    ...require('../folders'),
    ...require('../library'),
    ...require('../removing'),
    ...require('@/stores/files.store'),
    ...require('@/stores/folders.store'),
    ...require('@/stores/library-order'),
    ...require('@/stores/library.store'),
    ...require('@/stores/notice.store'),
    ...require('@/stores/record-storage'),
  };
};
const open = (path = NIGHT) => {
  phone.queueFolderPick(path);
  return app.openFolder();
};
const look = async () => {
  for (const { id } of app.folderRecords.all()) await app.lookInto(id);
};
/** By heading. */
const shown = () =>
  Object.fromEntries(
    app
      .sectionsOf('name')
      .map(({ folderId, files }) => [
        app.folderRecords.find(folderId)?.name ?? 'single',
        files.map(({ displayName }) => displayName).join(' '),
      ]),
  );
const row = (name) =>
  app.fileRecords.all().find(({ displayName }) => displayName === name);
const problems = () =>
  app.useLibrary.getState().problems.map(({ phrase }) => phrase.values.name);
const lastLook = () => app.lastLookAt(app.folderRecords.all()[0].id);

beforeEach(async () => {
  await app?.flushRecords();
  await AsyncStorage.clear();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  phone = new Phone();
  await relaunch();
});

afterEach(() => {
  expect(phone.system.openHandles).toBe(0);
  expect(phone.system.scopes).toEqual([]);
});

test('a folder that was empty keeps its access, and a look lists it once and opens only what is new', async () => {
  phone.system.directories.add(`${USER_ROOT}${NIGHT}/`);
  await open();
  await relaunch();
  await relaunch();
  expect(shown()).toEqual({ [NIGHT]: '' });
  shoot('1.fits', '2.fits');
  await look();
  await relaunch();

  shoot('3.fits');
  phone.system.opens.clear();
  phone.system.listings = 0;
  await look();
  await look();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits 3.fits' });
  expect(phone.system.listings).toBe(2);
  expect([...phone.system.opens]).toEqual([
    [phone.stored(`${NIGHT}/3.fits`), 1],
  ]);
});

test('a file that is being written waits with no error, and is opened only when it could be whole', async () => {
  shoot('lights/1.fits');
  const whole = frame();
  const writeUpTo = async (size) => {
    phone.put(`${NIGHT}/lights/2.fits`, whole.slice(0, size));
    phone.system.opens.clear();
    await look();
    return phone.system.opens.size;
  };
  await writeUpTo(0);
  await open();

  // The header ends at 2880, and 2000 pixels of two bytes follow.
  const opened = [];
  for (const size of [0, 5, 200, 3000, 6000, 6879])
    opened.push(await writeUpTo(size));
  for (let n = 0; n < app.PATIENT_LOOKS; n++) await look();
  expect(opened).toEqual([0, 1, 1, 1, 0, 0]);
  expect(lastLook().waiting).toMatchObject([{ path: 'lights/2.fits' }]);
  expect([shown(), problems()]).toEqual([{ [NIGHT]: '1.fits' }, []]);

  await writeUpTo(6880);
  expect([shown(), problems(), lastLook().waiting]).toEqual([
    { [NIGHT]: '1.fits 2.fits' },
    [],
    [],
  ]);
});

test('a copy that has its size before its header comes in, and a file that stays no frame is named once', async () => {
  shoot('1.fits');
  await open();
  phone.put(`${NIGHT}/2.fits`, new Uint8Array(8640));
  phone.put(`${NIGHT}/notes.fits`, new Uint8Array(8640));
  await look();
  shoot('2.fits');
  for (let n = 2; n < 20; n++) await look();
  expect([shown(), problems()]).toEqual([{ [NIGHT]: '1.fits 2.fits' }, []]);
  await look();
  await look();
  expect(problems()).toEqual(['notes.fits']);

  await relaunch();
  phone.system.opens.clear();
  await look();
  expect(phone.system.opens.size).toBe(0);
});

test('a removed row stays away, until its folder is opened again or its name is used anew', async () => {
  shoot('a/1.fits', 'a/2.fits', 'a/3.fits', 'a/4.fits');
  await open();
  ['1.fits', '2.fits', '3.fits'].forEach((name) => app.removeRow(row(name)));
  app.useNotice.getState().notice.undo();
  await relaunch();
  await look();
  expect(shown()).toEqual({ [NIGHT]: '3.fits 4.fits' });

  phone.remove(`${NIGHT}/a/2.fits`);
  await look();
  shoot('a/2.fits');
  await look();
  expect(shown()).toEqual({ [NIGHT]: '2.fits 3.fits 4.fits' });
  await open();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits 3.fits 4.fits' });
});

test('a removed folder brings no frames, can be put back, and gives up its access at the next launch', async () => {
  shoot('1.fits');
  await open();
  const remove = () => app.removeFolder(app.folderRecords.all()[0]);
  remove();
  shoot('2.fits');
  await look();
  expect(shown()).toEqual({});
  app.useNotice.getState().notice.undo();
  await look();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits' });

  remove();
  await relaunch();
  expect([app.folderRecords.all(), phone.system.grants]).toEqual([[], []]);
});

test('a subfolder that is opened takes its frames, new ones too, and gives them back to the folder around it', async () => {
  shoot('darks/d.fits', 'lights/1.fits');
  await open();
  await open(`${NIGHT}/lights`);
  shoot('darks/e.fits', 'lights/2.fits');
  await look();
  expect(shown()).toEqual({
    [NIGHT]: 'd.fits e.fits',
    lights: '1.fits 2.fits',
  });

  await open();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits d.fits e.fits' });
});

test('frames that a project or a single pick has brought get their rows unopened', async () => {
  shoot('lights/1.fits');
  await open();
  shoot('lights/2.fits', 'lights/3.fits');
  phone.queueFolderPick(`${NIGHT}/lights`);
  await require('@/actions/files/sources').chooseFrames('folder', 'light');
  phone.queuePick(`${NIGHT}/lights/3.fits`);
  await app.openFromPicker();
  expect(shown()).toEqual({ [NIGHT]: '1.fits', single: '3.fits' });

  phone.system.opens.clear();
  await look();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits 3.fits' });
  expect(phone.system.opens.size).toBe(0);
});

test('a moved folder is followed on iOS, and on Android once it is relinked', async () => {
  shoot('lights/1.fits');
  await open();
  phone.moveFolder(NIGHT, 'archive/M 27');
  phone.put('archive/M 27/lights/2.fits', frame());
  await look();
  if (!isIos) {
    expect(lastLook().failure).toEqual({ key: 'library.folder.lost' });
    phone.queueFolderPick('archive/M 27');
    await app.relinkRecentsInFolder();
  }
  await relaunch();
  await look();
  expect(shown()).toEqual({ 'M 27': '1.fits 2.fits' });
  expect(lastLook().failure).toBeNull();
});

test('relinking a frame that was moved out leaves its folder where it is', async () => {
  shoot('1.fits', '2.fits');
  await open();
  phone.move(`${NIGHT}/2.fits`, 'rejects/2.fits');
  phone.queueFolderPick('rejects');
  await app.relinkRecentsInFolder();
  shoot('3.fits');
  await look();
  expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits 3.fits' });
});

test.each([1, 2])(
  'rows of format %d stand under the folder that they were picked with, which is followed',
  async (version) => {
    shoot('lights/1.fits');
    phone.put('alone.fits', frame());
    await open();
    phone.queuePick('alone.fits');
    await app.openFromPicker();
    const rows = app.fileRecords.all().map(({ folderId, folder, ...rest }) => [
      `file:${rest.id}`,
      JSON.stringify({
        version,
        record: version === 1 ? rest : { ...rest, folder },
      }),
    ]);
    await app.flushRecords();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(rows);

    await relaunch();
    expect(shown()).toEqual({ [NIGHT]: '1.fits', single: 'alone.fits' });
    shoot('lights/2.fits');
    await relaunch();
    await look();
    expect(shown()).toEqual({ [NIGHT]: '1.fits 2.fits', single: 'alone.fits' });
  },
);

test('a new frame takes the pattern that was set for its camera', async () => {
  shoot('1.fits');
  await open();
  app.fileRecords.patch(row('1.fits').id, { patternByHand: 'GRBG' });
  shoot('2.fits');
  const other = memoryFits({ width: 50, height: 40 }, Array(2000).fill(7));
  phone.put(`${NIGHT}/other.fits`, other.bytes);
  await look();
  expect(row('2.fits').patternByHand).toBe('GRBG');
  expect(row('other.fits').patternByHand).toBeNull();
});
