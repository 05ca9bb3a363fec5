import './compat';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import type { Services } from '../../src/shared/services/environment';
import { createDevConfig } from '../config';
import { browserTokenStorage } from './browserTokenStorage';
import { PhoneFrame } from './PhoneFrame';

const config = createDevConfig(`${location.origin}/api`);
const services: Services = { tokenStorage: browserTokenStorage };

createRoot(document.getElementById('root')!).render(
  <PhoneFrame>
    <App config={config} services={services} />
  </PhoneFrame>,
);
