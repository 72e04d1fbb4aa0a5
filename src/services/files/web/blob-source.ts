import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';

import { rethrowAsFault } from './faults';

export const blobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  async read(offset, length) {
    if (offset + length > blob.size) throw new Fault('truncated');
    const buffer = await blob
      .slice(offset, offset + length)
      .arrayBuffer()
      .catch(rethrowAsFault);
    return new Uint8Array(buffer);
  },
  close: async () => undefined,
});
