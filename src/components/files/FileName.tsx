import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Words } from '@/components/layout/Words';
import { splitName } from '@/helpers/file-name';

interface FileNameProps extends Pick<
  ComponentProps<typeof Words>,
  'kind' | 'tone' | 'className'
> {
  name: string;
}

/** Up to this length, a phone's own cut in the middle spares the frame number. */
const SHORT_NAME = Platform.OS === 'web' ? 0 : 20;

/** One line that loses its middle, never its frame number. A browser can only cut the end of a text. */
export const FileName = ({
  name,
  kind = 'strong',
  tone,
  className = '',
}: FileNameProps): ReactNode => {
  const line = { kind, tone, numberOfLines: 1 };
  const parts = name.length > SHORT_NAME && splitName(name);
  if (!parts)
    return (
      <Words {...line} ellipsizeMode="middle" className={className}>
        {name}
      </Words>
    );
  const part = (text: string, shrink: string): ReactNode =>
    text !== '' && (
      <Words {...line} className={shrink}>
        {/* A plain space at either end would be dropped. */}
        {text.replace(/^ | $/g, '\u00a0')}
      </Words>
    );
  return (
    <View className={`min-w-0 flex-row overflow-hidden ${className}`}>
      {part(parts.head, 'shrink')}
      {part(parts.kept, 'shrink-0')}
      {part(parts.rest, 'shrink')}
    </View>
  );
};
