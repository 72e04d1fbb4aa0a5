import type { FrameType, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import { settingsOf } from '@/imaging/matching/settings';
import { WARMTH_TOLERANCE_C } from '@/imaging/matching/tolerances';

import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

export const typeName = (type: FrameType): Phrase => ({
  key: `checks.types.${type}`,
});

/**
 * The type that belongs in this master. Where no header states the chosen
 * one, the capture program has mislabelled them all, and the majority stands.
 */
export const expectedType = (
  set: Profile[],
  chosen: MasterType,
): FrameType | null => {
  const stated = set.map(({ frame }) => frame.info.imageType);
  return stated.includes(chosen) ? chosen : majorityOf(stated);
};

export const typeCheck =
  (chosen: MasterType): Check =>
  (set) => {
    const expected = expectedType(set, chosen);
    return set.map(({ frame: { info } }) =>
      info.imageType === null || info.imageType === expected
        ? null
        : verdictOf('type', { found: typeName(info.imageType) }),
    );
  };

/** A master is often saved beside its own frames. A set of masters alone may be combined. */
export const combinedCheck: Check = (set) => {
  const counts = set.map(({ frame }) => frame.info.combinedCount ?? 1);
  if (median(counts) > 1) return [];
  return counts.map((frames) =>
    frames > 1 ? verdictOf('combined', { frames }) : null,
  );
};

/** Each setting that the type depends on is held against the majority's. */
export const settingChecks = (type: MasterType): Check[] =>
  settingsOf(type).map(({ name, read, agree }) => (set) => {
    const values = set.map(({ frame }) => read(frame.info));
    const usual = majorityOf(values, agree);
    return values.map((found) =>
      found === null || usual === null || agree(found, usual)
        ? null
        : verdictOf(name, { found, usual }),
    );
  });

export const warmthNote: Check = (set) => {
  const temperatures = set.map(({ frame }) => frame.info.ccdTempC ?? NaN);
  const usual = median(temperatures);
  return temperatures.map((found) =>
    Math.abs(found - usual) > WARMTH_TOLERANCE_C
      ? verdictOf('warmth', { found: tenths(found), usual: tenths(usual) })
      : null,
  );
};
