import type { ParseKeys, TFunction } from 'i18next';

export type LabelKey = ParseKeys;

/** Words kept as a key, so that they follow the language when it changes. */
export interface Phrase {
  key: LabelKey;
  values?: Record<string, string | number | Phrase>;
}

export const sayPhrase = (
  t: TFunction,
  { key, values = {} }: Phrase,
): string => {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'object' ? sayPhrase(t, value) : value,
    ]),
  );
  const count = typeof values.count === 'number' ? values.count : undefined;
  return t(key, { replace, count, defaultValue: key });
};
