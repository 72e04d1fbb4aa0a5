import { pickDirectory } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';

import { freeFileName } from '@/services/files/free-name';

import { unlessDismissed } from './dialogs';
import { childBookmark, plainUri } from './ios-access';
import type { Picked } from './ios-picks';
import { closePicks } from './ios-picks';
import { refuseSave, remove } from './own-files';
import type { UserFiles } from './user-files';

/** A file that iCloud has offloaded may be listed under another name. */
const OFFLOADED = /^\.(.*)\.icloud$/;

export const pickIosSaveFolder: UserFiles['pickSaveFolder'] = async () => {
  const picked: Picked | null = await unlessDismissed(
    pickDirectory({ requestLongTermAccess: true }),
  );
  if (!picked) return null;
  const directory = new Directory(picked.uri);
  return {
    async add(file, wanted) {
      const displayName = freeFileName(
        wanted,
        directory.list().map(({ name }) => name.replace(OFFLOADED, '$1')),
      );
      const target = new File(
        directory.uri.replace(/\/?$/, '/') + encodeURIComponent(displayName),
      );
      // From here on, whatever is at the target is the app's own doing.
      if (target.exists) return refuseSave();
      await file.copy(target).catch((error: unknown) => {
        remove(target);
        refuseSave(error);
      });
      const uri = plainUri(target.uri);
      const bookmark =
        picked.bookmark && childBookmark(picked.bookmark, displayName);
      const location = bookmark
        ? { displayName, uri, bookmark, sizeBytes: file.size }
        : null;
      return { displayName, uri, location };
    },
    close: () => closePicks([picked]),
  };
};
