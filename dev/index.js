import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createDevServices } from './createDevServices';

const options = Object.fromEntries(new URLSearchParams(window.location.search));
const services = createDevServices(options);

registerRootComponent(() => <App services={services} />);
