import { CameraBarcodeScanner } from './CameraBarcodeScanner';
import { deviceBackgroundTask } from './deviceBackgroundTask';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceNotifications } from './deviceNotifications';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureSessionStorage } from './secureSessionStorage';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { createSocketChannel, createSocketIoOpener } from './socketChannel';
import { createSocketPushGateway } from './socketPushGateway';
import { WebViewDocument } from './WebViewDocument';
import { createHttpClient } from '../api/httpClient';
import type { AppServices } from '../services/AppServices';

export function createDeviceServices(apiUrl: string): AppServices {
  const realtimeChannel = createSocketChannel(createSocketIoOpener(apiUrl));
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    realtimeChannel,
    pushGateway: createSocketPushGateway(realtimeChannel),
    notifications: deviceNotifications,
    backgroundTask: deviceBackgroundTask,
    sessionStorage: secureSessionStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    biometrics: deviceBiometrics,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    BarcodeScanner: CameraBarcodeScanner,
    DatePicker: NativeDatePicker,
    HtmlDocumentView: WebViewDocument,
  };
}
