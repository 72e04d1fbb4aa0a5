import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { takeGroup } from '@/actions/master-builder/draft';
import { OptionBar } from '@/components/controls/OptionBar';
import { Words } from '@/components/layout/Words';
import { formatNumber } from '@/helpers/format';
import type { TwoGroups } from '@/imaging/masters/checking/two-groups';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, isTicked, useBuilder } from '@/stores/master-builder.store';

import { DifferenceMap } from './DifferenceMap';

export const GROUP_NAMES = ['A', 'B'] as const;

const signed = (value: number): string =>
  (value > 0 ? '+' : '') + formatNumber(value, 1);

/** Shows how a set's two groups differ, and ticks one of them. */
export const GroupChoice = ({ places, difference }: TwoGroups): ReactNode => {
  const { t } = useTranslation();
  const frames = useBuilder((state) => state.frames);
  const unit = useBuilder((state) => (state.type === 'flat' ? '%' : ''));
  const [first, second] = places.map((group) =>
    group.some((n) => frames[n] && isTicked(frames[n])),
  );
  const caption = t('masters.builder.groups.difference', {
    low: signed(Math.min(0, ...difference)) + unit,
    high: signed(Math.max(0, ...difference)) + unit,
  });
  return (
    <View className="mb-1.5 gap-2 rounded-lg border border-outline p-2">
      <View className="flex-row items-center gap-3">
        <DifferenceMap tiles={difference} label={caption} />
        <View className="flex-1">
          <Words kind="strong">{t('masters.builder.groups.title')}</Words>
          <Words kind="caption" tone="dim">
            {caption}
          </Words>
        </View>
      </View>
      <OptionBar
        label={t('masters.builder.groups.title')}
        options={places.map(({ length }, value) => ({
          value,
          label: t('masters.builder.groups.take', {
            name: GROUP_NAMES[value],
            n: length,
          }),
        }))}
        value={first === second ? null : Number(second)}
        disabled={useBusy(BUILDER)}
        onChange={takeGroup}
      />
    </View>
  );
};
