import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Fit } from '@/imaging/matching/match';
import { matchMaster } from '@/imaging/matching/match';

import type { CalibratedGroup } from './choose-masters';
import type { Candidate } from './request';
import type { PixelWord } from './weighing';

/**
 * Best first. A master `matches` where headers and pixels both agree, and is `proved` where
 * the pixels make up for a missing card. It is `unproved` where they cannot tell.
 */
export const STANDINGS = [
  'matches',
  'proved',
  'unproved',
  'unknown',
  'differs',
  'checking',
  'other-size',
] as const;
export type Standing = (typeof STANDINGS)[number];

const standingBy = (
  fit: Fit,
  pixels: PixelWord,
  isChecked: boolean,
): Standing => {
  if (fit === 'other-size') return fit;
  if (pixels === 'unread' && !isChecked) return 'checking';
  if (fit === 'differs' || pixels === 'disagree') return 'differs';
  if (pixels === 'agree') return fit === 'full' ? 'matches' : 'proved';
  return fit === 'full' ? 'unproved' : 'unknown';
};

/** How well a group's master suits every one of its lights, and why; null if it has none. */
export const standingOf = (
  {
    picks,
    lights,
    flatHoldsBias,
    isChecked,
  }: CalibratedGroup<{ info: FrameInfo }, Candidate>,
  type: MasterType,
): { standing: Standing; reasons: Phrase[] } | null => {
  const { taken } = picks[type];
  if (!taken) return null;
  const { fit, reasons } = matchMaster(type, taken.master.info, {
    kind: 'lights',
    frames: lights.map(({ info }) => info),
  });
  const said: (Phrase | null | false)[] = [
    ...(fit === 'full' ? [] : reasons),
    type === 'flat' && flatHoldsBias && { key: 'choice.flat.losesBias' },
    taken.said,
    type !== 'bias' && taken.finding && taken.pixels === 'silent'
      ? { key: 'choice.silent' }
      : null,
  ];
  return {
    standing: standingBy(fit, taken.pixels, isChecked),
    reasons: said.flatMap((phrase) => phrase || []),
  };
};
