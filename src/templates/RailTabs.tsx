import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { waitForRecords } from '@/components/shell/OnceLoaded';
import { Rail } from '@/components/shell/Rail';

export const RailTabs = (): ReactNode => (
  <Tabs
    screenLayout={waitForRecords}
    tabBar={(props) => <Rail {...props} />}
    screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
  />
);
