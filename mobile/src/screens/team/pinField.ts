import type { TFunction } from 'i18next';
import type { TextInputProps } from 'react-native';

import { z } from '../../components';
import { MAX_PIN_LENGTH, PIN_PATTERN } from '../../domain/foremanAccess';

/** The PIN stays visible, since the administrator has to pass it on. */
export const pinInputProps = {
  autoComplete: 'off',
  inputMode: 'numeric',
  maxLength: MAX_PIN_LENGTH,
} satisfies TextInputProps;

export function createPinSchema(t: TFunction<'team'>): z.ZodString {
  return z.string().regex(PIN_PATTERN, t('pin.invalid'));
}
