// A header may hold only ASCII, so any other character is written as \u{3B1}.
// The braces keep a Windows path such as D:\u2024 from being taken for one.

const ESCAPE = /\\u\{(5C|[89A-F][\dA-F]|[1-9A-F][\dA-F]{2,4}|10[\dA-F]{4})\}/g;

/** Text as printable ASCII. A backslash is escaped only where it would be read as an escape. */
export const escapeText = (text: string): string =>
  text.replace(/[^ -~]|\\(?=u\{)/gu, (character) => {
    const code = character.codePointAt(0)!;
    const isControl = code < 0x20 || code === 0x7f;
    return isControl ? ' ' : `\\u{${code.toString(16).toUpperCase()}}`;
  });

export const unescapeText = (text: string): string =>
  text.replace(ESCAPE, (_, code: string) =>
    String.fromCodePoint(parseInt(code, 16)),
  );

/** Escaped text by character, so that no card ends inside an escape. */
export const charactersOf = (escaped: string): string[] =>
  escaped.match(/\\u\{[\dA-F]+\}|./g) ?? [];
