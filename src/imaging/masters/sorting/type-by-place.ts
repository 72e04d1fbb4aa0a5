import type { FrameType } from '@/fits/frame-info';
import { NEAREST_NAMES } from '@/imaging/masters/limits';

// In this order, so that a dark-flat is a dark and a light of a dark nebula is a light.
const WORDS: [FrameType, RegExp][] = [
  ['light', /^lights?$/],
  ['dark', /^(darks?|darkflats?|flatdarks?)$/],
  ['bias', /^(bias|biases)$/],
  ['flat', /^flats?$/],
];

/** The type that a file's name or its nearest folders give, for a header that states none. */
export const typeByPlace = (
  name: string,
  folder: string | null,
): FrameType | null => {
  const names = [...(folder?.split('/') ?? []), name.split('/').pop()!];
  for (const nearest of names.slice(-NEAREST_NAMES).reverse()) {
    const words = nearest.toLowerCase().split(/[^a-z]+/);
    const found = WORDS.find(([, word]) => words.some((w) => word.test(w)));
    if (found) return found[0];
  }
  return null;
};
