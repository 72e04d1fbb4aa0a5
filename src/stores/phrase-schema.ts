import { z } from 'zod';

import type { LabelKey, Phrase } from '@/i18n/phrase';

/** A stored phrase makes its label's key part of the record format. */
export const storedPhrase: z.ZodType<Phrase> = z.lazy(() =>
  z.object({
    key: z.custom<LabelKey>((key) => typeof key === 'string'),
    values: z
      .record(z.string(), z.union([z.string(), z.number(), storedPhrase]))
      .optional(),
  }),
);
