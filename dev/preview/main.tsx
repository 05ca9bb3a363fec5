import './compat';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import type { Services } from '../../src/shared/services/environment';
import { createDevConfig } from '../config';
import { browserServices } from './browserServices';
import { PhoneFrame } from './PhoneFrame';

const config = createDevConfig(`${location.origin}/api`);
const services: Services = { ...browserServices };

createRoot(document.getElementById('root')!).render(
  <PhoneFrame>
    <App config={config} services={services} />
  </PhoneFrame>,
);
