import type { TFunction } from 'i18next';

import { accessOf } from '@/actions/files/checks';
import { isUnsaved } from '@/actions/files/outputs';
import type { FrameInfo, FrameType, MasterType } from '@/fits/frame-info';
import { formatExposure, formatTemperature, joinFacts } from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';
import type { Verdict } from '@/imaging/masters/checking/verdict';
import type { Fit } from '@/imaging/matching/match';
import type { FileRecord } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';

/** What a master is for: "Dark", "120 s", "gain 100", "-10 °C". */
export const titleFacts = (
  t: TFunction,
  { type, info }: ListedMaster,
): (string | null | false)[] => [
  t(`common.type.${type}`),
  type === 'flat' && info.filter,
  type !== 'bias' && formatExposure(info.exposureSec),
  info.gain !== null && t('common.setting.gain', { value: info.gain }),
  type !== 'flat' &&
    info.ccdTempC !== null &&
    formatTemperature(Math.round(info.ccdTempC)),
];

/** A chip for a master's file, unless that is saved and in reach. */
export const troubleOf = (
  t: TFunction,
  file: FileRecord,
): { label: string; tone: Tone } | null => {
  const access = accessOf(file);
  if (access === 'cleared') return { label: t('masters.lost'), tone: 'bad' };
  if (access !== 'ok')
    return { label: t(`files.access.${access}`), tone: 'bad' };
  return isUnsaved(file) ? { label: t('common.unsaved'), tone: 'warn' } : null;
};

/** Exposure, gain, temperature and, where it matters, the filter. */
export const shootingFacts = (
  t: TFunction,
  { exposureSec, gain, ccdTempC, filter }: FrameInfo,
  type: FrameType | null,
): string =>
  joinFacts([
    formatExposure(exposureSec),
    gain !== null && t('common.setting.gain', { value: gain }),
    formatTemperature(ccdTempC),
    type !== 'bias' && type !== 'dark' && filter,
  ]);

export const FIT_TONES = {
  full: 'good',
  unknown: 'dim',
  differs: 'warn',
  'other-size': 'bad',
} as const satisfies Record<Fit, Tone>;

/** The settings that a master of this type shares with its lights, where they are stated. */
export const describeSettings = (
  t: TFunction,
  type: MasterType,
  info: FrameInfo,
): string => {
  const labelled = (
    trait: 'filter' | 'gain' | 'offset' | 'binning',
  ): string | false =>
    info[trait] !== null &&
    t(`common.setting.${trait}`, { value: info[trait] });
  const facts = [
    type === 'dark' && formatExposure(info.exposureSec),
    type === 'flat' && labelled('filter'),
    labelled('gain'),
    labelled('offset'),
    info.binning !== 1 && labelled('binning'),
    type === 'dark' && formatTemperature(info.ccdTempC),
  ];
  // No line may end between a number and its unit.
  return joinFacts(facts.map((fact) => fact && fact.replace(/ /g, '\u00a0')));
};

const VERDICT_TONES = {
  good: 'good',
  note: 'warn',
  spoiled: 'bad',
  unusable: 'bad',
} as const;

export const verdictChip = ({
  finding,
  severity,
}: Verdict): { label: Phrase; tone: Tone } => ({
  label: { key: `checks.traits.${finding}` },
  tone: VERDICT_TONES[severity],
});
