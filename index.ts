import { requireHttpsUrl } from './src/domain/apiUrl';
import { createDeviceServices } from './src/infrastructure/deviceServices';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL)));
