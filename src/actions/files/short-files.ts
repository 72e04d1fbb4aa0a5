import { isUnfinished } from '@/fits/fault';
import type { Phrase } from '@/i18n/phrase';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';

import { checkAccess } from './files';

export const CUT_SHORT: Phrase = { key: 'faults.truncated' };

/** As of its last check. */
export const isCutShort = ({ id }: FileRecord): boolean =>
  fileRecords.find(id)?.accessState === 'short';

const noteLeftOut = ([first, ...others]: FileRecord[]): void =>
  first &&
  showNotice({
    key: others.length > 0 ? 'files.leftOutMany' : 'files.leftOut',
    values: { name: first.displayName, count: others.length + 1 },
  });

/**
 * Runs `work`, which has to leave out those of `files` that `isCutShort`. If it
 * fails on one that was not known to be, all are checked and it starts again.
 */
export const withoutShortFiles = async <T>(
  files: FileRecord[],
  work: () => Promise<T>,
): Promise<T> => {
  let whole = files.filter((file) => !isCutShort(file));
  for (;;) {
    try {
      const result = await work();
      noteLeftOut(files.filter(isCutShort));
      return result;
    } catch (error) {
      if (!isUnfinished(error)) throw error;
      for (const { id } of whole) await checkAccess(id);
      if (!whole.some(isCutShort)) throw error;
      whole = whole.filter((file) => !isCutShort(file));
    }
  }
};
