import Mapbox from '@rnmapbox/maps';
import noop from 'lodash/noop';
import once from 'lodash/once';
import { useEffect, useState } from 'react';

import { MapboxMap } from './MapboxMap';
import type { Services } from '../Services';
import type { TileMapProps } from '../views';

/** Without a token, Mapbox is never initialized, because creating a map would crash Android. */
export function createTileMap(accessToken: string | undefined): Services['TileMap'] {
  if (!accessToken) {
    return null;
  }

  const initializeMapbox = once(async () => {
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
  });

  return function TileMap(props: TileMapProps) {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      // After a failure no style loads, so the grid map stays on screen.
      initializeMapbox().then(() => setIsInitialized(true), noop);
    }, []);
    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}
