import type { TFunction } from 'i18next';

import type { ProjectSetup } from '@/actions/project-setup';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { formatExposure, formatTemperature, joinFacts } from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import type { Fit } from '@/imaging/matching/match';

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
    info[trait] !== null && t(`projects.slot.${trait}`, { value: info[trait] });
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

/** Why a slot can do without a master that matches, or null if it should have one. */
export const excuseFor = (
  { usable, slots }: ProjectSetup,
  type: MasterType,
): 'calibrated' | 'spare' | null => {
  if (usable.some(({ info }) => info.biasRemoved)) return 'calibrated';
  const dark = slots.dark.filled?.master.info;
  return type === 'bias' && dark && !dark.biasRemoved ? 'spare' : null;
};

/** A light to shoot this slot's frames like, while no master matches. */
export const unmatchedLight = (
  setup: ProjectSetup,
  type: MasterType,
): FrameInfo | undefined =>
  excuseFor(setup, type) || setup.slots[type].ranked[0]?.fit === 'full'
    ? undefined
    : setup.usable[0]?.info;
