import { nanoid } from 'nanoid/non-secure';
import type { ZodType } from 'zod';

import { rowStorage } from '@/services/rows.service';

import type { KeyOf } from './record-index';
import { RecordIndex } from './record-index';
import type { Row } from './record-storage';
import { abandonRows, saveRow } from './record-storage';

/** Raise it only with a migration, and keep the old fixtures. */
const FORMAT_VERSION = 3;
const VERSIONS: unknown[] = [1, 2, FORMAT_VERSION];
const SET_ASIDE = 'unreadable:';

/** For a record of an earlier format, once its schema's defaults have filled in the new fields: what else has to change. */
export type Migration<T> = (record: T) => Partial<T>;

const readRecord = <T>(
  line: string,
  schema: ZodType<T>,
  migrate?: Migration<T>,
): T | undefined => {
  try {
    const { version, record } = JSON.parse(line) as {
      version: unknown;
      record: unknown;
    };
    if (!VERSIONS.includes(version)) return undefined;
    const read = schema.parse(record);
    return migrate && version !== FORMAT_VERSION
      ? { ...read, ...migrate(read) }
      : read;
  } catch {
    return undefined;
  }
};

/** Some records, and the keys of the rows that hold them. Either may be out of date. */
export interface FirstRecords {
  ids: string[];
  keys: string[];
}

export interface RecordRow<T> extends Row {
  ids: string[];
  /** Lines that could not be read, which are written back as they are. */
  damaged: string[];
  /** What storage may still hold of the records that have changed. */
  former: Map<string, T> | null;
}

/**
 * The records of one kind and the rows that store them. A row has a line for
 * each record, so that damage costs one record, and is named after its first.
 */
export class RecordTable<T extends { id: string }> {
  private readonly records: Record<string, T> = Object.create(null);
  /** The records on offer: all of them, unless the rest are still being read. */
  byId = this.records;
  private readonly rows = new Map<string, RecordRow<T>>();
  private readonly rowOf = new Map<string, RecordRow<T>>();
  private readonly indexes = new Map<KeyOf<T>, RecordIndex<T>>();
  private newestRow: RecordRow<T> | undefined;

  constructor(
    private readonly prefix: string,
    private readonly recordsPerRow: number,
    private readonly schema: ZodType<T>,
    private readonly migrate?: Migration<T>,
  ) {}

  get size(): number {
    return this.isWhole ? this.rowOf.size : Object.keys(this.byId).length;
  }

  private get isWhole(): boolean {
    return this.byId === this.records;
  }

  /** Reads all rows, or those of `first`. Resolves to the number of records that could not be read. */
  async load(first?: FirstRecords): Promise<number> {
    abandonRows(this.prefix);
    if (!first) return this.loadRest();
    let unreadable = 0;
    this.byId = Object.create(null);
    await rowStorage.readKeys(
      first.keys.filter((key) => key.startsWith(this.prefix)),
      (key, text) => void (unreadable += text ? this.takeRow(key, text) : 0),
    );
    for (const id of first.ids)
      if (this.records[id]) this.byId[id] = this.records[id];
    return unreadable;
  }

  /** A row is read whole and only once, so it can be written while others are unread. */
  async loadRest(checkpoint?: () => Promise<void>): Promise<number> {
    let unreadable = 0;
    await rowStorage.read(this.prefix, (key, text) => {
      if (!this.rows.has(key)) unreadable += this.takeRow(key, text ?? '');
      return checkpoint?.();
    });
    return unreadable;
  }

  offerAll(): void {
    this.byId = this.records;
  }

  set(record: T): void {
    const { id } = record;
    if (!this.rowOf.has(id)) this.joinRow(id, this.rowFor(id));
    this.noteChange(id);
    this.hold(record);
    this.byId[id] = record;
  }

  delete(id: string): void {
    this.leaveRow(id);
    this.unindex(id);
    delete this.records[id];
    delete this.byId[id];
  }

  indexBy(keyOf: KeyOf<T>): RecordIndex<T> {
    let index = this.indexes.get(keyOf);
    if (!index) {
      this.indexes.set(keyOf, (index = new RecordIndex(keyOf)));
      for (const record of Object.values(this.records)) index.add(record);
    }
    return index;
  }

  lookUp(keyOf: KeyOf<T>, key: string): T[] {
    return this.indexBy(keyOf)
      .get(key)
      .map((id) => this.byId[id])
      .filter((record) => record !== undefined);
  }

  rowHolding(id: string): RecordRow<T> | undefined {
    return this.rowOf.get(id);
  }

  formerRecords(): T[] {
    return [...this.rows.values()].flatMap(({ former }) => [
      ...(former?.values() ?? []),
    ]);
  }

  /** Gives the number of its lines that could not be read. */
  private takeRow(key: string, text: string): number {
    const row = this.addRow(key, text.length);
    for (const line of text.split('\n')) {
      const record = readRecord(line, this.schema, this.migrate);
      if (record === undefined) row.damaged.push(line);
      // A kill between two writes can leave a record in two rows. One that is on offer may have changed.
      else if (!this.isWhole && this.byId[record.id]) saveRow(row);
      else {
        if (this.rowOf.has(record.id)) this.leaveRow(record.id);
        this.joinRow(record.id, row);
        this.hold(record);
      }
    }
    return row.damaged.length;
  }

  private hold(record: T): void {
    this.unindex(record.id);
    this.records[record.id] = record;
    this.indexes.forEach((index) => index.add(record));
  }

  private unindex(id: string): void {
    const record = this.records[id];
    if (record) this.indexes.forEach((index) => index.remove(record));
  }

  private noteChange(id: string): void {
    const row = this.rowOf.get(id)!;
    const before = this.records[id];
    row.former ??= new Map();
    if (before && !row.former.has(id)) row.former.set(id, before);
    saveRow(row);
  }

  private joinRow(id: string, row: RecordRow<T>): void {
    row.ids.push(id);
    this.rowOf.set(id, row);
  }

  private leaveRow(id: string): void {
    const { ids } = this.rowOf.get(id)!;
    this.noteChange(id);
    ids.splice(ids.indexOf(id), 1);
    this.rowOf.delete(id);
  }

  private rowFor(id: string): RecordRow<T> {
    // A row that is still unread may have this record's name.
    const key = this.prefix + id + (this.isWhole ? '' : `+${nanoid(6)}`);
    const namesake = this.rows.get(key);
    if (this.recordsPerRow === 1) {
      if (namesake) this.setDamageAside(namesake);
      return namesake ?? this.addRow(key, 0);
    }
    if (namesake) return namesake;
    if (!this.newestRow || this.newestRow.ids.length >= this.recordsPerRow)
      this.newestRow = this.addRow(key, 0);
    return this.newestRow;
  }

  private setDamageAside({ key, damaged }: RecordRow<T>): void {
    const text = damaged.splice(0).join('\n');
    if (text)
      saveRow({ key: SET_ASIDE + key, storedLength: 0, text: () => text });
  }

  private addRow(key: string, storedLength: number): RecordRow<T> {
    const row: RecordRow<T> = {
      key,
      storedLength,
      ids: [],
      damaged: [],
      former: null,
      text: () =>
        row.ids
          .map((id) =>
            JSON.stringify({
              version: FORMAT_VERSION,
              record: this.records[id],
            }),
          )
          .concat(row.damaged)
          .join('\n'),
      onSaved: () => (row.former = null),
    };
    this.rows.set(key, row);
    return row;
  }
}
