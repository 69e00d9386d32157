import {describe, expect, it} from 'vitest';
import {GOOGLE_PLAY_ENV} from '../../../test/stores/google-play-server.ts';
import {startStores} from '../../../test/stores/start-stores.ts';
import {systemClock} from '../../clock.ts';
import {createReceiptVerifiers, storeEnvSchema} from './store-env.ts';

async function createVerifiers(variables: object) {
  const {endpoints} = await startStores();
  return createReceiptVerifiers(
    storeEnvSchema.parse(variables),
    systemClock,
    endpoints,
  );
}

describe('store credentials', () => {
  it('creates no verifier without credentials', async () => {
    expect(await createVerifiers({})).toEqual({});
  });

  it('creates a verifier only for the store that has credentials', async () => {
    const verifiers = await createVerifiers(GOOGLE_PLAY_ENV);

    expect(Object.keys(verifiers)).toEqual(['googlePlay']);
  });

  it('names the variable that incomplete credentials lack', async () => {
    const variables = {
      ...GOOGLE_PLAY_ENV,
      GOOGLE_PLAY_PUSH_AUDIENCE: undefined,
    };

    await expect(createVerifiers(variables)).rejects.toThrow(
      'Store credentials are incomplete: set GOOGLE_PLAY_PUSH_AUDIENCE.',
    );
  });

  it('accepts a private key with escaped line breaks', () => {
    const escapedKey = GOOGLE_PLAY_ENV.GOOGLE_PLAY_PRIVATE_KEY.replaceAll(
      '\n',
      '\\n',
    );

    const env = storeEnvSchema.parse({GOOGLE_PLAY_PRIVATE_KEY: escapedKey});

    expect(env.GOOGLE_PLAY_PRIVATE_KEY?.asymmetricKeyType).toBe('rsa');
  });

  it('rejects a file path in place of PEM text', () => {
    expect(() =>
      storeEnvSchema.parse({APP_STORE_PRIVATE_KEY: './key.p8'}),
    ).toThrow('Expected PEM text');
  });
});
