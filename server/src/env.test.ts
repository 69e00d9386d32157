import {expect, it} from 'vitest';
import {envSchema, parseEnv} from './env.ts';
import {createLanguageService} from './generation/language-service.ts';
import {createSmtpMailer} from './mail/mailer.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://octavo@database.example.com/octavo',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Octavo <hello@example.com>',
  AUTH_SECRET: 's'.repeat(32),
};

it('names every missing variable', () => {
  expect(() => parseEnv(envSchema, {})).toThrow(
    [
      'Invalid environment variables:',
      '  DATABASE_URL: Not set',
      '  SMTP_URL: Not set',
      '  MAIL_FROM: Not set',
      '  AUTH_SECRET: Not set',
    ].join('\n'),
  );
});

it('reads an empty variable as unset', () => {
  expect(parseEnv(envSchema, {...REQUIRED_VARIABLES, PORT: ''}).PORT).toBe(
    3000,
  );
});

it('rejects a short AUTH_SECRET', () => {
  expect(() =>
    parseEnv(envSchema, {...REQUIRED_VARIABLES, AUTH_SECRET: 'short'}),
  ).toThrow('AUTH_SECRET');
});

it('configures no language service by default', () => {
  expect(
    createLanguageService(parseEnv(envSchema, REQUIRED_VARIABLES)),
  ).toBeNull();
});

it('rejects a language service without a provider name', () => {
  const env = parseEnv(envSchema, {
    ...REQUIRED_VARIABLES,
    LANGUAGE_SERVICE_URL: 'https://example.com/v1',
    LANGUAGE_SERVICE_MODEL: 'model',
  });

  expect(() => createLanguageService(env)).toThrow(
    'LANGUAGE_SERVICE_PROVIDER_NAME',
  );
});

it('rejects a LANGUAGE_SERVICE_URL that contains credentials', () => {
  const variables = {
    ...REQUIRED_VARIABLES,
    LANGUAGE_SERVICE_URL: 'https://user:secret@example.com/v1',
  };

  expect(() => parseEnv(envSchema, variables)).toThrow(
    'LANGUAGE_SERVICE_URL: Expected no credentials; use LANGUAGE_SERVICE_API_KEY',
  );
});

it('rejects a MAIL_FROM without an address', () => {
  expect(() => createSmtpMailer(REQUIRED_VARIABLES.SMTP_URL, 'Octavo')).toThrow(
    'MAIL_FROM',
  );
});
