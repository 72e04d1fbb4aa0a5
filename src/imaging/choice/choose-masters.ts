import type { FrameFile } from '@/fits/file';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { matchMaster } from '@/imaging/matching/match';

import { biasRules, darkRules, isBiasFree, strengthIn } from './dark-rules';
import { flatRules } from './flat-rules';
import type { LightGroup } from './groups';
import { groupLights } from './groups';
import type { Candidate, Check, ChoiceRequest, Keyed } from './request';
import { checkKeyOf } from './request';
import type { Pick, Rules } from './weighing';
import {
  closeMasters,
  NO_PICK,
  pickAutomatically,
  pickByHand,
  vetoed,
} from './weighing';

export interface CalibratedGroup<L, M> extends LightGroup<L> {
  picks: Record<MasterType, Pick<M>>;
  /** Those that were taken, less a lost bias that is not needed. */
  masters: Partial<Record<MasterType, M>>;
  flatHoldsBias: boolean;
  /** The telescope or another program has calibrated these lights. */
  isCalibrated: boolean;
  /** They can do without a bias. */
  isBiasSpare: boolean;
  /** No check is wanted for them. */
  isChecked: boolean;
}

export interface Choice<L, M> {
  groups: CalibratedGroup<L, M>[];
  /** The checks to make next. Until there are none, the choice rests partly on headers. */
  wanted: Check<L, M>[];
}

/** Calibrated lights take only a master that is proved to have been left out of that. */
const onlyIfProved = <M extends Candidate>(
  rules: Rules<M>,
  light: FrameInfo,
): Rules<M> => ({
  ...rules,
  judge: (master, finding, match) => {
    const canFollow =
      light.biasRemoved &&
      (master.type === 'flat' ||
        (master.type === 'dark' && isBiasFree(master)));
    const own = rules.judge(master, finding, match);
    return canFollow && (own.pixels === 'agree' || (!finding && !master.lost))
      ? own
      : vetoed({ key: 'choice.calibrated' });
  },
});

/** Whether a flat that was built here with no bias can have this one taken off. */
const canLose = (flat: Candidate, bias: Candidate | undefined): boolean =>
  bias !== undefined &&
  flat.info.flatLevel !== undefined &&
  matchMaster('bias', bias.info, { kind: 'flats', frames: [flat.info] }).fit !==
    'differs';

const chooseForGroup = <L extends Keyed, M extends Candidate>(
  group: LightGroup<L>,
  { byHand, fitDark, findings }: ChoiceRequest<L, M>,
  closeOf: (type: MasterType) => M[],
  wanted: Check<L, M>[],
): CalibratedGroup<L, M> => {
  const { lights, typical } = group;
  // A light that has been checked goes on standing for its group, as others come and go.
  const light = lights.find(({ key }) => findings[key]) ?? group.middle;
  const isCalibrated = typical.biasRemoved || Boolean(typical.selfCalibrated);
  const wantedBefore = wanted.length;

  const look = (
    master: M,
    beside: Partial<Check<L, M>> = {},
    mayAsk = true,
  ) => {
    const { bias, dark } = beside;
    const key = checkKeyOf(master, beside);
    const finding = findings[light.key]?.[key];
    if (!finding && mayAsk && ![master, bias, dark].some((own) => own?.lost))
      wanted.push({ ...beside, key, light, master });
    return finding;
  };
  const pick = (type: MasterType, rules: Rules<M>): Pick<M> => {
    const chosen = byHand[type];
    if (chosen !== undefined)
      return chosen ? pickByHand(chosen, typical, rules) : NO_PICK;
    const strict = isCalibrated ? onlyIfProved(rules, typical) : rules;
    return pickAutomatically(type, closeOf(type), typical, strict);
  };

  const biasPick = pick('bias', biasRules(look));
  const anyBias = biasPick.taken?.master;
  const darkPick = pick(
    'dark',
    darkRules(look, { light: typical, hasBias: Boolean(anyBias), fitDark }),
  );
  const dark = darkPick.taken;
  const needsFitting =
    fitDark && (dark?.match.fit === 'differs' || dark?.pixels === 'disagree');
  const darkDoes = dark !== null && !isBiasFree(dark.master) && !needsFitting;
  const bias =
    anyBias?.lost && (darkDoes || isCalibrated) ? undefined : anyBias;

  const holdsBias = (flat: M): boolean =>
    Boolean(flat.holdsBias) ||
    (byHand.flat === undefined && canLose(flat, bias));
  // A flat is judged on the light as the bias and dark leave it, so those are settled first.
  const settled = wanted.length === wantedBefore;
  const lookAtFlat = (flat: M) =>
    look(
      flat,
      {
        bias,
        dark: dark?.master,
        strength: strengthIn(dark?.finding),
        flatHoldsBias: holdsBias(flat) || undefined,
      },
      settled && [biasPick, darkPick].every(canBeRead),
    );
  const isBare = !bias && !dark && !typical.biasRemoved;
  const flatPick = pick('flat', flatRules(lookAtFlat, isBare));
  const flat = flatPick.taken?.master;
  const flatHoldsBias = flat !== undefined && holdsBias(flat);

  return {
    ...group,
    picks: { bias: biasPick, dark: darkPick, flat: flatPick },
    masters: { bias: flatHoldsBias ? anyBias : bias, dark: dark?.master, flat },
    flatHoldsBias,
    isCalibrated,
    isBiasSpare: (darkDoes || isCalibrated) && !flatHoldsBias,
    isChecked: wanted.length === wantedBefore,
  };
};

/** Only a choice by hand can be of another size, or unusable. */
const canBeRead = ({ taken }: Pick<unknown>): boolean =>
  taken?.match.fit !== 'other-size' && taken?.finding?.kind !== 'unusable';

/** As `chooseMasters`, for some of the groups of its lights. */
export const chooseForGroups = <L extends Keyed, M extends Candidate>(
  groups: readonly LightGroup<L>[],
  request: ChoiceRequest<L, M>,
): Choice<L, M> => {
  const wanted: Check<L, M>[] = [];
  const close = new Map<string, M[]>();
  const choose = (group: LightGroup<L>): CalibratedGroup<L, M> => {
    const closeOf = (type: MasterType): M[] => {
      const key = type + group.setting;
      if (!close.has(key))
        close.set(key, closeMasters(type, request.masters, group.typical));
      return close.get(key)!;
    };
    return chooseForGroup(group, request, closeOf, wanted);
  };
  return { groups: groups.map(choose), wanted };
};

/**
 * Groups lights by night and setting, and gives each group its masters: by their
 * headers, and then by what `findings` hold of their pixels. It reads no file.
 */
export const chooseMasters = <L extends Keyed, M extends Candidate>(
  request: ChoiceRequest<L, M>,
): Choice<L, M> => chooseForGroups(groupLights(request.lights), request);

/** A group's masters as a stack takes them. Give one file for each master, so that it is read once. */
export const masterFilesOf = <M>(
  { masters: { bias, dark, flat }, flatHoldsBias }: CalibratedGroup<unknown, M>,
  fitDark: boolean,
  fileOf: (master: M) => FrameFile,
): MasterFiles => ({
  bias: bias && fileOf(bias),
  dark: dark && fileOf(dark),
  flat: flat && fileOf(flat),
  fitDark,
  flatHoldsBias,
});
