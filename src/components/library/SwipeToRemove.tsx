import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

interface SwipeToRemoveProps {
  onRemove: () => void;
  /** With a mouse, the end of a swipe also counts as a click, which the row has to ignore. */
  children: (isSwiping: () => boolean) => ReactNode;
}

const RemoveBackdrop = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="w-40 flex-row items-center justify-center gap-2 rounded-lg bg-stop"
    >
      <Glyph name="playlist-remove" />
      <Words kind="strong">{t('common.remove')}</Words>
    </View>
  );
};

export const SwipeToRemove = ({
  onRemove,
  children,
}: SwipeToRemoveProps): ReactNode => {
  const swiping = useRef(false);
  return (
    <Swipeable
      renderRightActions={() => <RemoveBackdrop />}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={onRemove}
    >
      {children(() => swiping.current)}
    </Swipeable>
  );
};
