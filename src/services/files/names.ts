import { FITS_EXTENSIONS, isCompressedName } from '@/fits/file-names';
import { naturalKey, sortedBy } from '@/helpers/natural-order';
import type { FileLocation } from '@/services/file-access';

export { FITS_EXTENSIONS };
export const FITS_MIME_TYPE = 'application/fits';
export const CSV_MIME_TYPE = 'text/csv';

const FITS_ENDING = new RegExp(`\\.(${FITS_EXTENSIONS.join('|')})$`, 'i');

/** File systems take 255 bytes, and a character takes up to 4. */
const LONGEST_STEM = 200;

/** Hidden entries include the "._" twin that macOS writes beside each frame on a card. */
export const isHidden = (name: string): boolean => name.startsWith('.');

/** Compressed files are listed too, so that the user is told why they do not open. */
export const isFitsName = (name: string): boolean =>
  (FITS_ENDING.test(name) || isCompressedName(name)) && !isHidden(name);

/** The user's words as the stem of one file name that any disk, FAT cards too, accepts. */
const safeStem = (words: string): string => {
  const characters = [
    ...words.replace(/[\p{Cc}\p{Cs}"*/:<>?\\|]/gu, '_').replace(/^[.\s]+/, ''),
  ].slice(0, LONGEST_STEM);
  while (new TextEncoder().encode(characters.join('')).length > LONGEST_STEM) {
    characters.pop();
  }
  return characters.join('').trim();
};

export const fitsFileName = (name: string): string =>
  (safeStem(name.replace(FITS_ENDING, '')) || 'frame') +
  (FITS_ENDING.exec(name)?.[0] ?? '.fits');

export const csvFileName = (name: string): string =>
  `${safeStem(name) || 'frames'}.csv`;

/** Frame 2 before frame 10: dialogs and folders list files in no set order. */
export const inNameOrder = <T extends FileLocation>(locations: T[]): T[] =>
  sortedBy(locations, ({ displayName }) => [naturalKey(displayName)]);
