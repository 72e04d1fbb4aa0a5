import type { Phrase } from '@/i18n/phrase';

import { CHECKED, FLAT_CHECK } from './limits';
import type { Candidate, Finding, FlatFinding } from './request';
import type { Judgement, Rules, Weighed } from './weighing';
import { SILENT, UNREAD, vetoed } from './weighing';

const NO_BIAS: Phrase = { key: 'matching.noBias' };

const isRougher = (one: FlatFinding, other: { roughness: number }): boolean =>
  one.roughness > other.roughness * (1 + one.doubt);

const isMoreBowed = (bow: number, other: number): boolean =>
  Math.abs(bow) > Math.abs(other) + FLAT_CHECK.bow;

/** `isBare` where neither a bias nor a dark comes off the light, whose pedestal then thins out all that a flat would mend. */
const judgeFlat = (
  finding: Finding | undefined,
  isBare: boolean,
): Judgement => {
  if (finding?.kind !== 'flat') return finding ? SILENT : UNREAD;
  const { roughness, doubt, bow, rawBow, strayDust } = finding;
  const rougher = isRougher(finding, { roughness: 1 });
  const moreBowed = isMoreBowed(bow, rawBow);
  if (rougher && moreBowed)
    return vetoed({ key: `choice.flat.${isBare ? 'needsBias' : 'harms'}` });
  if (isBare) return SILENT;
  if (rougher || strayDust > FLAT_CHECK.mostStray)
    return {
      pixels: 'disagree',
      said: { key: 'choice.flat.otherDust' },
      veto: null,
    };
  const helps = roughness * (1 + doubt) < 1 || isMoreBowed(rawBow, bow);
  return helps && !moreBowed
    ? { pixels: 'agree', said: { key: 'choice.flat.agrees' }, veto: null }
    : SILENT;
};

const figuresOf = ({ finding }: Weighed<unknown>): FlatFinding | null =>
  finding?.kind === 'flat' ? finding : null;

/** Those that no other beats. One with no figures is beaten by none. */
const unbeaten = <W extends Weighed<unknown>>(
  flats: W[],
  isWorse: (own: FlatFinding, other: FlatFinding) => boolean,
): W[] => {
  const figures = flats.map(figuresOf);
  return flats.filter((_, n) => {
    const own = figures[n];
    return !own || !figures.some((other) => other && isWorse(own, other));
  });
};

const lacksBias = ({ master }: Weighed<Candidate>): boolean =>
  Boolean(master.info.builtWithoutBias);

const bestFlat = <M extends Candidate>(flats: Weighed<M>[]): Weighed<M> => {
  // One that was built with no bias stands only where it alone has the lights' dust.
  const proper = flats.filter((flat) => !lacksBias(flat));
  const allWrong = proper.every(({ pixels }) => pixels === 'disagree');
  const standing = flats.filter(
    (flat) =>
      !lacksBias(flat) ||
      proper.length === 0 ||
      (allWrong && flat.pixels === 'agree'),
  );
  const smoothest = unbeaten(standing, isRougher);
  // A target that fills the frame bows it too, so the bow does not overrule the night's own flat.
  return smoothest[0]!.match.fit === 'full'
    ? smoothest[0]!
    : unbeaten(smoothest, (own, other) => isMoreBowed(own.bow, other.bow))[0]!;
};

/** The flat that leaves the light smoothest, and the nearest in date of those that do. */
export const flatRules = <M extends Candidate>(
  look: Rules<M>['look'],
  isBare: boolean,
): Rules<M> => ({
  look,
  judge: (_, finding) => judgeFlat(finding, isBare),
  atLeast: CHECKED.flats,
  best: bestFlat,
  lostBy: (other, taken) => {
    if (other.pixels === 'disagree') return other.said;
    if (lacksBias(other) && !lacksBias(taken)) return NO_BIAS;
    const [own, best] = [figuresOf(other), figuresOf(taken)];
    return own &&
      best &&
      (isRougher(own, best) || isMoreBowed(own.bow, best.bow))
      ? { key: 'choice.flat.lessEven' }
      : null;
  },
});
