import { hash, randomBytes } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';

/** Returns 256 random bits for a session token or a device key. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens have full entropy, so a fast unsalted hash protects them at rest. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Uses the library's default, argon2id. Keyboards differ in how they compose accents, hence NFC. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFC'));
}

/** Takes as long without `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return argon2.verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
