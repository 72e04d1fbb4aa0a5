import type { HeaderCard } from './cards';
import { makeCard, paddedToBlock } from './cards';
import type { ByteSink } from './file';
import { formatHeader } from './format-cards';
import type { RowRange } from './frame';
import { structureCards } from './output-cards';
import type { FrameShape } from './shape';

const OPENING_BYTES = 'SIMPLE  ='.length;

export interface FloatImageWriter {
  readonly dataOffset: number;
  /** Takes big-endian floats, none of them NaN: one spoils all of Siril's statistics. */
  writeRows(rows: RowRange, bytes: Uint8Array, highest: number): Promise<void>;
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
  let written = Promise.resolve();

  return {
    dataOffset,

    writeRows({ plane, first }, bytes, highest) {
      maximum = Math.max(maximum, Math.fround(highest));
      const offset = dataOffset + 4 * (plane * height + first) * width;
      // Strips finish at any time, and a sink takes one write at a time.
      written = written.then(() => sink.write(offset, bytes));
      return written;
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
