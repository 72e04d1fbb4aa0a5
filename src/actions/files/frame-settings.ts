import { sortedBy } from '@/helpers/natural-order';
import { files } from '@/services/files.service';
import { figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import type { JudgingRecord } from '@/stores/judging.store';
import { judgingRecords } from '@/stores/judging.store';
import { viewRecords } from '@/stores/viewer.store';

// What the user has decided about a frame, and its figures. They follow the frame, not the path.

type FrameSettings = Pick<FileRecord, 'patternByHand' | 'retyped' | 'rejected'>;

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
  const view =
    views.find(({ isAuto }) => !isAuto) ??
    views.find(({ isOwn }) => isOwn) ??
    views[0];
  if (view) viewRecords.put({ ...view, id: heir.id });
  viewRecords.remove(twin.id);
  const figures = figuresRecords.find(twin.id);
  if (figures) figuresRecords.put({ ...figures, id: heir.id });
  figuresRecords.remove(twin.id);
  return {
    patternByHand: newer.patternByHand ?? older.patternByHand,
    retyped:
      older.retyped?.byHand && !newer.retyped?.byHand
        ? older.retyped
        : newer.retyped,
    rejected: newer.rejected || older.rejected,
  };
};

/** Several seasons of rejections, in under 15 MB. */
const MOST_KEPT = 20_000;

const dropOldest = (): void => {
  const excess = judgingRecords.count() - MOST_KEPT;
  if (excess <= 0) return;
  const oldestFirst = sortedBy(judgingRecords.all(), ({ keptAt }) => [keptAt]);
  judgingRecords.remove(oldestFirst.slice(0, excess).map(({ id }) => id));
};

/** For records that are about to go, or to stand for other frames. Gives the fingerprints whose judging it has kept. */
export const setJudgingAside = (records: FileRecord[]): string[] => {
  const keptAt = new Date().toISOString();
  const kept: JudgingRecord[] = [];
  const undone: string[] = [];
  for (const record of records) {
    const { id, fingerprint, rejected, patternByHand } = record;
    // The app's own file goes with its record.
    if (fingerprint === null || files.ownFolderOf(record)) continue;
    const view = viewRecords.find(id) ?? null;
    const retyped = record.retyped?.byHand ? record.retyped : undefined;
    if (rejected || patternByHand || retyped || view)
      kept.push({
        id: fingerprint,
        rejected,
        patternByHand,
        retyped,
        view,
        fileIds: [id],
        keptAt,
      });
    // A copy that was never judged says nothing about the frame.
    else if (judgingRecords.find(fingerprint)?.fileIds.includes(id))
      undone.push(fingerprint);
  }
  judgingRecords.remove(undone);
  judgingRecords.put(kept);
  dropOldest();
  viewRecords.remove(records.map(({ id }) => id));
  return kept.map(({ id }) => id);
};

/** The settings that a record starts with, when it comes to stand for this frame. */
export const recallJudging = (
  id: string,
  fingerprint: string,
): FrameSettings => {
  const judging = judgingRecords.find(fingerprint);
  if (!judging)
    return { patternByHand: null, retyped: undefined, rejected: false };
  const { patternByHand, retyped, rejected, view, fileIds } = judging;
  if (view) viewRecords.put({ ...view, id });
  // It stays, since this may be a copy, with the original still to come.
  judgingRecords.patch(fingerprint, {
    fileIds: [...new Set([...fileIds, id])],
  });
  return { patternByHand, retyped, rejected };
};
