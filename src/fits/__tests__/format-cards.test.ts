import { makeCard, parseCards } from '../cards';
import { formatHeader } from '../format-cards';

const linesOf = (key, value, comment) =>
  Buffer.from(formatHeader([makeCard(key, value, comment)]))
    .toString('latin1')
    .match(/.{80}/g);

const LONG = `${'n'.repeat(66)}'s loop and the nebulae around it`;

test.each(['OBJECT', 'TELESCOP', 'DATE-OBS', 'CTYPE1A'])(
  'a long %s is cut to one card, and read back whole from the next',
  (key) => {
    const lines = linesOf(key, LONG);
    expect(lines[0].trim()).toBe(`${key.padEnd(8)}= '${'n'.repeat(66)}'`);
    expect(lines[1]).toMatch(new RegExp(`^HIERARCH WHOLE ${key} = 'n+&'$`));
    expect(parseCards(lines)[0]).toEqual(makeCard(key, LONG));
    expect(parseCards(lines)[1].key).toBe('LONGSTRN');
  },
);

test('a cut string that another program has changed keeps its new value', () => {
  const [, ...rest] = linesOf('OBJECT', LONG);
  expect(parseCards(["OBJECT  = 'M 42'", ...rest])[0].value).toBe('M 42');
});

test('other scripts are written as escapes, and no card ends inside one', () => {
  expect(linesOf('FILTER', 'Hα 🔭')[0].trim()).toBe(
    String.raw`FILTER  = 'H\u{3B1} \u{1F52D}'`,
  );
  expect(linesOf('OBJECT', '星'.repeat(9))[0].trim()).toBe(
    `OBJECT  = '${String.raw`\u{661F}`.repeat(8)}'`,
  );
  const history = parseCards(linesOf('HISTORY', `a${'星'.repeat(9)}`));
  expect(history.slice(0, 2).map(({ value }) => value)).toEqual([
    `a${'星'.repeat(8)}`,
    '星',
  ]);
});

test.each([
  'Hα',
  'Gr\ufffdn',
  "IC 434 马头星云与火焰星云 'NGC 2024' 🔭",
  String.raw`\u{3B1} \\u{5C} \α D:\u2024`,
])('%s survives in any card, with its comment', (text) => {
  for (const key of ['FILTER', 'INSTRUME']) {
    const card = makeCard(key, text, text.length < 9 ? '目标' : '');
    expect(parseCards(linesOf(key, text, card.comment))[0]).toEqual(card);
  }
});

test.each([String.raw`D:\u2024\users`, String.raw`\u{A} \u{27} \u{110000}`])(
  'another program’s %s is read as it stands',
  (text) => {
    expect(parseCards([`FILENAME= '${text}'`])[0].value).toBe(text);
  },
);

test('any other long string is continued', () => {
  expect(parseCards(linesOf('CALIBDRK', LONG))[0].value).toBe(LONG);
});
