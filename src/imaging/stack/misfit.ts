import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { sizeText } from '@/imaging/basics/wording';

interface Trait {
  of(info: FrameInfo): string | boolean;
  explain(info: FrameInfo, wanted: FrameInfo): Phrase;
}

const colourName = ({ bayerPattern }: FrameInfo): string | Phrase =>
  bayerPattern ?? { key: 'stacking.mono' };

export const isStack = ({ combinedCount }: FrameInfo): boolean =>
  (combinedCount ?? 1) > 1;

/** What the lights of one stack have to share. */
const TRAITS: Trait[] = [
  {
    of: sizeText,
    explain: (info, wanted) => ({
      key: 'stacking.otherSize',
      values: { size: sizeText(info), wanted: sizeText(wanted) },
    }),
  },
  {
    of: ({ colourFormat }) => colourFormat,
    explain: (info, wanted) => ({
      key: 'stacking.otherPattern',
      values: { pattern: colourName(info), wanted: colourName(wanted) },
    }),
  },
  {
    of: ({ biasRemoved }) => biasRemoved,
    explain: ({ biasRemoved }) => ({
      key: biasRemoved ? 'stacking.calibrated' : 'stacking.notCalibrated',
    }),
  },
];

/** A finished stack would count its lights twice, but two frames that are all there is still stack. */
const STACKED: Trait = {
  of: isStack,
  explain: (info) => ({
    key: isStack(info) ? 'stacking.aStack' : 'stacking.notAStack',
  }),
};

const misfitsBy = (
  traits: Trait[],
  infos: readonly FrameInfo[],
): (Phrase | null)[] => {
  const groups = infos.map((info) =>
    info.xTrans ? null : traits.map((trait) => trait.of(info)).join(),
  );
  const wanted = infos[groups.indexOf(majorityOf(groups))]!;
  return infos.map((info) => {
    if (info.xTrans) return { key: 'stacking.xTrans' };
    const trait = traits.find((each) => each.of(info) !== each.of(wanted));
    return trait ? trait.explain(info, wanted) : null;
  });
};

/** For each light, why it is not of the largest group, or null. The earliest group wins a tie. */
export const findMisfits = (infos: readonly FrameInfo[]): (Phrase | null)[] => {
  const misfits = misfitsBy([STACKED, ...TRAITS], infos);
  return misfits.filter((misfit) => !misfit).length > 1
    ? misfits
    : misfitsBy(TRAITS, infos);
};
