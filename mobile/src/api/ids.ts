import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` over plain HTTP, but not random bytes. */
export function newId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
