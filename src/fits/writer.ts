import type { HeaderCard } from './cards';
import { makeCard, paddedToBlock } from './cards';
import type { ByteSink } from './file';
import { formatHeader } from './format-cards';
import type { RowRange } from './frame';
import { structureCards } from './output-cards';
import type { FrameShape } from './shape';

const OPENING_BYTES = 'SIMPLE  ='.length;

export interface FloatImageWriter {
  /** Missing pixels are written as 0: one NaN spoils all of Siril's statistics. */
  writeRows(rows: RowRange, values: Float32Array): Promise<void>;
  finish(): Promise<void>;
}

/** Writes a 32-bit float FITS file, rows in any order. */
export const createFloatImageWriter = (
  sink: ByteSink,
  shape: FrameShape,
  cards: readonly HeaderCard[],
): FloatImageWriter => {
  const { width, height, channels } = shape;
  // Without DATAMAX, Siril restacks a float file in counts as pure white.
  const header = (maximum: number): Uint8Array =>
    formatHeader([
      ...structureCards(shape, -32),
      makeCard('DATAMAX', maximum),
      ...cards,
    ]);
  const dataOffset = header(0).length;
  let maximum = -Infinity;

  return {
    async writeRows({ plane, first, count }, values) {
      const view = new DataView(new ArrayBuffer(4 * count * width));
      for (let i = 0; i < count * width; i++) {
        const value = values[i]! - values[i]! === 0 ? values[i]! : 0;
        if (value > maximum) maximum = value;
        view.setFloat32(4 * i, value);
      }
      await sink.write(
        dataOffset + 4 * (plane * height + first) * width,
        new Uint8Array(view.buffer),
      );
    },

    async finish() {
      const pixelBytes = 4 * width * height * channels;
      await sink.write(
        dataOffset + pixelBytes,
        new Uint8Array(paddedToBlock(pixelBytes) - pixelBytes),
      );
      // The opening word goes last, so that a half-written file is not a FITS file.
      const bytes = header(maximum);
      await sink.write(OPENING_BYTES, bytes.slice(OPENING_BYTES));
      await sink.write(0, bytes.slice(0, OPENING_BYTES));
    },
  };
};
