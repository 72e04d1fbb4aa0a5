import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { fill } from '@testing/preview';
import { freshInstall, renderApp } from '@testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { create } from 'zustand';

import { registerFiles } from '@/actions/files/files';
import { showInViewer } from '@/actions/viewer/frame-list';
import { fileRecords } from '@/stores/files.store';
import { currentSettings, settingsRecords } from '@/stores/settings.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const SHAPE = { width: 40, height: 30 };
const SKY = fill(SHAPE, ({ x, y, random }) =>
  y === 0 && x < 12 ? 65535 : Math.round(1000 + 20 * random.normal()),
);
const press = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
const tab = (name) => screen.getByRole('tab', { name });

const open = async (values = SKY, options = {}) => {
  files.put('m27.fits', memoryFits(SHAPE, values, options).bytes);
  files.queuePick('m27.fits');
  await renderApp();
  press('Open FITS');
  await screen.findByText(/Clipped high/);
};

const type = (name, text) => {
  press(name, 'tab');
  press(`Type ${name}`);
  fireEvent.changeText(screen.getByDisplayValue(/./), text);
  press('Done');
};

beforeEach(freshInstall);

test('shows a frame with its facts, figures and every header card', async () => {
  const cards = {
    EXPTIME: 120,
    GAIN: 0,
    'CCD-TEMP': -9.8,
    FILTER: 'Ha',
    'DATE-OBS': '2026-08-12T21:00:00',
    TELESCOP: 'Newton 200',
  };
  await open(SKY, { cards });
  for (const words of [
    '40×30×1',
    '120 s',
    'mono',
    '-9.8 °C',
    'Ha',
    cards['DATE-OBS'],
    'Clipped high 1%',
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Histogram' })).toBeOnTheScreen();
  expect(tab('Red gain')).toBeDisabled();

  press('Header');
  expect(await screen.findByText('Newton 200')).toBeOnTheScreen();
});

test('Reset uses the default gamma, and Auto stretch undoes it with a tap of the motor', async () => {
  await open();
  const auto = tab('Gamma').props.accessibilityValue.text;
  act(() => settingsRecords.put({ ...currentSettings(), defaultGamma: 2.2 }));
  press('Reset');
  expect(tab('Black point')).toHaveAccessibilityValue({ text: '0' });
  expect(tab('Highlights')).toHaveAccessibilityValue({ text: '1' });
  expect(tab('Gamma')).toHaveAccessibilityValue({ text: '2.2' });
  press('Increase Black point');
  expect(tab('Black point')).not.toHaveAccessibilityValue({ text: '0' });
  press('Auto stretch');
  expect(tab('Gamma')).toHaveAccessibilityValue({ text: auto });
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('takes a typed value only within its range', async () => {
  await open();
  type('Gamma', '7');
  expect(screen.getByText('Enter a number from 0.2 to 5')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByDisplayValue('7'), '1,5');
  press('Done');
  expect(tab('Gamma')).toHaveAccessibilityValue({ text: '1.5' });
});

test('a pattern set by hand turns a mono frame into colour', async () => {
  await open(fill(SHAPE, ({ x, y }) => 100 + 100 * (x % 2) + 100 * (y % 2)));
  press('Colour pattern');
  press('BGGR', 'radio');
  expect(await screen.findByText('≈ 300 / 200 / 100')).toBeOnTheScreen();
  expect(screen.getByText('Bayer BGGR')).toBeOnTheScreen();
  expect(fileRecords.all()[0].patternByHand).toBe('BGGR');
});

test.each([
  [1890, 'Constant frame: every pixel is 1890'],
  [NaN, 'Empty frame: no pixel has a value'],
])('labels a frame that is all %d', async (value, label) => {
  await open(
    fill(SHAPE, () => value),
    { bitpix: -32 },
  );
  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN/)).toBeNull();
});

test('a file that has moved is relinked in place, with its settings', async () => {
  await open();
  type('Gamma', '3');
  press('Back');
  files.move('m27.fits', 'night/m27.fits');
  act(() => showInViewer(fileRecords.all()[0].id));
  await screen.findByText('File no longer accessible – relink');
  files.queuePick('night/m27.fits');
  press('Relink');
  await screen.findByText(/Clipped high/);
  expect(tab('Gamma')).toHaveAccessibilityValue({ text: '3' });
  expect(files.file('night/m27.fits').openCount).toBe(0);
});

test('a median is exact only where every pixel went into it, and black is also in counts', async () => {
  await open(
    fill(SHAPE, ({ x, y }) => (x + y === 0 ? 2100 : x < 10 ? 100 : 700)),
  );
  expect(screen.getByLabelText('Median 700')).toBeOnTheScreen();
  expect(screen.getByLabelText('Min / max 100 / 2100')).toBeOnTheScreen();
  type('Black point', '0.25');
  expect(await screen.findByText('600 ADU')).toBeOnTheScreen();
});

test('a bottom-up file’s pattern is named as its header names it', async () => {
  // The top row, which is stored last, starts with red.
  await open(
    fill(SHAPE, ({ x, y }) => [200, 100, 300, 200][2 * (y % 2) + (x % 2)]),
    { cards: { BAYERPAT: 'RGGB', ROWORDER: 'BOTTOM-UP' } },
  );
  expect(screen.getByText('≈ 300 / 200 / 100')).toBeOnTheScreen();
  press('Colour pattern');
  expect(screen.getByText(/this frame is Bayer RGGB/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'RGGB' })).toBeChecked();
  press('BGGR', 'radio');
  expect(await screen.findByText('≈ 100 / 200 / 300')).toBeOnTheScreen();
  expect(screen.getByText('Bayer BGGR')).toBeOnTheScreen();
});

test('an X-Trans frame is shown as mono, with a notice', async () => {
  await open(SKY, {
    cards: { BAYERPAT: 'GGRGGBGGBGGRBRGRBGGGBGGRGGRGGBRBGBRG' },
  });
  expect(screen.getByText(/^X-Trans frame/)).toBeOnTheScreen();
  expect(screen.getByText('mono')).toBeOnTheScreen();
});

describe('on a list', () => {
  const openList = async (ticks?) => {
    const names = ['a.fits', 'b.fits', 'c.fits'];
    names.forEach((name, n) =>
      files.put(
        name,
        memoryFits(
          SHAPE,
          SKY.map((value) => value - n),
        ).bytes,
      ),
    );
    files.queuePick(...names);
    await renderApp();
    const { records } = await registerFiles(
      await files.pickFiles({ multiple: true }),
    );
    const ids = records.map(({ id }) => id);
    act(() => showInViewer(ids[1], ids, ticks?.(ids)));
    await screen.findByText(/Clipped high/);
    return ids;
  };

  test('Reject marks the record of the frame in view, and Keep takes that back', async () => {
    const ids = await openList();
    const rejected = () => ids.map((id) => fileRecords.find(id).rejected);
    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
    press('Next frame');
    await screen.findByText('3 / 3');
    press('Reject');
    await screen.findByText('Rejected');
    expect(rejected()).toEqual([false, false, true]);
    press('Keep');
    expect(rejected()).toEqual([false, false, false]);
  });

  test('with ticks, Reject is the tick, and the list’s own verdict shows', async () => {
    const useTicked = create(() => ({}));
    const ids = await openList(([first]) => ({
      useTicks() {
        const ticked = useTicked();
        return (id) => ({
          ticked: ticked[id] ?? true,
          locked: id === first,
          verdict: { label: { key: 'common.interrupted' }, tone: 'warn' },
        });
      },
      setTicked: (id, ticked) => useTicked.setState({ [id]: ticked }),
    }));
    expect(screen.getByText('Interrupted')).toBeOnTheScreen();
    press('Reject');
    await screen.findByText('Keep');
    expect(useTicked.getState()).toEqual({ [ids[1]]: false });
    expect(fileRecords.find(ids[1]).rejected).toBe(false);
    press('Previous frame');
    expect(
      await screen.findByRole('button', { name: 'Reject' }),
    ).toBeDisabled();
  });
});
