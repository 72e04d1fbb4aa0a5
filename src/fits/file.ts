import type { BayerPattern } from './bayer';

/** An open, read-only file. Every failure is a Fault. */
export interface ByteSource {
  readonly size: number;
  /** Each read has a high cost of its own, whatever its length. */
  readonly prefersLongReads?: boolean;
  /**
   * Exactly `length` bytes in a fresh array that fills its own buffer, or a
   * `truncated` Fault. Reads may overlap in time.
   */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** As `read`, for a source that can fill the caller's array without a copy. */
  readInto?(offset: number, target: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A file that stays where it is and is opened only while it is read. */
export interface FrameFile {
  readonly name: string;
  /** The Bayer pattern that the user set, which outranks the header's. */
  readonly patternByHand?: BayerPattern | 'mono' | null;
  open(): Promise<ByteSource>;
}

/** A file being written, in any order. `bytes` may be reused once it resolves. */
export interface ByteSink {
  write(offset: number, bytes: Uint8Array): Promise<void>;
  /** What has been written so far, for a second pass. Later writes need not show in it. */
  readBack(): Promise<ByteSource>;
}
