import type { Cryptography, Sha256 } from '@tinwire/device-runtime';
import Digest from 'embedded:crypt/digest';
import Key from 'embedded:crypt/key';
import Signature from 'embedded:crypt/signature';
import config from 'mc/config';

export const cryptography: Cryptography = { createSha256, verifySignature };

function createSha256(): Sha256 {
  const digest = new Digest({ algorithm: 'SHA-256' });
  return {
    update: (bytes) => digest.write(bytes),
    getHexDigest() {
      const bytes = new Uint8Array(digest.read());
      digest.close();
      return bytes.toHex();
    },
  };
}

function verifySignature(message: Uint8Array, signature: Uint8Array): boolean {
  const hash = createSha256();
  hash.update(message);
  const key = new Key({
    algorithm: 'EC',
    format: 'spki',
    data: Uint8Array.fromHex(config.publicKey),
  });
  const verifier = new Signature({ algorithm: 'ECDSA', key });
  const isValid = verifier.verify(Uint8Array.fromHex(hash.getHexDigest()), signature);
  verifier.close();
  return isValid;
}
