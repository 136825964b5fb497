import { createClusterIndex, listVisibleClusters } from '@/domain/geo/clusters';
import { getDistanceKm } from '@/domain/geo/coordinates';
import { computeGraticule } from '@/domain/geo/graticule';
import { listLandOutlines } from '@/domain/geo/landOutlines';
import {
  fitCamera,
  isInViewport,
  panCamera,
  projectToViewport,
  unprojectFromViewport,
  zoomCameraAround,
} from '@/domain/geo/mapCamera';
import { computeScaleBar } from '@/domain/geo/scaleBar';

const VIEWPORT = { width: 400, height: 600 };
const FIT_AREA = { width: 300, height: 500 };
const CAMERA = { lat: 44.5, lon: -73.2, zoom: 9 };
const ACROSS_LONGITUDE_180 = [
  { lat: -16.8, lon: 179.9 },
  { lat: -16.7, lon: -179.8 },
];

it.each([
  ['one spot', [{ lat: 40, lon: -75 }]],
  [
    'distant spots',
    [
      { lat: 25, lon: -80 },
      { lat: 61, lon: -150 },
    ],
  ],
  ['spots on both sides of longitude 180', ACROSS_LONGITUDE_180],
  ['a spot at the pole', [{ lat: 90, lon: 0 }]],
])('fits %s into the viewport', (_description, positions) => {
  const camera = fitCamera(positions, FIT_AREA);

  expect(positions.filter((position) => isInViewport(position, camera, VIEWPORT))).toEqual(
    positions,
  );
});

it('fits spots across longitude 180 the short way around', () => {
  expect(fitCamera(ACROSS_LONGITUDE_180, FIT_AREA).zoom).toBeGreaterThan(8);
});

it('moves the map with the finger', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -40 });

  expect(projectToViewport(CAMERA, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(260),
  });
});

it('keeps the point between the fingers still during a pinch', () => {
  const focalPoint = { x: 50, y: 120 };
  const focus = unprojectFromViewport(focalPoint, CAMERA, VIEWPORT);

  const camera = zoomCameraAround(CAMERA, 1.5, focalPoint, VIEWPORT);

  expect(projectToViewport(focus, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(50),
    y: expect.closeTo(120),
  });
});

it('draws a scale bar as long as the distance that it names', () => {
  const { distance, width } = computeScaleBar(CAMERA, 'metric');

  expect(getDistanceKm(CAMERA, panCamera(CAMERA, { x: width, y: 0 }))).toBeCloseTo(
    distance.value,
    1,
  );
});

it('labels meridians at round degrees', () => {
  const { meridians } = computeGraticule({ ...CAMERA, zoom: 9.5 }, VIEWPORT);

  expect(meridians.filter((line) => line.isLabelled).map((line) => line.degrees)).toEqual([
    -73.3, -73.2, -73.1,
  ]);
});

it('keeps every coastline in one piece across longitude 180', () => {
  const steps = listLandOutlines().flatMap((ring) =>
    ring.map(({ lon }, index) => Math.abs(lon - ring.at(index - 1).lon)),
  );

  expect(steps.length).toBeGreaterThan(4000);
  expect(Math.max(...steps)).toBeLessThan(20);
});

describe('clusters', () => {
  const index = createClusterIndex([
    { id: 'first', lat: 44.5, lon: -73.2 },
    { id: 'neighbor', lat: 44.501, lon: -73.2 },
    { id: 'offScreen', lat: 25, lon: -80 },
  ]);

  it('merges the visible pins that would overlap', () => {
    expect(listVisibleClusters(index, CAMERA, VIEWPORT)).toMatchObject([
      { itemCount: 2, firstItem: { id: 'first' } },
    ]);
  });

  it('splits a cluster once the camera fits its items', () => {
    const [cluster] = listVisibleClusters(index, CAMERA, VIEWPORT);

    const camera = fitCamera(cluster.listItems(), FIT_AREA, 18);

    expect(listVisibleClusters(index, camera, VIEWPORT)).toHaveLength(2);
  });

  it('lists pins on both sides of longitude 180', () => {
    const camera = fitCamera(ACROSS_LONGITUDE_180, FIT_AREA);

    expect(
      listVisibleClusters(createClusterIndex(ACROSS_LONGITUDE_180), camera, VIEWPORT),
    ).toHaveLength(2);
  });
});
