import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { sizeText } from '@/imaging/basics/wording';
import { settingsOf, showSeconds } from '@/imaging/matching/settings';

import type { PlacedFrame } from './frame-sets';
import { lacksFilter } from './frame-sets';

interface TitledSet extends PlacedFrame {
  type: MasterType;
}

type Fact = (set: TitledSet) => Phrase | null;

const plain = (value: string | null | undefined): Phrase | null =>
  value ? { key: 'checks.sets.plain', values: { value } } : null;

const exposureOf = ({ exposureSec }: FrameInfo): Phrase | null =>
  plain(exposureSec === null ? null : showSeconds(exposureSec));

const dayOf: Fact = ({ info }) => plain(info.dateObs?.slice(0, 10));

/** The folder's own name, unless that only says "flats". */
export const folderLabel = (folder: string | null): string | null => {
  const name = folder?.split('/').pop();
  return name && !/^(flats?|\.*)$/i.test(name) ? name : null;
};

/** What every set of the type is known by. */
const LEADING: Record<MasterType, Fact> = {
  bias: () => null,
  dark: ({ info }) => exposureOf(info),
  flat: ({ info, folder }) =>
    plain(info.filter ?? folderLabel(folder)) ?? exposureOf(info),
};

const furtherFacts = (type: MasterType): Fact[] => [
  ...settingsOf(type, 'exposure', 'filter').map(
    ({ name, read }): Fact =>
      ({ info }) => {
        const value = read(info);
        return value === null
          ? null
          : { key: `checks.sets.${name}`, values: { value } };
      },
  ),
  ({ info }) => plain(sizeText(info)),
  ...(type === 'flat'
    ? ([
        ({ info }) => (lacksFilter(info) ? exposureOf(info) : null),
        dayOf,
        ({ info, folder }) => plain(lacksFilter(info) ? folder : null),
      ] satisfies Fact[])
    : ([
        ({ info: { ccdTempC } }) =>
          plain(ccdTempC === null ? null : `${Math.round(ccdTempC)} °C`),
        dayOf,
      ] satisfies Fact[])),
];

/** For each set, the fewest facts that tell it from the others of its type. */
export const titleSets = (sets: TitledSet[]): Phrase[][] =>
  sets.map((set) => {
    const title: Phrase[] = [];
    let rivals = sets.filter(({ type }) => type === set.type);
    [LEADING[set.type], ...furtherFacts(set.type)].forEach((fact, n) => {
      const own = fact(set);
      const text = JSON.stringify(own);
      const left = rivals.filter((one) => JSON.stringify(fact(one)) === text);
      if (own && (n === 0 || left.length < rivals.length)) title.push(own);
      rivals = left;
    });
    if (rivals.length === 1) return title;
    const value = rivals.indexOf(set) + 1;
    return [...title, { key: 'checks.sets.nth', values: { value } }];
  });
