import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getDevelopmentApiUrl } from './apiUrl';
import type * as DeviceServices from '../src/infrastructure/deviceServices';
import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './standIns/browserServices';

if (Platform.OS === 'web') {
  registerApp(createBrowserServices(getDevelopmentApiUrl(location.host)));
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A browser must not evaluate the native modules.
  const device = require('../src/infrastructure/deviceServices') as typeof DeviceServices;
  registerApp(
    device.createDeviceServices(getDevelopmentApiUrl(Constants.expoConfig?.hostUri ?? 'localhost')),
  );
}
