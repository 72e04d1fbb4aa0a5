import type { Phrase } from '@/i18n/phrase';
import type { CombineMethod } from '@/imaging/combine/method';
import { estimateStackMemory } from '@/imaging/stack/memory';
import { freeMemory } from '@/services/memory.service';
import { devicePool } from '@/services/pool.service';
import { infoOf } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/project.store';
import { askChoice } from '@/stores/question.store';
import { currentSettings } from '@/stores/settings.store';

import { setupOf } from './setup';

const SAFE_SHARE = 0.4;
// The mean keeps trails, so it has to save this much to be worth leading with.
const WORTHWHILE_SAVING = 0.2;

const megabytes = (bytes: number): number => Math.ceil(bytes / 1e6);

/** Warns of a stack that may not fit in memory, and offers the mean. Resolves to the method to use, or to null if the user backs out. */
export const passMemoryGuard = async (
  project: ProjectRecord,
): Promise<CombineMethod | null> => {
  if (!currentSettings().memoryGuard) return project.combine;
  const { usable, masters, groups } = setupOf(project);
  const need = (method: CombineMethod): number =>
    estimateStackMemory({
      lights: usable.map(infoOf),
      masters: masters.length,
      groups: groups.length,
      method,
      threads: devicePool().threads,
    });
  const free = await freeMemory();
  if (need(project.combine) <= SAFE_SHARE * free.bytes) return project.combine;

  const figures: Phrase = {
    key: free.estimated
      ? 'projects.memory.guessed'
      : 'projects.memory.measured',
    values: {
      need: megabytes(need(project.combine)),
      free: megabytes(free.bytes),
    },
  };
  const anyway = {
    value: 'anyway',
    label: { key: 'projects.memory.anyway' },
  } as const;
  const mean = {
    value: 'mean',
    label: { key: 'projects.memory.useMean' },
  } as const;
  const helps = need('mean') < (1 - WORTHWHILE_SAVING) * need(project.combine);
  const answer = await askChoice({
    title: { key: 'projects.memory.title' },
    ...(project.combine === 'mean'
      ? { message: figures, choices: [anyway] }
      : {
          message: {
            key: 'projects.memory.suggestion',
            values: { figures, need: megabytes(need('mean')) },
          },
          choices: helps ? [anyway, { ...mean, fill: 'go' }] : [mean, anyway],
        }),
  });
  return answer === 'anyway' ? project.combine : answer;
};
