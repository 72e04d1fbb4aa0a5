import { inspectFrame, readRows, withFrame } from '@/fits/frame';
import { encodeRawFile } from '@/imaging/simulation/raw-file';

import { MemoryFile } from './memory-file';

/** An in-memory FITS file; `shape` may be a simulated sensor. */
export const memoryFits = (
  shape,
  values,
  { name = 'frame.fits', cards = {}, bitpix = 16 } = {},
) => {
  const { width, height, channels = 1, pattern } = shape;
  const allCards = { ...(pattern && { BAYERPAT: pattern }), ...cards };
  return new MemoryFile(
    name,
    encodeRawFile({ width, height, channels }, values, allCards, bitpix),
  );
};

export const memoryFrame = (shape, values, options?) =>
  inspectFrame(memoryFits(shape, values, options));

/** A whole file: its header, and one array of physical values a plane. */
export const readWhole = (file) =>
  withFrame(file, async (frame) => {
    const { height, channels } = frame.info;
    const planes = await Promise.all(
      Array.from({ length: channels }, (_, plane) =>
        readRows(frame, { plane, first: 0, count: height }),
      ),
    );
    return { info: frame.info, cards: frame.cards, planes };
  });

/** A float frame with the value `at(x, y)` in each pixel. */
export const drawnFrame = (width, height, at, options = {}) =>
  memoryFrame(
    { width, height },
    Array.from({ length: width * height }, (_, i) =>
      at(i % width, Math.floor(i / width)),
    ),
    { bitpix: -32, ...options },
  );
