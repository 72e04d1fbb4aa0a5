import { useEffect, useMemo, useState } from 'react';

import type { Job } from '@/imaging/job';
import type { LightFigures } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { judgeLights } from '@/imaging/stars/judge-lights';
import { measureEach } from '@/imaging/stars/measure-light';
import type { ListedLight } from '@/imaging/stars/nights';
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

/** A season is too much to judge at each change, so a night is judged when one of its verdicts is read. */
class LightOfNight implements JudgedLight {
  constructor(
    readonly figures: LightFigures,
    private readonly night: {
      lights: ListedLight[];
      verdicts?: (LightVerdict | null)[];
    },
    private readonly place: number,
  ) {}

  get verdict(): LightVerdict | null {
    this.night.verdicts ??= judgeLights(this.night.lights);
    return this.night.verdicts[this.place] ?? null;
  }
}

/** The stored figures of these files, each judged among the others. It measures nothing. */
export const judgedLightsOf = (files: readonly FileRecord[]): JudgedLights => {
  const measured: ListedLight[] = [];
  files.forEach((file, index) => {
    const figures = figuresOf(file);
    if (figures) measured.push({ index, info: infoOf(file), figures });
  });
  const judged = new Map<string, JudgedLight>();
  for (const lights of splitIntoNights(measured)) {
    const night = { lights };
    lights.forEach(({ index, figures }, place) =>
      judged.set(files[index]!.id, new LightOfNight(figures, night, place)),
    );
  }
  return judged;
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
  { withZones = false } = {},
): LightFigures | null | undefined => {
  const file = useFileRecord(fileId);
  const figures = figuresRecords.use(() => file && figuresOf(file));
  const isMeasurable = useFailureCount(() => !!file && canMeasure(file));
  useEffect(
    () => (fileId ? measureSoon(fileId, withZones) : undefined),
    [fileId, withZones],
  );
  return figures ?? (isMeasurable ? undefined : null);
};

const SHORTEST_WAIT_MS = 400;
/** Keeps the redrawing of a whole season to a small share of the time. */
const WAIT_MS_A_FILE = 0.3;

/** Measures a list in the background, and follows its figures twice a second or less. Keep `files` stable. */
export const useJudgedLights = (files: readonly FileRecord[]): JudgedLights => {
  const [atFirst, figuresAtFirst] = useMemo(
    () => [judgedLightsOf(files), figuresRecords.use.getState()],
    [files],
  );
  const [since, setSince] = useState<{
    of: JudgedLights;
    judged: JudgedLights;
  }>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const redraw = (): void => {
      timer = undefined;
      setSince({ of: atFirst, judged: judgedLightsOf(files) });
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
  }, [files, atFirst, figuresAtFirst]);
  return since?.of === atFirst ? since.judged : atFirst;
};
