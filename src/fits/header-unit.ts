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

const readUpTo = (
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> =>
  source.read(offset, Math.min(length, source.size - offset));

/** A few bytes that mark a format, one character each. */
export const readText = async (
  source: ByteSource,
  offset: number,
  length: number,
): Promise<string> =>
  String.fromCharCode(...(await readUpTo(source, offset, length)));

/** The cards from `start` up to END, and where their data begins. */
export const readHeaderUnit = async (
  source: ByteSource,
  start: number,
): Promise<HeaderUnit> => {
  const utf8 = new TextDecoder();
  const lines: string[] = [];
  for (let offset = start; offset < source.size; offset += READ_BYTES) {
    const bytes = await readUpTo(source, offset, READ_BYTES);
    for (let at = 0; at < bytes.length; at += CARD_BYTES) {
      // The standard asks for ASCII, but capture programs write a target's name as it was typed.
      const line = utf8
        .decode(bytes.subarray(at, at + CARD_BYTES))
        .replace(CONTROL_BYTES, ' ');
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
