import { createFakeFileSharing } from '../createFakeFileSharing';
import { createFakePrinter } from '../createFakePrinter';

export function createTransferFakes() {
  return { fileSharing: createFakeFileSharing(), printer: createFakePrinter() };
}
