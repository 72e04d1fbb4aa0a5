import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

// What file managers add to a copy's name.
const COPY_MARK = /cop(y|ie|ia)|kopie|副本|拷贝|\(\d+\)/i;

const stemOf = ({ frame }: Profile): string =>
  frame.file.name.replace(/^.*\/|\.\w+$/g, '');

/** A copy's name often sorts before its original's. */
const isNamedAsCopy = (name: string, of: string): boolean =>
  (name !== of && name.includes(of)) ||
  (COPY_MARK.test(name) && !COPY_MARK.test(of));

/** Noise makes every exposure unique, so equal tiles mean one exposure. */
export const twiceCheck: Check = (set) => {
  const keys = set.map(({ tiles, noise, checksum, frame }) =>
    noise > 0 ? `${noise} ${checksum} ${tiles.join()}` : frame.file.name,
  );
  const originals = new Map<string, Profile>();
  set.forEach((profile, n) => {
    const earlier = originals.get(keys[n]!);
    if (!earlier || isNamedAsCopy(stemOf(earlier), stemOf(profile)))
      originals.set(keys[n]!, profile);
  });
  return set.map((profile, n) => {
    const original = originals.get(keys[n]!)!;
    return original === profile
      ? null
      : verdictOf('twice', { name: original.frame.file.name });
  });
};
