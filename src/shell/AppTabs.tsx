import { OutingStrip } from '@features/follow/OutingStrip';
import { useResumeOuting } from '@features/follow/useResumeOuting';
import { Tabs } from 'expo-router/js-tabs';
import { PillTabBar } from './PillTabBar';

export function AppTabs() {
  useResumeOuting();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <OutingStrip />
          <PillTabBar {...props} />
        </>
      )}
    />
  );
}
