import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Dialog } from '@/components/layout/Dialog';
import type { FrameType } from '@/fits/frame-info';
import { FRAME_TYPES } from '@/fits/frame-info';
import { tellApartIn } from '@/helpers/namesakes';
import { recentsOf } from '@/stores/library-order';
import { currentSettings } from '@/stores/settings.store';

import { ChooserRow } from './ChooserRow';

interface LibraryChooserProps {
  type: FrameType | null;
  onAnswer: (ids: string[] | null) => void;
}

export const LibraryChooser = ({
  type,
  onAnswer,
}: LibraryChooserProps): ReactNode => {
  const { t } = useTranslation();
  const [recents] = useState(() => recentsOf(currentSettings().libraryOrder));
  const [tellApart] = useState(() => tellApartIn(recents));
  // Masters and stacks carry a type too, but are not raw frames.
  const idsOf = (wanted: FrameType | null): Set<string> =>
    new Set(
      recents
        .filter(
          ({ info }) =>
            wanted &&
            info.imageType === wanted &&
            (info.combinedCount ?? 1) <= 1,
        )
        .map(({ id }) => id),
    );
  const [first, setFirst] = useState(() => idsOf(type));
  const [ticked, setTicked] = useState(first);
  const tickType = (wanted: FrameType): void => {
    setFirst(idsOf(wanted));
    setTicked(idsOf(wanted));
  };
  const toggle = (id: string): void => {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  };
  const rows = [
    ...recents.filter(({ id }) => first.has(id)),
    ...recents.filter(({ id }) => !first.has(id)),
  ];
  const add = (): void =>
    onAnswer(recentsOf('name').flatMap(({ id }) => (ticked.has(id) ? id : [])));

  return (
    <Dialog
      title={t('files.fromLibrary.title')}
      layout="tall"
      onClose={() => onAnswer(null)}
    >
      <View className="flex-1">
        <FlashList
          key={rows[0]?.id}
          data={rows}
          extraData={ticked}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ChooserRow
              id={item.id}
              mark={tellApart(item)}
              ticked={ticked.has(item.id)}
              onToggle={() => toggle(item.id)}
            />
          )}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {FRAME_TYPES.filter((each) => idsOf(each).size > 0).map((each) => (
          <ActionButton
            key={each}
            label={`${t(`common.type.${each}`)} ×${idsOf(each).size}`}
            onPress={() => tickType(each)}
          />
        ))}
        <ActionButton
          fill="go"
          className="ml-auto"
          label={t('files.fromLibrary.add', { count: ticked.size })}
          disabled={ticked.size === 0}
          onPress={add}
        />
      </View>
    </Dialog>
  );
};
