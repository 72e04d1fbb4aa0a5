import { Fault } from '@/fits/fault';

import type { FileAccess } from './file-access';

const refuse = (): Promise<never> =>
  Promise.reject(new Fault('io', { key: 'files.dialogRefused' }));

// The phone's implementation is not written yet: every call refuses.
export const files: FileAccess = {
  pickFiles: refuse,
  pickFolder: refuse,
  open: refuse,
  createOutput: refuse,
  ownFolderOf: () => null,
  keep: refuse,
  save: refuse,
  share: refuse,
  releaseAllBut: async () => undefined,
};
