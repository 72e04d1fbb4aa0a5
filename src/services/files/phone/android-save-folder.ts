import { pickDirectory } from '@react-native-documents/picker';
import type { File } from 'expo-file-system';

import { claims } from '@/services/files/claims';
import type { WritableFolder } from '@/services/files/save-whole';
import { wholeFileSaver } from '@/services/files/save-whole';

import { describeContent } from './android-content';
import { hold } from './android-grants';
import type { AndroidModule } from './device-module';
import { deviceModule } from './device-module';
import { refuseFolders, SHARED_MIME_TYPE, unlessDismissed } from './dialogs';
import { refuseSave } from './own-files';
import type { UserFiles } from './user-files';

interface Entry {
  name: string;
  /** By way of the folder's grant. */
  uri: string;
}

const writableTree = (
  module: AndroidModule,
  tree: string,
): WritableFolder<File, Entry> => {
  const root = `${tree}/document/${tree.split('/tree/')[1]}`;
  const entryOf = (id: string, name: string): Entry => ({
    name,
    uri: `${tree}/document/${encodeURIComponent(id)}`,
  });
  const list = async (): Promise<Entry[]> =>
    (await module.query(`${root}/children`)).map(({ id, name }) =>
      entryOf(id ?? '', name ?? ''),
    );
  return {
    list,
    create: async (name) =>
      entryOf(await module.createFile(root, SHARED_MIME_TYPE, name), name),
    fill: ({ uri }, source) => module.copyFile(source.uri, uri),
    async rename(part, name) {
      try {
        return entryOf(await module.renameFile(part.uri, name), name);
      } catch {
        // A provider may fail after it has renamed the file.
        const entries = await list();
        if (entries.some((entry) => entry.name === part.name)) return null;
        return entries.find((entry) => entry.name === name) ?? null;
      }
    },
    remove: ({ uri }) => module.deleteFile(uri),
  };
};

export const pickAndroidSaveFolder: UserFiles['pickSaveFolder'] = async () => {
  const module = deviceModule<AndroidModule>() ?? refuseFolders();
  const picked = await unlessDismissed(
    pickDirectory({ requestLongTermAccess: false }),
  );
  if (!picked) return null;
  const tree = picked.uri;
  const save = wholeFileSaver(writableTree(module, tree));

  return {
    async add(file, wanted) {
      const { name, uri } = await save(file, wanted).catch(refuseSave);
      const made = {
        ...(await describeContent(uri)),
        uri: uri.replace(/\/tree\/[^/]+/, ''),
        bookmark: tree,
      };
      // A cloud provider may not list the file, or its size, at once.
      if (made.sizeBytes !== file.size)
        return { displayName: name, location: null };
      const { isLasting } = await hold([made]);
      if (!isLasting) claims.drop(made);
      return {
        displayName: made.displayName,
        uri: made.uri,
        location: isLasting ? made : null,
      };
    },
    close: async () => undefined,
  };
};
