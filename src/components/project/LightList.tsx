import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type { FrameSource } from '@/actions/files/sources';
import { addLights, includeAllLights } from '@/actions/project/lights';
import type { ProjectSetup } from '@/actions/project/setup';
import { TickBox } from '@/components/controls/TickBox';
import { FrameSourceButtons } from '@/components/files/FrameSourceButtons';
import { useViewedRow } from '@/components/files/use-viewed-row';
import type { Attempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Words } from '@/components/layout/Words';
import { tellApartIn } from '@/helpers/namesakes';
import { colours } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';
import type { ProjectRecord } from '@/stores/project.store';

import { FilterBar } from './FilterBar';
import { LightRow } from './LightRow';

interface LightListProps {
  project: ProjectRecord;
  setup: ProjectSetup;
  attempt: Attempt['attempt'];
}

export const LightList = ({
  project,
  setup,
  attempt,
}: LightListProps): ReactNode => {
  const { t } = useTranslation();
  const { lights, included } = setup;
  const [adding, setAdding] = useState(false);
  const [refusals, setRefusals] = useState<Phrase[]>([]);
  const add = async (source: FrameSource): Promise<void> => {
    setAdding(true);
    await attempt(async () => setRefusals(await addLights(project.id, source)));
    setAdding(false);
  };
  const list = useViewedRow<(typeof lights)[number]>(({ file }) => file.id);
  const tellApart = useMemo(
    () => tellApartIn(lights.map(({ file }) => file)),
    [lights],
  );
  const empty = lights.length === 0;

  return (
    <View className="flex-1 gap-1.5">
      <View className="min-h-12 flex-row items-center">
        {!empty && (
          <TickBox
            label={t('projects.lights.all')}
            ticked={included.length === lights.length}
            onChange={(ticked) => includeAllLights(project.id, ticked)}
          />
        )}
        <View className="flex-1">
          <Words kind="heading" numberOfLines={1}>
            {t('projects.lights.title')}
          </Words>
          {!empty && (
            <Words kind="caption" tone="dim" numberOfLines={1}>
              {t('projects.lights.ticked', {
                ticked: included.length,
                total: lights.length,
              })}
            </Words>
          )}
        </View>
        {adding ? (
          <ActivityIndicator
            aria-label={t('common.stage.reading')}
            color={colours.good}
          />
        ) : (
          !empty && <FrameSourceButtons compact onChoose={add} />
        )}
      </View>
      {refusals.length > 0 && (
        <ScrollView
          className="max-h-[45%] shrink-0 grow-0"
          contentContainerClassName="gap-1.5"
        >
          {refusals.map((phrase, index) => (
            <InlineMessage
              key={index}
              phrase={phrase}
              onDismiss={index === 0 ? () => setRefusals([]) : undefined}
            />
          ))}
        </ScrollView>
      )}
      {empty ? (
        <ScrollView
          className="rounded-xl border border-dashed border-outline"
          contentContainerClassName="grow items-center justify-center gap-3 p-3"
        >
          <Words tone="dim" className="text-center">
            {t('projects.lights.empty')}
          </Words>
          <FrameSourceButtons disabled={adding} onChoose={add} />
        </ScrollView>
      ) : (
        <FlashList
          ref={list}
          data={lights}
          ListHeaderComponent={
            <FilterBar projectId={project.id} setup={setup} />
          }
          keyExtractor={({ file }) => file.id}
          renderItem={({ item }) => (
            <LightRow
              project={project}
              light={item}
              mark={tellApart(item.file)}
              attempt={attempt}
            />
          )}
        />
      )}
    </View>
  );
};
