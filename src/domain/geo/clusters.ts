import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinates } from './coordinates';
import type { Size } from './geometry';
import { getDegreesPerPoint, type MapCamera, unprojectFromViewport } from './mapCamera';

const CLUSTER_RADIUS = 56;
const VIEWPORT_MARGIN = 60;

/** One position on the map, or several whose pins would overlap. */
export interface Cluster<Item> extends Coordinates {
  firstItem: Item;
  itemCount: number;
  listItems: () => Item[];
}

export type ClusterIndex<Item> = (
  zoomLevel: number,
) => Supercluster<{ item: Item }, { item: Item }>;

/** Clusters each zoom level when it is first shown, which costs a tenth of clustering them all. */
export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  const points = items.map((item): PointFeature<{ item: Item }> => ({
    type: 'Feature',
    properties: { item },
    geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
  }));
  return memoize((zoomLevel: number) => {
    // With a reducer set, a cluster keeps the properties of its first point.
    const options = {
      radius: CLUSTER_RADIUS,
      minZoom: zoomLevel,
      maxZoom: zoomLevel,
      reduce: noop,
    };
    return new Supercluster<{ item: Item }, { item: Item }>(options).load(points);
  });
}

/** A cluster sits on its first item, because those, unlike centroids, never overlap. */
export function listVisibleClusters<Item extends Coordinates>(
  index: ClusterIndex<Item>,
  camera: MapCamera,
  viewport: Size,
): Cluster<Item>[] {
  const level = index(Math.floor(camera.zoom));
  const halfSpan = (viewport.width / 2 + VIEWPORT_MARGIN) * getDegreesPerPoint(camera.zoom);
  const getLatitudeAt = (y: number): number =>
    unprojectFromViewport({ x: 0, y }, camera, viewport).lat;
  const north = getLatitudeAt(-VIEWPORT_MARGIN);
  const south = getLatitudeAt(viewport.height + VIEWPORT_MARGIN);

  return level
    .getClusters([camera.lon - halfSpan, south, camera.lon + halfSpan, north], camera.zoom)
    .map(({ properties }) => {
      const { item } = properties;
      const isGroup = 'cluster_id' in properties;
      return {
        lat: item.lat,
        lon: item.lon,
        firstItem: item,
        itemCount: isGroup ? properties.point_count : 1,
        listItems: () =>
          isGroup
            ? level.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
            : [item],
      };
    });
}
