import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { freshInstall } from '@testing/render-app';

import { registerFile } from '@/actions/files';
import { forgetFiles } from '@/actions/housekeeping';
import { launch } from '@/actions/launch';
import { writeOutput } from '@/actions/outputs';
import { changeSettings } from '@/actions/settings';
import { createJob } from '@/imaging/job';

import { useBuilder } from '../builder.store';
import { fileRecords } from '../files.store';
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
  const { record } = await writeOutput(
    'master.fits',
    'kept',
    createJob(),
    (sink) => sink.write(0, bytes),
  );
  await flushRecords();
  await AsyncStorage.setItem(`file:${record.id}`, text);

  await relaunch();
  await addRecent('b.fits');
  await relaunch();
  expect(fileRecords.find(id).displayName).toBe('a.fits');
  expect(fileRecords.all()).toHaveLength(2);
  expect(useStorageHealth.getState().unreadable).toBe(1);
  expect(await AsyncStorage.getItem(`file:${record.id}`)).toBe(text);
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
  AsyncStorage.multiSet.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  const failures = [];
  const stop = useStorageHealth.subscribe(({ saveFailed }) =>
    failures.push(saveFailed),
  );
  changeSettings({ defaultKappa: 3 });
  await relaunch();
  stop();
  expect(failures.slice(0, 2)).toEqual([true, false]);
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

test("2,000 file records take under half of Android's 6 MB", async () => {
  const displayName =
    'Light_NGC7000_300.0s_Bin1_2600MC_gain100_20260812-210000_-10.0C_0001.fit';
  const tree =
    'content://com.android.externalstorage.documents/tree/1234-ABCD%3AAutorun%2FLight';
  const uri = `${tree}/document/1234-ABCD%3AAutorun%2FLight%2F${displayName}`;
  const model = fileRecords.find(await addRecent(displayName));
  fileRecords.put(
    ...Array.from({ length: 1999 }, (_, n) => ({
      ...model,
      id: `${n}`.padEnd(12, '-'),
      uri,
      bookmark: tree,
    })),
  );
  await relaunch();
  expect(fileRecords.all()).toHaveLength(2000);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(rows.flat().join(''))).toBeLessThan(3e6);
});
