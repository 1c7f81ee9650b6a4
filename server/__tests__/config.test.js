import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { COACH_TIMEOUT_MS } from '../../src/domain/limits.js';
import { loadConfig } from '../config.js';
import { RATE_LIMIT_WINDOW_MS } from '../limits/rateLimit.js';

const REQUIRED_VARIABLES = { COACH_MODEL_URL: 'http://127.0.0.1:8080/v1', COACH_MODEL: 'model' };
const MS_PER_DAY = 24 * 60 * 60 * 1000;

describe('loadConfig defaults', () => {
  const config = loadConfig(REQUIRED_VARIABLES);

  it('listens on loopback port 8787', () => {
    assert.deepEqual([config.host, config.port], ['127.0.0.1', 8787]);
  });

  it("times the model out before the app's timeout", () => {
    assert.ok(config.model.timeoutMs < COACH_TIMEOUT_MS);
  });

  it('enables all three spending limits', () => {
    assert.deepEqual(config.limits, { rateLimit: 100, maxInFlight: 32, dailyLimit: 5000 });
  });

  it('keeps one network from exhausting the daily limit', () => {
    const maxWindowsPerDay = MS_PER_DAY / RATE_LIMIT_WINDOW_MS + 1;

    assert.ok(config.limits.rateLimit * maxWindowsPerDay < config.limits.dailyLimit);
  });
});

describe('loadConfig validation', () => {
  it('reads HOST and PORT', () => {
    const config = loadConfig({ ...REQUIRED_VARIABLES, HOST: '::1', PORT: '9000' });

    assert.deepEqual([config.host, config.port], ['::1', 9000]);
  });

  it('reads a list of proxy addresses and ranges', () => {
    const config = loadConfig({ ...REQUIRED_VARIABLES, COACH_TRUSTED_PROXIES: '::1, 127.0.0.0/8' });

    assert.deepEqual(config.trustedProxies, ['::1', '127.0.0.0/8']);
  });

  it('names every missing variable', () => {
    assert.throws(() => loadConfig({}), {
      message: /^COACH_MODEL_URL is required.*\nCOACH_MODEL is required.*$/,
    });
  });

  it('treats a blank variable as missing', () => {
    assert.throws(() => loadConfig({ ...REQUIRED_VARIABLES, COACH_MODEL_URL: ' ' }), {
      message: /^COACH_MODEL_URL is required/,
    });
  });

  it('rejects credentials in COACH_MODEL_URL without repeating them', () => {
    const environment = { ...REQUIRED_VARIABLES, COACH_MODEL_URL: 'http://user:secret@127.0.0.1' };

    assert.throws(() => loadConfig(environment), {
      message: 'COACH_MODEL_URL must be an http:// or https:// URL without credentials',
    });
  });

  const invalidCases = [
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['COACH_MODEL_URL', 'localhost:8080'],
    ['COACH_MODEL_TIMEOUT_MS', String(COACH_TIMEOUT_MS)],
    ['COACH_MAX_TOKENS_FIELD', 'max_length'],
    ['COACH_RATE_LIMIT', '0'],
    ['COACH_MAX_IN_FLIGHT', '1.5'],
    ['COACH_DAILY_LIMIT', 'Infinity'],
    ['COACH_TRUSTED_PROXIES', 'true'],
    ['COACH_TRUSTED_PROXIES', '1'],
    ['COACH_TRUSTED_PROXIES', '0.0.0.0/0'],
    ['COACH_TRUSTED_PROXIES', '127.0.0.1/33'],
    ['COACH_CORS_ORIGIN', '*'],
    ['COACH_CORS_ORIGIN', 'http://localhost:8081/'],
    ['REDIS_URL', 'localhost'],
  ];
  for (const [name, value] of invalidCases) {
    it(`rejects ${name}=${value}`, () => {
      assert.throws(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value }), {
        name: 'ConfigError',
        message: new RegExp(`^${name} must be`),
      });
    });
  }
});
