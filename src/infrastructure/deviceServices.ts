import { CameraBarcodeScanner } from './CameraBarcodeScanner';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceFileSharing } from './deviceFileSharing';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureSessionStorage } from './secureSessionStorage';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { WebViewDocument } from './WebViewDocument';
import { createHttpClient } from '../api/httpClient';
import type { AppServices } from '../services/AppServices';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    sessionStorage: secureSessionStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    biometrics: deviceBiometrics,
    fileSharing: deviceFileSharing,
    BarcodeScanner: CameraBarcodeScanner,
    DatePicker: NativeDatePicker,
    HtmlDocumentView: WebViewDocument,
  };
}
