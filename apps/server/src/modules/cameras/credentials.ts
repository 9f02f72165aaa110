import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { OnvifSettings } from '@headgate/domain';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_PREFIX = 'v1:';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns `v1:` followed by the IV, the authentication tag and the encrypted JSON, in base64. */
export function encryptOnvifSettings(settings: OnvifSettings, key: Buffer): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(settings)), cipher.final()]);
  return FORMAT_PREFIX + Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Returns undefined if `encrypted` was written with another key. */
export function decryptOnvifSettings(encrypted: string, key: Buffer): OnvifSettings | undefined {
  const bytes = Buffer.from(encrypted.slice(FORMAT_PREFIX.length), 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  const json = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
  try {
    decipher.final();
  } catch {
    return undefined;
  }
  return JSON.parse(json.toString()) as OnvifSettings;
}
