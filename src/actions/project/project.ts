import { router } from 'expo-router';

import { forgetFiles } from '@/actions/files/housekeeping';
import type { Phrase } from '@/i18n/phrase';
import { STACK_DEFAULTS } from '@/imaging/stack/alignment';
import type { ProjectRecord } from '@/stores/project.store';
import { fileIdsOfProject, projectRecords } from '@/stores/project.store';
import { askName, askToConfirm } from '@/stores/question.store';
import { newId } from '@/stores/record-store';
import { currentSettings } from '@/stores/settings.store';

import { holdsUnsavedResult, nameResult, settleUnsavedResult } from './results';

type Recipe = Pick<
  ProjectRecord,
  'lights' | 'chosenMasters' | 'fitDark' | 'alignment' | 'combine' | 'kappa'
>;

export const showProject = (id: string): void =>
  router.navigate(`/project/${id}`);

export const addProject = (name: string): string => {
  const id = newId();
  const now = new Date().toISOString();
  projectRecords.put({
    id,
    name,
    lights: [],
    chosenMasters: {},
    removedMasters: {},
    fitDark: true,
    alignment: STACK_DEFAULTS.alignment,
    combine: STACK_DEFAULTS.method,
    kappa: currentSettings().defaultKappa,
    status: 'draft',
    error: null,
    result: null,
    createdAt: now,
    updatedAt: now,
  });
  return id;
};

/** `plainName`, numbered if a project has it. */
export const unusedProjectName = (plainName: string): string => {
  const taken = new Set(projectRecords.all().map(({ name }) => name));
  let name = plainName;
  for (let n = 2; taken.has(name); n++) name = `${plainName} (${n})`;
  return name;
};

export const createProject = async (plainName: string): Promise<void> => {
  const name = await askName(unusedProjectName(plainName), {
    key: 'projects.new',
  });
  if (name) showProject(addProject(name));
};

export const renameProject = async ({
  id,
  name,
}: ProjectRecord): Promise<void> => {
  const typed = await askName(name);
  if (!typed) return;
  projectRecords.patch(id, { name: typed });
  nameResult(id);
};

/** A changed project is a draft again. Its last result stays until a run replaces it. */
export const markChanged = (
  { id, status }: ProjectRecord,
  change: Partial<Recipe> = {},
): void =>
  projectRecords.patch(id, {
    ...change,
    status: status === 'running' ? 'running' : 'draft',
    error: null,
    updatedAt: new Date().toISOString(),
  });

/** The latest run of edits: the project before the first, and after the last. */
let edits: { from: ProjectRecord; to: ProjectRecord } | undefined;

const standingOf = ({ status, error, updatedAt }: ProjectRecord) => ({
  status,
  error,
  updatedAt,
});

const isAlike = (a: ProjectRecord, b: ProjectRecord): boolean =>
  JSON.stringify({ ...a, findings: undefined }) ===
  JSON.stringify({ ...b, findings: undefined });

/** Edits that change nothing, or are taken back as a refused κ is, leave the project as it was. */
export const editProject = (
  id: string,
  edit: (project: ProjectRecord) => Partial<Recipe>,
): void => {
  const project = projectRecords.find(id);
  if (!project) return;
  const change = edit(project);
  if (isAlike({ ...project, ...change }, project)) return;
  const from = edits && isAlike(edits.to, project) ? edits.from : project;
  const takenBack = { ...change, ...standingOf(from) };
  if (isAlike({ ...project, ...takenBack }, from))
    projectRecords.patch(id, takenBack);
  else markChanged(project, change);
  edits = { from, to: projectRecords.find(id)! };
};

/** Deletes the record once the user agrees. A file of the user's is never touched. */
export const deleteProject = async (project: ProjectRecord): Promise<void> => {
  const title: Phrase = {
    key: 'projects.deletion.title',
    values: { name: project.name },
  };
  const agreed = (await holdsUnsavedResult(project))
    ? await settleUnsavedResult(project, title, 'delete')
    : await askToConfirm(
        title,
        { key: 'projects.deletion.filesStay' },
        { key: 'projects.delete' },
      );
  if (!agreed) return;
  projectRecords.remove(project.id);
  await forgetFiles(fileIdsOfProject(project));
};
