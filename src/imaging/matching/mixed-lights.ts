import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';

import { sameExposure, sameFilter, showSeconds } from './settings';

const MOST_NAMED = 4;

const kindsOf = <T>(
  values: (T | null)[],
  agree: (a: T, b: T) => boolean,
): T[] => {
  const kinds: T[] = [];
  for (const value of values) {
    if (
      value !== null &&
      kinds.length < MOST_NAMED &&
      !kinds.some((kind) => agree(value, kind))
    )
      kinds.push(value);
  }
  return kinds;
};

/** A night's folder often holds several filters or exposures, which do not belong in one stack. */
export const warnOfMixedLights = (lights: readonly FrameInfo[]): Phrase[] => {
  const kinds = {
    filters: kindsOf(
      lights.map(({ filter }) => filter),
      sameFilter,
    ),
    exposures: kindsOf(
      lights.map(({ exposureSec }) => exposureSec),
      sameExposure,
    ).map(showSeconds),
  };
  return (['filters', 'exposures'] as const)
    .filter((trait) => kinds[trait].length > 1)
    .map((trait) => ({
      key: `matching.mixed.${trait}`,
      values: { values: kinds[trait].join(', ') },
    }));
};
