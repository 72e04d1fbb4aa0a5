import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { freshInstall, renderApp } from '@testing/render-app';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { fileRecords } from '@/stores/files.store';

import { redirectSystemPath } from '../../../../app/+native-intent';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const { bytes } = memoryFits({ width: 2, height: 2 }, [1, 2, 3, 4]);

const follow = (path: string, initial = false) =>
  redirectSystemPath({ path, initial });

beforeEach(freshInstall);
afterEach(() => jest.restoreAllMocks());

test('a file that starts the app waits for the records, then opens in the Viewer', async () => {
  const navigate = jest.spyOn(router, 'navigate').mockImplementation();
  expect(follow(files.handOver(files.put('M42.fits', bytes)), true)).toBe('/');
  await renderApp();

  await screen.findByText('M42.fits');
  expect(navigate.mock.calls).toEqual([[`/viewer/${fileRecords.all()[0].id}`]]);
  expect(files.ownFiles()).toEqual([]);
});

(Platform.OS === 'android' ? test : test.skip)(
  'a file that starts the app opens even if the router has stopped waiting for it',
  async () => {
    const navigate = jest.spyOn(router, 'navigate').mockImplementation();
    const link = files.handOver(files.put('M42.fits', bytes));
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
    // The router falls back on the app's own root.
    follow('/', true);
    await renderApp();

    await screen.findByText('M42.fits');
    expect(navigate).toHaveBeenCalledTimes(1);
  },
);

test('several files bring up the Library, with the reason for each refusal', async () => {
  await renderApp('/settings');
  const link = files.handOver(
    files.put('a.fits', bytes),
    files.put('b.fits', bytes),
    files.put('photo.jpg', new Uint8Array(3000)),
  );
  expect(follow(link)).toBeNull();

  await screen.findByText('photo.jpg: Not a FITS file');
  expect(screen.getByText('a.fits')).toBeTruthy();
  expect(screen.getByText('b.fits')).toBeTruthy();
});

test('any other link changes nothing', async () => {
  await renderApp('/settings');
  const receive = jest.spyOn(files, 'receive');
  const navigate = jest.spyOn(router, 'navigate');
  expect(follow('fieldstack://viewer/1')).toBeNull();

  await waitFor(() => expect(receive).toHaveBeenCalled());
  await act(async () => {});
  expect(navigate).not.toHaveBeenCalled();
  expect(fileRecords.all()).toEqual([]);
});

test('several files close the screens over the Library', async () => {
  await renderApp('/builder');
  follow(
    files.handOver(files.put('a.fits', bytes), files.put('b.fits', bytes)),
  );

  await screen.findByRole('button', { name: 'b.fits' });
  expect(router.canDismiss()).toBe(false);
});

test('a question goes with the screen that asked it', async () => {
  await renderApp('/stacks');
  fireEvent.press(screen.getAllByRole('button', { name: 'New project' })[0]);
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  follow(files.handOver(files.put('a.fits', bytes)));

  await screen.findByRole('button', { name: 'Header' });
  expect(screen.queryByLabelText('Name')).toBeNull();
});
