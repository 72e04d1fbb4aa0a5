import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { fileRecords } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

/** Every master, newest first. A change to any other file draws nothing. */
export const useMasters = (): ListedMaster[] => {
  const mastersById = masterRecords.use(({ byId }) => byId);
  const filesById = fileRecords.use(
    useShallow(({ byId }) =>
      Object.fromEntries(
        Object.values(mastersById).flatMap(({ fileRefId }) => {
          const file = byId[fileRefId];
          return file ? [[fileRefId, file]] : [];
        }),
      ),
    ),
  );
  return useMemo(
    () => listMasters(filesById, mastersById),
    [filesById, mastersById],
  );
};
