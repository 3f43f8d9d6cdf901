import { useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useIsFormDirty } from './useAppForm';

interface FormSheetProps {
  form: AnyFormApi;
  title: string;
  submitLabel?: string;
  destructive?: boolean;
  /** Why the last submit failed. */
  error?: string | null;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a submit button that asks before it drops what was typed. */
export function FormSheet({ form, title, error, ...props }: FormSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const isDirty = useIsFormDirty(form);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const submitButton = (
    <Button
      label={props.submitLabel ?? t('save')}
      tone={props.destructive ? 'error' : 'primary'}
      loading={isSubmitting}
      onPress={() => form.handleSubmit()}
    />
  );
  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={props.onClose} footer={submitButton}>
      {props.children}
      {error ? <Banner tone="error" message={error} /> : null}
    </Sheet>
  );
}
