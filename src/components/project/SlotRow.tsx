import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showBuilder } from '@/actions/masters';
import type { ProjectSetup } from '@/actions/project-setup';
import { AccessChip } from '@/components/AccessChip';
import { DotChip } from '@/components/DotChip';
import { FRAME_GLYPHS } from '@/components/frame-glyphs';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import type { MasterType } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { masterName } from '@/imaging/calibration/masters';

import {
  describeSettings,
  excuseFor,
  FIT_TONES,
  unmatchedLight,
} from './slot-words';

interface SlotRowProps {
  setup: ProjectSetup;
  type: MasterType;
  onPress: () => void;
}

export const SlotRow = ({ setup, type, onPress }: SlotRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { filled, automatic } = setup.slots[type];
  const excuse = excuseFor(setup, type);
  const wanting = automatic ? unmatchedLight(setup, type) : undefined;
  const settings = wanting && describeSettings(t, type, wanting);
  const detail =
    filled?.master.name ??
    (settings
      ? t('projects.slot.shootAt', { settings })
      : joinFacts([
          t('projects.slot.none'),
          excuse && t(`projects.slot.${excuse}`),
        ]));
  // With no lights there is nothing to match.
  const match = setup.usable.length > 0 ? filled : null;
  const reasons = match?.reasons.map(say);

  const chip = (): ReactNode => {
    if (filled?.master.file.accessState === 'stale')
      return <AccessChip state="stale" />;
    if (!match)
      return (
        wanting && <DotChip label={t('projects.slot.noMatch')} tone="warn" />
      );
    const label =
      match.fit === 'full' && automatic
        ? 'auto'
        : (`fit.${match.fit}` as const);
    return (
      <DotChip
        label={t(`projects.slot.${label}`)}
        tone={FIT_TONES[match.fit]}
      />
    );
  };

  return (
    <View className="mb-1.5 flex-row items-center rounded-lg bg-card">
      <Tappable
        label={t(`projects.slot.title.${type}`)}
        accessibilityHint={joinFacts([detail, ...(reasons ?? [])])}
        onPress={onPress}
        className={`min-h-14 flex-1 flex-row items-center gap-2.5 py-1.5 pl-3 ${wanting ? '' : 'pr-3'}`}
      >
        <Glyph name={FRAME_GLYPHS[type]} tone={filled ? 'ink' : 'dim'} />
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Words kind="strong">{t(`common.type.${type}`)}</Words>
            {chip()}
          </View>
          <Words
            kind="caption"
            tone="dim"
            numberOfLines={filled ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {detail}
          </Words>
        </View>
      </Tappable>
      {wanting && (
        <Tappable
          label={t('projects.slot.build', { type: say(masterName(type)) })}
          onPress={() => showBuilder(type)}
          className="w-12 items-center justify-center self-stretch"
        >
          <Glyph name="hammer-wrench" size={18} tone="good" />
          <Words kind="caption" tone="good" numberOfLines={1}>
            {t('masters.builder.build')}
          </Words>
        </Tappable>
      )}
    </View>
  );
};
