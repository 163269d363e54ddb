import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export interface ServerConfig {
  readonly databaseUrl: string;
  readonly databasePoolSize: number;
  readonly host: string;
  readonly port: number;
  readonly trustedProxies: readonly string[];
  readonly allowedOrigins: readonly string[];
  readonly logLevel: string;
}

function createListSchema(itemSchema: z.ZodString) {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const DATABASE_URL_MESSAGE =
  'must be a PostgreSQL URL, such as postgresql://user:password@localhost/songbough';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: createListSchema(
    z
      .string()
      .refine(
        (proxy) => ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy),
        'must list IP addresses or CIDR ranges',
      ),
  ),
  ALLOWED_ORIGINS: createListSchema(
    z
      .string()
      .refine(
        (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
        'must list origins without a path, such as http://localhost:8081',
      ),
  ),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads the configuration from environment variables. An empty variable counts as unset. */
export function parseConfig(environment: Readonly<Record<string, string | undefined>>): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
    );
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    databasePoolSize: result.data.DATABASE_POOL_SIZE,
    host: result.data.HOST,
    port: result.data.PORT,
    trustedProxies: result.data.TRUSTED_PROXIES,
    allowedOrigins: result.data.ALLOWED_ORIGINS,
    logLevel: result.data.LOG_LEVEL,
  };
}
