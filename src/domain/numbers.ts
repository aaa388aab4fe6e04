import memoize from 'lodash/memoize';

/** A decimal string from the API, or a number. */
export type Numeric = string | number;

export const MISSING_VALUE = '—';
const MINUS_SIGN = '−';
const MAX_UNIT_PRICE_DECIMALS = 6;
const MAX_QUANTITY_DECIMALS = 3;

// Hermes has no compact notation in Intl.NumberFormat.
const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

// Constructing an Intl.NumberFormat is slow on Hermes.
const getNumberFormat = memoize(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat('en-US', options),
  (options) => JSON.stringify(options),
);

function formatWithOptions(value: Numeric, options: Intl.NumberFormatOptions): string {
  // Adding 0 normalizes -0.
  return getNumberFormat(options)
    .format(Number(value) + 0)
    .replace('-', MINUS_SIGN);
}

export function formatCurrency(amount: Numeric | null, currency: string): string {
  return amount === null
    ? MISSING_VALUE
    : formatWithOptions(amount, { style: 'currency', currency });
}

/** Like `formatCurrency`, but keeps decimals below the minor unit: €0.0124. */
export function formatUnitPrice(amount: Numeric, currency: string): string {
  return formatWithOptions(amount, {
    style: 'currency',
    currency,
    maximumFractionDigits: MAX_UNIT_PRICE_DECIMALS,
  });
}

/** Formats an axis label: 1500 becomes 1.5k, or €1.5k with a currency. */
export function formatCompact(value: number, currency?: string): string {
  const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(value) >= divisor);
  const digits = formatWithOptions(value / (unit?.divisor ?? 1), {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: 0,
    maximumFractionDigits: 2,
  });
  return digits + (unit?.suffix ?? '');
}

export function formatNumber(value: Numeric): string {
  return formatWithOptions(value, { maximumFractionDigits: MAX_QUANTITY_DECIMALS });
}

export function formatPercent(percent: Numeric | null, decimalCount = 1): string {
  if (percent === null) {
    return MISSING_VALUE;
  }
  const options = { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
  return `${formatWithOptions(percent, options)}%`;
}
