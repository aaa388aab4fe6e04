import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from './environment';
import integrationKeys from '../../dev/integration-keys.json';

export const { backOffice: BACK_OFFICE_KEY, tills: TILL_KEYS } =
  integrationKeys['Harbour Street Group'];

/** Calls `/integration/<path>` and returns the response body, if there is one. */
export async function callIntegrationApi<Body>(
  key: string,
  method: 'GET' | 'POST',
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(`${API_URL}/integration/${path}`, {
    method,
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, text).toBe(true);
  return JSON.parse(text || 'null') as Body;
}

/** Stores one record of `collection`, such as "receipts". `externalId` defaults to a new one. */
export async function sendRecord(key: string, collection: string, record: object): Promise<void> {
  const response = await callIntegrationApi(key, 'POST', collection, {
    [collection]: [{ externalId: randomUUID(), ...record }],
  });
  expect(response).toMatchObject({
    results: [{ status: expect.stringMatching(/created|updated/), detail: null }],
  });
}

/** Returns a name or number that no other test uses. */
export function createUniqueName(prefix: string): string {
  return `${prefix}${randomInt(100_000, 1_000_000)}`;
}

/** Makes a request as every demo till, because a till counts as silent after 10 minutes. */
export async function reportTillsActive(): Promise<void> {
  const keys = Object.values(TILL_KEYS).flatMap((keysByTill) => Object.values(keysByTill));
  await Promise.all(keys.map((key) => callIntegrationApi(key, 'GET', 'messages')));
}
