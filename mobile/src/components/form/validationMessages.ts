import type { TFunction } from 'i18next';
import type { z } from 'zod/v3';

/** Words a Zod issue for the user. A message given in the schema takes precedence over this. */
export function translateIssue(
  t: TFunction<'common'>,
  issue: z.ZodIssueOptionalMessage,
  input: unknown,
): string {
  if (input === '' || input === undefined) return t('validation.required');
  if (issue.code === 'too_big' && issue.type === 'string') {
    return t('validation.tooLong', { limit: issue.maximum });
  }
  return t('validation.invalid');
}
