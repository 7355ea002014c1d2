import { KJUR } from "jsrsasign";
import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";

/** Apple's library requires these marker extensions on the intermediate and leaf certificates. */
const INTERMEDIATE_MARKER = {
  extname: "1.2.840.113635.100.6.2.1",
  extn: { null: "" },
};
const LEAF_MARKER = {
  extname: "1.2.840.113635.100.6.11.1",
  extn: { null: "" },
};
const CA_CONSTRAINT = { extname: "basicConstraints", critical: true, cA: true };

export const generateEcKeyPair = () =>
  generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });

const createIdentity = (name: string) => ({ name, ...generateEcKeyPair() });

type Identity = ReturnType<typeof createIdentity>;

const issueCertificate = (
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
) => {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
};

export const encodeJwsPart = (value: object) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");

/** Creates a three-certificate chain with the structure of Apple's, and a JWS signer that uses it. */
export const createAppleTestAuthority = () => {
  const root = createIdentity("Test Root");
  const intermediate = createIdentity("Test Intermediate");
  const leaf = createIdentity("Test Leaf");
  const rootCertificate = issueCertificate(root, root, [CA_CONSTRAINT]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [CA_CONSTRAINT, INTERMEDIATE_MARKER]),
    rootCertificate,
  ].map((certificate) => certificate.toString("base64"));

  const signPayload = (payload: object) => {
    const signingInput = `${encodeJwsPart({ alg: "ES256", x5c })}.${encodeJwsPart(payload)}`;
    const signature = sign("sha256", Buffer.from(signingInput), {
      key: leaf.privateKey,
      dsaEncoding: "ieee-p1363",
    });
    return `${signingInput}.${signature.toString("base64url")}`;
  };
  return { rootCertificate, signPayload };
};
