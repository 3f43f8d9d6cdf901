import { createFormHook, revalidateLogic, useStore, type AnyFormApi } from '@tanstack/react-form';

import { fieldContext, formContext } from './contexts';
import { FormTextField, SubmitButton } from './fields';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: FormTextField },
  formComponents: { SubmitButton },
});

interface ValidationOptions<Schema> {
  validationLogic: ReturnType<typeof revalidateLogic>;
  validators: { onDynamic: Schema };
}

/** Form options that validate against `schema` on the first submit and on each change after it. */
export function validateWith<Schema>(schema: Schema): ValidationOptions<Schema> {
  return { validationLogic: revalidateLogic(), validators: { onDynamic: schema } };
}

/** Returns whether any value differs from its default. */
export function useIsFormDirty(form: AnyFormApi): boolean {
  return useStore(form.store, (state) => !state.isDefaultValue);
}
