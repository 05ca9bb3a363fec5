/** Entry point of debug builds on a phone or an emulator. */

import 'react-native-get-random-values';

import { DEV_API_URL } from '@env';

import { registerApp } from '../src/app/registerApp';
import { deviceServices } from '../src/native/deviceServices';
import { createDevConfig } from './config';
import { addBillingMenuItems } from './fakes/billingDevMenu';
import { FakeBilling } from './fakes/FakeBilling';
import { FakePush } from './fakes/FakePush';

const billing = new FakeBilling();
addBillingMenuItems(billing);

registerApp({
  config: createDevConfig(DEV_API_URL ?? 'http://localhost:3000'),
  services: { ...deviceServices, billing, push: new FakePush() },
});
