import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard } from '@/components/layout/SummaryCard';
import { Words } from '@/components/layout/Words';
import { formatDuration, formatPercent, UNKNOWN } from '@/helpers/format';
import { useJobStatus } from '@/stores/jobs.store';

import { ThreadNotice } from './ThreadNotice';

/** The stage, bar, n/N and times of `owner`'s job, while it has one. */
export const JobProgress = ({ owner }: { owner: string }): ReactNode => {
  const { t } = useTranslation();
  const status = useJobStatus(owner);
  if (!status) return null;
  const { stage, done, total, fraction, elapsedSec, leftSec } = status;
  const figures = {
    frames: total > 0 ? `${done}/${total}` : UNKNOWN,
    elapsed: formatDuration(elapsedSec),
    timeLeft: leftSec === null ? UNKNOWN : formatDuration(Math.ceil(leftSec)),
  };
  return (
    <SummaryCard>
      <View className="flex-row justify-between">
        <Words kind="heading" className="shrink" aria-live="polite">
          {t(`common.stage.${stage}`)}
        </Words>
        <Words tone="dim">{formatPercent(fraction)}</Words>
      </View>
      <View className="my-1 h-2 overflow-hidden rounded-full bg-raised">
        <View className="h-2 bg-good" style={{ width: `${100 * fraction}%` }} />
      </View>
      <View className="flex-row gap-3">
        {(['frames', 'elapsed', 'timeLeft'] as const).map((name) => (
          <View key={name} className="flex-1">
            <Words kind="caption" tone="dim">
              {t(`common.${name}`)}
            </Words>
            <Words kind="title" role={undefined}>
              {figures[name]}
            </Words>
          </View>
        ))}
      </View>
      <ThreadNotice />
    </SummaryCard>
  );
};
