import { spawn } from 'node:child_process';

const flags = process.argv.slice(2);
const expoFlags = flags.filter((flag) => flag !== '--demo');

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--web', ...expoFlags], {
  cwd: __dirname,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_DEMO: flags.includes('--demo') ? '1' : '' },
});

expo.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => expo.kill());
