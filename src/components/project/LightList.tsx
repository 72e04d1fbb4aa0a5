import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type { FrameSource } from '@/actions/files/sources';
import { addLights, includeGoodLights } from '@/actions/project/lights';
import type { ProjectSetup } from '@/actions/project/setup';
import { Tappable } from '@/components/controls/Tappable';
import { TickBox } from '@/components/controls/TickBox';
import { FrameSourceButtons } from '@/components/files/FrameSourceButtons';
import { useViewedRow } from '@/components/files/use-viewed-row';
import type { Attempt } from '@/components/jobs/use-attempt';
import { Glyph } from '@/components/layout/Glyph';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Words } from '@/components/layout/Words';
import { formatSize } from '@/helpers/format';
import { tellApartIn } from '@/helpers/namesakes';
import { colours } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';
import type { ProjectRecord } from '@/stores/project.store';

import { LightRow } from './LightRow';
import { SubjectBars } from './SubjectBars';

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
  const [unfolded, setUnfolded] = useState(false);
  const others = lights.filter(({ aside }) => aside);
  const chosen = lights.filter(({ aside }) => !aside);
  const folded = others.filter(({ included }) => !included);
  const rows = [
    ...chosen,
    ...others.filter(({ included }) => unfolded || included),
  ];
  const sizes = new Set(rows.map(({ file }) => formatSize(file.info)));
  const othersLabel = t('projects.lights.others', { count: folded.length });

  return (
    <View className="flex-1 gap-1.5">
      <View className="min-h-12 flex-row items-center">
        {!empty && (
          <TickBox
            label={t('projects.lights.all')}
            quiet
            ticked={included.length > 0}
            onChange={(ticked) => includeGoodLights(project.id, ticked)}
          />
        )}
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Words kind="heading" numberOfLines={1} className="w-full">
            {t('projects.lights.title')}
          </Words>
          {!empty && (
            <Words kind="caption">
              {t('projects.lights.ticked', {
                ticked: included.length,
                total: rows.length,
              })}
            </Words>
          )}
          {sizes.size === 1 && (
            <Words kind="caption" tone="dim">
              {[...sizes][0]}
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
          data={rows}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <SubjectBars
              projectId={project.id}
              setup={setup}
              onChange={() => setUnfolded(false)}
            />
          }
          ListFooterComponent={
            folded.length > 0 ? (
              <Tappable
                label={othersLabel}
                aria-expanded={unfolded}
                onPress={() => setUnfolded(!unfolded)}
                className="flex-row items-center justify-center gap-1"
              >
                <Words kind="caption" tone="dim">
                  {othersLabel}
                </Words>
                <Glyph
                  name={unfolded ? 'chevron-up' : 'chevron-down'}
                  size={16}
                  tone="dim"
                />
              </Tappable>
            ) : null
          }
          keyExtractor={({ file }) => file.id}
          renderItem={({ item }) => (
            <LightRow
              project={project}
              light={item}
              mark={tellApart(item.file)}
              showsSize={sizes.size > 1}
              attempt={attempt}
            />
          )}
        />
      )}
    </View>
  );
};
