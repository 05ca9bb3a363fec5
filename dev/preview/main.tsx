import './compat';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import type { Services } from '../../src/shared/services/environment';
import { createDevConfig } from '../config';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakePush } from '../fakes/FakePush';
import { browserServices } from './browserServices';
import { PhoneFrame } from './PhoneFrame';

const config = createDevConfig(`${location.origin}/api`);
const fakeBilling = new FakeBilling();
const fakePush = new FakePush();
// `?billing=none` shows the Paywall as a release build does.
const hasBilling = new URLSearchParams(location.search).get('billing') !== 'none';
const services: Services = {
  ...browserServices,
  billing: hasBilling ? fakeBilling : undefined,
  push: fakePush,
};

// Lets the browser's console and the end-to-end tests control the fakes.
Object.assign(window, { fakeBilling, fakePush });

createRoot(document.getElementById('root')!).render(
  <PhoneFrame>
    <App config={config} services={services} />
  </PhoneFrame>,
);
