import { nanoid } from 'nanoid/non-secure';

import type { FileLocation, OwnFolder } from '@/services/file-access';

import { claims } from './claims';
import { fitsFileName } from './names';

// An own file's address holds no path: iOS moves the app's folders at each update.

export const parseOwnUri = (
  uri: string,
): { folder: OwnFolder; id: string } | null => {
  const [, folder, id] = /^own:(temporary|kept)\/([\w-]+)$/.exec(uri) ?? [];
  return id ? { folder: folder as OwnFolder, id } : null;
};

export const ownFolderOf = ({ uri }: FileLocation): OwnFolder | null =>
  parseOwnUri(uri)?.folder ?? null;

export const claimNewOutput = (
  name: string,
  folder: OwnFolder,
): { id: string; location: FileLocation } => {
  const id = nanoid();
  const location = claims.add({
    displayName: fitsFileName(name),
    uri: `own:${folder}/${id}`,
    bookmark: null,
    sizeBytes: 0,
  });
  return { id, location };
};

export const claimAsKept = (location: FileLocation): FileLocation => {
  claims.drop(location);
  return claims.add({
    ...location,
    uri: location.uri.replace('own:temporary', 'own:kept'),
  });
};

/** Whichever folder a record names: the app may have been closed in mid-move. */
export const neededOwnIds = (): Set<string | undefined> =>
  new Set(claims.needed().map(({ uri }) => parseOwnUri(uri)?.id));
