import type { HeaderCard } from '@/fits/cards';
import { makeCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { combineCards, inheritCards } from '@/fits/output-cards';
import { median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import { calibrationCards } from '@/imaging/calibration/cards';
import type { CombineMethod } from '@/imaging/combine/method';

import type { Profile } from './profile';
import { alikeFrames } from './review';

const IMAGE_TYPES = {
  bias: 'Master Bias',
  dark: 'Master Dark',
  flat: 'Master Flat',
} as const;

// They would contradict IMAGETYP and NCOMBINE.
const SUPERSEDED = /^(FRAME|FRAMETYP|STACKCNT|NIMAGES|SNAPSHOT|LIVETIME)$/;
// In counts, which a flat no longer is.
const IN_COUNTS = /^(BUNIT|PEDESTAL|SATURATE|CBLACK|CWHITE)$/;

interface MasterFacts {
  type: MasterType;
  frames: Profile[];
  method: CombineMethod;
  kappa: number;
  subtracted: Frame | null;
}

/** A frame ticked against its verdict does not speak for the set. */
const referenceOf = (type: MasterType, frames: Profile[]): Frame =>
  (alikeFrames(type, frames)[0] ?? frames[0]!).frame;

/** NaN where no header states one. */
const temperatureOf = (frames: Profile[]): number =>
  tenths(median(frames.map(({ frame }) => frame.info.ccdTempC ?? NaN)));

const subtractionCards = (
  reference: Frame,
  subtracted: Frame | null,
): HeaderCard[] => {
  if (!subtracted) return [makeCard('HISTORY', 'No bias was subtracted')];
  const type = subtracted.info.imageType === 'dark' ? 'dark' : 'bias';
  return calibrationCards(reference, { [type]: subtracted }, [type]);
};

export const masterCards = (facts: MasterFacts): HeaderCard[] => {
  const { type, frames, method, kappa, subtracted } = facts;
  const reference = referenceOf(type, frames);
  const tempC = temperatureOf(frames);
  return inheritCards(
    reference.cards.filter(
      ({ key }) =>
        !SUPERSEDED.test(key) && !(type === 'flat' && IN_COUNTS.test(key)),
    ),
    [
      makeCard('IMAGETYP', IMAGE_TYPES[type]),
      ...combineCards(frames.length, method, kappa),
      ...(Number.isNaN(tempC)
        ? []
        : [makeCard('CCD-TEMP', tempC, 'median of the frames, C')]),
      ...(type === 'flat' ? subtractionCards(reference, subtracted) : []),
    ],
  );
};

/** Such as master_dark_120s_gain100_-10C, with no extension. */
export const defaultMasterName = (
  type: MasterType,
  frames: Profile[],
): string => {
  const { exposureSec, gain, filter, dateObs } = referenceOf(type, frames).info;
  const tempC = temperatureOf(frames);
  const exposure =
    exposureSec === null ? null : `${Number(exposureSec.toPrecision(4))}s`;
  const gainPart = gain === null ? null : `gain${gain}`;
  const temperature = Number.isNaN(tempC) ? null : `${Math.round(tempC)}C`;
  // Flats belong to one night; bias and darks last for months.
  const night = /^\d{4}-\d\d-\d\d/.exec(dateObs ?? '')?.[0];
  const parts = {
    bias: [gainPart, temperature],
    dark: [exposure, gainPart, temperature],
    flat: [filter?.replace(/[\s/\\]+/g, '-'), exposure, gainPart, night],
  }[type];
  return ['master', type, ...parts].filter(Boolean).join('_');
};
