import { suggestNames } from '@/domain/journal/suggestions';

const USAGES = [
  { name: 'Carp', catchCount: 2, lastCaughtAt: '2027-02-01' },
  { name: 'Yellow Perch', catchCount: 40, lastCaughtAt: '2027-01-01' },
  { name: 'Pike', catchCount: 1, lastCaughtAt: '2027-04-01' },
  { name: 'Bass', catchCount: 3, lastCaughtAt: '2027-03-01' },
];

it('lists the latest names, then the most frequent', () => {
  expect(suggestNames(USAGES, [], '')).toEqual(['Pike', 'Bass', 'Yellow Perch', 'Carp']);
});

it('fills the gaps with common names that are not already listed', () => {
  expect(suggestNames(USAGES, ['CARP', 'Walleye'], '').slice(3)).toEqual(['Carp', 'Walleye']);
});

it('narrows as the user types', () => {
  expect(suggestNames(USAGES, ['White Perch'], 'per')).toEqual(['Yellow Perch', 'White Perch']);
});

it('keeps the list still after a suggestion is chosen', () => {
  expect(suggestNames(USAGES, [], 'Bass')).toEqual(suggestNames(USAGES, [], ''));
});
