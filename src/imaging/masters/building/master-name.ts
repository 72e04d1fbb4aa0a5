import type { FrameInfo, MasterType } from '@/fits/frame-info';

const LONGEST_WORD = 40;

/** A header's or a folder's text as part of a file name on any disk. */
const safeWord = (text: string): string =>
  [...text.replace(/[\p{Cc}\p{Cs}\s"*/:<>?\\|]+/gu, '-')]
    .slice(0, LONGEST_WORD)
    .join('');

/** Up to the model's number, which is what people call a camera: "ZWO CCD ASI224MC Pro" is ZWO-ASI224MC. */
const shortCamera = (camera: string): string => {
  const words = camera
    .split(/[\s:,]+/)
    .filter((word) => word && !/^(ccd|cmos|camera)$/i.test(word));
  const model = words.findIndex((word) => /\d/.test(word));
  return words.slice(0, model < 0 ? undefined : model + 1).join(' ');
};

/**
 * Such as master_dark_120s_gain100_-10C_ZWO-ASI2600MC_2026-09-14, with no
 * extension. A flat with no filter card goes by `label`.
 */
export const nameMaster = (
  type: MasterType,
  { exposureSec, gain, filter, dateObs, ccdTempC, camera }: FrameInfo,
  label: string | null = null,
): string => {
  const exposure =
    exposureSec === null ? null : `${Number(exposureSec.toPrecision(4))}s`;
  const gainPart = gain === null ? null : `gain${gain}`;
  const temperature = ccdTempC === null ? null : `${Math.round(ccdTempC)}C`;
  const day = /^\d{4}-\d\d-\d\d/.exec(dateObs ?? '')?.[0];
  const settings = {
    bias: [gainPart, temperature],
    dark: [exposure, gainPart, temperature],
    flat: [safeWord(filter ?? label ?? ''), exposure, gainPart],
  }[type];
  // The settings lead, since a name that does not fit loses its later words.
  return ['master', type, ...settings, safeWord(shortCamera(camera ?? '')), day]
    .filter(Boolean)
    .join('_');
};

/** Whether a name holds only words that `nameMaster` gives, and perhaps a number. */
export const isDefaultName = (
  name: string,
  type: MasterType,
  info: FrameInfo,
): boolean => {
  const words = nameMaster(type, info).split('_');
  return name
    .replace(/_\d{1,2}$/, '')
    .split('_')
    .every((word) => words.includes(word));
};

/** `name`, numbered if it is taken. Case counts for nothing, as on a phone's disks. */
export const unusedName = (name: string, taken: Iterable<string>): string => {
  const folded = new Set(Array.from(taken, (one) => one.toLowerCase()));
  let unused = name;
  for (let n = 2; folded.has(unused.toLowerCase()); n++)
    unused = `${name}_${n}`;
  return unused;
};
