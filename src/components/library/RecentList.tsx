import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { JudgedLights } from '@/actions/figures/measuring';
import { openRecent } from '@/actions/library/library';
import { useViewedRow } from '@/components/files/use-viewed-row';
import { useLibrary } from '@/stores/library.store';

import { ColumnHeadings } from './ColumnHeadings';
import { RecentRow } from './RecentRow';

interface RecentListProps {
  ids: string[];
  judged: JudgedLights;
}

export const RecentList = ({ ids, judged }: RecentListProps): ReactNode => {
  const list = useViewedRow((id: string) => id);
  const sortings = useLibrary((library) => library.sortings);
  useEffect(() => list.current?.scrollToTop(), [list, sortings]);

  return (
    <View className="flex-1 gap-1">
      <ColumnHeadings />
      <FlashList
        ref={list}
        data={ids}
        keyExtractor={(id) => id}
        // Rows that arrive at the top should be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: id }) => (
          <RecentRow
            id={id}
            verdict={judged.get(id)?.verdict ?? null}
            onOpen={() => openRecent(id, ids)}
          />
        )}
      />
    </View>
  );
};
