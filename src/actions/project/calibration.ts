import { frameFileOf } from '@/actions/files/files';
import { isFault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { MeasuredFit } from '@/imaging/calibration/dark-fit';
import { fitDark } from '@/imaging/calibration/dark-fit';
import { describeFormula } from '@/imaging/calibration/formula';
import { mergeRemarks } from '@/imaging/calibration/groups';
import { inspectLight } from '@/imaging/calibration/pedestal';
import type {
  CalibrationSummary,
  LightsPlan,
} from '@/imaging/calibration/plan-lights';
import { summarisePlan } from '@/imaging/calibration/plan-lights';
import { remarkOnChoice } from '@/imaging/choice/remarks';
import type { Job } from '@/imaging/job';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import { warnOfDifferences } from '@/imaging/matching/match';
import { openMasters } from '@/imaging/stack/calibrate-groups';
import { conformLight } from '@/imaging/stack/conform';
import { planStackOn } from '@/imaging/stack/plan-stack';
import type { FileRecord } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';

import type { ProjectGroup } from './choice';
import type { ProjectSetup } from './setup';
import { masterFilesIn } from './setup';

/** A group's plan, and the dark's fit to each light that has been measured under it, by `fitKeyOf`. */
export interface GroupPlan {
  plan: LightsPlan;
  fits: Map<string, MeasuredFit>;
}

const fitKeyOf = ({ id, fingerprint }: FileRecord): string =>
  `${id} ${fingerprint}`;

/** Names all that a group's plan rests on. */
export const planKeyOf = (
  { lights, masters, flatHoldsBias }: ProjectGroup,
  fitDark: boolean,
): string => {
  const taken = MASTER_TYPES.flatMap((type) => masters[type] ?? []);
  return JSON.stringify([
    fitDark,
    flatHoldsBias,
    taken.map(({ type }) => type),
    [lights[0]!, ...taken].map(({ file }) => [
      file.id,
      file.info,
      file.fingerprint,
      file.accessState,
      file.patternByHand,
    ]),
  ]);
};

/** Plans each group as the stack will. `known` holds the plans that still stand, by `planKeyOf`, and is brought up to date. */
export const planGroups = async (
  setup: ProjectSetup,
  job: Job,
  known = new Map<string, GroupPlan>(),
): Promise<GroupPlan[]> => {
  const keys = setup.groups.map((group) => planKeyOf(group, setup.fitDark));
  for (const key of known.keys()) if (!keys.includes(key)) known.delete(key);
  const plans = keys.map((key) => known.get(key));
  const masterFiles = masterFilesIn(setup);
  const unplanned = setup.groups
    .map((group, n) => ({ group, n, masters: masterFiles(group) }))
    .filter(({ n }) => !plans[n]);
  const opened = await openMasters(
    unplanned,
    setup.groups[0]!.typical,
    (frame) => frame,
  );
  for (const [at, { group, n, masters }] of unplanned.entries()) {
    const light = group.lights[0]!.file;
    const plan = await planStackOn(
      await inspectLight(frameFileOf(light), masters, job),
      { ...opened[at]!.frames, roughMeans: true },
      job,
      // Headers are compared in the summary, so that a tick needs no new plan.
      [],
    );
    // Only a bias can show that a dark is bias-subtracted, so store that in case the bias goes missing.
    const { dark } = group.masters;
    const foundBiasFree = plan.subtracted.length > 1;
    if (dark && plan.bias && dark.foundBiasFree !== foundBiasFree)
      masterRecords.patch(dark.id, { foundBiasFree });
    plans[n] = { plan, fits: new Map([[fitKeyOf(light), plan.referenceFit]]) };
    known.set(keys[n]!, plans[n]);
  }
  return plans.map((plan) => plan!);
};

/** Measures the dark's strength in the lights that their group's plan has no fit for. */
export const fitLights = async (
  plans: GroupPlan[],
  groups: ProjectGroup[],
  job: Job,
): Promise<void> => {
  for (const [n, { plan, fits }] of plans.entries()) {
    if (!plan.darkPlan) continue;
    for (const { file } of groups[n]!.lights) {
      if (fits.has(fitKeyOf(file))) continue;
      try {
        const frame = await inspectFrame(frameFileOf(file));
        const conformed = await conformLight(
          frame,
          plan.darkPlan.reference,
          job,
        );
        fits.set(fitKeyOf(file), await fitDark(plan, conformed, job));
      } catch (error) {
        // A light that cannot be read says so in its row, or when it is stacked.
        if (isFault(error, 'cancelled')) throw error;
      }
    }
  }
};

/** Each master against all the lights that it serves, so that one flat for a month of nights is one warning. */
const warnOfHeaders = (
  groups: ProjectGroup[],
  usedBy: (place: number) => MasterType[],
): Phrase[] =>
  MASTER_TYPES.flatMap((type) => {
    const served = groupBy(groups, ({ masters }, n) =>
      usedBy(n).includes(type) ? masters[type] : undefined,
    );
    return mergeRemarks(
      [...served].map(([master, own]) => {
        const lights = own.flatMap((group) => group.lights);
        const infos = lights.map(({ info }) => info);
        const nights = new Set(own.map(({ night }) => night));
        return {
          name: lights[0]!.file.displayName,
          night: nights.size === 1 ? own[0]!.night : null,
          lights: lights.length,
          remarks: master ? warnOfDifferences(type, master.info, infos) : [],
        };
      }),
    );
  });

/** What is said of all the groups. The dark's fit covers only the lights that have been measured. */
export const summariseGroups = (
  plans: GroupPlan[],
  groups: ProjectGroup[],
): CalibrationSummary => {
  const parts = groups.map(({ lights, night }, n) => {
    const { plan, fits: known } = plans[n]!;
    const fits = lights.flatMap(({ file }) => known.get(fitKeyOf(file)) ?? []);
    const name = lights[0]!.file.displayName;
    return {
      ...summarisePlan(plan, fits),
      plan,
      fits,
      name,
      night,
      lights: lights.length,
    };
  });
  const merged = (kind: 'notes' | 'warnings'): Phrase[] =>
    mergeRemarks(parts.map((part) => ({ ...part, remarks: part[kind] })));
  const count = (some: typeof parts): number =>
    some.reduce((sum, { lights }) => sum + lights, 0);

  // Groups with the same terms share a formula, whichever masters stand in them.
  const kinds = groupBy(parts, ({ plan }) =>
    JSON.stringify(describeFormula(plan, [])),
  );
  const [formula, ...others] = [...kinds.values()].map((alike): Phrase => {
    const own = describeFormula(
      alike[0]!.plan,
      alike.flatMap(({ fits }) => fits),
    );
    return kinds.size === 1
      ? own
      : {
          key: 'projects.start.formulaOfSome',
          values: { formula: own, some: count(alike), all: count(parts) },
        };
  });
  const choice = remarkOnChoice(groups, ({ file }) => file.displayName);
  return {
    formula: formula!,
    used: MASTER_TYPES.filter((type) =>
      parts.some(({ used }) => used.includes(type)),
    ),
    warnings: [
      ...choice.warnings,
      ...merged('warnings'),
      ...warnOfHeaders(groups, (n) => parts[n]!.used),
    ],
    notes: [...others, ...choice.notes, ...merged('notes')],
  };
};
