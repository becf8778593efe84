import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HasTabBarContext } from '../components/useBottomInset';
import { DiaryScreen } from '../screens/Diary/DiaryScreen';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import type { TabRoutes } from '../screens/routes';
import { StudioScreen } from '../screens/Settings/StudioScreen';
import { useReminderTaps } from '../screens/Settings/useReminderTaps';
import { TemplatesScreen } from '../screens/Templates/TemplatesScreen';
import { useIsOwner } from '../store/hooks';
import { FloatingTabBar } from './FloatingTabBar';
import { FocusedStoreProvider } from './FocusedStoreProvider';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const isOwner = useIsOwner();
  useReminderTaps();
  return (
    <HasTabBarContext value>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tab.Screen name="Diary" component={DiaryScreen} />
        <Tab.Screen name="Members" component={MembersScreen} />
        {isOwner && <Tab.Screen name="Templates" component={TemplatesScreen} />}
        {isOwner && <Tab.Screen name="Insights" component={InsightsScreen} />}
        <Tab.Screen name="Studio" component={StudioScreen} />
      </Tab.Navigator>
    </HasTabBarContext>
  );
}
