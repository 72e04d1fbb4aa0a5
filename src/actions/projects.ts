import { router } from 'expo-router';

import type { Phrase } from '@/i18n/phrase';
import { STACK_DEFAULTS } from '@/imaging/stack/alignment';
import type { ProjectRecord } from '@/stores/projects.store';
import { fileIdsOfProject, projectRecords } from '@/stores/projects.store';
import { askName, askToConfirm } from '@/stores/question.store';
import { newId } from '@/stores/record-store';
import { currentSettings } from '@/stores/settings.store';

import { forgetFiles } from './housekeeping';
import { holdsUnsavedResult, settleUnsavedResult } from './results';

type Recipe = Pick<
  ProjectRecord,
  'lights' | 'chosenMasters' | 'alignment' | 'combine' | 'kappa'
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

export const createProject = async (suggestedName: string): Promise<void> => {
  const name = await askName(suggestedName, { key: 'projects.new' });
  if (name) showProject(addProject(name));
};

export const renameProject = async ({
  id,
  name,
}: ProjectRecord): Promise<void> => {
  const typed = await askName(name);
  if (typed) projectRecords.patch(id, { name: typed });
};

/** A changed project is a draft again. Its last result stays until a run replaces it. */
export const editProject = (
  id: string,
  edit: (project: ProjectRecord) => Partial<Recipe>,
): void => {
  const project = projectRecords.find(id);
  if (!project) return;
  projectRecords.patch(id, {
    ...edit(project),
    status: project.status === 'running' ? 'running' : 'draft',
    error: null,
    updatedAt: new Date().toISOString(),
  });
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
