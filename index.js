import 'react-native-get-random-values';

import { API_URL, PRIVACY_URL, SUPPORT_EMAIL, TERMS_URL } from '@env';

import { version } from './package.json';
import { registerApp } from './src/app/registerApp';
import { deviceServices } from './src/native/deviceServices';

if (!API_URL?.startsWith('https://') || !SUPPORT_EMAIL || !TERMS_URL || !PRIVACY_URL) {
  throw new Error('.env must set API_URL (https), SUPPORT_EMAIL, TERMS_URL and PRIVACY_URL');
}

registerApp({
  config: {
    apiUrl: API_URL,
    version,
    supportEmail: SUPPORT_EMAIL,
    termsUrl: TERMS_URL,
    privacyUrl: PRIVACY_URL,
  },
  services: deviceServices,
});
