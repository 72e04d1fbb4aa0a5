import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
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
import { joinFacts } from '@/helpers/format';

import type { Preview } from './canvas/preview-cache';
import { usePixelFacts } from './Figures';

interface HeaderSheetProps {
  preview: Preview;
  onClose: () => void;
}

const HEIGHTS = ['92%'];

// The library's own parts have spoken names, in English.
const Backdrop = (props: BottomSheetBackdropProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('viewer.header.close')}
      accessibilityHint={t('viewer.header.close')}
    />
  );
};

const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View pointerEvents="none" style={style} className="rounded-t-2xl bg-card" />
);

const Handle = (): ReactNode => (
  <View className="mt-2.5 h-1 w-8 self-center rounded-full bg-dim" />
);

const CardRow = ({ item }: { item: HeaderCard }): ReactElement => (
  <View className="flex-row items-baseline gap-3 border-t border-raised py-1.5">
    <Words kind="strong" tone="good" className="w-[18%] min-w-24">
      {item.key}
    </Words>
    <View className="flex-1 sm:flex-row sm:items-baseline sm:gap-3">
      <Words selectable className="sm:flex-1">
        {item.value}
      </Words>
      {item.kind !== 'commentary' && !!item.comment && (
        <Words kind="caption" tone="dim" className="sm:flex-1">
          {item.comment}
        </Words>
      )}
    </View>
  </View>
);

export const HeaderSheet = ({
  preview,
  onClose,
}: HeaderSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { cards } = preview.frame;
  const pixels = usePixelFacts(preview);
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
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <View className="flex-row items-center gap-3" style={sides}>
        <Words kind="heading">{t('viewer.header.title')}</Words>
        <Words kind="caption" tone="dim" className="flex-1">
          {joinFacts([
            t('viewer.header.cards', { count: cards.length }),
            ...pixels,
          ])}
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
