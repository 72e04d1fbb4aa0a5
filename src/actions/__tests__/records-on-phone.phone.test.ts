import AsyncStorage from '@react-native-async-storage/async-storage';
import { pickNew } from '@testing/file-contract';
import { memoryFits } from '@testing/frames';
import { Phone } from '@testing/phone/phone';
import { Platform } from 'react-native';

import { createJob } from '@/imaging/job';

// The actions and records over the phone's real file service, across launches.

const { bytes } = memoryFits({ width: 2, height: 1 }, [1, 2]);
const isIos = Platform.OS === 'ios';

const launchOn = async (phone: Phone) => {
  await require('@/stores/record-storage').flushRecords();
  phone.relaunch();
  await require('../launch').launch();
  const { fileRecords } = require('@/stores/files.store');
  return {
    ...require('../files/files'),
    ...require('../files/outputs'),
    fileRecords,
    list: (id, listed = true) =>
      fileRecords.patch(id, {
        lastOpenedAt: listed ? new Date().toISOString() : null,
      }),
  };
};

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
});

test('a saved output opens after a relaunch, and its removal leaves the saved file', async () => {
  const phone = new Phone();
  let app = await launchOn(phone);
  const { id } = (
    await app.writeOutput('stack', 'temporary', createJob(), (sink) =>
      sink.write(0, bytes),
    )
  ).record;
  app.list(id);
  phone.queueSave('M31.fits');
  expect(await app.saveOutput(id)).toBe(true);

  phone.clearTemporary();
  app = await launchOn(phone);
  expect(await app.checkAccess(id)).toBeNull();
  expect(phone.ownFileCount()).toBe(isIos ? 1 : 0);

  app.list(id, false);
  await launchOn(phone);
  expect(phone.ownFileCount()).toBe(0);
  expect(phone.system.grants).toEqual([]);
  expect(phone.read('M31.fits')).toEqual(bytes);
});

test('a moved file is followed on iOS and needs a relink on Android', async () => {
  const phone = new Phone();
  let app = await launchOn(phone);
  const { id } = await app.registerFile(await pickNew(phone, 'a.fits', bytes));
  app.list(id);
  phone.move('a.fits', 'sorted/b.fits');
  await app.checkAccess(id);

  app = await launchOn(phone);
  expect(app.fileRecords.find(id)).toMatchObject(
    isIos
      ? {
          accessState: 'ok',
          displayName: 'b.fits',
          uri: expect.stringContaining('sorted/b.fits'),
        }
      : { accessState: 'stale' },
  );
});

test('a pick that Android will forget is added only with consent', async () => {
  const phone = new Phone({ apiLevel: 29 });
  await launchOn(phone);
  const { pickFrames } = require('../files/sources');
  const { useQuestion } = require('@/stores/question.store');
  const pick = async (count, answer) => {
    const names = Array.from({ length: count }, (_, i) => `${count}/${i}.fits`);
    names.forEach((name) => phone.put(name, bytes));
    phone.queuePick(...names);
    const stop = useQuestion.subscribe(({ question }) =>
      question?.answer(answer),
    );
    return (await pickFrames().finally(stop)).length;
  };

  expect(await pick(20, null)).toBe(20);
  expect(await pick(130, null)).toBe(isIos ? 130 : 0);
  expect(await pick(131, 'yes')).toBe(131);
});
