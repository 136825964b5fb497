import { feature } from 'topojson-client';
import topology from 'world-atlas/land-110m.json';

import { type Coordinates, wrapLongitude } from './coordinates';

// Antarctica's ring circles the pole, and so does not close on a Mercator map.
const MIN_LATITUDE = -60;

/** Lets longitudes run past ±180, so that a ring that crosses that line stays in one piece. */
function unwrapRing(ring: number[][]): Coordinates[] {
  let previousLon = 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon += wrapLongitude(lon - previousLon);
    return { lat, lon: previousLon };
  });
}

/** Returns the world's coastlines, from Natural Earth at 1:110 million. */
export function listLandOutlines(): Coordinates[][] {
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(unwrapRing)
    .filter((ring) => ring.some(({ lat }) => lat > MIN_LATITUDE));
}
