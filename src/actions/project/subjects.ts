import { majorityOf } from '@/imaging/basics/majority';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import { identifyFilter } from '@/imaging/matching/settings';
import { targetKey } from '@/imaging/stars/nights';
import type { FileRecord } from '@/stores/files.store';
import { targetOf } from '@/stores/frame-kinds';

// A stack's subject is one target through one filter. A folder may hold several.

const TRAITS = {
  target: { read: targetOf, identify: targetKey },
  filter: {
    read: ({ info }: FileRecord) => info.filter,
    identify: identifyFilter,
  },
};

export type Trait = keyof typeof TRAITS;
export type Subject = Record<Trait, string | null>;

/** The targets or filters that these lights state, each once. */
export const statedBy = (lights: FileRecord[], trait: Trait): string[] => {
  const { read, identify } = TRAITS[trait];
  const stated = new Set(lights.flatMap((light) => read(light) || []));
  return [...groupBy([...stated], identify).values()].map(([first]) => first!);
};

/** Null where they state none, or several. */
export const sharedBy = (lights: FileRecord[], trait: Trait): string | null => {
  const [only, other] = statedBy(lights, trait);
  return only && !other ? only : null;
};

/** A light that states no target or no filter goes with any. */
export const isOf = (light: FileRecord, subject: Partial<Subject>): boolean =>
  (['target', 'filter'] as const).every((trait) => {
    const { read, identify } = TRAITS[trait];
    const [own, wanted] = [read(light), subject[trait]];
    return !own || !wanted || identify(own) === identify(wanted);
  });

/** "M31 in October" names M 31, and not M 3. */
export const namesTarget = (name: string, target: string): boolean =>
  targetKey(name.replace(/(\d)\s+(?=\d)/g, '$1_'))
    .split(targetKey(target))
    .slice(1)
    .some((after) => !/^\d/.test(after));

/** What `wanted` leaves open goes by the ticked lights, then by the project's name, then by most of the lights. */
export const chooseSubject = (
  projectName: string,
  lights: FileRecord[],
  ticked: FileRecord[],
  wanted: Partial<Subject> = {},
): Subject => {
  const commonest = (some: FileRecord[], trait: Trait): string | null => {
    const { read, identify } = TRAITS[trait];
    return majorityOf(some.map(read), (a, b) => identify(a) === identify(b));
  };
  const target =
    wanted.target ??
    commonest(ticked, 'target') ??
    statedBy(lights, 'target').find((one) => namesTarget(projectName, one)) ??
    commonest(lights, 'target');
  const isOfTarget = (light: FileRecord): boolean => isOf(light, { target });
  const filter =
    wanted.filter ??
    commonest(ticked.filter(isOfTarget), 'filter') ??
    commonest(lights.filter(isOfTarget), 'filter');
  return { target, filter };
};
