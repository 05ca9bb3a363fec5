/** Entry point of debug builds on a phone or an emulator. */

import 'react-native-get-random-values';

import { DEV_API_URL } from '@env';

import { registerApp } from '../src/app/registerApp';
import { deviceServices } from '../src/native/deviceServices';
import { createDevConfig } from './config';
import { FakePush } from './fakes/FakePush';

registerApp({
  config: createDevConfig(DEV_API_URL ?? 'http://localhost:3000'),
  services: { ...deviceServices, push: new FakePush() },
});
