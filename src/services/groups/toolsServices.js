import { clipboard } from '../clipboard';
import { dialer } from '../dialer';

export function createToolsServices() {
  return { clipboard, dialer };
}
