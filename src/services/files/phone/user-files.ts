import type { File } from 'expo-file-system';

import type { FileAccess, SavedFile } from '@/services/file-access';

export type UserFolders = Pick<
  FileAccess,
  'pickFolder' | 'listFolder' | 'folderBehind'
>;

/** What iOS and Android each do in their own way: all that concerns the user's files. */
export interface UserFiles
  extends
    UserFolders,
    Pick<FileAccess, 'pickFiles' | 'receive' | 'open' | 'share'> {
  /** Offers one of the app's own files in the save dialog. */
  save(file: File, name: string): Promise<SavedFile | null>;
  pickSaveFolder(): Promise<{
    add(file: File, name: string): Promise<SavedFile>;
    close(): Promise<void>;
  } | null>;
  releaseUnused(): Promise<void>;
}
