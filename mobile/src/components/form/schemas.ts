// Zod's root entry point would add its 60 locales and its compiler to the bundle.
import { z } from 'zod/v3';

import { i18n } from '../../i18n';
import { translateIssue } from './validationMessages';

const EMAIL_MAX_LENGTH = 254;
// Zod's own pattern refuses domains with umlauts. The server validates the address again.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;.]{2,}$/;

z.setErrorMap((issue, { data }) => ({
  message: translateIssue(i18n.getFixedT(null, 'common'), issue, data),
}));

/** Zod with translated messages. */
export { z };

export function requiredText(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export const emailAddress = requiredText(EMAIL_MAX_LENGTH).pipe(
  z.string().refine(
    (text) => EMAIL_PATTERN.test(text),
    () => ({ message: i18n.t('common:validation.email') }),
  ),
);
