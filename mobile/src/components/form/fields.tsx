import { useStore, type StandardSchemaV1Issue } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';
import { TextField, type TextFieldProps } from '../TextField';
import { useFieldContext, useFormContext } from './contexts';

function useFieldError(): string | undefined {
  const field = useFieldContext();
  const error: StandardSchemaV1Issue | string | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  return typeof error === 'string' ? error : error?.message;
}

export function FormTextField(props: Omit<TextFieldProps, 'value'>): ReactElement {
  const field = useFieldContext<string>();
  const error = useFieldError();
  return (
    <TextField
      {...props}
      value={field.state.value}
      error={error ?? props.error}
      onBlur={field.handleBlur}
      onChangeText={(text) => {
        field.handleChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress'>): ReactElement {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...props} loading={isSubmitting} onPress={() => form.handleSubmit()} />;
}
