import { useEffect, useMemo, useReducer, useState } from 'react';

import { useSteps } from '@/actions/use-steps';
import { inBatches } from '@/helpers/batches';
import type { Steps } from '@/imaging/basics/steps';
import { atOnce, eachInSteps, inTurns } from '@/imaging/basics/steps';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import type { LightFigures } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { flawIn, judgeNight } from '@/imaging/stars/judge-lights';
import { measureEach } from '@/imaging/stars/measure-light';
import type { ListedLight, Night } from '@/imaging/stars/nights';
import { splitIntoNights } from '@/imaging/stars/nights';
import type { PackedStars } from '@/imaging/stars/packed-stars';
import { figuresOf, figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf, useFileRecord } from '@/stores/files.store';
import { recallStars } from '@/stores/star-cache';

import {
  canMeasure,
  measureInBackground,
  measureSoon,
  tryToMeasure,
  useFailureCount,
} from './measuring-queue';

export { giveWay, measureFile } from './measuring-queue';

export interface JudgedLight {
  readonly figures: LightFigures;
  /** Null until enough of its night is measured. */
  readonly verdict: LightVerdict | null;
  /** Its night is long and still to be judged, so `verdict` would hold up the screen. */
  readonly isPending: boolean;
  /** Judges its night between the screen's own turns. */
  judge(): Promise<unknown>;
}

/** By file id, those of a list that have been measured. */
export type JudgedLights = ReadonlyMap<string, JudgedLight>;

interface JudgedNight extends Night {
  verdicts?: (LightVerdict | null)[];
  judging?: Promise<unknown>;
}

/** Hermes judges this many lights in some 50 ms. */
const LONG_NIGHT = 250;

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
    this.night.verdicts ??= atOnce(judgeNight(this.night));
    return this.night.verdicts[this.place] ?? null;
  }

  get isPending(): boolean {
    return !this.night.verdicts && this.night.lights.length > LONG_NIGHT;
  }

  judge(): Promise<unknown> {
    const { night } = this;
    return (night.judging ??= inTurns(
      judgeNight(night),
      createJob({ timeSliceMs: 10 }),
    ).then((verdicts) => (night.verdicts ??= verdicts)));
  }
}

/** While a long night is being judged, a light keeps the verdict that it had. */
export const useVerdict = (
  light: JudgedLight | undefined,
): LightVerdict | null => {
  const [judged, setJudged] = useState<JudgedLight>();
  if (light !== judged && !light?.isPending) setJudged(light);
  useEffect(() => {
    let isWanted = light !== judged;
    if (isWanted) void light?.judge().then(() => isWanted && setJudged(light));
    return () => void (isWanted = false);
  }, [light, judged]);
  return judged && judged.figures === light?.figures ? judged.verdict : null;
};

/** Files for which it differs are not compared. */
type KeptApartBy = (file: FileRecord) => string | null;

function* listJudged(
  files: readonly FileRecord[],
  apartBy: KeptApartBy = () => null,
): Steps<JudgedLights> {
  const lists = new Map<string | null, ListedLight[]>();
  yield* eachInSteps(files, (file, index) => {
    const figures = figuresOf(file);
    if (!figures) return;
    const key = apartBy(file);
    if (!lists.has(key)) lists.set(key, []);
    lists.get(key)!.push({ index, info: infoOf(file), figures });
  });
  const judged = new Map<string, JudgedLight>();
  for (const list of lists.values()) {
    for (const each of yield* splitIntoNights(list)) {
      const night = nightOf(each);
      yield* eachInSteps(each.lights, ({ index, figures }, place) =>
        judged.set(files[index]!.id, new LightOfNight(figures, night, place)),
      );
    }
  }
  return judged;
}

/** The stored figures of these files, each judged among the others. It measures nothing. */
export const judgedLightsOf = (
  files: readonly FileRecord[],
  apartBy?: KeptApartBy,
): JudgedLights => atOnce(listJudged(files, apartBy));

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
    for (const { id } of batch) {
      const light = judged.get(id);
      if (light?.isPending) await light.judge();
      if (flawIn(light?.verdict ?? null)) doubtful.add(id);
    }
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

/** By file id. The stars that are still kept of these lights. */
export const starsOf = async (
  files: readonly FileRecord[],
  job: Job,
): Promise<Map<string, PackedStars>> => {
  const found = new Map<string, PackedStars>();
  for (const file of files) {
    const figures = figuresOf(file);
    const stars = figures && (await recallStars(file.id, figures));
    if (stars) found.set(file.id, stars);
    await job.checkpoint();
  }
  return found;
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

const NONE_JUDGED: JudgedLights = new Map();

const SHORTEST_WAIT_MS = 400;
/** Keeps the redrawing of a whole season to a small share of the time. */
const WAIT_MS_A_FILE = 0.3;

/** Measures a list in the background, and follows its figures twice a second or less. Keep both arguments stable. */
export const useJudgedLights = (
  files: readonly FileRecord[],
  apartBy?: KeptApartBy,
): JudgedLights => {
  const [redraws, redraw] = useReducer((count: number) => count + 1, 0);
  const [listing, figuresThen] = useMemo(
    () => [() => listJudged(files, apartBy), figuresRecords.use.getState()],
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the count stands for the figures
    [files, apartBy, redraws],
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waitMs = Math.max(SHORTEST_WAIT_MS, WAIT_MS_A_FILE * files.length);
    const redrawSoon = (): void => void (timer ??= setTimeout(redraw, waitMs));
    const stop = figuresRecords.watch(redrawSoon);
    // A light may have been measured between the drawing and this.
    if (figuresRecords.use.getState() !== figuresThen) redrawSoon();
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [files, figuresThen]);
  useEffect(() => measureInBackground(files.map(({ id }) => id)), [files]);
  return useSteps(listing, files.length) ?? NONE_JUDGED;
};
