import { Fault } from '@/fits/fault';
import type { FrameType } from '@/fits/frame-info';
import { files } from '@/services/files.service';
import { fileRecords } from '@/stores/files.store';
import { askLibraryFrames } from '@/stores/question.store';

import type { Intake } from './files';
import { registerFiles } from './files';

export type FrameSource = 'files' | 'folder' | 'library';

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
    const picked = await files.pickFiles({ multiple: true });
    return picked.length > 0 ? registerFiles(picked) : null;
  }
  const found = await files.pickFolder();
  if (found?.length === 0)
    throw new Fault('bad-input', { key: 'files.emptyFolder' });
  return found && registerFiles(found);
};
