import Slider from '@react-native-community/slider';
import { Picture, Skia } from '@shopify/react-native-skia';
import { memoryFits } from '@testing/frames';
import { fill } from '@testing/preview';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import * as fileActions from '@/actions/files/files';
import { i18n } from '@/i18n';

import * as drawing from '../canvas/draw-frame';
import * as canvas from '../canvas/FrameCanvas';
import { FramePicture } from '../FramePicture';
import { FrameStage } from '../FrameStage';
import * as panel from '../panel/ControlPanel';
import { useViewedList } from '../use-viewed-list';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

// Unlike the screens' tests, these run the real Reanimated and play what it records.
const STAGE = { width: 64, height: 32 };
const SHAPE = { width: 8, height: 4 };

const Screen = ({ file }) => {
  const [records] = useState(() => {
    jest.spyOn(fileActions, 'frameFileOf').mockReturnValue(file);
    return [{ id: 'a', info: SHAPE, fingerprint: null }];
  });
  return <FrameStage records={records} list={useViewedList(records, 'a')} />;
};

const show = async (element) => {
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>{element}</I18nextProvider>
    </GestureHandlerRootView>,
  );
  const layout = { x: 0, y: 0, ...STAGE };
  const picture = await screen.findByRole('img', { name: /^Picture/ });
  fireEvent(picture, 'layout', { nativeEvent: { layout } });
};

const seePicture = () =>
  screen.findByRole('img', { name: /^Picture/, busy: false });

const greyAt = (x, y) => {
  const surface = Skia.Surface.Make(STAGE.width, STAGE.height);
  surface
    .getCanvas()
    .drawPicture(screen.UNSAFE_getByType(Picture).props.picture.value);
  return surface.makeImageSnapshot().readPixels()[
    4 * (STAGE.width * (8 * y + 4) + 8 * x + 4)
  ];
};
const greyBecomes = (x, y, level) =>
  waitFor(() => expect(greyAt(x, y)).toBe(Math.round(255 * level)));

test('a slider changes the picture with no read, no new image and no render of the screen', async () => {
  const file = memoryFits(
    SHAPE,
    fill(SHAPE, ({ x, y }) => 100 * (8 * y + x)),
  );
  const spies = [
    jest.spyOn(canvas, 'FrameCanvas'),
    jest.spyOn(panel, 'ControlPanel'),
    jest.spyOn(file, 'read'),
    jest.spyOn(Skia.Image, 'MakeImage'),
  ];
  await show(<Screen file={file} />);
  await seePicture();
  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Gamma' }));
  await greyBecomes(0, 1, 8 / 31);
  for (const spy of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  const slider = () => screen.UNSAFE_getByType(Slider);
  fireEvent(slider(), 'slidingStart');
  for (const position of [0.6, 0.8, 1])
    fireEvent(slider(), 'valueChange', position);
  fireEvent(slider(), 'slidingComplete');
  await greyBecomes(0, 1, (8 / 31) ** (1 / 5));
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

test('the picture shows before the whole file is read, and stays as it is when the true range arrives', async () => {
  const shape = { width: 1100, height: 550 };
  const values = fill(
    shape,
    ({ x }) => 1000 + 100 * [0, 3, 3, 3, 4, 5, 6, 7][Math.floor(x / 137.5)],
  );
  // Off the stride.
  values.set([0, 65535], 1100);
  const file = memoryFits(shape, values);
  const read = file.read.bind(file);
  let finishReading;
  const allowed = new Promise((resolve) => (finishReading = resolve));
  file.read = async (offset, length) => {
    if (length > 100_000) await allowed;
    return read(offset, length);
  };
  const greys = () => [3, 4, 5, 6].map((x) => greyAt(x, 2));
  await show(<Screen file={file} />);
  expect(screen.getByRole('img', { name: /^Picture/ })).toBeBusy();
  await waitFor(() => expect(new Set(greys()).size).toBe(4));
  const before = greys();

  finishReading();
  await seePicture();
  await act(() => new Promise((resolve) => setTimeout(resolve, 700)));
  expect(greys()).toEqual(before);
});

test('two frames in one picture each have their own stretch', async () => {
  const frame = (sky, starAt) =>
    memoryFits(
      SHAPE,
      fill(
        SHAPE,
        ({ x, y }) => sky + (x + 8 * y === starAt ? 900 : 10 * (x % 3)),
      ),
    );
  const files = [frame(5000, 0), frame(40, 3)];
  const Switch = () => {
    const [shown, setShown] = useState(0);
    Switch.set = setShown;
    return <FramePicture files={files} shown={shown} label="Picture" />;
  };
  await show(<Switch />);
  await greyBecomes(0, 0, 1);
  await greyBecomes(1, 2, 0.15);
  act(() => Switch.set(1));
  await greyBecomes(3, 0, 1);
  await greyBecomes(1, 2, 0.15);
});

test('a picture that has been drawn over is disposed of, and the last ones on leaving', async () => {
  const draw = jest.spyOn(drawing, 'drawFrame');
  const file = memoryFits(
    SHAPE,
    fill(SHAPE, ({ x, y }) => 100 * (8 * y + x)),
  );
  await show(<Screen file={file} />);
  await seePicture();
  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Gamma' }));
  for (let step = 1; step <= 10; step++) {
    fireEvent.press(screen.getByRole('button', { name: 'Increase Gamma' }));
    await greyBecomes(0, 1, (8 / 31) ** (1 / (1 + 0.05 * step)));
  }
  const alive = () =>
    draw.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
  expect(draw.mock.results.length).toBeGreaterThan(10);
  expect(alive()).toBe(2);
  screen.unmount();
  await waitFor(() => expect(alive()).toBe(0), { timeout: 20000 });
});
