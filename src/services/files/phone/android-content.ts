import { Fault, isFault, toFault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';
import type { FileLocation } from '@/services/file-access';

import type { AndroidModule, ContentRow } from './device-module';
import { deviceModule } from './device-module';
import { openReadOnly, rangedSource } from './ranged-source';

/** Expo passes a Java exception on as text, led by its class. */
export const contentFault = (error: unknown): Fault => {
  if (isFault(error)) return error;
  const text = String(error);
  if (text.includes('SecurityException')) return new Fault('denied');
  // Providers use the second for a document or a card that they no longer know.
  return /(FileNotFound|IllegalArgument)Exception/.test(text)
    ? new Fault('moved')
    : toFault(error);
};

export const openContent = async (uri: string): Promise<ByteSource> => {
  const file = await openReadOnly(uri).catch((error) =>
    Promise.reject(contentFault(error)),
  );
  const source = rangedSource(file, () =>
    openReadOnly(uri)
      .then((again) => again.close())
      .then(() => new Fault('io'), contentFault),
  );
  if (source.size >= 0) return source;
  await source.close();
  throw new Fault('io', { key: 'files.notSeekable' });
};

export const locateContent = (
  uri: string,
  details: { name?: string | null; size?: string | number | null } = {},
): FileLocation => ({
  displayName: details.name ?? lastWordOf(uri),
  uri,
  bookmark: null,
  sizeBytes: Number(details.size ?? 0),
});

const lastWordOf = (uri: string): string => {
  const word = uri.split(/\/|%2F|%3A/i).pop() ?? uri;
  try {
    return decodeURIComponent(word);
  } catch {
    // Another app wrote this address, with a bare "%".
    return word;
  }
};

/** A file that cannot be asked about keeps a name from its address, and opening it tells why. */
export const describeContent = async (uri: string): Promise<FileLocation> => {
  const rows = await deviceModule<AndroidModule>()
    ?.query(uri)
    .catch((): ContentRow[] => []);
  return locateContent(uri, rows?.[0]);
};
