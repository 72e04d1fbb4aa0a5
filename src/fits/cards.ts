import { unescapeText } from './escapes';

export const CARD_BYTES = 80;
export const BLOCK_BYTES = 2880;

export interface HeaderCard {
  key: string;
  /** Without quotes or padding. A commentary card's whole text. */
  value: string;
  comment: string;
  /** A `literal` is unquoted: a number, T or F, or nothing. */
  kind: 'string' | 'literal' | 'commentary';
}

export const paddedToBlock = (bytes: number): number =>
  Math.ceil(bytes / BLOCK_BYTES) * BLOCK_BYTES;

const COMMENTARY_KEYS = ['COMMENT', 'HISTORY', ''];
// The closing quote is optional: some programs run past the end of the card.
const QUOTED = /^\s*'((?:[^']|'')*)'?[^/]*(?:\/(.*))?$/s;
const UNQUOTED = /^([^/]*)(?:\/(.*))?$/s;

const parseValue = (key: string, field: string): HeaderCard => {
  const quoted = QUOTED.exec(field);
  const [, value = '', comment = ''] = quoted ?? UNQUOTED.exec(field)!;
  return {
    key,
    value: quoted ? value.replace(/''/g, "'").trimEnd() : value.trim(),
    comment: comment.trim(),
    kind: quoted ? 'string' : 'literal',
  };
};

const parseCard = (line: string): HeaderCard => {
  const key = line.slice(0, 8).trim().toUpperCase();
  const equals = line.indexOf('=');
  if (key === 'HIERARCH' && equals > 8) {
    return parseValue(line.slice(8, equals).trim(), line.slice(equals + 1));
  }
  if (line[8] === '=' && !COMMENTARY_KEYS.includes(key)) {
    return parseValue(key, line.slice(9));
  }
  return {
    key,
    value: line.slice(8).trimEnd(),
    comment: '',
    kind: 'commentary',
  };
};

/** The card that follows one whose string had to be cut, and holds all of it. */
export const wholeKeyOf = (key: string): string => `WHOLE ${key}`;

const withWholeStrings = (cards: HeaderCard[]): HeaderCard[] => {
  // Another program may have given the cut card a new value since.
  const completes = (cut?: HeaderCard, whole?: HeaderCard): boolean =>
    !!cut?.value &&
    whole?.key === wholeKeyOf(cut.key) &&
    whole.value.startsWith(cut.value);
  return cards.flatMap((card, n) => {
    const next = cards[n + 1];
    if (completes(cards[n - 1], card)) return [];
    return completes(card, next) ? { ...next!, key: card.key } : card;
  });
};

/** Cards from their 80-character lines, with long strings joined up. */
export const parseCards = (lines: string[]): HeaderCard[] => {
  const cards: HeaderCard[] = [];
  let continued: HeaderCard | undefined;
  for (const line of lines) {
    let card: HeaderCard;
    let part: HeaderCard;
    if (continued && /^CONTINUE\s*'/.test(line)) {
      card = continued;
      part = parseValue(card.key, line.slice(8));
      card.value = card.value.slice(0, -1) + part.value;
      card.comment = `${card.comment} ${part.comment}`.trim();
    } else {
      card = part = parseCard(line);
      if (line.trim() !== '') cards.push(card);
    }
    continued =
      part.kind === 'string' && part.value.endsWith('&') ? card : undefined;
  }
  return withWholeStrings(cards).map((card) => ({
    ...card,
    value: unescapeText(card.value),
    comment: unescapeText(card.comment),
  }));
};

const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)([ED][+-]?\d+)?$/i;

export const parseNumber = (text: string): number | null => {
  // Windows programs may write the decimal mark of the user's language.
  const trimmed = text.trim().replace(',', '.');
  const value = NUMBER.test(trimmed) ? Number(trimmed.replace(/D/i, 'E')) : NaN;
  return Number.isFinite(value) ? value : null;
};

/** The first value that `read` accepts, trying `keys` in order. */
export const findValue = <T>(
  cards: readonly HeaderCard[],
  keys: readonly string[],
  read: (value: string) => T | null | undefined,
): T | null => {
  for (const key of keys) {
    for (const card of cards) {
      if (card.key !== key || card.kind === 'commentary') continue;
      const value = read(card.value);
      if (value !== null && value !== undefined) return value;
    }
  }
  return null;
};

export const findNumber = (
  cards: readonly HeaderCard[],
  ...keys: string[]
): number | null => findValue(cards, keys, parseNumber);

export const findText = (
  cards: readonly HeaderCard[],
  ...keys: string[]
): string | null => findValue(cards, keys, (value) => value.trim() || null);

export const makeCard = (
  key: string,
  value: string | number | boolean,
  comment = '',
): HeaderCard => {
  if (typeof value === 'string') {
    const kind = COMMENTARY_KEYS.includes(key) ? 'commentary' : 'string';
    return { key, value, comment, kind };
  }
  const literal =
    typeof value === 'number' ? String(value).toUpperCase() : value ? 'T' : 'F';
  return { key, value: literal, comment, kind: 'literal' };
};
