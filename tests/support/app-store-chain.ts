import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const CURVE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const DAY = 86_400_000;

async function certify(subject, issuer, ca, oid?) {
  const keys = await crypto.subtle.generateKey(CURVE, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: CURVE,
    notBefore: new Date(Date.now() - DAY),
    notAfter: new Date(Date.now() + DAY),
    extensions: [new BasicConstraintsExtension(ca), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return { keys, certificate };
}

/** A stand-in for Apple's signing chain, with the two marker extensions that Apple's library looks for. */
export async function makeChain() {
  const root = await certify('CN=Test root', undefined, true);
  const intermediate = await certify('CN=Test intermediate', root, true, '1.2.840.113635.100.6.2.1');
  const leaf = await certify('CN=Test leaf', intermediate, false, '1.2.840.113635.100.6.11.1');
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: Buffer.from(root.certificate.rawData),
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
