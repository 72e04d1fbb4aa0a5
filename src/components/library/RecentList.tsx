import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useViewedRow } from '@/components/files/use-viewed-row';
import { Words } from '@/components/layout/Words';
import { tellApartIn } from '@/helpers/namesakes';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { folderRecords } from '@/stores/folders.store';
import { useLibrary } from '@/stores/library.store';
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

interface RecentListProps {
  rows: Rows;
  /** Only the doubtful and the rejected frames. */
  isSifted: boolean;
  onMenu: (folderId: string) => void;
}

export const RecentList = ({
  rows: { sections, files, judged },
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
    const items = sections.flatMap((section): Item[] => {
      const { folderId, files } = section;
      const shown = isSifted ? files.filter(isMarked) : files;
      isAnyShown ||= shown.length > 0;
      if (!folderId) return shown;
      return folders[folderId]?.folded ? [section] : [section, ...shown];
    });
    return { items, isAnyShown };
  }, [sections, folders, isSifted, doubtful]);
  const tellApart = useMemo(() => tellApartIn(files), [files]);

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
              judged={judged}
              onMenu={onMenu}
            />
          ) : (
            <RecentRow
              id={item.id}
              mark={tellApart(item)}
              verdict={judged.get(item.id)?.verdict ?? null}
            />
          )
        }
        ListFooterComponent={
          isSifted && doubtful && !isAnyShown ? (
            <Words tone="dim" className="p-6 text-center">
              {t('library.sift.none')}
            </Words>
          ) : null
        }
      />
    </View>
  );
};
