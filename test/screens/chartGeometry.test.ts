import { getForecast } from '@/domain/forecast/forecastCache';
import { computeHistoryGeometry } from '@/screens/catches/species/historyGeometry';
import {
  computeSunArcGeometry,
  SUN_ARC_HEIGHT,
  SUN_HORIZON_Y,
} from '@/screens/forecast/sun/sunArcGeometry';

import { OBSERVER } from '../support/builders';

describe('sun arc', () => {
  it('meets the horizon at sunrise', () => {
    const forecast = getForecast(OBSERVER, '2027-09-13');

    expect(computeSunArcGeometry(forecast, 330).getSunPoint(forecast.sunrises[0]).y).toBeCloseTo(
      SUN_HORIZON_Y,
      1,
    );
  });

  it('stays visible below the horizon in the polar night', () => {
    const { curve } = computeSunArcGeometry(
      getForecast({ ...OBSERVER, lat: 80 }, '2027-12-21'),
      330,
    );

    expect(curve.filter(({ y }) => y <= SUN_HORIZON_Y || y >= SUN_ARC_HEIGHT)).toEqual([]);
  });
});

describe('record history', () => {
  const SIZE = { width: 300, height: 140 };
  const history = [
    { timeMs: 0, value: 1, isRecord: true },
    { timeMs: 1e9, value: 2.5, isRecord: true },
  ];

  it('holds each record level until the next one', () => {
    const {
      recordPoints: [first, second],
      stepPoints,
    } = computeHistoryGeometry(history, 'kilogram', SIZE);

    expect(stepPoints).toEqual([
      first,
      { x: second.x, y: first.y },
      second,
      { x: SIZE.width, y: second.y },
    ]);
  });

  it('puts round ticks in the display unit', () => {
    expect(
      computeHistoryGeometry(history, 'pound', SIZE).valueTicks.map((tick) => tick.value),
    ).toEqual([0, 2, 4, 6]);
  });

  it('centers a single catch', () => {
    expect(computeHistoryGeometry(history.slice(0, 1), 'kilogram', SIZE).recordPoints[0].x).toBe(
      173,
    );
  });
});
