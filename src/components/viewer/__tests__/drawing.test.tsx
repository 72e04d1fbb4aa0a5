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

import { usePreviews } from '@/components/viewer/canvas/use-previews';
import { i18n } from '@/i18n';

import { AdjustableFrame } from '../AdjustableFrame';
import * as canvas from '../canvas/FrameCanvas';
import { FramePicture } from '../FramePicture';
import * as panel from '../panel/ControlPanel';

// Unlike the screens' tests, these run the real Reanimated and play what it records.
const STAGE = { width: 64, height: 32 };
const SHAPE = { width: 8, height: 4 };

const show = async (element) => {
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>{element}</I18nextProvider>
    </GestureHandlerRootView>,
  );
  const picture = await screen.findByRole('img', { name: /^Picture/ });
  fireEvent(picture, 'layout', { nativeEvent: { layout: STAGE } });
};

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
  const renderScreen = jest.fn();
  const Screen = () => {
    renderScreen();
    const { previews, fail } = usePreviews([file]);
    return (
      previews[0] && (
        <AdjustableFrame fileId="a" preview={previews[0]} onFault={fail} />
      )
    );
  };
  const spies = [
    renderScreen,
    jest.spyOn(canvas, 'FrameCanvas'),
    jest.spyOn(panel, 'ControlPanel'),
    jest.spyOn(file, 'read'),
    jest.spyOn(Skia.Image, 'MakeImage'),
  ];
  await show(<Screen />);
  await screen.findByText(/Clipped high/);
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
  const Screen = () => {
    const { previews, fail } = usePreviews([file]);
    return (
      previews[0] && (
        <AdjustableFrame fileId="b" preview={previews[0]} onFault={fail} />
      )
    );
  };
  const greys = () => [3, 4, 5, 6].map((x) => greyAt(x, 2));
  await show(<Screen />);
  expect(screen.getByText('Counting clipped pixels…')).toBeOnTheScreen();
  const before = greys();
  expect(new Set(before).size).toBe(4);

  finishReading();
  await screen.findByText(/Clipped high/);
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
