import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { listingOf } from '@/services/files/listing';
import { isHidden } from '@/services/files/names';

import {
  contentFault,
  describeContent,
  locateContent,
} from './android-content';
import { hold } from './android-grants';
import type { AndroidModule, ContentRow } from './device-module';
import { deviceModule } from './device-module';
import { refuseFolders, unlessDismissed } from './dialogs';
import type { UserFolders } from './user-files';

// A folder's address is content://PROVIDER/tree/ID, as its dialog gives it.

const FOLDER_MIME_TYPE = 'vnd.android.document/directory';

interface Entry {
  path: string;
  row: ContentRow;
}

const partsOf = (tree: string): { provider: string; rootId: string } => {
  const [provider = '', rootId = ''] = tree.split('/tree/');
  return { provider, rootId };
};

const entriesIn = async (tree: string): Promise<Entry[]> => {
  const module = deviceModule<AndroidModule>() ?? refuseFolders();
  const entries: Entry[] = [];
  const walk = async (folderId: string, prefix: string): Promise<void> => {
    const rows = await module.query(`${tree}/document/${folderId}/children`);
    for (const row of rows) {
      const path = prefix + (row.name ?? '');
      if (row.mimeType !== FOLDER_MIME_TYPE) entries.push({ path, row });
      else if (!isHidden(row.name ?? ''))
        await walk(encodeURIComponent(row.id ?? ''), `${path}/`);
    }
  };
  await walk(partsOf(tree).rootId, '').catch((error) =>
    Promise.reject(contentFault(error)),
  );
  return entries;
};

/** Only the storage's own addresses say where a file lies: under Recent or Downloads it has a number. */
const PATH_IN_STORAGE =
  /^content:\/\/com\.android\.externalstorage\.documents\/document\/[^%]*%3A(.*)/;

/** From Android 11, the folder dialog refuses Download and the top of the storage. */
export const isInPickableFolder = (uri: string): boolean => {
  if (Number(Platform.Version) < 30) return true;
  const path = PATH_IN_STORAGE.exec(uri)?.[1] ?? '';
  const folder = path.split('%2F').slice(0, -1).join('/');
  return !['', 'download'].includes(folder.toLowerCase());
};

export const androidFolders: UserFolders = {
  async pickFolder() {
    if (!deviceModule()) refuseFolders();
    const picked = await unlessDismissed(
      pickDirectory({ requestLongTermAccess: false }),
    );
    if (!picked) return null;
    const { uri } = picked;
    const { displayName } = await describeContent(
      `${uri}/document/${partsOf(uri).rootId}`,
    );
    return (await hold([{ displayName, uri, bookmark: null }])).locations[0]!;
  },

  async listFolder(folder) {
    const { provider } = partsOf(folder.uri);
    return listingOf(folder, await entriesIn(folder.uri), async (entries) => {
      const found = entries.map(({ row }) => ({
        ...locateContent(
          `${provider}/document/${encodeURIComponent(row.id ?? '')}`,
          row,
        ),
        bookmark: folder.uri,
      }));
      return (await hold(found)).locations;
    });
  },

  folderBehind: ({ bookmark: uri }) =>
    uri === null
      ? null
      : { displayName: locateContent(uri).displayName, uri, bookmark: null },
};
