import type { AndroidModule } from '@/services/files/phone/device-module';

import { readingModule } from './descriptors';
import type { SaveAnswer, System } from './system';
import { cancelled, nameOf, pathOf, USER_ROOT } from './system';

const STORAGE = 'content://com.android.externalstorage.documents';
/** Another app's FileProvider: its addresses are not documents. */
const OTHER_APP = 'content://org.example.capture.files/frames/';

const idOf = (path: string) =>
  `primary:${path.replace(USER_ROOT, '').replace(/\/$/, '')}`;

export const documentUri = (path: string) =>
  `${STORAGE}/document/${encodeURIComponent(idOf(path))}`;

/** As Expo words an exception from Kotlin. */
const javaError = (exception: string) =>
  new Error(`Call to function has been rejected.\n→ Caused by: ${exception}`);

export const pathBehind = (system: System, uri: string) => {
  const tree = /^.*\/tree\/[^/]+/.exec(uri)?.[0];
  const id = /\/document\/([^/]+)/.exec(uri)?.[1] ?? uri.replace(OTHER_APP, '');
  const path = USER_ROOT + decodeURIComponent(id).replace('primary:', '');
  const grant = tree ?? uri;
  const isGranted = system.offers.has(grant) || system.grants.includes(grant);
  if (!isGranted || system.denied.has(path)) {
    throw javaError('java.lang.SecurityException: Permission Denial');
  }
  return path;
};

export const contentFile = (system: System, uri: string) => {
  const file = system.disk.get(pathBehind(system, uri));
  if (file) return file;
  throw javaError(
    uri.includes('/tree/')
      ? 'java.lang.IllegalArgumentException: Failed to determine if it is a child'
      : 'java.io.FileNotFoundException: open failed: ENOENT',
  );
};

const takeGrant = (system: System, uri: string) => {
  if (!system.offers.get(uri))
    throw javaError(
      'java.lang.SecurityException: No persistable permission grants found',
    );
  const limit = system.apiLevel >= 30 ? 512 : 128;
  system.grants = [...system.grants.filter((held) => held !== uri), uri].slice(
    -limit,
  );
};

/** As another app does with a VIEW or SEND intent. Gives the address. */
export const handOverOnAndroid = (system: System, path: string) => {
  const uri = OTHER_APP + encodeURIComponent(path.replace(USER_ROOT, ''));
  system.offers.set(uri, false);
  return uri;
};

/** The native side of the picker library. */
export const androidPicker = (system: System) => {
  type Options = {
    mode: string;
    requestLongTermAccess?: boolean;
    allowMultiSelection?: boolean;
  };
  const offer = (uri: string, { mode, requestLongTermAccess }: Options) => {
    system.offers.set(uri, mode === 'open');
    if (requestLongTermAccess) takeGrant(system, uri);
    return uri;
  };
  let saving: SaveAnswer & { source: string; target: string };

  return {
    async pick(options: Options) {
      const paths = system.picks.shift();
      if (!paths) throw cancelled();
      return paths
        .slice(0, options.allowMultiSelection ? undefined : 1)
        .map((path) => ({
          uri: offer(documentUri(path), options),
          name: nameOf(path),
          size: system.disk.get(USER_ROOT + path)!.bytes.length,
        }));
    },
    async pickDirectory(options: Options) {
      const path = system.folderPicks.shift();
      // The dialog greys its button out there, so the user can only leave.
      if (!path || (system.apiLevel >= 30 && path === 'Download'))
        throw cancelled();
      return {
        uri: offer(
          `${STORAGE}/tree/${encodeURIComponent(idOf(path))}`,
          options,
        ),
      };
    },
    async releaseLongTermAccess(uris: string[]) {
      system.grants = system.grants.filter((uri) => !uris.includes(uri));
    },
    async saveDocument({
      sourceUris,
      fileName,
    }: {
      sourceUris: string[];
      fileName: string;
    }) {
      const answer = system.saves.shift();
      if (!answer) throw cancelled();
      saving = {
        ...answer,
        source: sourceUris[0]!,
        target: USER_ROOT + (answer.path ?? fileName),
      };
      system.offers.set(documentUri(saving.target), !answer.offersNoGrant);
      return { uri: documentUri(saving.target) };
    },
    async writeDocuments({ uri }: { uri: string }) {
      if (saving.isFull)
        throw new Error('write failed: ENOSPC (No space left on device)');
      const { bytes } = system.disk.get(pathOf(saving.source))!;
      // The library opens with "w", which since Android 10 does not truncate.
      const tail =
        system.disk.get(saving.target)?.bytes.subarray(bytes.length) ?? [];
      system.disk.set(saving.target, {
        bytes: Uint8Array.from([...bytes, ...tail]),
      });
      return [{ uri, name: nameOf(saving.target), error: null }];
    },
  };
};

export const androidModule = (system: System): AndroidModule => {
  const rowOf = (path: string) => ({
    id: idOf(path),
    name: nameOf(path.replace(/\/$/, '')),
    size: system.disk.get(path)?.bytes.length.toString() ?? null,
    mimeType: path.endsWith('/')
      ? 'vnd.android.document/directory'
      : 'application/octet-stream',
  });

  return {
    async query(uri) {
      const path = pathBehind(system, uri);
      if (!uri.endsWith('/children')) return [rowOf(path)];
      if (!system.hasFolder(`${path}/`))
        throw javaError('java.io.FileNotFoundException: Missing file');
      system.listings++;
      return system.childrenOf(`${path}/`).map(rowOf);
    },
    ...readingModule(system, (uri) =>
      uri.startsWith('file:')
        ? system.fileAt(pathOf(uri))
        : contentFile(system, uri),
    ),
    async truncateFile(uri, size) {
      const file = contentFile(system, uri);
      file.bytes = file.bytes.slice(0, size);
    },
    async createFile(folder, _, name) {
      const path = `${pathBehind(system, folder)}/${name}`;
      await system.createSaved(path);
      return idOf(path);
    },
    copyFile: async (from, to) =>
      system.fillSaved(pathBehind(system, to), pathOf(from)),
    async renameFile(uri, name) {
      if (system.renaming === 'unsupported')
        throw javaError('java.lang.UnsupportedOperationException');
      const from = pathBehind(system, uri);
      const to = from.slice(0, -nameOf(from).length) + name;
      await system.renameSaved(from, to);
      if (system.renaming === 'fails afterwards')
        throw javaError('java.io.FileNotFoundException: Missing file');
      return idOf(to);
    },
    deleteFile: async (uri) => system.deleteSaved(pathBehind(system, uri)),
    listGrants: async () => [...system.grants],
    takeGrant: async (uri) => takeGrant(system, uri),
    shareContent: async (uri) =>
      void system.shared.push(pathBehind(system, uri)),
    isFromRecents: async () => system.isFromRecents,
    freeMemory: async () => system.freeMemory,
  };
};
