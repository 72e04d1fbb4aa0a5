import type { checks } from '@/i18n/en/checks';
import type { Phrase } from '@/i18n/phrase';

import type { Profile } from './profile';

export type Finding = keyof typeof checks.traits;

/** A `spoiled` frame is left out unless the user insists; an `unusable` one always. */
type Severity = 'good' | 'note' | 'spoiled' | 'unusable';

/** Any other finding spoils a frame. */
const SEVERITIES: Partial<Record<Finding, Severity>> = {
  good: 'good',
  warmth: 'note',
  dim: 'note',
  bright: 'note',
  fixedBands: 'note',
  size: 'unusable',
  unreadable: 'unusable',
};

export interface Verdict {
  finding: Finding;
  severity: Severity;
  reason: Phrase;
}

export const verdictOf = (
  finding: Finding,
  values?: Phrase['values'],
  key: Phrase['key'] = `checks.reasons.${finding}`,
): Verdict => ({
  finding,
  severity: SEVERITIES[finding] ?? 'spoiled',
  reason: { key, values },
});

export const isKeptByDefault = ({ severity }: Verdict): boolean =>
  severity === 'good' || severity === 'note';

/** The user's tick outranks any verdict but `unusable`. */
export const isKept = (verdict: Verdict, tick?: boolean): boolean =>
  verdict.severity !== 'unusable' && (tick ?? isKeptByDefault(verdict));

/** Judges frames against one another: a verdict for each that it faults, in order. */
export type Check = (set: Profile[]) => (Verdict | null)[];
