import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a client id, with which the server recognizes a repeated request. */
export function generateId(): string {
  return v4({ random: getRandomBytes(16) });
}
