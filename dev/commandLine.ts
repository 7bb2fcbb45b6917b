import path from 'node:path';

/** npm runs a script from the project's root, but a path is typed relative to where npm was called. */
export function typedPath(file: string): string {
  return path.resolve(String(process.env.INIT_CWD ?? '.'), file);
}
