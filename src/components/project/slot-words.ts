import type { TFunction } from 'i18next';

import type { ProjectGroup, ProjectMaster } from '@/actions/project/choice';
import type { ProjectSetup } from '@/actions/project/setup';
import { describeSettings } from '@/components/masters/master-facts';
import type { MasterType } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';
import { lacks } from '@/imaging/choice/remarks';
import type { Standing } from '@/imaging/choice/standing';
import { standingOf, STANDINGS } from '@/imaging/choice/standing';
import type { Ranked } from '@/imaging/matching/rank';
import { rankForLights } from '@/imaging/matching/rank';

export const STANDING_TONES = {
  matches: 'good',
  proved: 'good',
  unproved: 'dim',
  unknown: 'dim',
  checking: 'dim',
  differs: 'warn',
  'other-size': 'bad',
} as const satisfies Record<Standing, Tone>;

export const worstOf = (standings: Standing[]): Standing | undefined =>
  [...STANDINGS].reverse().find((one) => standings.includes(one));

export const countLights = (groups: ProjectGroup[]): number =>
  groups.reduce((sum, { lights }) => sum + lights.length, 0);

/** What sets apart the groups that take different masters. */
export const splitOf = (
  groups: ProjectGroup[],
  type: MasterType,
): 'night' | 'setting' | 'both' => {
  const decides = (by: 'night' | 'setting'): boolean =>
    groups.every((one) =>
      groups.every(
        (other) =>
          one[by] !== other[by] ||
          one.picks[type].taken?.master === other.picks[type].taken?.master,
      ),
    );
  return decides('night') ? 'night' : decides('setting') ? 'setting' : 'both';
};

/** Says which of a project's lights these are, by what tells them from the rest. */
export const describeGroups = (
  t: TFunction,
  some: ProjectGroup[],
  all: ProjectGroup[],
): string => {
  const count = countLights(some);
  if (some.length === all.length)
    return t('projects.slot.allLights', { count });
  const nights = [...new Set(some.flatMap(({ night }) => night ?? []))].sort();
  const [{ typical, setting }] = some as [ProjectGroup];
  const isOf = (group: ProjectGroup): boolean => group.setting === setting;
  const showsSetting = some.every(isOf) && !all.every(isOf);
  return joinFacts([
    nights.length > 2
      ? t('projects.slot.nights', {
          count: nights.length,
          first: nights[0],
          last: nights.at(-1),
        })
      : nights.join(', '),
    showsSetting && describeSettings(t, 'dark', { ...typical, ccdTempC: null }),
    showsSetting && typical.filter,
    t('projects.count', { count }),
  ]);
};

/** The group to shoot this slot's frames for: one with no master or, failing that, with one that differs. */
export const unmatchedGroup = (
  { groups }: ProjectSetup,
  type: MasterType,
): ProjectGroup | undefined =>
  groups.find((group) => lacks(group, type)) ??
  groups.find(
    (group) =>
      !group.isCalibrated &&
      !(type === 'bias' && group.isBiasSpare) &&
      standingOf(group, type)?.standing === 'differs',
  );

/** Every master of a type as a choice for all the lights, best first. Only one that their pixels bear out "matches". */
export const listForSlot = (
  { request, groups }: ProjectSetup,
  type: MasterType,
): Ranked<ProjectMaster>[] => {
  const lights = request.lights.map(({ info }) => info);
  const picks = groups.map((group) => group.picks[type]);
  return rankForLights(type, request.masters, lights).map((ranked) => {
    const { master, fit, reasons } = ranked;
    const own = picks.map(({ weighed }) =>
      weighed.find((one) => one.master === master),
    );
    const against: Phrase | null | undefined = own.find(
      (one) => one?.pixels === 'disagree',
    )?.said;
    const served = groups.filter(
      (_, n) =>
        picks[n]!.taken?.master === master && own[n]?.pixels === 'agree',
    );
    if (against && served.length > 0) {
      const values = { some: countLights(served), all: lights.length };
      return {
        ...ranked,
        fit: 'differs',
        reasons: [{ key: 'projects.slot.suitsSome', values }],
      };
    }
    if (against)
      return {
        ...ranked,
        fit: 'differs',
        reasons: [...(fit === 'full' ? [] : reasons), against],
      };
    return fit === 'full' && !own.every((one) => one?.pixels === 'agree')
      ? {
          ...ranked,
          fit: 'unknown',
          reasons: [{ key: 'projects.slot.standing.unproved' }],
        }
      : ranked;
  });
};
