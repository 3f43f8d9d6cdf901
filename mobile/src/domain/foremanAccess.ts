import type { Member } from '../api/types';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

const LOCK_DURATION_SECONDS = 15 * 60;
const LINK_TOKEN_PATTERN = /\/f\/([\w-]{43})(?![\w-])/;

/** Finds the token in a web link, an app link, or a whole message that contains one. */
export function parseForemanLink(text: string): string | null {
  return LINK_TOKEN_PATTERN.exec(text)?.[1] ?? null;
}

/** Capped at the lock's duration, since `now` may come from a phone whose clock is slow. */
export function getLockSecondsLeft(lockedUntil: string, now: number): number {
  const seconds = Math.ceil((Date.parse(lockedUntil) - now) / 1000);
  return Math.min(Math.max(seconds, 0), LOCK_DURATION_SECONDS);
}

export function isLocked({ lockedUntil, pinResetRequired }: Member, now: number): boolean {
  return pinResetRequired || (lockedUntil !== null && getLockSecondsLeft(lockedUntil, now) > 0);
}
