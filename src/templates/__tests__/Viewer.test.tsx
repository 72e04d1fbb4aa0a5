import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { fill } from '@testing/preview';
import { freshInstall, renderApp, seePicture } from '@testing/render-app';
import { drawLight, FIELD, starField } from '@testing/star-frames';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { create } from 'zustand';

import { measureFile } from '@/actions/figures/measuring';
import { registerFiles } from '@/actions/files/files';
import { showInViewer } from '@/actions/viewer/frame-list';
import { createJob } from '@/imaging/job';
import { figuresRecords } from '@/stores/figures.store';
import { fileRecords } from '@/stores/files.store';
import { useFrameList } from '@/stores/frame-list.store';
import { showNotice } from '@/stores/notice.store';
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
const valueOf = (name) => {
  press(name, 'tab');
  return screen.getByRole('button', { name: `Type ${name}` }).props
    .accessibilityValue.text;
};
const choosePattern = () => {
  press('More options');
  press('Colour pattern');
};
const seeMedians = async (levels) => {
  await seePicture();
  press('Header');
  await screen.findByText(new RegExp(`Median ${levels}`));
  press('Close');
};
const sleep = (ms) =>
  act(() => new Promise((resolve) => setTimeout(resolve, ms)));

const open = async (values = SKY, options = {}) => {
  files.put('m27.fits', memoryFits(SHAPE, values, options).bytes);
  files.queuePick('m27.fits');
  await renderApp();
  press('Open FITS');
  await seePicture();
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
    'DATE-OBS': '2026-08-12T21:00:00.123456',
    TELESCOP: 'Newton 200',
  };
  await open(SKY, { cards });
  for (const words of [
    '40×30×1',
    '120 s',
    'mono',
    '-9.8 °C',
    'Ha',
    'gain 0',
    'BITPIX 16',
    '2026-08-12 21:00:00',
    'Clipped high 1%',
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Histogram' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Red gain' })).toBeNull();
  expect(screen.queryByText(/Clipped low|\d\.\d{5}/)).toBeNull();
  expect(screen.getAllByText(/Gamma/)).toHaveLength(1);

  press('Header');
  expect(await screen.findByText('Newton 200')).toBeOnTheScreen();
});

test('Reset uses the default gamma, and Auto stretch undoes it with a tap of the motor', async () => {
  await open();
  const auto = valueOf('Gamma');
  act(() => settingsRecords.put({ ...currentSettings(), defaultGamma: 2.2 }));
  press('Reset');
  expect(valueOf('Black point')).toBe('0');
  expect(valueOf('Highlights')).toBe('1');
  expect(valueOf('Gamma')).toBe('2.2');
  press('Increase Gamma');
  expect(valueOf('Gamma')).toBe('2.25');
  press('Auto stretch');
  expect(valueOf('Gamma')).toBe(auto);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('takes a typed value only within its range', async () => {
  await open();
  type('Gamma', '7');
  expect(screen.getByText('Enter a number from 0.2 to 5')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByDisplayValue('7'), '1,5');
  press('Done');
  expect(valueOf('Gamma')).toBe('1.5');
});

test('a pattern set by hand turns a mono frame into colour', async () => {
  await open(fill(SHAPE, ({ x, y }) => 100 + 100 * (x % 2) + 100 * (y % 2)));
  choosePattern();
  press('BGGR', 'radio');
  await screen.findByRole('tab', { name: 'Red gain' });
  await seeMedians('≈ 300 / 200 / 100');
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

test('a frame that is saturated all over says so', async () => {
  await open(fill(SHAPE, () => 65535));
  expect(screen.getByText('Clipped high 100%')).toBeOnTheScreen();
});

test('the panel is open at first, and remembers being folded', async () => {
  await open();
  press('Hide controls');
  screen.unmount();
  await renderApp();
  press('m27.fits');
  await seePicture();
  expect(screen.queryByRole('button', { name: 'Reset' })).toBeNull();
  press('Show controls');
  await screen.findByRole('button', { name: 'Reset' });
});

test('a light measured before there were zones gets them when it is viewed, and names its soft side', async () => {
  const stars = starField(1, 130, 1500);
  const [sharp, soft] = [1.2, 2.4].map((sigma) =>
    drawLight(stars, { seed: 1, sigma }),
  );
  files.put(
    'a.fits',
    memoryFits(
      FIELD,
      sharp.map((value, i) => (i % FIELD.width < 160 ? soft[i] : value)),
    ).bytes,
  );
  files.queuePick('a.fits');
  await renderApp();
  const [file] = (
    await registerFiles(await files.pickFiles({ multiple: true }))
  ).records;
  await measureFile(file, createJob());
  const old = figuresRecords.find(file.id);
  figuresRecords.put({
    ...old,
    figures: { ...old.figures, zones: null, jump: null },
  });

  act(() => showInViewer(file.id));
  await screen.findByText('Left side soft');
  press('Corners', 'switch');
  expect(await screen.findAllByText(/^2\.\d\d ▲$/)).toHaveLength(3);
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
  await seePicture();
  expect(valueOf('Gamma')).toBe('3');
  expect(files.file('night/m27.fits').openCount).toBe(0);
});

test('a median is exact only where every pixel went into it, and black is also in counts', async () => {
  await open(
    fill(SHAPE, ({ x, y }) => (x + y === 0 ? 2100 : x < 10 ? 100 : 700)),
  );
  await seeMedians('700 · Min 100 · Max 2100');
  type('Black point', '0.25');
  expect(await screen.findByText('600 ADU')).toBeOnTheScreen();
});

test('a bottom-up file’s pattern is named as its header names it', async () => {
  // The top row, which is stored last, starts with red.
  await open(
    fill(SHAPE, ({ x, y }) => [200, 100, 300, 200][2 * (y % 2) + (x % 2)]),
    { cards: { BAYERPAT: 'RGGB', ROWORDER: 'BOTTOM-UP' } },
  );
  await seeMedians('≈ 300 / 200 / 100');
  choosePattern();
  expect(screen.getByText(/this frame is Bayer RGGB/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'RGGB' })).toBeChecked();
  press('BGGR', 'radio');
  await screen.findByText('Bayer BGGR');
  await screen.findByRole('button', { name: 'Header', disabled: false });
  await seeMedians('≈ 100 / 200 / 300');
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
    await seePicture();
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
    await sleep(600);
    press('Keep');
    expect(rejected()).toEqual([false, false, false]);
  });

  test('a double tap rejects once', async () => {
    const ids = await openList();
    const rejectedAt = Date.now();
    press('Reject');
    await screen.findByText('Rejected');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(rejectedAt + 450);
    press('Keep');
    clock.mockRestore();
    expect(fileRecords.find(ids[1]).rejected).toBe(true);
    press('Next frame');
    await screen.findByText('3 / 3');
    press('Reject');
    expect(fileRecords.find(ids[2]).rejected).toBe(true);
  });

  test('Reject stops Play, and names the frame', async () => {
    await openList();
    press('Play');
    await screen.findByText('3 / 3');
    press('Reject');
    await screen.findByRole('button', { name: 'Play' });
    await sleep(900);
    const [{ displayName }, ...others] = fileRecords
      .all()
      .filter(({ rejected }) => rejected);
    expect(others).toEqual([]);
    expect(
      screen.getByRole('heading', { name: displayName }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Rejected').parent.parent.parent).toHaveTextContent(
      `Rejected${displayName}`,
    );
  });

  test('a pattern holds for the like frames', async () => {
    await openList();
    choosePattern();
    expect(screen.getByText(/holds for the 3 frames/)).toBeOnTheScreen();
    press('GRBG', 'radio');
    press('Next frame');
    await screen.findByRole('img', { name: 'Picture of c.fits' });
    expect(screen.getByText('Bayer GRBG')).toBeOnTheScreen();
  });

  test('it stays on its frame as the list changes', async () => {
    const [a, b, c] = await openList();
    const list = (fileIds) =>
      act(() =>
        useFrameList.setState(({ list }) => ({ list: { ...list, fileIds } })),
      );
    list([b]);
    await waitFor(() => expect(screen.queryByText(/ \/ 3/)).toBeNull());
    list([c, a, b]);
    await screen.findByText('3 / 3');
    expect(screen.getByRole('heading', { name: 'b.fits' })).toBeOnTheScreen();
    list([c, a]);
    await screen.findByRole('heading', { name: 'a.fits' });
  });

  test('the Library’s Undo does not follow into the Viewer', async () => {
    const ids = await openList();
    press('Back');
    act(() => showNotice({ key: 'common.done' }, () => {}));
    await screen.findByRole('button', { name: 'Undo' });
    act(() => showInViewer(ids[0], ids));
    await seePicture();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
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
