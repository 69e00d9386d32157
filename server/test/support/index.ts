export {createConsentingUser} from './consenting-user.ts';
export {submitQuiz} from './quiz.ts';
export type {TestClient} from './test-client.ts';
export {TestClock} from './test-clock.ts';
export {
  createSignedInUser,
  createTestLanguageService,
  createTestServer,
} from './test-server.ts';
