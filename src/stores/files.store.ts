import { z } from 'zod';

import { BAYER_PATTERNS } from '@/fits/bayer';
import type { FrameInfo } from '@/fits/frame-info';
import { FRAME_TYPES, withPatternByHand } from '@/fits/frame-info';
import { BITPIX_VALUES } from '@/fits/shape';

import { createRecordStore, MANY_PER_ROW } from './record-store';

const maybeNumber = z.number().nullable();
const maybeText = z.string().nullable();

const frameInfo = z.object({
  width: z.int(),
  height: z.int(),
  channels: z.literal([1, 3]),
  bitpix: z.literal(BITPIX_VALUES),
  bzero: z.number(),
  bscale: z.number(),
  exposureSec: maybeNumber,
  gain: maybeNumber,
  offset: maybeNumber,
  binning: maybeNumber,
  readoutMode: maybeText.default(null),
  ccdTempC: maybeNumber,
  filter: maybeText,
  target: maybeText.default(null),
  camera: maybeText,
  dateObs: maybeText,
  bayerPattern: z.enum(BAYER_PATTERNS).nullable(),
  xTrans: z.boolean().default(false),
  colourFormat: z.enum(['mono', 'rgb', 'bayer']),
  imageType: z.enum(FRAME_TYPES).nullable(),
  rowOrder: z.enum(['top-down', 'bottom-up']).nullable(),
  combinedCount: maybeNumber,
  biasRemoved: z.boolean(),
  selfCalibrated: z.literal(true).optional(),
  builtWithoutBias: z.literal(true).optional(),
  flatLevel: z.number().optional(),
}) satisfies z.ZodType<FrameInfo>;

export const patternByHand = z.enum([...BAYER_PATTERNS, 'mono']).nullable();

/** What the user or the pixels made of a frame's type. Absent where header, name or folder decides. */
export const retyped = z
  .object({ type: z.enum(FRAME_TYPES).nullable(), byHand: z.boolean() })
  .optional();

const fileRecord = z.object({
  id: z.string(),
  displayName: z.string(),
  uri: z.string(),
  bookmark: maybeText,
  sizeBytes: z.number(),
  /** Null for a file that is not listed in the Library. */
  lastOpenedAt: z.iso.datetime().nullable(),
  /** A `stale` file needs a relink. A `short` one is in its place, but ends before its pixels do. */
  accessState: z.enum(['ok', 'stale', 'short']),
  /** As the header has it. Cards would fill Android's storage, so they are read when shown. */
  info: frameInfo,
  patternByHand,
  retyped,
  rejected: z.boolean().default(false),
  /** Its path from the folder that was picked, that one included. Null for a file picked by itself. */
  folder: maybeText.default(null),
  /** The Library's folder that its row stands in. Records before format 3 lack it until a launch has placed their rows. */
  folderId: maybeText.optional(),
  /** Tells this frame from any other, wherever it lies. Null until a format-1 record's file is read again. */
  fingerprint: maybeText.default(null),
  /** Why it is stale: its place now holds something else. */
  replaced: z.boolean().default(false),
  /** Where an output was saved, if the app has no access there and so keeps its own file. */
  exportedTo: maybeText.default(null),
  /** That saved file has been saved over, which leaves the app's as the only one. */
  exportReplaced: z.boolean().default(false),
});

export type FileRecord = z.infer<typeof fileRecord>;

/** Before format 3, headers were read as one character a byte. This gives what is read now. */
export const rereadAsUtf8 = (text: string | null): string | null =>
  text && /[\x80-\xff]/.test(text)
    ? new TextDecoder().decode(
        Uint8Array.from(text, (byte) => byte.charCodeAt(0)),
      )
    : text;

export const fileRecords = createRecordStore(
  'file',
  fileRecord,
  MANY_PER_ROW,
  ({ info }) => ({
    info: {
      ...info,
      filter: rereadAsUtf8(info.filter),
      camera: rereadAsUtf8(info.camera),
      readoutMode: rereadAsUtf8(info.readoutMode),
    },
  }),
);

export const useFileRecord = (
  id: string | null | undefined,
): FileRecord | undefined =>
  fileRecords.use(({ byId }) => (id ? byId[id] : undefined));

export const recordsAt = fileRecords.index(({ uri }) => uri);

/** The header's summary, with a pattern set by hand applied. */
export const infoOf = ({ info, patternByHand }: FileRecord): FrameInfo =>
  withPatternByHand(info, patternByHand);
