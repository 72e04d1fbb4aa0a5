import {
  CUT_SHORT,
  isCutShort,
  withoutShortFiles,
} from '@/actions/files/short-files';
import { attempt, runJob } from '@/actions/jobs';
import { noteFramesOf, writeMaster } from '@/actions/masters/masters';
import { explainFault, isFault } from '@/fits/fault';
import type { Job } from '@/imaging/job';
import { buildPlannedSet } from '@/imaging/masters/build-set';
import type { KnownMaster } from '@/imaging/masters/plan';
import { BUILD_ALL, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { isWatched, jobOf } from '@/stores/jobs.store';
import { showNotice } from '@/stores/notice.store';
import { flushRecords } from '@/stores/record-storage';
import { currentSettings } from '@/stores/settings.store';

import { refreshPlan } from './folder';
import type { ListedSet } from './sets';
import {
  asPlanMaster,
  builtMasters,
  changeSet,
  chosenBias,
  listSets,
} from './sets';

/** Flats are read twice, and are normalised on the way. */
const FLAT_COST = 1.25;

const costOf = ({ kept, planned: { type, info } }: ListedSet): number =>
  kept.length *
  info.width *
  info.height *
  info.channels *
  (type === 'flat' ? FLAT_COST : 1);

/** What the plan named for a flat, now that it is built. Undefined if it named nothing, or a set that has failed. */
const namedMaster = (
  named: ListedSet['subtraction'],
): KnownMaster | undefined => {
  if (named === null || typeof named === 'string') return undefined;
  if (!('key' in named)) return named;
  const master = listSets().find(({ key }) => key === named.key)?.master;
  return master ? asPlanMaster(master) : undefined;
};

const buildSet = async (
  { key, planned, stored, ticks, kept, subtraction }: ListedSet,
  failed: ListedSet[],
  job: Job,
): Promise<void> => {
  const records = planned.files.map(({ record }) => record);
  const asItIs = (): typeof planned => ({
    ...planned,
    checked: planned.checked.map((sample, n) =>
      isCutShort(records[n]!) ? { cause: CUT_SHORT } : sample,
    ),
  });
  const chosen = chosenBias(stored);
  const { id, subtracted, used } = await withoutShortFiles(records, () =>
    writeMaster(planned.type, planned.name, job, (sink) =>
      buildPlannedSet(asItIs(), builtMasters(), sink, job, {
        method: stored.method,
        kappa: stored.kappa ?? currentSettings().defaultKappa,
        ticks,
        bias: chosen === undefined ? namedMaster(subtraction) : chosen,
        failed: failed.map((set) => set.planned),
      }),
    ),
  );
  // With its bias off, a flat may be judged otherwise than in the plan.
  noteFramesOf(
    id,
    planned.files
      .filter((one) => kept.includes(one) || used.includes(one.file))
      .map(({ record }) => record),
  );
  changeSet(key, {
    ticked: undefined,
    built: { masterId: id, subtracted: subtracted?.name ?? null },
  });
  // A finished master is then safe, whatever becomes of the app.
  await flushRecords();
};

const buildInOrder = async (sets: ListedSet[], job: Job): Promise<void> => {
  const keys = sets.map(({ key }) => key);
  const whole = sets.reduce((sum, set) => sum + costOf(set), 0);
  const failed: ListedSet[] = [];
  let to = 0;
  for (const [done, set] of sets.entries()) {
    const { key } = set;
    const from = to;
    const share = costOf(set) / whole;
    to += share;
    usePlan.setState({ run: { keys, current: { key, from, to } } });
    // One stage throughout, so that the time left goes by the pace of all the sets.
    const advance = (fraction: number): void =>
      job.report({
        stage: 'combining',
        done,
        total: sets.length,
        fraction: from + share * fraction,
      });
    advance(0);
    try {
      await buildSet(set, failed, {
        ...job,
        report: ({ fraction }) => advance(fraction),
      });
    } catch (error) {
      if (isFault(error, 'cancelled')) throw error;
      failed.push(set);
      usePlan.setState(({ failures }) => ({
        failures: { ...failures, [key]: explainFault(error) },
      }));
    }
  }
  if (!isWatched(BUILD_ALL))
    showNotice({
      key: 'masters.night.finished',
      values: { built: sets.length - failed.length, total: sets.length },
    });
};

/** Builds the ticked sets or, given a key, that set and what it needs. One failure stops no other. */
export const buildSets = (onlyKey?: string): Promise<void> =>
  attempt(BUILD_ALL, async () => {
    const ticked = listSets().filter((set) => set.ticked);
    const only = ticked.find(({ key }) => key === onlyKey);
    const sets = onlyKey
      ? ticked.filter((set) => set === only || set === only?.subtraction)
      : ticked;
    if (sets.length === 0 || jobOf(BUILD_ALL)) return;
    usePlan.setState({
      failures: {},
      run: { keys: sets.map(({ key }) => key), current: null },
    });
    await runJob(BUILD_ALL, (job) => buildInOrder(sets, job)).finally(() =>
      usePlan.setState({ run: null }),
    );
    const hasLost = sets.some(({ planned }) =>
      planned.files.some(
        ({ record }) => fileRecords.find(record.id)?.accessState !== 'ok',
      ),
    );
    // Checking again marks the frames that went missing or were cut, so that the rest can be built.
    if (hasLost) await refreshPlan();
  });
