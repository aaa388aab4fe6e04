const PRICE_PATTERN = /^(\d{0,9})(?:[.,](\d*))?$/;
const CENTS_PER_UNIT = 100;

export type PriceError = 'invalid' | 'notPositive' | 'tooManyDecimals' | 'decimalsNotAllowed';

export type ParsedPrice =
  { price: string; error?: undefined } | { price?: undefined; error: PriceError };

/** Parses a typed price with a decimal point or comma. "1,250" is ambiguous, so it is refused. */
export function parsePrice(text: string, decimalCount: number): ParsedPrice {
  const [, integerDigits = '', fractionDigits = ''] = PRICE_PATTERN.exec(text.trim()) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { error: 'invalid' };
  }
  if (fractionDigits.length > decimalCount) {
    return { error: decimalCount === 0 ? 'decimalsNotAllowed' : 'tooManyDecimals' };
  }
  const price = Number(`${integerDigits}.${fractionDigits}`);
  return price > 0 ? { price: price.toFixed(decimalCount) } : { error: 'notPositive' };
}

function convertToCents(price: string): number {
  return Math.round(Number(price) * CENTS_PER_UNIT);
}

/** True when the price changes by more than 50%. Integer arithmetic keeps the boundary exact. */
export function isLargePriceChange(oldPrice: string, newPrice: string): boolean {
  const oldCents = convertToCents(oldPrice);
  return Math.abs(convertToCents(newPrice) - oldCents) * 2 > oldCents;
}

export function calculatePriceChangePercent(oldPrice: string, newPrice: string): number | null {
  return Number(oldPrice) > 0 ? (Number(newPrice) / Number(oldPrice) - 1) * 100 : null;
}

/** `price` includes tax and `cost` excludes it. Returns null when the cost is unknown. */
export function calculateMarginPercent(
  price: string,
  { cost, taxRate }: { cost: string | null; taxRate: string | null },
): number | null {
  const netPrice = Number(price) / (1 + Number(taxRate) / 100);
  return cost !== null && netPrice > 0 ? (1 - Number(cost) / netPrice) * 100 : null;
}
