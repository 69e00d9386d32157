import {describe, expect, it} from 'vitest';
import {FakeContentWriter} from '../../../test/fake-content-writer.ts';
import {
  createSignedInUser,
  createTestLanguageService,
  createTestServer,
} from '../../../test/support/index.ts';

function createProvider(providerName: string) {
  return createTestLanguageService(new FakeContentWriter(), {providerName});
}

describe('PATCH /me', () => {
  it('changes only the fields that are sent', async () => {
    const {client, user} = await createSignedInUser();

    await client.patch('/me', {reminderTime: '08:30'});

    expect((await client.get('/me')).body).toEqual({
      ...user,
      reminderTime: '08:30',
    });
  });

  it('clears the reminder with null', async () => {
    const {client} = await createSignedInUser();
    await client.patch('/me', {reminderTime: '08:30'});

    const {body} = await client.patch('/me', {reminderTime: null});

    expect(body.reminderTime).toBeNull();
  });

  it('ignores a field that cannot be changed', async () => {
    const {client} = await createSignedInUser({email: 'player@example.com'});

    const {body} = await client.patch('/me', {email: 'other@example.com'});

    expect(body.email).toBe('player@example.com');
  });

  it.each([
    ['GMT+02:00', 'Etc/GMT-2'],
    ['GMT-0800', 'Etc/GMT+8'],
    ['+05:30', 'Etc/GMT-5'],
    ['+00:00', 'Etc/GMT-0'],
  ])('reads the UTC offset %s as %s', async (timezone, expected) => {
    const {client} = await createSignedInUser();

    const {body} = await client.patch('/me', {timezone});

    expect(body.timezone).toBe(expected);
  });

  it.each([
    [{reminderTime: '24:00'}, 'reminderTime: Expected HH:mm'],
    [{timezone: 'Mars/Olympus'}, 'timezone: Expected an IANA time zone'],
    [{timezone: 'constructor'}, 'timezone: Expected an IANA time zone'],
  ])('rejects %j', async (update, expectedMessage) => {
    const {client} = await createSignedInUser();

    expect((await client.patch('/me', update)).body.message).toBe(
      expectedMessage,
    );
  });
});

describe('consent', () => {
  it.each([true, false])(
    'is confirmed by sending aiConsent %s',
    async aiConsent => {
      const {client} = await createSignedInUser({
        languageService: createProvider('First'),
      });

      const {body} = await client.patch('/me', {
        aiConsent,
        languageServiceProvider: 'First',
      });

      expect(body).toMatchObject({
        aiConsent,
        isConsentRequired: false,
        languageServiceProvider: 'First',
      });
    },
  );

  it.each([
    ['2026-12-01T08:00:00Z', false],
    ['2026-12-01T10:00:00Z', true],
  ])(
    'after an opt-out at 09:00, an opt-in chosen at %s gives aiConsent %s',
    async (aiConsentChosenAt, expected) => {
      const {client} = await createSignedInUser();
      await client.patch('/me', {
        aiConsent: false,
        aiConsentChosenAt: '2026-12-01T09:00:00Z',
      });

      const {body} = await client.patch('/me', {
        aiConsent: true,
        aiConsentChosenAt,
      });

      expect(body.aiConsent).toBe(expected);
    },
  );

  it('applies an opt-out that was chosen before the stored opt-in', async () => {
    const {client} = await createSignedInUser({aiConsent: true});

    const {body} = await client.patch('/me', {
      aiConsent: false,
      aiConsentChosenAt: '2026-12-01T09:00:00Z',
    });

    expect(body.aiConsent).toBe(false);
  });

  it('is not asked again on another phone', async () => {
    const {signInUser, user} = await createSignedInUser({aiConsent: true});

    const otherPhone = await signInUser({email: user.email});

    expect(otherPhone.user.isConsentRequired).toBe(false);
  });

  it('is asked again when the provider changes', async () => {
    const {token} = await createSignedInUser({
      aiConsent: true,
      languageService: createProvider('First'),
    });
    const {createClient} = await createTestServer({
      languageService: createProvider('Second'),
    });

    const {body} = await createClient({token}).get('/me');

    expect(body.isConsentRequired).toBe(true);
  });

  it('stays required when the app named another provider', async () => {
    const {client} = await createSignedInUser({
      languageService: createProvider('Second'),
    });

    const {body} = await client.patch('/me', {
      aiConsent: true,
      languageServiceProvider: 'First',
    });

    expect(body.isConsentRequired).toBe(true);
  });
});
