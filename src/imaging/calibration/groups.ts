import type { Phrase } from '@/i18n/phrase';

/** What is said of one group of lights, which share their masters. */
export interface GroupRemarks {
  /** Of its first light. */
  name: string;
  /** The date of its night, which tells more than a name that every night repeats. */
  night?: string | null;
  lights: number;
  remarks: readonly Phrase[];
}

/** Each remark once. One that holds for only some of the groups says for which lights. */
export const mergeRemarks = (groups: readonly GroupRemarks[]): Phrase[] => {
  const count = (some: Iterable<GroupRemarks>): number =>
    [...some].reduce((sum, { lights }) => sum + lights, 0);
  const said = new Map<string, { remark: Phrase; of: Set<GroupRemarks> }>();
  for (const group of groups) {
    for (const remark of group.remarks) {
      const text = JSON.stringify(remark);
      if (!said.has(text)) said.set(text, { remark, of: new Set() });
      said.get(text)!.of.add(group);
    }
  }
  return [...said.values()].map(({ remark, of }): Phrase => {
    if (of.size === groups.length) return remark;
    const { name, night } = [...of][0]!;
    if (night && groups.every((one) => of.has(one) === (one.night === night)))
      return { key: 'calibration.onNight', values: { night, remark } };
    return {
      key: 'calibration.inSomeLights',
      values: { some: count(of), all: count(groups), name, remark },
    };
  });
};
