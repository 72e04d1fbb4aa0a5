import { File } from 'expo-file-system';

import { Fault } from '@/fits/fault';
import type { FileLocation, Reference } from '@/services/file-access';

import type { IosModule } from './device-module';
import { deviceModule } from './device-module';
import { shareScope } from './ios-scopes';

/** A folder's files share its bookmark, followed by this and their path. Not in base64. */
const CHILD_MARK = '#';

/** A bookmark follows its file even into Recently Deleted. */
export const IN_TRASH = /\/\.Trash(es)?\//;

export const childBookmark = (folderBookmark: string, path: string): string =>
  folderBookmark + CHILD_MARK + encodeURIComponent(path);

/** The path is empty for what was picked itself. */
export const splitBookmark = (joined: string): [string, string] => {
  const [bookmark = '', child = ''] = joined.split(CHILD_MARK);
  return [bookmark, decodeURIComponent(child)];
};

/** One spelling for a path, whether it came from a dialog, a listing or a bookmark. */
export const plainUri = (uri: string): string =>
  uri.replace('file:///private/', 'file:///').replace(
    /^(file:\/\/)(.*)/,
    (_, scheme: string, path: string) =>
      scheme +
      path
        .split('/')
        .map((name) => encodeURIComponent(decodeURIComponent(name)))
        .join('/'),
  );

export const nameIn = (uri: string): string =>
  decodeURIComponent(/([^/]*)\/?$/.exec(uri)![1]!);

/** What was picked, given the address of the file at `path` in it. */
export const pickedUri = (uri: string, path: string): string =>
  path ? `${uri.split('/').slice(0, -path.split('/').length).join('/')}/` : uri;

interface Access {
  file: File;
  /** Where the file is now, and its bookmark as it should be stored. */
  current: FileLocation;
  stop(): Promise<void>;
}

/** The caller must `stop`: iOS allows a process only so many open scopes. */
export const resolve = async <T extends Reference>(
  location: T,
): Promise<{ current: T; stop(): Promise<void> }> => {
  const module = deviceModule<IosModule>();
  if (!module || location.bookmark === null) {
    return { current: location, stop: async () => undefined };
  }
  const [bookmark, child] = splitBookmark(location.bookmark);
  const { token, uri, renewedBookmark } = await module
    .startAccess(bookmark, child)
    .catch(() => Promise.reject(new Fault('moved')));
  return {
    current: {
      ...location,
      uri: plainUri(uri),
      displayName: nameIn(uri),
      bookmark:
        (renewedBookmark ?? bookmark) +
        location.bookmark.slice(bookmark.length),
    },
    stop: shareScope(module, pickedUri(uri, child), token),
  };
};

export const startAccess = async (location: FileLocation): Promise<Access> => {
  const { current, stop } = await resolve(location);
  try {
    const file = new File(current.uri);
    if (file.exists && !IN_TRASH.test(current.uri))
      return { file, current, stop };
  } catch {
    // Something that is not a file has taken its place.
  }
  await stop();
  throw new Fault('moved');
};
