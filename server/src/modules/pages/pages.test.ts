import {describe, expect, it} from 'vitest';
import {
  createConsentingUser,
  createTestServer,
} from '../../../test/support/index.ts';

describe.each(['/terms', '/privacy', '/delete-account'])('%s', path => {
  it('is public and allows no script or frame', async () => {
    const {createClient} = await createTestServer();

    const {status, headers} = await createClient().get(path);

    expect(status).toBe(200);
    expect(headers.get('Content-Security-Policy')).toBe(
      "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    );
  });

  it('links only to pages and assets that exist', async () => {
    const client = (await createTestServer()).createClient();
    const {text} = await client.get(path);

    const linkedPaths = text.match(/(?<=(href|src)=")\/[^"]+/g) ?? [];
    const responses = await Promise.all(
      linkedPaths.map(link => client.get(link)),
    );

    expect(new Set(responses.map(({status}) => status))).toEqual(
      new Set([200]),
    );
  });
});

describe('the privacy policy', () => {
  it('names the configured provider as text', async () => {
    const {createClient} = await createConsentingUser({
      providerName: 'A & <B>',
    });

    const {text} = await createClient().get('/privacy');

    expect(text).toContain('<strong>A &amp; &lt;B&gt;</strong>');
  });

  it('says so when no language service is configured', async () => {
    const {createClient} = await createTestServer();

    const {text} = await createClient().get('/privacy');

    expect(text).toContain('No language service is connected');
  });

  it('gives the sender’s address as the contact', async () => {
    const {createClient} = await createTestServer();

    const {text} = await createClient().get('/privacy');

    expect(text).toContain('href="mailto:hello@example.com"');
  });
});

describe('assets', () => {
  it('include the stylesheet’s fonts', async () => {
    const client = (await createTestServer()).createClient();
    const {text} = await client.get('/assets/pages.css');

    const fileNames = text.match(/(?<=url\(')[^']+/g) ?? [];
    const responses = await Promise.all(
      fileNames.map(name => client.get(`/assets/${name}`)),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  });

  it('may be cached', async () => {
    const {createClient} = await createTestServer();

    const {headers} = await createClient().get('/assets/logo.svg');

    expect(headers.get('Cache-Control')).toBe('public, max-age=3600');
  });

  it.each(['missing.css', '..%2F..%2Fpackage.json', '%00'])(
    'do not include %s',
    async name => {
      const {createClient} = await createTestServer();

      expect((await createClient().get(`/assets/${name}`)).status).toBe(404);
    },
  );
});
