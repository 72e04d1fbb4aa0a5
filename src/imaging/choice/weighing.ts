import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Match } from '@/imaging/matching/match';
import {
  FITS,
  isClose,
  isEligible,
  matchMaster,
  otherSettingIn,
} from '@/imaging/matching/match';
import { rankForLights } from '@/imaging/matching/rank';

import { CHECKED } from './limits';
import type { Candidate, Finding } from './request';

/** What the light's pixels say of a master. `unread` is before its check, or while its file is lost. */
export type PixelWord = 'agree' | 'disagree' | 'silent' | 'unread';

export interface Judgement {
  pixels: PixelWord;
  /** What they say, in words. */
  said: Phrase | null;
  /** Why Automatic cannot take it. */
  veto: Phrase | null;
}

export interface Weighed<M> extends Judgement {
  master: M;
  match: Match;
  finding: Finding | undefined;
}

export interface PassedOver<M> {
  master: M;
  reason: Phrase;
  /** By its header it came before the one that was taken. */
  wasNearer: boolean;
}

/** One slot, for one group of lights. */
export interface Pick<M> {
  taken: Weighed<M> | null;
  /** All that were judged, that one among them. */
  weighed: Weighed<M>[];
  /** Those that were close, nearest first. */
  passedOver: PassedOver<M>[];
}

/** How the masters of one type are told apart. */
export interface Rules<M> {
  /** Undefined until the check has been made. */
  look(master: M): Finding | undefined;
  judge(master: M, finding: Finding | undefined, match: Match): Judgement;
  /** How many are checked even if the first agrees. */
  atLeast?: number;
  /** Reorders those that the headers leave. */
  order?(a: Candidacy<M>, b: Candidacy<M>): number;
  /** Of those without a veto, which are in order. */
  best(weighed: Weighed<M>[]): Weighed<M>;
  /** Why `other` lost to `taken`, if the pixels decided that. */
  lostBy?(other: Weighed<M>, taken: Weighed<M>): Phrase | null;
}

export interface Candidacy<M> {
  master: M;
  match: Match;
}

export const NO_PICK: Pick<never> = {
  taken: null,
  weighed: [],
  passedOver: [],
};
export const UNREAD: Judgement = { pixels: 'unread', said: null, veto: null };
export const SILENT: Judgement = { ...UNREAD, pixels: 'silent' };

export const vetoed = (veto: Phrase): Judgement => ({
  pixels: 'disagree',
  said: veto,
  veto,
});

/** The masters of a type that are of these lights' camera and, for flats, filter. */
export const closeMasters = <M extends Candidate>(
  type: MasterType,
  masters: readonly M[],
  light: FrameInfo,
): M[] =>
  masters.filter(
    (master) =>
      master.type === type &&
      isClose(
        matchMaster(type, master.info, { kind: 'lights', frames: [light] }),
      ),
  );

const weigh = <M>(
  { master, match }: Candidacy<M>,
  { look, judge }: Rules<M>,
): Weighed<M> => {
  const finding = look(master);
  const judgement =
    finding?.kind === 'unusable'
      ? vetoed(finding.reason)
      : judge(master, finding, match);
  return { master, match, finding, ...judgement };
};

/** The user's own choice is checked too, and taken whatever the pixels say. */
export const pickByHand = <M extends Candidate>(
  master: M,
  light: FrameInfo,
  rules: Rules<M>,
): Pick<M> => {
  const match = matchMaster(master.type, master.info, {
    kind: 'lights',
    frames: [light],
  });
  const taken =
    match.fit === 'other-size'
      ? { master, match, finding: undefined, ...SILENT }
      : weigh({ master, match }, rules);
  return { taken, weighed: [taken], passedOver: [] };
};

const classOf = ({ match }: Candidacy<unknown>): number =>
  FITS.indexOf(match.fit);

/** Checks the nearest first, and no more than it has to. */
const weighInTurn = <M extends Candidate>(
  candidates: Candidacy<M>[],
  rules: Rules<M>,
): Weighed<M>[] => {
  const weighed: Weighed<M>[] = [];
  let asked = 0;
  let waiting = false;
  let agreed = false;
  for (const candidacy of candidates) {
    const { master, match } = candidacy;
    const byHeader = rules.judge(master, undefined, match);
    if (byHeader.veto) {
      weighed.push({ ...candidacy, finding: undefined, ...byHeader });
      continue;
    }
    const enough = asked >= (rules.atLeast ?? 1) && (agreed || waiting);
    if (enough || asked >= CHECKED.most) break;
    const own = weigh(candidacy, rules);
    weighed.push(own);
    if (master.lost) continue;
    asked++;
    waiting ||= own.pixels === 'unread';
    agreed ||= own.pixels === 'agree';
  }
  return weighed;
};

/** Automatic's choice among `close`, for lights like `light`. */
export const pickAutomatically = <M extends Candidate>(
  type: MasterType,
  close: readonly M[],
  light: FrameInfo,
  rules: Rules<M>,
): Pick<M> => {
  const ranked = rankForLights(type, close, [light]).map(
    ({ master, ...match }) => ({ master, match }),
  );
  const eligible = ranked.filter(({ match }) => isEligible(match));
  if (rules.order) eligible.sort(rules.order);
  const weighed = weighInTurn(eligible, rules);
  const left = weighed.filter(({ veto }) => !veto);

  // A lost master holds its slot, so that Start asks for it, unless one that is as good can be read.
  const readable = left.filter(({ master }) => !master.lost);
  const known = left.filter(({ master, finding }) => master.lost && finding);
  const standIn = readable.length > 0 ? rules.best(readable) : null;
  const taken =
    left.find(
      (own) =>
        own.master.lost &&
        (!standIn ||
          (own.pixels !== 'disagree' && classOf(own) < classOf(standIn))),
    ) ??
    (standIn && rules.best([standIn, ...known]));

  const place = taken ? weighed.indexOf(taken) : Infinity;
  const reasonAgainst = (other: Weighed<M>): Phrase | null =>
    other.veto ??
    (other.master.lost
      ? { key: 'choice.lost' }
      : (rules.lostBy?.(other, taken!) ?? null));
  return {
    taken,
    weighed,
    passedOver: [
      ...weighed.flatMap((other, n) => {
        const reason = other !== taken && reasonAgainst(other);
        return reason
          ? { master: other.master, reason, wasNearer: n < place }
          : [];
      }),
      ...ranked.flatMap(({ master, match }) => {
        const reason = otherSettingIn(match);
        return reason ? { master, reason, wasNearer: !taken } : [];
      }),
    ],
  };
};
