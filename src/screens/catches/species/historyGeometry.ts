import range from 'lodash/range';
import round from 'lodash/round';
import uniqBy from 'lodash/uniqBy';

import type { Point, Size } from '@/domain/geo/geometry';
import type { HistoryPoint } from '@/domain/journal/speciesHistory';
import { MS_PER_HOUR } from '@/domain/time/durations';
import {
  expandInterval,
  getDurationMs,
  getFractionAtTime,
  getTimeAtFraction,
} from '@/domain/time/interval';
import { floorToRoundNumber } from '@/domain/units/roundNumbers';
import { convertFromMetric, type Unit } from '@/domain/units/units';

export const VALUE_AXIS_WIDTH = 46;

const VERTICAL_PADDING = 8;
const TIME_PADDING_FRACTION = 0.05;

export interface HistoryGeometry {
  /** One point per occupied pixel, however many catches share it. */
  catchPoints: Point[];
  recordPoints: Point[];
  /** The corners of the record's stepped line. */
  stepPoints: Point[];
  valueTicks: { value: number; y: number }[];
  /** The times at the start, middle and end of the catches' span. */
  axisTimes: number[];
}

/** `history` is in time order and not empty. Its values are metric, and are plotted in `unit`. */
export function computeHistoryGeometry(
  history: HistoryPoint[],
  unit: Unit,
  { width, height }: Size,
): HistoryGeometry {
  const records = history.filter((point) => point.isRecord);
  const maxValue = convertFromMetric(records.at(-1)?.value ?? 1, unit);
  const tickStep = floorToRoundNumber(maxValue / 2);
  const stepCount = Math.ceil(maxValue / tickStep);
  const span = { start: history[0]?.timeMs ?? 0, end: history.at(-1)?.timeMs ?? 0 };
  const timeRange = expandInterval(
    span,
    Math.max(MS_PER_HOUR, getDurationMs(span) * TIME_PADDING_FRACTION),
  );

  const getY = (value: number): number =>
    height - VERTICAL_PADDING - (value / (stepCount * tickStep)) * (height - 2 * VERTICAL_PADDING);
  const getPoint = ({ timeMs, value }: HistoryPoint): Point => ({
    x: Math.round(
      VALUE_AXIS_WIDTH + getFractionAtTime(timeRange, timeMs) * (width - VALUE_AXIS_WIDTH),
    ),
    y: Math.round(getY(convertFromMetric(value, unit))),
  });

  const recordPoints = records.map(getPoint);
  return {
    catchPoints: uniqBy(history.map(getPoint), ({ x, y }) => y * width + x),
    recordPoints,
    stepPoints: recordPoints.flatMap((point, index) => [
      point,
      { x: recordPoints[index + 1]?.x ?? width, y: point.y },
    ]),
    valueTicks: range(stepCount + 1).map((index) => ({
      value: round(index * tickStep, 6),
      y: getY(index * tickStep),
    })),
    axisTimes: [0, 0.5, 1].map((fraction) => getTimeAtFraction(span, fraction)),
  };
}
