import type { HeaderCard } from './cards';
import { BLOCK_BYTES, CARD_BYTES, paddedToBlock, parseCards } from './cards';
import { Fault, untilSize } from './fault';
import type { ByteSource } from './file';
import { LIMITS } from './limits';

export interface HeaderUnit {
  cards: HeaderCard[];
  dataOffset: number;
}

// Most headers end within one such read.
const READ_BYTES = 4 * BLOCK_BYTES;
// eslint-disable-next-line no-control-regex
const CONTROL_BYTES = /[\x00-\x1f\x7f]/g;

/** One character a byte, so that stray non-ASCII bytes keep cards aligned. */
export const readText = async (
  source: ByteSource,
  offset: number,
  length: number,
): Promise<string> =>
  // A spread would walk the bytes through an iterator, several times slower.
  Reflect.apply(
    String.fromCharCode,
    null,
    await source.read(offset, Math.min(length, source.size - offset)),
  );

/** The cards from `start` up to END, and where their data begins. */
export const readHeaderUnit = async (
  source: ByteSource,
  start: number,
): Promise<HeaderUnit> => {
  const lines: string[] = [];
  for (let offset = start; offset < source.size; offset += READ_BYTES) {
    const text = (await readText(source, offset, READ_BYTES)).replace(
      CONTROL_BYTES,
      ' ',
    );
    for (let at = 0; at < text.length; at += CARD_BYTES) {
      const line = text.slice(at, at + CARD_BYTES);
      if (line.slice(0, 8).trimEnd() === 'END') {
        const dataOffset =
          start + paddedToBlock((lines.length + 1) * CARD_BYTES);
        return { cards: parseCards(lines), dataOffset };
      }
      if (lines.push(line) > LIMITS.headerCards) {
        throw new Fault('too-large', {
          key: 'faults.longHeader',
          values: { limit: LIMITS.headerCards },
        });
      }
    }
  }
  throw untilSize(
    source.size + 1,
    new Fault('truncated', { key: 'faults.noEnd' }),
  );
};
