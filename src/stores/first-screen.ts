import { z } from 'zod';

import { rowStorage } from '@/services/rows.service';

import { figuresRecords } from './figures.store';
import { fileRecords } from './files.store';
import type { Row } from './record-storage';
import { saveRow } from './record-storage';
import type { RecordChange } from './record-store';
import type { FirstRecords } from './record-table';
import { viewRecords } from './viewer.store';

// A note of where the records of the Library's top rows are stored, so that a
// launch can read those first. It holds no copy of them, and can be lost.

const KEY = 'first-screen';
/** Hermes reads this many records in about 0.15 s. */
const MOST_READ = 3000;
/** A smaller Library is read whole. */
const FEWEST_FILES = 2000;
export const FIRST_ROWS = 300;

const note = z.object({ ids: z.array(z.string()), keys: z.array(z.string()) });

let topIds: string[] = [];
let isWanted = false;

const row: Row = {
  key: KEY,
  storedLength: 0,
  text() {
    const ids: string[] = [];
    const keys = new Set<string>();
    let read = 0;
    for (const id of topIds) {
      if (read >= MOST_READ) break;
      ids.push(id);
      for (const store of [fileRecords, figuresRecords, viewRecords]) {
        const stored = store.rowHolding(id);
        if (!stored || keys.has(stored.key)) continue;
        keys.add(stored.key);
        read += stored.ids.length;
      }
    }
    return isWanted ? JSON.stringify({ ids, keys: [...keys] }) : '';
  },
};

export const readFirstScreen = async (): Promise<FirstRecords | undefined> => {
  let first: FirstRecords | undefined;
  await rowStorage
    .readKeys(
      [KEY],
      (_, text) => void (first = note.parse(JSON.parse(text ?? ''))),
    )
    .catch(() => {});
  topIds = first?.ids ?? [];
  isWanted = !!first;
  return first;
};

/** `ids` are the Library's top rows, of all that it has. */
export const noteFirstScreen = (ids: string[]): void => {
  const wasWanted = isWanted;
  isWanted = fileRecords.count() >= FEWEST_FILES;
  const next = isWanted ? ids : [];
  if (isWanted === wasWanted && next.join() === topIds.join()) return;
  topIds = next;
  saveRow(row);
};

/** A file must not be offered without its view, so the note is stored together with each new record of one. */
export const reviseFirstScreen = (
  changes: RecordChange<{ id: string }>[],
): void => {
  if (
    changes.some(({ before, after }) => !before && topIds.includes(after!.id))
  )
    saveRow(row);
};
