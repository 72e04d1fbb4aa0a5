import { freeFileName } from './free-name';
import { fitsFileName } from './names';

/** Ends the name of a file that is still being written. No program takes it for a FITS file. */
const UNFINISHED = '.fieldstack-part';
/** Chromium writes each file by way of a twin, NAME.crswap. */
const LEFT_OVER = /\.fieldstack-part(\.crswap)?$/;

/** What a platform can do in a folder that the user has chosen. */
export interface WritableFolder<Source, Entry extends { name: string }> {
  list(): Promise<Entry[]>;
  create(name: string): Promise<Entry>;
  fill(entry: Entry, source: Source): Promise<void>;
  /** Null in a folder that does not allow it. */
  rename(entry: Entry, name: string): Promise<Entry | null>;
  remove(entry: Entry): Promise<void>;
}

/**
 * Gives a function that saves a file to the folder under a free name. The file
 * gets that name only once it is whole, in case the app is killed.
 */
export const wholeFileSaver = <Source, Entry extends { name: string }>(
  folder: WritableFolder<Source, Entry>,
): ((source: Source, wanted: string) => Promise<Entry>) => {
  let isSwept = false;
  let canRename = true;

  // What cannot be removed now goes with the next save to this folder.
  const discard = (entry: Entry): Promise<void> =>
    folder.remove(entry).catch(() => {});

  const sweep = async (): Promise<void> => {
    for (const entry of await folder.list())
      if (LEFT_OVER.test(entry.name)) await discard(entry);
    isSwept = true;
  };

  const freeName = async (wanted: string): Promise<string> =>
    freeFileName(
      wanted,
      (await folder.list()).map(({ name }) => name),
    );

  const write = async (source: Source, name: string): Promise<Entry> => {
    const entry = await folder.create(name);
    await folder.fill(entry, source).catch(async (error: unknown) => {
      await discard(entry);
      throw error;
    });
    return entry;
  };

  return async (source, wanted) => {
    if (!isSwept) await sweep();
    if (canRename) {
      const part = await write(source, fitsFileName(wanted) + UNFINISHED);
      let whole: Entry | null = null;
      try {
        // Chosen last, since another app may take a name during a long copy.
        whole = await folder.rename(part, await freeName(wanted));
      } finally {
        if (!whole) await discard(part);
      }
      if (whole) return whole;
      canRename = false;
    }
    return write(source, await freeName(wanted));
  };
};
