import Supercluster from 'supercluster';

import type { Coordinates } from './coordinates';
import {
  getDegreesPerPoint,
  type MapCamera,
  MAX_ZOOM,
  type Size,
  unprojectFromViewport,
} from './mapCamera';

const CLUSTER_RADIUS = 48;
const VIEWPORT_MARGIN = 60;

/** One position on the map, or several whose pins would overlap. */
export interface Cluster<Item> extends Coordinates {
  firstItem: Item;
  itemCount: number;
  /** The zoom at which the cluster splits, or `null` when no zoom splits it. */
  expansionZoom: number | null;
}

export type ClusterIndex<Item> = Supercluster<{ item: Item }, { item: Item }>;

export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  const index: ClusterIndex<Item> = new Supercluster({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    // With a reducer set, a cluster keeps the properties of its first point.
    reduce: () => {},
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );
}

export function listVisibleClusters<Item>(
  index: ClusterIndex<Item>,
  camera: MapCamera,
  viewport: Size,
): Cluster<Item>[] {
  const halfSpan = (viewport.width / 2 + VIEWPORT_MARGIN) * getDegreesPerPoint(camera.zoom);
  const getLatitudeAt = (y: number): number =>
    unprojectFromViewport({ x: 0, y }, camera, viewport).lat;
  const north = getLatitudeAt(-VIEWPORT_MARGIN);
  const south = getLatitudeAt(viewport.height + VIEWPORT_MARGIN);

  return index
    .getClusters([camera.lon - halfSpan, south, camera.lon + halfSpan, north], camera.zoom)
    .map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties)) {
        return { lat, lon, firstItem: properties.item, itemCount: 1, expansionZoom: null };
      }
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        lat,
        lon,
        firstItem: properties.item,
        itemCount: properties.point_count,
        expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
      };
    });
}
