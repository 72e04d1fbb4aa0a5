import type { FrameInfo, MasterType } from '@/fits/frame-info';

const LONGEST_WORD = 40;

/** A header's or a folder's text as part of a file name on any disk. */
const safeWord = (text: string): string =>
  [...text.replace(/[\p{Cc}\p{Cs}\s"*/:<>?\\|]+/gu, '-')]
    .slice(0, LONGEST_WORD)
    .join('');

/** Such as master_dark_120s_gain100_-10C, with no extension. A flat with no filter card goes by `label`. */
export const nameMaster = (
  type: MasterType,
  { exposureSec, gain, filter, dateObs, ccdTempC }: FrameInfo,
  label: string | null = null,
): string => {
  const exposure =
    exposureSec === null ? null : `${Number(exposureSec.toPrecision(4))}s`;
  const gainPart = gain === null ? null : `gain${gain}`;
  const temperature = ccdTempC === null ? null : `${Math.round(ccdTempC)}C`;
  // Flats belong to one night; bias and darks last for months.
  const night = /^\d{4}-\d\d-\d\d/.exec(dateObs ?? '')?.[0];
  const parts = {
    bias: [gainPart, temperature],
    dark: [exposure, gainPart, temperature],
    flat: [safeWord(filter ?? label ?? ''), exposure, gainPart, night],
  }[type];
  return ['master', type, ...parts].filter(Boolean).join('_');
};

/** `name`, numbered if it is taken. Case counts for nothing, as on a phone's disks. */
export const unusedName = (name: string, taken: Iterable<string>): string => {
  const folded = new Set(Array.from(taken, (one) => one.toLowerCase()));
  let unused = name;
  for (let n = 2; folded.has(unused.toLowerCase()); n++)
    unused = `${name}_${n}`;
  return unused;
};
