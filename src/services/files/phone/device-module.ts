import { requireOptionalNativeModule } from 'expo';

// The two sides of modules/fieldstack-device.

/** Reads off the JavaScript thread. */
export interface ReadingModule {
  /** The size of a pipe is -1. */
  openFile(uri: string): Promise<{ descriptor: number; size: number }>;
  readFile(
    descriptor: number,
    offset: number,
    length: number,
  ): Promise<Uint8Array>;
  closeFile(descriptor: number): Promise<void>;
}

export interface IosModule extends ReadingModule {
  startAccess(
    bookmark: string,
    child: string,
  ): Promise<{ token: string; uri: string; renewedBookmark?: string }>;
  stopAccess(token: string): Promise<void>;
  /** The size of each file at any depth, by its path. Hidden entries are left out. */
  listFolder(uri: string): Promise<Record<string, number>>;
  /** These three tell the folder's file provider. None replaces a file. */
  copyFile(from: string, to: string): Promise<void>;
  moveFile(from: string, to: string): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  takeIncoming(): Promise<{ uri: string; bookmark?: string }[]>;
  excludeFromBackup(uri: string): Promise<void>;
  freeMemory(): Promise<number>;
}

export type ContentRow = Record<
  'id' | 'name' | 'size' | 'mimeType',
  string | null
>;

export interface AndroidModule extends ReadingModule {
  query(uri: string): Promise<ContentRow[]>;
  truncateFile(uri: string, size: number): Promise<void>;
  /** Gives the document's id. A provider numbers a name that is taken, or refuses it. */
  createFile(folder: string, mimeType: string, name: string): Promise<string>;
  /** From one of the app's own files into a document. */
  copyFile(from: string, to: string): Promise<void>;
  /** Gives the document's id, which may be a new one. */
  renameFile(uri: string, name: string): Promise<string>;
  deleteFile(uri: string): Promise<void>;
  listGrants(): Promise<string[]>;
  takeGrant(uri: string): Promise<void>;
  shareContent(uri: string, mimeType: string): Promise<void>;
  isFromRecents(): Promise<boolean>;
  freeMemory(): Promise<number>;
}

/** Null in a build that lacks the module. */
export const deviceModule = <
  Side extends IosModule | AndroidModule,
>(): Side | null => requireOptionalNativeModule<Side>('FieldStackDevice');
