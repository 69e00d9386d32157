import {z} from 'zod';
import {languageServiceEnvSchema} from './generation/language-service.ts';
import {storeEnvSchema} from './modules/purchases/store-env.ts';
import {StartupError} from './startup.ts';

export const envSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string(),
  AUTH_SECRET: z.string().min(32),
  /** The number of proxies in front of the server that append to X-Forwarded-For. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  ...languageServiceEnvSchema.shape,
  ...storeEnvSchema.shape,
});

/** Values are trimmed, and an empty variable counts as unset. */
export function parseEnv<Env>(
  schema: z.ZodType<Env>,
  variables: NodeJS.ProcessEnv,
): Env {
  const entries = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(
      ['Invalid environment variables:', ...lines].join('\n'),
    );
  }
  return result.data;
}
