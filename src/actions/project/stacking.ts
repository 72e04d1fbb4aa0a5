import { measureAll, measureFile, starsOf } from '@/actions/figures/measuring';
import { frameFileOf } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { writeOutput } from '@/actions/files/outputs';
import { isCutShort, withoutShortFiles } from '@/actions/files/short-files';
import { runJob } from '@/actions/jobs';
import { showInViewer } from '@/actions/viewer/frame-list';
import { explainFault, Fault, isFault } from '@/fits/fault';
import { MASTER_TYPES } from '@/fits/frame-info';
import { DOUBLE_TAP_MS } from '@/helpers/double-tap';
import type { Phrase } from '@/i18n/phrase';
import { CHECKING_SHARE } from '@/imaging/choice/settle-choice';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { MEASURING_SHARE, stackLights } from '@/imaging/stack/stack-lights';
import { measureEach } from '@/imaging/stars/measure-light';
import { figuresOf } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { isWatched, jobOf } from '@/stores/jobs.store';
import { showFailure, showNotice } from '@/stores/notice.store';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords } from '@/stores/record-storage';

import { checkPixels } from './choice';
import { passMemoryGuard } from './memory-guard';
import { recipeKeyOf } from './recipe';
import { holdsUnsavedResult, nameResult, settleUnsavedResult } from './results';
import type { ProjectSetup } from './setup';
import { lightFilesOf, masterFilesIn, setupOf } from './setup';
import { sharedBy } from './subjects';

type StackResult = NonNullable<ProjectRecord['result']>;

const skip = (
  file: FileRecord,
  reason: Phrase,
): StackResult['skipped'][number] => ({
  fileRefId: file.id,
  name: file.displayName,
  reason,
});

/** The lights may have changed since the screen checked their masters, if it did. */
const checkedSetupOf = async (
  project: ProjectRecord,
  job: Job,
): Promise<ProjectSetup> => {
  for (;;) {
    const stored = projectRecords.find(project.id);
    if (!stored) throw new Fault('cancelled');
    const setup = setupOf({ ...project, findings: stored.findings });
    if (setup.blocker) throw new Fault('bad-input', setup.blocker);
    if (setup.isChecked) return setup;
    await checkPixels(project.id, setup.request, job);
  }
};

const stack = async (
  project: ProjectRecord,
  ticked: FileRecord[],
  job: Job,
): Promise<StackResult> => {
  const tickedAtStart = new Set(ticked.map(({ id }) => id));
  const listed = lightFilesOf(project);
  const unmeasured = listed.filter((file) => !figuresOf(file));
  const measuredAt = (MEASURING_SHARE * unmeasured.length) / listed.length;
  await measureAll(listed, partOfJob(job, 0, measuredAt));
  // No light is stacked unjudged: one that failed above is read again, and a second fault ends the run.
  for (const file of setupOf(project).included)
    if (!figuresOf(file) && !isCutShort(file)) await measureFile(file, job);

  const checkedAt = measuredAt + CHECKING_SHARE;
  const setup = await checkedSetupOf(
    project,
    partOfJob(job, measuredAt, checkedAt),
  );
  const masterFiles = masterFilesIn(setup);
  const usable = setup.groups.flatMap(({ lights }) =>
    lights.map(({ file }) => file),
  );
  const stars = await starsOf(usable, job);
  // The system may have cleared the cache.
  const unsearched = usable.filter(({ id }) => !stars.has(id));
  const searchedAt =
    checkedAt + (MEASURING_SHARE * unsearched.length) / listed.length;
  await measureEach(
    unsearched,
    partOfJob(job, checkedAt, searchedAt),
    async (file) => stars.set(file.id, await measureFile(file, job)),
  );
  const request = {
    groups: setup.groups.map((group) => ({
      lights: group.lights.map(({ file }) => ({
        file: frameFileOf(file),
        stars: stars.get(file.id),
      })),
      masters: masterFiles(group),
    })),
    alignment: project.alignment,
    method: project.combine,
    kappa: project.kappa,
  };
  const { record, result } = await writeOutput(
    project.name,
    'temporary',
    job,
    (sink) => stackLights(request, sink, partOfJob(job, searchedAt, 1)),
  );
  const unaligned = new Map(
    result.skipped.map(({ index, reason }) => [usable[index]!.id, reason]),
  );
  const foundFlawed = setup.lights.flatMap(({ file, included, flaw }) =>
    flaw && !included && tickedAtStart.has(file.id) ? [skip(file, flaw)] : [],
  );
  const unusable = setup.lights.flatMap(({ file, misfit }) => {
    const reason = misfit ?? unaligned.get(file.id);
    return reason ? [skip(file, reason)] : [];
  });
  const stacked = result.frames.map(({ index }) => usable[index]!);
  const used = new Set(
    result.frames.flatMap(({ masters }) => Object.values(masters)),
  );
  const masters = setup.groups.flatMap((group, n) =>
    MASTER_TYPES.flatMap((type) => {
      const file = request.groups[n]!.masters[type];
      return file && used.has(file) ? group.masters[type]!.name : [];
    }),
  );
  return {
    fileRefId: record.id,
    stacked: result.frames.length,
    exposureSec: result.exposureSec,
    skipped: [...foundFlawed, ...unusable],
    recipe: {
      key: recipeKeyOf(project, setup),
      target: sharedBy(listed, 'target') ? null : sharedBy(stacked, 'target'),
      filter: sharedBy(stacked, 'filter'),
      masters: [...new Set(masters)],
      alignment: project.alignment,
      combine: project.combine,
      kappa: project.kappa,
    },
  };
};

/** Long enough to see the count reach its end. */
const LAST_COUNT_MS = 150;

const linger = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

const present = async (
  { id, name }: ProjectRecord,
  fileId: string,
): Promise<void> => {
  if (isWatched(id)) await linger(LAST_COUNT_MS);
  if (isWatched(id)) showInViewer(fileId);
  else showNotice({ key: 'projects.progress.finished', values: { name } });
};

const run = async (
  before: ProjectRecord,
  combine: CombineMethod,
): Promise<void> => {
  const project = { ...before, combine };
  const { id, name } = project;
  const mark = (change: Partial<ProjectRecord>): void =>
    projectRecords.patch(id, {
      error: null,
      updatedAt: new Date().toISOString(),
      ...change,
    });
  const markFailure = (error: unknown): void => {
    // A file lost before the run began blocks Start, as it would have if known.
    const blocked =
      ['measuring', 'checking', 'reading'].includes(
        jobOf(id)?.status.stage ?? '',
      ) && setupOf(project).stale.length > 0;
    const cancelled = isFault(error, 'cancelled');
    mark(
      blocked || cancelled
        ? { status: 'draft', combine: before.combine }
        : { status: 'failed', error: explainFault(error) },
    );
    if (!cancelled && !isWatched(id))
      showFailure({
        key: 'projects.progress.failedNamed',
        values: { name, reason: explainFault(error) },
      });
  };
  mark({ status: 'running', combine });
  await runJob(id, async (job, signal) => {
    try {
      // Stored first, so that the next launch knows of a run that was killed.
      await flushRecords();
      const { included } = setupOf(project);
      const result = await withoutShortFiles(included, () =>
        stack(project, included, job),
      );
      mark({ status: 'done', result });
      nameResult(id);
      await present(project, result.fileRefId);
    } catch (error) {
      markFailure(error);
      // The second half of a double tap on Cancel must not land on Start.
      if (signal.aborted && isWatched(id)) await linger(DOUBLE_TAP_MS);
    }
  }).catch(markFailure);
  // The earlier result goes only now that another has taken its place.
  await forgetFiles(project.result ? [project.result.fileRefId] : []);
};

const readyProject = (id: string): ProjectRecord | undefined => {
  const project = projectRecords.find(id);
  return project && !jobOf(id) && !setupOf(project).blocker
    ? project
    : undefined;
};

/** Asks what has to be asked, then runs to the end. How the run ended is in the project's record. */
export const startStack = async (id: string): Promise<void> => {
  const project = readyProject(id);
  const combine = project && (await passMemoryGuard(project));
  if (!combine) return;
  const mayReplace =
    !(await holdsUnsavedResult(project)) ||
    (await settleUnsavedResult(
      project,
      { key: 'projects.unsaved.title' },
      'replace',
    ));
  // Asked again, since a second tap may have got here first.
  const current = mayReplace && readyProject(id);
  if (current) await run(current, combine);
};

/** The reason stays on the project's screen, unless that already asks for a relink. */
export const leaveFailure = (project: ProjectRecord): void =>
  projectRecords.patch(project.id, {
    status: 'draft',
    error: setupOf(project).stale.length > 0 ? null : project.error,
  });
