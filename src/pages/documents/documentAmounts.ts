import { formatUnitPrice, MISSING_VALUE } from '../../domain/numbers';

/** Formats an amount in the document's own currency, with every decimal that it states. */
export function formatDocumentAmount(
  amount: string | null,
  { currency }: { currency: string | null },
): string {
  return amount === null || currency === null ? MISSING_VALUE : formatUnitPrice(amount, currency);
}
