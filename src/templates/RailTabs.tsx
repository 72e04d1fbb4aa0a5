import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Rail } from '@/components/shell/Rail';

export const RailTabs = (): ReactNode => (
  <Tabs
    tabBar={(props) => <Rail {...props} />}
    screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
  />
);
