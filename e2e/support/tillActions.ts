import { randomUUID } from 'node:crypto';

import { callIntegrationApi, createUniqueName, sendRecord, TILL_KEYS } from './integration';

const TILL_KEY = TILL_KEYS['Harbour Kitchen']['Till 2'];
const STAFF = { externalId: 'e2e-17', name: 'Cashier 17' };

/** Opens a receipt for two soups, €13.40 in total, at Harbour Kitchen. */
export function sendReceipt(fields: object): Promise<void> {
  return sendRecord(TILL_KEY, 'receipts', {
    version: 1,
    number: createUniqueName('HK-'),
    type: 'sale',
    status: 'open',
    serviceType: 'counter',
    openedAt: new Date().toISOString(),
    staff: STAFF,
    lines: [
      {
        sku: 'E2E-SOUP',
        name: 'Pumpkin soup',
        quantity: '2',
        unitPrice: '6.70',
        taxRate: '10',
        totalAmount: '13.40',
      },
    ],
    totalAmount: '13.40',
    ...fields,
  });
}

/** Cancels a new receipt at the instant `at`, and returns the receipt's number. */
export async function cancelReceipt(at = new Date()): Promise<string> {
  const receipt = { externalId: randomUUID(), number: createUniqueName('HK-') };
  await sendReceipt({ ...receipt, status: 'cancelled', openedAt: at.toISOString() });
  await sendRecord(TILL_KEY, 'events', {
    type: 'receipt_cancel',
    at: at.toISOString(),
    staff: STAFF,
    receiptNo: receipt.number,
    receiptExternalId: receipt.externalId,
    amount: '13.40',
    reason: 'Guest left',
  });
  return receipt.number;
}

export async function acknowledgeMessage(text: string): Promise<void> {
  const { items } = await callIntegrationApi<{ items: { id: string; text: string }[] }>(
    TILL_KEY,
    'GET',
    'messages',
  );
  const message = items.find((item) => item.text === text);
  await callIntegrationApi(TILL_KEY, 'POST', `messages/${message?.id}/acknowledge`);
}
