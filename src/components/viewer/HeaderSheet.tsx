import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { useHardwareBack } from '@/components/layout/use-hardware-back';
import { Words } from '@/components/layout/Words';
import type { HeaderCard } from '@/fits/cards';
import { colours } from '@/helpers/theme';

interface HeaderSheetProps {
  cards: HeaderCard[];
  onClose: () => void;
}

const HEIGHTS = ['92%'];

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

const CardRow = ({ item }: { item: HeaderCard }): ReactElement => (
  <View className="flex-row items-baseline gap-3 border-t border-raised py-1.5">
    <Words kind="strong" tone="good" className="w-[18%]">
      {item.key}
    </Words>
    <Words selectable className="flex-1">
      {item.value}
    </Words>
    {item.kind !== 'commentary' && (
      <Words kind="caption" tone="dim" className="flex-1">
        {item.comment}
      </Words>
    )}
  </View>
);

export const HeaderSheet = ({
  cards,
  onClose,
}: HeaderSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left + 16, paddingRight: right + 16 };
  useHardwareBack(onClose);
  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its cards from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={t('viewer.header.title')}
      snapPoints={HEIGHTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      topInset={top}
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colours.card }}
      handleStyle={{ paddingBottom: 0 }}
      handleIndicatorStyle={{ backgroundColor: colours.dim }}
    >
      <View className="flex-row items-center gap-3" style={sides}>
        <Words kind="heading">{t('viewer.header.title')}</Words>
        <Words tone="dim" className="flex-1">
          {t('viewer.header.cards', { count: cards.length })}
        </Words>
        <GlyphButton
          icon="close"
          tone="dim"
          label={t('common.close')}
          onPress={onClose}
          className="-mr-2.5"
        />
      </View>
      <BottomSheetFlatList
        data={cards}
        keyExtractor={(_: HeaderCard, index: number) => String(index)}
        renderItem={CardRow}
        initialNumToRender={40}
        contentContainerStyle={{ ...sides, paddingBottom: bottom + 12 }}
      />
    </BottomSheet>
  );
};
