import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** Apple's library looks for these marks on the intermediate and the leaf. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

interface Signer {
  name: string;
  privateKey: string;
  certificate: Buffer;
}

function issue(name: string, mark: string, issuer?: Signer): Signer {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const fields = {
    version: 3,
    serial: { int: 1 },
    sigalg: 'SHA256withECDSA',
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    sbjpubkey: publicKey,
    cakey: issuer?.privateKey ?? privateKey,
    ext: [
      { extname: 'basicConstraints', cA: true },
      { extname: mark, extn: '0500' },
    ],
  };
  return { name, privateKey, certificate: new X509Certificate(new KJUR.asn1.x509.Certificate(fields).getPEM()).raw };
}

/** A certificate chain of our own, shaped like the one with which the App Store signs. */
export function aSigningChain() {
  const root = issue('Root', INTERMEDIATE_MARK);
  const intermediate = issue('Intermediate', INTERMEDIATE_MARK, root);
  const leaf = issue('Leaf', LEAF_MARK, intermediate);
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64')),
  };

  function signed(payload: object): string {
    const body = [header, payload].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
    return `${body}.${sign('sha256', Buffer.from(body), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
  }

  return { rootCertificate: root.certificate, privateKey: leaf.privateKey, signed };
}
