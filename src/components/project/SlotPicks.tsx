import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectGroup } from '@/actions/project/choice';
import { FileName } from '@/components/files/FileName';
import { DotChip } from '@/components/layout/DotChip';
import { Words } from '@/components/layout/Words';
import type { MasterType } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { lacks } from '@/imaging/choice/remarks';
import { standingOf } from '@/imaging/choice/standing';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';

import { describeGroups, STANDING_TONES } from './slot-words';

interface SlotPicksProps {
  groups: ProjectGroup[];
  type: MasterType;
}

/** Which lights get which master, and why. Groups of which the same is said share a row. */
export const SlotPicks = ({ groups, type }: SlotPicksProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const rows = useMemo(() => {
    const picks = [...groups]
      .sort((a, b) => (a.night ?? '').localeCompare(b.night ?? ''))
      .map((group) => {
        const { taken, passedOver } = group.picks[type];
        const said = {
          name: taken?.master.name,
          isLacking: lacks(group, type),
          ...standingOf(group, type),
          nearer: passedOver
            .filter(({ wasNearer }) => wasNearer)
            .map(({ master, reason }) => ({ name: master.name, reason })),
        };
        return { group, said };
      });
    return [...groupBy(picks, ({ said }) => JSON.stringify(said)).values()].map(
      (alike) => ({ ...alike[0]!.said, some: alike.map(({ group }) => group) }),
    );
  }, [groups, type]);
  if (!rows.some(({ name, nearer }) => name ?? nearer[0])) return null;

  return (
    <View role="list" className="rounded-lg border border-outline px-3">
      {rows.map(
        ({ some, name, standing, reasons = [], nearer, isLacking }, n) => (
          <View
            key={n}
            role="listitem"
            className={`gap-0.5 py-2 ${n > 0 ? 'border-t border-outline' : ''}`}
          >
            <View className="flex-row items-center gap-2">
              <Words kind="strong" className="flex-1">
                {describeGroups(t, some, groups)}
              </Words>
              {standing ? (
                <DotChip
                  label={t(`projects.slot.standing.${standing}`)}
                  tone={STANDING_TONES[standing]}
                />
              ) : (
                <DotChip
                  label={t('common.none')}
                  tone={isLacking ? 'warn' : 'dim'}
                />
              )}
            </View>
            {name !== undefined && <FileName name={name} kind="caption" />}
            {reasons.length > 0 && (
              <Words kind="caption" tone="dim">
                {joinFacts(reasons.map(say))}
              </Words>
            )}
            {nearer.map((values, at) => (
              <Words key={at} kind="caption" tone="dim">
                {say({ key: 'projects.slot.passedOver', values })}
              </Words>
            ))}
          </View>
        ),
      )}
    </View>
  );
};
