import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const DIGITS_PATTERN = /^\d*$/;
const GTIN_LENGTHS = [8, 12, 13, 14];

export type ProductQuery =
  { barcode: string; search?: undefined } | { barcode?: undefined; search: string };

interface ProductLookup {
  text: string;
  query: ProductQuery | null;
  wasScanned: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
  submitScan: (barcode: string) => void;
}

function buildTypedQuery(text: string, isSubmitted: boolean): ProductQuery | null {
  if (!DIGITS_PATTERN.test(text)) {
    return { search: text };
  }
  // An incomplete barcode is not looked up, so "Product not found" does not appear while typing.
  const isComplete = GTIN_LENGTHS.includes(text.length) || (isSubmitted && text !== '');
  return isComplete ? { barcode: text } : null;
}

export function useProductLookup(): ProductLookup {
  const [{ text, source }, setInput] = useState<{
    text: string;
    source: 'typing' | 'submit' | 'scan';
  }>({ text: '', source: 'typing' });
  const debouncedText = useDebouncedValue(text);
  const effectiveText = source === 'typing' && text !== '' ? debouncedText : text;
  return {
    text,
    query:
      source === 'scan'
        ? { barcode: text }
        : buildTypedQuery(effectiveText.trim(), source === 'submit'),
    wasScanned: source === 'scan',
    changeText: (newText) => setInput({ text: newText, source: 'typing' }),
    submitText: () => setInput({ text, source: 'submit' }),
    submitScan: (barcode) => setInput({ text: barcode, source: 'scan' }),
  };
}
