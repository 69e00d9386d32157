import 'reflect-metadata';
import {createPrivateKey} from 'node:crypto';
import {X509Certificate} from '@peculiar/x509';
import {z} from 'zod';
import type {Clock} from '../../clock.ts';
import {StartupError} from '../../startup.ts';
import {AppStoreVerifier} from './app-store/verifier.ts';
import {GooglePlayVerifier} from './google-play/verifier.ts';
import type {ReceiptVerifiers} from './receipt-verifier.ts';

export const STORE_ENDPOINTS = {
  appStore: {
    production: 'https://api.storekit.apple.com',
    sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  googlePlay: {
    apiOrigin: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

const appStoreEnvSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: createPemSchema(createPrivateKey),
  APP_STORE_ROOT_CERTIFICATE: createPemSchema(pem => new X509Certificate(pem)),
});

const googlePlayEnvSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPemSchema(createPrivateKey),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string().min(1),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: z.email(),
});

export const storeEnvSchema = z
  .object({...appStoreEnvSchema.shape, ...googlePlayEnvSchema.shape})
  .partial();
type StoreEnv = z.infer<typeof storeEnvSchema>;

/** Creates a verifier for each store whose variables are set. Throws when only some of a store's are. */
export function createReceiptVerifiers(
  env: StoreEnv,
  clock: Clock,
  endpoints: typeof STORE_ENDPOINTS,
): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (hasVariables(env, appStoreEnvSchema.keyof().options)) {
    verifiers.appStore = new AppStoreVerifier({
      origins: endpoints.appStore,
      bundleId: env.APP_STORE_BUNDLE_ID,
      appAppleId: env.APP_STORE_APP_ID,
      issuerId: env.APP_STORE_ISSUER_ID,
      keyId: env.APP_STORE_KEY_ID,
      privateKey: env.APP_STORE_PRIVATE_KEY,
      rootCertificate: env.APP_STORE_ROOT_CERTIFICATE,
    });
  }
  if (hasVariables(env, googlePlayEnvSchema.keyof().options)) {
    verifiers.googlePlay = new GooglePlayVerifier({
      ...endpoints.googlePlay,
      packageName: env.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccountEmail: env.GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL,
      privateKey: env.GOOGLE_PLAY_PRIVATE_KEY,
      pushAudience: env.GOOGLE_PLAY_PUSH_AUDIENCE,
      pushServiceAccountEmail: env.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL,
      clock,
    });
  }
  return verifiers;
}

function hasVariables<Name extends keyof StoreEnv>(
  env: StoreEnv,
  names: Name[],
): env is StoreEnv & Required<Pick<StoreEnv, Name>> {
  const missingNames = names.filter(name => env[name] === undefined);
  if (missingNames.length > 0 && missingNames.length < names.length) {
    throw new StartupError(
      `Store credentials are incomplete: set ${missingNames.join(', ')}.`,
    );
  }
  return missingNames.length === 0;
}

function createPemSchema<Value>(
  parsePem: (pem: string) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      // A key copied from a service account's JSON file has escaped line breaks.
      return parsePem(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('Expected PEM text, including its BEGIN and END lines');
      return z.NEVER;
    }
  });
}
