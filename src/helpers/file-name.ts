/** A name as shown where it may not fit. Only `head` and `rest` may be cut. */
export interface NameParts {
  head: string;
  kept: string;
  rest: string;
}

/** As much of a name's end as is never cut. */
const KEPT_END = 12;

const SETTING_BEFORE = /(gain|offset|iso|bin|temp|exp)[ _-]?$|\d[.,x]$/i;
const UNIT_AFTER =
  /^([.,]\d|°|(s|sec|secs|ms|min|c|f|deg|nm|mm|x\d)(?![a-z]))/i;

/** Capture programs count frames, or stamp their time, in the last long number that is no setting. */
const frameNumberIn = (name: string): RegExpMatchArray | undefined => {
  const counts = [...name.matchAll(/\d{4}-\d\d-\d\d(?!\d)|\d+/g)].filter(
    ({ 0: digits, index }) =>
      !SETTING_BEFORE.test(name.slice(0, index)) &&
      !UNIT_AFTER.test(name.slice(index + digits.length)),
  );
  const last = counts.at(-1);
  if (last && /^(\.\w+)?$/.test(name.slice(last.index + last[0].length)))
    return last;
  return counts.filter(([digits]) => digits.length > 2).at(-1) ?? last;
};

/** Splits a long name about its frame number; null for a short one. */
export const splitName = (name: string): NameParts | null => {
  if (name.length <= KEPT_END) return null;
  const number = frameNumberIn(name);
  if (!number) {
    const letters = [...name];
    const kept = letters.splice(-KEPT_END).join('');
    return { head: letters.join(''), kept, rest: '' };
  }
  const numberEnd = number.index! + number[0].length;
  const start = Math.max(number.index!, numberEnd - KEPT_END);
  const end = name.length - numberEnd > KEPT_END ? numberEnd : name.length;
  return {
    head: name.slice(0, start),
    kept: name.slice(start, end),
    rest: name.slice(end),
  };
};
