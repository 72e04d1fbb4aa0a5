import { i18n } from '..';
import { en } from '../en';
import { sayPhrase } from '../phrase';
import { zh } from '../zh';

const flatten = (labels, path = '') =>
  Object.entries(labels).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
const slots = (label) =>
  [...new Set(label.match(/{{\w+}}/g))]
    .filter((slot) => slot !== '{{count}}')
    .sort();

const chinese = new Map(flatten(zh));

test('both languages fill the same slots', () => {
  expect(flatten(en).map(([key]) => [key, slots(chinese.get(key))])).toEqual(
    flatten(en).map(([key, label]) => [key, slots(label)]),
  );
});

test('no English sentence is left in the Chinese labels', () => {
  const isEnglish = (label) => /[a-z]{3,} [a-z]{3,}/.test(label);
  expect([...chinese].filter(([, label]) => isEnglish(label))).toEqual([]);
});

test("a user's text stays text inside a label", () => {
  const name = '{{cause}} $t(faults.io) $& <b>50%</b> 猎户座';
  expect(
    sayPhrase(i18n.t, {
      key: 'faults.inFile',
      values: { name, cause: { key: 'faults.not-fits' } },
    }),
  ).toBe(`${name}: Not a FITS file`);
});

// Hermes has no Intl.PluralRules, so i18next asks every language for both English forms.
test('each count has both forms in both languages', () => {
  const stems = (labels, form) =>
    flatten(labels)
      .flatMap(([key]) =>
        key.endsWith(form) ? key.slice(0, -form.length) : [],
      )
      .sort();
  expect(stems(en, '_one')).toEqual(stems(en, '_other'));
  expect(stems(zh, '_one')).toEqual(stems(en, '_other'));
});
