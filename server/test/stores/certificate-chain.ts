import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

const DER_NULL = new Uint8Array([0x05, 0x00]);

export type CertificateChain = Awaited<
  ReturnType<typeof createCertificateChain>
>;

/** Generates a chain shaped like Apple's: P-384 authorities and a P-256 leaf. */
export async function createCertificateChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
  leafIssuer = 'CN=Test Intermediate',
  leafNotAfter = '2040-01-01T00:00:00Z',
} = {}) {
  const rootKeys = await generateKeys('P-384');
  const intermediateKeys = await generateKeys('P-384');
  const leafKeys = await generateKeys('P-256');
  const defaults = {
    notBefore: new Date('2020-01-01T00:00:00Z'),
    notAfter: new Date('2040-01-01T00:00:00Z'),
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-384'},
  };

  const root = await X509CertificateGenerator.createSelfSigned({
    ...defaults,
    name: 'CN=Test Root',
    keys: rootKeys,
    extensions: [new BasicConstraintsExtension(true)],
  });
  const intermediate = await X509CertificateGenerator.create({
    ...defaults,
    subject: 'CN=Test Intermediate',
    issuer: root.subject,
    publicKey: intermediateKeys.publicKey,
    signingKey: rootKeys.privateKey,
    extensions: [
      new BasicConstraintsExtension(isIntermediateCa),
      new Extension(intermediateOid, false, DER_NULL),
    ],
  });
  const leaf = await X509CertificateGenerator.create({
    ...defaults,
    subject: 'CN=Test Leaf',
    issuer: leafIssuer,
    notAfter: new Date(leafNotAfter),
    publicKey: leafKeys.publicKey,
    signingKey: intermediateKeys.privateKey,
    extensions: [new Extension(leafOid, false, DER_NULL)],
  });
  return {root, intermediate, leaf, signingKey: leafKeys.privateKey};
}

export function signWithChain(
  payload: object,
  {leaf, intermediate, root, signingKey}: CertificateChain,
) {
  const x5c = [leaf, intermediate, root].map(certificate =>
    certificate.toString('base64'),
  );
  return new SignJWT({...payload})
    .setProtectedHeader({alg: 'ES256', x5c})
    .sign(signingKey);
}

function generateKeys(namedCurve: string) {
  return crypto.subtle.generateKey({name: 'ECDSA', namedCurve}, false, [
    'sign',
    'verify',
  ]);
}
