import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/controls/GlyphButton';

import { useHardwareBack } from './use-hardware-back';
import { Words } from './Words';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** `top` stays clear of the keyboard; `tall` gives a list the whole height. */
  layout?: 'centre' | 'top' | 'tall';
  children: ReactNode;
}

/**
 * Covers its parent, so it goes beside a Page. It is no native modal, because
 * iOS cannot present a file picker while one of those is closing.
 */
export const Dialog = ({
  title,
  onClose,
  layout = 'centre',
  children,
}: DialogProps): ReactNode => {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <View
      className={`absolute inset-0 z-10 items-center bg-black/80 ${layout === 'top' ? 'justify-start' : 'justify-center'}`}
      style={{
        paddingTop: top + 8,
        paddingRight: right + 16,
        paddingBottom: bottom + 8,
        paddingLeft: left + 16,
      }}
    >
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        aria-label={title}
        className={`w-full shrink gap-2 rounded-2xl border border-outline bg-page px-4 pb-3 pt-1 ${layout === 'tall' ? 'max-h-[640px] max-w-2xl flex-1' : 'max-w-lg'}`}
      >
        <View className="-mr-3 flex-row items-center">
          <Words kind="heading" numberOfLines={2} className="flex-1">
            {title}
          </Words>
          <GlyphButton
            icon="close"
            tone="dim"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </View>
  );
};
