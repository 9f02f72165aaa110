import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';

// Relative to this file and to dist/main.js, which are at the same depth.
export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));

export interface ServerConfig {
  databaseUrl: string;
  /** AES-256 key for camera credentials. */
  encryptionKey: Buffer;
  host: string;
  port: number;
  trustProxy: boolean | string;
  logLevel: string;
  consoleDirectory: string;
  mediaDirectory: string;
  tileDirectory: string | undefined;
  tileAttribution: string;
  pushRelayUrl: string | undefined;
}

const ENCRYPTION_KEY_REQUIREMENT = 'must be 32 bytes in base64; generate it with: openssl rand -base64 32';

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** Unlike `URL`, `pg` accepts a user without a host, for a socket that the query string names. */
function isConnectionString(text: string): boolean {
  return URL.canParse(text.replace('@/', '@localhost/'));
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@127.0.0.1:5432/headgate')
    .refine(isConnectionString, 'must be a URL; percent-encode special characters in the password'),
  ENCRYPTION_KEY: z
    .base64(ENCRYPTION_KEY_REQUIREMENT)
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, ENCRYPTION_KEY_REQUIREMENT),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), z.string()])
    .refine(
      (value) =>
        typeof value === 'boolean' ||
        value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MEDIA_DIRECTORY: z.string().default('media'),
  TILE_DIRECTORY: z.string().refine(existsSync, 'must be an existing directory').optional(),
  TILE_ATTRIBUTION: z.string().default(''),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }).optional(),
});

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    encryptionKey: variables.ENCRYPTION_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    consoleDirectory: CONSOLE_DIRECTORY,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    tileDirectory: variables.TILE_DIRECTORY,
    tileAttribution: variables.TILE_ATTRIBUTION,
    pushRelayUrl: variables.PUSH_RELAY_URL,
  };
}
