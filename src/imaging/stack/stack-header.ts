import type { HeaderCard } from '@/fits/cards';
import { findNumber, makeCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import { ASTAP_COUNTS, KEYWORDS } from '@/fits/keywords';
import {
  inheritCards,
  withoutBayerCards,
  withoutCards,
} from '@/fits/output-cards';
import { CALIBRATION_KEY } from '@/imaging/calibration/cards';
import { NORMALISATION_KEY } from '@/imaging/normalisation/cards';

import { isStack } from './misfit';

// True of one light, or of the stack that it came from: totals, counts, ends and masters.
const OUTDATED = [
  ...KEYWORDS.totalExposure,
  ...KEYWORDS.frameCount,
  ASTAP_COUNTS.light,
];
const OUTDATED_KEY = /^(SUBEXP|KAPPA|EXPEND|(DATE|MJD|JD)-(END|AVG))$/;

/** The cards of a light that are read after its header has been summed up. */
export const NEEDED_KEYS: readonly string[] = KEYWORDS.totalExposure;

const secondsIn = ({ info, cards }: Frame): number => {
  const seconds = info.exposureSec ?? NaN;
  return isStack(info)
    ? (findNumber(cards, ...KEYWORDS.totalExposure) ??
        seconds * info.combinedCount!)
    : seconds;
};

/** The seconds of light in a stack; null unless every light states its own. */
export const totalExposure = (lights: readonly Frame[]): number | null => {
  const total = lights.reduce((sum, light) => sum + secondsIn(light), 0);
  return Number.isFinite(total) ? Number(total.toPrecision(9)) : null;
};

/** The reference's cards that stay true, the total exposure, and `added`. */
export const stackCards = (
  reference: Frame,
  exposureSec: number | null,
  added: readonly HeaderCard[],
): HeaderCard[] =>
  inheritCards(
    withoutCards(withoutBayerCards(reference.cards), OUTDATED).filter(
      ({ key }) =>
        ![OUTDATED_KEY, CALIBRATION_KEY, NORMALISATION_KEY].some((old) =>
          old.test(key),
        ),
    ),
    exposureSec === null
      ? added
      : [...added, makeCard('LIVETIME', exposureSec, '[s] total exposure')],
  );
