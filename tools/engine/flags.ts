import { statSync } from 'node:fs';

import type { MasterFiles } from '@/imaging/calibration/masters';
import { KAPPA } from '@/imaging/combine/method';

import { UsageError } from './command';
import { findFiles, isFolder } from './find-files';
import { nodeFile } from './node-files';

export const TEXT = { type: 'string' } as const;
export const MASTER_FLAGS = { bias: TEXT, dark: TEXT, flat: TEXT };

export const readChoice = <T extends string>(
  flag: string,
  choices: readonly T[],
  text: string | undefined,
): T => {
  const choice = choices.find((each) => each === text);
  if (!choice) throw new UsageError(`--${flag} takes ${choices.join(', ')}`);
  return choice;
};

export const readKappa = (text: string | undefined): number => {
  const kappa = text === undefined ? KAPPA.initial : Number(text);
  if (kappa >= KAPPA.min && kappa <= KAPPA.max) return kappa;
  throw new UsageError(`--kappa takes ${KAPPA.min} to ${KAPPA.max}`);
};

export const readOut = (path: string | undefined): string => {
  if (!path) throw new UsageError('--out names the file to write');
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory())
    throw new UsageError(`--out ${path} is a folder; name a file`);
  return path;
};

export const readMasters = (
  flags: Partial<Record<keyof typeof MASTER_FLAGS, string>>,
): { masters: MasterFiles; paths: string[] } => {
  const given = Object.entries(flags).filter(([flag]) => flag in MASTER_FLAGS);
  const unnamed = given.find(([, path]) => !path);
  if (unnamed) throw new UsageError(`--${unnamed[0]} names a master file`);
  return {
    masters: Object.fromEntries(
      given.map(([type, path]) => [type, nodeFile(path)]),
    ),
    paths: given.map(([, path]) => path),
  };
};

/** The FITS files in and under the folder of `--masters`. */
export const readLibrary = (folder: string | undefined): string[] => {
  if (folder === undefined) return [];
  if (!isFolder(folder))
    throw new UsageError('--masters names a folder of masters');
  return findFiles([folder]);
};
