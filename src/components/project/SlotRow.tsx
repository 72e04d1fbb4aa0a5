import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { showBuilder } from '@/actions/master-builder/draft';
import type { ProjectSetup } from '@/actions/project/setup';
import { Tappable } from '@/components/controls/Tappable';
import { FileName } from '@/components/files/FileName';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { StateChip } from '@/components/layout/StateChip';
import { Words } from '@/components/layout/Words';
import { describeSettings } from '@/components/masters/master-facts';
import type { MasterType } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import { usePhrase } from '@/i18n/use-phrase';
import { masterName } from '@/imaging/basics/wording';
import { lacks } from '@/imaging/choice/remarks';
import { standingOf } from '@/imaging/choice/standing';

import { countLights, splitOf, STANDING_TONES, worstOf } from './slot-words';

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
  const { groups } = setup;
  const { taken, automatic, excuse, removed } = setup.slots[type];
  const standings = useMemo(
    () => groups.flatMap((group) => standingOf(group, type) ?? []),
    [groups, type],
  );
  const lacking = automatic ? groups.filter((group) => lacks(group, type)) : [];
  const excused = excuse && t(`projects.slot.${excuse}`);
  const only = taken.length === 1 ? taken[0] : undefined;

  const detailOf = (): string => {
    if (taken.length > 0)
      return joinFacts([
        !only &&
          t(`projects.slot.several.${type}`, {
            count: taken.length,
            by: t(`projects.slot.by.${splitOf(groups, type)}`),
          }),
        taken.some(
          (master) => master.lost && !setup.masters.includes(master),
        ) && excused,
        taken.some(({ holdsBias }) => holdsBias) && t('projects.slot.withBias'),
        type === 'dark' && !setup.fitDark && t('projects.slot.asItIs'),
      ]);
    if (removed) return t('projects.slot.removed', { name: removed });
    const settings =
      lacking[0] && describeSettings(t, type, lacking[0].typical);
    return settings
      ? t('projects.slot.shootAt', { settings })
      : joinFacts([t('common.none'), excused]);
  };

  const chipOf = (): { label: string; tone: Tone } | null => {
    const warn = (label: string) => ({ label, tone: 'warn' }) as const;
    const lost = taken.find((master) => master.lost);
    if (lost)
      return { label: t(`files.access.${accessOf(lost.file)}`), tone: 'bad' };
    const worst = worstOf(standings.map(({ standing }) => standing));
    // The checks wait for a light that is lost.
    if (worst === 'checking' && setup.stale.length > 0) return null;
    if (worst && worst !== 'checking' && lacking.length > 0)
      return warn(t('projects.slot.noneFor', { lights: countLights(lacking) }));
    if (worst) {
      const isOwnLabel =
        automatic && (worst === 'matches' || worst === 'differs');
      return {
        label: isOwnLabel
          ? t(`projects.slot.auto.${worst}`)
          : t(`projects.slot.standing.${worst}`),
        tone: STANDING_TONES[worst],
      };
    }
    if (lacking.length === 0)
      return removed ? warn(t('projects.slot.gone')) : null;
    const { size: count } = new Set(
      lacking.flatMap(({ picks }) =>
        picks[type].passedOver.map(({ master }) => master),
      ),
    );
    return warn(
      count > 0
        ? t('projects.slot.close', { count })
        : t('projects.slot.noMatch'),
    );
  };
  const chip = chipOf();
  const detail = detailOf();

  return (
    <RowCard
      title={t(`projects.slot.title.${type}`)}
      picture={
        <Glyph
          name={FRAME_GLYPHS[type]}
          tone={taken.length > 0 ? 'ink' : 'dim'}
        />
      }
      chip={chip && <StateChip {...chip} />}
      spoken={[
        only?.name ?? null,
        detail,
        chip && chip.label,
        ...new Set(standings.flatMap(({ reasons }) => reasons.map(say))),
      ]}
      after={
        lacking.length > 0 && (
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
    >
      {only && <FileName name={only.name} kind="caption" tone="dim" />}
      {detail !== '' && (
        <Words kind="caption" tone="dim">
          {detail}
        </Words>
      )}
    </RowCard>
  );
};
