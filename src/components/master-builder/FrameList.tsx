import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addFrames } from '@/actions/master-builder/frames';
import { showInViewer } from '@/actions/viewer/frame-list';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import { FrameSourceButtons } from '@/components/files/FrameSourceButtons';
import { useViewedRow } from '@/components/files/use-viewed-row';
import { JobProgress } from '@/components/jobs/JobProgress';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import type { Phrase } from '@/i18n/phrase';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';
import { useBusy } from '@/stores/jobs.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import { BUILDER, filesOf, useBuilder } from '@/stores/master-builder.store';

import { BiasField } from './BiasField';
import { DraftProblems } from './DraftProblems';
import { FrameRow } from './FrameRow';
import { GroupChoice } from './GroupChoice';
import { BUILDER_TICKS } from './ticks';
import { useOpenSet, usePlannedBias } from './use-open-set';

// Among 200 frames, the few that need a look come first.
const PLACES = { spoiled: 0, unusable: 1, note: 2, good: 3 };
const placeOf = ({ verdict }: BuilderFrame): number =>
  PLACES[verdict?.severity ?? 'good'];

const SetMessages = (): ReactNode => {
  const review = useBuilder((state) => state.review);
  const planned = usePlannedBias();
  const remarks = useOpenSet()?.planned.notes ?? [];
  const ofPlan = (needsLook: boolean): Phrase[] =>
    remarks.flatMap((note) =>
      note.needsLook === needsLook ? note.phrase : [],
    );
  const warnings = [...ofPlan(true), ...(review?.warnings ?? [])].filter(
    ({ key }) =>
      key !== 'checks.twoGroups' && (!planned || key !== 'checks.noBias'),
  );
  const notes = [...ofPlan(false), ...(review?.subtraction?.notes ?? [])];
  return [...warnings, ...notes].map((phrase, index) => (
    <View key={index} className="mb-1.5">
      <InlineMessage
        phrase={phrase}
        tone={index < warnings.length ? 'warn' : 'dim'}
      />
    </View>
  ));
};

export const FrameList = ({
  onChooseBias,
}: {
  onChooseBias: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const frames = useBuilder((state) => state.frames);
  const type = useBuilder((state) => state.type);
  const groups = useBuilder((state) => state.review?.groups);
  const busy = useBusy(BUILDER);
  const sorted = useMemo(
    () => [...frames].sort((a, b) => placeOf(a) - placeOf(b)),
    [frames],
  );
  const list = useViewedRow<(typeof frames)[number]>(({ key }) => key);
  const open = (fileId: string): void =>
    showInViewer(
      fileId,
      filesOf(sorted).map(({ id }) => id),
      BUILDER_TICKS,
    );

  return (
    <View className="flex-1 gap-1.5">
      <JobProgress owner={BUILDER} />
      <DraftProblems />
      {frames.length > 0 && (
        <FlashList
          ref={list}
          data={sorted}
          keyExtractor={({ key }) => key}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {type === 'flat' && <BiasField onPress={onChooseBias} />}
              <SetMessages />
              {groups && <GroupChoice {...groups} />}
            </>
          }
          renderItem={({ item }) => (
            <FrameRow frame={item} onOpen={() => open(item.key)} />
          )}
        />
      )}
      {frames.length === 0 && !busy && (
        <EmptyState
          icon={type ? FRAME_GLYPHS[type] : 'layers-plus'}
          message={t('masters.builder.empty', { fewest: FEWEST_FRAMES })}
          note={t(`masters.builder.advice.${type ?? 'any'}`)}
        >
          <FrameSourceButtons onChoose={addFrames} />
        </EmptyState>
      )}
    </View>
  );
};
