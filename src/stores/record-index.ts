export type KeyOf<T> = (record: T) => string | null;

/** Ids by key. Most keys have one record, which needs no set. */
export class RecordIndex<T extends { id: string }> {
  private readonly ids = new Map<string, string | Set<string>>();

  constructor(private readonly keyOf: KeyOf<T>) {}

  get(key: string): string[] {
    const held = this.ids.get(key) ?? [];
    return typeof held === 'string' ? [held] : [...held];
  }

  add(record: T): void {
    const key = this.keyOf(record);
    if (key === null) return;
    const held = this.ids.get(key);
    if (typeof held === 'object') held.add(record.id);
    else this.ids.set(key, held ? new Set([held, record.id]) : record.id);
  }

  remove(record: T): void {
    const key = this.keyOf(record);
    if (key === null) return;
    const held = this.ids.get(key);
    if (typeof held === 'object') held.delete(record.id);
    else this.ids.delete(key);
  }
}
