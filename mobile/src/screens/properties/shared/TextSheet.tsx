import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { FormSheet, useAppForm, validateWith, z } from '../../../components';
import { useWhileFocused } from '../../../hooks/properties/useWhileFocused';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';

interface TextSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  schema: z.ZodType<string>;
  inputMode?: TextInputProps['inputMode'];
  submitLabel?: string;
  sendRequest: (text: string) => Promise<void>;
  onSaved?: () => void;
  onClose: () => void;
}

/** Edits one value on the server. Closes once it is saved, and keeps the text after a failure. */
export function TextSheet(props: TextSheetProps): ReactElement {
  const { title, label, hint, inputMode, submitLabel, onClose } = props;
  const runWhileFocused = useWhileFocused();
  const save = useOnlineMutation(props.sendRequest, {
    errorDisplay: 'inline',
    onSuccess: () => {
      onClose();
      runWhileFocused(props.onSaved);
    },
  });
  const form = useAppForm({
    defaultValues: { text: props.initialText },
    ...validateWith(z.object({ text: props.schema })),
    onSubmit: ({ value }) => save.run(value.text.trim()),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      error={save.errorMessage}
      onClose={onClose}
    >
      <form.AppField name="text">
        {(field) => (
          <field.Text
            label={label}
            hint={hint}
            inputMode={inputMode}
            autoFocus
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
