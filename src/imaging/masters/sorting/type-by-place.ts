import type { FrameInfo, FrameType, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { NEAREST_NAMES } from '@/imaging/masters/limits';

// In this order, so that a dark-flat is a dark and a light of a dark nebula is a light.
const WORDS: [FrameType, RegExp][] = [
  ['light', /^lights?$/],
  ['dark', /^(darks?|darkflats?|flatdarks?)$/],
  ['bias', /^(bias|biases)$/],
  ['flat', /^flats?$/],
];

/** The file's own name, then its folders' outwards. */
const nearestNames = (name: string, folder: string | null): string[] =>
  [...(folder?.split('/') ?? []), name.split('/').pop()!]
    .slice(-NEAREST_NAMES)
    .reverse();

/** The type that a file's name or its nearest folders give, for a header that states none. */
export const typeByPlace = (
  name: string,
  folder: string | null,
): FrameType | null => {
  for (const nearest of nearestNames(name, folder)) {
    const words = nearest.toLowerCase().split(/[^a-z]+/);
    const found = WORDS.find(([, word]) => words.some((w) => word.test(w)));
    if (found) return found[0];
  }
  return null;
};

// Looser than those, since the pixels have the last word. "NOAUTODARK" is none.
const HINT =
  /^(sky|dome|twi|twilight|dark|flat)?(bias|dark|flat)(e?s|fields?|frames?)?$/;

const QUALIFIER =
  /^(sky|dome|twilight|panel|field|frames?|wizard|raw|lum|red|green|blue|oiii|sii)$/;

/** Those of three letters or more, so that neither "M 31" nor "Ha" is one. */
const wordsOf = (text: string): string[] =>
  text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[a-z]{3,}/g) ?? [];

const saysNothingElse = (words: string[]): boolean =>
  words.every((word) => HINT.test(word) || QUALIFIER.test(word));

/**
 * The calibration types that a frame is named after. Lights with few stars look
 * like darks, so a target or a folder counts only if it says nothing else:
 * not "Dark Shark" or "dark site", nor those words in the file's name.
 */
export const typesNamed = (
  name: string,
  folder: string | null,
  info: FrameInfo,
): MasterType[] => {
  const [own, ...folders] = nearestNames(name, folder).map(wordsOf);
  const places = [wordsOf(info.target ?? ''), ...folders];
  const borrowed = places
    .filter((words) => !saysNothingElse(words))
    .filter((words) => words.every((word) => own!.includes(word)))
    .flat();
  const hints = [
    ...own!.filter((word) => !borrowed.includes(word)),
    ...places.filter(saysNothingElse).flat(),
  ].filter((word) => HINT.test(word));
  return MASTER_TYPES.filter((type) => hints.some((w) => w.includes(type)));
};
