import range from 'lodash/range';
import round from 'lodash/round';

import { wrapLongitude } from './coordinates';
import type { Size } from './geometry';
import {
  getDegreesPerPoint,
  type MapCamera,
  projectToViewport,
  unprojectFromViewport,
} from './mapCamera';

const STEPS_DEGREES = [
  0.0001, 0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30,
];
const WIDEST_STEP_DEGREES = 60;
const MIN_LABEL_SPACING = 96;
const SUBDIVISION_COUNT = 5;

export interface GridLine {
  degrees: number;
  /** The x of a meridian or the y of a parallel, in viewport points. */
  offset: number;
  isLabelled: boolean;
}

export interface Graticule {
  meridians: GridLine[];
  parallels: GridLine[];
}

function listLines(from: number, to: number, length: number): Omit<GridLine, 'offset'>[] {
  const minStep = ((to - from) * MIN_LABEL_SPACING) / length;
  const labelStep = STEPS_DEGREES.find((step) => step >= minStep) ?? WIDEST_STEP_DEGREES;
  const lineStep = labelStep / SUBDIVISION_COUNT;
  return range(Math.ceil(from / lineStep), Math.floor(to / lineStep) + 1).map((index) => ({
    degrees: round(index * lineStep, 6),
    isLabelled: index % SUBDIVISION_COUNT === 0,
  }));
}

export function computeGraticule(camera: MapCamera, viewport: Size): Graticule {
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const west = camera.lon - (viewport.width / 2) * degreesPerPoint;
  const east = camera.lon + (viewport.width / 2) * degreesPerPoint;
  const north = unprojectFromViewport({ x: 0, y: 0 }, camera, viewport).lat;
  const south = unprojectFromViewport({ x: 0, y: viewport.height }, camera, viewport).lat;
  return {
    meridians: listLines(west, east, viewport.width).map((line) => ({
      ...line,
      degrees: wrapLongitude(line.degrees),
      offset: (line.degrees - west) / degreesPerPoint,
    })),
    parallels: listLines(south, north, viewport.height).map((line) => ({
      ...line,
      offset: projectToViewport({ lat: line.degrees, lon: camera.lon }, camera, viewport).y,
    })),
  };
}
