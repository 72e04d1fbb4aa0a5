import { toFault } from './fault';
import type { ByteSource, FrameFile } from './file';
import { withPatternByHand } from './frame-info';
import type { FitsHeader } from './header';
import { readHeader } from './header';
import { bytesPerSample, decodeSamples } from './samples';

/** A frame whose header is known. It holds no open file. */
export interface Frame extends FitsHeader {
  file: FrameFile;
}

export interface OpenFrame extends Frame {
  source: ByteSource;
}

/** Whole rows of one colour plane, counted in stored order. */
export interface RowRange {
  plane: number;
  first: number;
  count: number;
}

const naming = async <T>(
  file: FrameFile,
  work: () => Promise<T>,
): Promise<T> => {
  try {
    return await work();
  } catch (error) {
    const fault = toFault(error);
    if (file.name) fault.fileName ??= file.name;
    throw fault;
  }
};

/** Opens a file and reads its header, unless that is known. The caller closes `source`. */
export const openFrame = (target: FrameFile | Frame): Promise<OpenFrame> => {
  const file = 'file' in target ? target.file : target;
  return naming(file, async () => {
    const source = await file.open();
    if ('file' in target) return { ...target, source };
    try {
      const header = await readHeader(source, file.name);
      return {
        ...header,
        info: withPatternByHand(header.info, file.patternByHand),
        file,
        source,
      };
    } catch (error) {
      await source.close();
      throw error;
    }
  });
};

export const withFrame = async <T>(
  target: FrameFile | Frame,
  work: (frame: OpenFrame) => Promise<T>,
): Promise<T> => {
  const frame = await openFrame(target);
  try {
    return await work(frame);
  } finally {
    await frame.source.close();
  }
};

export const inspectFrame = (file: FrameFile): Promise<Frame> =>
  withFrame(file, async ({ source, ...frame }) => frame);

const rowBytes = ({ info }: Frame): number =>
  info.width * bytesPerSample(info.bitpix);

const offsetOf = (frame: Frame, { plane, first }: RowRange): number =>
  frame.dataOffset + (plane * frame.info.height + first) * rowBytes(frame);

/** Rows as the file stores them. */
export const readStoredRows = (
  frame: OpenFrame,
  rows: RowRange,
): Promise<Uint8Array> =>
  naming(frame.file, () =>
    frame.source.read(offsetOf(frame, rows), rows.count * rowBytes(frame)),
  );

/** As `readStoredRows`, into the start of `target`. */
export const readStoredRowsInto = async (
  frame: OpenFrame,
  rows: RowRange,
  target: Uint8Array,
): Promise<void> => {
  const { file, source } = frame;
  if (!source.readInto) return target.set(await readStoredRows(frame, rows));
  await naming(file, () =>
    source.readInto!(
      offsetOf(frame, rows),
      target.subarray(0, rows.count * rowBytes(frame)),
    ),
  );
};

/** Rows in physical values, with NaN for missing pixels. */
export const readRows = async (
  frame: OpenFrame,
  rows: RowRange,
  out: Float32Array = new Float32Array(rows.count * frame.info.width),
): Promise<Float32Array> =>
  decodeSamples(await readStoredRows(frame, rows), frame.encoding, out);
