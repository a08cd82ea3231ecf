import { z } from 'zod/v3';

import { mapValues } from '@/shared/domain/objects';

const required = z.string({ required_error: 'is not set' });

const whole = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ message }).int(message).min(min, message).max(max, message);
};

const listOf = (isValid: (item: string) => boolean, message: string) =>
  z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isValid), message);

const isOrigin = (text: string) => URL.canParse(text) && new URL(text).origin === text;
const isNetwork = (text: string) => z.string().ip().or(z.string().cidr()).safeParse(text).success;

export const serverSettings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  DATABASE_POOL_SIZE: whole(1, 1000).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(8787),
  ALLOWED_ORIGINS: listOf(isOrigin, 'must list origins, such as https://app.example.com'),
  TRUSTED_PROXIES: listOf(isNetwork, 'must list IP addresses or ranges, such as 10.0.0.0/8'),
  RATE_LIMIT: whole(1, 1e9).default(3000),
  SIGN_IN_RATE_LIMIT: whole(1, 1e9).default(60),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

export const productionSettings = serverSettings.extend({
  SMTP_URL: required.refine(
    (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
    'must be an smtp:// or smtps:// address',
  ),
  MAIL_FROM: required.includes('@', { message: 'must hold an email address' }),
});

/** Fails naming every setting that is missing or wrong. A blank setting counts as unset. */
export function readSettings<T>(
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  env: Record<string, string | undefined>,
): T {
  const parsed = schema.safeParse(mapValues(env, (value) => value?.trim() || undefined));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path[0]} ${message}`);
  throw new Error(faults.join('; '));
}
