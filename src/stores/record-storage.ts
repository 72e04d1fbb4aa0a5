import { create } from 'zustand';

import { inBatches } from '@/helpers/batches';
import { createSerialQueue } from '@/imaging/basics/serial-queue';
import { rowStorage } from '@/services/rows.service';

/** Bounds the text in flight to a few megabytes. */
const ROWS_AT_ONCE = 4096 / rowStorage.recordsPerRow;

export const useStorageHealth = create(() => ({
  /** Stored records that this version cannot read. They stay as they are. */
  unreadable: 0,
  saveFailed: false,
}));

export const noteUnreadable = (count: number): void =>
  useStorageHealth.setState(({ unreadable }) => ({
    unreadable: unreadable + count,
  }));

export interface Row {
  key: string;
  storedLength: number;
  /** As it should be stored now. An empty row is removed. */
  text(): string;
  /** Storage has caught up with it. */
  onSaved?(): void;
}

/** In the order in which they changed, each with the number of its last change. */
const unsaved = new Map<Row, number>();
let changeCount = 0;

const save = async (rows: Row[]): Promise<void> => {
  const asOf = changeCount;
  const texts = rows.map((row): [string, string] => [row.key, row.text()]);
  const written = texts.filter(([, text]) => text);
  const removed = texts.filter(([, text]) => !text).map(([key]) => key);
  if (written.length > 0) await rowStorage.write(written);
  if (removed.length > 0) await rowStorage.remove(removed);
  rows.forEach((row, n) => {
    row.storedLength = texts[n]![1].length;
    if (unsaved.get(row)! > asOf) return;
    unsaved.delete(row);
    row.onSaved?.();
  });
};

const saveInOrder = async (batches: Row[][]): Promise<boolean> => {
  try {
    for (const batch of batches) await save(batch);
    return true;
  } catch {
    return false;
  }
};

/** A full store still takes the rows that shrink, which may make room for the rest. */
const saveMakingRoom = async (): Promise<boolean> => {
  for (const row of [...unsaved.keys()]) {
    if (row.text().length <= row.storedLength) await saveInOrder([[row]]);
  }
  return saveInOrder([...unsaved.keys()].map((row) => [row]));
};

const inTurn = createSerialQueue();
/** A save that has yet to start, and so will take in any change made now. */
let nextSave: Promise<void> | null = null;

/** Writes every change made so far, those that failed before included. */
export const flushRecords = (): Promise<void> =>
  (nextSave ??= inTurn(async () => {
    nextSave = null;
    const isSaved =
      (await saveInOrder(inBatches([...unsaved.keys()], ROWS_AT_ONCE))) ||
      (await saveMakingRoom());
    useStorageHealth.setState({ saveFailed: !isSaved });
  }));

export const saveRow = (row: Row): void => {
  unsaved.set(row, ++changeCount);
  void flushRecords();
};

export const abandonRows = (prefix: string): void => {
  for (const row of unsaved.keys()) {
    if (row.key.startsWith(prefix)) unsaved.delete(row);
  }
};
