import { version } from '../package.json';

/** Settings of a build. Expo writes the `EXPO_PUBLIC_` variables into the bundle. */
export const CONFIG = {
  version,
  server: process.env.EXPO_PUBLIC_SERVER_URL ? { baseURL: process.env.EXPO_PUBLIC_SERVER_URL } : null,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@brimlog.app',
  googleMapsKeys: {
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    web: process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY,
  },
};
