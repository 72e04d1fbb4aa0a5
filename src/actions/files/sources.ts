import { Fault } from '@/fits/fault';
import type { FrameType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { FileLocation, FoundFile } from '@/services/file-access';
import { files } from '@/services/files.service';
import { fileRecords } from '@/stores/files.store';
import { askLibraryFrames, askToConfirm } from '@/stores/question.store';

import type { Intake } from './files';
import { registerFiles } from './files';

export type FrameSource = 'files' | 'folder' | 'library';

/** Any number of files; none if the user backs out. */
export const pickFrames = async (): Promise<FileLocation[]> => {
  let advice: Phrase | undefined;
  const picked = await files.pickFiles({
    multiple: true,
    onFleeting: (canPickTheirFolder) => {
      advice = {
        key: canPickTheirFolder
          ? 'files.fleeting.message'
          : 'files.fleeting.moveFirst',
      };
    },
  });
  if (!advice || picked.length === 1) return picked;
  const agreed = await askToConfirm(
    { key: 'files.fleeting.title' },
    { ...advice, values: { count: picked.length } },
    { key: 'files.fleeting.accept' },
    'go',
  );
  return agreed ? picked : [];
};

/** The FITS files of a folder and its subfolders; null if the user backs out. */
export const pickFolderOfFrames = async (): Promise<FoundFile[] | null> => {
  const folder = await files.pickFolder();
  const found = folder && (await (await files.listFolder(folder)).locate());
  if (found?.length === 0)
    throw new Fault('bad-input', { key: 'files.emptyFolder' });
  return found;
};

/** Frames for a master or a stack; null if the user backs out. */
export const chooseFrames = async (
  source: FrameSource,
  type: FrameType | null,
): Promise<Intake | null> => {
  if (source === 'library') {
    const ids = await askLibraryFrames(type);
    return (
      ids && {
        records: ids.flatMap((id) => fileRecords.find(id) ?? []),
        refused: [],
      }
    );
  }
  if (source === 'files') {
    const picked = await pickFrames();
    return picked.length > 0 ? registerFiles(picked) : null;
  }
  const found = await pickFolderOfFrames();
  return found && registerFiles(found);
};
