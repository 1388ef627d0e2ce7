import { hash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function createCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}
