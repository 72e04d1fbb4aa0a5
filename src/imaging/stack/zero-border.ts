import type { Frame, OpenFrame } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import { blankBorder } from '@/imaging/preview/zero-border';

const SAMPLED_ROWS = 32;

const readRow = (frame: OpenFrame, first: number): Promise<Float32Array> =>
  readRows(frame, { plane: 0, first, count: 1 });

const countZeros = (values: Float32Array): number =>
  values.reduce((count, value) => count + Number(value === 0), 0);

const hasZeroBorder = async (frame: OpenFrame): Promise<boolean> => {
  const { width, height } = frame.info;
  // Any shift or turn uncovers a corner.
  const ends = await Promise.all([0, height - 1].map((y) => readRow(frame, y)));
  if (ends.every((row) => row[0] !== 0 && row[width - 1] !== 0)) return false;

  const rows = Math.min(SAMPLED_ROWS, height);
  const values = new Float32Array(rows * width);
  for (let n = 0; n < rows; n++) {
    const y = Math.round((n * (height - 1)) / (rows - 1 || 1));
    values.set(await readRow(frame, y), n * width);
  }
  const zeros = countZeros(values);
  const range = { min: 0, max: 0 };
  blankBorder({
    x: 0,
    y: 0,
    step: 1,
    width,
    height: rows,
    planes: [values],
    range,
  });
  // Every zero will be missing, so the border's must outnumber the camera's own.
  return 2 * countZeros(values) < zeros;
};

/** A light that another program has registered reads as missing where that program filled in zeros. */
export const withoutZeroBorder = async (light: Frame): Promise<Frame> => {
  const { encoding } = light;
  if (encoding.blank !== null || !(await withFrame(light, hasZeroBorder)))
    return light;
  const blank = -encoding.bzero / encoding.bscale;
  return { ...light, encoding: { ...encoding, blank } };
};
