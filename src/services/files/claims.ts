import type { Reference } from '@/services/file-access';

/** Which files and folders the app needs: those in its records, and those on their way there. */
export class Claims {
  private recorded: Reference[] = [];
  private readonly unrecorded = new Map<string, Reference>();

  add<T extends Reference>(location: T): T {
    this.unrecorded.set(location.uri, location);
    return location;
  }

  drop({ uri }: Reference): void {
    this.unrecorded.delete(uri);
  }

  /** From now on the records alone decide about the files in either list. */
  record(inUse: Reference[], dropped: Reference[] = []): void {
    this.recorded = inUse;
    dropped.forEach((location) => this.drop(location));
    for (const location of inUse) {
      // A file picked again may bring a new grant that its record lacks so far.
      const claimed = this.unrecorded.get(location.uri);
      if (claimed?.bookmark === location.bookmark) this.drop(location);
    }
  }

  /** Ask just before releasing: a pick may have finished in the meantime. */
  needed(): Reference[] {
    return [...this.recorded, ...this.unrecorded.values()];
  }
}

export const claims = new Claims();
