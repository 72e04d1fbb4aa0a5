import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useIsNarrow } from '@/components/layout/use-is-narrow';
import { waitForRecords } from '@/components/shell/OnceLoaded';
import { Rail } from '@/components/shell/Rail';

export const RailTabs = (): ReactNode => {
  const tabBarPosition = useIsNarrow() ? 'bottom' : 'left';
  return (
    <Tabs
      screenLayout={waitForRecords}
      tabBar={(props) => <Rail {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    />
  );
};
