import type { HeaderCard } from '@/fits/cards';
import { makeCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { inheritCards } from '@/fits/output-cards';
import { calibrationCards } from '@/imaging/calibration/cards';
import type { CombineMethod } from '@/imaging/combine-method';

const IMAGE_TYPES = {
  bias: 'Master Bias',
  dark: 'Master Dark',
  flat: 'Master Flat',
} as const;

// They would contradict IMAGETYP and NCOMBINE.
const SUPERSEDED = /^(FRAME|FRAMETYP|STACKCNT|NIMAGES|SNAPSHOT|LIVETIME)$/;
// In counts, which a flat no longer is.
const IN_COUNTS = /^(BUNIT|PEDESTAL|SATURATE|CBLACK|CWHITE)$/;

export interface MasterFacts {
  type: MasterType;
  reference: Frame;
  count: number;
  method: CombineMethod;
  kappa: number;
  /** The set's median, where the headers state any. */
  tempC: number | null;
  subtracted: Frame | null;
}

const subtractionCards = ({
  reference,
  subtracted,
}: MasterFacts): HeaderCard[] => {
  if (!subtracted) return [makeCard('HISTORY', 'No bias was subtracted')];
  const type = subtracted.info.imageType === 'dark' ? 'dark' : 'bias';
  return calibrationCards(reference, { [type]: subtracted }, [type]);
};

export const masterCards = (facts: MasterFacts): HeaderCard[] => {
  const { type, reference, count, method, kappa, tempC } = facts;
  return inheritCards(
    reference.cards.filter(
      ({ key }) =>
        !SUPERSEDED.test(key) && !(type === 'flat' && IN_COUNTS.test(key)),
    ),
    [
      makeCard('IMAGETYP', IMAGE_TYPES[type]),
      makeCard('NCOMBINE', count, 'frames combined'),
      makeCard('STACKMTH', method, 'combine method'),
      ...(method === 'sigma' ? [makeCard('KAPPA', kappa, 'clip limit')] : []),
      ...(tempC === null
        ? []
        : [makeCard('CCD-TEMP', tempC, 'median of the frames, C')]),
      ...(type === 'flat' ? subtractionCards(facts) : []),
    ],
  );
};

/** Such as master_dark_120s_gain100_-10C, with no extension. */
export const defaultMasterName = (
  type: MasterType,
  { exposureSec, gain, ccdTempC, filter, dateObs }: FrameInfo,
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
    flat: [filter?.replace(/[\s/\\]+/g, '-'), exposure, gainPart, night],
  }[type];
  return ['master', type, ...parts].filter(Boolean).join('_');
};
