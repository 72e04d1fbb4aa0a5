import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { masterName } from '@/imaging/basics/wording';
import { mergeRemarks } from '@/imaging/calibration/groups';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';

import type { CalibratedGroup } from './choose-masters';
import type { Candidate } from './request';

type Group<L> = CalibratedGroup<L, Candidate>;

/** Whether lights go without a master that they should have. */
export const lacks = (group: Group<unknown>, type: MasterType): boolean =>
  !group.picks[type].taken &&
  !group.isCalibrated &&
  !(type === 'bias' && group.isBiasSpare);

const notTaken = (group: Group<unknown>, type: MasterType): Phrase[] => {
  const nearer = group.picks[type].passedOver.filter(
    ({ wasNearer }) => wasNearer,
  );
  const byReason = groupBy(nearer, ({ reason }) => JSON.stringify(reason));
  return [...byReason.values()].map((alike) => ({
    key: 'choice.notTaken',
    values: {
      master: masterName(type),
      count: alike.length,
      names: alike.map(({ master }) => master.name).join(', '),
      reason: alike[0]!.reason,
    },
  }));
};

const warningsOn = (
  group: Group<unknown>,
  type: MasterType,
  othersHaveOne: boolean,
): Phrase[] => {
  const { taken } = group.picks[type];
  if (lacks(group, type)) {
    const named = notTaken(group, type);
    return named.length === 0 && othersHaveOne
      ? [{ key: 'choice.noneFor', values: { master: masterName(type) } }]
      : named;
  }
  // The plan says what is wrong with a bias or a dark, from every light.
  if (type !== 'flat' || !taken) return [];
  const { name, info } = taken.master;
  const warnings: Phrase[] = [];
  if (taken.pixels === 'disagree' && taken.said)
    warnings.push({
      key: 'choice.flat.doubted',
      values: { name, reason: taken.said },
    });
  if (info.builtWithoutBias && !group.flatHoldsBias)
    warnings.push({ key: 'choice.flat.keepsBias', values: { name } });
  return warnings;
};

const notesOn = (group: Group<unknown>, type: MasterType): Phrase[] =>
  lacks(group, type) || (type === 'bias' && group.isBiasSpare)
    ? []
    : notTaken(group, type);

/** What a choice has to own up to. A master that was close is never left out in silence. */
export const remarkOnChoice = <L>(
  groups: readonly Group<L>[],
  nameOf: (light: L) => string,
): { warnings: Phrase[]; notes: Phrase[] } => {
  const merged = (
    on: (group: Group<L>, type: MasterType, anyHasOne: boolean) => Phrase[],
  ): Phrase[] =>
    MASTER_TYPES.flatMap((type) => {
      const anyHasOne = groups.some(({ picks }) => picks[type].taken);
      return mergeRemarks(
        groups.map((group) => ({
          name: nameOf(group.lights[0]!),
          night: group.night,
          lights: group.lights.length,
          remarks: on(group, type, anyHasOne),
        })),
      );
    });
  return { warnings: merged(warningsOn), notes: merged(notesOn) };
};
