import { contentFile } from './android';
import type { StoredFile, System } from './system';
import { fileUri, nameOf, pathOf } from './system';

const LONGEST_NAME_BYTES = 255;

const parentOf = (path: string) => path.slice(0, -nameOf(path).length);

/** The native side of expo-file-system. */
export const fakeFileSystem = (system: System) => {
  const isOwn = (path: string) => path.startsWith(system.container);
  const mustBeOwn = (path: string) => {
    if (!isOwn(path))
      throw new Error(`The app tried to change a user's file: ${path}`);
  };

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
      system.blockingReads++;
      return bytes;
    }

    writeBytes(bytes: Uint8Array) {
      system.mustHaveSpace();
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
      return new Handle(system.fileAt(path));
    }

    delete() {
      mustBeOwn(pathOf(this.uri));
      system.disk.delete(pathOf(this.uri));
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
      if (!this.exists || !system.isReadable(folder))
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
