import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { useAnnouncement } from '@/components/layout/use-announcement';
import { useIsNarrow } from '@/components/layout/use-is-narrow';
import { Words } from '@/components/layout/Words';
import { usePhrase } from '@/i18n/use-phrase';
import { clearNotice, useNotice } from '@/stores/notice.store';

/** In a narrow window the rail and the round actions lie along the bottom. */
const ABOVE_ACTIONS = 184;

export const NoticePill = (): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { top, bottom } = useSafeAreaInsets();
  const lift = useIsNarrow() ? ABOVE_ACTIONS : 12;
  // The Viewer's controls lie along the bottom.
  const [screen]: string[] = useSegments();
  const notice = useNotice((state) => state.notice);
  useAnnouncement(notice && say(notice.phrase));
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      clearNotice,
      notice.undo || notice.isFailure ? 6000 : 3000,
    );
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;

  const undo = (): void => {
    notice.undo?.();
    clearNotice();
  };
  return (
    <View
      role="status"
      className="absolute min-h-11 max-w-[90%] flex-row items-center gap-2 self-center rounded-3xl bg-raised px-4 sm:max-w-[60%]"
      style={{
        ...(screen === 'viewer'
          ? { top: top + 104 }
          : { bottom: bottom + lift }),
        pointerEvents: notice.undo ? 'auto' : 'none',
      }}
    >
      <Glyph
        name={notice.isFailure ? 'alert-circle' : 'check-circle'}
        size={20}
        tone={notice.isFailure ? 'bad' : 'good'}
      />
      <Words numberOfLines={2} className="shrink py-1">
        {say(notice.phrase)}
      </Words>
      {notice.undo && (
        <Tappable
          label={t('common.undo')}
          onPress={undo}
          className="items-center justify-center"
        >
          <Words kind="strong" tone="good">
            {t('common.undo')}
          </Words>
        </Tappable>
      )}
    </View>
  );
};
