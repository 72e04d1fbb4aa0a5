import { toFault } from '@/fits/fault';

import type { FileAccess, FileLocation, Output } from './file-access';
import { claims } from './files/claims';
import { fitsFileName, inNameOrder } from './files/names';
import { claimAsKept, ownFolderOf, parseOwnUri } from './files/own-address';
import { shareFileUri } from './files/phone/dialogs';
import { withinOpenLimit } from './files/phone/open-limit';
import {
  createOwnOutput,
  moveToKept,
  named,
  openOwnFile,
  ownFile,
  removeUnusedOwnFiles,
  rethrowWriteFault,
} from './files/phone/own-files';
import { userFiles } from './files/phone/platform';
import { CHUNK_BYTES } from './files/phone/ranged-source';
import { shareCsv } from './files/phone/share-csv';

const withFaults = async <T>(step: () => T | Promise<T>): Promise<T> => {
  try {
    return await step();
  } catch (error) {
    throw toFault(error);
  }
};

const copyInto = async (
  output: Output,
  location: FileLocation,
): Promise<FileLocation> => {
  const source = await files.open(location);
  try {
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, source.size - offset);
      await output.write(offset, await source.read(offset, length));
    }
  } finally {
    await source.close();
  }
  return output.finish();
};

export const files: FileAccess = {
  pickFiles: (options) =>
    withFaults(async () => inNameOrder(await userFiles.pickFiles(options))),

  pickFolder: () => withFaults(userFiles.pickFolder),

  listFolder: (folder) => withFaults(() => userFiles.listFolder(folder)),

  folderBehind: (location) => userFiles.folderBehind(location),

  receive: (link, isLaunch) =>
    withFaults(async () =>
      inNameOrder(await userFiles.receive(link, isLaunch)),
    ),

  open(location, onRenewed) {
    const own = parseOwnUri(location.uri);
    return withFaults(() =>
      withinOpenLimit(async () =>
        own ? openOwnFile(own.id) : userFiles.open(location, onRenewed),
      ),
    );
  },

  createOutput: (name, folder) =>
    createOwnOutput(name, folder).catch(rethrowWriteFault),

  ownFolderOf,

  async keep(location) {
    const own = parseOwnUri(location.uri);
    if (own?.folder !== 'temporary') return location;
    await moveToKept(own.id).catch(rethrowWriteFault);
    return claimAsKept(location);
  },

  async save(location, suggestedName) {
    const name = fitsFileName(suggestedName);
    const own = parseOwnUri(location.uri);
    if (own) return withFaults(() => userFiles.save(ownFile(own.id), name));
    // Saved over itself, a user's file would be emptied before it is read.
    const passing = await files.createOutput(name, 'temporary');
    try {
      return await files.save(await copyInto(passing, location), name);
    } finally {
      await passing.discard();
    }
  },

  async pickSaveFolder() {
    const folder = await withFaults(userFiles.pickSaveFolder);
    return (
      folder && {
        add: ({ uri }, name) =>
          withFaults(() => folder.add(ownFile(parseOwnUri(uri)!.id), name)),
        close: folder.close,
      }
    );
  },

  share(location) {
    const own = parseOwnUri(location.uri);
    return withFaults(() =>
      own
        ? shareFileUri(
            named(ownFile(own.id), fitsFileName(location.displayName)).uri,
          )
        : userFiles.share(location),
    );
  },

  shareCsv,

  async releaseAllBut(inUse, dropped) {
    claims.record(inUse, dropped);
    // What cannot be released now is tried again next time.
    await Promise.allSettled([
      withFaults(removeUnusedOwnFiles),
      userFiles.releaseUnused(),
    ]);
  },
};
