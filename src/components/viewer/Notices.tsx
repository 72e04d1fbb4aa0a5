import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Messages over the top of the picture, which can still be dragged around them. */
export const Notices = ({ children }: { children: ReactNode }): ReactNode => {
  const { right, left } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute top-2 max-w-xl gap-2"
      style={{ left: left + 8, right: right + 120 }}
    >
      {children}
    </View>
  );
};
