import { checkAccess } from '@/actions/files/files';
import { isUnsaved, saveOutput } from '@/actions/files/outputs';
import { isFault } from '@/fits/fault';
import type { Phrase } from '@/i18n/phrase';
import { fitsFileName } from '@/services/files/names';
import { fileRecords } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';
import { askChoice } from '@/stores/question.store';

import { namesTarget } from './subjects';

/** The project's name as it is now, with the target and the filter if it does not say them. */
const resultNameOf = ({ name, result }: ProjectRecord): string => {
  const { target, filter } = result?.recipe ?? {};
  const words = (text: string): string => ` ${text.replace(/[\s_-]+/g, ' ')} `;
  return [
    name,
    target && !namesTarget(name, target) && target,
    filter && !words(name).includes(words(filter), 1) && filter,
  ]
    .filter(Boolean)
    .join('_');
};

/** False if the dialog is dismissed. */
export const saveResult = async (project: ProjectRecord): Promise<boolean> =>
  project.result !== null &&
  saveOutput(project.result.fileRefId, resultNameOf(project));

/** An unsaved result goes by its project's name. A saved one is the user's file, and keeps its own. */
export const nameResult = (projectId: string): void => {
  const project = projectRecords.find(projectId);
  const file = project?.result && fileRecords.find(project.result.fileRefId);
  if (file && isUnsaved(file))
    fileRecords.patch(file.id, {
      displayName: fitsFileName(resultNameOf(project)),
    });
};

/** Whether the app has the only copy of this project's result. */
export const holdsUnsavedResult = async ({
  result,
}: ProjectRecord): Promise<boolean> => {
  const file = result && fileRecords.find(result.fileRefId);
  return (
    !!file && isUnsaved(file) && !isFault(await checkAccess(file.id), 'moved')
  );
};

/** True once an unsaved result is saved, or the user has given it up. */
export const settleUnsavedResult = async (
  project: ProjectRecord,
  title: Phrase,
  intent: 'replace' | 'delete',
): Promise<boolean> => {
  const answer = await askChoice({
    title,
    message: { key: `projects.unsaved.${intent}Message` },
    choices: [
      {
        value: 'lose',
        label: { key: `projects.unsaved.${intent}` },
        fill: 'stop',
      },
      {
        value: 'save',
        label: { key: 'projects.unsaved.saveFirst' },
        fill: 'go',
      },
    ],
  });
  return answer === 'save' ? saveResult(project) : answer === 'lose';
};
