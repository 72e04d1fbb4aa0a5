import { forgetFiles } from '@/actions/files/housekeeping';
import { isUnsaved } from '@/actions/files/outputs';
import { emptySlotsOf, projectsUsingMaster } from '@/actions/project/slots';
import type { Phrase } from '@/i18n/phrase';
import { fileRecords } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';
import { askToConfirm } from '@/stores/question.store';

/** Removes the record once the user agrees. A file of the user's is never touched. */
export const removeMaster = async ({
  id,
  name,
  fileRefId,
}: MasterRecord): Promise<boolean> => {
  const file = fileRecords.find(fileRefId);
  const unsaved = file !== undefined && isUnsaved(file);
  const projects = projectsUsingMaster(id)
    .map((project) => `“${project.name}”`)
    .join(', ');
  const fate: Phrase = {
    key: unsaved ? 'masters.removal.onlyCopy' : 'masters.removal.fileStays',
  };
  const agreed = await askToConfirm(
    { key: 'masters.removal.title', values: { name } },
    projects
      ? { key: 'masters.removal.inUse', values: { fate, projects } }
      : fate,
    { key: 'common.remove' },
  );
  if (!agreed) return false;
  emptySlotsOf(id);
  masterRecords.remove(id);
  void forgetFiles([fileRefId]);
  return true;
};
