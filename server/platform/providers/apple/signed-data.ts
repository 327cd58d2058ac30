import { createPublicKey, hash, type KeyObject } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../api-error';

const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const CLOCK_TOLERANCE_MS = 60_000;

const chainSchema = z.tuple([z.base64(), z.base64(), z.base64()]);
const signedDateSchema = z.object({ signedDate: z.number().default(() => Date.now()) });

function assertChain(condition: unknown, problem: string): void {
  if (!condition) throw new ApiError('invalid_receipt', `x5c ${problem}`);
}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  if (certificate.issuer !== issuer.subject) return false;
  return certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true });
}

function isValidAt({ notBefore, notAfter }: X509Certificate, timeMs: number): boolean {
  return (
    timeMs >= notBefore.getTime() - CLOCK_TOLERANCE_MS && timeMs <= notAfter.getTime() + CLOCK_TOLERANCE_MS
  );
}

/** Resolves to the leaf's public key if `x5c` is an App Store signing chain under the pinned root. */
export async function verifyCertificateChain(
  x5c: z.infer<typeof chainSchema>,
  rootKeyHash: string,
  signedAtMs: number,
): Promise<KeyObject> {
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const root = new X509Certificate(x5c[2]);

  assertChain(hash('sha256', Buffer.from(root.publicKey.rawData)) === rootKeyHash, 'root is not trusted');
  assertChain(await isIssuedBy(intermediate, root), 'intermediate is not issued by the root');
  assertChain(intermediate.getExtension(BasicConstraintsExtension)?.ca, 'intermediate is not a CA');
  assertChain(intermediate.getExtension(INTERMEDIATE_EXTENSION_OID), "intermediate lacks Apple's extension");
  assertChain(await isIssuedBy(leaf, intermediate), 'leaf is not issued by the intermediate');
  assertChain(leaf.getExtension(LEAF_EXTENSION_OID), "leaf lacks Apple's extension");
  assertChain(
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAtMs)),
    'is not valid at signedDate',
  );
  return createPublicKey(leaf.publicKey.toString('pem'));
}

/** Resolves to the payload of a JWS that the App Store signed, and rejects with `invalid_receipt`. */
export async function verifySignedData<Payload>(
  jws: string,
  rootKeyHash: string,
  payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    const payload = decodeJwt(jws);
    const x5c = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const key = await verifyCertificateChain(x5c, rootKeyHash, signedDateSchema.parse(payload).signedDate);
    await compactVerify(jws, key, { algorithms: ['ES256'] });
    return payloadSchema.parse(payload);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_receipt', 'JWS has an invalid header, payload or signature');
  }
}
