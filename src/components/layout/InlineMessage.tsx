import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';

import { Glyph } from './Glyph';
import { useAnnouncement } from './use-announcement';
import { Words } from './Words';

const ICONS = {
  bad: 'alert-circle',
  warn: 'alert',
  dim: 'information-outline',
  good: 'check-circle',
} as const;

interface InlineMessageProps {
  phrase: Phrase;
  tone?: keyof typeof ICONS;
  /** Buttons that fix it. */
  children?: ReactNode;
  onDismiss?: () => void;
}

export const InlineMessage = ({
  phrase,
  tone = 'bad',
  children,
  onDismiss,
}: InlineMessageProps): ReactNode => {
  const { t } = useTranslation();
  const words = usePhrase()(phrase);
  useAnnouncement(tone === 'bad' ? words : null);
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className="flex-row items-center gap-2 rounded-lg border border-outline bg-page py-1 pl-3 pr-1"
    >
      <Glyph name={ICONS[tone]} size={18} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Words className="shrink grow basis-40 py-1">{words}</Words>
        {children}
      </View>
      {onDismiss && (
        <GlyphButton
          icon="close"
          tone="dim"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};
