import { z } from 'zod';

import { COMBINE_METHODS } from '@/imaging/combine-method';

import { storedPhrase } from './phrase-schema';
import { createRecordStore } from './record-store';

const slot = z.object({
  masterId: z.string().nullable(),
  /** The user's own choice, None included, is never overridden. */
  chosenByUser: z.boolean(),
});

const projectRecord = z.object({
  id: z.string(),
  name: z.string(),
  lights: z.array(z.object({ fileRefId: z.string(), included: z.boolean() })),
  slots: z.object({ bias: slot, dark: slot, flat: slot }),
  alignment: z.enum(['none', 'translation']),
  combine: z.enum(COMBINE_METHODS),
  kappa: z.number(),
  status: z.enum(['draft', 'running', 'done', 'failed']),
  error: storedPhrase.nullable(),
  resultFileRefId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ProjectRecord = z.infer<typeof projectRecord>;

export const projectRecords = createRecordStore('project', projectRecord);

export const fileIdsOfProject = ({
  lights,
  resultFileRefId,
}: ProjectRecord): string[] => [
  ...lights.map(({ fileRefId }) => fileRefId),
  ...(resultFileRefId ? [resultFileRefId] : []),
];
