import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { CameraGroup } from '@/actions/masters/order';
import { cameraKeyOf, orderMasters } from '@/actions/masters/order';
import { findSuperseded } from '@/actions/masters/superseded';
import type { MasterType } from '@/fits/frame-info';
import type { ListedMaster } from '@/stores/masters.store';

import { CameraHeading } from './CameraHeading';
import { MasterRow } from './MasterRow';

type Item = CameraGroup | ListedMaster;

const isHeading = (item: Item): item is CameraGroup => 'masters' in item;

const keyOf = (item: Item): string => (isHeading(item) ? item.key : item.id);

interface MasterListProps {
  masters: ListedMaster[];
  /** The one type that they have been filtered to. */
  type?: MasterType;
  /** A master that came in while another screen showed, to be brought into view. */
  arrivedId: string | null;
}

export const MasterList = ({
  masters,
  type,
  arrivedId,
}: MasterListProps): ReactNode => {
  const list = useRef<FlashListRef<Item>>(null);
  const [folded, setFolded] = useState<string[]>([]);
  const superseded = useMemo(() => findSuperseded(masters), [masters]);
  const items = useMemo((): Item[] => {
    const { unsaved, groups } = orderMasters(masters);
    return [
      ...unsaved,
      ...groups.flatMap((group) =>
        folded.includes(group.key) ? [group] : [group, ...group.masters],
      ),
    ];
  }, [masters, folded]);
  const headings = useMemo(
    () => items.flatMap((item, index) => (isHeading(item) ? index : [])),
    [items],
  );

  const unfold = (key: string): void =>
    setFolded((keys) => keys.filter((other) => other !== key));
  const fold = (group: CameraGroup): void => {
    setFolded([...folded, group.key]);
    const index = items.indexOf(group);
    const view = list.current;
    // A heading that was stuck at the top stays there.
    if (view && index < view.getFirstVisibleIndex())
      void view.scrollToIndex({ index });
  };

  useEffect(() => list.current?.scrollToTop(), [type]);

  const isFocused = useIsFocused();
  const shownId = useRef<string | null>(null);
  useEffect(() => {
    const arrived = masters.find(({ id }) => id === arrivedId);
    if (!isFocused || !arrived || shownId.current === arrivedId) return;
    const camera = cameraKeyOf(arrived);
    if (folded.includes(camera)) return unfold(camera);
    shownId.current = arrivedId;
    const index = items.indexOf(arrived);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [isFocused, arrivedId, masters, items, folded]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={(item) => (isHeading(item) ? 'heading' : 'row')}
      stickyHeaderIndices={headings}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        isHeading(item) ? (
          <CameraHeading
            group={item}
            folded={folded.includes(item.key)}
            onPress={() =>
              folded.includes(item.key) ? unfold(item.key) : fold(item)
            }
          />
        ) : (
          <MasterRow master={item} isSuperseded={superseded.has(item.id)} />
        )
      }
    />
  );
};
