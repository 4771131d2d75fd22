import { createECDH, createHash, createPrivateKey, type KeyObject, verify } from 'node:crypto';
import type { Cryptography } from '@tinwire/device-runtime';

/** The key that simulated boards trust. It comes from a public phrase, so it protects nothing. */
export const TEST_SIGNING_KEY = deriveSigningKey('Tinwire test key');

export const nodeCryptography: Cryptography = {
  createSha256() {
    const hash = createHash('sha256');
    return { update: (bytes) => void hash.update(bytes), getHexDigest: () => hash.digest('hex') };
  },
  verifySignature: (message, signature) =>
    verify('sha256', message, { key: TEST_SIGNING_KEY, dsaEncoding: 'ieee-p1363' }, signature),
};

function deriveSigningKey(phrase: string): KeyObject {
  const scalar = createHash('sha256').update(phrase).digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(scalar);
  const point = curve.getPublicKey();
  const [d, x, y] = [scalar, point.subarray(1, 33), point.subarray(33)].map((bytes) =>
    bytes.toString('base64url'),
  );
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
}
