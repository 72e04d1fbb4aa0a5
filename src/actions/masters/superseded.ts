import { isUnsaved } from '@/actions/files/outputs';
import { timeOf } from '@/fits/frame-info';
import { formatShape } from '@/helpers/format';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import { settingsOf } from '@/imaging/matching/settings';
import type { ListedMaster } from '@/stores/masters.store';

import { SUPERSEDING } from './limits';

const HOUR_MS = 3_600_000;

export const stillHoldsBias = ({ holdsBias, info }: ListedMaster): boolean =>
  holdsBias || !!info.builtWithoutBias;

/** NaN, which is within no limit, if either is unknown. */
const gap = (a: number | null, b: number | null): number =>
  (a ?? NaN) - (b ?? NaN);

const hoursLater = (a: ListedMaster, b: ListedMaster): number =>
  gap(timeOf(a.info), timeOf(b.info)) / HOUR_MS;

const isBiasFree = ({ info, foundBiasFree }: ListedMaster): boolean =>
  info.biasRemoved || foundBiasFree;

/** Equal for masters that agree in all that is set exactly. */
const kindOf = ({ type, info }: ListedMaster): string =>
  JSON.stringify([
    type,
    formatShape(info),
    ...settingsOf(type, 'exposure').map(({ read, identify }) => {
      const value = read(info);
      return value === null ? null : identify(value);
    }),
  ]);

/** Whether two of a kind serve the very same lights. A flat serves only those of its own night. */
const serveAlike = (a: ListedMaster, b: ListedMaster): boolean => {
  if (a.type === 'flat')
    return Math.abs(hoursLater(a, b)) <= SUPERSEDING.sameFlatsHours;
  const warmer = Math.abs(gap(a.info.ccdTempC, b.info.ccdTempC));
  if (a.type === 'bias') return !(warmer > SUPERSEDING.temperatureC);
  return (
    warmer <= SUPERSEDING.temperatureC &&
    Math.abs(gap(a.info.exposureSec, b.info.exposureSec)) <=
      SUPERSEDING.exposure * b.info.exposureSec! &&
    isBiasFree(a) === isBiasFree(b)
  );
};

/** Clearly better in one way, and clearly worse in none. */
const isBetter = (a: ListedMaster, b: ListedMaster): boolean => {
  if (!a.sourceCount || !b.sourceCount) return false;
  const leads = (one: ListedMaster, other: ListedMaster): boolean =>
    one.sourceCount! >= SUPERSEDING.moreFrames * other.sourceCount! ||
    (one.type === 'flat'
      ? !stillHoldsBias(one) && stillHoldsBias(other)
      : hoursLater(one, other) > SUPERSEDING.laterHours);
  return leads(a, b) && !leads(b, a);
};

const supersededAmong = (masters: ListedMaster[]): [string, ListedMaster][] => {
  // The user may remove the other on this word.
  const lasting = masters.filter(
    ({ file }) => file.accessState === 'ok' && !isUnsaved(file),
  );
  const bettersOf = new Map(
    masters.map((master) => [
      master,
      lasting.filter(
        (other) => serveAlike(other, master) && isBetter(other, master),
      ),
    ]),
  );
  const isCurrent = (master: ListedMaster): boolean =>
    bettersOf.get(master)!.length === 0;
  return [...bettersOf]
    .filter(([master]) => !isCurrent(master))
    .map(([{ id }, betters]) => [id, betters.find(isCurrent) ?? betters[0]!]);
};

/** For each master that is no longer needed, by id, the one to use instead, which is saved and in reach. */
export const findSuperseded = (
  masters: ListedMaster[],
): Map<string, ListedMaster> =>
  new Map([...groupBy(masters, kindOf).values()].flatMap(supersededAmong));
