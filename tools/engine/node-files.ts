import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';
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

// Blocking calls: the runner has no interface to keep free, and a hop to Node's own threads costs more than a cached read.
const attempt = async <T>(call: () => T): Promise<T> => {
  try {
    return call();
  } catch (error) {
    const code = CAUSES[(error as NodeJS.ErrnoException).code ?? ''];
    throw code ? new Fault(code) : toFault(error);
  }
};

export const nodeFile = (path: string): FrameFile => ({
  name: path,
  async open() {
    const file = await attempt(() => openSync(path, 'r'));
    const readInto = async (
      offset: number,
      target: Uint8Array,
    ): Promise<void> => {
      const read = await attempt(() =>
        readSync(file, target, 0, target.length, offset),
      );
      if (read < target.length) throw new Fault('truncated');
    };
    return {
      size: fstatSync(file).size,
      readInto,
      async read(offset, length) {
        const bytes = new Uint8Array(length);
        await readInto(offset, bytes);
        return bytes;
      },
      close: async () => closeSync(file),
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
        const written = await attempt(() =>
          writeSync(handle.fd, bytes, 0, bytes.length, offset),
        );
        if (written < bytes.length) throw new Fault('disk-full');
      },
      readBack: nodeFile(partial).open,
    }).finally(() => handle.close());
    await rename(partial, path);
    return result;
  } finally {
    await rm(partial, { force: true });
  }
};
