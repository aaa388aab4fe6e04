import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PriceChanges } from './usePriceChanges';
import type { ProductItem } from '../../api/generated';
import { isLargePriceChange, parsePrice } from '../../domain/prices';
import { useBusiness } from '../../hooks/useBusiness';
import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { useIsOffline } from '../../hooks/useIsOffline';
import { playErrorHaptic } from '../../services/feedback';

export interface PriceFormOptions {
  product: ProductItem;
  changes: PriceChanges;
  onSaved: (confirmation: string) => void;
}

interface PriceForm {
  text: string;
  setText: (text: string) => void;
  /** Undefined while `text` is not a valid price. */
  newPrice: string | undefined;
  errorMessage: string | undefined;
  isDisabled: boolean;
  confirmation: Disclosure;
  submitForm: () => Promise<void>;
  saveWithoutConfirmation: () => Promise<void>;
}

export function usePriceForm({ product, changes, onSaved }: PriceFormOptions): PriceForm {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [requestError, setRequestError] = useState<string>();
  const { price: newPrice, error: parseError } = parsePrice(text, useBusiness().currencyDecimals);
  const inputError = Number(newPrice) === Number(product.price) ? 'unchanged' : parseError;

  async function saveWithoutConfirmation(): Promise<void> {
    confirmation.close();
    if (newPrice === undefined) {
      return;
    }
    const { id: productId, name: productName, price: oldPrice } = product;
    const result = await changes.savePrice({ productId, productName, oldPrice, newPrice });
    if (result.isApplied) {
      onSaved(result.message);
    } else {
      playErrorHaptic();
      setRequestError(result.message);
    }
  }

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    setRequestError(undefined);
    if (newPrice === undefined || inputError || isOffline || changes.isSaving) {
      return;
    }
    if (isLargePriceChange(product.price, newPrice)) {
      Keyboard.dismiss();
      confirmation.open();
    } else {
      await saveWithoutConfirmation();
    }
  }

  return {
    text,
    setText,
    newPrice,
    errorMessage:
      wasSubmitted && inputError && !changes.isSaving
        ? t(`prices.errors.${inputError}`)
        : requestError,
    isDisabled: isOffline,
    confirmation,
    submitForm,
    saveWithoutConfirmation,
  };
}
