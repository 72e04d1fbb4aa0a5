import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { frameFileOf } from '@/actions/files/files';
import type { FrameFile } from '@/fits/file';
import type { FileRecord } from '@/stores/files.store';

interface FrameFiles {
  /** One for each record: the same object until it would read differently. */
  files: FrameFile[];
  idOf(file: FrameFile): string;
  /** Gives a record a new file, so that it is read again. */
  reopen(id: string): void;
}

export const useFrameFiles = (records: FileRecord[]): FrameFiles => {
  const [{ byId, ids }, setKnown] = useState(() => ({
    byId: new Map<string, { version: string; file: FrameFile }>(),
    ids: new WeakMap<FrameFile, string>(),
  }));
  const fileOf = (record: FileRecord): FrameFile => {
    const { id, uri, fingerprint, patternByHand } = record;
    const version = JSON.stringify([uri, fingerprint, patternByHand]);
    const known = byId.get(id);
    if (known?.version === version) return known.file;
    const file = frameFileOf(record);
    byId.set(id, { version, file });
    ids.set(file, id);
    return file;
  };
  return {
    files: useShallow((all: FileRecord[]) => all.map(fileOf))(records),
    idOf: (file) => ids.get(file)!,
    reopen(id) {
      byId.delete(id);
      setKnown({ byId, ids });
    },
  };
};
