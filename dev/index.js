import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createDevServices } from './createDevServices';
import { detachInactiveScreens } from './preview/detachInactiveScreens';
import { PreviewShell } from './preview/PreviewShell';
import { simulateFontScale } from './preview/simulateFontScale';

const options = Object.fromEntries(new URLSearchParams(window.location.search));
const isDesktopWindow = window.innerWidth >= 800 && window.innerHeight >= 500;

// The shell loads this entry again in a phone-sized frame, where it takes the second branch.
if (isDesktopWindow) {
  registerRootComponent(() => <PreviewShell initialOptions={options} />);
} else {
  detachInactiveScreens();
  if (options.fontScale) simulateFontScale(Number(options.fontScale));
  const services = createDevServices(options);
  registerRootComponent(() => <App services={services} />);
}
