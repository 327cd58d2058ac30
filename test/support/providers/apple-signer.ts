import { hash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { addYears, subYears } from 'date-fns';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

async function createCertificate({ name, issuer, isCa, oid, notAfter = addYears(new Date(), 1) }) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: subYears(new Date(), 1),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isCa), ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])],
  });
  return { name, privateKey, certificate };
}

/** Generates a chain shaped like the App Store's. `overrides` replaces options of its `intermediate` or `leaf`. */
export async function createAppleSigner(overrides = {}) {
  const root = await createCertificate({ name: 'Test Root', isCa: true });
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    x5c,
    rootKeyHash: hash('sha256', Buffer.from(root.certificate.publicKey.rawData)),
    signPayload: (payload, header = {}) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
