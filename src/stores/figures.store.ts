import { z } from 'zod';

import type { LightFigures } from '@/imaging/stars/figures';

import type { FileRecord } from './files.store';
import { patternByHand, rereadAsUtf8 } from './files.store';
import { createRecordStore } from './record-store';

const maybeNumber = z.number().nullable();
const maybeText = z.string().nullable();

const lightFigures = z.object({
  count: z.number(),
  hfr: maybeNumber,
  elongation: maybeNumber,
  jump: maybeNumber.default(null),
  zones: z
    .array(z.array(maybeNumber).length(3))
    .length(3)
    .nullable()
    .default(null),
  sky: maybeNumber,
  noise: maybeNumber,
  fingerprint: maybeText,
  pattern: z.string(),
  target: maybeText,
}) satisfies z.ZodType<LightFigures>;

// Apart from the file records, so that measuring a light redraws no list of files.
const figuresRecord = z.object({
  /** The file record's. */
  id: z.string(),
  /** The file record's two fields of these names, when it was measured. */
  fingerprint: maybeText,
  patternByHand,
  figures: lightFigures,
});

/** In a browser too, which reads long rows faster: figures that another tab writes over are only measured again. */
const FIGURES_PER_ROW = 64;

export const figuresRecords = createRecordStore(
  'figures',
  figuresRecord,
  FIGURES_PER_ROW,
  ({ figures }) => ({
    figures: { ...figures, target: rereadAsUtf8(figures.target) },
  }),
);

/** Undefined until this frame has been measured by the present rules with the pattern that it has now, and while its file is cut short. */
export const figuresOf = (file: FileRecord): LightFigures | undefined => {
  const kept = figuresRecords.find(file.id);
  return kept?.fingerprint === file.fingerprint &&
    kept.patternByHand === file.patternByHand &&
    kept.figures.jump !== null &&
    file.accessState !== 'short'
    ? kept.figures
    : undefined;
};
