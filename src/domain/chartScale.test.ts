import { calculateSharePercents, calculateValueAxis } from './chartScale';

it.each([
  { values: [310, 1840], expected: [0, 1000, 2000] },
  { values: [-20, 95], expected: [-60, 0, 60, 120] },
  { values: [0, 0], expected: [0, 1, 2] },
])('covers $values with the ticks $expected', ({ values, expected }) => {
  expect(calculateValueAxis(values).ticks).toEqual(expected);
});

it.each([
  { values: [1, 1, 1], expected: [34, 33, 33] },
  { values: [30, 10, -5], expected: [75, 25, 0] },
  { values: [0, 0, -5], expected: [0, 0, 0] },
])('splits $values into the percentages $expected', ({ values, expected }) => {
  expect(calculateSharePercents(values)).toEqual(expected);
});
