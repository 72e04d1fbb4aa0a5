import type { ByteSource } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { bytesPerSample } from '@/fits/samples';
import { storedOppositeWays } from '@/imaging/calibration/masters';
import type { SurveyedFrame } from '@/imaging/calibration/units';
import { scaleBetween } from '@/imaging/calibration/units';

const BYTE_TO_WORD = 65535 / 255;

/** The pixels of `source` with each plane's rows reversed. A read stays within one plane. */
const turnedOver = (
  source: ByteSource,
  { info, dataOffset }: Frame,
): ByteSource => ({
  size: source.size,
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

const scaleToReference = (
  light: SurveyedFrame,
  reference: SurveyedFrame,
): number => {
  const scale = scaleBetween(light, reference);
  const inBytes = light.frame.info.bitpix === 8;
  if (scale !== 1 || inBytes === (reference.frame.info.bitpix === 8))
    return scale;
  // A camera's 8-bit mode keeps the top byte; a mere change of format keeps the values.
  const [byte, wide] = inBytes ? [light, reference] : [reference, light];
  if (!(wide.level > byte.level * Math.sqrt(BYTE_TO_WORD))) return 1;
  return inBytes ? BYTE_TO_WORD : 1 / BYTE_TO_WORD;
};

/** A light that reads as the reference does: the same way up, in its units, with its mosaic. */
export const conformLight = (
  light: SurveyedFrame,
  reference: SurveyedFrame,
): Frame => {
  const { frame } = light;
  const { file, info, encoding } = frame;
  const { bayerPattern, colourFormat, rowOrder } = reference.frame.info;
  const scale = scaleToReference(light, reference);
  const units = {
    bzero: scale * encoding.bzero,
    bscale: scale * encoding.bscale,
  };
  return {
    ...frame,
    info: { ...info, ...units, bayerPattern, colourFormat, rowOrder },
    encoding: { ...encoding, ...units },
    file: storedOppositeWays(info, reference.frame.info)
      ? {
          name: file.name,
          open: async () => turnedOver(await file.open(), frame),
        }
      : file,
  };
};
