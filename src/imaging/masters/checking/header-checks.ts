import { findText } from '@/fits/cards';
import type { FrameInfo, FrameType, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { findOriginals } from '@/imaging/basics/copies';
import { majorityOf } from '@/imaging/basics/majority';
import { median } from '@/imaging/basics/statistics';
import { sizeText, tenths } from '@/imaging/basics/wording';
import { formatScaleOf } from '@/imaging/calibration/units';
import { FEWEST_FRAMES, LONGEST_BIAS_SEC } from '@/imaging/masters/limits';
import { isCombined } from '@/imaging/masters/sorting/frame-sets';
import { TEMPERATURE_TOLERANCE_C } from '@/imaging/matching/limits';
import { settingsOf } from '@/imaging/matching/settings';

import type { Profile } from './profile';
import type { Check, Finding, Verdict } from './verdict';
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

const typeCheck =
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
const RAW_CHECKS: Check[] = [
  amongRaw(({ frame: { info, cards } }) => {
    if (isCombined(info))
      return verdictOf('combined', { frames: info.combinedCount! });
    return /master/i.test(findText(cards, 'IMAGETYP') ?? '') ||
      findText(cards, 'COMBINED') === 'T'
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

/** Holds a value against the majority's. An unknown one is no mismatch. */
const majorityCheck =
  <T extends string | number>(
    finding: Finding,
    read: (info: FrameInfo) => T | null,
    agree: (one: T, other: T) => boolean = Object.is,
    key?: Phrase['key'],
  ): Check =>
  (set) => {
    const values = set.map(({ frame }) => read(frame.info));
    const usual = majorityOf(values, agree);
    return values.map((found) =>
      found === null || usual === null || agree(found, usual)
        ? null
        : verdictOf(finding, { found, usual }, key),
    );
  };

const depthOf = ({ bitpix }: FrameInfo): number => (bitpix === 8 ? 8 : 16);

/** Noise makes every exposure unique, so equal tiles and hot pixels mean one exposure. */
const twiceCheck: Check = (set) =>
  findOriginals(
    set.map(({ tiles, noise, spots, frame: { file } }) => ({
      name: file.name,
      pixelHash: noise > 0 ? [noise, tiles, ...spots.hot].join() : file.name,
    })),
  ).map((name) => (name === null ? null : verdictOf('twice', { name })));

/** What tells that a frame is not one of the set at all. */
export const headerChecks = (type: MasterType): Check[] => [
  typeCheck(type),
  majorityCheck('size', sizeText),
  twiceCheck,
  ...RAW_CHECKS,
  majorityCheck('units', depthOf, Object.is, 'checks.reasons.depth'),
  ...settingsOf(type).map(({ name, read, agree }) =>
    majorityCheck(name, read, agree),
  ),
  ...(type === 'bias' ? [longBiasCheck] : []),
];

export const temperatureNote: Check = (set) => {
  const temperatures = set.map(({ frame }) => frame.info.ccdTempC ?? NaN);
  const usual = median(temperatures);
  return temperatures.map((found) =>
    Math.abs(found - usual) > TEMPERATURE_TOLERANCE_C
      ? verdictOf('warmth', { found: tenths(found), usual: tenths(usual) })
      : null,
  );
};
