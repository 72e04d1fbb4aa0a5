import { pickDirectory } from '@react-native-documents/picker';
import type { File } from 'expo-file-system';
import { Directory } from 'expo-file-system';

import { wholeFileSaver } from '@/services/files/save-whole';

import type { IosModule } from './device-module';
import { deviceModule } from './device-module';
import { refuseFolders, unlessDismissed } from './dialogs';
import { childBookmark, plainUri } from './ios-access';
import type { Picked } from './ios-picks';
import { closePicks } from './ios-picks';
import { refuseSave } from './own-files';
import type { UserFiles } from './user-files';

/** A file that iCloud has offloaded may be listed under another name. */
const OFFLOADED = /^\.(.*)\.icloud$/;

export const pickIosSaveFolder: UserFiles['pickSaveFolder'] = async () => {
  const module = deviceModule<IosModule>() ?? refuseFolders();
  const picked: Picked | null = await unlessDismissed(
    pickDirectory({ requestLongTermAccess: true }),
  );
  if (!picked) return null;
  const directory = new Directory(picked.uri);
  const entryOf = (name: string) => ({
    name,
    uri: directory.uri.replace(/\/?$/, '/') + encodeURIComponent(name),
  });
  const save = wholeFileSaver({
    list: async () =>
      directory
        .list()
        .map(({ name }) => entryOf(name.replace(OFFLOADED, '$1'))),
    // The copy makes the file.
    create: async (name) => entryOf(name),
    fill: ({ uri }, source: File) => module.copyFile(source.uri, uri),
    async rename({ uri }, name) {
      const renamed = entryOf(name);
      await module.moveFile(uri, renamed.uri);
      return renamed;
    },
    remove: ({ uri }) => module.deleteFile(uri),
  });

  return {
    async add(file, wanted) {
      const saved = await save(file, wanted).catch(refuseSave);
      const displayName = saved.name;
      const uri = plainUri(saved.uri);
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
