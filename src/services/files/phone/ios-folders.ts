import { pickDirectory } from '@react-native-documents/picker';

import { Fault } from '@/fits/fault';
import type { Reference } from '@/services/file-access';
import { listingOf } from '@/services/files/listing';

import type { IosModule } from './device-module';
import { deviceModule } from './device-module';
import { refuseFolders, unlessDismissed } from './dialogs';
import {
  childBookmark,
  IN_TRASH,
  nameIn,
  pickedUri,
  plainUri,
  resolve,
  splitBookmark,
} from './ios-access';
import type { Picked } from './ios-picks';
import { closePicks } from './ios-picks';
import type { UserFolders } from './user-files';

const folderAt = (uri: string, bookmark: string | null): Reference => ({
  displayName: nameIn(uri),
  uri: plainUri(uri).replace(/\/?$/, '/'),
  bookmark,
});

export const iosFolders: UserFolders = {
  async pickFolder() {
    if (!deviceModule()) refuseFolders();
    const picked: Picked | null = await unlessDismissed(
      pickDirectory({ requestLongTermAccess: true }),
    );
    if (!picked) return null;
    await closePicks([picked]);
    return folderAt(picked.uri, picked.bookmark ?? null);
  },

  async listFolder(stored) {
    const module = deviceModule<IosModule>() ?? refuseFolders();
    const { current, stop } = await resolve(stored);
    const folder = folderAt(current.uri, current.bookmark);
    const { uri, bookmark } = folder;
    const sizes = await module
      .listFolder(uri)
      .catch(() => Promise.reject(new Fault('denied')))
      .finally(stop);
    if (IN_TRASH.test(uri)) throw new Fault('moved');
    return listingOf(
      folder,
      Object.keys(sizes).map((path) => ({ path })),
      async (entries) =>
        entries.map(({ path }) => ({
          displayName: path.split('/').pop()!,
          uri: uri + path.split('/').map(encodeURIComponent).join('/'),
          bookmark: bookmark && childBookmark(bookmark, path),
          sizeBytes: sizes[path]!,
        })),
    );
  },

  folderBehind({ uri, bookmark: joined }) {
    const [bookmark, path] = splitBookmark(joined ?? '');
    return path ? folderAt(pickedUri(uri, path), bookmark) : null;
  },
};
