import clamp from 'lodash/clamp';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';

import { type Coordinates, toDegrees, toRadians, wrapLongitude } from './coordinates';
import type { Point, Size } from './geometry';

/** The center and zoom of a Web Mercator map that is 512 points wide at zoom 0, as in Mapbox. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
const SPOT_ZOOM = 11;
export const WORLD_CAMERA: MapCamera = { lat: 30, lon: -40, zoom: 0.5 };

export const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LATITUDE = 85.0511;
const EQUATOR_LENGTH_M = 40_075_017;

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Returns 0 at the map's north edge and 1 at its south edge. */
function projectLatitude(lat: number): number {
  const radians = toRadians(clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(worldY: number): number {
  return toDegrees(Math.atan(Math.sinh((0.5 - clamp(worldY, 0, 1)) * 2 * Math.PI)));
}

/** Projects onto the map at zoom 0, whose origin is its northwest corner. */
export function projectToWorld({ lat, lon }: Coordinates): Point {
  return {
    x: (0.5 + lon / 360) * WORLD_SIZE_AT_ZOOM_0,
    y: projectLatitude(lat) * WORLD_SIZE_AT_ZOOM_0,
  };
}

export function getDegreesPerPoint(zoom: number): number {
  return 360 / getWorldSize(zoom);
}

export function getMetersPerPoint({ lat, zoom }: MapCamera): number {
  const visibleLatitude = Math.min(Math.abs(lat), MAX_MERCATOR_LATITUDE);
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(visibleLatitude))) / getWorldSize(zoom);
}

/** Projects onto the copy of the world nearest the camera, so longitude 180 is not an edge. */
export function projectToViewport(target: Coordinates, camera: MapCamera, viewport: Size): Point {
  const worldOffsetY = projectLatitude(target.lat) - projectLatitude(camera.lat);
  return {
    x:
      viewport.width / 2 + wrapLongitude(target.lon - camera.lon) / getDegreesPerPoint(camera.zoom),
    y: viewport.height / 2 + worldOffsetY * getWorldSize(camera.zoom),
  };
}

export function isInViewport(target: Coordinates, camera: MapCamera, viewport: Size): boolean {
  const { x, y } = projectToViewport(target, camera, viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

/** Returns the camera after the map is dragged by `offset`. */
export function panCamera({ lat, lon, zoom }: MapCamera, offset: Point): MapCamera {
  return {
    lat: unprojectLatitude(projectLatitude(lat) - offset.y / getWorldSize(zoom)),
    lon: wrapLongitude(lon - offset.x * getDegreesPerPoint(zoom)),
    zoom,
  };
}

export function unprojectFromViewport(
  point: Point,
  camera: MapCamera,
  viewport: Size,
): Coordinates {
  const offsetToCenter = { x: viewport.width / 2 - point.x, y: viewport.height / 2 - point.y };
  const { lat, lon } = panCamera(camera, offsetToCenter);
  return { lat, lon };
}

export function zoomCamera(camera: MapCamera, zoomDelta: number): MapCamera {
  return { ...camera, zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

/** Zooms while the coordinates under `focalPoint` stay under it. */
export function zoomCameraAround(
  camera: MapCamera,
  zoomDelta: number,
  focalPoint: Point,
  viewport: Size,
): MapCamera {
  const focus = unprojectFromViewport(focalPoint, camera, viewport);
  return panCamera(zoomCamera({ ...focus, zoom: camera.zoom }, zoomDelta), {
    x: focalPoint.x - viewport.width / 2,
    y: focalPoint.y - viewport.height / 2,
  });
}

/** Centers on a position, zooming in if the map is too far out to show its surroundings. */
export function focusCamera({ lat, lon }: Coordinates, currentZoom = MIN_ZOOM): MapCamera {
  return { lat, lon, zoom: Math.max(currentZoom, SPOT_ZOOM) };
}

/** Returns the shortest arc of longitude that covers `positions`: all but their widest gap. */
function findLongitudeArc(positions: Coordinates[]): { west: number; span: number } {
  const longitudes = positions.map(({ lon }) => lon).sort((first, second) => first - second);
  const lastLongitude = longitudes.at(-1) ?? 0;
  const gaps = longitudes.map((lon, index) => ({
    east: lon,
    span: lon - (longitudes[index - 1] ?? lastLongitude - 360),
  }));
  const widestGap = maxBy(gaps, 'span') ?? { east: 0, span: 360 };
  return { west: widestGap.east, span: 360 - widestGap.span };
}

/** Returns the camera that shows all `positions` inside a centered area of size `area`. */
export function fitCamera(positions: Coordinates[], area: Size, maxZoom = SPOT_ZOOM): MapCamera {
  const worldYs = positions.map(({ lat }) => projectLatitude(lat));
  const top = min(worldYs);
  const bottom = max(worldYs);
  if (top === undefined || bottom === undefined) {
    return WORLD_CAMERA;
  }
  const { west, span } = findLongitudeArc(positions);
  const worldSize = Math.min((area.width * 360) / span, area.height / (bottom - top));
  return {
    lat: unprojectLatitude((top + bottom) / 2),
    lon: wrapLongitude(west + span / 2),
    zoom: clamp(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, maxZoom),
  };
}
