import { figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { viewRecords } from '@/stores/viewer.store';

// What the user has decided about a frame, and its figures. They follow the frame, not the path.

type FrameSettings = Pick<FileRecord, 'patternByHand' | 'rejected'>;

export const NO_SETTINGS: FrameSettings = {
  patternByHand: null,
  rejected: false,
};

/** Of two records of one frame: what was set by hand wins, and then what was opened last. */
export const mergeSettings = (
  twin: FileRecord,
  heir: FileRecord,
): FrameSettings => {
  const [newer, older] =
    (heir.lastOpenedAt ?? '') > (twin.lastOpenedAt ?? '')
      ? [heir, twin]
      : [twin, heir];
  const views = [newer, older].flatMap(({ id }) => viewRecords.find(id) ?? []);
  const view = views.find(({ isAuto }) => !isAuto) ?? views[0];
  if (view) viewRecords.put({ ...view, id: heir.id });
  viewRecords.remove(twin.id);
  const figures = figuresRecords.find(twin.id);
  if (figures) figuresRecords.put({ ...figures, id: heir.id });
  figuresRecords.remove(twin.id);
  return {
    patternByHand: newer.patternByHand ?? older.patternByHand,
    rejected: newer.rejected || older.rejected,
  };
};

/** Moves a record's view to the record `toId`. False if the frame has no settings to keep. */
export const setSettingsAside = (
  { id, patternByHand, rejected }: FileRecord,
  toId: string,
): boolean => {
  const view = viewRecords.find(id);
  if (view) viewRecords.put({ ...view, id: toId });
  viewRecords.remove(id);
  return view !== undefined || patternByHand !== null || rejected;
};
