/** The base address of a Photon server. There is no default: without it, address search fails. */
export const GEOCODER_URL = process.env.EXPO_PUBLIC_GEOCODER_URL;
