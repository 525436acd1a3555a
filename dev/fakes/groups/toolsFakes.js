import { createFakeClipboard } from '../createFakeClipboard';
import { createFakeDialer } from '../createFakeDialer';

export function createToolsFakes(options) {
  return { clipboard: createFakeClipboard(options), dialer: createFakeDialer(options) };
}
