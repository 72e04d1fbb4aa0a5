import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';

export interface RemarkProps {
  phrase: Phrase;
  tone: 'warn' | 'dim';
}

/** A warning or a note in small type, where there may be several. */
export const Remark = ({ phrase, tone }: RemarkProps): ReactNode => {
  const say = usePhrase();
  return (
    <View className="flex-row gap-2">
      <Glyph
        name={tone === 'warn' ? 'alert' : 'information-outline'}
        size={16}
        tone={tone}
      />
      <Words
        kind="caption"
        tone={tone === 'warn' ? 'ink' : 'dim'}
        className="flex-1"
      >
        {say(phrase)}
      </Words>
    </View>
  );
};
