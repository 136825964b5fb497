import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CatchDetailScreen } from '@/screens/catches/detail/CatchDetailScreen';
import { SpeciesScreen } from '@/screens/catches/species/SpeciesScreen';
import { TripDetailScreen } from '@/screens/journal/detail/TripDetailScreen';
import { SpotScreen } from '@/screens/spots/detail/SpotScreen';
import { SpotListPane } from '@/screens/spots/SpotListPane';
import { SpotsHomeScreen } from '@/screens/spots/SpotsHomeScreen';

import type { SpotsParams } from './routes';
import { getSelectedId, SplitView } from './SplitView';

const Stack = createNativeStackNavigator<SpotsParams>();

export function SpotsStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => {
        // Keeping the map's route key keeps its camera.
        const mapRoute = { name: 'SpotsHome', key: state.routes[0]?.key } as const;
        const list = (
          <SpotListPane
            selectedSpotId={getSelectedId(state, 'spotId')}
            onOpen={(spotId) =>
              navigation.reset({ routes: [mapRoute, { name: 'SpotDetail', params: { spotId } }] })
            }
          />
        );
        return <SplitView list={list}>{children}</SplitView>;
      }}
    >
      <Stack.Screen name="SpotsHome" component={SpotsHomeScreen} />
      <Stack.Screen name="SpotDetail" component={SpotScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
      <Stack.Screen name="Species" component={SpeciesScreen} />
    </Stack.Navigator>
  );
}
