import type { FrameInfo, FrameType, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import {
  sameExposure,
  WARMTH_TOLERANCE_C,
} from '@/imaging/matching/tolerances';

import type { Profile } from './profile';
import type { Check, Finding } from './verdict';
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

const againstMajority =
  <T extends string | number>(
    finding: Finding,
    read: (info: FrameInfo) => T | null,
    agree: (value: T, reference: T) => boolean = (a, b) => a === b,
  ): Check =>
  (set) => {
    const values = set.map(({ frame }) => read(frame.info));
    const usual = majorityOf(values, agree);
    return values.map((found) =>
      found === null || usual === null || agree(found, usual)
        ? null
        : verdictOf(finding, { found, usual }),
    );
  };

const CAMERA_CHECKS = [
  againstMajority('gain', (info) => info.gain),
  againstMajority('offset', (info) => info.offset),
  againstMajority('binning', (info) => info.binning),
  againstMajority('rowOrder', (info) => info.rowOrder),
  againstMajority('pattern', (info) => info.bayerPattern),
];

export const HEADER_CHECKS: Record<MasterType, Check[]> = {
  bias: CAMERA_CHECKS,
  dark: [
    ...CAMERA_CHECKS,
    againstMajority('exposure', (info) => info.exposureSec, sameExposure),
  ],
  flat: [
    ...CAMERA_CHECKS,
    againstMajority(
      'filter',
      (info) => info.filter,
      (a, b) => a.toLowerCase() === b.toLowerCase(),
    ),
  ],
};

export const warmthNote: Check = (set) => {
  const temperatures = set.map(({ frame }) => frame.info.ccdTempC ?? NaN);
  const usual = median(temperatures);
  return temperatures.map((found) =>
    Math.abs(found - usual) > WARMTH_TOLERANCE_C
      ? verdictOf('warmth', { found: tenths(found), usual: tenths(usual) })
      : null,
  );
};
