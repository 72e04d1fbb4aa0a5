import { addFolderLights } from '@/actions/project/lights';
import {
  addProject,
  showProject,
  unusedProjectName,
} from '@/actions/project/project';
import { sortedBy } from '@/helpers/natural-order';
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

/** The project, changed last, that has any of a target's lights. */
const projectOf = ({ lights }: Target): ProjectRecord | undefined => {
  const ids = new Set(lights.map(({ id }) => id));
  return sortedBy(
    projectRecords
      .all()
      .filter(({ lights }) =>
        lights.some(({ fileRefId }) => ids.has(fileRefId)),
      ),
    ({ updatedAt }) => [updatedAt],
  ).at(-1);
};

/** Opens the project of a folder's target, with all its lights. The first time, that project is made. */
export const stackFolder = async (folder: FolderRecord): Promise<void> => {
  const rows = inOrder(rowsOfFolder(folder.id), folder.id, 'opened');
  const target = await chooseTarget(contentsOf(rows).targets, folder);
  if (!target) return;
  const id =
    projectOf(target)?.id ??
    addProject(unusedProjectName(target.name ?? folder.name));
  addFolderLights(id, target.lights);
  showProject(id);
};
