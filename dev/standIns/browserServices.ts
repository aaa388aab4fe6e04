import type { AxiosInstance } from 'axios';

import { browserFileSharing } from './browserFileSharing';
import { IframeDocument } from './IframeDocument';
import { acceptingBiometrics, noopCrashReporter } from './security';
import { SimulatedBarcodeScanner } from './SimulatedBarcodeScanner';
import { TextDatePicker } from './TextDatePicker';
import type { SessionTokens } from '../../src/api/generated';
import type { AppServices, Connectivity, SessionStorage } from '../../src/services/AppServices';

const SESSION_KEY = 'session';

const browserSessionStorage: SessionStorage = {
  loadSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as SessionTokens | null,
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

export function createBrowserServices(httpClient: AxiosInstance): AppServices {
  return {
    httpClient,
    sessionStorage: browserSessionStorage,
    connectivity: browserConnectivity,
    crashReporter: noopCrashReporter,
    biometrics: acceptingBiometrics,
    fileSharing: browserFileSharing,
    BarcodeScanner: SimulatedBarcodeScanner,
    DatePicker: TextDatePicker,
    HtmlDocumentView: IframeDocument,
  };
}
