import {expect, it} from 'vitest';
import {createSignedInUser} from '../../../test/support/index.ts';

const EMAIL = 'player@example.com';

async function createDeletionForms() {
  const server = await createSignedInUser({email: EMAIL});
  const postForm = (path: string, fields: Record<string, string>) =>
    server.createClient().post(path, new URLSearchParams(fields).toString(), {
      'Content-Type': 'application/x-www-form-urlencoded',
    });
  return {
    ...server,
    submitEmail: (email: string) => postForm('/delete-account', {email}),
    submitCode: (email: string, code = server.mailer.getLatestCode(email)) =>
      postForm('/delete-account/confirmation', {email, code}),
  };
}

it('deletes the account after the e-mailed code', async () => {
  const {client, submitCode, submitEmail} = await createDeletionForms();
  await submitEmail(' Player@Example.com ');

  const {text} = await submitCode(EMAIL);

  expect(text).toContain('Your account is deleted');
  expect((await client.get('/me')).status).toBe(401);
});

it('says in the e-mail that the code deletes the account', async () => {
  const {mailer, submitEmail} = await createDeletionForms();

  await submitEmail(EMAIL);

  expect(mailer.messages[0]?.subject).toMatch(
    /^\d{6} is your Octavo account deletion code$/,
  );
});

it('keeps the account when given a sign-in code', async () => {
  const {client, submitCode} = await createDeletionForms();
  await client.post('/auth/code', {email: EMAIL});

  const {text} = await submitCode(EMAIL);

  expect(text).toContain('That code isn’t right');
  expect((await client.get('/me')).status).toBe(200);
});

it('sends a code that cannot sign in', async () => {
  const {client, mailer, submitEmail} = await createDeletionForms();
  await submitEmail(EMAIL);

  const {body} = await client.post('/auth/verify', {
    email: EMAIL,
    code: mailer.getLatestCode(EMAIL),
    timezone: 'Europe/London',
  });

  expect(body.code).toBe('code_invalid');
});

it('explains an expired code', async () => {
  const {clock, submitCode, submitEmail} = await createDeletionForms();
  await submitEmail(EMAIL);
  clock.advanceTime(10 * 60_000);

  expect((await submitCode(EMAIL)).text).toContain('That code has expired');
});

it('answers alike for a known and an unknown address', async () => {
  const {submitEmail} = await createDeletionForms();

  const knownPage = await submitEmail(EMAIL);
  const unknownPage = await submitEmail('unknown@example.com');

  expect(unknownPage.text.replaceAll('unknown@example.com', EMAIL)).toBe(
    knownPage.text,
  );
});

it('tells the verified owner of an address that it has no account', async () => {
  const {submitCode, submitEmail} = await createDeletionForms();
  await submitEmail('unknown@example.com');

  const {text} = await submitCode('unknown@example.com');

  expect(text).toContain('Nothing to delete');
});

it('shows an invalid address again as text', async () => {
  const {submitEmail} = await createDeletionForms();

  const {status, text} = await submitEmail('"><b>');

  expect(status).toBe(400);
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it('keeps the typed address while SMTP is down', async () => {
  const {mailer, submitEmail} = await createDeletionForms();
  mailer.isAvailable = false;

  const {status, text} = await submitEmail(EMAIL);

  expect(status).toBe(503);
  expect(text).toContain(`value="${EMAIL}"`);
});

it('returns 400 for a malformed form', async () => {
  const {client} = await createDeletionForms();

  const response = await client.post('/delete-account/confirmation', '\0', {
    'Content-Type': 'multipart/form-data',
  });

  expect(response.status).toBe(400);
});
