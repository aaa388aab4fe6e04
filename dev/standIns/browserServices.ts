import { browserFilePicker } from './browserFilePicker';
import { browserFileSharing } from './browserFileSharing';
import { IframeDocument } from './IframeDocument';
import { FakeBackgroundTask, FakeNotificationDisplay } from './push';
import { acceptingBiometrics, noopCrashReporter } from './security';
import { SimulatedBarcodeScanner } from './SimulatedBarcodeScanner';
import { TextDatePicker } from './TextDatePicker';
import type { SessionTokens } from '../../src/api/generated';
import { createHttpClient } from '../../src/api/httpClient';
import { createSocketChannel, createSocketIoOpener } from '../../src/infrastructure/socketChannel';
import { createSocketPushGateway } from '../../src/infrastructure/socketPushGateway';
import type { AppServices, Connectivity, SessionStorage } from '../../src/services/AppServices';

declare global {
  interface Window {
    /** Lets the browser console and end-to-end tests read and tap notifications. */
    notificationDisplay: FakeNotificationDisplay;
  }
}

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

export function createBrowserServices(apiUrl: string): AppServices {
  const realtimeChannel = createSocketChannel(createSocketIoOpener(apiUrl));
  window.notificationDisplay = new FakeNotificationDisplay();
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    realtimeChannel,
    pushGateway: createSocketPushGateway(realtimeChannel),
    notifications: window.notificationDisplay,
    backgroundTask: new FakeBackgroundTask(),
    sessionStorage: browserSessionStorage,
    connectivity: browserConnectivity,
    crashReporter: noopCrashReporter,
    biometrics: acceptingBiometrics,
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    BarcodeScanner: SimulatedBarcodeScanner,
    DatePicker: TextDatePicker,
    HtmlDocumentView: IframeDocument,
  };
}
