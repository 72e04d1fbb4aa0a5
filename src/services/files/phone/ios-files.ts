import {
  isKnownType,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { Fault } from '@/fits/fault';
import type { FileLocation } from '@/services/file-access';
import { FITS_EXTENSIONS } from '@/services/files/names';

import type { IosModule } from './device-module';
import { deviceModule } from './device-module';
import { shareFileUri, unlessDismissed } from './dialogs';
import { nameIn, plainUri, startAccess } from './ios-access';
import { iosFolders } from './ios-folders';
import type { Picked } from './ios-picks';
import { closePicks } from './ios-picks';
import { pickIosSaveFolder } from './ios-save-folder';
import { named } from './own-files';
import { openReadOnly, sourceOf } from './ranged-source';
import type { UserFiles } from './user-files';

/** Asked by extension, since fitness apps claim ".fit" for a type of their own. */
const fitsTypes = (): string[] => [
  ...new Set(
    FITS_EXTENSIONS.map(
      (value) =>
        isKnownType({ kind: 'extension', value }).UTType ?? 'public.data',
    ),
  ),
];

const locate = (
  uri: string,
  bookmark: string | null,
  size: number | null,
): FileLocation => ({
  displayName: nameIn(uri),
  uri: plainUri(uri),
  bookmark,
  sizeBytes: size ?? 0,
});

/** A file that cannot be reached keeps a size of 0, and opening it tells why. */
const withSize = async (location: FileLocation): Promise<FileLocation> => {
  const access = await startAccess(location).catch(() => null);
  const sizeBytes = access?.file.size ?? 0;
  await access?.stop();
  return { ...location, sizeBytes };
};

export const iosFiles: UserFiles = {
  async pickFiles({ multiple }) {
    const picked: (Picked & { size: number | null })[] =
      (await unlessDismissed(
        pick({
          mode: 'open',
          requestLongTermAccess: true,
          allowMultiSelection: multiple,
          type: fitsTypes(),
        }),
      )) ?? [];
    await closePicks(picked);
    return picked.map(({ uri, bookmark = null, size }) =>
      locate(uri, bookmark, size),
    );
  },

  ...iosFolders,

  async open(location, onRenewed) {
    const { file, current, stop } = await startAccess(location);
    let opened;
    try {
      opened = await openReadOnly(file.uri);
    } catch {
      await stop();
      throw new Fault('denied');
    }
    if (
      current.uri !== location.uri ||
      current.bookmark !== location.bookmark
    ) {
      onRenewed?.(current);
    }
    const source = sourceOf(opened, file);
    return { ...source, close: () => source.close().then(stop) };
  },

  async share(location) {
    const { file, stop } = await startAccess(location);
    await shareFileUri(file.uri).finally(stop);
  },

  async save(file, name) {
    const saved = await unlessDismissed(
      saveDocuments({ sourceUris: [named(file, name).uri], copy: true }),
      'files.saveRefused',
    );
    if (!saved) return null;
    const [{ uri, error }] = saved;
    if (error) throw new Fault('io', { key: 'files.saveRefused' });
    // The library keeps no access to an exported copy.
    return { displayName: nameIn(uri), location: null, uri: plainUri(uri) };
  },

  pickSaveFolder: pickIosSaveFolder,

  async receive(link) {
    const module = deviceModule<IosModule>();
    const alone = link.startsWith('file://')
      ? [{ uri: link, bookmark: null }]
      : [];
    const arrived = module ? await module.takeIncoming() : alone;
    const locations: FileLocation[] = [];
    for (const { uri, bookmark = null } of arrived) {
      locations.push(await withSize(locate(uri, bookmark, null)));
    }
    return locations;
  },

  // A bookmark costs nothing once its record is gone. What AirDrop put in the
  // Inbox may be the user's only copy, so that stays too.
  releaseUnused: async () => undefined,
};
