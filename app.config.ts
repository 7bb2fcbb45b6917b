import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { APP_ID } from './contract/store';
import { CONFIG } from './src/config';

const { version, googleMapsKeys } = CONFIG;

/** The stores take each number once. */
const BUILD_NUMBER = 1;

const NAVY = '#0D1527';

const CAMERA_REASON = 'Brimlog reads a receipt or a pump from a photo, which never leaves your phone.';
const PHOTOS_REASON = 'Brimlog reads the receipt in a photo that you choose, which never leaves your phone.';
const LOCATION_REASON = 'Brimlog lists the fuel stations near you. The search happens on your phone.';

const config: ExpoConfig = {
  name: 'Brimlog',
  slug: 'brimlog',
  scheme: 'brimlog',
  version,
  icon: `${__dirname}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: `${__dirname}/assets/mark.png`, backgroundColor: NAVY },
    // Libraries ask for these on our behalf, and Brimlog uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: `${__dirname}/assets/icon.png` },
  plugins: [
    'expo-iap',
    'expo-sqlite',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON, cameraPermission: CAMERA_REASON, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // Its own backup rules would leave the database out of the phone's backup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android }],
    'expo-localization',
    ['expo-notifications', { icon: `${__dirname}/assets/notification.png`, color: '#D97706' }],
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: `${__dirname}/assets/mark.png`, imageWidth: 200, backgroundColor: NAVY }],
  ],
};

// expo-notifications asks for the push entitlement, but reminders are scheduled on the phone itself.
export default withEntitlementsPlist(config, (withEntitlements) => {
  delete withEntitlements.modResults['aps-environment'];
  return withEntitlements;
});
