import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, it} from 'vitest';
import {configSchema, listenerVariablesSchema, parseEnvironment} from '../src/config.js';

const example = parseEnv(
  readFileSync(new URL('../.env.example', import.meta.url), 'utf8'),
) as NodeJS.ProcessEnv;

it('lists every variable in .env.example', () => {
  expect(Object.keys(example).sort()).toEqual(Object.keys(configSchema.shape).sort());
});

it('states the actual defaults in .env.example', () => {
  for (const [name, schema] of Object.entries(configSchema.shape)) {
    expect(schema.safeParse(example[name] || undefined).data, name).toBe(
      schema.safeParse(undefined).data,
    );
  }
});

it('treats a blank variable as unset', () => {
  expect(parseEnvironment(listenerVariablesSchema, {HOST: ' ', PORT: ''})).toEqual({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

it('trims a value', () => {
  expect(parseEnvironment(listenerVariablesSchema, {HOST: ' ::1\r'}).HOST).toBe('::1');
});

it.for([
  ['DATABASE_URL', 'mysql://database', 'must be a postgres:// URL'],
  ['HASH_SECRET', 'short', 'must have at least 32 characters'],
  ['IMAGE_MODEL_URL', 'models.example.com', 'must be an http(s) URL'],
  ['PORT', 'http', 'must be a number'],
  [
    'PLAY_SERVICE_ACCOUNT_FILE',
    'missing.json',
    'missing.json is not a readable service account key',
  ],
  [
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    'package.json',
    'package.json is not a readable X.509 certificate',
  ],
] as const)('names the cause of an invalid %s', ([name, value, cause]) => {
  expect(() => parseEnvironment(configSchema, {[name]: value})).toThrow(`${name}: ${cause}`);
});
