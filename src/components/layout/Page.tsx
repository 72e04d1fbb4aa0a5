import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/controls/BackButton';

import { Words } from './Words';

interface PageProps {
  title: string;
  /** Makes this a full-screen page with a back button, not one beside the rail. */
  onBack?: () => unknown;
  /** At the end of the title's line. */
  tools?: ReactNode;
  /** Round actions at the bottom right. They get a lane, so that they cover nothing. */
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
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: onBack ? left : 0,
      }}
    >
      <View
        className={`min-h-14 flex-row items-center gap-1.5 pr-4 ${onBack ? 'pl-1.5' : 'pl-4'}`}
      >
        {onBack && <BackButton onPress={onBack} />}
        <Words kind="title" numberOfLines={1} className="flex-1">
          {title}
        </Words>
        {tools}
      </View>
      <View className="flex-1 flex-row">
        <View className={`flex-1 gap-2 pl-4 ${actions ? '' : 'pr-4'}`}>
          {children}
        </View>
        {actions && (
          <View className="w-[92px] items-center justify-end gap-2 pb-3">
            {actions}
          </View>
        )}
      </View>
    </View>
  );
};
