import { z } from 'zod';

export { z };

const EMAIL_MAX_LENGTH = 254;

export function requiredText(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

// Zod's default pattern refuses domains with umlauts. The server has the last word.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;.]{2,}$/;

export const emailAddress = requiredText(EMAIL_MAX_LENGTH).pipe(
  z.email({ pattern: EMAIL_PATTERN }),
);
