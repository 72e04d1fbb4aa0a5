import { explainFault, isFault } from '@/fits/fault';
import type { Job, JobStatus } from '@/imaging/job';
import { stackLights } from '@/imaging/stack/stack-lights';
import { showNotice } from '@/stores/notice.store';
import type { ProjectRecord } from '@/stores/projects.store';
import { projectRecords } from '@/stores/projects.store';
import { flushRecords } from '@/stores/record-storage';
import { useStackRun } from '@/stores/stack-run.store';

import { frameFileOf } from './files';
import { showInViewer } from './frame-list';
import { forgetFiles } from './housekeeping';
import { runJob } from './jobs';
import { passMemoryGuard } from './memory-guard';
import { writeOutput } from './outputs';
import { masterFilesOf, setupOf } from './project-setup';
import { holdsUnsavedResult, settleUnsavedResult } from './results';

const stack = async (
  project: ProjectRecord,
  job: Job,
): Promise<NonNullable<ProjectRecord['result']>> => {
  const { included, masters } = setupOf(project);
  const request = {
    lights: included.map(frameFileOf),
    masters: masterFilesOf(masters),
    alignment: project.alignment,
    method: project.combine,
    kappa: project.kappa,
  };
  const { record, result } = await writeOutput(
    project.name,
    'temporary',
    job,
    (sink) => stackLights(request, sink, job),
  );
  return {
    fileRefId: record.id,
    stacked: result.frames.length,
    skipped: result.skipped.map(({ index, file, reason }) => ({
      fileRefId: included[index]!.id,
      name: file,
      reason,
    })),
  };
};

// Long enough to see the count reach its end, and for a double tap on Cancel not to land on Start.
const linger = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 500));

const watched = (): boolean => useStackRun.getState().watched;

const present = async (name: string, fileId: string): Promise<void> => {
  if (watched()) await linger();
  if (watched()) showInViewer(fileId);
  else showNotice({ key: 'projects.progress.finished', values: { name } });
};

const run = async (project: ProjectRecord): Promise<void> => {
  const { id } = project;
  const controller = new AbortController();
  const mark = (change: Partial<ProjectRecord>): void =>
    projectRecords.patch(id, {
      error: null,
      updatedAt: new Date().toISOString(),
      ...change,
    });
  const onStatus = (status: JobStatus): void =>
    useStackRun.setState({ run: { projectId: id, controller, status } });
  try {
    const result = await runJob(
      async (job) => {
        mark({ status: 'running' });
        // Stored first, so that the next launch knows of a run that was killed.
        await flushRecords();
        return stack(project, job);
      },
      { signal: controller.signal, onStatus },
    );
    mark({ status: 'done', result });
    await present(project.name, result.fileRefId);
  } catch (error) {
    // A file lost before the run began blocks Start, as it would have if known.
    const blocked =
      useStackRun.getState().run?.status.stage === 'reading' &&
      setupOf(project).stale.length > 0;
    mark(
      blocked || isFault(error, 'cancelled')
        ? { status: 'draft' }
        : { status: 'failed', error: explainFault(error) },
    );
    if (controller.signal.aborted && watched()) await linger();
  } finally {
    useStackRun.setState({ run: null });
  }
  // The earlier result goes only now that another has taken its place.
  await forgetFiles(project.result ? [project.result.fileRefId] : []);
};

const readyProject = (id: string): ProjectRecord | undefined => {
  const project = projectRecords.find(id);
  return project && !useStackRun.getState().run && !setupOf(project).blocker
    ? project
    : undefined;
};

/** Asks what has to be asked, then runs to the end. How the run ended is in the project's record. */
export const startStack = async (id: string): Promise<void> => {
  const project = readyProject(id);
  if (!project || !(await passMemoryGuard(project))) return;
  const mayReplace =
    !(await holdsUnsavedResult(project)) ||
    (await settleUnsavedResult(
      project,
      { key: 'projects.unsaved.title' },
      'replace',
    ));
  // Asked again, since a second tap may have got here first.
  const current = mayReplace && readyProject(id);
  if (current) await run(current);
};

export const cancelStack = (): void =>
  useStackRun.getState().run?.controller.abort();

/** The reason stays on the project's screen, unless that already asks for a relink. */
export const leaveFailure = (project: ProjectRecord): void =>
  projectRecords.patch(project.id, {
    status: 'draft',
    error: setupOf(project).stale.length > 0 ? null : project.error,
  });
