/** The native projects register this scheme, so only an address on it comes back to the app. */
export const APP_SCHEME = 'com.businesscameramonitoring';

export const DEFAULT_REDIRECT_URI = `${APP_SCHEME}:/oauth`;
