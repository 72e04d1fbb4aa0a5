import { Skia } from '@shopify/react-native-skia';
import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { render, screen, waitFor } from '@testing-library/react-native';

import { registerFile } from '@/actions/files/files';
import { fileRecords } from '@/stores/files.store';

import { FrameThumbnail } from '../FrameThumbnail';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('@/components/layout/Glyph', () => ({ Glyph: 'Glyph' }));

// A frame is known by its width.
const add = async (width) => {
  const values = Array.from({ length: width * width }, (_, x) => x);
  const { bytes } = memoryFits({ width, height: width }, values);
  return (await registerFile(files.put(`${width}.fits`, bytes))).id;
};
const widthShown = () => {
  const image = screen.queryByTestId('thumbnail', { hidden: true });
  if (!image) return null;
  const png = Skia.Data.fromBase64(image.props.source.uri.split(',')[1]);
  return Skia.Image.MakeImageFromEncoded(png).width();
};

beforeEach(() => files.reset());

test('a recycled row never shows another file, and skips those it scrolled past', async () => {
  const [first, passed, last] = [await add(3), await add(4), await add(5)];
  const openPassed = jest.spyOn(files.file('4.fits'), 'open');
  render(<FrameThumbnail fileId={first} />);
  await waitFor(() => expect(widthShown()).toBe(3));

  screen.rerender(<FrameThumbnail fileId={passed} />);
  screen.rerender(<FrameThumbnail fileId={last} />);
  expect(widthShown()).toBeNull();
  await waitFor(() => expect(widthShown()).toBe(5));
  expect(openPassed).not.toHaveBeenCalled();

  screen.rerender(<FrameThumbnail fileId={first} />);
  expect(widthShown()).toBe(3);
  screen.unmount();
});

test('a file that has moved gets a placeholder and is marked stale', async () => {
  const id = await add(6);
  files.move('6.fits', 'elsewhere.fits');
  render(<FrameThumbnail fileId={id} />);
  await waitFor(() => screen.UNSAFE_getByType('Glyph'));
  expect(fileRecords.find(id).accessState).toBe('stale');
});
