import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { BarcodeScannerProps, DatePickerProps, HtmlDocumentViewProps } from './nativeViews';
import type { BackgroundTask, NotificationDisplay, PushGateway } from './push';
import type { RealtimeChannel } from './realtime';
import type { Biometrics, CrashReporter } from './security';
import type { SessionTokens } from '../api/generated';

export type Unsubscribe = () => void;

export interface SessionStorage {
  loadSession: () => Promise<SessionTokens | null>;
  saveSession: (session: SessionTokens) => Promise<void>;
  clearSession: () => Promise<void>;
}

export interface Connectivity {
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface FilePicker {
  /** Resolves to a value for `FormData`, or to null if the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<Blob | null>;
}

/** Sharing opens the system's share sheet. `title` becomes the file name. */
export interface FileSharing {
  sharePdf: (document: { title: string; html: string; isLandscape?: boolean }) => Promise<void>;
  shareCsv: (document: { title: string; csv: string }) => Promise<void>;
  deleteSharedFiles: () => void;
}

/** Everything that differs between a device, the browser preview and a test. */
export interface AppServices {
  httpClient: AxiosInstance;
  realtimeChannel: RealtimeChannel;
  pushGateway: PushGateway;
  notifications: NotificationDisplay;
  backgroundTask: BackgroundTask;
  sessionStorage: SessionStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  biometrics: Biometrics;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlDocumentView: ComponentType<HtmlDocumentViewProps>;
}
