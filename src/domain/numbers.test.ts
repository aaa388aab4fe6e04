import { formatCompact, formatCurrency, formatUnitPrice } from './numbers';

it.each([
  ['748957.02', 'GBP', '£748,957.02'],
  ['1440', 'JPY', '¥1,440'],
  ['-20.00', 'EUR', '−€20.00'],
  [-0, 'EUR', '€0.00'],
  [null, 'EUR', '—'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatCurrency(amount, currency)).toBe(expected);
});

it('keeps the decimals of a unit price below one cent', () => {
  expect(formatUnitPrice('0.0124', 'EUR')).toBe('€0.0124');
});

it.each([
  [0, '€0'],
  [1500, '€1.5k'],
  [-2_000_000, '−€2M'],
])('abbreviates %s as %s', (value, expected) => {
  expect(formatCompact(value, 'EUR')).toBe(expected);
});
