import { createHash, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

/** Starts with the time, so that new rows land together at the end of an index. */
export function newId(): string {
  return Date.now().toString(36).padStart(9, '0') + randomUUID().slice(-12);
}

/** Unguessable, for tokens and links. */
export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Takes the same time however much of a guess is right. */
export function sameSecret(guess: string, secret: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(guess)), Buffer.from(hashSecret(secret)));
}
