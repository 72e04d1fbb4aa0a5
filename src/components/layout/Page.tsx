import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/controls/BackButton';

import { useIsNarrow } from './use-is-narrow';
import { Words } from './Words';

interface PageProps {
  title: string;
  /** Makes this a full-screen page with a back button, not one beside the rail. */
  onBack?: () => unknown;
  /** At the end of the title's line. */
  tools?: ReactNode;
  /** Round actions at the bottom right. They get a lane, so that they cover nothing; in a narrow window it runs along the bottom. */
  actions?: ReactNode;
  children: ReactNode;
}

export const Page = ({
  title,
  onBack,
  tools,
  actions,
  children,
}: PageProps): ReactNode => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  // A full-screen page's title is a name, which its tools must not squeeze out.
  const wraps = isNarrow && !!onBack;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        // The rail takes the inset of its own side.
        paddingBottom: onBack || !isNarrow ? bottom : 0,
        paddingLeft: onBack || isNarrow ? left : 0,
      }}
    >
      <View
        className={`min-h-14 flex-row items-center gap-1.5 pr-4 ${onBack ? 'pl-1.5' : 'pl-4'} ${wraps ? 'flex-wrap py-1.5' : 'flex-nowrap'}`}
      >
        {onBack && <BackButton onPress={onBack} />}
        <Words
          kind="title"
          numberOfLines={wraps ? 2 : 1}
          className={wraps ? 'shrink grow basis-40' : 'flex-1'}
        >
          {title}
        </Words>
        {wraps ? (
          <View className="ml-auto flex-row items-center gap-1.5">{tools}</View>
        ) : (
          tools
        )}
      </View>
      <View className="flex-1 sm:flex-row">
        <View className={`flex-1 gap-2 px-4 ${actions ? 'sm:pr-0' : ''}`}>
          {children}
        </View>
        {actions && (
          <View className="flex-row items-start justify-end gap-2 px-3 pb-3 pt-1 sm:w-[92px] sm:flex-col sm:items-center sm:px-0 sm:pt-0">
            {actions}
          </View>
        )}
      </View>
    </View>
  );
};
