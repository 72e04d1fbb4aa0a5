import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { medianInPlace, selectRank } from '@/imaging/basics/statistics';
import type { Steps } from '@/imaging/basics/steps';
import { atOnce } from '@/imaging/basics/steps';
import { tenths } from '@/imaging/basics/wording';
import { sameExposure } from '@/imaging/matching/settings';

import type { Field } from './fields';
import { splitIntoFields } from './fields';
import type { LightFigures } from './figures';
import {
  BRIGHT_TIMES,
  CLOUD,
  FEWEST_COMPARED,
  SOFT_TIMES,
  SOFT_TIMES_BEST,
  TRAILED,
} from './limits';
import type { ListedLight, MeasuredLight, Night } from './nights';
import { splitIntoNights } from './nights';
import { matchPattern } from './pattern-match';
import { transparencies } from './transparency';

export interface LightVerdict {
  kind: 'good' | 'soft' | 'trailed' | 'cloud' | 'brightSky';
  /** Its figures beside the night's. */
  grounds: Phrase;
  /** The verdict and its grounds, for where no chip names it. */
  reason: Phrase;
}

/** The reason to leave a light out, if its verdict is bad. */
export const flawIn = (verdict: LightVerdict | null): Phrase | null =>
  verdict && verdict.kind !== 'good' ? verdict.reason : null;

type Figure = 'hfr' | 'elongation' | 'count' | 'noise';
/** The night's medians, and the best quarter's figures. NaN, which passes every test, where too few lights tell one. */
type Usual = Record<Figure | 'bestHfr' | 'bestJump', number>;

const MOST_COMPARED = 256;

const usualOf = (lights: readonly MeasuredLight[], figure: Figure): number => {
  const values: number[] = [];
  const stride = Math.ceil(lights.length / MOST_COMPARED);
  for (let n = 0; n < lights.length; n += stride) {
    const value = lights[n]!.figures[figure];
    if (value !== null) values.push(value);
  }
  return values.length < FEWEST_COMPARED ? NaN : medianInPlace(values);
};

/** What the best quarter of the lights reach, and no fewer than two. */
const bestOf = (
  lights: readonly MeasuredLight[],
  figure: 'hfr' | 'jump',
): number => {
  const values = lights
    .map(({ figures }) => figures[figure])
    .filter((value) => value !== null);
  return values.length < FEWEST_COMPARED
    ? NaN
    : selectRank(values, Math.max(1, (values.length - 1) >> 2));
};

/** Whether two lights are in the same units. A float file runs 0–1 if its sky is under 1. */
const sameCounts = (a: MeasuredLight, b: MeasuredLight): boolean =>
  a.info.gain === b.info.gain &&
  // A mosaic's fluxes come from its green pixels alone.
  a.info.colourFormat === b.info.colourFormat &&
  a.info.bitpix === b.info.bitpix &&
  (a.info.exposureSec === null) === (b.info.exposureSec === null) &&
  (a.info.bitpix > 0 || a.figures.sky! <= 1 === b.figures.sky! <= 1);

const sameDepth = (a: MeasuredLight, b: MeasuredLight): boolean =>
  sameCounts(a, b) &&
  sameExposure(a.info.exposureSec ?? 0, b.info.exposureSec ?? 0);

const partition = <T>(
  items: readonly T[],
  alike: (a: T, b: T) => boolean,
): T[][] => {
  const parts: T[][] = [];
  for (let n = 0; n < items.length; n++) {
    let place = parts.length - 1;
    while (place >= 0 && !alike(items[n]!, parts[place]![0]!)) place--;
    if (place < 0) parts.push([items[n]!]);
    else parts[place]!.push(items[n]!);
  }
  return parts;
};

const hundredths = (value: number): number => Math.round(100 * value) / 100;

const judge = (
  figures: LightFigures,
  usual: Usual,
  transparency: number | null,
): LightVerdict | null => {
  const { count } = figures;
  const hfr = figures.hfr ?? NaN;
  const elongation = figures.elongation ?? NaN;
  const noise = figures.noise ?? NaN;
  const verdict = (
    kind: LightVerdict['kind'],
    key: Phrase['key'],
    values: Phrase['values'],
  ): LightVerdict => {
    const grounds = { key, values };
    const name = { key: `stacking.verdict.${kind}` } as const;
    const reason: Phrase = {
      key: 'stacking.judged',
      values: { name, grounds },
    };
    return { kind, grounds, reason };
  };
  // Twins that the whole night shows come from the optics.
  if (figures.jump && usual.bestJump === 0)
    return verdict('trailed', 'stacking.doubled', { pixels: figures.jump });
  // Trailed stars are also wide. Cosmic rays, all that thick cloud leaves, are long and not wide.
  if (
    elongation >
      Math.max(TRAILED.elongation, TRAILED.times * usual.elongation) &&
    hfr > usual.hfr
  )
    return verdict('trailed', 'stacking.trailed', {
      elongation: tenths(elongation),
      usual: tenths(usual.elongation),
    });
  if (hfr > SOFT_TIMES * usual.hfr)
    return verdict('soft', 'stacking.soft', {
      hfr: hundredths(hfr),
      usual: hundredths(usual.hfr),
    });
  if (hfr > SOFT_TIMES_BEST * usual.bestHfr)
    return verdict('soft', 'stacking.softerThanBest', {
      hfr: hundredths(hfr),
      best: hundredths(usual.bestHfr),
    });
  if (usual.noise > 0 && noise > BRIGHT_TIMES * usual.noise)
    return verdict('brightSky', 'stacking.brightSky', {
      times: tenths(noise / usual.noise),
    });
  if (count < CLOUD.count * usual.count)
    return verdict('cloud', 'stacking.starsLost', {
      stars: count,
      usual: Math.round(usual.count),
    });
  if (transparency !== null && transparency < CLOUD.flux)
    return verdict('cloud', 'stacking.starsDimmed', {
      percent: Math.round(100 * transparency),
    });
  return Number.isNaN(hfr + usual.hfr)
    ? null
    : verdict('good', 'stacking.good', {
        hfr: hundredths(hfr),
        usual: hundredths(usual.hfr),
        stars: count,
      });
};

const judgeField = (
  { members, strays }: Field,
  peers: readonly MeasuredLight[],
  verdicts: Map<number, LightVerdict | null>,
): void => {
  const transparency = new Map<number, number | null>();
  for (const alike of partition(members, sameCounts))
    transparencies(alike).forEach((share, n) =>
      transparency.set(alike[n]!.index, share),
    );
  const hfr = usualOf(members, 'hfr');
  const elongation = usualOf(members, 'elongation');
  const anchor = members[0]!.figures;
  // Another field may have been shot through another telescope.
  const ofField = peers.filter(({ figures, info }) =>
    matchPattern(anchor, figures, info),
  );
  const bestHfr = Math.min(
    bestOf(members, 'hfr'),
    bestOf(ofField, 'hfr') || Infinity,
  );
  const bestJump = bestOf(members, 'jump');
  // A longer exposure has more noise and more stars.
  for (const alike of partition([...members, ...strays], sameDepth)) {
    const matched = alike.filter(({ index }) => transparency.has(index));
    const usual = {
      hfr,
      bestHfr,
      bestJump,
      elongation,
      count: usualOf(matched, 'count'),
      noise: usualOf(matched, 'noise'),
    };
    alike.forEach(({ index, figures }) => {
      verdicts.set(
        index,
        judge(figures, usual, transparency.get(index) ?? null),
      );
    });
  }
};

/** In the order of the night's lights. */
export function* judgeNight({
  lights,
  peers,
}: Night): Steps<(LightVerdict | null)[]> {
  const verdicts = new Map<number, LightVerdict | null>();
  if (lights.length >= FEWEST_COMPARED)
    for (const field of yield* splitIntoFields(lights))
      judgeField(field, peers, verdicts);
  return lights.map(({ index }) => verdicts.get(index) ?? null);
}

/**
 * Each light against the others of its night, filter and field. Null for one that is
 * not measured, is no light by its header, or has too few others to be compared with.
 */
export const judgeLights = (
  lights: readonly { info: FrameInfo; figures?: LightFigures | null }[],
): (LightVerdict | null)[] => {
  const verdicts = lights.map((): LightVerdict | null => null);
  const listed: ListedLight[] = [];
  lights.forEach(({ info, figures }, index) => {
    if (figures && (info.imageType ?? 'light') === 'light')
      listed.push({ index, info, figures });
  });
  for (const night of atOnce(splitIntoNights(listed)))
    atOnce(judgeNight(night)).forEach((verdict, n) => {
      verdicts[night.lights[n]!.index] = verdict;
    });
  return verdicts;
};
