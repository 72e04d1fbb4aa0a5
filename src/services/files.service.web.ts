import { Fault } from '@/fits/fault';
import { createSerialQueue } from '@/imaging/basics/serial-queue';

import type { FileAccess, FileLocation, SavedFile } from './file-access';
import { claims } from './files/claims';
import {
  FITS_EXTENSIONS,
  FITS_MIME_TYPE,
  fitsFileName,
  inNameOrder,
  isFitsName,
  isHidden,
} from './files/names';
import { claimAsKept, ownFolderOf, parseOwnUri } from './files/own-address';
import { blobSource } from './files/web/blob-source';
import { rethrowAsFault, unlessDismissed } from './files/web/faults';
import {
  chooseWithInput,
  chosenFiles,
  rememberChosen,
} from './files/web/file-input';
import {
  fileOfHandle,
  fitsHandlesIn,
  forgetUnusedHandles,
  rememberHandle,
} from './files/web/handles';
import {
  createOwnOutput,
  ownFile,
  removeUnusedOwnFiles,
} from './files/web/own-files';
import { pickWebSaveFolder } from './files/web/save-folder';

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

const claimAll = <T, L extends FileLocation>(
  picked: T[],
  remember: (one: T) => Promise<L>,
): Promise<L[]> =>
  inTurn(async () =>
    inNameOrder(await Promise.all(picked.map(remember))).map((location) =>
      claims.add(location),
    ),
  ).catch(rethrowAsFault);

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

const saveAs = async (
  target: FileSystemFileHandle,
  contents: Blob,
): Promise<SavedFile> => {
  try {
    await contents.stream().pipeTo(await target.createWritable());
  } catch (error) {
    const isFull =
      error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isFull
      ? new Fault('disk-full')
      : new Fault('io', { key: 'files.saveRefused' });
  }
  const [location = null] = await claimAll([target], rememberHandle).catch(
    () => [],
  );
  return { displayName: target.name, location };
};

export const files: FileAccess = {
  async pickFiles({ multiple }) {
    if (!hasHandles()) {
      return claimAll(
        (await chooseWithInput({ multiple })) ?? [],
        rememberChosen,
      );
    }
    const handles = await unlessDismissed(
      showOpenFilePicker({ multiple, types: FITS_TYPES }),
    );
    return claimAll(handles ?? [], rememberHandle);
  },

  async pickFolder() {
    if (!hasHandles()) {
      const chosen = await chooseWithInput({ webkitdirectory: true });
      const frames = chosen?.filter(
        ({ name, webkitRelativePath }) =>
          isFitsName(name) &&
          !webkitRelativePath.split('/').slice(1).some(isHidden),
      );
      if (!frames) return null;
      return claimAll(frames, async (file) => ({
        ...(await rememberChosen(file)),
        folder: file.webkitRelativePath.replace(/\/[^/]*$/, ''),
      }));
    }
    const folder = await unlessDismissed(showDirectoryPicker());
    if (!folder) return null;
    return claimAll(
      await fitsHandlesIn(folder).catch(rethrowAsFault),
      async ({ handle, folder }) => ({
        ...(await rememberHandle(handle)),
        folder,
      }),
    );
  },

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
    return target && saveAs(target, contents);
  },

  pickSaveFolder: async () =>
    hasHandles()
      ? pickWebSaveFolder(async (output, target) =>
          saveAs(target, await fileOf(output)),
        )
      : {
          add: async (output, name) =>
            download(await fileOf(output), fitsFileName(name)),
          close: async () => undefined,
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

  releaseAllBut(inUse, dropped) {
    claims.record(inUse, dropped);
    return inTurn(async () => {
      // Another tab's picks and outputs are not in this one's records.
      if (!(await isOnlyTab())) return;
      await Promise.allSettled([forgetUnusedHandles(), removeUnusedOwnFiles()]);
    });
  },
};
