import type { IosModule } from '@/services/files/phone/device-module';

import { readingModule } from './descriptors';
import type { System } from './system';
import { cancelled, fileUri, nameOf, pathOf, USER_ROOT } from './system';

const makeBookmark = (system: System, path: string) =>
  btoa(
    String(system.bookmarks.push({ path, file: system.disk.get(path) }) - 1),
  );

/** A bookmark follows its file, and is stale once that has moved. */
const resolveBookmark = (system: System, bookmark: string) => {
  const { path, file } = system.bookmarks[Number(atob(bookmark))]!;
  const folder = system.movedFolders.get(path) ?? path;
  const now =
    [...system.disk].find(([, stored]) => stored === file)?.[0] ??
    (system.hasFolder(folder) && folder);
  if (!now) throw new Error('The file doesn’t exist.');
  return { path: now, isStale: now !== path };
};

const stopScope = (system: System, path: string) => {
  const index = system.scopes.indexOf(path);
  if (index >= 0) system.scopes.splice(index, 1);
};

/** As "Open in" does, through the app delegate subscriber. Gives the link. */
export const handOverOnIos = (system: System, path: string) => {
  const uri = fileUri(`/private${path}`);
  system.handedOver.push({ uri, bookmark: makeBookmark(system, path) });
  return uri;
};

/** The native side of the picker library. */
export const iosPicker = (system: System) => {
  type Options = {
    mode: string;
    requestLongTermAccess?: boolean;
    allowMultiSelection?: boolean;
  };
  const opened = (path: string, { mode, requestLongTermAccess }: Options) => {
    if (mode !== 'open') throw new Error('This mode copies the file');
    system.denied.delete(path);
    system.scopes.push(path);
    return {
      uri: fileUri(`/private${path}`),
      name: nameOf(path),
      size: system.disk.get(path)?.bytes.length,
      ...(requestLongTermAccess && {
        bookmarkStatus: 'success',
        bookmark: makeBookmark(system, path),
      }),
    };
  };

  return {
    isKnownType: () => ({ isKnown: true, UTType: 'gov.nasa.gsfc.fits' }),
    async pick(options: Options) {
      const paths = system.picks.shift();
      if (!paths) throw cancelled();
      return paths
        .slice(0, options.allowMultiSelection ? undefined : 1)
        .map((path) => opened(USER_ROOT + path, options));
    },
    async pickDirectory(options: Options) {
      const path = system.folderPicks.shift();
      if (!path) throw cancelled();
      return opened(`${USER_ROOT}${path}/`, options);
    },
    async releaseSecureAccess(uris: string[]) {
      uris.forEach((uri) => stopScope(system, pathOf(uri)));
    },
    async writeDocuments({
      sourceUris,
      copy,
    }: {
      sourceUris: string[];
      copy?: boolean;
    }) {
      const answer = system.saves.shift();
      if (!answer) throw cancelled();
      if (answer.isFull) throw new Error('No space left on device');
      const source = pathOf(sourceUris[0]!);
      const target = USER_ROOT + (answer.path ?? nameOf(source));
      system.disk.set(target, {
        bytes: system.disk.get(source)!.bytes.slice(),
      });
      if (!copy) system.disk.delete(source);
      // The library decodes the name twice, which fails on a bare "%".
      const name = target.includes('%') ? null : nameOf(target);
      return [{ uri: fileUri(`/private${target}`), name, error: null }];
    },
  };
};

const inScope = (system: System, uri: string) => {
  const path = pathOf(uri);
  if (!system.scopes.some((scope) => path.startsWith(scope)))
    throw new Error('You don’t have permission to view it.');
  return path;
};

export const iosModule = (system: System): IosModule => ({
  ...readingModule(system, (uri) => system.fileAt(pathOf(uri))),
  async startAccess(bookmark, child) {
    const { path, isStale } = resolveBookmark(system, bookmark);
    system.mostScopes = Math.max(system.mostScopes, system.scopes.push(path));
    return {
      token: path,
      uri: fileUri(`/private${path}${child}`),
      ...(isStale && { renewedBookmark: makeBookmark(system, path) }),
    };
  },
  stopAccess: async (token) => stopScope(system, token),
  async listFolder(uri) {
    const folder = inScope(system, uri);
    system.listings++;
    return Object.fromEntries(
      system
        .pathsUnder(folder)
        .reverse()
        .map((path) => [
          path.slice(folder.length),
          system.disk.get(path)!.bytes.length,
        ])
        .filter(([path]) => !/(^|\/)\./.test(path)),
    );
  },
  async copyFile(from, to) {
    await system.createSaved(inScope(system, to));
    await system.fillSaved(pathOf(to), pathOf(from));
  },
  moveFile: async (from, to) =>
    system.renameSaved(inScope(system, from), inScope(system, to)),
  deleteFile: async (uri) => system.deleteSaved(inScope(system, uri)),
  takeIncoming: async () => system.handedOver.splice(0),
  excludeFromBackup: async (uri) =>
    void system.excludedFromBackup.push(pathOf(uri)),
  freeMemory: async () => system.freeMemory,
});
