import { isIP } from 'node:net';

import { number, object, string } from 'yup';

import { COACH_TIMEOUT_MS } from '../src/domain/limits.js';
import { ConfigError } from './errors.js';

/** Leaves 3 s of the app's timeout for the network and the limit checks. */
const MAX_MODEL_TIMEOUT_MS = COACH_TIMEOUT_MS - 3000;
const HTTP_PROTOCOLS = ['http:', 'https:'];
const REDIS_PROTOCOLS = ['redis:', 'rediss:'];
const ADDRESS_BITS_BY_IP_VERSION = { 4: 32, 6: 128 };

function hasProtocol(text, protocols) {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol);
}

function isModelUrl(text) {
  if (!hasProtocol(text, HTTP_PROTOCOLS)) return false;
  const { username, password } = new URL(text);
  return username === '' && password === '';
}

function isRedisUrl(text) {
  return hasProtocol(text, REDIS_PROTOCOLS);
}

function isOrigin(text) {
  return hasProtocol(text, HTTP_PROTOCOLS) && new URL(text).origin === text;
}

function isAddressRange(text) {
  const [, address, prefixLength] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const addressBits = ADDRESS_BITS_BY_IP_VERSION[isIP(address)];
  return addressBits !== undefined && Number(prefixLength ?? addressBits) <= addressBits;
}

function splitList(text) {
  return text.split(',').map((item) => item.trim());
}

function defineInteger({ min = 1, max = Number.MAX_SAFE_INTEGER } = {}) {
  const range = max === Number.MAX_SAFE_INTEGER ? `of at least ${min}` : `from ${min} to ${max}`;
  const message = `must be an integer ${range}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function defineString(isValid, message) {
  return string().test({ message, skipAbsent: true, test: (text) => isValid(text) });
}

const environmentSchema = object({
  HOST: string().default('127.0.0.1'),
  PORT: defineInteger({ min: 0, max: 65535 }).default(8787),
  COACH_MODEL_URL: defineString(
    isModelUrl,
    'must be an http:// or https:// URL without credentials',
  ).required('is required: the base URL of an OpenAI-compatible API'),
  COACH_MODEL: string().required('is required: the name of the model to call'),
  COACH_MODEL_KEY: string(),
  COACH_MODEL_TIMEOUT_MS: defineInteger({ max: MAX_MODEL_TIMEOUT_MS }).default(
    MAX_MODEL_TIMEOUT_MS,
  ),
  COACH_MAX_TOKENS: defineInteger().default(600),
  COACH_MAX_TOKENS_FIELD: string()
    .oneOf(['max_tokens', 'max_completion_tokens'], 'must be max_tokens or max_completion_tokens')
    .default('max_tokens'),
  COACH_RATE_LIMIT: defineInteger().default(100),
  COACH_MAX_IN_FLIGHT: defineInteger().default(32),
  COACH_DAILY_LIMIT: defineInteger().default(5000),
  COACH_TRUSTED_PROXIES: defineString(
    (text) => splitList(text).every(isAddressRange),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  ),
  COACH_CORS_ORIGIN: defineString(isOrigin, 'must be one origin, such as http://localhost:8081'),
  REDIS_URL: defineString(isRedisUrl, 'must be a redis:// or rediss:// URL'),
  COACH_REDIS_PREFIX: string().default('pourwell:coach:'),
});

function validateEnvironment(environment) {
  const variables = Object.fromEntries(
    Object.keys(environmentSchema.fields).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  try {
    return environmentSchema.validateSync(variables, { abortEarly: false });
  } catch (error) {
    throw new ConfigError(error.inner.map(({ path, message }) => `${path} ${message}`).join('\n'));
  }
}

/**
 * Reads the server's settings from `environment`. A blank variable counts as unset.
 * @throws {ConfigError} With one line for each missing or invalid variable.
 */
export function loadConfig(environment) {
  const variables = validateEnvironment(environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    corsOrigin: variables.COACH_CORS_ORIGIN,
    trustedProxies: variables.COACH_TRUSTED_PROXIES
      ? splitList(variables.COACH_TRUSTED_PROXIES)
      : [],
    model: {
      baseUrl: variables.COACH_MODEL_URL,
      name: variables.COACH_MODEL,
      apiKey: variables.COACH_MODEL_KEY,
      timeoutMs: variables.COACH_MODEL_TIMEOUT_MS,
      maxTokens: variables.COACH_MAX_TOKENS,
      maxTokensField: variables.COACH_MAX_TOKENS_FIELD,
    },
    limits: {
      rateLimit: variables.COACH_RATE_LIMIT,
      maxInFlight: variables.COACH_MAX_IN_FLIGHT,
      dailyLimit: variables.COACH_DAILY_LIMIT,
    },
    redis: { url: variables.REDIS_URL, keyPrefix: variables.COACH_REDIS_PREFIX },
  };
}
