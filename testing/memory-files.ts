import type { FaultCode } from '@/fits/fault';
import { Fault } from '@/fits/fault';
import type {
  FileAccess,
  FileLocation,
  Output,
  OwnFolder,
  Reference,
} from '@/services/file-access';
import { Claims } from '@/services/files/claims';
import { freeFileName } from '@/services/files/free-name';
import { listingOf } from '@/services/files/listing';
import {
  csvFileName,
  fitsFileName,
  inNameOrder,
  isHidden,
} from '@/services/files/names';

import { MemoryFile } from './memory-file';

const USER = 'memory://user/';
const OWN = /^memory:\/\/(temporary|kept)\//;

/** A path of the user's, or a location. */
type Target = string | FileLocation;

const uriOf = (target: Target) =>
  typeof target === 'string' ? USER + target : target.uri;

/**
 * A device's files, in memory. A dialog with no answer queued is dismissed.
 *
 *     jest.mock('@/services/files.service', () => require('@testing/memory-files'));
 *     beforeEach(() => files.reset());
 */
class MemoryFiles implements FileAccess {
  /** Room for the app's own files: lower it to fill the disk. */
  diskBytes = Infinity;
  canShare = true;
  shared: FileLocation[] = [];
  sharedCsvs: { name: string; text: string }[] = [];
  private disk = new Map<string, MemoryFile>();
  private picks: (Target[] | Fault)[] = [];
  private lostFolders = new Set<string>();
  private folderPicks: string[] = [];
  private saves: ({ path?: string; lasting?: boolean } | Fault | null)[] = [];
  private handedOver = new Map<string, Target[]>();
  private claims = new Claims();
  private outputCount = 0;

  reset() {
    Object.assign(this, new MemoryFiles());
  }

  /** The disk stays; what the running app knew is gone. */
  relaunch() {
    this.claims = new Claims();
  }

  put(path: string, bytes: Uint8Array) {
    this.disk.set(uriOf(path), new MemoryFile(path.split('/').pop()!, bytes));
    return this.locate(path);
  }

  /** For its `bytes`, `openCount`, `access` and `readDelayMs`. */
  file(target: Target) {
    const file = this.disk.get(uriOf(target));
    if (!file) throw new Fault('moved');
    return file;
  }

  move(target: Target, path: string) {
    const { bytes } = this.file(target);
    this.remove(target);
    return this.put(path, bytes);
  }

  remove(target: Target) {
    this.file(target).access = 'moved';
    this.disk.delete(uriOf(target));
  }

  /** Until the file is picked again. */
  deny(target: Target) {
    this.file(target).access = 'denied';
  }

  /** It cannot be listed until it is picked again. */
  loseFolder(path: string) {
    this.lostFolders.add(uriOf(`${path}/`));
  }

  slow(target: Target, readDelayMs: number) {
    this.file(target).readDelayMs = readDelayMs;
  }

  clearTemporary() {
    this.ownFiles('temporary').forEach((location) => this.remove(location));
  }

  /** Unfinished outputs too. */
  ownFiles(folder?: OwnFolder) {
    return this.under(folder ? [folder] : ['temporary', 'kept']);
  }

  userFiles() {
    return this.under(['user']);
  }

  queuePick(...targets: Target[]) {
    this.picks.push(targets);
  }

  failPick(code: FaultCode) {
    this.picks.push(new Fault(code));
  }

  queueFolderPick(folder: string) {
    this.folderPicks.push(folder);
  }

  /** The path defaults to the suggested name. Unless `lasting`, no location comes back. */
  queueSave(answer: { path?: string; lasting?: boolean } = {}) {
    this.saves.push(answer);
  }

  dismissSave() {
    this.saves.push(null);
  }

  failSave(code: FaultCode = 'disk-full') {
    this.saves.push(new Fault(code));
  }

  async pickFiles({ multiple }: { multiple: boolean }) {
    const answer = this.picks.shift() ?? [];
    if (answer instanceof Fault) throw answer;
    return this.grant(answer.slice(0, multiple ? undefined : 1));
  }

  async pickFolder() {
    const path = this.folderPicks.shift();
    if (path === undefined) return null;
    const uri = uriOf(path && `${path}/`);
    this.grant(this.userFiles().filter((file) => file.uri.startsWith(uri)));
    this.lostFolders.delete(uri);
    return { displayName: path.split('/').pop()!, uri, bookmark: null };
  }

  async listFolder(folder: Reference) {
    if (this.lostFolders.has(folder.uri)) throw new Fault('moved');
    const entries = this.userFiles()
      .filter(({ uri }) => uri.startsWith(folder.uri))
      .map((file) => ({ file, path: file.uri.slice(folder.uri.length) }))
      .filter(({ path }) => !path.split('/').some(isHidden));
    return listingOf(folder, entries, async (asked) =>
      asked.map(({ file }) => file),
    );
  }

  folderBehind() {
    return null;
  }

  /** Gives the link that the app would be opened with. */
  handOver(...targets: Target[]) {
    const link = `handed-over://${this.handedOver.size}`;
    this.handedOver.set(link, targets);
    return link;
  }

  async receive(link: string) {
    return this.grant(this.handedOver.get(link) ?? []);
  }

  async open(location: FileLocation) {
    return this.file(location).open();
  }

  async createOutput(name: string, folder: OwnFolder): Promise<Output> {
    const file = new MemoryFile(fitsFileName(name));
    const location = this.adopt(file, folder);
    return {
      write: async (offset, bytes) => {
        const growth = Math.max(0, offset + bytes.length - file.bytes.length);
        const used = this.ownFiles().reduce(
          (sum, own) => sum + own.sizeBytes,
          0,
        );
        if (used + growth > this.diskBytes) throw new Fault('disk-full');
        await file.write(offset, bytes);
      },
      readBack: () => file.readBack(),
      finish: async () => this.locate(location),
      discard: async () => {
        this.disk.delete(location.uri);
      },
    };
  }

  ownFolderOf({ uri }: FileLocation) {
    return (OWN.exec(uri)?.[1] ?? null) as OwnFolder | null;
  }

  async keep(location: FileLocation) {
    if (this.ownFolderOf(location) !== 'temporary') return location;
    const file = this.file(location);
    this.disk.delete(location.uri);
    return this.adopt(file, 'kept');
  }

  async save(location: FileLocation, suggestedName: string) {
    await (await this.open(location)).close();
    const answer = this.saves.shift();
    if (!answer) return null;
    if (answer instanceof Fault) throw answer;
    const { path = fitsFileName(suggestedName), lasting = true } = answer;
    const saved = this.put(path, this.file(location).bytes.slice());
    return {
      displayName: saved.displayName,
      location: lasting ? saved : null,
      uri: saved.uri,
    };
  }

  async pickSaveFolder() {
    const folder = this.folderPicks.shift();
    if (folder === undefined) return null;
    const prefix = uriOf(`${folder}/`);
    return {
      add: async (output: FileLocation, wanted: string) => {
        const { bytes } = this.file(output);
        if (bytes.length > this.diskBytes) throw new Fault('disk-full');
        const displayName = freeFileName(
          wanted,
          this.userFiles()
            .filter(({ uri, displayName }) => uri === prefix + displayName)
            .map((file) => file.displayName),
        );
        return {
          displayName,
          location: this.put(`${folder}/${displayName}`, bytes.slice()),
        };
      },
      close: async () => undefined,
    };
  }

  async share(location: FileLocation) {
    await (await this.open(location)).close();
    if (!this.canShare) throw new Fault('io', { key: 'files.cannotShare' });
    this.shared.push(location);
  }

  async shareCsv(name: string, text: string) {
    if (!this.canShare) throw new Fault('io', { key: 'files.cannotShareList' });
    this.sharedCsvs.push({ name: csvFileName(name), text });
  }

  async releaseAllBut(inUse: Reference[], dropped: Reference[] = []) {
    this.claims.record(inUse, dropped);
    const needed = new Set(this.claims.needed().map(uriOf));
    for (const location of this.ownFiles()) {
      if (!needed.has(location.uri)) this.remove(location);
    }
  }

  private adopt(file: MemoryFile, folder: OwnFolder) {
    const uri = `memory://${folder}/${++this.outputCount}`;
    this.disk.set(uri, file);
    return this.claims.add(this.describe(uri, file));
  }

  private grant(targets: Target[]) {
    for (const target of targets) this.file(target).access = 'ok';
    return inNameOrder(targets.map((target) => this.locate(target)));
  }

  private under(roots: string[]) {
    return [...this.disk]
      .filter(([uri]) =>
        roots.some((root) => uri.startsWith(`memory://${root}/`)),
      )
      .map(([uri, file]) => this.describe(uri, file));
  }

  private locate(target: Target) {
    return this.describe(uriOf(target), this.file(target));
  }

  private describe(uri: string, { name, bytes }: MemoryFile): FileLocation {
    return { displayName: name, uri, bookmark: null, sizeBytes: bytes.length };
  }
}

export const files = new MemoryFiles();
