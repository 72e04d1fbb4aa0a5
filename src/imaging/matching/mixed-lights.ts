import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';

import { sameFilter } from './settings';

const MOST_NAMED = 4;

/** A night's folder often holds several filters, which do not belong in one stack. */
export const warnOfMixedLights = (lights: readonly FrameInfo[]): Phrase[] => {
  const filters: string[] = [];
  for (const { filter } of lights) {
    if (filter === null || filters.length === MOST_NAMED) continue;
    if (!filters.some((kind) => sameFilter(filter, kind))) filters.push(filter);
  }
  return filters.length > 1
    ? [{ key: 'matching.mixedFilters', values: { values: filters.join(', ') } }]
    : [];
};
