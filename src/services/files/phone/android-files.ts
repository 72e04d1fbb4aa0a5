import { pick, saveDocuments } from '@react-native-documents/picker';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { Fault } from '@/fits/fault';
import type { FileLocation } from '@/services/file-access';
import { claims } from '@/services/files/claims';

import { describeContent, locateContent, openContent } from './android-content';
import { androidFolders, isInPickableFolder } from './android-folders';
import { grantedUri, hold, releaseUnusedGrants } from './android-grants';
import { pickAndroidSaveFolder } from './android-save-folder';
import type { AndroidModule } from './device-module';
import { deviceModule } from './device-module';
import { refuseSharing, SHARED_MIME_TYPE, unlessDismissed } from './dialogs';
import type { UserFiles } from './user-files';

/** How expo-sharing announces that the share sheet has sent something. */
const SHARE_LINK = /^[\w.]+:\/\/expo-sharing\b/;

const sizeOf = async (uri: string): Promise<number> => {
  const source = await openContent(uri);
  await source.close();
  return source.size;
};

/** The saved file, if it can be read back whole and will stay readable. */
const verifySaved = async (
  location: FileLocation,
): Promise<FileLocation | null> => {
  const { uri, sizeBytes } = location;
  // From Android 10, writing over a longer file leaves its tail.
  if ((await sizeOf(uri)) > sizeBytes) {
    await deviceModule<AndroidModule>()?.truncateFile(uri, sizeBytes);
  }
  if ((await sizeOf(uri)) !== sizeBytes) return null;
  const {
    locations: [held = location],
    isLasting,
  } = await hold([location]);
  if (!isLasting) claims.drop(held);
  return isLasting ? held : null;
};

const urisBehind = (link: string): string[] => {
  if (!SHARE_LINK.test(link)) return [link];
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map(({ value }) => value);
};

export const androidFiles: UserFiles = {
  async pickFiles({ multiple, onFleeting }) {
    // Any type, since Android has none for FITS. The library would take a grant
    // for each file, whatever the limit, so it is not asked to.
    const picked = await unlessDismissed(
      pick({ mode: 'open', allowMultiSelection: multiple }),
    );
    if (!picked) return [];
    const { locations, isLasting } = await hold(
      picked.map((file) => locateContent(file.uri, file)),
    );
    if (!isLasting)
      onFleeting?.(picked.every(({ uri }) => isInPickableFolder(uri)));
    return locations;
  },

  ...androidFolders,

  open: (location) => openContent(grantedUri(location)),

  async share(location) {
    const uri = grantedUri(location);
    await sizeOf(uri);
    const module = deviceModule<AndroidModule>() ?? refuseSharing();
    await module.shareContent(uri, SHARED_MIME_TYPE).catch(refuseSharing);
  },

  async save(file, fileName) {
    const answer = await unlessDismissed(
      saveDocuments({
        sourceUris: [file.uri],
        fileName,
        mimeType: SHARED_MIME_TYPE,
      }),
      'files.saveRefused',
    );
    if (!answer) return null;
    const [{ uri, name, error }] = answer;
    if (error) throw new Fault('io', { key: 'files.saveRefused' });
    const saved = locateContent(uri, {
      name: name ?? fileName,
      size: file.size,
    });
    return {
      displayName: saved.displayName,
      uri,
      location: await verifySaved(saved).catch(() => null),
    };
  },

  pickSaveFolder: pickAndroidSaveFolder,

  async receive(link, isLaunch) {
    const uris = urisBehind(link).filter((uri) => uri.startsWith('content://'));
    if (uris.length === 0) return [];
    // Recents starts the app with its first link again, long after that grant ended.
    if (isLaunch && (await deviceModule<AndroidModule>()?.isFromRecents()))
      return [];
    return (await hold(await Promise.all(uris.map(describeContent)))).locations;
  },

  releaseUnused: releaseUnusedGrants,
};
