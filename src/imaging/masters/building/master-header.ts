import type { HeaderCard } from '@/fits/cards';
import { findNumber, findText, makeCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { KEYWORDS, NO_BIAS } from '@/fits/keywords';
import { combineCards, inheritCards, withoutCards } from '@/fits/output-cards';
import { meanOf, median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import { calibrationCards } from '@/imaging/calibration/cards';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Profile } from '@/imaging/masters/checking/profile';
import { alikeFrames } from '@/imaging/masters/checking/review';

import { nameMaster } from './master-name';

const IMAGE_TYPES = {
  bias: 'Master Bias',
  dark: 'Master Dark',
  flat: 'Master Flat',
} as const;

// True of one frame only. The master states its own type and count.
const SUPERSEDED = [
  ...KEYWORDS.type,
  ...KEYWORDS.frameCount,
  ...KEYWORDS.totalExposure,
];
// In counts, which a flat no longer is.
const IN_COUNTS = ['BUNIT', 'PEDESTAL', 'SATURATE', 'CBLACK', 'CWHITE'];

export const FILLED_STARS_KEY = 'STARFILL';

interface MasterFacts {
  type: MasterType;
  frames: Profile[];
  method: CombineMethod;
  kappa: number;
  subtracted: Frame | null;
  /** What brought each flat to a mean of 1. */
  scales: number[];
  /** Null unless these are twilight flats. */
  filledStars?: number | null;
}

/** The frame whose header the master inherits: a typical one, not one ticked against its verdict. */
const referenceOf = (type: MasterType, frames: Profile[]): Frame => {
  const alike = alikeFrames(type, frames);
  const secondsOf = ({ frame }: Profile): number =>
    frame.info.exposureSec ?? NaN;
  // Lights are matched to a dark by its exposure, so that is the middle one.
  const seconds = alike
    .map(secondsOf)
    .filter((sec) => sec >= 0)
    .sort((a, b) => a - b);
  const middle = seconds[seconds.length >> 1];
  const typical =
    type === 'dark'
      ? alike.find((one) => secondsOf(one) === middle)
      : undefined;
  return (typical ?? alike[0] ?? frames[0]!).frame;
};

/** NaN where no header states one. */
const temperatureOf = (frames: Profile[]): number =>
  tenths(median(frames.map(({ frame }) => frame.info.ccdTempC ?? NaN)));

const subtractionCards = (
  reference: Frame,
  { subtracted, scales, method }: MasterFacts,
): HeaderCard[] => {
  if (!subtracted) {
    // The bias was scaled with each frame, and then combined as they were.
    const level = 1 / (method === 'median' ? median(scales) : meanOf(scales));
    return [
      makeCard('HISTORY', NO_BIAS.history),
      makeCard(
        NO_BIAS.levelKey,
        Number(level.toPrecision(6)),
        'level of the frames, with their bias',
      ),
    ];
  }
  const type = subtracted.info.imageType === 'dark' ? 'dark' : 'bias';
  return calibrationCards(reference, { [type]: subtracted }, [type]);
};

export const masterCards = (facts: MasterFacts): HeaderCard[] => {
  const { type, frames, method, kappa, filledStars = null } = facts;
  const reference = referenceOf(type, frames);
  const tempC = temperatureOf(frames);
  return inheritCards(
    withoutCards(reference.cards, [
      ...SUPERSEDED,
      ...(type === 'flat' ? IN_COUNTS : []),
    ]),
    [
      makeCard('IMAGETYP', IMAGE_TYPES[type]),
      ...combineCards(frames.length, method, kappa),
      ...(Number.isNaN(tempC)
        ? []
        : [makeCard('CCD-TEMP', tempC, 'median of the frames, C')]),
      ...(type === 'flat' ? subtractionCards(reference, facts) : []),
      ...(filledStars === null
        ? []
        : [
            makeCard(
              FILLED_STARS_KEY,
              filledStars,
              'stars filled from the flat around them',
            ),
          ]),
    ],
  );
};

/** How a master was made, where its header tells. */
export interface Making {
  method: string | null;
  kappa: number | null;
  /** The file of the bias or dark-flat that was taken off. */
  subtracted: string | null;
}

export const readMaking = ({ cards }: Frame): Making => ({
  method: findText(cards, 'STACKMTH'),
  kappa: findNumber(cards, 'KAPPA'),
  subtracted: findText(cards, 'CALIBDRK', 'CALIBIAS'),
});

/** What the master of these frames will say of itself. */
export const describeMaster = (
  type: MasterType,
  frames: Profile[],
): FrameInfo => {
  const tempC = temperatureOf(frames);
  return {
    ...referenceOf(type, frames).info,
    imageType: type,
    ccdTempC: Number.isNaN(tempC) ? null : tempC,
    combinedCount: frames.length,
  };
};

export const defaultMasterName = (
  type: MasterType,
  frames: Profile[],
): string => nameMaster(type, describeMaster(type, frames));
