import { fileSharing } from '../fileSharing';
import { printer } from '../printer';

export function createTransferServices() {
  return { fileSharing, printer };
}
