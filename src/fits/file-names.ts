export const FITS_EXTENSIONS = ['fits', 'fit', 'fts'];

const PACKERS = ['gz', 'bz2', 'xz', 'zst', 'z', 'zip', '7z'];

// fpack's ".fz" and XMM-Newton's ".ftz" mean FITS by themselves.
const COMPRESSED_ENDING = new RegExp(
  `\\.(fz|ftz|(${FITS_EXTENSIONS.join('|')})\\.(${PACKERS.join('|')}))$`,
  'i',
);

export const isCompressedName = (name: string): boolean =>
  COMPRESSED_ENDING.test(name);
