import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PersonalBestsScreen } from '@/screens/catches/bests/PersonalBestsScreen';
import { CatchDetailScreen } from '@/screens/catches/detail/CatchDetailScreen';
import { SpeciesScreen } from '@/screens/catches/species/SpeciesScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { TripDetailScreen } from '@/screens/journal/detail/TripDetailScreen';
import { JournalHomeScreen } from '@/screens/journal/list/JournalHomeScreen';
import { JournalList } from '@/screens/journal/list/JournalList';

import type { JournalParams } from './routes';
import { getSelectedId, SplitView } from './SplitView';

const Stack = createNativeStackNavigator<JournalParams>();

export function JournalStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <SplitView
          list={
            <JournalList
              selectedTripId={getSelectedId(state, 'tripId')}
              onOpen={(route) => navigation.reset({ routes: [{ name: 'JournalHome' }, route] })}
            />
          }
        >
          {children}
        </SplitView>
      )}
    >
      <Stack.Screen name="JournalHome" component={JournalHomeScreen} />
      <Stack.Screen name="PersonalBests" component={PersonalBestsScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
      <Stack.Screen name="Species" component={SpeciesScreen} />
    </Stack.Navigator>
  );
}
