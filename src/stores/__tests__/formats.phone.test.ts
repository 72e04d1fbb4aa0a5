import AsyncStorage from '@react-native-async-storage/async-storage';
import { freshInstall } from '@testing/render-app';

import { launch } from '@/actions/launch';
import { i18n } from '@/i18n';
import { sayPhrase } from '@/i18n/phrase';

import { fileRecords } from '../files.store';
import { masterRecords } from '../masters.store';
import { projectRecords } from '../projects.store';
import { useStorageHealth } from '../record-storage';
import { settingsRecords } from '../settings.store';
import { viewRecords } from '../views.store';
// What users have stored. Never edit it: a new format gets a file of its own.
import format1 from './format-1.json';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const STORES = {
  file: fileRecords,
  view: viewRecords,
  master: masterRecords,
  project: projectRecords,
  settings: settingsRecords,
};

test('records of format 1 open whole', async () => {
  await freshInstall();
  await AsyncStorage.multiSet(
    Object.entries(format1).map(([key, row]) => [key, JSON.stringify(row)]),
  );
  await launch();

  expect(useStorageHealth.getState().unreadable).toBe(0);
  for (const [key, { record }] of Object.entries(format1)) {
    expect(STORES[key.split(':')[0]].find(record.id)).toMatchObject(record);
  }
  const say = (phrase) => sayPhrase(i18n.t, phrase);
  expect(say(projectRecords.find('failed000000').error)).toBe(
    'a.fits：文件不完整：缺少部分像素',
  );
  expect(
    say(projectRecords.find('6VVXmybu7ti2').result.skipped[0].reason),
  ).toContain('700×480');
});
