import { existsSync } from 'node:fs';
import { z } from 'zod';

const file = z.string().refine(existsSync, 'There is no such file');

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CODE_SECRET: z.string().min(32),
  GOOGLE_KEY_FILE: file.optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const appleSchema = z.object({
  APPLE_KEY_FILE: file,
  APPLE_KEY_ID: z.string().min(1),
  APPLE_ISSUER_ID: z.string().min(1),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATE_FILE: file,
});

function check<Settings>(schema: z.ZodType<Settings>, environment: unknown): Settings {
  const { data, error } = schema.safeParse(environment);
  if (error) throw new Error(`These settings are missing or wrong. See .env.example.\n${z.prettifyError(error)}`);
  return data;
}

export function readConfig(environment: Record<string, unknown>) {
  const sellsOnApple = appleSchema.keyof().options.some((name) => environment[name]);
  return { ...check(environmentSchema, environment), apple: sellsOnApple ? check(appleSchema, environment) : null };
}

export type ServerConfig = ReturnType<typeof readConfig>;
