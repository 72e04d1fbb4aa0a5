import { existsSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { isFitsName, isHidden } from '@/services/files/names';

export const isFolder = (path: string): boolean =>
  existsSync(path) && statSync(path).isDirectory();

/** The FITS files at or under each path. Links lead to no file or folder twice. */
export const findFiles = (
  paths: string[],
  seen = new Set<string>(),
): string[] =>
  paths.flatMap((path) => {
    const real = existsSync(path) ? realpathSync(path) : path;
    if (seen.has(real)) return [];
    seen.add(real);
    if (!isFolder(path)) return [path];
    const inside = readdirSync(path)
      .filter((name) => !isHidden(name))
      .sort(new Intl.Collator('en', { numeric: true }).compare)
      .map((name) => join(path, name))
      .filter((entry) => isFitsName(basename(entry)) || isFolder(entry));
    return findFiles(inside, seen);
  });
