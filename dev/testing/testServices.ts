import { type AxiosAdapter, AxiosError } from 'axios';
import cloneDeep from 'lodash/cloneDeep';
import isNil from 'lodash/isNil';

import type { SessionTokens } from '../../src/api/generated';
import { createHttpClient } from '../../src/api/httpClient';
import { createSocketChannel } from '../../src/infrastructure/socketChannel';
import type { AppServices, SessionStorage } from '../../src/services/AppServices';
import type { FakeServer } from '../fakeServer/FakeServer';
import { IframeDocument } from '../standIns/IframeDocument';
import { FakeBackgroundTask, FakeNotificationDisplay, FakePushGateway } from '../standIns/push';
import { acceptingBiometrics, noopCrashReporter } from '../standIns/security';
import { SimulatedBarcodeScanner } from '../standIns/SimulatedBarcodeScanner';
import { TextDatePicker } from '../standIns/TextDatePicker';

function createFakeAdapter(server: FakeServer): AxiosAdapter {
  return async (config) => {
    const queryEntries = Object.entries(
      (config.params ?? {}) as Record<string, string | number | null | undefined>,
    );
    const result = await server.handleRequest({
      method: config.method?.toUpperCase() ?? 'GET',
      path: config.url ?? '',
      params: Object.fromEntries(
        queryEntries
          .filter(([, value]) => !isNil(value))
          .map(([name, value]) => [name, String(value)]),
      ),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    });
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      status: result.status,
      statusText: '',
      data: cloneDeep(result.body),
      headers: {},
      config,
    };
    if (result.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

function createMemorySessionStorage(initialSession: SessionTokens | null): SessionStorage {
  let storedSession = initialSession;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => {
      storedSession = session;
    },
    clearSession: async () => {
      storedSession = null;
    },
  };
}

export function createTestServices(server: FakeServer, session: SessionTokens | null): AppServices {
  return {
    httpClient: createHttpClient({ adapter: createFakeAdapter(server) }),
    // The connection attempt never completes, so the app neither polls nor catches up.
    realtimeChannel: createSocketChannel(() => () => undefined),
    pushGateway: new FakePushGateway(),
    notifications: new FakeNotificationDisplay(),
    backgroundTask: new FakeBackgroundTask(),
    sessionStorage: createMemorySessionStorage(session),
    connectivity: { subscribe: () => () => undefined },
    crashReporter: noopCrashReporter,
    biometrics: acceptingBiometrics,
    filePicker: { pickFile: async () => new Blob(['<Invoice/>']) },
    fileSharing: { sharePdf: jest.fn(), shareCsv: jest.fn(), deleteSharedFiles: jest.fn() },
    BarcodeScanner: SimulatedBarcodeScanner,
    DatePicker: TextDatePicker,
    HtmlDocumentView: IframeDocument,
  };
}
