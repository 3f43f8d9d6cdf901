import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Words a Zod issue for the user. A message given in the schema takes precedence over this. */
export function translateIssue(t: TFunction<'common'>, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined) return t('validation.required');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.tooShort', { limit: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { limit: issue.maximum });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  return t('validation.invalid');
}
