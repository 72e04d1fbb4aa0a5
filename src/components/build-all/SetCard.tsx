import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openInBuilder } from '@/actions/build-all/open-set';
import type { ListedSet } from '@/actions/build-all/sets';
import { changeSet } from '@/actions/build-all/sets';
import { showMaster } from '@/actions/masters/masters';
import { TickBox } from '@/components/controls/TickBox';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { StateChip } from '@/components/layout/StateChip';
import { Words } from '@/components/layout/Words';
import { usePhrase } from '@/i18n/use-phrase';
import { BUILD_ALL, usePlan } from '@/stores/build-all.store';
import { useJobStatus } from '@/stores/jobs.store';

import {
  detailOf,
  isTooSmall,
  stateOf,
  titleOf,
  warningsOn,
} from './set-words';

const SetProgress = ({ from, to }: { from: number; to: number }): ReactNode => {
  const fraction = useJobStatus(BUILD_ALL)?.fraction ?? 0;
  const done = Math.min(1, Math.max(0, (fraction - from) / (to - from)));
  return (
    <View className="absolute inset-x-0 -bottom-1 h-0.5 rounded-full bg-raised">
      <View className="h-0.5 bg-good" style={{ width: `${100 * done}%` }} />
    </View>
  );
};

export const SetCard = ({ set }: { set: ListedSet }): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { key, planned, kept, ticked, obstacle } = set;
  const run = usePlan((state) => state.run);
  const failure = usePlan((state) => state.failures[key]);
  const title = titleOf(t, set);
  const state = stateOf(set, run, failure);
  // Ticking a set that has a master asks for another.
  const master = ticked ? null : set.master;
  const problem = failure ?? (master ? null : obstacle);
  const remarkTone = !problem ? 'warn' : isTooSmall(set) ? 'dim' : 'bad';
  const remarks = problem ? [problem] : warningsOn(set);
  const notes = planned.notes
    .filter(({ needsLook }) => !needsLook)
    .map(({ phrase }) => phrase);
  const cover = (kept[0] ?? planned.files[0]!).record;
  const current = ticked && run?.current?.key === key && run.current;

  const open = (): unknown =>
    master ? showMaster(master.id) : openInBuilder(set);
  return (
    <RowCard
      className="grow"
      title={title}
      wraps
      detail={detailOf(t, set)}
      before={
        master && set.isBuilt ? (
          <View className="w-11 items-center">
            <Glyph name="check" tone="dim" />
          </View>
        ) : (
          <TickBox
            quiet
            label={t('masters.night.include', { title })}
            ticked={ticked}
            disabled={run !== null || obstacle !== null}
            onChange={(value) => changeSet(key, { ticked: value })}
          />
        )
      }
      picture={
        <FrameThumbnail fileId={master?.fileRefId ?? cover.id} size={40} />
      }
      chip={<StateChip label={say(state.label)} tone={state.tone} />}
      spoken={[state.label, ...notes, ...remarks].map(say)}
      onPress={
        master || (!run && planned.checked.length > 0) ? open : undefined
      }
    >
      {notes.map((phrase) => (
        <Words key={phrase.key} kind="caption">
          {say(phrase)}
        </Words>
      ))}
      {remarks.map((phrase, index) => (
        <Words key={index} kind="caption" tone={remarkTone}>
          {say(phrase)}
        </Words>
      ))}
      {current && <SetProgress from={current.from} to={current.to} />}
    </RowCard>
  );
};
