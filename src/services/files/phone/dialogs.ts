import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';

import { Fault } from '@/fits/fault';

/** Under a FITS type, Android's providers may add an extension to the name. */
export const SHARED_MIME_TYPE = 'application/octet-stream';

/** A second tap while a dialog is opening counts as dismissed. */
const NO_ANSWER: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

export const isDiskFull = (error: unknown): boolean =>
  /ENOSPC|No space left/.test(String(error));

/** A dialog's answer, or null if the user closed it. */
export const unlessDismissed = <T>(
  dialog: Promise<T>,
  refusal: 'files.dialogRefused' | 'files.saveRefused' = 'files.dialogRefused',
): Promise<T | null> =>
  dialog.catch((error: unknown) => {
    if (isErrorWithCode(error) && NO_ANSWER.includes(error.code)) return null;
    throw isDiskFull(error)
      ? new Fault('disk-full')
      : new Fault('io', { key: refusal });
  });

export const refuseFolders = (): never => {
  throw new Fault('io', { key: 'files.foldersUnavailable' });
};

export const refuseSharing = (): never => {
  throw new Fault('io', { key: 'files.cannotShare' });
};

export const shareFileUri = (uri: string): Promise<void> =>
  shareAsync(uri, { mimeType: SHARED_MIME_TYPE }).catch(refuseSharing);
