import { EMPTY_TRIP_FILTER, filterEntries } from '@/domain/journal/tripFilter';

import { buildEntry, buildSpot } from '../../support/builders';

const spot = buildSpot({ name: 'Rivière Noire' });
const entry = buildEntry({
  spotId: spot.id,
  waterType: 'river',
  notes: 'Windy (very) 5* day at Pa’s dock',
  catches: [{ species: 'Doré', notes: 'Took a leech' }],
});
const otherEntry = buildEntry({ notes: 'Calm day' });

function applyFilter(changes, entries = [entry, otherEntry]) {
  return filterEntries(entries, [spot], { ...EMPTY_TRIP_FILTER, ...changes });
}

it.each(['WINDY', 'riviere', 'dore', 'leech', ' noire  leech ', '(very', '5*', "pa's"])(
  'finds the trip by %j',
  (query) => {
    expect(applyFilter({ query })).toEqual([entry]);
  },
);

it.each(['windy calm', '.*'])('finds nothing for %j', (query) => {
  expect(applyFilter({ query })).toEqual([]);
});

it('keeps trips of any chosen water type', () => {
  expect(applyFilter({ waterTypes: ['river', 'lake'] })).toEqual([entry, otherEntry]);
});

it('combines a spot with the search', () => {
  expect(applyFilter({ spotId: spot.id, query: 'day' })).toEqual([entry]);
});

it.each([
  ['2027-06-30', 1],
  ['2027-07-01', 0],
])(
  'for the single day %s, finds %d trips that start at 21:00 on June 30 in Chicago',
  (date, expectedCount) => {
    const eveningEntry = buildEntry({
      startAt: '2027-07-01T02:00:00.000Z',
      timeZone: 'America/Chicago',
    });

    expect(
      applyFilter({ dateRange: { fromDate: date, toDate: date } }, [eveningEntry]),
    ).toHaveLength(expectedCount);
  },
);
