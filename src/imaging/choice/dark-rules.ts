import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';

import { DARK_CHOICE } from './limits';
import type { Candidate, Finding } from './request';
import type { Judgement, Rules, Weighed } from './weighing';
import { SILENT, UNREAD, vetoed } from './weighing';

const TOO_BRIGHT: Phrase = { key: 'choice.tooBright' };

/** A bias has no pattern to know it by. It can only be too bright for the light. */
export const biasRules = <M>(look: Rules<M>['look']): Rules<M> => ({
  look,
  judge: (_, finding, { fit }) => {
    if (finding?.kind !== 'level') return finding ? SILENT : UNREAD;
    if (finding.tooBright) return vetoed(TOO_BRIGHT);
    return fit === 'full' ? { ...SILENT, pixels: 'agree' } : SILENT;
  },
  best: ([first]) => first!,
});

export const isBiasFree = ({ info, foundBiasFree }: Candidate): boolean =>
  info.biasRemoved || Boolean(foundBiasFree);

export const strengthIn = (finding: Finding | undefined): number | null =>
  finding?.kind === 'level' ? finding.strength : null;

/** The strength that the headers promise. */
const expectedStrength = (light: FrameInfo, dark: FrameInfo): number => {
  const longer = (light.exposureSec || NaN) / (dark.exposureSec ?? NaN) || 1;
  const warmer = (light.ccdTempC ?? NaN) - (dark.ccdTempC ?? NaN) || 0;
  return longer * 2 ** (warmer / DARK_CHOICE.doublingC);
};

const misfitOf = (strength: number): number => Math.abs(Math.log(strength));

const sayStrength = (strength: number): Phrase => ({
  key: 'choice.dark.strength',
  values: { percent: Math.round(100 * strength) },
});

interface DarkSetting {
  light: FrameInfo;
  hasBias: boolean;
  fitDark: boolean;
}

const judgeDark = (
  dark: Candidate,
  finding: Finding | undefined,
  { light, hasBias, fitDark }: DarkSetting,
): Judgement => {
  const { agrees, mostScaled, leastUnscaled } = DARK_CHOICE;
  if (isBiasFree(dark) && !hasBias && !light.biasRemoved)
    return vetoed({ key: 'choice.dark.needsBias' });
  const measured = strengthIn(finding);
  if (measured === 0) return vetoed({ key: 'choice.dark.foreign' });
  // Unscaled, and with no bias, even the shortest dark takes that off.
  const strength = measured ?? expectedStrength(light, dark.info);
  if (strength > mostScaled && (hasBias || fitDark))
    return vetoed({ key: 'choice.dark.tooWeak' });
  if (finding?.kind !== 'level') return finding ? SILENT : UNREAD;

  if (!fitDark && strength < leastUnscaled)
    return vetoed({ key: 'choice.dark.tooStrong' });
  // Only a bias lets a dark's level be scaled with the rest of it.
  if (finding.tooBright && !(fitDark && hasBias && measured !== null))
    return vetoed(TOO_BRIGHT);
  if (measured === null) return SILENT;
  return Math.abs(measured - 1) <= agrees
    ? { pixels: 'agree', said: { key: 'choice.dark.agrees' }, veto: null }
    : { pixels: 'disagree', said: sayStrength(measured), veto: null };
};

/** The dark whose hot pixels show in the light nearest to their own strength. */
export const darkRules = <M extends Candidate>(
  look: Rules<M>['look'],
  setting: DarkSetting,
): Rules<M> => {
  const promised = ({ info }: M): number =>
    misfitOf(expectedStrength(setting.light, info));
  const misfit = ({ master, finding, pixels }: Weighed<M>): number => {
    const strength = strengthIn(finding);
    if (pixels === 'agree') return -1;
    return strength === null ? promised(master) : misfitOf(strength);
  };
  return {
    look,
    judge: (master, finding) => judgeDark(master, finding, setting),
    order: (a, b) => {
      const [one, other] = [a, b].map(({ master, match }) =>
        match.fit === 'full' ? -1 : promised(master),
      );
      return one! - other! || 0;
    },
    best: (weighed) =>
      weighed.reduce((best, own) => (misfit(own) < misfit(best) ? own : best)),
    lostBy: ({ pixels, said }) => (pixels === 'disagree' ? said : null),
  };
};
