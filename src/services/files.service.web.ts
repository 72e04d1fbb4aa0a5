import { Fault } from '@/fits/fault';
import { createSerialQueue } from '@/imaging/basics/serial-queue';

import type {
  FileAccess,
  FileLocation,
  Reference,
  SavedFile,
} from './file-access';
import { claims } from './files/claims';
import { listingOf } from './files/listing';
import {
  CSV_MIME_TYPE,
  csvFileName,
  FITS_EXTENSIONS,
  FITS_MIME_TYPE,
  fitsFileName,
  inNameOrder,
} from './files/names';
import { claimAsKept, ownFolderOf, parseOwnUri } from './files/own-address';
import { blobSource } from './files/web/blob-source';
import { rethrowAsFault, unlessDismissed } from './files/web/faults';
import {
  chooseFolderWithInput,
  chooseWithInput,
  chosenFiles,
  chosenFolders,
  rememberChosen,
} from './files/web/file-input';
import { handleAt, pathsIn } from './files/web/folder-paths';
import {
  fileOfHandle,
  forgetUnusedHandles,
  readableHandle,
  referTo,
  rememberHandle,
} from './files/web/handles';
import {
  createOwnOutput,
  ownFile,
  removeUnusedOwnFiles,
} from './files/web/own-files';
import { fillFile, pickWebSaveFolder } from './files/web/save-folder';

const FITS_TYPES: FilePickerAcceptType[] = [
  {
    description: 'FITS',
    accept: {
      [FITS_MIME_TYPE]: FITS_EXTENSIONS.map((ending) => `.${ending}` as const),
    },
  },
];
const DOWNLOAD_GRACE_MS = 60_000;
const TAB_LOCK = 'fieldstack-tab';

// A release must not fall between the making of a reference and its claim.
const inTurn = createSerialQueue();

const hasHandles = (): boolean => 'showOpenFilePicker' in window;

// Held for the life of the page, so that tabs can tell that they are not alone.
const tabLock = new Promise<void>((held) => {
  void navigator.locks?.request(TAB_LOCK, { mode: 'shared' }, () => {
    held();
    return new Promise(() => undefined);
  });
});

const isOnlyTab = async (): Promise<boolean> => {
  if (!navigator.locks) return false;
  await tabLock;
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
};

const claimEach = <T, R extends Reference | null>(
  picked: T[],
  remember: (one: T) => Promise<R>,
): Promise<R[]> =>
  inTurn(async () => {
    const references = await Promise.all(picked.map(remember));
    references.forEach((reference) => reference && claims.add(reference));
    return references;
  }).catch(rethrowAsFault);

const unlessGone = (error: Error): null =>
  error.name === 'NotFoundError' ? null : rethrowAsFault(error);

const fileOf = ({ uri }: FileLocation): Promise<File> => {
  const own = parseOwnUri(uri);
  const chosen = chosenFiles.get(uri);
  if (chosen) return Promise.resolve(chosen);
  return (own ? ownFile(own.id) : fileOfHandle(uri)).catch(rethrowAsFault);
};

const download = (contents: Blob, name: string): SavedFile => {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return { displayName: name, location: null };
};

const savedAt = async (target: FileSystemFileHandle): Promise<SavedFile> => {
  const [location = null] = await claimEach([target], rememberHandle).catch(
    () => [],
  );
  return { displayName: target.name, location };
};

export const files: FileAccess = {
  async pickFiles({ multiple }) {
    if (!hasHandles()) {
      const chosen = await chooseWithInput({ multiple });
      return inNameOrder(await claimEach(chosen ?? [], rememberChosen));
    }
    const handles = await unlessDismissed(
      showOpenFilePicker({ multiple, types: FITS_TYPES }),
    );
    return inNameOrder(await claimEach(handles ?? [], rememberHandle));
  },

  async pickFolder() {
    if (!hasHandles()) return chooseFolderWithInput();
    const handle = await unlessDismissed(showDirectoryPicker());
    return handle && (await claimEach([handle], referTo))[0]!;
  },

  async listFolder(folder) {
    const chosen = chosenFolders.get(folder.uri);
    if (chosen)
      return listingOf(folder, chosen, (entries) =>
        claimEach(entries, ({ file }) => rememberChosen(file)),
      );
    const handle = await readableHandle<FileSystemDirectoryHandle>(folder.uri);
    const paths = await pathsIn(handle).catch(rethrowAsFault);
    return listingOf(
      folder,
      paths.map((path) => ({ path })),
      (entries) =>
        claimEach(entries, ({ path }) =>
          handleAt(handle, path).then(rememberHandle).catch(unlessGone),
        ),
    );
  },

  // Each file has a handle of its own.
  folderBehind: () => null,

  // Browsers hand no files to a page.
  receive: async () => [],

  open: async (location) => blobSource(await fileOf(location)),

  createOutput: (name, folder) =>
    createOwnOutput(name, folder).catch(rethrowAsFault),

  ownFolderOf,

  async keep(location) {
    if (ownFolderOf(location) !== 'temporary') return location;
    await fileOf(location);
    return claimAsKept(location);
  },

  async save(location, name) {
    const suggestedName = fitsFileName(name);
    const file = await fileOf(location);
    if (!hasHandles()) return download(file, suggestedName);
    // The dialog empties the file that is chosen, which could be this very one.
    const contents = ownFolderOf(location)
      ? file
      : new Blob([await file.arrayBuffer().catch(rethrowAsFault)]);
    const target = await unlessDismissed(
      showSaveFilePicker({ suggestedName, types: FITS_TYPES }),
    );
    if (!target) return null;
    await fillFile(target, contents);
    return savedAt(target);
  },

  async pickSaveFolder() {
    const close = async (): Promise<void> => undefined;
    if (!hasHandles())
      return {
        add: async (output, name) =>
          download(await fileOf(output), fitsFileName(name)),
        close,
      };
    const save = await pickWebSaveFolder();
    return (
      save && {
        add: async (output, name) =>
          savedAt(await save(await fileOf(output), name)),
        close,
      }
    );
  },

  async share(location) {
    const file = new File([await fileOf(location)], location.displayName, {
      type: FITS_MIME_TYPE,
    });
    if (!navigator.canShare?.({ files: [file] })) {
      throw new Fault('io', { key: 'files.cannotShare' });
    }
    await unlessDismissed(
      navigator.share({ files: [file] }),
      'files.cannotShare',
    );
  },

  async shareCsv(name, text) {
    download(new Blob([text], { type: CSV_MIME_TYPE }), csvFileName(name));
  },

  releaseAllBut(inUse, dropped) {
    claims.record(inUse, dropped);
    return inTurn(async () => {
      // Another tab's picks and outputs are not in this one's records.
      if (!(await isOnlyTab())) return;
      await Promise.allSettled([forgetUnusedHandles(), removeUnusedOwnFiles()]);
    });
  },
};
