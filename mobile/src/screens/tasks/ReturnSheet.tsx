import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, Sheet, useAppForm, validateWith, z } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { SuggestionChips } from '../inspection/SuggestionChips';

const SUGGESTIONS = ['stillDirty', 'unclearPhoto', 'wrongSpot'] as const;

/** `onChange` and `onReturn` reject when their write fails. */
interface ReturnSheetProps {
  initialReason: string;
  onChange: (reason: string) => Promise<void>;
  onReturn: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Closing the sheet keeps the draft, so it needs no confirmation. */
export function ReturnSheet(props: ReturnSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const [defaultValues] = useState({ reason: props.initialReason });
  const [saveError, setSaveError] = useState<unknown>(null);
  const reason = z.string().trim().min(1, t('review.reasonRequired')).max(MAX_NOTE_LENGTH);
  const form = useAppForm({
    defaultValues,
    ...validateWith(z.object({ reason })),
    listeners: {
      onChange: ({ formApi }) =>
        void props.onChange(formApi.state.values.reason).catch(setSaveError),
    },
    onSubmit: ({ value }) => props.onReturn(value.reason).catch(setSaveError),
  });

  const footer = (
    <form.AppForm>
      <form.SubmitButton icon="undo-variant" label={t('review.returnTitle')} />
    </form.AppForm>
  );
  return (
    <Sheet title={t('review.returnTitle')} footer={footer} onClose={props.onClose}>
      <form.AppField name="reason">
        {(field) => (
          <>
            <SuggestionChips
              suggestions={SUGGESTIONS.map((name) => t(`review.suggestion.${name}`))}
              note={field.state.value}
              onChange={field.handleChange}
            />
            <field.Text label={t('review.reason')} maxLength={MAX_NOTE_LENGTH} multiline />
          </>
        )}
      </form.AppField>
      <ErrorBanner error={saveError} />
    </Sheet>
  );
}
