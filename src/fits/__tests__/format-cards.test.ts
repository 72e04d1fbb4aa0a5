import { makeCard, parseCards } from '../cards';
import { formatHeader } from '../format-cards';

const linesOf = (key, value) =>
  Buffer.from(formatHeader([makeCard(key, value)]))
    .toString('latin1')
    .match(/.{80}/g);

const LONG = `${'n'.repeat(66)}'s loop and the nebulae around it`;

test.each(['OBJECT', 'TELESCOP', 'DATE-OBS', 'CTYPE1A'])(
  'a long %s is cut to one card, and kept whole in a comment',
  (key) => {
    const lines = linesOf(key, LONG);
    expect(lines.filter((line) => /^(CONTINUE|LONGSTRN)/.test(line))).toEqual(
      [],
    );
    const [card, ...rest] = parseCards(lines);
    expect(card).toMatchObject({ key, value: 'n'.repeat(66) });
    const comments = rest.filter((each) => each.key === 'COMMENT');
    expect(comments.map(({ value }) => value).join('')).toBe(`${key} ${LONG}`);
  },
);

test('any other long string is continued', () => {
  expect(parseCards(linesOf('CALIBDRK', LONG))[0].value).toBe(LONG);
});
