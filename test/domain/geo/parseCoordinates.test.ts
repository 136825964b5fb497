import { parseCoordinate } from '@/domain/geo/parseCoordinate';
import { parseCoordinates } from '@/domain/geo/parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    ['40, -75', 40, -75],
    ['40.0, -75.0', 40, -75],
    ['40.0 −75.0', 40, -75],
    ['(40.5,-75.25)', 40.5, -75.25],
    ['44.53N 73.33W', 44.53, -73.33],
    ['44.5300° N, 73.3300° W', 44.53, -73.33],
    ['73.33w 44.53n', 44.53, -73.33],
    ['44,53; -73,33', 44.53, -73.33],
    ['44,53 7,33', 44.53, 7.33],
    ['44,53, 7,33', 44.53, 7.33],
    [`33°51'36"S 151°12'36"E`, -33.86, 151.21],
    ['33°51’36”S 151°12’36”E', -33.86, 151.21],
    ["46°15.018'N 93°42.784'W", 46.2503, -93.71307],
    ['N46 15.018 W93 42.784', 46.2503, -93.71307],
  ])('reads %s', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    });
  });

  it.each(['91, 10', '10, 181', "46°75'N 93°10'W", 'Lake 22', '44.53', '44N 73N', '-44N 73W', ''])(
    'returns null for %j',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

describe('parseCoordinate', () => {
  it.each([
    ['40', 'lat', 40],
    ['-75.0', 'lon', -75],
    ['−75,0', 'lon', -75],
    ['75 W', 'lon', -75],
  ])('reads %j as a %s of %d', (text, axis, value) => {
    expect(parseCoordinate(text, axis)).toEqual({ ok: true, value });
  });

  it.each([
    ['90.1', 'outOfRange'],
    ['75 W', 'notACoordinate'],
    [' ', 'empty'],
  ])('refuses the latitude %j as %s', (text, reason) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ ok: false, reason });
  });
});
