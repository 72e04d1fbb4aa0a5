import { MemoryFile } from './memory-file';

/** A header unit typed out card by card, independently of the app's writer. */
export const headerUnit = (lines) => {
  const text = [...lines, 'END'].map((line) => line.padEnd(80)).join('');
  return Buffer.from(
    text.padEnd(Math.ceil(text.length / 2880) * 2880),
    'latin1',
  );
};

export const axisLines = (bitpix, axes) => [
  `BITPIX  = ${bitpix}`,
  `NAXIS   = ${axes.length}`,
  ...axes.map((length, axis) => `NAXIS${axis + 1}  = ${length}`),
];

export const typedFits = ({
  bitpix = 16,
  axes = [2, 2],
  lines = [],
  data = new Uint8Array(2880),
} = {}) =>
  new MemoryFile(
    'typed.fits',
    Buffer.concat([
      headerUnit(['SIMPLE  = T', ...axisLines(bitpix, axes), ...lines]),
      data,
    ]),
  );
