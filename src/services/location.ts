import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Position } from '@/domain/geo/position';

/** Under a forecourt's roof, a fix may never come. */
const PATIENCE_MS = 10_000;

// In a browser, expo-location would otherwise accept a position of any age.
const RECENT_AND_CLOSE = { accuracy: Accuracy.High, maximumAge: 60_000, mayShowUserSettingsDialog: false };

export type LocationPermission = `${PermissionStatus}`;

export interface Locator {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  position(): Promise<Position>;
}

export const deviceLocator: Locator = {
  async permission() {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    // Android also says "denied" once an "Only this time" has run out.
    return Platform.OS === 'android' && status === PermissionStatus.DENIED && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async position() {
    const timeout = new Promise<never>((_, reject) => setTimeout(reject, PATIENCE_MS, new Error('No position.')));
    const { coords } = await Promise.race([getCurrentPositionAsync(RECENT_AND_CLOSE), timeout]);
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
