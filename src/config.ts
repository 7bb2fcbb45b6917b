import { version } from '../package.json';

/** Settings of a build. Expo writes the `EXPO_PUBLIC_` variables into the bundle. */
export const CONFIG = {
  version,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@brimlog.app',
};
