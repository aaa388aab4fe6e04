import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { SessionTokens } from '../api/generated';
import type { IsoDate } from '../domain/periods';

export type Unsubscribe = () => void;

export interface SessionStorage {
  loadSession: () => Promise<SessionTokens | null>;
  saveSession: (session: SessionTokens) => Promise<void>;
  clearSession: () => Promise<void>;
}

export interface Connectivity {
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

/** The picker is visible while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  maximumDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** Everything that differs between a device, the browser preview and a test. */
export interface AppServices {
  httpClient: AxiosInstance;
  sessionStorage: SessionStorage;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
}
