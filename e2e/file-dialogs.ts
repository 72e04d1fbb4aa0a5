import { readFile } from 'node:fs/promises';

import type { BrowserContext, Page } from 'playwright-core';

// Playwright cannot drive the system's dialogs. These stand in for them, with
// real handles from an origin-private folder that plays the user's disk.
// Page code is kept as text, since tsx adds helpers to functions that a page lacks.
const PAGE_SCRIPT = `(() => {
  const DISK = 'users-disk';
  const root = () => navigator.storage.getDirectory();
  const folderAt = async (names, create) => {
    let folder = await (await root()).getDirectoryHandle(DISK, { create: true });
    for (const name of names.filter(Boolean)) {
      folder = await folder.getDirectoryHandle(name, { create });
    }
    return folder;
  };
  const parentOf = (path, create) => folderAt(path.split('/').slice(0, -1), create);
  const nameOf = (path) => path.split('/').pop();
  const fileAt = async (path, create = false) =>
    (await parentOf(path, create)).getFileHandle(nameOf(path), { create });
  const write = async (path, stream) =>
    stream.pipeTo(await (await fileAt(path, true)).createWritable());
  const remove = async (path) =>
    (await parentOf(path)).removeEntry(nameOf(path), { recursive: true });
  const list = async (folder, prefix = '') => {
    const found = [];
    for await (const entry of folder.values()) {
      const path = prefix + entry.name;
      if (entry.kind === 'file') found.push({ path, size: (await entry.getFile()).size });
      else if (path !== DISK) found.push(...(await list(entry, path + '/')));
    }
    return found.sort((a, b) => a.path.localeCompare(b.path));
  };
  const result = (request) => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const answer = async (dialog) => {
    const queued = await window.nextDialogAnswer(dialog);
    if (!queued) throw new DOMException('The user aborted a request.', 'AbortError');
    return queued;
  };

  window.showOpenFilePicker = async ({ multiple } = {}) => {
    const { paths } = await answer('open');
    return Promise.all(paths.slice(0, multiple ? undefined : 1).map((path) => fileAt(path)));
  };
  window.showDirectoryPicker = async () => folderAt((await answer('folder')).path.split('/'));
  window.showSaveFilePicker = async ({ suggestedName }) => {
    const { path = suggestedName, error } = await answer('save');
    // As the real dialog does, this creates the file or empties it.
    await write(path, new Blob().stream());
    const handle = await fileAt(path);
    if (error) handle.createWritable = () => Promise.reject(new DOMException('', error));
    return handle;
  };

  window.usersDisk = {
    remove,
    put: async (path, base64) => write(path, new Blob([Uint8Array.fromBase64(base64)]).stream()),
    read: async (path) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fileAt(path)).getFile());
      await new Promise((resolve) => (reader.onloadend = resolve));
      return reader.result.split(',')[1] ?? '';
    },
    move: async (from, to) => (await fileAt(from)).move(await parentOf(to, true), nameOf(to)),
    list: async () => list(await folderAt([])),
    clearAppFiles: async () => {
      const folder = await root();
      for (const name of await Array.fromAsync(folder.keys())) {
        if (name !== DISK) await folder.removeEntry(name, { recursive: true });
      }
    },
    appStorage: async () => {
      const databaseValues = [];
      const records = [];
      for (const { name } of await indexedDB.databases()) {
        const database = await result(indexedDB.open(name));
        for (const store of database.objectStoreNames) {
          const values = await result(database.transaction(store).objectStore(store).getAll());
          if (store === 'rows') records.push(...values);
          else databaseValues.push(...values.map((value) => value.constructor.name));
        }
        database.close();
      }
      return {
        files: await list(await root()),
        databaseValues,
        caches: await caches.keys(),
        records: records.join('\\n') + Object.values(localStorage).join(''),
      };
    },
  };
})()`;

type Dialog = 'open' | 'folder' | 'save';
type Listing = { path: string; size: number }[];

export interface AppStorage {
  files: Listing;
  /** The class of each value in IndexedDB, the records aside. */
  databaseValues: string[];
  caches: string[];
  records: string;
}

const answers = new WeakMap<Page, Record<Dialog, (object | null)[]>>();

const answersOf = (page: Page) => {
  if (!answers.has(page)) answers.set(page, { open: [], folder: [], save: [] });
  return answers.get(page)!;
};

export const installFileDialogs = async (context: BrowserContext) => {
  await context.exposeBinding(
    'nextDialogAnswer',
    ({ page }, dialog: Dialog) => answersOf(page)[dialog].shift() ?? null,
  );
  await context.addInitScript(PAGE_SCRIPT);
};

/** The user's disk and dialogs, once `page` is at the app. A dialog with no answer queued is dismissed. */
export const fileDialogs = (page: Page) => {
  const onDisk = <T = void>(method: string, ...values: string[]) =>
    page.evaluate(
      ([name, args]) => Reflect.get(window, 'usersDisk')[name](...args) as T,
      [method, values] as const,
    );
  const queue = answersOf(page);

  return {
    /** `contents` is bytes, or the path of a local file. */
    async put(path: string, contents: Uint8Array | string) {
      const bytes =
        typeof contents === 'string' ? await readFile(contents) : contents;
      await onDisk('put', path, Buffer.from(bytes).toString('base64'));
    },
    read: async (path: string) =>
      new Uint8Array(Buffer.from(await onDisk<string>('read', path), 'base64')),
    move: (from: string, to: string) => onDisk('move', from, to),
    remove: (path: string) => onDisk('remove', path),
    list: () => onDisk<Listing>('list'),

    queuePick: (...paths: string[]) => void queue.open.push({ paths }),
    queueFolderPick: (path: string) => void queue.folder.push({ path }),
    /** Under the suggested name, unless a path is given. */
    queueSave: (path?: string) => void queue.save.push({ path }),
    failSave: (error: 'QuotaExceededError' | 'NotAllowedError') =>
      void queue.save.push({ error }),
    dismiss: (dialog: Dialog) => void queue[dialog].push(null),

    appStorage: () => onDisk<AppStorage>('appStorage'),
    /** As when the system clears the temporary folder. */
    clearAppFiles: () => onDisk('clearAppFiles'),
  };
};
