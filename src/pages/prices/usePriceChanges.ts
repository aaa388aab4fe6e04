import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import {
  type PriceChangeItem,
  type PriceChangeRequest,
  useChangePriceMutation,
} from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../redux/hooks';
import { selectCacheNamespace } from '../../redux/sessionSlice';
import { showSuccessToast } from '../../services/feedback';
import { readJsonList, writeJson } from '../../services/jsonStorage';

const MAX_HISTORY_LENGTH = 20;

export interface PriceChangeDraft extends PriceChangeRequest {
  productName: string;
  /** Set to replace an entry of the history instead of adding one. */
  id?: string;
}

export type PriceChangeRecord = PriceChangeItem & { productName: string };

export interface SaveResult {
  isApplied: boolean;
  message: string;
}

export interface PriceChanges {
  history: PriceChangeRecord[];
  isSaving: boolean;
  savePrice: (draft: PriceChangeDraft) => Promise<SaveResult>;
}

/** Sends price changes and keeps the latest ones on the device, per user and business. */
export function usePriceChanges(): PriceChanges {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const storageKey = `priceHistory:${useAppSelector(selectCacheNamespace)}`;
  const [changePrice] = useChangePriceMutation();
  const [history, setHistory] = useState<PriceChangeRecord[]>([]);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    void readJsonList<PriceChangeRecord>(storageKey).then(setHistory);
  }, [storageKey]);

  async function recordChange(record: PriceChangeRecord): Promise<void> {
    const otherRecords = (await readJsonList<PriceChangeRecord>(storageKey)).filter(
      ({ id }) => id !== record.id,
    );
    const records = [record, ...otherRecords].slice(0, MAX_HISTORY_LENGTH);
    setHistory(records);
    await writeJson(storageKey, records);
  }

  async function sendChange(draft: PriceChangeDraft): Promise<SaveResult> {
    const { productId, productName, oldPrice, newPrice } = draft;
    const at = new Date().toISOString();
    const record = { ...draft, id: draft.id ?? `${productId}/${at}`, at };
    await recordChange({ ...record, status: 'sent' });
    const { error } = await changePrice({ priceChangeRequest: { productId, oldPrice, newPrice } });
    await recordChange({ ...record, status: error ? 'failed' : 'applied' });
    if (error) {
      return {
        isApplied: false,
        message: getErrorMessage(error, { price_changed: t('prices.priceChanged') }),
      };
    }
    const message = t('prices.saved', { name: productName, price: formatAmount(newPrice) });
    showSuccessToast(message);
    return { isApplied: true, message };
  }

  function savePrice(draft: PriceChangeDraft): Promise<SaveResult> {
    setIsSaving(true);
    return sendChange(draft).finally(() => setIsSaving(false));
  }

  return { history, isSaving, savePrice };
}
