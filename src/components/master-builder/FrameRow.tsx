import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tickFrame } from '@/actions/master-builder/draft';
import { TickBox } from '@/components/controls/TickBox';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { StateChip } from '@/components/layout/StateChip';
import { Words } from '@/components/layout/Words';
import { shootingFacts } from '@/components/masters/master-facts';
import { formatLevel, formatPercent, joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { isProfile } from '@/imaging/masters/checking/profile';
import { useBusy } from '@/stores/jobs.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import {
  BUILDER,
  canTick,
  groupOf,
  isTicked,
  useBuilder,
} from '@/stores/master-builder.store';

import { GROUP_NAMES } from './GroupChoice';
import { verdictOn } from './ticks';

export const FrameRow = ({
  frame,
  onOpen,
}: {
  frame: BuilderFrame;
  onOpen: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const type = useBuilder((state) => state.type);
  const fullScale = useBuilder((state) => state.review?.fullScale);
  const busy = useBusy(BUILDER);
  const { key, name, file, candidate } = frame;
  const profile = isProfile(candidate) ? candidate : null;
  const group = useBuilder((state) => GROUP_NAMES[groupOf(state, key)]);
  const verdict = verdictOn(frame);

  return (
    <RowCard
      title={name}
      detail={joinFacts([
        !!group && t('masters.builder.groups.name', { name: group }),
        file && shootingFacts(t, file.info, type),
        profile &&
          t('masters.builder.level', {
            level: formatLevel(profile.level),
          }),
        profile &&
          !!fullScale &&
          t('masters.builder.fullScale', {
            share: formatPercent(profile.level / fullScale),
          }),
      ])}
      before={
        <TickBox
          quiet
          label={t('masters.builder.use', { name })}
          ticked={isTicked(frame)}
          disabled={busy || !canTick(frame)}
          onChange={(ticked) => tickFrame(key, ticked)}
        />
      }
      picture={
        profile ? (
          <FrameThumbnail fileId={key} />
        ) : (
          <View className="w-11 items-center">
            <Glyph name="file-alert-outline" tone="dim" size={28} />
          </View>
        )
      }
      chip={
        verdict && <StateChip label={say(verdict.label)} tone={verdict.tone} />
      }
      onPress={file ? onOpen : undefined}
    >
      {verdict?.reason && (
        <Words kind="caption" tone={verdict.tone}>
          {say(verdict.reason)}
        </Words>
      )}
    </RowCard>
  );
};
