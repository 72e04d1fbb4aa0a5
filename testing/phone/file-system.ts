import { contentFile, pathBehind } from './android';
import type { StoredFile, System } from './system';
import { fileUri, nameOf, pathOf } from './system';

const LONGEST_NAME_BYTES = 255;

const parentOf = (path: string) => path.slice(0, -nameOf(path).length);

/** The native side of expo-file-system. */
export const fakeFileSystem = (system: System) => {
  const isOwn = (path: string) => path.startsWith(system.container);
  const isReadable = (path: string) =>
    isOwn(path) ||
    (!system.denied.has(path) &&
      system.scopes.some((scope) => path.startsWith(scope)));
  const mustBeOwn = (path: string) => {
    if (!isOwn(path))
      throw new Error(`The app tried to change a user's file: ${path}`);
  };

  /** What this launch has saved to the user's folders. */
  const copies = new Set<StoredFile>();

  class Handle {
    private position = 0;
    private isOpen = true;

    constructor(private file: StoredFile) {
      system.open(file);
    }

    get size() {
      return this.file.bytes.length;
    }

    set offset(position: number) {
      if (!this.isOpen)
        throw new Error('Seeking in a closed handle crashes the app');
      this.position = position;
    }

    readBytes(length: number) {
      const bytes = system.read(this.file, this.position, length);
      this.position += bytes.length;
      if (system.os === 'ios') system.uncounted.add(bytes.buffer);
      return bytes;
    }

    writeBytes(bytes: Uint8Array) {
      if (system.isDiskFull) {
        throw new Error(
          system.os === 'ios'
            ? '无法存储文件，因为空间不足。'
            : 'write failed: ENOSPC (No space left on device)',
        );
      }
      const grown = new Uint8Array(
        Math.max(this.size, this.position + bytes.length),
      );
      grown.set(this.file.bytes);
      grown.set(bytes, this.position);
      this.file.bytes = grown;
      this.position += bytes.length;
    }

    close() {
      if (this.isOpen) system.openHandles--;
      this.isOpen = false;
    }
  }

  class FileSystemFile {
    constructor(public uri: string) {}

    validatePath() {}

    get exists() {
      return system.disk.has(pathOf(this.uri));
    }

    get size() {
      return system.disk.get(pathOf(this.uri))?.bytes.length ?? null;
    }

    create() {
      const path = pathOf(this.uri);
      mustBeOwn(path);
      if (
        !system.directories.has(parentOf(path)) ||
        this.exists ||
        Buffer.byteLength(nameOf(path)) > LONGEST_NAME_BYTES
      ) {
        throw new Error('Unable to create file or directory');
      }
      system.disk.set(path, { bytes: new Uint8Array(0) });
    }

    open(mode = 'rw') {
      if (this.uri.startsWith('content:')) {
        if (!this.uri.includes('/document/'))
          throw new Error('File handle is not supported');
        return new Handle(contentFile(system, this.uri));
      }
      const path = pathOf(this.uri);
      if (mode !== 'r') mustBeOwn(path);
      if (!this.exists || !isReadable(path))
        throw new Error('The file couldn’t be opened');
      return new Handle(system.disk.get(path)!);
    }

    /** Both systems refuse a name that is taken, and leave what they had written when they fail. */
    async copy(destination: FileSystemFile | FileSystemDirectory) {
      const source = pathOf(this.uri);
      const isContent = destination.uri.startsWith('content:');
      // For a file of a folder, Android's copy deletes it and then cannot write to it.
      if (isContent && destination instanceof FileSystemFile)
        throw new Error('Destination already exists');
      const [tree, id] = /^.*\/tree\/([^/]+)/.exec(destination.uri) ?? [];
      const path = isContent
        ? `${pathBehind(system, `${tree}/document/${id}`)}/${nameOf(source)}`
        : pathOf(destination.uri);
      if (!isContent && !isReadable(path))
        throw new Error('You don’t have permission');
      if (
        system
          .pathsUnder(parentOf(path))
          .some((one) => one.toLowerCase() === path.toLowerCase())
      )
        throw new Error('Destination already exists');
      const copy = { bytes: new Uint8Array(0) };
      system.disk.set(path, copy);
      copies.add(copy);
      const handle = new Handle(copy);
      try {
        handle.writeBytes(system.disk.get(source)!.bytes);
      } finally {
        handle.close();
      }
    }

    delete() {
      const path = this.uri.startsWith('content:')
        ? pathBehind(system, this.uri)
        : pathOf(this.uri);
      if (!copies.has(system.disk.get(path)!)) mustBeOwn(path);
      system.disk.delete(path);
    }

    rename(name: string) {
      this.moveTo(parentOf(pathOf(this.uri)) + name);
    }

    async move(directory: FileSystemDirectory) {
      if (!directory.exists) throw new Error('Destination does not exist');
      this.moveTo(pathOf(directory.uri) + nameOf(pathOf(this.uri)));
    }

    private moveTo(path: string) {
      mustBeOwn(pathOf(this.uri));
      system.move(pathOf(this.uri), path);
      this.uri = fileUri(path);
    }
  }

  class FileSystemDirectory {
    readonly uri: string;

    constructor(uri: string) {
      this.uri = uri.replace(/\/?$/, '/');
    }

    validatePath() {}

    get exists() {
      const path = pathOf(this.uri);
      return system.directories.has(path) || system.childrenOf(path).length > 0;
    }

    create() {
      system.directories.add(pathOf(this.uri));
    }

    delete() {
      mustBeOwn(pathOf(this.uri));
      if (!this.exists) throw new Error('path does not exist');
      system.removeUnder(pathOf(this.uri));
    }

    listAsRecords() {
      const folder = pathOf(this.uri);
      if (!this.exists || !isReadable(folder))
        throw new Error('The folder couldn’t be opened');
      return system.childrenOf(folder).map((path) => ({
        isDirectory: path.endsWith('/'),
        uri: fileUri(path),
      }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: fileUri(`${system.container}Documents/`),
    cacheDirectory: fileUri(`${system.container}Caches/`),
    get availableDiskSpace() {
      return system.isDiskFull ? 0 : 1e10;
    },
  };
};
