import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { showBuilder } from '@/actions/master-builder/draft';
import type { ProjectSetup } from '@/actions/project/setup';
import { Tappable } from '@/components/controls/Tappable';
import { AccessChip } from '@/components/files/AccessChip';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import { DotChip } from '@/components/layout/DotChip';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { Words } from '@/components/layout/Words';
import { describeSettings, FIT_TONES } from '@/components/masters/master-facts';
import type { MasterType } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { masterName } from '@/imaging/basics/wording';

import { countClose, unmatchedLight } from './slot-words';

interface SlotRowProps {
  projectId: string;
  setup: ProjectSetup;
  type: MasterType;
  onPress: () => void;
}

export const SlotRow = ({
  projectId,
  setup,
  type,
  onPress,
}: SlotRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const slot = setup.slots[type];
  const { filled, automatic, excuse, removed } = slot;
  const wanting = automatic ? unmatchedLight(setup, type) : undefined;
  const settings = wanting && describeSettings(t, type, wanting);
  const close = countClose(slot);
  const excused = excuse && t(`projects.slot.${excuse}`);

  const detail = (): string => {
    if (filled) {
      const { master } = filled;
      return joinFacts([
        master.name,
        !setup.masters.includes(master) && excused,
        master.holdsBias && t('projects.slot.withBias'),
        type === 'dark' && !setup.fitDark && t('projects.slot.asItIs'),
      ]);
    }
    if (removed) return t('projects.slot.removed', { name: removed });
    return settings
      ? t('projects.slot.shootAt', { settings })
      : joinFacts([t('common.none'), excused]);
  };
  // With no lights there is nothing to match.
  const match = setup.usable.length > 0 ? filled : null;

  const lack =
    !filled && wanting
      ? close > 0
        ? t('projects.slot.close', { count: close })
        : t('projects.slot.noMatch')
      : removed && t('projects.slot.gone');

  const chip = (): ReactNode => {
    if (filled && filled.master.file.accessState !== 'ok')
      return <AccessChip state={accessOf(filled.master.file)} />;
    if (!match) return lack && <DotChip label={lack} tone="warn" />;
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
    <RowCard
      title={t(`projects.slot.title.${type}`)}
      detail={detail()}
      picture={
        <Glyph name={FRAME_GLYPHS[type]} tone={filled ? 'ink' : 'dim'} />
      }
      chip={chip()}
      spoken={match?.reasons.map(say) ?? [lack]}
      after={
        wanting && (
          <Tappable
            label={t('projects.slot.build', { type: say(masterName(type)) })}
            onPress={() => showBuilder({ projectId, type })}
            className="-ml-2 w-11 items-center justify-center self-stretch"
          >
            <Glyph name="hammer-wrench" size={18} tone="good" />
            <Words kind="caption" tone="good" numberOfLines={1}>
              {t('masters.builder.build')}
            </Words>
          </Tappable>
        )
      }
      onPress={onPress}
    />
  );
};
