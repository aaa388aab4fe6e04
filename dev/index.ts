import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getDevelopmentApiUrl } from './apiUrl';
import type * as DeviceServices from '../src/infrastructure/deviceServices';
import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './standIns/browserServices';

if (Platform.OS === 'web') {
  registerApp(createBrowserServices(getDevelopmentApiUrl(location.host)));
} else {
  const device = require('../src/infrastructure/deviceServices') as typeof DeviceServices;
  registerApp(
    device.createDeviceServices(getDevelopmentApiUrl(Constants.expoConfig?.hostUri ?? 'localhost')),
  );
}
