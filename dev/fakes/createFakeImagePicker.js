import { drawSpecimenPage, SPECIMEN_IMAGE_BYTES } from '../fixtures/specimenPassport';

/** Picks a specimen page. With `camera` set to `denied`, the camera permission is refused. */
export function createFakeImagePicker({ camera } = {}) {
  return {
    async pickImage(source) {
      if (source === 'camera' && camera === 'denied') return { isPermissionDenied: true };
      // Jest has no canvas.
      const hasCanvas = 'OffscreenCanvas' in globalThis;
      return { imageBytes: hasCanvas ? await drawSpecimenPage() : SPECIMEN_IMAGE_BYTES };
    },
    recoverPendingImage: async () => ({}),
  };
}
