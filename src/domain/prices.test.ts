import { calculateMarginPercent, isLargePriceChange, parsePrice } from './prices';

it.each([
  ['12,50', 2, '12.50'],
  ['12.50', 2, '12.50'],
  ['12,5', 2, '12.50'],
  [' ,5', 2, '0.50'],
  ['480', 0, '480'],
])('parses "%s" with %i decimals as %s', (text, decimalCount, price) => {
  expect(parsePrice(text, decimalCount)).toEqual({ price });
});

it.each([
  ['1,250', 2, 'tooManyDecimals'],
  ['1.250', 2, 'tooManyDecimals'],
  ['480.5', 0, 'decimalsNotAllowed'],
  ['0,00', 2, 'notPositive'],
  ['-3', 2, 'invalid'],
  ['1,250.00', 2, 'invalid'],
  ['', 2, 'invalid'],
])('refuses "%s" with %i decimals as %s', (text, decimalCount, error) => {
  expect(parsePrice(text, decimalCount)).toEqual({ error });
});

it.each([
  ['10.00', '15.00', false],
  ['10.00', '15.01', true],
  ['10.00', '5.00', false],
  ['10.00', '4.99', true],
  ['0.70', '1.05', false],
])('classifies %s to %s as large: %s', (oldPrice, newPrice, expected) => {
  expect(isLargePriceChange(oldPrice, newPrice)).toBe(expected);
});

it('calculates the margin on the price before tax', () => {
  expect(calculateMarginPercent('12.00', { cost: '6.00', taxRate: '20' })).toBeCloseTo(40);
});
