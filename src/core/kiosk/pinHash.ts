import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

// Hermes has no JIT, so a password-grade count would block scanning for seconds. No count protects
// 8 digits from an offline search: the secure store and the lockout do that.
const ITERATION_COUNT = 1000;

export const pinHashSchema = z.object({
  salt: z.string(),
  iterationCount: z.int().positive(),
  digest: z.string(),
});

export type PinHash = z.output<typeof pinHashSchema>;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}

export function hashPin(pin: string, salt: string): PinHash {
  if (!isValidPin(pin)) {
    throw new RangeError(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  const digest = computeDigest(pin, salt, ITERATION_COUNT);
  return { salt, iterationCount: ITERATION_COUNT, digest };
}

export function matchesPinHash(pin: string, { salt, iterationCount, digest }: PinHash): boolean {
  return computeDigest(pin, salt, iterationCount) === digest;
}

function computeDigest(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount }));
}
