import { z } from 'zod';

import type { FileRecord } from './files.store';
import { fileRecords } from './files.store';
import { createRecordStore } from './record-store';

const folderRecord = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for a folder that cannot be listed again, such as the sample night. */
  reference: z
    .object({
      displayName: z.string(),
      uri: z.string(),
      bookmark: z.string().nullable(),
    })
    .nullable(),
  /** Null for a folder that has left the Library. Its record stays until the next launch, for Undo. */
  openedAt: z.iso.datetime().nullable(),
  folded: z.boolean(),
  /** Paths that get no row by themselves: removed rows, refused files and, ending in "/", subfolders with a heading of their own. */
  passedOver: z.array(z.string()),
});

export type FolderRecord = z.infer<typeof folderRecord>;

export const folderRecords = createRecordStore('folder', folderRecord);

export const listedFolder = (id?: string | null): FolderRecord | undefined => {
  const folder = folderRecords.find(id ?? null);
  return folder?.openedAt ? folder : undefined;
};

export const useListedFolder = (id?: string | null): FolderRecord | undefined =>
  folderRecords.use(() => listedFolder(id));

/** The folder under whose heading a row stands. */
export const folderIdOf = ({
  folderId,
  lastOpenedAt,
}: FileRecord): string | null =>
  (lastOpenedAt && listedFolder(folderId)?.id) ?? null;

export const rowsOfFolder = fileRecords.index(
  ({ folderId, lastOpenedAt }) => (lastOpenedAt && folderId) ?? null,
);

/** From inside the folder that was picked, as a listing has it. */
export const pathOf = ({
  folder,
  displayName,
}: {
  folder?: string | null;
  displayName: string;
}): string => {
  const inside = folder?.indexOf('/') ?? -1;
  return inside < 0
    ? displayName
    : `${folder!.slice(inside + 1)}/${displayName}`;
};

export const passOver = (id: string, paths: string[]): void => {
  const { passedOver = [] } = folderRecords.find(id) ?? {};
  if (paths.length > 0)
    folderRecords.patch(id, {
      passedOver: [...new Set([...passedOver, ...paths])],
    });
};
