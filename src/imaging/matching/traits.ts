import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { timeOf } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { meanOf, median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';

import { FLAT_AGE_DAYS, TEMPERATURE_TOLERANCE_C } from './limits';
import type { Setting } from './settings';
import { settingsOf } from './settings';

/** The frames that a master is for: lights or, for a flat's bias, flats. */
export interface Target {
  kind: 'lights' | 'flats';
  /** The first gives the size. */
  frames: readonly FrameInfo[];
}

/** The order of harm, as weights: a difference outweighs all lesser ones together. */
export const HARM = {
  camera: 128,
  binning: 64,
  filter: 32,
  exposure: 32,
  date: 16,
  readout: 8,
  gain: 4,
  offset: 2,
  temperature: 1,
};

export type TraitName = keyof typeof HARM;

export interface TraitMatch {
  trait: TraitName;
  state: 'agrees' | 'unknown' | 'differs';
  /** How far apart the two are, to order masters that are otherwise equal. */
  gap: number;
  /** Null when they agree. */
  reason: Phrase | null;
}

/** Null where the target does not state the trait, and so asks nothing. */
type Trait = (master: FrameInfo, target: Target) => TraitMatch | null;

export const DAY_MS = 86_400_000;

const unknown = (trait: TraitName): TraitMatch => ({
  trait,
  state: 'unknown',
  gap: 0,
  reason: { key: `matching.unknown.${trait}` },
});

const found = (
  trait: TraitName,
  gap: number,
  reason: Phrase | null,
): TraitMatch => ({
  trait,
  state: reason ? 'differs' : 'agrees',
  gap,
  reason,
});

const stated = <T>(
  { frames }: Target,
  read: (info: FrameInfo) => T | null,
): T[] => frames.map(read).filter((value) => value !== null);

/** A setting has to agree with every frame, since the master comes off them all. */
const setting =
  ({
    name: trait,
    read,
    agree,
    show,
  }: Setting<Exclude<TraitName, 'temperature' | 'date'>>): Trait =>
  (master, target) => {
    const values = stated(target, read);
    const own = read(master);
    if (values.length === 0) return null;
    if (own === null) return unknown(trait);
    const others = values.filter((value) => !agree(own, value));
    const wanted = majorityOf(others);
    if (wanted === null) return found(trait, 0, null);
    const frames: Phrase =
      others.length === values.length
        ? { key: `matching.all.${target.kind}` }
        : {
            key: `matching.some.${target.kind}`,
            values: { count: others.length },
          };
    const ratio = Math.abs(Math.log(Number(own) / Number(wanted)));
    return found(
      trait,
      others.length / values.length + (Math.tanh(ratio) || 0),
      {
        key: `matching.differs.${trait}`,
        values: { own: show(own), wanted: show(wanted), frames },
      },
    );
  };

interface Condition {
  trait: 'temperature' | 'date';
  read(info: FrameInfo): number | null;
  tolerance: number;
  /** `by` is the master's value less the frames'. */
  ofAll(by: number): Phrase;
  ofSome(by: number, frames: Phrase): Phrase;
}

/** Temperature and time drift through a night, so the master is compared with every frame. */
const condition =
  ({ trait, read, tolerance, ofAll, ofSome }: Condition): Trait =>
  (master, target) => {
    const values = stated(target, read);
    const own = read(master);
    if (values.length === 0) return null;
    if (own === null) return unknown(trait);
    const leads = values.map((value) => own - value);
    const gap = meanOf(leads.map(Math.abs)) / tolerance;
    const worst = leads.reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a));
    const count = leads.filter(
      (lead) => Math.sign(worst) * lead > tolerance * (1 + 1e-6),
    ).length;
    if (count === 0) return found(trait, gap, null);
    const usual = median(leads);
    return found(
      trait,
      gap,
      count === leads.length && Math.abs(worst - usual) <= tolerance
        ? ofAll(usual)
        : ofSome(worst, {
            key: `matching.count.${target.kind}`,
            values: { count },
          }),
    );
  };

const temperature = condition({
  trait: 'temperature',
  read: (info) => info.ccdTempC,
  tolerance: TEMPERATURE_TOLERANCE_C,
  ofAll: (by) => ({
    key: by > 0 ? 'matching.warmer' : 'matching.cooler',
    values: { degrees: tenths(Math.abs(by)) },
  }),
  ofSome: (by, frames) => ({
    key: by > 0 ? 'matching.warmerThan' : 'matching.coolerThan',
    values: { degrees: tenths(Math.abs(by)), frames },
  }),
});

/** Under two days is "over a day". */
const wholeDays = (ms: number): number => {
  const days = Math.abs(ms) / DAY_MS;
  return days < 2 ? 1 : Math.round(days);
};

const date = condition({
  trait: 'date',
  read: timeOf,
  tolerance: FLAT_AGE_DAYS * DAY_MS,
  ofAll: (by) => ({
    key: by > 0 ? 'matching.later' : 'matching.earlier',
    values: { count: wholeDays(by) },
  }),
  ofSome: (by, frames) => ({
    key: by > 0 ? 'matching.laterThan' : 'matching.earlierThan',
    values: { count: wholeDays(by), frames },
  }),
});

const CONDITIONS: Record<MasterType, Trait[]> = {
  bias: [],
  dark: [temperature],
  flat: [date],
};

/** How a master compares with its target, the most harmful trait first. */
export const compareTraits = (
  type: MasterType,
  master: FrameInfo,
  target: Target,
): TraitMatch[] =>
  // Calibration turns a master's rows, and with them its pattern, to suit.
  [...settingsOf(type, 'rowOrder', 'pattern').map(setting), ...CONDITIONS[type]]
    .flatMap((trait) => trait(master, target) ?? [])
    .sort((a, b) => HARM[b.trait] - HARM[a.trait]);
