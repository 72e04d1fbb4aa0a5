import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { sameSize } from '@/fits/shape';
import type { Phrase } from '@/i18n/phrase';
import { masterName } from '@/imaging/calibration/masters';

import type { Finding, Target } from './traits';
import { TRAITS } from './traits';

/** Best first. Only a master of another size cannot be used. */
export const FITS = ['full', 'unknown', 'differs', 'other-size'] as const;
export type Fit = (typeof FITS)[number];

export interface Match {
  fit: Fit;
  /** Never empty: "Matches", or each difference and then each unknown. */
  reasons: Phrase[];
  findings: Finding[];
}

const reasonsOf = (findings: Finding[], state: Finding['state']): Phrase[] =>
  findings.flatMap(
    (finding) => (finding.state === state && finding.reason) || [],
  );

/** A full match states, and agrees on, all that the target states. */
export const matchMaster = (
  type: MasterType,
  master: FrameInfo,
  target: Target,
): Match => {
  const [first] = target.frames;
  if (first && !sameSize(master, first))
    return {
      fit: 'other-size',
      reasons: [{ key: 'matching.otherSize' }],
      findings: [],
    };
  const findings = TRAITS[type].flatMap((trait) => trait(master, target) ?? []);
  const differences = reasonsOf(findings, 'differs');
  const reasons = [...differences, ...reasonsOf(findings, 'unknown')];
  if (reasons.length === 0)
    return { fit: 'full', reasons: [{ key: 'matching.matches' }], findings };
  return {
    fit: differences.length > 0 ? 'differs' : 'unknown',
    reasons,
    findings,
  };
};

/** One for each stated difference between a master and the lights. None of them blocks. */
export const warnOfDifferences = (
  type: MasterType,
  master: FrameInfo,
  lights: readonly FrameInfo[],
): Phrase[] =>
  reasonsOf(
    matchMaster(type, master, { kind: 'lights', frames: lights }).findings,
    'differs',
  ).map((reason) => ({
    key: 'matching.warning',
    values: { master: masterName(type), reason },
  }));
