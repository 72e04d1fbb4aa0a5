import { findText } from '@/fits/cards';
import type { FrameType, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import { formatScaleOf } from '@/imaging/calibration/units';
import { FEWEST_FRAMES, LONGEST_BIAS_SEC } from '@/imaging/masters/limits';
import { isCombined } from '@/imaging/masters/sorting/frame-sets';
import { TEMPERATURE_TOLERANCE_C } from '@/imaging/matching/limits';
import { settingsOf } from '@/imaging/matching/settings';

import type { Profile } from './profile';
import type { Check, Verdict } from './verdict';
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

/**
 * Faults the frames that something has been done to, unless they are most of
 * the set and the raw ones could make no master.
 */
const amongRaw =
  (faultOf: (profile: Profile) => Verdict | null): Check =>
  (set) => {
    const verdicts = set.map(faultOf);
    const raw = verdicts.filter((verdict) => !verdict).length;
    return raw >= Math.min(FEWEST_FRAMES, set.length / 2) ? verdicts : [];
  };

/** Other programs save their masters and their calibrated frames beside the raw ones. */
export const RAW_CHECKS: Check[] = [
  amongRaw(({ frame: { info, cards } }) => {
    if (isCombined(info))
      return verdictOf('combined', { frames: info.combinedCount! });
    return /master/i.test(findText(cards, 'IMAGETYP') ?? '')
      ? verdictOf('combined', undefined, 'checks.reasons.master')
      : null;
  }),
  amongRaw(({ frame }) =>
    frame.info.biasRemoved ? verdictOf('calibrated') : null,
  ),
  amongRaw(({ frame, level, peak }) =>
    formatScaleOf(frame.info, { level, highest: peak }) === 1
      ? verdictOf('units')
      : null,
  ),
];

export const depthCheck: Check = (set) => {
  const depths = set.map(({ frame }) => (frame.info.bitpix === 8 ? 8 : 16));
  const usual = majorityOf(depths)!;
  return depths.map((found) =>
    found === usual
      ? null
      : verdictOf('units', { found, usual }, 'checks.reasons.depth'),
  );
};

/** Bias frames may differ in exposure, so long as it lets no dark current gather. */
export const longBiasCheck: Check = (set) => {
  const exposures = set.map(({ frame }) => frame.info.exposureSec ?? NaN);
  const usual = median(exposures.filter((sec) => sec < LONGEST_BIAS_SEC / 2));
  return exposures.map((found) =>
    found >= LONGEST_BIAS_SEC && found > usual
      ? verdictOf('exposure', { found, usual })
      : null,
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

export const temperatureNote: Check = (set) => {
  const temperatures = set.map(({ frame }) => frame.info.ccdTempC ?? NaN);
  const usual = median(temperatures);
  return temperatures.map((found) =>
    Math.abs(found - usual) > TEMPERATURE_TOLERANCE_C
      ? verdictOf('warmth', { found: tenths(found), usual: tenths(usual) })
      : null,
  );
};
