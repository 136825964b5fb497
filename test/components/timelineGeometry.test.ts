import { buildLitPath } from '@/components/sky/moonGeometry';
import { listHourTicks, padToWholeHours } from '@/components/timeline/hourTicks';
import { groupMarkers } from '@/components/timeline/markerGroups';
import {
  computeTimelineGeometry,
  findBarAtX,
  getClampedLeft,
  getTimeAtX,
  getXAtTime,
  PLOT_HEIGHT,
} from '@/components/timeline/timelineGeometry';
import { getDayInterval } from '@/domain/time/localDate';

import { NEW_YORK, OBSERVER } from '../support/builders';

const WIDTH = 330;
const HOUR = 3_600_000;

const computeDay = (date, observer = OBSERVER) =>
  computeTimelineGeometry(observer, getDayInterval(date, NEW_YORK), WIDTH);
const listHours = (date) => listHourTicks(computeDay(date), NEW_YORK).map((tick) => tick.hourOfDay);

it('runs the periods of adjacent days off both edges', () => {
  expect(computeDay('2027-09-14').bars.map((bar) => bar.overflowEdge)).toEqual([
    'left',
    null,
    null,
    null,
    'right',
  ]);
});

it('has no 2 AM on the 23-hour day', () => {
  expect(listHours('2027-03-14').slice(0, 4)).toEqual([0, 1, 3, 4]);
});

it('puts the moonrise of the 23-hour day at 10:22', () => {
  const geometry = computeDay('2027-03-14');
  const { peak } = geometry.bars.find((bar) => bar.window.cause === 'moonrise');

  expect(
    Math.abs(getTimeAtX(geometry, peak.x) - Date.parse('2027-03-14T10:22-04:00')),
  ).toBeLessThanOrEqual(60_000);
});

it('repeats 1 AM on the 25-hour day', () => {
  expect(listHours('2027-11-07').slice(0, 4)).toEqual([0, 1, 1, 2]);
});

it('lines a time up with its hour label on the 25-hour day', () => {
  const geometry = computeDay('2027-11-07');
  const noonTick = listHourTicks(geometry, NEW_YORK).find((tick) => tick.hourOfDay === 12);

  expect(noonTick.x).toBeCloseTo((WIDTH * 13) / 25);
  expect(getXAtTime(geometry, Date.parse('2027-11-07T12:00-05:00'))).toBe(noonTick.x);
});

it('crosses the horizon at the peak of a minor period', () => {
  const { bars, horizonY } = computeDay('2027-09-13');

  expect(bars.find((bar) => bar.window.kind === 'minor').peak.y).toBeCloseTo(horizonY);
});

it.each([0, 28, 70, -90])("keeps the moon's curve inside the plot at latitude %d", (lat) => {
  const { moonCurve } = computeDay('2025-03-07', { ...OBSERVER, lat });

  expect(moonCurve.filter(({ y }) => !(y > 0 && y < PLOT_HEIGHT))).toEqual([]);
});

it('gives a narrow bar a 44-point target', () => {
  const { bars } = computeDay('2027-09-13');
  const minorBar = bars.find((bar) => bar.window.kind === 'minor');

  expect([-21, 21].map((offset) => findBarAtX(bars, minorBar.peak.x + offset))).toEqual([
    minorBar,
    minorBar,
  ]);
});

it('keeps a dragged time inside the day', () => {
  const geometry = computeDay('2027-09-13');

  expect([getTimeAtX(geometry, -50), getTimeAtX(geometry, 999)]).toEqual([
    geometry.range.start,
    geometry.range.end - 60_000,
  ]);
});

it('keeps a label inside the chart at both ends', () => {
  expect([getClampedLeft(0, 70, WIDTH), getClampedLeft(WIDTH, 70, WIDTH)]).toEqual([0, WIDTH - 70]);
});

it('labels only midnights on a 72-hour trip', () => {
  const start = Date.parse('2027-09-13T06:00-04:00');

  const ticks = listHourTicks({ range: { start, end: start + 72 * HOUR }, width: WIDTH }, NEW_YORK);

  expect(ticks.filter((tick) => tick.isLabelled).map((tick) => tick.hourOfDay)).toEqual([0, 0, 0]);
});

it('pads a trip to whole hours of a zone with a 45-minute offset', () => {
  const parseTime = (time) => Date.parse(`2027-09-13T${time}+05:45`);

  const range = padToWholeHours(
    { start: parseTime('05:45'), end: parseTime('12:10') },
    'Asia/Kathmandu',
  );

  expect(range).toEqual({ start: parseTime('05:00'), end: parseTime('13:00') });
});

it('groups catch markers that would overlap', () => {
  const markers = [100, 110, 200].map((timeMs) => ({ timeMs, isRecord: timeMs === 110 }));

  const groups = groupMarkers({ range: { start: 0, end: WIDTH }, width: WIDTH }, markers);

  expect(groups.map(({ xs, hasRecord }) => [xs.length, hasRecord])).toEqual([
    [2, true],
    [1, false],
  ]);
});

it.each([
  ['crescent', 0.25, 'A 25 50 0 0 0'],
  ['gibbous', 0.75, 'A 25 50 0 0 1'],
])('bends the terminator of a waxing %s moon', (_name, litFraction, expectedArc) => {
  expect(buildLitPath(50, litFraction, true)).toContain(expectedArc);
});
