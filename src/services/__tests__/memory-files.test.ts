import type { Device } from '@testing/file-contract';
import { FILE_CONTRACT } from '@testing/file-contract';
import { files } from '@testing/memory-files';

const device: Device = {
  files,
  put: (path, bytes) => files.put(path, bytes),
  read: (path) => files.file(path).bytes,
  remove: (path) => files.remove(path),
  deny: (path) => files.deny(path),
  queuePick: (...paths) => files.queuePick(...paths),
  queueFolderPick: (path) => files.queueFolderPick(path),
  queueSave: (path) => files.queueSave({ path }),
  queueSaveToFullDisk: () => files.failSave('disk-full'),
  fillDisk: () => (files.diskBytes = 0),
  clearTemporary: () => files.clearTemporary(),
  relaunch: () => files.relaunch(),
  ownFileCount: () => files.ownFiles().length,
};

beforeEach(() => files.reset());

test.each(Object.entries(FILE_CONTRACT))('%s', (_, check) => check(device));
