import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { changeSettings } from '@/actions/settings';
import type { ViewControl } from '@/actions/viewer/view-control';
import { Tappable } from '@/components/controls/Tappable';
import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { useHardwareBack } from '@/components/layout/use-hardware-back';
import { Words } from '@/components/layout/Words';
import type { FrameInfo } from '@/fits/frame-info';
import { useSetting } from '@/stores/settings.store';

interface ViewerMenuProps {
  info: FrameInfo;
  control: ViewControl;
  onPattern: () => void;
  onClose: () => void;
}

/** What is chosen once and then left alone. */
export const ViewerMenu = ({
  info,
  control,
  onPattern,
  onClose,
}: ViewerMenuProps): ReactNode => {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const { stretch, histFull } = control.store.getState();
  const isMidtones = stretch.curve === 'midtones';
  const turnPortrait = useSetting('turnPortrait');
  useHardwareBack(onClose);

  const item = (
    icon: GlyphName,
    label: string,
    choose: () => void,
    isOn?: boolean,
  ): ReactNode => (
    <Tappable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      label={label}
      onPress={() => {
        onClose();
        choose();
      }}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Glyph name={icon} tone="dim" />
      <Words className="grow">{label}</Words>
      <Glyph
        name={
          isOn === undefined
            ? 'chevron-right'
            : isOn
              ? 'checkbox-marked'
              : 'checkbox-blank-outline'
        }
        tone={isOn ? 'good' : 'dim'}
      />
    </Tappable>
  );
  return (
    <View className="absolute inset-0 z-10">
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        className="flex-1 bg-black/40"
      />
      <View
        role="dialog"
        aria-modal
        aria-label={t('viewer.menu')}
        onAccessibilityEscape={onClose}
        className="absolute rounded-2xl border border-outline bg-card py-1"
        style={{ top: top + 44, right: right + 4 }}
      >
        {item(
          'chart-bell-curve-cumulative',
          t('viewer.curve'),
          () => control.chooseCurve(isMidtones ? 'gamma' : 'midtones'),
          isMidtones,
        )}
        {item(
          'arrow-expand-horizontal',
          t('viewer.histogram.full'),
          () => control.chooseHistogram({ histFull: !histFull }),
          histFull,
        )}
        {info.height > info.width &&
          item(
            'phone-rotate-landscape',
            t('viewer.turn'),
            () => changeSettings({ turnPortrait: !turnPortrait }),
            turnPortrait,
          )}
        {info.channels === 1 &&
          item('checkerboard', t('viewer.pattern.title'), onPattern)}
      </View>
    </View>
  );
};
