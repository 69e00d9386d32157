import {base64url, decodeProtectedHeader, SignJWT} from 'jose';
import {describe, expect, it} from 'vitest';
import {
  createCertificateChain,
  signWithChain,
} from '../../../../test/stores/certificate-chain.ts';
import {verifySignedData} from './signed-data.ts';

const PAYLOAD = {
  productId: 'book',
  signedDate: Date.parse('2027-01-01T00:00:00Z'),
};

describe('verifySignedData', () => {
  it('returns the payload of a JWS whose chain ends at the root', async () => {
    const chain = await createCertificateChain();
    const jws = await signWithChain(PAYLOAD, chain);

    expect(await verifySignedData(jws, chain.root)).toEqual({
      productId: 'book',
      signedDate: 1798761600000,
    });
  });

  it('rejects a chain that ends at another root of the same name', async () => {
    const {root} = await createCertificateChain();
    const jws = await signWithChain(PAYLOAD, await createCertificateChain());

    await expect(verifySignedData(jws, root)).rejects.toThrow(
      'CN=Test Intermediate was not issued by CN=Test Root.',
    );
  });

  it('rejects a leaf that the intermediate did not sign', async () => {
    const chain = await createCertificateChain();
    const {leaf, signingKey} = await createCertificateChain();
    const jws = await signWithChain(PAYLOAD, {...chain, leaf, signingKey});

    await expect(verifySignedData(jws, chain.root)).rejects.toThrow(
      'CN=Test Leaf was not issued by CN=Test Intermediate.',
    );
  });

  it.each([
    [
      "a leaf without Apple's extension",
      {leafOid: '1.2.3'},
      'lacks extension 1.2.840.113635.100.6.11.1',
    ],
    [
      "an intermediate without Apple's extension",
      {intermediateOid: '1.2.3'},
      'lacks extension 1.2.840.113635.100.6.2.1',
    ],
    [
      'an intermediate without the CA flag',
      {isIntermediateCa: false},
      'is not a certificate authority',
    ],
    [
      'a leaf that names another issuer',
      {leafIssuer: 'CN=Other'},
      'CN=Test Leaf was not issued by',
    ],
    [
      'a leaf that expired 61 seconds before signedDate',
      {leafNotAfter: '2026-12-31T23:58:59Z'},
      'is not valid at signedDate',
    ],
  ])('rejects %s', async (_title, chainOptions, expectedMessage) => {
    const chain = await createCertificateChain(chainOptions);
    const jws = await signWithChain(PAYLOAD, chain);

    await expect(verifySignedData(jws, chain.root)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('accepts a leaf that expired 60 seconds before signedDate', async () => {
    const chain = await createCertificateChain({
      leafNotAfter: '2026-12-31T23:59:00Z',
    });
    const jws = await signWithChain(PAYLOAD, chain);

    expect(await verifySignedData(jws, chain.root)).toMatchObject({
      productId: 'book',
    });
  });

  it('rejects an altered payload', async () => {
    const chain = await createCertificateChain();
    const [header, , signature] = (await signWithChain(PAYLOAD, chain)).split(
      '.',
    );
    const alteredPayload = base64url.encode(
      JSON.stringify({...PAYLOAD, productId: 'all_access.yearly'}),
    );

    await expect(
      verifySignedData(`${header}.${alteredPayload}.${signature}`, chain.root),
    ).rejects.toThrow('signature verification failed');
  });

  it('rejects an algorithm other than ES256', async () => {
    const chain = await createCertificateChain();
    const {x5c} = decodeProtectedHeader(await signWithChain(PAYLOAD, chain));
    const jws = await new SignJWT(PAYLOAD)
      .setProtectedHeader({alg: 'HS256', x5c})
      .sign(new Uint8Array(chain.leaf.publicKey.rawData));

    await expect(verifySignedData(jws, chain.root)).rejects.toMatchObject({
      code: 'ERR_JOSE_ALG_NOT_ALLOWED',
    });
  });

  it('rejects a chain of two certificates', async () => {
    const {leaf, intermediate, root, signingKey} =
      await createCertificateChain();
    const x5c = [leaf.toString('base64'), intermediate.toString('base64')];
    const jws = await new SignJWT(PAYLOAD)
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(signingKey);

    await expect(verifySignedData(jws, root)).rejects.toThrow('x5c');
  });
});
