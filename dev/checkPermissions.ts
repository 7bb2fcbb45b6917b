import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { z } from 'zod';

const permission = z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) });
const plist = z.record(z.string(), z.unknown());

const introspection = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: plist, entitlements: plist }),
      android: z.object({ manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(permission) }) }) }),
    }),
  }),
});

const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { ios, android } = introspection.parse(JSON.parse(output))._internal.modResults;

const asked = android.manifest.manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']);
assert.deepEqual(asked.sort(), [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
]);

// expo-dev-client adds the local network, and takes it out again when a release is built.
const reasons = Object.entries(ios.infoPlist).filter(
  ([key]) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
);
assert.deepEqual(reasons.map(([key]) => key).sort(), [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);
for (const [, sentence] of reasons) assert.match(String(sentence), /^Brimlog /);
assert.deepEqual(ios.entitlements, {});

console.log('The app asks for camera, photos and foreground location only, each in its own words.');
