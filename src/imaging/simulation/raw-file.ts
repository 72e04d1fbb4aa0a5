import { makeCard, paddedToBlock } from '@/fits/cards';
import { formatHeader } from '@/fits/format-cards';
import { structureCards } from '@/fits/output-cards';
import { bytesPerSample } from '@/fits/samples';
import type { Bitpix, FrameShape } from '@/fits/shape';

export type CardValues = Record<string, string | number | boolean>;

/** A file as a capture program writes it; 16-bit samples are unsigned. */
export const encodeRawFile = (
  shape: FrameShape,
  values: ArrayLike<number>,
  cards: CardValues = {},
  bitpix: Bitpix = 16,
): Uint8Array => {
  const header = formatHeader([
    ...structureCards(shape, bitpix),
    ...Object.entries({
      ...(bitpix === 16 && { BZERO: 32768, BSCALE: 1 }),
      ...cards,
    }).map(([key, value]) => makeCard(key, value)),
  ]);
  const bytes = new Uint8Array(
    header.length + paddedToBlock(values.length * bytesPerSample(bitpix)),
  );
  bytes.set(header);
  const view = new DataView(bytes.buffer, header.length);
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (bitpix === 16) view.setInt16(2 * i, value - 32768);
    else if (bitpix === 8) view.setUint8(i, value);
    else if (bitpix === 32) view.setInt32(4 * i, value);
    else if (bitpix === -32) view.setFloat32(4 * i, value);
    else view.setFloat64(8 * i, value);
  }
  return bytes;
};
