import type { ByteSink, ByteSource } from '@/fits/file';

/** Enough to find a file or a folder again after a relaunch. Never its contents. */
export interface Reference {
  displayName: string;
  uri: string;
  bookmark: string | null;
}

export interface FileLocation extends Reference {
  sizeBytes: number;
}

export interface FoundFile extends FileLocation {
  /** The path from the picked folder, that one included: "night/flats". */
  folder: string;
  /** As the listing has it. */
  path: string;
}

export interface PickedFolder extends Reference {
  /** A browser without handles gives only the files that were there at the pick. */
  isSnapshot?: boolean;
}

/** The FITS files in a folder and its subfolders. None of them is opened. */
export interface FolderListing {
  /** As it should be stored now: iOS follows a folder that is moved. */
  folder: Reference;
  /** From inside the folder, in no set order: "flats/1.fits". */
  paths: string[];
  /** References to those of these paths that are still there, or to all, in name order. */
  locate(paths?: string[]): Promise<FoundFile[]>;
}

/** The app's own two folders: the system may clear `temporary`, never `kept`. */
export type OwnFolder = 'temporary' | 'kept';

/** A file that the app is writing in one of its own folders. */
export interface Output extends ByteSink {
  /** Only a finished output has a location. */
  finish(): Promise<FileLocation>;
  discard(): Promise<void>;
}

export interface SavedFile {
  displayName: string;
  /** Null where no lasting access to the saved file could be had. */
  location: FileLocation | null;
  /** Where it went, if that is known though there is no location. */
  uri?: string;
}

/** A folder that the user has chosen for several of the app's own files. */
export interface SaveFolder {
  /** Under `name`, numbered if that is taken: no file is replaced, and only a whole one gets the name. */
  add(output: FileLocation, name: string): Promise<SavedFile>;
  close(): Promise<void>;
}

interface PickOptions {
  multiple: boolean;
  /** Heard where access to some of the picked files will end when the app closes. */
  onFleeting?: (canPickTheirFolder: boolean) => void;
}

/** The device's files. Failures are Faults; a dismissed dialog is not a failure. */
export interface FileAccess {
  pickFiles(options: PickOptions): Promise<FileLocation[]>;
  /** Null if dismissed. */
  pickFolder(): Promise<PickedFolder | null>;
  listFolder(folder: Reference): Promise<FolderListing>;
  /** The picked folder that gives access to a file, where the file's reference tells. */
  folderBehind(location: FileLocation): Reference | null;
  /** The files that another app handed over with a link; none for any other link. */
  receive(link: string, isLaunch: boolean): Promise<FileLocation[]>;
  /** `onRenewed` hears of a reference that has to replace the stored one. */
  open(
    location: FileLocation,
    onRenewed?: (renewed: FileLocation) => void,
  ): Promise<ByteSource>;
  createOutput(name: string, folder: OwnFolder): Promise<Output>;
  /** Which of the app's own folders holds the file; null for a user's file. */
  ownFolderOf(location: FileLocation): OwnFolder | null;
  /** Moves a temporary output to the kept folder. */
  keep(location: FileLocation): Promise<FileLocation>;
  /** Through the system's save dialog; null if dismissed. */
  save(
    location: FileLocation,
    suggestedName: string,
  ): Promise<SavedFile | null>;
  /** Through one folder dialog; null if dismissed. */
  pickSaveFolder(): Promise<SaveFolder | null>;
  share(location: FileLocation): Promise<void>;
  /** As `name`.csv, through the share sheet or as a browser's download. */
  shareCsv(name: string, text: string): Promise<void>;
  /**
   * Gives up grants and own files that `inUse` does not need. Never a user's
   * file. What was picked or written since launch may still be on its way to a
   * record, so it is spared until it has been in `inUse` or is in `dropped`.
   */
  releaseAllBut(inUse: Reference[], dropped?: Reference[]): Promise<void>;
}
