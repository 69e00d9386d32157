import type {LanguageService} from '../../src/generation/language-service.ts';
import {FakeContentWriter} from '../fake-content-writer.ts';
import {createSignedInUser, createTestLanguageService} from './test-server.ts';

/** Signs in a user whose content a FakeContentWriter writes when runJobs() is called. */
export async function createConsentingUser(
  overrides?: Partial<LanguageService>,
) {
  const writer = new FakeContentWriter();
  const languageService = createTestLanguageService(writer, overrides);
  return {
    writer,
    ...(await createSignedInUser({aiConsent: true, languageService})),
  };
}
