// The state of a pretend phone. The fakes beside this file stand in for native
// code only: the libraries' own JavaScript runs for real.

import { readFileSync } from 'node:fs';

/** What the Swift module raises the limit on open files to. */
const RAISED_LIMIT = Number(
  /mostOpenFiles: rlim_t = (\d+)[^]*setrlimit\(RLIMIT_NOFILE/.exec(
    readFileSync(
      'modules/fieldstack-device/ios/FieldStackDeviceModule.swift',
      'utf8',
    ),
  )?.[1] ?? 256,
);

export const USER_ROOT = '/var/mobile/Files/';

export interface StoredFile {
  bytes: Uint8Array;
  /** Its card has been pulled, so open descriptors fail too. */
  isUnplugged?: boolean;
  /** The app has put it in a user's folder, and so may change it. */
  isSaved?: boolean;
}

export type SaveAnswer = {
  path?: string;
  isFull?: boolean;
  offersNoGrant?: boolean;
};

export class System {
  hasModule = true;
  freeMemory = 3e9;
  isDiskFull = false;
  longestRead = Infinity;
  /** iOS changes this at each update of the app. */
  container = '/app/1/';
  readonly disk = new Map<string, StoredFile>();
  readonly directories = new Set<string>();
  readonly denied = new Set<string>();
  readonly picks: string[][] = [];
  readonly folderPicks: string[] = [];
  readonly saves: SaveAnswer[] = [];
  readonly shared: string[] = [];
  openHandles = 0;
  /** How often each file has been opened. */
  readonly opens = new Map<StoredFile, number>();
  /** Awaited before each change to a user's folder, and halfway through a copy. */
  beforeChange = async () => {};
  /** How often the local module has listed a folder. */
  listings = 0;
  /** Reads on the JavaScript thread, which hold up the interface. */
  blockingReads = 0;
  /** iOS: what reads have returned, which Hermes does not count towards a collection. */
  readonly uncounted = new WeakSet<ArrayBufferLike>();

  /** iOS: the paths being accessed, once for each start. */
  scopes: string[] = [];
  /** The most that were open at once. */
  mostScopes = 0;
  readonly bookmarks: { path: string; file?: StoredFile }[] = [];
  /** Where each went, for bookmarks to follow. */
  readonly movedFolders = new Map<string, string>();
  readonly excludedFromBackup: string[] = [];
  handedOver: { uri: string; bookmark?: string }[] = [];

  /** Android: addresses readable until the app closes, and whether each may be made to last. */
  readonly offers = new Map<string, boolean>();
  /** Oldest first. */
  grants: string[] = [];
  apiLevel = 34;
  isFromRecents = false;
  renaming: 'works' | 'unsupported' | 'fails afterwards' = 'works';
  readonly pipes = new Set<string>();
  sharePayloads: { value: string }[] = [];

  constructor(readonly os: string) {}

  pathsUnder(folder: string) {
    return [...this.disk.keys()].filter((path) => path.startsWith(folder));
  }

  hasFolder(folder: string) {
    return this.directories.has(folder) || this.pathsUnder(folder).length > 0;
  }

  moveFolder(from: string, to: string) {
    for (const path of this.pathsUnder(from))
      this.move(path, to + path.slice(from.length));
    this.movedFolders.set(from, to);
  }

  childrenOf(folder: string) {
    const names = [...this.disk.keys(), ...this.directories]
      .filter((path) => path.startsWith(folder) && path !== folder)
      .map((path) => /^[^/]+\/?/.exec(path.slice(folder.length))![0]);
    // No system promises an order.
    return [...new Set(names)].reverse().map((name) => folder + name);
  }

  removeUnder(folder: string) {
    this.pathsUnder(folder).forEach((path) => this.disk.delete(path));
    for (const path of this.directories) {
      if (path.startsWith(folder)) this.directories.delete(path);
    }
  }

  move(from: string, to: string) {
    if (this.disk.has(to)) throw new Error('Destination already exists');
    this.disk.set(to, this.disk.get(from)!);
    this.disk.delete(from);
  }

  /** Case counts for nothing on a phone's disks. */
  isTaken(path: string) {
    return [...this.disk.keys()].some(
      (one) => one.toLowerCase() === path.toLowerCase(),
    );
  }

  mustHaveSpace() {
    if (!this.isDiskFull) return;
    throw new Error(
      this.os === 'ios'
        ? '无法存储文件，因为空间不足。'
        : 'write failed: ENOSPC (No space left on device)',
    );
  }

  private saved(path: string) {
    const file = this.disk.get(path);
    if (!file?.isSaved)
      throw new Error(`The app tried to change a user's file: ${path}`);
    return file;
  }

  async createSaved(path: string) {
    await this.beforeChange();
    if (this.isTaken(path)) throw new Error('Destination already exists');
    this.disk.set(path, { bytes: new Uint8Array(0), isSaved: true });
  }

  /** A failure leaves what has been written. */
  async fillSaved(path: string, source: string) {
    const { bytes } = this.disk.get(source)!;
    for (const length of [bytes.length >> 1, bytes.length]) {
      await this.beforeChange();
      this.mustHaveSpace();
      this.saved(path).bytes = bytes.slice(0, length);
    }
  }

  async renameSaved(from: string, to: string) {
    await this.beforeChange();
    this.saved(from);
    if (this.isTaken(to)) throw new Error('Destination already exists');
    this.move(from, to);
  }

  async deleteSaved(path: string) {
    await this.beforeChange();
    this.saved(path);
    this.disk.delete(path);
  }

  /** The app's other parts hold some too. */
  get mostOpen() {
    const onIos = this.hasModule ? RAISED_LIMIT : 256;
    const onAndroid = this.apiLevel >= 28 ? 32768 : 1024;
    return (this.os === 'ios' ? onIos : onAndroid) - 100;
  }

  isReadable(path: string) {
    return (
      path.startsWith(this.container) ||
      (!this.denied.has(path) &&
        this.scopes.some((scope) => path.startsWith(scope)))
    );
  }

  fileAt(path: string) {
    const file = this.disk.get(path);
    if (!file || !this.isReadable(path))
      throw new Error('The file couldn’t be opened');
    return file;
  }

  open(file: StoredFile) {
    if (this.openHandles >= this.mostOpen)
      throw new Error('EMFILE (Too many open files)');
    this.openHandles++;
    this.opens.set(file, (this.opens.get(file) ?? 0) + 1);
  }

  read(file: StoredFile, offset: number, length: number) {
    if (file.isUnplugged) throw new Error('pread failed: EIO (I/O error)');
    const bytes = file.bytes.slice(
      offset,
      offset + Math.min(length, this.longestRead),
    );
    if (this.os === 'ios') this.uncounted.add(bytes.buffer);
    return bytes;
  }

  quitApp() {
    this.scopes = [];
    this.offers.clear();
    this.openHandles = 0;
  }
}

export const nameOf = (path: string) => path.split('/').pop()!;

/** As the picker library rejects. */
export const cancelled = () =>
  Object.assign(new Error('user canceled the document picker'), {
    code: 'OPERATION_CANCELED',
  });

/** Foundation leaves some punctuation bare that JavaScript would escape. */
export const fileUri = (path: string) =>
  `file://${encodeURI(path).replace(/[#?]/g, encodeURIComponent)}`;

export const pathOf = (uri: string) => {
  // java.net.URI, which expo-file-system uses on Android, refuses these.
  if (/[[\]^| ]/.test(uri))
    throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(new URL(uri).pathname).replace(/^\/private/, '');
};
