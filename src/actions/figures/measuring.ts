import { useEffect, useMemo, useState } from 'react';

import { inBatches } from '@/helpers/batches';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import type { LightFigures } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { flawIn, judgeNight } from '@/imaging/stars/judge-lights';
import { measureEach } from '@/imaging/stars/measure-light';
import type { ListedLight, Night } from '@/imaging/stars/nights';
import { splitIntoNights } from '@/imaging/stars/nights';
import { figuresOf, figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf, useFileRecord } from '@/stores/files.store';

import {
  canMeasure,
  measureInBackground,
  measureSoon,
  tryToMeasure,
  useFailureCount,
} from './measuring-queue';

export { giveWay, measureFile, starsOf } from './measuring-queue';

export interface JudgedLight {
  readonly figures: LightFigures;
  /** Null until enough of its night is measured. */
  readonly verdict: LightVerdict | null;
}

/** By file id, those of a list that have been measured. */
export type JudgedLights = ReadonlyMap<string, JudgedLight>;

interface JudgedNight extends Night {
  verdicts?: (LightVerdict | null)[];
}

/** By the figures of their first lights. A new frame changes one night, and the others keep their verdicts. */
const knownNights = new WeakMap<LightFigures, JudgedNight>();

const areSame = (a: ListedLight[], b: ListedLight[]): boolean =>
  a.length === b.length &&
  a.every(
    ({ figures, info }, n) => figures === b[n]!.figures && info === b[n]!.info,
  );

const nightOf = (night: Night): JudgedNight => {
  const { lights, peers } = night;
  const known = knownNights.get(lights[0]!.figures);
  if (known && areSame(known.lights, lights) && areSame(known.peers, peers))
    return known;
  knownNights.set(lights[0]!.figures, night);
  return night;
};

/** A season is too much to judge at each change, so a night is judged when one of its verdicts is read. */
class LightOfNight implements JudgedLight {
  constructor(
    readonly figures: LightFigures,
    private readonly night: JudgedNight,
    private readonly place: number,
  ) {}

  get verdict(): LightVerdict | null {
    this.night.verdicts ??= judgeNight(this.night);
    return this.night.verdicts[this.place] ?? null;
  }
}

/** Files for which it differs are not compared. */
type KeptApartBy = (file: FileRecord) => string | null;

/** The stored figures of these files, each judged among the others. It measures nothing. */
export const judgedLightsOf = (
  files: readonly FileRecord[],
  apartBy: KeptApartBy = () => null,
): JudgedLights => {
  const measured: ListedLight[] = [];
  files.forEach((file, index) => {
    const figures = figuresOf(file);
    if (figures) measured.push({ index, info: infoOf(file), figures });
  });
  const lists = groupBy(measured, ({ index }) => apartBy(files[index]!));
  const judged = new Map<string, JudgedLight>();
  for (const each of [...lists.values()].flatMap(splitIntoNights)) {
    const night = nightOf(each);
    each.lights.forEach(({ index, figures }, place) =>
      judged.set(files[index]!.id, new LightOfNight(figures, night, place)),
    );
  }
  return judged;
};

const COUNTED_AT_ONCE = 100;

/** The ids of those with a bad verdict, found between the screen's own turns. Null after a cancel. */
export const findDoubtful = async (
  files: readonly FileRecord[],
  judged: JudgedLights,
  signal: AbortSignal,
): Promise<Set<string> | null> => {
  const job = createJob({ timeSliceMs: 10 });
  const doubtful = new Set<string>();
  for (const batch of inBatches(files, COUNTED_AT_ONCE)) {
    for (const { id } of batch)
      if (flawIn(judged.get(id)?.verdict ?? null)) doubtful.add(id);
    await job.checkpoint();
    if (signal.aborted) return null;
  }
  return doubtful;
};

/** Measures those that have no figures yet. A file that cannot be read stays without. */
export const measureAll = async (
  files: readonly FileRecord[],
  job: Job,
): Promise<void> => {
  const waiting = files
    .flatMap(({ id }) => fileRecords.find(id) ?? [])
    .filter((file) => !figuresOf(file));
  await measureEach(waiting, job, (file) => tryToMeasure(file, job));
};

/** Undefined while it is being measured, which comes before any list; null if it cannot be. */
export const useFigures = (
  fileId: string | null | undefined,
): LightFigures | null | undefined => {
  const file = useFileRecord(fileId);
  const figures = figuresRecords.use(() => file && figuresOf(file));
  const isMeasurable = useFailureCount(() => !!file && canMeasure(file));
  useEffect(() => (fileId ? measureSoon(fileId) : undefined), [fileId]);
  return figures ?? (isMeasurable ? undefined : null);
};

const SHORTEST_WAIT_MS = 400;
/** Keeps the redrawing of a whole season to a small share of the time. */
const WAIT_MS_A_FILE = 0.3;

/** Measures a list in the background, and follows its figures twice a second or less. Keep both arguments stable. */
export const useJudgedLights = (
  files: readonly FileRecord[],
  apartBy?: KeptApartBy,
): JudgedLights => {
  const [atFirst, figuresAtFirst] = useMemo(
    () => [judgedLightsOf(files, apartBy), figuresRecords.use.getState()],
    [files, apartBy],
  );
  const [since, setSince] = useState<{
    of: JudgedLights;
    judged: JudgedLights;
  }>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const redraw = (): void => {
      timer = undefined;
      setSince({ of: atFirst, judged: judgedLightsOf(files, apartBy) });
    };
    const waitMs = Math.max(SHORTEST_WAIT_MS, WAIT_MS_A_FILE * files.length);
    const redrawSoon = (): void => void (timer ??= setTimeout(redraw, waitMs));
    const stop = figuresRecords.watch(redrawSoon);
    // A light may have been measured between the drawing and this.
    if (figuresRecords.use.getState() !== figuresAtFirst) redrawSoon();
    const withdraw = measureInBackground(files.map(({ id }) => id));
    return () => {
      withdraw();
      stop();
      clearTimeout(timer);
    };
  }, [files, apartBy, atFirst, figuresAtFirst]);
  return since?.of === atFirst ? since.judged : atFirst;
};
