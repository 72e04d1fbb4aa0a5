import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Small files that can be made again, and that the system may clear. Any call may fail. */
export interface Cache {
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

const directory = (): Directory => new Directory(Paths.cache, 'derived');

export const cache: Cache = {
  async read(name) {
    const file = new File(directory(), name);
    if (!file.exists) return undefined;
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(file.size);
    } finally {
      handle.close();
    }
  },
  async write(name, bytes) {
    directory().create({ idempotent: true });
    const file = new File(directory(), name);
    if (file.exists) file.delete();
    file.create();
    const handle = file.open(FileMode.ReadWrite);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  async remove(name) {
    const file = new File(directory(), name);
    if (file.exists) file.delete();
  },
};
