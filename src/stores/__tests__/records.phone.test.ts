import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoryFits } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { capStore, uncapStore } from '@testing/full-store';
import { files } from '@testing/memory-files';

import { registerFile } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { writeOutput } from '@/actions/files/outputs';
import { launch } from '@/actions/launch';
import { changeSettings } from '@/actions/settings';
import { createJob } from '@/imaging/job';

import { fileRecords } from '../files.store';
import { useBuilder } from '../master-builder.store';
import { flushRecords, useStorageHealth } from '../record-storage';
import { currentSettings } from '../settings.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const CARDS = {
  EXPTIME: 300,
  GAIN: 100,
  'CCD-TEMP': -10.203084036736,
  FILTER: 'L-eXtreme',
  INSTRUME: 'ZWO ASI2600MC Pro',
  'DATE-OBS': '2026-08-12T21:00:00.123456',
};
const { bytes } = memoryFits({ width: 2, height: 1 }, [1, 2], { cards: CARDS });

const addRecent = async (name) => {
  const { id } = await registerFile(files.put(name, bytes));
  fileRecords.patch(id, { lastOpenedAt: new Date().toISOString() });
  return id;
};
const relaunch = async () => {
  await flushRecords();
  files.relaunch();
  await launch();
  await flushRecords();
};

beforeEach(async () => {
  await freshInstall();
  await launch();
});

test.each([
  ['cut short', '{"version":1,"rec'],
  ['of the wrong shape', '{"version":1,"record":{"id":7}}'],
  ['from a later version', '{"version":3,"record":{}}'],
])('a record %s costs only itself, and stays as it is', async (_how, text) => {
  const id = await addRecent('a.fits');
  await writeOutput('master.fits', 'kept', createJob(), (sink) =>
    sink.write(0, bytes),
  );
  await flushRecords();
  const [kept] = (await AsyncStorage.getItem(`file:${id}`)).split('\n');
  await AsyncStorage.setItem(`file:${id}`, `${kept}\n${text}`);

  await relaunch();
  await addRecent('b.fits');
  fileRecords.patch(id, { patternByHand: 'mono' });
  await relaunch();
  expect(fileRecords.find(id).displayName).toBe('a.fits');
  expect(fileRecords.all()).toHaveLength(2);
  expect(useStorageHealth.getState().unreadable).toBe(1);
  expect((await AsyncStorage.getItem(`file:${id}`)).split('\n')[1]).toBe(text);
  expect(files.ownFiles('kept')).toHaveLength(1);
});

test('damaged settings are set aside before new ones are stored', async () => {
  await AsyncStorage.setItem('settings:app', '{oops');
  await relaunch();
  changeSettings({ defaultGamma: 2 });
  await relaunch();
  expect(currentSettings().defaultGamma).toBe(2);
  expect(await AsyncStorage.getItem('unreadable:settings:app')).toBe('{oops');
});

test('a failed write is reported, and made again', async () => {
  capStore(0);
  changeSettings({ defaultKappa: 3 });
  await flushRecords();
  expect(useStorageHealth.getState().saveFailed).toBe(true);
  uncapStore();
  await relaunch();
  expect(useStorageHealth.getState().saveFailed).toBe(false);
  expect(currentSettings().defaultKappa).toBe(3);
});

test("a frame in the builder's draft is not forgotten", async () => {
  const file = await registerFile(files.put('dark.fits', bytes));
  useBuilder.setState({ frames: [{ file }] });
  await forgetFiles([file.id]);
  useBuilder.setState({ frames: [] });
  expect(fileRecords.all()).toEqual([file]);
});

test('a cancel while an output is being closed leaves no file', async () => {
  const signal = { aborted: false };
  const writing = writeOutput(
    'a.fits',
    'temporary',
    createJob({ signal }),
    async (sink) => {
      await sink.write(0, bytes);
      signal.aborted = true;
    },
  );
  await expect(writing).rejects.toMatchObject({ code: 'cancelled' });
  expect([...files.ownFiles(), ...fileRecords.all()]).toEqual([]);
});

test('a launch sweeps up what nothing uses', async () => {
  await registerFile(files.put('unused.fits', bytes));
  await writeOutput('orphan.fits', 'temporary', createJob(), (sink) =>
    sink.write(0, bytes),
  );
  await relaunch();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(files.ownFiles()).toEqual([]);
  expect(files.userFiles()).toHaveLength(1);
});
