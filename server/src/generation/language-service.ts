import {z} from 'zod';
import {StartupError} from '../startup.ts';
import {createChatCompletionsWriter} from './chat-completions-writer.ts';
import type {ContentWriter} from './content-writer.ts';

const GENERATION_TIMEOUT_MS = 30_000;

export interface LanguageService {
  writer: ContentWriter;
  /** Shown on the consent screen. Consent holds for this name only. */
  providerName: string;
  /** Calls per user and UTC date. */
  dailyCallLimit: number;
  /** From enqueueing a generation job to its result, regeneration included. */
  timeoutMs: number;
}

export const languageServiceEnvSchema = z.object({
  LANGUAGE_SERVICE_URL: z
    .url({protocol: /^https?$/})
    // fetch rejects such a URL, with an error that quotes it.
    .refine(
      url => !/^https?:\/\/[^/?#]*@/i.test(url),
      'Expected no credentials; use LANGUAGE_SERVICE_API_KEY',
    )
    .optional(),
  LANGUAGE_SERVICE_MODEL: z.string().optional(),
  LANGUAGE_SERVICE_API_KEY: z.string().optional(),
  LANGUAGE_SERVICE_PROVIDER_NAME: z.string().optional(),
  LANGUAGE_SERVICE_DAILY_CALL_LIMIT: z.coerce
    .number()
    .int()
    .min(0)
    .default(100),
});

export function createLanguageService(
  env: z.infer<typeof languageServiceEnvSchema>,
): LanguageService | null {
  const {
    LANGUAGE_SERVICE_URL: url,
    LANGUAGE_SERVICE_MODEL: model,
    LANGUAGE_SERVICE_API_KEY: apiKey,
    LANGUAGE_SERVICE_PROVIDER_NAME: providerName,
    LANGUAGE_SERVICE_DAILY_CALL_LIMIT: dailyCallLimit,
  } = env;
  if (!url) {
    return null;
  }
  if (!model || !providerName) {
    throw new StartupError(
      'LANGUAGE_SERVICE_URL requires LANGUAGE_SERVICE_MODEL and LANGUAGE_SERVICE_PROVIDER_NAME.',
    );
  }
  return {
    writer: createChatCompletionsWriter({url, model, apiKey}),
    providerName,
    dailyCallLimit,
    timeoutMs: GENERATION_TIMEOUT_MS,
  };
}
