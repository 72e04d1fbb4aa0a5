import type { FrameInfo, FrameType, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { NEAREST_NAMES, WORDS_IN_FOLDER } from '@/imaging/masters/limits';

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

/** The calibration types that a frame is named after, by its file, its target or its folder. */
export const typesNamed = (
  name: string,
  folder: string | null,
  { target }: FrameInfo,
): MasterType[] => {
  const [own, ...folders] = nearestNames(name, folder);
  const short = folders.filter(
    (one) => (one.match(/[a-z]{3,}/gi)?.length ?? 0) <= WORDS_IN_FOLDER,
  );
  const hints = [own, target, ...short]
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter((word) => HINT.test(word));
  return MASTER_TYPES.filter((type) => hints.some((w) => w.includes(type)));
};
