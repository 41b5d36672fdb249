import { z } from 'zod';
import { MAX_SOURCE_MODEL_LENGTH } from '@contracts/templateExtraction';

/** Leaves the app, which gives up after 30 s, time to upload the photo and receive the error. */
const MAX_MODEL_TIMEOUT_MS = 25_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(value: string): boolean {
  if (!URL.canParse(value)) return false;
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}

const requiredStringSchema = z.string({ error: 'is required' });
const integerSchema = z.coerce.number({ error: 'must be an integer' }).int('must be an integer');

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(8080),
  MODEL_BASE_URL: requiredStringSchema.refine(
    isSecureUrl,
    'must be an https URL, or an http URL on loopback',
  ),
  MODEL_API_KEY: requiredStringSchema.regex(
    /^[!-~]+$/,
    'must be printable ASCII without whitespace',
  ),
  MODEL_ID: requiredStringSchema.max(MAX_SOURCE_MODEL_LENGTH),
  MODEL_TIMEOUT_MS: integerSchema.min(1).max(MAX_MODEL_TIMEOUT_MS).default(MAX_MODEL_TIMEOUT_MS),
  HOURLY_CLIENT_LIMIT: integerSchema.min(1).default(10),
  DAILY_REQUEST_CAP: integerSchema.min(1).default(500),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
});

export type BackendConfig = z.infer<typeof environmentSchema>;

/** Treats an empty variable as unset. Throws an error that names each invalid variable, never its value. */
export function parseConfig(environment: Record<string, string | undefined>): BackendConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid environment variables (see docs/backend.md):', ...lines].join('\n'));
}
