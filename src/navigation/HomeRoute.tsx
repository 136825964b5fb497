import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { ForecastScreen } from '@/screens/forecast/ForecastScreen';
import { FirstLaunchScreen } from '@/screens/onboarding/FirstLaunchScreen';
import { RecoveryScreen } from '@/screens/onboarding/RecoveryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { selectLoadFailure } from '@/store/journal/journalSelectors';
import { selectActiveObserver } from '@/store/location/locationSelectors';

import { JournalStack } from './JournalStack';
import { MainTabBar } from './MainTabBar';
import type { TabParams } from './routes';
import { SpotsStack } from './SpotsStack';

const Tabs = createBottomTabNavigator<TabParams>();

/** The root stack's first route: recovery, first launch, or the five tabs. */
export function HomeRoute(): ReactElement {
  const loadFailure = useAppSelector(selectLoadFailure);
  const hasLocation = useAppSelector((state) => selectActiveObserver(state) !== null);
  if (loadFailure) {
    return <RecoveryScreen failure={loadFailure} />;
  }
  if (!hasLocation) {
    return <FirstLaunchScreen />;
  }
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Forecast" component={ForecastScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Journal" component={JournalStack} />
      <Tabs.Screen name="Spots" component={SpotsStack} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
