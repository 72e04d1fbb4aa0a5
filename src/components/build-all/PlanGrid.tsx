import type { ReactNode } from 'react';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ListedSet } from '@/actions/build-all/sets';
import { Words } from '@/components/layout/Words';
import { joinFacts } from '@/helpers/format';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import { usePlan } from '@/stores/build-all.store';

import { isTooSmall } from './set-words';
import { SetCard } from './SetCard';
import { SmallSetsCard } from './SmallSetsCard';
import { UntypedCard } from './UntypedCard';

const TWO_COLUMNS_FROM = 780;
/** About two cards, which stay in view above the one that is followed. */
const HEADROOM = 124;

/** The sets in the order that they are built in. It follows the one being built, then the first that failed. */
export const PlanGrid = ({ sets }: { sets: ListedSet[] }): ReactNode => {
  const { t } = useTranslation();
  const { plan, run, failures } = usePlan();
  const { width, fontScale } = useWindowDimensions();
  const cell = `px-[3px] ${width / fontScale >= TWO_COLUMNS_FROM ? 'w-1/2' : 'w-full'}`;
  const scroller = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const userScrolled = useRef(false);
  const followed = run ? run.current?.key : Object.keys(failures)[0];
  const follow = useCallback(() => {
    const top = tops.current.get(followed ?? '');
    if (top !== undefined && !userScrolled.current)
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) });
  }, [followed]);
  useEffect(() => {
    if (!run) userScrolled.current = false;
    follow();
  }, [follow, run]);
  const lights = plan?.lights.length ?? 0;
  const [isUnfolded, setUnfolded] = useState(false);
  const small = [
    ...groupBy(sets.filter(isTooSmall), ({ planned }) => planned.type).values(),
  ];

  return (
    <ScrollView
      ref={scroller}
      className="-mx-[3px] flex-1"
      contentContainerClassName="flex-row flex-wrap pb-2"
      onScrollBeginDrag={() => (userScrolled.current = run !== null)}
    >
      {sets
        .filter((set) => !isTooSmall(set))
        .map((set) => (
          <View
            key={set.key}
            className={cell}
            onLayout={({ nativeEvent }) => {
              const isNew = !tops.current.has(set.key);
              tops.current.set(set.key, nativeEvent.layout.y);
              if (isNew && set.key === followed) follow();
            }}
          >
            <SetCard set={set} />
          </View>
        ))}
      {[...(plan?.untyped ?? []), ...(plan?.calledLights ?? [])].map(
        (files) => (
          <View key={files[0]!.record.id} className={cell}>
            <UntypedCard files={files} />
          </View>
        ),
      )}
      {small.map((ofType) =>
        ofType.length > 1 && !isUnfolded ? (
          <View key={ofType[0]!.key} className={cell}>
            <SmallSetsCard sets={ofType} onUnfold={() => setUnfolded(true)} />
          </View>
        ) : (
          ofType.map((set) => (
            <View key={set.key} className={cell}>
              <SetCard set={set} />
            </View>
          ))
        ),
      )}
      <Words kind="caption" tone="dim" className="w-full px-1 pt-1">
        {joinFacts([
          !run && t('masters.night.hint'),
          lights > 0 && t('masters.night.lights', { count: lights }),
        ])}
      </Words>
    </ScrollView>
  );
};
