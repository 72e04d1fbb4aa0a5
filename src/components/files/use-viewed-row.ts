import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { RefObject } from 'react';
import { useEffect, useRef } from 'react';

import { useFrameList } from '@/stores/frame-list.store';

/** A ref for a list of frames. Back from the Viewer, the row of the frame last seen is in view. */
export const useViewedRow = <Row>(
  idOf: (row: Row) => string,
): RefObject<FlashListRef<Row> | null> => {
  const ref = useRef<FlashListRef<Row>>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    const { viewedId } = useFrameList.getState();
    if (!isFocused || !viewedId) return;
    useFrameList.setState({ viewedId: null });
    const list = ref.current;
    const index =
      list?.props.data?.findIndex((row) => idOf(row) === viewedId) ?? -1;
    const row = index >= 0 && list?.getLayout(index);
    if (!list || !row) return;
    const top =
      row.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    if (top < 0 || top + row.height > list.getWindowSize().height)
      void list.scrollToIndex({ index, viewPosition: 0.5 });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `idOf` only names a field.
  }, [isFocused]);
  return ref;
};
