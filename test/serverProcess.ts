import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export function buildServer(): void {
  execSync('npm run build --workspace server', { stdio: 'pipe' });
}

/** Runs the production build on a free port. */
export async function startServerProcess(settings: Record<string, string>) {
  const env = {
    ...process.env,
    PORT: '0',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'test@example.com',
    CODE_SECRET: 'x'.repeat(32),
    ...settings,
  };
  const child = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const [firstLine] = (await once(createInterface(child.stdout), 'line')) as [string];
  const { address } = JSON.parse(firstLine) as { address: { port: number } };

  async function stop() {
    child.kill('SIGTERM');
    await once(child, 'exit');
    return child.exitCode;
  }

  return { address: { baseURL: `http://127.0.0.1:${address.port}` }, pid: child.pid, stop };
}
