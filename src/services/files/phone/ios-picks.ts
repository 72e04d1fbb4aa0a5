import { releaseSecureAccess } from '@react-native-documents/picker';

import { deviceModule } from './device-module';

export type Picked = { uri: string; bookmarkStatus: string; bookmark?: string };

/** The dialog leaves its picks open. Those that cannot be reopened stay so until the app quits. */
export const closePicks = async (picked: Picked[]): Promise<void> => {
  if (!deviceModule()) return;
  await releaseSecureAccess(
    picked.filter(({ bookmark }) => bookmark).map(({ uri }) => uri),
  );
};
