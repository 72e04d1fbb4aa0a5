import { addFolderLights } from '@/actions/project/lights';
import {
  addProject,
  showProject,
  unusedProjectName,
} from '@/actions/project/project';
import type { FileRecord } from '@/stores/files.store';
import type { FolderRecord } from '@/stores/folders.store';
import { rowsOfFolder } from '@/stores/folders.store';
import { inOrder } from '@/stores/library-order';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';
import { askChoice } from '@/stores/question.store';

import type { Target } from './contents';
import { contentsOf } from './contents';

const chooseTarget = async (
  targets: Target[],
  folder: FolderRecord,
): Promise<Target | undefined> => {
  if (targets.length < 2) return targets[0];
  const chosen = await askChoice({
    title: { key: 'library.folder.whichTarget' },
    choices: targets.map(({ name, lights }, place) => ({
      value: String(place),
      label: {
        key: 'library.folder.targetLights',
        values: { name: name ?? folder.name, count: lights.length },
      },
    })),
  });
  return chosen === null ? undefined : targets[Number(chosen)];
};

const fileIdsOf = ({ lights }: ProjectRecord): Set<string> =>
  new Set(lights.map(({ fileRefId }) => fileRefId));

/** The project that has any of these lights, and whose name begins with their target's. */
const projectOf = (
  name: string,
  lights: FileRecord[],
): ProjectRecord | undefined =>
  projectRecords.all().find((project) => {
    const held = project.name.startsWith(name) && fileIdsOf(project);
    return held && lights.some(({ id }) => held.has(id));
  });

/** An earlier light that the project lacks has been taken out of it. */
const shotSince = (
  project: ProjectRecord,
  lights: FileRecord[],
): FileRecord[] => {
  const held = fileIdsOf(project);
  const shot = inOrder(lights, null, 'captured');
  return shot.slice(shot.map(({ id }) => held.has(id)).lastIndexOf(true) + 1);
};

/** Makes a project of a folder's target or, the next time, brings that one the new lights. */
export const stackFolder = async (folder: FolderRecord): Promise<void> => {
  const rows = inOrder(rowsOfFolder(folder.id), folder.id, 'opened');
  const target = await chooseTarget(contentsOf(rows).targets, folder);
  if (!target) return;
  const name = target.name ?? folder.name;
  const known = projectOf(name, target.lights);
  const id = known?.id ?? addProject(unusedProjectName(name));
  addFolderLights(id, known ? shotSince(known, target.lights) : target.lights);
  showProject(id);
};
