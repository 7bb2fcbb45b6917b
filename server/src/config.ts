import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CODE_SECRET: z.string().min(32),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

export function readConfig(environment: Record<string, unknown>): ServerConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`These settings are missing or wrong. See .env.example.\n${z.prettifyError(error)}`);
  return data;
}
