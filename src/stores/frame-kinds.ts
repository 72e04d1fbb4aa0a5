import type { FrameType } from '@/fits/frame-info';
import { isCombined } from '@/imaging/masters/sorting/frame-sets';
import { typeByPlace } from '@/imaging/masters/sorting/type-by-place';

import { figuresOf } from './figures.store';
import type { FileRecord } from './files.store';

// What the frames of a folder are, as Build all would take them.

/** `combined` is a master or a stack. */
export type FrameKind = FrameType | 'combined';

/** Kept, since a season is sorted and counted again at each new frame. */
const kindsByPlace = new WeakMap<FileRecord, FrameType>();

/** A frame whose header, name and folder tell nothing is taken for a light. */
export const kindOf = (file: FileRecord): FrameKind => {
  if (isCombined(file.info)) return 'combined';
  const type = file.retyped?.type ?? file.info.imageType;
  if (type) return type;
  if (!kindsByPlace.has(file))
    kindsByPlace.set(
      file,
      typeByPlace(file.displayName, file.folder) ?? 'light',
    );
  return kindsByPlace.get(file)!;
};

export const isLight = (file: FileRecord): boolean => kindOf(file) === 'light';

export const isCalibration = (file: FileRecord): boolean =>
  !isLight(file) && kindOf(file) !== 'combined';

/** Before format 3, only a light's figures held it. */
export const targetOf = (file: FileRecord): string | null =>
  file.info.target ?? figuresOf(file)?.target ?? null;
