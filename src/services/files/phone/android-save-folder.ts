import { pickDirectory } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';

import { claims } from '@/services/files/claims';
import { freeFileName } from '@/services/files/free-name';

import { locateContent } from './android-content';
import { grantedUri, hold } from './android-grants';
import type { AndroidModule, ContentRow } from './device-module';
import { deviceModule } from './device-module';
import { refuseFolders, unlessDismissed } from './dialogs';
import { named, refuseSave, remove } from './own-files';
import type { UserFiles } from './user-files';

export const pickAndroidSaveFolder: UserFiles['pickSaveFolder'] = async () => {
  const module = deviceModule<AndroidModule>() ?? refuseFolders();
  const picked = await unlessDismissed(
    pickDirectory({ requestLongTermAccess: false }),
  );
  if (!picked) return null;
  const tree = picked.uri;
  const [provider, rootId] = tree.split('/tree/');
  const list = (): Promise<ContentRow[]> =>
    module.query(`${tree}/document/${rootId}/children`).catch(refuseSave);

  return {
    async add(file, wanted) {
      const before = await list();
      const name = freeFileName(
        wanted,
        before.map((row) => row.name ?? ''),
      );
      // The copy takes the file's own name, refuses one that is taken, and does not say where it went.
      const failure = await named(file, name)
        .copy(new Directory(tree))
        .then(
          () => null,
          (error: unknown) => ({ error }),
        );
      const known = new Set(before.map(({ id }) => id));
      const row = (await list()).find(
        (one) => !known.has(one.id) && one.name?.startsWith(name),
      );
      const made = row && {
        ...locateContent(
          `${provider}/document/${encodeURIComponent(row.id ?? '')}`,
          row,
        ),
        bookmark: tree,
      };
      if (failure) {
        if (made && !/already exists/.test(String(failure.error)))
          remove(new File(grantedUri(made)));
        return refuseSave(failure.error);
      }
      // A cloud provider may not list the file, or its size, at once.
      if (made?.sizeBytes !== file.size)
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
