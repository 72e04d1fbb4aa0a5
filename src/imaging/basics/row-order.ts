import { shiftPattern } from '@/fits/bayer';
import type { ByteSource } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';

export const storedOppositeWays = (a: FrameInfo, b: FrameInfo): boolean =>
  a.rowOrder !== null && b.rowOrder !== null && a.rowOrder !== b.rowOrder;

/** The pixels of `source` with each plane's rows reversed. A read stays within one plane. */
const turnedOver = (
  source: ByteSource,
  { info, dataOffset }: Frame,
): ByteSource => ({
  size: source.size,
  prefersLongReads: source.prefersLongReads,
  close: () => source.close(),
  async read(offset, length) {
    const rowBytes = info.width * bytesPerSample(info.bitpix);
    const row = Math.floor((offset - dataOffset) / rowBytes);
    const lead = offset - dataOffset - row * rowBytes;
    const count = Math.ceil((lead + length) / rowBytes);
    const storedRow = row + info.height - 2 * (row % info.height) - count;
    const stored = await source.read(
      dataOffset + storedRow * rowBytes,
      count * rowBytes,
    );
    const turned = new Uint8Array(stored.length);
    for (let end = stored.length; end > 0; end -= rowBytes)
      turned.set(stored.subarray(end - rowBytes, end), stored.length - end);
    return turned.length === length
      ? turned
      : turned.slice(lead, lead + length);
  },
});

/** `frame`, reading the same way up as `like`. Nothing else turns a frame's rows over. */
export const inRowOrderOf = (frame: Frame, like: FrameInfo): Frame => {
  const { file, info } = frame;
  if (!storedOppositeWays(info, like)) return frame;
  const bayerPattern =
    info.bayerPattern && shiftPattern(info.bayerPattern, 0, info.height - 1);
  return {
    ...frame,
    info: { ...info, bayerPattern, rowOrder: like.rowOrder },
    file: {
      name: file.name,
      patternByHand: file.patternByHand,
      open: async () => turnedOver(await file.open(), frame),
    },
  };
};
