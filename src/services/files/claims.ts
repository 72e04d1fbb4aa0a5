import type { FileLocation } from '@/services/file-access';

/** What has been handed out since launch and may not have a record yet. */
export class Claims {
  private readonly unrecorded = new Map<string, FileLocation>();

  add(location: FileLocation): FileLocation {
    this.unrecorded.set(location.uri, location);
    return location;
  }

  /** From now on the records alone decide whether these are needed. */
  settle(locations: FileLocation[]): void {
    for (const { uri } of locations) this.unrecorded.delete(uri);
  }

  /** Ask just before releasing: a pick may have finished in the meantime. */
  neededWith(inUse: FileLocation[]): FileLocation[] {
    return [...inUse, ...this.unrecorded.values()];
  }
}
