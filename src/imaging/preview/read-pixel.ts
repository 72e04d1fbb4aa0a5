import { channelAt } from '@/fits/bayer';
import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import { bytesPerSample, decodeSamples } from '@/fits/samples';

export interface PixelReading {
  /** Counted from 1 along the stored rows, as FITS does. */
  column: number;
  row: number;
  /** As captured, one for each plane; NaN where missing. */
  values: number[];
  /** The colour that a mosaic's pixel records: 0 red, 1 green, 2 blue. */
  channel: number | null;
}

/** The pixel `x` from the left and `y` from the top of the upright frame. */
export const readPixel = async (
  frame: OpenFrame,
  x: number,
  y: number,
): Promise<PixelReading> => {
  const { height, channels, bitpix, rowOrder, bayerPattern } = frame.info;
  const first = rowOrder === 'bottom-up' ? height - 1 - y : y;
  const size = bytesPerSample(bitpix);
  const values: number[] = [];
  for (let plane = 0; plane < channels; plane++) {
    const row = await readStoredRows(frame, { plane, first, count: 1 });
    const sample = row.slice(x * size, (x + 1) * size);
    values.push(decodeSamples(sample, frame.encoding, new Float64Array(1))[0]!);
  }
  return {
    column: x + 1,
    row: first + 1,
    values,
    channel: bayerPattern && channelAt(bayerPattern, x, first),
  };
};
