import type { HeaderCard } from './cards';
import { CARD_BYTES, paddedToBlock, parseNumber, wholeKeyOf } from './cards';
import { charactersOf, escapeText } from './escapes';

const SPACE = 0x20;
const STANDARD_KEY = /^[A-Z0-9_-]{1,8}$/;
// Leaves a HIERARCH card room for a number or the start of a string.
const LONGEST_KEY = 44;

// The standard's own string keywords, which may not be continued (FITS 4.0, 4.2.1.2).
const RESERVED_KEY =
  /^(DATE.*|ORIGIN|TELESCOP|INSTRUME|OBSERVER|OBJECT|AUTHOR|REFERENC|BUNIT|EXTNAME|TIMESYS|TIMEUNIT|TREFPOS|TREFDIR|PLEPHEM|OBSORBIT|RADECSYS|(C(TYPE|UNIT|NAME)\d+|PS\d+_\d+|WCSNAME|RADESYS|SPECSYS|SSYSOBS|SSYSSRC)[A-Z]?)$/;

const wrap = (text: string, width: number): string[] => {
  const parts = [''];
  for (const character of charactersOf(text)) {
    if (parts.at(-1)!.length + character.length > width) parts.push('');
    parts[parts.length - 1] += character;
  }
  return parts;
};

const formatCommentary = (key: string, text: string): string[] => {
  const known = key === 'HISTORY' || key === 'COMMENT' || key === '';
  const parts = wrap(known ? text : `${key} ${text}`, 72);
  // A leading equals sign would make other readers look for a value.
  return parts.map(
    (part) => (known ? key : 'COMMENT').padEnd(8) + part.replace(/^=/, '-'),
  );
};

const formatString = (lead: string, text: string): string[] => {
  const lines: string[] = [];
  let line = `${lead}'`;
  // Most strings are this plain, and a stack's header may name a thousand lights.
  if (line.length + text.length < CARD_BYTES && !text.includes("'"))
    return [`${(line + text).padEnd(19)}'`];
  const characters = charactersOf(text);
  // Character by character, so that a doubled quote is never split.
  for (const [i, character] of characters.entries()) {
    const piece = character === "'" ? "''" : character;
    const closing = i === characters.length - 1 ? 1 : 2;
    if (line.length + piece.length + closing > CARD_BYTES) {
      lines.push(`${line}&'`);
      line = "CONTINUE  '";
    }
    line += piece;
  }
  return [...lines, `${line.padEnd(19)}'`];
};

const isLiteral = (value: string): boolean =>
  value.length <= 24 && (/^[TF]?$/.test(value) || parseNumber(value) !== null);

const formatCard = (card: HeaderCard): string[] => {
  const key = card.key
    .replace(/[^ -~]/gu, '?')
    .replace(/=/g, '-')
    .slice(0, LONGEST_KEY);
  const value = escapeText(card.value);
  if (card.kind === 'commentary') return formatCommentary(key, value);
  const lead = STANDARD_KEY.test(key)
    ? `${key.padEnd(8)}= `
    : `HIERARCH ${key} = `;
  const lines =
    card.kind === 'literal' && isLiteral(value)
      ? [
          lead +
            value
              .toUpperCase()
              .replace(',', '.')
              .padStart(30 - lead.length),
        ]
      : formatString(lead, value);
  if (lines.length > 1 && RESERVED_KEY.test(key))
    return [
      lines[0]!.replace(/&'$/, "'"),
      ...formatCard({ ...card, key: wholeKeyOf(key) }),
    ];
  if (card.comment)
    lines.push(
      wrap(`${lines.pop()} / ${escapeText(card.comment)}`, CARD_BYTES)[0]!,
    );
  return lines;
};

/** A whole header, END and padding included, in 80-character ASCII cards. */
export const formatHeader = (cards: readonly HeaderCard[]): Uint8Array => {
  const lines = cards.flatMap(formatCard);
  if (
    lines.some((line) => line.startsWith('CONTINUE')) &&
    !cards.some(({ key }) => key === 'LONGSTRN')
  ) {
    lines.push("LONGSTRN= 'OGIP 1.0'");
  }
  const text = [...lines, 'END']
    .map((line) => line.padEnd(CARD_BYTES))
    .join('');
  const bytes = new Uint8Array(paddedToBlock(text.length)).fill(SPACE);
  for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
  return bytes;
};
