import { hash, randomBytes } from 'node:crypto';
import type { TokenPair } from './schemas';

const TOKEN_BYTE_COUNT = 32;

export function createTokenPair(): TokenPair {
  return {
    accessToken: randomBytes(TOKEN_BYTE_COUNT).toString('base64url'),
    refreshToken: randomBytes(TOKEN_BYTE_COUNT).toString('base64url'),
  };
}

export function computeSha256(value: string): Buffer {
  return hash('sha256', value, 'buffer');
}
