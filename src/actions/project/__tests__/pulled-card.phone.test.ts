import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoryFits } from '@testing/frames';
import { say } from '@testing/lights';
import { Phone } from '@testing/phone/phone';
import { Platform } from 'react-native';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const LIGHTS = [1, 2, 3].map((n) => [
  `card/light${n}.fits`,
  memoryFits(
    { width: 16, height: 12 },
    Array.from({ length: 192 }, (_, i) => 1000 + n + (i % 5)),
  ).bytes,
]);

const launch = async (phone) => {
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  phone.relaunch();
  await require('@/actions/launch').launch();
  return {
    ...require('../access'),
    ...require('../lights'),
    ...require('../project'),
    ...require('../stacking'),
    ...require('@/stores/jobs.store'),
    ...require('@/stores/project.store'),
    ...require('@/stores/record-storage'),
  };
};

test('a stack whose card is pulled names a lost file, and runs once the card is back', async () => {
  const phone = new Phone();
  const insertCard = () => LIGHTS.forEach((light) => phone.put(...light));
  insertCard();
  let app = await launch(phone);
  const id = app.addProject('M 27');
  phone.queueFolderPick('card');
  await app.addLights(id, 'folder');
  app.editProject(id, () => ({ alignment: 'none' }));

  const { system } = phone;
  const read = system.read.bind(system);
  let rowsWhenPulled;
  system.read = (...range) => {
    if (!rowsWhenPulled && app.jobOf(id)?.status.stage === 'combining') {
      rowsWhenPulled = Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__);
      for (const [path] of LIGHTS) {
        phone.stored(path).isUnplugged = true;
        phone.remove(path);
      }
    }
    return read(...range);
  };
  await app.startStack(id);
  // Android kills an app that has files open on the card, so nothing more is stored.
  if (Platform.OS === 'android') {
    await app.flushRecords();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(rowsWhenPulled);
    app = await launch(phone);
  }
  const { status, error } = app.projectRecords.find(id);
  expect(status).toBe('failed');
  expect(say(error)).toMatch(/light\d\.fits.*relink/);

  insertCard();
  await app.checkProjectFiles(id);
  await app.startStack(id);
  expect(app.projectRecords.find(id).result.stacked).toBe(3);
});
