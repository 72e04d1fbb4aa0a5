import { nanoid } from 'nanoid/non-secure';

import { hashOf } from '@/helpers/hash';
import type { FileLocation, PickedFolder } from '@/services/file-access';
import { FITS_EXTENSIONS, isHidden } from '@/services/files/names';

// For browsers with no file handles. Their references end with the page, since
// storing a File would copy it.

/** Enough to take in the header, with its time stamp, and some pixels. */
const FINGERPRINT_BYTES = 65_536;

export const chosenFiles = new Map<string, File>();

export const chosenFolders = new Map<string, { path: string; file: File }[]>();

export const chooseWithInput = (
  options: { multiple: boolean } | { webkitdirectory: true },
): Promise<File[] | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), options, {
      type: 'file',
      accept: FITS_EXTENSIONS.map((extension) => `.${extension}`).join(),
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** A File has no path, and two folders may hold frames of one name, size and date. */
export const rememberChosen = async (file: File): Promise<FileLocation> => {
  const start = await file.slice(0, FINGERPRINT_BYTES).arrayBuffer();
  const fingerprint = hashOf(new Uint8Array(start));
  const uri = `chosen:${encodeURIComponent(file.name)}/${file.size}-${fingerprint}`;
  chosenFiles.set(uri, file);
  return { displayName: file.name, uri, bookmark: null, sizeBytes: file.size };
};

export const chooseFolderWithInput = async (): Promise<PickedFolder | null> => {
  const chosen = await chooseWithInput({ webkitdirectory: true });
  if (!chosen) return null;
  const uri = `chosen:${nanoid()}`;
  chosenFolders.set(
    uri,
    chosen.flatMap((file) => {
      const names = file.webkitRelativePath.split('/').slice(1);
      return names.some(isHidden) ? [] : { path: names.join('/'), file };
    }),
  );
  const displayName = chosen[0]?.webkitRelativePath.split('/')[0] ?? '';
  return { displayName, uri, bookmark: null, isSnapshot: true };
};
