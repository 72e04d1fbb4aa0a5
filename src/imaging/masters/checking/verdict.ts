import type { Phrase } from '@/i18n/phrase';

import type { Profile } from './profile';

/** A `spoiled` frame is left out unless the user insists; an `unusable` one always. */
const SEVERITIES = {
  good: 'good',
  warmth: 'note',
  dim: 'note',
  bright: 'note',
  fixedBands: 'note',
  type: 'spoiled',
  calibrated: 'spoiled',
  units: 'spoiled',
  combined: 'spoiled',
  camera: 'spoiled',
  gain: 'spoiled',
  offset: 'spoiled',
  binning: 'spoiled',
  readout: 'spoiled',
  pattern: 'spoiled',
  rowOrder: 'spoiled',
  exposure: 'spoiled',
  filter: 'spoiled',
  twice: 'spoiled',
  level: 'spoiled',
  leak: 'spoiled',
  stars: 'spoiled',
  bands: 'spoiled',
  hotPixels: 'spoiled',
  noise: 'spoiled',
  saturated: 'spoiled',
  unlit: 'spoiled',
  flicker: 'spoiled',
  dust: 'spoiled',
  uneven: 'spoiled',
  size: 'unusable',
  unreadable: 'unusable',
} as const;

export type Finding = keyof typeof SEVERITIES;
type Severity = (typeof SEVERITIES)[Finding];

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
  severity: SEVERITIES[finding],
  reason: { key, values },
});

export const isKeptByDefault = ({ severity }: Verdict): boolean =>
  severity === 'good' || severity === 'note';

/** The user's tick outranks any verdict but `unusable`. */
export const isKept = (verdict: Verdict, tick?: boolean): boolean =>
  verdict.severity !== 'unusable' && (tick ?? isKeptByDefault(verdict));

/** Judges frames against one another: a verdict for each that it faults, in order. */
export type Check = (set: Profile[]) => (Verdict | null)[];
