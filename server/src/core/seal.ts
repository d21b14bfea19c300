import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_END = 12;
const TAG_END = NONCE_END + 16;

/** Plain data as text that only the holder of the 32-byte `secret` can read. */
export function seal(secret: Buffer, value: unknown): string {
  const nonce = randomBytes(NONCE_END);
  const cipher = createCipheriv(CIPHER, secret, nonce);
  const body = Buffer.concat([cipher.update(JSON.stringify({ value })), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
}

export function unseal(secret: Buffer, sealed: string): unknown {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, secret, bytes.subarray(0, NONCE_END));
  decipher.setAuthTag(bytes.subarray(NONCE_END, TAG_END));
  const json = Buffer.concat([decipher.update(bytes.subarray(TAG_END)), decipher.final()]);
  return (JSON.parse(json.toString()) as { value: unknown }).value;
}
