import 'reflect-metadata';
import {BasicConstraintsExtension, X509Certificate} from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importSPKI,
} from 'jose';
import {z} from 'zod';

const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const CLOCK_SKEW_MS = 60_000;

const headerSchema = z.object({
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});
const payloadSchema = z.looseObject({signedDate: z.number()});

/** Returns the payload of an App Store JWS. Throws unless its certificate chain ends at `root`. */
export async function verifySignedData(
  jws: string,
  root: X509Certificate,
): Promise<unknown> {
  // The third certificate is the sender's copy of the root and proves nothing.
  const {x5c} = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const payload = payloadSchema.parse(decodeJwt(jws));

  await assertIssuedBy(intermediate, root);
  await assertIssuedBy(leaf, intermediate);
  assertHasExtension(intermediate, INTERMEDIATE_EXTENSION_OID);
  assertHasExtension(leaf, LEAF_EXTENSION_OID);
  for (const certificate of [leaf, intermediate, root]) {
    assertValidAt(certificate, payload.signedDate);
  }

  const publicKey = await importSPKI(leaf.publicKey.toString('pem'), 'ES256');
  await compactVerify(jws, publicKey, {algorithms: ['ES256']});
  return payload;
}

async function assertIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): Promise<void> {
  if (!issuer.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error(`${issuer.subject} is not a certificate authority.`);
  }
  const isSignedByIssuer = await certificate.verify({
    publicKey: issuer.publicKey,
    signatureOnly: true,
  });
  if (!isSignedByIssuer || certificate.issuer !== issuer.subject) {
    throw new Error(
      `${certificate.subject} was not issued by ${issuer.subject}.`,
    );
  }
}

function assertHasExtension(certificate: X509Certificate, oid: string): void {
  if (!certificate.getExtension(oid)) {
    throw new Error(`${certificate.subject} lacks extension ${oid}.`);
  }
}

function assertValidAt(certificate: X509Certificate, signedDate: number): void {
  const validFrom = certificate.notBefore.getTime() - CLOCK_SKEW_MS;
  const validUntil = certificate.notAfter.getTime() + CLOCK_SKEW_MS;
  if (signedDate < validFrom || signedDate > validUntil) {
    throw new Error(
      `${certificate.subject} is not valid at signedDate ${signedDate}.`,
    );
  }
}
