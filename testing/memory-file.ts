import { Fault } from '@/fits/fault';
import type { ByteSink, ByteSource, FrameFile } from '@/fits/file';

/** A file held in memory, which can also be moved, denied or slow. */
export class MemoryFile implements FrameFile, ByteSink {
  access: 'ok' | 'moved' | 'denied' = 'ok';
  readDelayMs = 0;
  openCount = 0;
  private size: number;

  constructor(
    readonly name: string,
    private buffer: Uint8Array = new Uint8Array(0),
  ) {
    this.size = buffer.length;
  }

  get bytes(): Uint8Array {
    return this.buffer.subarray(0, this.size);
  }

  async open(): Promise<ByteSource> {
    this.checkAccess();
    this.openCount++;
    return {
      size: this.size,
      read: (offset, length) => this.read(offset, length),
      close: async () => {
        this.openCount--;
      },
    };
  }

  async write(offset: number, bytes: Uint8Array): Promise<void> {
    this.size = Math.max(this.size, offset + bytes.length);
    if (this.size > this.buffer.length) {
      const grown = new Uint8Array(Math.max(this.size, 2 * this.buffer.length));
      grown.set(this.buffer);
      this.buffer = grown;
    }
    this.buffer.set(bytes, offset);
  }

  readBack(): Promise<ByteSource> {
    return this.open();
  }

  private async read(offset: number, length: number): Promise<Uint8Array> {
    if (this.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.readDelayMs));
    }
    this.checkAccess();
    if (offset + length > this.size) throw new Fault('truncated');
    return new Uint8Array(this.buffer.subarray(offset, offset + length));
  }

  private checkAccess(): void {
    if (this.access !== 'ok') throw new Fault(this.access);
  }
}
