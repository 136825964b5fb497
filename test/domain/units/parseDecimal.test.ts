import { parseDecimal } from '@/domain/units/parseDecimal';

const KILOGRAMS = { min: 0, max: 700 };
const POUNDS = { min: 0, max: 1543 };
const HECTOPASCALS = { min: 500, max: 1100 };
const CELSIUS = { min: -60, max: 60 };

it.each([
  ['2,75', 2.75, KILOGRAMS],
  [' 2.75 ', 2.75, KILOGRAMS],
  ['.5', 0.5, KILOGRAMS],
  ['5.', 5, KILOGRAMS],
  ['２．５', 2.5, KILOGRAMS],
  ['18 3/4', 18.75, KILOGRAMS],
  ['18-3/4', 18.75, KILOGRAMS],
  ['18¾', 18.75, KILOGRAMS],
  ['½', 0.5, KILOGRAMS],
  ['-18', -18, CELSIUS],
  ['−18', -18, CELSIUS],
  ['-0', 0, CELSIUS],
  ['2,750', 2.75, KILOGRAMS],
  ['0,750', 0.75, POUNDS],
  ['1.250', 1.25, POUNDS],
  ['1,013', 1013, HECTOPASCALS],
  ['1 013', 1013, HECTOPASCALS],
  ['1,013.2', 1013.2, HECTOPASCALS],
  ['1.013,2', 1013.2, HECTOPASCALS],
  ['0', 0, KILOGRAMS],
  ['', null, KILOGRAMS],
  ['  ', null, KILOGRAMS],
])('reads %j as %p', (text, value, range) => {
  expect(parseDecimal(text, range)).toEqual({ ok: true, value });
});

it.each(['abc', '1.2.3', '1e3', '0x10', 'Infinity', '5 3', '183/4', '1/0', '5²', '-', '.'])(
  'refuses %j',
  (text) => {
    expect(parseDecimal(text, POUNDS)).toEqual({ ok: false, reason: 'notANumber' });
  },
);

it.each(['700.1', '-1'])('refuses %j as out of range', (text) => {
  expect(parseDecimal(text, KILOGRAMS)).toEqual({ ok: false, reason: 'outOfRange' });
});

it('reports both readings when both are in range', () => {
  expect(parseDecimal('1,200', POUNDS)).toEqual({
    ok: false,
    reason: 'ambiguous',
    readings: [1200, 1.2],
  });
});
