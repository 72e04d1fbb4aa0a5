import type { CombineMethod } from '@/imaging/combine-method';
import { COMBINE_METHODS, KAPPA } from '@/imaging/combine-method';

import { UsageError } from './command';

export const readChoice = <T extends string>(
  flag: string,
  value: string | undefined,
  choices: readonly T[],
): T => {
  const choice = choices.find((known) => known === value);
  if (!choice) throw new UsageError(`--${flag} takes ${choices.join(', ')}`);
  return choice;
};

export const readCombineFlags = (
  flags: { combine?: string; kappa?: string },
  usual: CombineMethod,
): { method: CombineMethod; kappa: number } => {
  const kappa = Number(flags.kappa ?? KAPPA.initial);
  if (!(kappa >= KAPPA.min && kappa <= KAPPA.max)) {
    throw new UsageError(`--kappa takes ${KAPPA.min} to ${KAPPA.max}`);
  }
  const method = readChoice('combine', flags.combine ?? usual, COMBINE_METHODS);
  return { method, kappa };
};
