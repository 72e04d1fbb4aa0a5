import type { HeaderCard } from './cards';
import { findNumber } from './cards';
import { explainEmptyPrimary } from './extensions';
import { Fault, untilSize } from './fault';
import type { ByteSource } from './file';
import { isCompressedName } from './file-names';
import type { FrameInfo } from './frame-info';
import { describeFrame } from './frame-info';
import { readHeaderUnit, readText } from './header-unit';
import type { SampleEncoding } from './samples';
import { bytesPerSample } from './samples';
import { holdsData, readAxes, readBitpix, shapeOf } from './shape';

export interface FitsHeader {
  info: FrameInfo;
  cards: HeaderCard[];
  encoding: SampleEncoding;
  dataOffset: number;
}

const OPENING = 'SIMPLE  =';
const GZIP_MAGIC = '\x1f\x8b';

/** The primary header, or a Fault that says why the file cannot be opened. */
export const readHeader = async (
  source: ByteSource,
  fileName: string,
): Promise<FitsHeader> => {
  if (source.size === 0)
    throw untilSize(1, new Fault('not-fits', { key: 'faults.emptyFile' }));
  const opening = await readText(source, 0, OPENING.length);
  // A name counts only where there is no image: a browser may unpack a download and keep its name.
  const isPacked = opening.startsWith(GZIP_MAGIC) || isCompressedName(fileName);
  if (!OPENING.startsWith(opening))
    throw new Fault(isPacked ? 'compressed' : 'not-fits');

  const primary = await readHeaderUnit(source, 0);
  const { cards, dataOffset } = primary;
  const axes = readAxes(cards);
  if (!holdsData(axes))
    throw isPacked
      ? new Fault('compressed')
      : await explainEmptyPrimary(source, primary);

  const bitpix = readBitpix(cards);
  const info = describeFrame(cards, shapeOf(axes), bitpix, fileName);
  // Many programs leave out the last block's padding.
  const wholeAt =
    dataOffset +
    info.width * info.height * info.channels * bytesPerSample(bitpix);
  if (source.size < wholeAt) throw untilSize(wholeAt, new Fault('truncated'));

  const blank = bitpix > 0 ? findNumber(cards, 'BLANK') : null;
  return {
    info,
    cards,
    dataOffset,
    encoding: { bitpix, bzero: info.bzero, bscale: info.bscale, blank },
  };
};
