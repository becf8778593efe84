import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { bookingScreens } from '../screens/Booking/screens';
import { cardsScreens } from '../screens/Cards/screens';
import { checkInScreens } from '../screens/CheckIn/screens';
import { diaryScreens } from '../screens/Diary/screens';
import { insightsScreens } from '../screens/Insights/screens';
import { membersScreens } from '../screens/Members/screens';
import { settingsScreens } from '../screens/Settings/screens';
import { syncScreens } from '../screens/Sync/screens';
import { templatesScreens } from '../screens/Templates/screens';
import { transferScreens } from '../screens/Transfer/screens';
import type { ScreenTable, StackRoutes } from '../screens/routes';
import { useIsOwner } from '../store/hooks';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import { MainTabs } from './MainTabs';

const Stack = createStackNavigator<StackRoutes>();

const SCREENS: ScreenTable<StackRoutes> = {
  Tabs: { component: MainTabs, access: 'staff' },
  ...bookingScreens,
  ...cardsScreens,
  ...checkInScreens,
  ...diaryScreens,
  ...insightsScreens,
  ...membersScreens,
  ...settingsScreens,
  ...syncScreens,
  ...templatesScreens,
  ...transferScreens,
};

export function StudioNavigator() {
  const isOwner = useIsOwner();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      {Object.entries(SCREENS)
        .filter(([, { access }]) => isOwner || access === 'staff')
        .map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={component as ComponentType}
          />
        ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
