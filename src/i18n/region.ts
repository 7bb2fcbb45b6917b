import { getLocales } from 'expo-localization';

export const DEVICE_REGION = getLocales()[0].regionCode ?? 'US';
