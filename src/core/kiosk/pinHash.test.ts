import { pbkdf2Sync } from 'node:crypto';
import { hashPin, matchesPinHash } from './pinHash';

test('computes PBKDF2 with SHA-256', () => {
  const { digest, iterationCount } = hashPin('2468', 'salt');

  expect(digest).toBe(pbkdf2Sync('2468', 'salt', iterationCount, 32, 'sha256').toString('hex'));
});

test.each(['0000', '12345678'])('matches the PIN %s', (pin) => {
  expect(matchesPinHash(pin, hashPin(pin, 'salt'))).toBe(true);
});

test('treats a leading zero as part of the PIN', () => {
  expect(matchesPinHash('2468', hashPin('02468', 'salt'))).toBe(false);
});

test.each(['', '123', '123456789', '12a4', '1234\n', ' 1234'])('refuses to hash %j', (pin) => {
  expect(() => hashPin(pin, 'salt')).toThrow('pin must consist of 4 to 8 digits');
});
