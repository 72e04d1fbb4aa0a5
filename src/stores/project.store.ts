import { z } from 'zod';

import { MASTER_TYPES } from '@/fits/frame-info';
import type { Finding } from '@/imaging/choice/request';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import { ALIGNMENTS } from '@/imaging/stack/alignment';

import { storedPhrase } from './phrase-schema';
import { createRecordStore } from './record-store';

const stackOptions = {
  alignment: z.enum(ALIGNMENTS),
  combine: z.enum(COMBINE_METHODS),
  kappa: z.number(),
};

const recipe = z.object({
  /** As `recipeKeyOf` gave it. */
  key: z.string(),
  /** Null unless the project held several. */
  target: z.string().nullable(),
  filter: z.string().nullable(),
  /** The names of those that took part. */
  masters: z.array(z.string()),
  ...stackOptions,
});

const stackResult = z.object({
  fileRefId: z.string(),
  stacked: z.int(),
  /** Of all the stacked lights together. */
  exposureSec: z.number().nullable().default(null),
  skipped: z.array(
    z.object({ fileRefId: z.string(), name: z.string(), reason: storedPhrase }),
  ),
  /** What made it. Results before format 3 do not say. */
  recipe: recipe.optional(),
});

const projectLight = z.object({
  fileRefId: z.string(),
  included: z.boolean(),
  /**
   * The user's choice for this light: `kept` overrides a bad verdict, and
   * `dropped` outlasts a change of filter. Format 1 had no verdicts, so its ticks stand.
   */
  choice: z.enum(['kept', 'dropped']).nullable().default('kept'),
  /** Of another target or filter than the one chosen, and so folded away. */
  aside: z.literal(true).optional(),
});

export type ProjectLight = z.infer<typeof projectLight>;

const finding = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('level'),
    tooBright: z.boolean(),
    strength: z.number().nullable(),
  }),
  z.object({
    kind: z.literal('flat'),
    roughness: z.number(),
    doubt: z.number(),
    rawBow: z.number(),
    bow: z.number(),
    strayDust: z.number(),
  }),
  z.object({ kind: z.literal('silent') }),
  z.object({ kind: z.literal('unusable'), reason: storedPhrase }),
]) satisfies z.ZodType<Finding>;

const projectRecord = z.object({
  id: z.string(),
  name: z.string(),
  lights: z.array(projectLight),
  /** The user's own choices: a master's id, or null for None. Other slots fill themselves. */
  chosenMasters: z.partialRecord(z.enum(MASTER_TYPES), z.string().nullable()),
  /** The name of the master that each slot lost, until the slot is chosen for. */
  removedMasters: z.partialRecord(z.enum(MASTER_TYPES), z.string()).default({}),
  /** What its lights' pixels have said of masters, by the fingerprints of both. They can be found again, so a damaged one costs no project. */
  findings: z
    .record(z.string(), z.record(z.string(), finding))
    .catch({})
    .optional(),
  /** A dark that does not fit a light is scaled, or backed by cosmetic correction. */
  fitDark: z.boolean().default(true),
  ...stackOptions,
  status: z.enum(['draft', 'running', 'done', 'failed']),
  /** Why the last run failed, until the project is changed or run again. */
  error: storedPhrase.nullable(),
  /** Of the last run that finished. */
  result: stackResult.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ProjectRecord = z.infer<typeof projectRecord>;

export const projectRecords = createRecordStore('project', projectRecord);

export const useProjectRecord = (id: string): ProjectRecord | undefined =>
  projectRecords.use(({ byId }) => byId[id]);

export const fileIdsOfProject = ({ lights, result }: ProjectRecord): string[] =>
  [...lights, ...(result ? [result] : [])].map(({ fileRefId }) => fileRefId);

export const useProjectOfResult = (fileId: string): ProjectRecord | undefined =>
  projectRecords.use(({ byId }) =>
    Object.values(byId).find(({ result }) => result?.fileRefId === fileId),
  );
