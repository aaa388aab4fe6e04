import { NativeDatePicker } from './NativeDatePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureSessionStorage } from './secureSessionStorage';
import { createHttpClient } from '../api/httpClient';
import type { AppServices } from '../services/AppServices';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    sessionStorage: secureSessionStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    DatePicker: NativeDatePicker,
  };
}
