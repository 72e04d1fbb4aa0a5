import { unusedName } from '@/imaging/masters/building/master-name';

import { fitsFileName, isFitsName } from './names';

const stemOf = (name: string): string => name.slice(0, name.lastIndexOf('.'));

/** A FITS file name for `wanted` that none of `present` has, in any case or Unicode form. */
export const freeFileName = (wanted: string, present: string[]): string => {
  const name = fitsFileName(wanted.normalize());
  const stem = stemOf(name);
  const taken = present
    .filter(isFitsName)
    .map((one) => stemOf(one.normalize()));
  return unusedName(stem, taken) + name.slice(stem.length);
};
