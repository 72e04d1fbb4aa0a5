import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useViewedRow } from '@/components/files/use-viewed-row';
import { Words } from '@/components/layout/Words';
import { Reading } from '@/components/viewer/Reading';
import { tellApartAmong } from '@/helpers/namesakes';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { FIRST_ROWS, noteFirstScreen } from '@/stores/first-screen';
import { folderRecords } from '@/stores/folders.store';
import { rowsNamed, useLibrary } from '@/stores/library.store';
import type { Section } from '@/stores/library-order';

import { FolderHeading } from './FolderHeading';
import { RecentRow } from './RecentRow';
import { useDoubtful } from './use-doubtful';
import type { Rows } from './use-rows';

/** A folder's heading, or a row. */
type Item = Section | FileRecord;

const isHeading = (item: Item): item is Section => 'files' in item;

const keyOf = (item: Item): string =>
  isHeading(item) ? item.folderId! : item.id;

const tellApart = tellApartAmong(rowsNamed);

interface RecentListProps {
  rows: Rows;
  /** Only the doubtful and the rejected frames. */
  isSifted: boolean;
  onMenu: (folderId: string) => void;
}

export const RecentList = ({
  rows: { sections, files, judged, isWhole },
  isSifted,
  onMenu,
}: RecentListProps): ReactNode => {
  const { t } = useTranslation();
  const list = useViewedRow(keyOf);
  const sortings = useLibrary((library) => library.sortings);
  useEffect(() => list.current?.scrollToTop(), [list, sortings, isSifted]);

  const folders = folderRecords.use(({ byId }) => byId);
  const doubtful = useDoubtful(isSifted ? files : null, judged);
  const { items, isAnyShown } = useMemo(() => {
    const isMarked = ({ id }: FileRecord): boolean =>
      !!doubtful && (doubtful.has(id) || !!fileRecords.find(id)?.rejected);
    let isAnyShown = false;
    const runs = sections.map((section): Item[] => {
      const { folderId, files } = section;
      const shown = isSifted ? files.filter(isMarked) : files;
      isAnyShown ||= shown.length > 0;
      if (!folderId) return shown;
      const heading: Item[] = [section];
      return folders[folderId]?.folded ? heading : heading.concat(shown);
    });
    // On Hermes, many times as fast as `flat`.
    const items = ([] as Item[]).concat(...runs);
    return { items, isAnyShown };
  }, [sections, folders, isSifted, doubtful]);
  useEffect(() => {
    if (!isWhole || isSifted) return;
    const top = items.slice(0, FIRST_ROWS);
    noteFirstScreen(top.flatMap((item) => (isHeading(item) ? [] : item.id)));
  }, [items, isWhole, isSifted]);

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => (isHeading(item) ? 'heading' : 'row')}
        // Rows that arrive at the top should be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          isHeading(item) ? (
            <FolderHeading
              // A recycled heading must not show another folder's count.
              key={item.folderId}
              section={item}
              isWhole={isWhole}
              judged={judged}
              onMenu={onMenu}
            />
          ) : (
            <RecentRow
              id={item.id}
              mark={tellApart(item)}
              judged={judged.get(item.id)}
            />
          )
        }
        ListFooterComponent={
          !isWhole ? (
            <View className="h-14">
              <Reading />
            </View>
          ) : isSifted && doubtful && !isAnyShown ? (
            <Words tone="dim" className="p-6 text-center">
              {t('library.sift.none')}
            </Words>
          ) : null
        }
      />
    </View>
  );
};
