import type { File } from 'expo-file-system';

import type {
  FileAccess,
  FileLocation,
  SavedFile,
} from '@/services/file-access';

/** What iOS and Android each do in their own way: all that concerns the user's files. */
export interface UserFiles extends Pick<
  FileAccess,
  'pickFiles' | 'pickFolder' | 'open' | 'share'
> {
  /** Offers one of the app's own files in the save dialog. */
  save(file: File, name: string): Promise<SavedFile | null>;
  /** The files that came with a link; none if it is some other link. */
  receive(link: string, isLaunch: boolean): Promise<FileLocation[]>;
  releaseUnused(): Promise<void>;
}
