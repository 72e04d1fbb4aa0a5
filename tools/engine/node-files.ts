import { open, rename, rm, stat } from 'node:fs/promises';

import type { FaultCode } from '@/fits/fault';
import { Fault, toFault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';

import { UsageError } from './command';

const CAUSES: Record<string, FaultCode> = {
  ENOENT: 'moved',
  ENOTDIR: 'moved',
  EISDIR: 'not-fits',
  EACCES: 'denied',
  EPERM: 'denied',
  ENOSPC: 'disk-full',
};

const rethrow = (error: NodeJS.ErrnoException): never => {
  const code = CAUSES[error.code ?? ''];
  throw code ? new Fault(code) : toFault(error);
};

export const nodeFile = (path: string): FrameFile => ({
  name: path,
  async open() {
    const handle = await open(path, 'r').catch(rethrow);
    return {
      size: (await handle.stat()).size,
      async read(offset, length) {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle
          .read(bytes, 0, length, offset)
          .catch(rethrow);
        if (bytesRead < length) throw new Fault('truncated');
        return bytes;
      },
      close: () => handle.close(),
    };
  },
});

const identityOf = (path: string): Promise<string | null> =>
  stat(path).then(
    ({ dev, ino }) => `${dev}:${ino}`,
    () => null,
  );

/** `path` appears only once `write` has succeeded, and is never one of `inputs`. */
export const withNodeOutput = async <T>(
  path: string,
  inputs: string[],
  write: (sink: ByteSink) => Promise<T>,
): Promise<T> => {
  const identity = await identityOf(path);
  if (
    identity &&
    (await Promise.all(inputs.map(identityOf))).includes(identity)
  ) {
    throw new UsageError(`--out ${path} is one of the inputs`);
  }
  const partial = `${path}.${process.pid}.partial`;
  const handle = await open(partial, 'wx').catch((error: Error) => {
    throw new UsageError(`--out ${path} cannot be written: ${error.message}`);
  });
  try {
    const result = await write({
      async write(offset, bytes) {
        const { bytesWritten } = await handle
          .write(bytes, 0, bytes.length, offset)
          .catch(rethrow);
        if (bytesWritten < bytes.length) throw new Fault('disk-full');
      },
      readBack: nodeFile(partial).open,
    }).finally(() => handle.close());
    await rename(partial, path);
    return result;
  } finally {
    await rm(partial, { force: true });
  }
};
