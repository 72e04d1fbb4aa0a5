import type { TFunction } from 'i18next';

import type { ListedSet } from '@/actions/build-all/sets';
import { verdictChip } from '@/components/masters/master-facts';
import { joinFacts } from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';
import { sayPhrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { MASTER_METHOD } from '@/imaging/masters/building/build-master';
import { isKept, verdictOf } from '@/imaging/masters/checking/verdict';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';
import type { PlanRun } from '@/stores/build-all.store';

interface Chip {
  label: Phrase;
  tone: Tone;
}

export const titleOf = (t: TFunction, { planned }: ListedSet): string =>
  joinFacts([
    planned.isDarkFlat
      ? t('masters.night.darkFlat')
      : t(`common.type.${planned.type}`),
    ...planned.title.map((fact) =>
      // No line may end inside a temperature or a date.
      sayPhrase(t, fact)
        .replace(' °', '\u00a0°')
        .replace(/\d-(?=\d)/g, '$&\u2060'),
    ),
  ]);

export const subtractionOf = (
  t: TFunction,
  { subtraction }: ListedSet,
): string | null => {
  if (subtraction === null || typeof subtraction === 'string')
    return subtraction;
  return 'key' in subtraction ? titleOf(t, subtraction) : subtraction.name;
};

const doubtsOn = ({ warnings, notes }: ListedSet['planned']): Phrase[] => [
  ...notes.flatMap(({ phrase, needsLook }) => (needsLook ? phrase : [])),
  ...warnings,
];

export const couldMakeMaster = ({ length }: unknown[]): boolean =>
  length >= FEWEST_FRAMES;

export const isTooSmall = ({ planned, master }: ListedSet): boolean =>
  !couldMakeMaster(planned.files) && !master;

/** The commonest fault among the frames that are left out or, failing that, among those that are kept. */
export const verdictOnSet = (set: ListedSet): Chip => {
  const { planned, ticks, obstacle } = set;
  if (isTooSmall(set))
    return { label: { key: 'masters.night.tooFew' }, tone: 'warn' };
  const faulted = (kept: boolean): typeof planned.verdicts =>
    planned.verdicts.filter(
      (verdict, n) =>
        verdict.severity !== 'good' && isKept(verdict, ticks[n]) === kept,
    );
  const commonest = (kept: boolean) =>
    majorityOf(faulted(kept).map(({ finding }) => finding));
  const finding = commonest(false) ?? commonest(true);
  const { label } = verdictChip(verdictOf(finding ?? 'good'));
  if (obstacle)
    return {
      label: finding
        ? label
        : {
            key: `masters.night.${planned.verdicts.length > 0 ? 'tooFew' : 'notBuildable'}`,
          },
      tone: 'bad',
    };
  if (finding) return { label, tone: 'warn' };
  return doubtsOn(planned).length > 0
    ? { label: { key: 'masters.night.doubtful' }, tone: 'warn' }
    : { label, tone: 'good' };
};

export const stateOf = (
  set: ListedSet,
  run: PlanRun | null,
  failure?: Phrase,
): Chip => {
  const state = (
    name: 'failed' | 'building' | 'waiting' | 'built' | 'hasMaster' | 'leftOut',
    tone: Tone,
  ): Chip => ({ label: { key: `masters.night.${name}` }, tone });
  if (failure) return state('failed', 'bad');
  if (set.ticked && run?.keys.includes(set.key))
    return run.current?.key === set.key
      ? state('building', 'ink')
      : state('waiting', 'dim');
  if (set.ticked) return verdictOnSet(set);
  if (set.master)
    return set.isBuilt ? state('built', 'good') : state('hasMaster', 'dim');
  return set.obstacle ? verdictOnSet(set) : state('leftOut', 'dim');
};

/** The frames that go in, what is subtracted from them and, if it is not the usual one, the method. */
export const detailOf = (t: TFunction, set: ListedSet): string => {
  const { planned, stored, master, isBuilt, ticked } = set;
  if (master && !isBuilt && !ticked) return master.name;
  const count = (isBuilt && master?.sourceCount) || set.kept.length;
  const n = planned.files.length - count;
  const name = subtractionOf(t, set)?.replace(/ · /g, ' ');
  const { method = MASTER_METHOD } = stored;
  return joinFacts([
    t('masters.frames', { count }),
    n > 0 && t('masters.night.framesLeftOut', { n }),
    !!name && t('masters.night.minus', { name }),
    method !== MASTER_METHOD && t(`common.method.${method}`),
  ]);
};

/** What is doubtful about a set that is, or has just been, built. */
export const warningsOn = ({
  planned,
  subtraction,
  ticked,
  isBuilt,
}: ListedSet): Phrase[] => {
  if (!ticked && !isBuilt) return [];
  const keepsBias =
    planned.type === 'flat' && !subtraction && !planned.info.biasRemoved;
  return keepsBias
    ? [...doubtsOn(planned), { key: 'masters.night.noBias' }]
    : doubtsOn(planned);
};
