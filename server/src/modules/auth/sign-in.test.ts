import {describe, expect, it} from 'vitest';
import {createTestServer} from '../../../test/support/index.ts';
import {signInCodeSchema} from './schemas.ts';
import {sessions, signInCodes} from './tables.ts';

const EMAIL = 'player@example.com';

async function requestCode() {
  const server = await createTestServer();
  const client = server.createClient();
  await client.post('/auth/code', {email: EMAIL});
  const code = server.mailer.getLatestCode(EMAIL);
  return {
    ...server,
    client,
    code,
    wrongCode: code === '000000' ? '111111' : '000000',
    verifyCode: (enteredCode: string, email = EMAIL) =>
      client.post('/auth/verify', {
        email,
        code: enteredCode,
        timezone: 'Asia/Tokyo',
      }),
  };
}

function repeatInParallel<Result>(
  count: number,
  action: () => Promise<Result>,
) {
  return Promise.all(Array.from({length: count}, action));
}

describe('POST /auth/code', () => {
  it('answers alike for a known and an unknown address', async () => {
    const {createClient, signInUser} = await createTestServer();
    await signInUser({email: 'known@example.com'});

    const known = await createClient().post('/auth/code', {
      email: 'known@example.com',
    });
    const unknown = await createClient().post('/auth/code', {
      email: 'unknown@example.com',
    });

    expect([known.status, unknown.status]).toEqual([204, 204]);
  });

  it.each([
    '',
    'player',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects the address %j', async email => {
    const {createClient} = await createTestServer();

    const {body} = await createClient().post('/auth/code', {email});

    expect(body).toMatchObject({
      code: 'invalid_request',
      message: 'email: Invalid email address',
    });
  });

  it('stores neither the address nor the code', async () => {
    const {code, database} = await requestCode();

    const storedText = JSON.stringify(
      await database.select().from(signInCodes),
    );

    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(EMAIL);
  });

  it('replaces the previous code', async () => {
    const {client, code, verifyCode} = await requestCode();

    await client.post('/auth/code', {email: EMAIL});

    expect((await verifyCode(code)).body.code).toBe('code_invalid');
  });

  it('returns 503 and keeps the previous code while SMTP is down', async () => {
    const {client, code, mailer, verifyCode} = await requestCode();
    mailer.isAvailable = false;

    const response = await client.post('/auth/code', {email: EMAIL});

    expect(response.status).toBe(503);
    expect((await verifyCode(code)).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates a user and a token that opens the account', async () => {
    const {code, createClient, verifyCode} = await requestCode();

    const {body: session} = await verifyCode(code);

    const {body: user} = await createClient({token: session.token}).get('/me');
    expect(user).toEqual({
      id: session.user.id,
      email: 'player@example.com',
      createdAt: '2027-01-04T09:00:00.000Z',
      aiConsent: true,
      isConsentRequired: true,
      languageServiceProvider: null,
      reminderTime: null,
      timezone: 'Asia/Tokyo',
      deleteRequestedAt: null,
    });
  });

  it('opens the existing account whatever the address’s case and padding', async () => {
    const {code, signInUser, verifyCode} = await requestCode();
    const {user} = await signInUser({email: EMAIL});

    const {body} = await verifyCode(code, ' Player@EXAMPLE.com\n');

    expect(body.user.id).toBe(user.id);
  });

  it('accepts a pasted code with spaces', async () => {
    const {code, verifyCode} = await requestCode();

    const response = await verifyCode(
      ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(response.status).toBe(200);
  });

  it('keeps the leading zero of a pasted code', () => {
    expect(signInCodeSchema.parse('012 345')).toBe('012345');
  });

  it('stores only a hash of the token', async () => {
    const {code, database, verifyCode} = await requestCode();

    const {body} = await verifyCode(code);

    expect(
      JSON.stringify(await database.select().from(sessions)),
    ).not.toContain(body.token);
  });

  it('accepts a code once, also in parallel', async () => {
    const {code, verifyCode} = await requestCode();

    const responses = await repeatInParallel(3, () => verifyCode(code));

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects the code of another address', async () => {
    const {code, verifyCode} = await requestCode();

    const {body} = await verifyCode(code, 'other@example.com');

    expect(body.code).toBe('code_invalid');
  });

  it('accepts a code just under ten minutes old', async () => {
    const {clock, code, verifyCode} = await requestCode();
    clock.setTime('2027-01-04T09:09:59Z');

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('rejects a code that is ten minutes old', async () => {
    const {clock, code, verifyCode} = await requestCode();
    clock.setTime('2027-01-04T09:10:00Z');

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('accepts the code after four wrong tries', async () => {
    const {code, verifyCode, wrongCode} = await requestCode();
    await repeatInParallel(4, () => verifyCode(wrongCode));

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('locks the code after five wrong tries', async () => {
    const {code, verifyCode, wrongCode} = await requestCode();
    await repeatInParallel(5, () => verifyCode(wrongCode));

    expect((await verifyCode(code)).body.code).toBe('code_locked');
  });

  it('locks the code on the fifth of twenty parallel tries', async () => {
    const {verifyCode, wrongCode} = await requestCode();

    const responses = await repeatInParallel(20, () => verifyCode(wrongCode));

    expect(
      responses.filter(({body}) => body.code === 'code_locked'),
    ).toHaveLength(16);
  });

  it('accepts a new code after the previous one was locked', async () => {
    const {client, mailer, verifyCode, wrongCode} = await requestCode();
    await repeatInParallel(5, () => verifyCode(wrongCode));
    await client.post('/auth/code', {email: EMAIL});

    expect((await verifyCode(mailer.getLatestCode(EMAIL))).status).toBe(200);
  });
});
