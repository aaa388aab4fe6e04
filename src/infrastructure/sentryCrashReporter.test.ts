import { type ErrorEvent, init } from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const ACCESS_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
const REFRESH_TOKEN = 'r'.repeat(43);
const PASSWORD = 'secret-password';

const event: ErrorEvent = {
  type: undefined,
  exception: {
    values: [{ type: 'Error', value: `Rejected ${ACCESS_TOKEN} and ${REFRESH_TOKEN}` }],
  },
  request: { headers: { Authorization: `Bearer ${ACCESS_TOKEN}` }, data: { password: PASSWORD } },
  extra: { password: PASSWORD },
  breadcrumbs: [{ message: REFRESH_TOKEN }],
  user: { email: 'owner@example.com' },
  tags: { businessId: 'business-1', userId: 'user-1' },
};

async function buildReport() {
  createSentryCrashReporter('https://key@sentry.example.com/1');
  return jest.mocked(init).mock.lastCall?.[0].beforeSend?.(event, {});
}

it('does not start without a DSN', () => {
  createSentryCrashReporter(undefined);

  expect(init).not.toHaveBeenCalled();
});

it.each([ACCESS_TOKEN, REFRESH_TOKEN, PASSWORD, 'owner@example.com'])(
  'removes %s from a report',
  async (secret) => {
    expect(JSON.stringify(await buildReport())).not.toContain(secret);
  },
);

it('tags a report with businessId only', async () => {
  expect((await buildReport())?.tags).toEqual({ businessId: 'business-1' });
});
