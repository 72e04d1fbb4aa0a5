import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { freshInstall, renderApp } from '@testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { setRejected } from '@/actions/files/rejecting';
import { fileRecords } from '@/stores/files.store';
import { useFrameList } from '@/stores/frame-list.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const frame = (cards) =>
  memoryFits({ width: 4, height: 2 }, [1, 2, 3, 4, 5, 6, 7, 8], { cards })
    .bytes;
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const openBoth = async () => {
  files.put('a.fits', frame({ EXPTIME: 120 }));
  files.put('b.fits', frame({ EXPTIME: 0.5, BAYERPAT: 'GRBG' }));
  files.queuePick('a.fits', 'b.fits');
  await renderApp();
  press('Open FITS');
  await screen.findByText('b.fits');
};

beforeEach(freshInstall);

test('starts empty', async () => {
  await renderApp();
  expect(
    screen.getByText('No files yet. Open a FITS file to start.'),
  ).toBeOnTheScreen();
});

test('lists every picked file once, with its facts', async () => {
  await openBoth();
  files.put('notes.fits', new TextEncoder().encode('clear skies'));
  files.queuePick('a.fits', 'notes.fits');
  press('Open FITS');
  await screen.findByText('notes.fits: Not a FITS file');
  for (const words of [
    'a.fits',
    /^4×2 · 120 s · mono · opened \d\d:\d\d · ok$/,
    /^4×2 · 0.5 s · Bayer GRBG · opened \d\d:\d\d · ok$/,
  ]) {
    expect(screen.getAllByText(words)).toHaveLength(1);
  }
});

test('of files added together, the lights come first', async () => {
  files.put('a.fits', frame({ IMAGETYP: 'Dark', EXPTIME: 1 }));
  files.put('b.fits', frame({ IMAGETYP: 'Light', EXPTIME: 2 }));
  files.queuePick('a.fits', 'b.fits');
  await renderApp();
  press('Open FITS');
  await screen.findByText('b.fits');
  press('b.fits');
  await screen.findByText('1 / 2');
});

test('removing a row keeps the file, and can be undone', async () => {
  await openBoth();
  press('Remove a.fits from the Library');
  expect(screen.queryByText('a.fits')).toBeNull();
  expect(files.userFiles()).toHaveLength(2);
  press('Undo');
  expect(screen.getByText('a.fits')).toBeOnTheScreen();
});

test('a denied file says so and asks for a relink', async () => {
  await openBoth();
  files.deny('a.fits');
  press('a.fits');
  await screen.findByText('a.fits: Access denied – choose the file again');
  expect(screen.getByText('relink needed')).toBeOnTheScreen();
});

test('Relink is still there after its picker is cancelled', async () => {
  await openBoth();
  files.deny('a.fits');
  press('a.fits');
  await screen.findByRole('button', { name: 'Relink' });
  for (const button of ['Relink', 'Relink folder']) {
    press(button);
    await new Promise((resolve) => setTimeout(resolve, 50));
    expect(screen.getByRole('button', { name: 'Relink' })).toBeOnTheScreen();
  }
});

test('the Viewer gets the rows in their order, which opening one does not change', async () => {
  const names = ['l_10.fits', 'l_9.fits', 'L_1.fits'];
  names.forEach((name, EXPTIME) => files.put(name, frame({ EXPTIME })));
  files.queuePick(...names);
  await renderApp();
  press('Open FITS');
  await screen.findByText('l_9.fits');
  for (const opened of ['l_9.fits', 'l_10.fits']) {
    press(opened);
    await screen.findByRole('button', { name: 'Back' });
    const { fileIds } = useFrameList.getState().list;
    expect(fileIds.map((id) => fileRecords.find(id).displayName)).toEqual([
      'L_1.fits',
      'l_9.fits',
      'l_10.fits',
    ]);
    press('Back');
    await screen.findByRole('button', { name: 'Open FITS' });
  }
});

test('a rejected frame is marked', async () => {
  await openBoth();
  setRejected(fileRecords.all()[0].id, true);
  expect(await screen.findAllByText('Rejected')).toHaveLength(1);
});
