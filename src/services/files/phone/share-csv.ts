import { Directory, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { Fault } from '@/fits/fault';
import { CSV_MIME_TYPE, csvFileName } from '@/services/files/names';

import { createFileIn, remove, rethrowWriteFault } from './own-files';

/** The other app may read it long after the sheet has closed, so it stays in the cache until the next one. */
const writeCsv = async (name: string, text: string): Promise<string> => {
  const directory = new Directory(Paths.cache, 'lists');
  remove(directory);
  directory.create({ idempotent: true });
  const file = createFileIn(directory, csvFileName(name));
  const handle = file.open(FileMode.ReadWrite);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
  return file.uri;
};

export const shareCsv = async (name: string, text: string): Promise<void> => {
  const uri = await writeCsv(name, text).catch(rethrowWriteFault);
  await shareAsync(uri, { mimeType: CSV_MIME_TYPE }).catch(() => {
    throw new Fault('io', { key: 'files.cannotShareList' });
  });
};
