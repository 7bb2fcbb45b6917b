import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const sourceMap = z.object({ sources: z.array(z.string()) });

/** The source maps of `expo export` name every file that went into a bundle. */
function bundledFiles(platform: string): string[] {
  const folder = path.join('dist/_expo/static/js', platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
  return maps.flatMap((name) => sourceMap.parse(JSON.parse(readFileSync(path.join(folder, name), 'utf8'))).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  const ours = bundledFiles(platform).filter((file) => !file.includes('node_modules'));
  assert.ok(ours.includes('/App.tsx'), `The ${platform} bundle does not hold the app.`);
  assert.deepEqual(
    ours.filter((file) => /^\/(dev|test|e2e)\/|__tests__/.test(file)),
    [],
  );
  console.log(`${platform}: ${ours.length} files of ours, none from dev/ or test/`);
}
