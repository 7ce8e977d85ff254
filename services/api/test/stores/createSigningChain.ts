import jsrsasign from 'jsrsasign';

const { KEYUTIL, KJUR, hextob64 } = jsrsasign;

const CERTIFICATE_AUTHORITY = { extname: 'basicConstraints', cA: true };
const APPLE_INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const APPLE_RECEIPT_SIGNER_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };

function createIdentity(commonName: string) {
  return { name: { str: `/CN=${commonName}` }, ...KEYUTIL.generateKeypair('EC', 'secp256r1') };
}

type Identity = ReturnType<typeof createIdentity>;

/** Returns base64 DER. */
function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    subject: subject.name,
    sbjpubkey: subject.pubKeyObj,
    issuer: issuer.name,
    cakey: issuer.prvKeyObj,
    sigalg: 'SHA256withECDSA',
    ext: extensions,
  });
  return hextob64(certificate.getEncodedHex());
}

/** Returns a new root certificate, and a JWS signer whose chain has the shape of the App Store's. */
export function createSigningChain() {
  const root = createIdentity('Test Root');
  const intermediate = createIdentity('Test Intermediate');
  const leaf = createIdentity('Test Signer');
  const rootCertificate = issueCertificate(root, root, [CERTIFICATE_AUTHORITY]);
  const x5c = [
    issueCertificate(leaf, intermediate, [APPLE_RECEIPT_SIGNER_MARKER]),
    issueCertificate(intermediate, root, [CERTIFICATE_AUTHORITY, APPLE_INTERMEDIATE_MARKER]),
    rootCertificate,
  ];
  return {
    rootCertificate: Buffer.from(rootCertificate, 'base64'),
    signPayload: (payload: object) =>
      KJUR.jws.JWS.sign('ES256', { alg: 'ES256', x5c }, payload, leaf.prvKeyObj),
  };
}
